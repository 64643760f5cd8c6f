import { createMultiWindowNotice, createNotice, TODAY } from '../support/notices.js';
import { expect, test } from './support/fixtures.js';
import { applyFilters, getButton, getCards, getChip, getEventRows, openTab, swipeElement } from './support/screens.js';

const CLOSING_TODAY = createNotice({ id: 'LH:1', title: '오늘 마감 행복주택', applyEnd: TODAY, applyEndTime: '16:00' });
const NEWLYWED = createNotice({
  id: 'LH:2',
  title: '가람 신혼희망타운',
  housingType: 'NEWLYWED_HOPE',
  applyStart: TODAY,
});

const getMonthHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test('a fresh install shows the current month with notices and asks for no permission', async ({ page, backend }) => {
  await backend.publish([CLOSING_TODAY, NEWLYWED]);
  await page.addInitScript(() => {
    window.permissionRequests = [];
    Notification.requestPermission = () => window.permissionRequests.push('notifications');
    navigator.geolocation.getCurrentPosition = () => window.permissionRequests.push('location');
  });
  await page.goto('/');

  await expect(getMonthHeading(page, 'January 2027')).toBeVisible();
  const todayCell = getButton(page, 'Thursday, January 7, Today, 1 closing, 1 opening');
  await expect(todayCell.getByTestId('dot-OPEN')).toHaveCount(1);
  await expect(todayCell).toHaveText('7●+1');
  await expect(getEventRows(page)).toHaveText([
    /Open.*Happy housing.*Closes at 16:00.*오늘 마감 행복주택.*Gyeonggi 수원시 영통구/,
    /Newlywed hope.*Applications open.*가람 신혼희망타운/,
  ]);
  await expect(page.getByText(/^Updated 10:0\d$/)).toBeVisible();
  expect(await page.evaluate(() => window.permissionRequests)).toEqual([]);
});

test('arrows and swipes change the month, and Today returns', async ({ page, backend }) => {
  await backend.publish([CLOSING_TODAY]);
  await page.goto('/');
  await getButton(page, 'Next month').click();
  await expect(getMonthHeading(page, 'February 2027')).toBeVisible();
  await expect(getButton(page, 'Tuesday, February 9, Substitute holiday, no events')).toBeVisible();

  await swipeElement(page.getByTestId('month-grid'), -160);
  await expect(getMonthHeading(page, 'March 2027')).toBeVisible();
  await expect(getEventRows(page)).toContainText('Winner announcement');
  await swipeElement(page.getByTestId('month-grid'), 160);
  await expect(getMonthHeading(page, 'February 2027')).toBeVisible();

  await getButton(page, 'Today').click();
  await getButton(page, 'Previous month').click();
  await expect(getMonthHeading(page, 'December 2026')).toBeVisible();
});

test('a mouse drag from an arrow onto the month selects no day', async ({ page, backend }) => {
  await backend.publish([CLOSING_TODAY]);
  await page.goto('/');
  await getButton(page, 'Next month').dragTo(getButton(page, /^Friday, January 15/), {
    targetPosition: { x: 5, y: 20 },
  });
  await expect(page.getByRole('button', { pressed: true })).toHaveAccessibleName(/^Thursday, January 7/);
});

test('the smallest phones abbreviate the month', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await expect(getMonthHeading(page, 'Jan 2027')).toBeVisible();
});

test('an empty day offers the next day with events, whose row opens the notice', async ({ page, backend }) => {
  await backend.publish([NEWLYWED]);
  await page.goto('/');
  await getButton(page, /^Friday, January 8/).click();
  await expect(page.getByText('No events on this day')).toBeVisible();
  await getButton(page, 'Next events: Sun, Jan 17').click();
  await getEventRows(page).click();
  await expect(page.getByRole('heading', { name: NEWLYWED.title })).toBeVisible();
});

test('a type chip leaves only that type on both Calendar and Browse', async ({ page, backend }) => {
  await backend.publish([CLOSING_TODAY, NEWLYWED]);
  await page.goto('/');
  await getChip(page, 'Newlywed hope').click();
  await expect(getEventRows(page)).toHaveText([/가람 신혼희망타운/]);
  await expect(getButton(page, 'Wednesday, January 6, no events')).toBeVisible();
  await openTab(page, 'Browse');
  await expect(getCards(page)).toHaveText([/가람 신혼희망타운/]);
});

