import { addDays, DAY_MS } from '@munpae/domain';
import { createNotice, TODAY } from '../support/notices.js';
import { expect, test } from './support/fixtures.js';
import { applyFilters, getButton, getCard, getCards, getChip } from './support/screens.js';

const SUWON = createNotice({ id: 'LH:1', title: '수원 행복주택', postedAt: '2026-12-01' });
const ANSAN = createNotice({
  id: 'LH:2',
  title: '안산 B-1블록 국민임대 예비입주자 모집',
  complexName: '솔내마을',
  housingType: 'NATIONAL_RENTAL',
  sites: [{ regionCode: '41', district: '안산시 단원구' }],
  postedAt: '2027-01-04',
  applyEnd: '2027-01-25',
});
const SEOUL_CLOSED = createNotice({
  id: 'HUG:3',
  title: '서울 든든전세',
  housingType: 'SECURE_JEONSE',
  regionCode: '11',
  regionCodes: ['11'],
  sites: [],
  postedAt: '2026-12-10',
  applyStart: '2026-12-20',
  applyEnd: '2026-12-30',
});

test.beforeEach(({ backend }) => backend.publish([SEOUL_CLOSED, ANSAN, SUWON]));

test('filters that match nothing show the empty message, and Reset restores all results', async ({ page }) => {
  await page.goto('/browse');
  await applyFilters(page, ['Gyeonggi', 'Closed']);
  await expect(page.getByText('No notices match these filters')).toBeVisible();
  await expect(getButton(page, 'Filters, 2 selected')).toBeVisible();
  await getButton(page, 'Reset').click();
  await expect(getCards(page)).toHaveCount(3);
});

test('the sheet counts live, discards its draft on close, and applied filters persist', async ({ page }) => {
  await page.goto('/browse');
  await getButton(page, 'Filters').click();
  await getChip(page, 'Gyeonggi').click();
  await expect(getButton(page, 'Apply · 2 notices')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getCards(page)).toHaveCount(3);

  await applyFilters(page, ['Gyeonggi', '안산시']);
  await expect(getCards(page)).toHaveText([/Waiting list.*안산/]);
  await page.reload();
  await expect(getCards(page)).toHaveText([/안산/]);
});

test('search matches titles, complex names and initial consonants', async ({ page }) => {
  await page.goto('/browse');
  for (const [query, expected] of [
    ['ㅎㅂㅈㅌ', /수원 행복주택/],
    ['b1 블록', /안산/],
    ['든든젓', null],
    ['솔냄', /안산/],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect(getCards(page)).toHaveText(expected ? [expected] : []);
  }
  await getButton(page, 'Clear search').click();
  await expect(getCards(page)).toHaveCount(3);
});

test('sorts by closing soonest or newest posted', async ({ page }) => {
  await page.goto('/browse');
  await expect(getCards(page)).toHaveText([/수원 행복주택/, /안산/, /서울/]);
  await getButton(page, 'Sort: Closing soonest').click();
  await page.getByRole('radio', { name: 'Newest posted' }).click();
  await expect(getCards(page)).toHaveText([/안산/, /서울/, /수원 행복주택/]);
});

test('scrolling loads further pages until the closing line', async ({ page, backend }) => {
  const createLaterNotice = (_value, index) =>
    createNotice({ id: `GH:${index}`, title: `${index}단지`, applyEnd: addDays(TODAY, 30 + index) });
  await backend.publish(Array.from({ length: 62 }, createLaterNotice));
  await page.goto('/browse');
  await expect(page.getByText('65 notices')).toBeVisible();
  await expect(getButton(page, 'Show more')).toBeAttached();
  await expect(async () => {
    await page.getByTestId('result-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getCard(page, SEOUL_CLOSED.title)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect(page.getByText('That is every notice')).toBeVisible();
});

test('a notice that arrived since the last visit is marked and counted under the filters', async ({
  page,
  backend,
}) => {
  await page.goto('/browse');
  await expect(getCards(page)).toHaveCount(3);
  await expect(page.getByText('New', { exact: true })).toHaveCount(0);
  await page.goto('about:blank');
  await backend.advanceTime(DAY_MS);
  await backend.publish([createNotice({ id: 'GH:9', title: '하남 행복주택' })]);

  await page.goto('/browse');
  await expect(getCards(page).filter({ has: page.getByText('New', { exact: true }) })).toHaveText([/하남/]);
  await expect(page.getByRole('tab', { name: 'Browse, 1 new' })).toBeVisible();
  await applyFilters(page, ['Seoul']);
  await expect(page.getByRole('tab', { name: 'Browse', exact: true })).toBeVisible();
});
