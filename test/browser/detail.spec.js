import { toTimestamp } from '@munpae/domain';
import { createMultiWindowNotice, createNotice, TODAY } from '../support/notices.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/screens.js';

test('a notice that opened yesterday and closes in 5 days is green "Open" and "D-5"', async ({ page, backend }) => {
  await backend.publish([createNotice({ applyStart: '2027-01-06', applyEnd: '2027-01-12' })]);
  await page.goto('/notices/LH:1001');
  const hero = page.getByTestId('notice-hero');
  await expect(hero.getByText('Open', { exact: true })).toHaveCSS('color', 'rgb(22, 101, 52)');
  await expect(hero.getByText('D-5', { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'January 2027' })).toBeVisible();
});

test('the timeline has every window with its times', async ({ page, backend }) => {
  await backend.publish([createMultiWindowNotice({ documentStart: '2027-03-08', documentEnd: '2027-03-10' })]);
  await page.goto('/notices/LH%3A2001');
  await expect(page.getByTestId('timeline').getByRole('listitem')).toContainText([
    'PostedMon, Dec 28, 2026',
    'Pre-subscription winners (사전청약당첨자)Thu, Jan 14 10:00 – Fri, Jan 15 17:00',
    'Special supply (특별공급)Mon, Jan 18 10:00–17:00',
    'General supply (일반공급)Tue, Jan 19 10:00 – Wed, Jan 20 17:00',
    'Winners announcedThu, Mar 4',
    'DocumentsMon, Mar 8 – Wed, Mar 10',
  ]);
});

test('the card says when the closing time has passed on the last day', async ({ page, backend }) => {
  await backend.publish([createNotice({ applyEnd: TODAY, applyEndTime: '16:00' })]);
  await page.goto('/notices/LH:1001');
  const hero = page.getByTestId('notice-hero');
  await expect(hero).toHaveText(/D-Day.*today 16:00$/);
  await backend.setTime(toTimestamp(TODAY, '16:01'));
  await expect(hero).toContainText('Closing time has passed');
});

test('missing data hides its section and the call button', async ({ page, backend }) => {
  const unknownFields = [
    'units',
    'areaMinM2',
    'areaMaxM2',
    'depositMinKrw',
    'monthlyRentMinKrw',
    'contact',
    'applyStart',
  ];
  const emptyLists = { applicantGroups: [], eligibility: [], cautions: [], sites: [] };
  await backend.publish([
    createNotice({ ...Object.fromEntries(unknownFields.map((name) => [name, null])), ...emptyLists }),
  ]);
  await page.goto('/notices/LH:1001');
  await expect(page.getByText('The start date is in the original notice.')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: /^(Homes and rents|How to apply|Files|Cautions|Contact)$/ }),
  ).toHaveCount(0);
  await expect(page.getByRole('tab')).toHaveText(['Schedule', 'Eligibility', 'Source']);
  await expect(getButton(page, 'Notice PDF')).toHaveCount(0);
  await expect(getButton(page, /^Call/)).toHaveCount(0);
});

test('a corrected notice shows which dates moved and why', async ({ page, backend }) => {
  const dateChanges = [{ field: 'applyEnd', previous: '2027-01-15', current: '2027-01-17' }];
  await backend.publish([createNotice({ dateChanges, isCorrected: true, correctionReason: '<b>접수 기간</b> 연장' })]);
  await page.goto('/notices/LH:1001');
  await expect(page.getByText('Fri, Jan 15 → Sun, Jan 17')).toBeVisible();
  await expect(page.getByText('The agency’s reason: <b>접수 기간</b> 연장')).toBeVisible();
});

test('the original opens in a new tab, and sharing copies title, dates and link', async ({
  page,
  context,
  backend,
}) => {
  const originalUrl = `${backend.origin}/health`;
  await backend.publish([createNotice({ originalUrl })]);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/notices/LH:1001');
  await getButton(page, 'Share').click();
  await expect(page.getByText('Notice and link copied')).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    '수원 새빛마을 행복주택 입주자 모집',
    'Applications: Wed, Jan 6, 2027 – Sun, Jan 17, 2027 17:00',
    'Winners announced: Thu, Mar 4, 2027',
    originalUrl,
  ]);

  const [newTab] = await Promise.all([context.waitForEvent('page'), getButton(page, 'View original notice').click()]);
  await expect(newTab).toHaveURL(originalUrl);
});

test('a link opens a notice that sync does not list, by an alias too, and reports an unknown id', async ({
  page,
  backend,
}) => {
  const oldDates = { postedAt: '2024-01-02', applyStart: '2024-01-10', applyEnd: '2024-01-12' };
  await backend.publish([createNotice({ ...oldDates, aliases: ['LH:1001', 'MYHOME:rental-7'] })]);
  await page.goto('/notices/MYHOME:rental-7');
  await expect(page.getByTestId('notice-hero')).toContainText('Fri, Jan 12, 2024');
  await page.goto('/notices/LH:404');
  await expect(page.getByText('Notice not found')).toBeVisible();
  await getButton(page, 'Browse notices').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a window that closes today sets D-n before the notice is bookmarked', async ({ page, backend }) => {
  await backend.publish([createMultiWindowNotice()]);
  await backend.setTime(toTimestamp('2027-01-18', '11:00'));
  await page.goto('/notices/LH:2001');
  await expect(page.getByTestId('notice-hero')).toContainText(
    /D-Day.*Special supply \(특별공급\), until today 17:00.*Dates differ by group/s,
  );
});