test('a region chosen in Browse applies to the Calendar as a removable chip', async ({ page, backend }) => {
  await backend.publish([CLOSING_TODAY]);
  await page.goto('/browse');
  await applyFilters(page, ['Seoul']);
  await openTab(page, 'Calendar');
  await expect(getButton(page, 'Reset')).toBeVisible();
  await getButton(page, 'Remove filter: Seoul').click();
  await expect(getEventRows(page)).toHaveCount(1);
});

test('a one-day window is one labelled row, which becomes the own deadline of a bookmark', async ({
  page,
  backend,
}) => {
  await backend.publish([createMultiWindowNotice()]);
  await page.goto('/');
  await getButton(page, 'Monday, January 18, 1 closing').click();
  await expect(getEventRows(page)).toHaveText([/Opens, closes at 17:00.*특별공급/]);

  await openTab(page, 'Browse');
  await getChip(page, /^Bookmark/).click();
  await openTab(page, 'Calendar');
  await expect(getButton(page, 'Monday, January 18, 1 closing for you, Bookmarked')).toBeVisible();
  await expect(getEventRows(page)).toHaveText([/My deadline, 17:00.*특별공급/]);
});

test('notices that are open on the day are collapsed to a count under its events', async ({ page, backend }) => {
  const rollingNotice = createNotice({
    id: 'LH:3',
    title: '연중 모집',
    applyStart: '2026-03-01',
    applyEnd: '2027-06-30',
  });
  await backend.publish([CLOSING_TODAY, rollingNotice]);
  await page.goto('/');
  const toggle = getButton(page, 'Also open on this day (1)');
  await expect(toggle).toBeVisible();
  await expect(getCards(page)).toHaveCount(0);
  await toggle.click();
  await expect(getCards(page)).toHaveText([/연중 모집/]);
});

test('the setup card chooses a region, and stays dismissed', async ({ page, backend }) => {
  await backend.publish([CLOSING_TODAY]);
  await page.goto('/');
  await getButton(page, 'Choose region').click();
  await getChip(page, 'Gyeonggi').click();
  await getButton(page, 'Apply · 1 notice').click();
  await expect(getButton(page, 'Choose region')).toBeHidden();
  await getButton(page, 'Add my details').click();
  await expect(page).toHaveURL(/profile$/);
  await getButton(page, 'Back').click();
  await getButton(page, 'Dismiss').click();
  await page.reload();
  await expect(getButton(page, 'Remove filter: Gyeonggi')).toBeVisible();
  await expect(page.getByTestId('setup-card')).toBeHidden();
});

test("the Calendar's sheet omits the status, and districts of one name give distinct chips", async ({
  page,
  backend,
}) => {
  const sites = ['26', '30'].map((regionCode) => ({ regionCode, district: '중구' }));
  await backend.publish([createNotice({ regionCode: '26', regionCodes: ['26', '30'], sites })]);
  await page.goto('/');
  await getButton(page, 'Filters').click();
  for (const region of ['Busan', 'Daejeon']) {
    await getChip(page, region).click();
    await getChip(page.getByRole('group', { name: `Cities and districts of ${region}` }), '중구').click();
  }
  await expect(page.getByRole('group', { name: 'Status' })).toHaveCount(0);
  await getButton(page, /^Apply/).click();
  await expect(getButton(page, 'Remove filter: Busan 중구')).toBeAttached();
  await expect(getButton(page, 'Remove filter: Daejeon 중구')).toBeAttached();
});

test('a selected type chip is in view after a restart', async ({ page, backend }) => {
  await backend.publish([createNotice({ housingType: 'OTHER_RENTAL' })]);
  await page.goto('/');
  await page.getByRole('checkbox').last().click();
  await page.reload();
  await expect(page.getByRole('checkbox', { checked: true, name: /^Other/ })).toBeInViewport({ ratio: 1 });
});

test.describe('in Korean', () => {
  test.use({ locale: 'ko-KR' });

  test("the legend names today's statuses, and the day is summarised by kind", async ({ page, backend }) => {
    await backend.publish([CLOSING_TODAY, NEWLYWED]);
    await page.goto('/');
    await expect(page.getByText('마감 1 · 시작 1')).toBeVisible();
    await expect(page.getByTestId('legend')).toHaveText(/오늘 상태.*접수 예정.*접수 중.*마감됨.*발표됨/);
  });
});

test('a failed first launch says so and recovers on retry', async ({ page, backend }) => {
  await backend.publish([CLOSING_TODAY]);
  await page.route('**/meta', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText('Could not load notices')).toBeVisible();
  await page.unroute('**/meta');
  await getButton(page, 'Refresh').click();
  await expect(getEventRows(page)).toHaveCount(1);
});
