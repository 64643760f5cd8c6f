import { addDays, DAY_MS } from '@munpae/domain';
import { createNotice, TODAY } from '../support/notices.js';
import { createSingleProfile } from '../support/profiles.js';
import { expect, test } from './support/fixtures.js';
import { applyFilters, getButton, getCard, getCards, getChip, openTab } from './support/screens.js';

const SUWON = createNotice({ id: 'LH:1', title: '수원 행복주택', postedAt: '2026-12-01' });
const ANSAN = createNotice({
  id: 'LH:2',
  title: '안산 B-1블록 국민임대 예비입주자 모집',
  complexName: '솔내마을',
  housingType: 'NATIONAL_RENTAL',
  programName: '국민임대',
  sites: [{ regionCode: '41', district: '안산시 단원구' }],
  postedAt: '2027-01-04',
  applyEnd: '2027-01-25',
});
const SEOUL_CLOSED = createNotice({
  id: 'HUG:3',
  title: '서울 든든전세',
  housingType: 'SECURE_JEONSE',
  programName: '든든전세주택',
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

test('a new notice is counted until Browse has shown it, and the New chip lists it', async ({ page, backend }) => {
  await page.goto('/browse');
  await expect(getCards(page)).toHaveCount(3);
  const newCards = getCards(page).filter({ has: page.getByText('New', { exact: true }) });
  await expect(newCards).toHaveCount(0);
  await page.goto('about:blank');
  await backend.advanceTime(DAY_MS);
  await backend.publish([createNotice({ id: 'GH:9', title: '하남 행복주택' })]);

  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Browse, 1 new' })).toBeVisible();
  await page.reload();
  await openTab(page, 'Browse, 1 new');
  await expect(newCards).toHaveText([/하남/]);
  await getChip(page, 'New 1').click();
  await expect(getCards(page)).toHaveText([/하남/]);
  await applyFilters(page, ['Seoul']);
  await expect(page.getByRole('tab', { name: 'Browse', exact: true })).toBeVisible();
  await applyFilters(page, ['Seoul']);

  await page.reload();
  await expect(getCards(page)).toHaveCount(4);
  await expect(newCards).toHaveCount(0);
});

test('"Likely eligible" asks for a profile, and with one lists the notices with that badge', async ({ page }) => {
  await page.goto('/browse');
  await getChip(page, 'Likely eligible').click();
  await expect(page).toHaveURL(/profile$/);

  const stored = JSON.stringify({
    version: 1,
    data: { profile: createSingleProfile({ monthlyIncomeKrw: 4_200_000 }) },
  });
  await page.evaluate((text) => localStorage.setItem('munpae:profile', text), stored);
  await page.goto('/browse');
  await getChip(page, 'Likely eligible').click();
  await expect(getCards(page)).toHaveText([/Likely eligible.*수원 행복주택/]);
});

test('a card names the site that matches the query or the district', async ({ page, backend }) => {
  const sites = [
    { name: '안양가람', regionCode: '41', district: '안양시 동안구' },
    { name: '판교푸른들', regionCode: '41', district: '성남시 분당구' },
  ];
  await backend.publish([createNotice({ id: 'GH:4', title: '하반기 예비입주자', complexName: null, sites })]);
  await page.goto('/browse');
  await page.getByRole('searchbox').fill('판교');
  await expect(getCards(page)).toHaveText([/Gyeonggi 성남시 분당구.*판교푸른들/]);
  await getButton(page, 'Clear search').click();
  await applyFilters(page, ['Gyeonggi', '성남시']);
  await expect(getCards(page)).toHaveText([/Gyeonggi 성남시 분당구.*판교푸른들/]);
  await expect(getCards(page)).not.toContainText('안양');
});

test('under a budget and a size, a card shows the offer that fits or says what is unknown', async ({
  page,
  backend,
}) => {
  const unitTypes = [
    ['26', 10_000_000, 300_000],
    ['46', 80_000_000, 90_000],
  ].map(([name, depositKrw, monthlyRentKrw]) => ({
    name,
    areaM2: Number(name),
    applicantGroups: [],
    amounts: [{ depositKrw, monthlyRentKrw, basis: 'EXACT' }],
  }));
  await backend.publish([
    createNotice({ id: 'GH:4', unitTypes }),
    createNotice({ id: 'GH:5', depositMinKrw: null, monthlyRentMinKrw: null, areaMinM2: null, areaMaxM2: null }),
  ]);
  await page.goto('/browse');
  await applyFilters(page, ['₩100K or less', '40–60m²']);
  await expect(getCards(page)).toHaveText([/₩80M.*₩90K.*46m²/, /Size unknown · Amounts are only in the/]);
});

test('the card of a withdrawn bookmark shows no deadline', async ({ page, backend }) => {
  await page.goto('/browse');
  await getCard(page, SUWON.title).getByRole('checkbox').click();
  await expect(getCard(page, SUWON.title)).toContainText('Jan 17');
  await backend.publish([{ ...SUWON, withdrawn: true }]);
  await page.goto('/bookmarks');
  await expect(getCards(page)).toHaveText([/Withdrawn.*no applications are taken/]);
  await expect(getCards(page)).not.toContainText(/Jan 17|D-\d/);
});

test('the second tap of a double tap on Apply does not reach the tab beneath', async ({ page, backend }) => {
  await page.goto('/browse');
  const { x, y, width } = await page.getByRole('tab', { name: 'Map' }).boundingBox();
  await getButton(page, 'Filters').click();
  await getButton(page, /^Apply/).hover();
  await page.clock.pauseAt(backend.clock.now() + 30_000);
  await page.mouse.click(x + width / 2, y + 20);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.mouse.click(x + width / 2, y + 20);
  await page.clock.resume();
  await expect(page.getByTestId('touch-blocker')).toBeHidden();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Browse');
});
