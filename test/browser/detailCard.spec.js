import { createOfficeNotice, OFFICE_ADDRESS } from '../support/applicationMethods.js';
import { createMultiWindowNotice, createNotice } from '../support/notices.js';
import { createCoupleProfile, createSingleProfile } from '../support/profiles.js';
import { createComplexMinimumNotice, createDocumentedNotice, createUnitType } from '../support/unitTypes.js';
import { expect, test } from './support/fixtures.js';
import { getButton, setTextScale } from './support/screens.js';
import { storeProfile } from './support/storedProfile.js';

async function openNotice(page, backend, notice) {
  await backend.publish([notice]);
  await page.goto(`/notices/${notice.id}`);
}

async function expectNewTab(locator, expectedUrl) {
  const [newTab] = await Promise.all([locator.page().context().waitForEvent('page'), locator.click()]);
  await expect(newTab).toHaveURL(expectedUrl);
  await newTab.close();
}

test("the first screen has the deadline, the user's own amounts and size, and their result", async ({
  page,
  backend,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await storeProfile(page, createSingleProfile());
  await openNotice(page, backend, createDocumentedNotice({ applyStart: '2027-01-12', moveInMonth: '2029-03' }));
  await expect(page.getByTestId('notice-hero')).toHaveText(
    /^UpcomingCloses D-10.*Move in Mar 2029Opens Tue, Jan 12\nCloses Sun, Jan 17 17:00$/,
  );
  await expect(page.getByTestId('notice-facts')).toHaveText(
    /^₩54MDeposit₩216KMonthly rent16m²Floor areaFor Type 16A · Youth \(with income\).*Likely eligible/,
  );
  await expect(page.getByRole('tablist')).toBeInViewport({ ratio: 1 });
});

test("the table starts with the user's rows, with exact amounts", async ({ page, backend }) => {
  await storeProfile(page, createCoupleProfile());
  await openNotice(page, backend, createDocumentedNotice());
  const rows = page.getByTestId('home-rows').getByRole('listitem');
  await expect(rows).toHaveText([/^새빛마을.*새빛로 10$/, /^Type 36A.*Deposit ₩120,000,000 · ₩480,000\/month$/]);
  await page.getByRole('radio', { name: 'All 3' }).click();
  await expect(rows).toContainText(['새빛마을', '₩216,480/month', 'Type 26B', 'Type 36A']);
});

test("a couple does not get the student's rent as theirs", async ({ page, backend }) => {
  await storeProfile(page, createCoupleProfile());
  await openNotice(page, backend, createComplexMinimumNotice());
  await expect(page.getByTestId('notice-facts')).toHaveText(
    /^36m²[^₩]*Newlyweds: amounts are only in the notice PDF[^₩]*$/,
  );
  await expect(page.getByTestId('home-rows')).toContainText('All groups · MinimumDeposit ₩32,000,000');
});

test('a long table starts collapsed, also for a past notice whose rows the sync omits', async ({ page, backend }) => {
  const unitTypes = ['16', '26', '36', '44', '51'].map((name) => createUnitType({ name }));
  const pastDates = {
    postedAt: '2026-06-01',
    applyStart: '2026-06-10',
    applyEnd: '2026-06-12',
    winnersAt: '2026-07-01',
  };
  await openNotice(page, backend, createNotice({ unitTypes, ...pastDates }));
  const rows = page.getByTestId('home-rows').getByRole('listitem');
  await expect(rows).toHaveCount(3);
  await getButton(page, 'Show 3 more').click();
  await expect(rows).toHaveCount(6);
  await expect(page.getByText('These two amounts may belong to different homes.')).toBeVisible();
});

test("a value from the PDF names its page and opens the agency's file", async ({ page, backend }) => {
  const url = `${backend.origin}/health`;
  await openNotice(
    page,
    backend,
    createDocumentedNotice({ document: { url, pages: { applyEndTime: 12, contact: 30 } } }),
  );
  await expect(page.getByTestId('timeline')).toContainText('Source of closing timeNotice PDF p. 12');
  await expect(page.getByTestId('section-cautions')).toContainText(/1600-1004.*Notice PDF p\. 30/);
  await expectNewTab(page.getByTestId('notice-facts').getByRole('link', { name: 'Notice PDF p. 7' }), `${url}#page=7`);
});

test("an office that closes earlier says so, and its deadline can become the user's", async ({
  page,
  context,
  backend,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openNotice(page, backend, createOfficeNotice());
  const [hero, office] = [page.getByTestId('notice-hero'), page.getByTestId('method-IN_PERSON')];
  await expect(hero).toHaveText(/D-10.*In person: until Fri, Jan 15 16:00$/s);
  await expect(office).toHaveText(/Closes 2 days earlierTue, Jan 12 10:00 – Fri, Jan 15 16:00.*65세 이상 고령자/);
  await getButton(office, 'Copy address').click();
  await expect(page.getByText('Address copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(OFFICE_ADDRESS);

  await getButton(office, 'Make this my deadline').press('Enter');
  await expect(office).toContainText('This is my deadline');
  await expect(hero).toHaveText(/D-8.*My window: In person, Tue, Jan 12 – Fri, Jan 15 16:00$/);
});

test('the PDF opens in one tap, as do the application site and a listed plan', async ({ page, backend }) => {
  const origin = `${backend.origin}/health?path=`;
  await openNotice(page, backend, createOfficeNotice({ origin }));
  await expectNewTab(getButton(page, 'Notice PDF'), `${origin}/files/notice`);
  await expectNewTab(page.getByTestId('method-ONLINE').getByRole('link'), `${origin}/apply`);
  await getButton(page, '1 floor or site plan').click();
  await expectNewTab(page.getByRole('dialog').getByRole('link'), `${origin}/files/plan`);
});

test('the section bar sticks, scrolls to a section and follows the scroll position', async ({ page, backend }) => {
  const notice = createOfficeNotice();
  await openNotice(page, backend, notice);
  const selectedTab = page.getByRole('tab', { selected: true });
  await expect(page.getByTestId('method-ONLINE')).toBeAttached();
  await page.getByRole('tab', { name: 'Homes' }).click();
  async function measureGapBelowBar() {
    const [bar, section] = await Promise.all([
      page.getByRole('tablist').boundingBox(),
      page.getByTestId('section-homes').boundingBox(),
    ]);
    return Math.abs(section.y - bar.y - bar.height);
  }
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(notice.title);
  await expect.poll(measureGapBelowBar).toBeLessThan(2);
  await expect(selectedTab).toHaveText('Homes');

  await page.getByTestId('notice-sections').evaluate((element) => (element.scrollTop = element.scrollHeight));
  await expect(selectedTab).toHaveText('Notes');
  await expect(selectedTab).toBeInViewport();
});

test('a shared-equity price is explained beside it, and every term is a tap away', async ({ page, backend }) => {
  await openNotice(page, backend, createMultiWindowNotice({ title: '안산 솔내 지분적립형 분양주택' }));
  await expect(page.getByTestId('notice-facts')).toContainText('you first pay only 10–25% of the price');
  await getButton(page, 'What the terms mean').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/Public sale \(공공분양\).*Special supply \(특별공급\).*무주택세대구성원/);
  await expect(sheet).not.toContainText('예비입주자');
  await getButton(sheet, 'Show all terms').click();
  await expect(sheet).toContainText('Waiting list (예비입주자)');
});

test('an unknown start has a neutral badge', async ({ page, backend }) => {
  await openNotice(page, backend, createNotice({ applyStart: null }));
  await expect(page.getByTestId('notice-hero')).toHaveText(/^Start date unknownCloses D-10/);
});

test('a postponed notice has no D-n and none of its superseded dates', async ({ page, backend }) => {
  await openNotice(page, backend, createOfficeNotice({ isPostponed: true }));
  await expect(page.getByTestId('notice-hero')).toHaveText(/^Postponed(?!.*D-).*Postponed, date to be announced$/);
  await expect(page.getByTestId('method-IN_PERSON')).toContainText(OFFICE_ADDRESS);
  await expect(page.getByTestId('notice-sections')).not.toContainText(/Jan 1\d|Mar 4/);
});

test('icons grow with the text', async ({ page, backend }) => {
  await setTextScale(page, 2);
  await openNotice(page, backend, createNotice());
  await expect(getButton(page, 'Call 1600-1004').locator('[aria-hidden=true]')).toHaveCSS('font-size', '32px');
});
