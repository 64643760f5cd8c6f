import { createNotice, TODAY } from '../support/notices.js';
import { expectNoAxeViolations } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { waitUntilCached } from './support/noticeCache.js';
import { getButton, getChip, getEventRows } from './support/screens.js';

const createClosingNotices = (applyEnd, count, overrides) =>
  Array.from({ length: count }, (_item, index) => {
    const name = `${applyEnd}-${String(index).padStart(2, '0')}`;
    return createNotice({
      id: `LH:${name}`,
      title: `공고 ${name}`,
      applyStart: null,
      applyEnd,
      winnersAt: null,
      ...overrides,
    });
  });

const TODAY_NOTICES = createClosingNotices(TODAY, 2);
const LATER_NOTICES = createClosingNotices('2027-01-12', 30);
const FEBRUARY_NOTICES = createClosingNotices('2027-02-10', 1, { housingType: 'PUBLIC_SALE' });

const listTitlePatterns = (notices) => notices.map(({ title }) => new RegExp(title));

test.use({ hasTouch: true });

test.beforeEach(async ({ page, backend }) => {
  await backend.publish([...TODAY_NOTICES, ...LATER_NOTICES, ...FEBRUARY_NOTICES]);
  await page.goto('/');
  // A first launch renders the following month before it has any notice.
  await waitUntilCached(page);
  await page.reload();
  await expect(getEventRows(page)).toHaveText(listTitlePatterns(TODAY_NOTICES));
});

test('a touch renders its result without showing it', async ({ page, backend }) => {
  await page.evaluate(() => document.fonts.ready);
  const initialImage = await page.screenshot();
  const firstNoticesByControl = [
    ['Next month', FEBRUARY_NOTICES[0]],
    [/^Tuesday, January 12/, LATER_NOTICES[0]],
  ];
  for (const [name, { title }] of firstNoticesByControl) {
    await getButton(page, name).dispatchEvent('pointerdown', { pointerType: 'touch' });
    await expect(page.getByText(title)).toBeAttached();
    expect((await page.screenshot()).equals(initialImage)).toBe(true);
  }
  await backend.advanceTime(2000);
  await expectNoAxeViolations(page);
});

test('a month that was rendered ahead follows a later filter change', async ({ page }) => {
  await expect(page.getByLabel('Wednesday, February 10, 1 closing')).toBeAttached();
  await getChip(page, 'Happy housing').tap();
  await getButton(page, 'Next month').tap();
  await expect(getButton(page, 'Wednesday, February 10, no events')).toBeVisible();
  await expect(getEventRows(page)).toHaveCount(0);
});

test('a long day lists every event in order, and leaves no row on the next selection', async ({ page }) => {
  await getButton(page, /^Tuesday, January 12/).tap();
  await getEventRows(page).first().hover();
  const seenTitles = new Set();
  await expect
    .poll(
      async () => {
        for (const text of await getEventRows(page).allTextContents()) seenTitles.add(text.match(/공고 [\d-]+/)[0]);
        await page.mouse.wheel(0, 300);
        return [...seenTitles];
      },
      { intervals: [200], timeout: 30_000 },
    )
    .toEqual(LATER_NOTICES.map(({ title }) => title));

  await getButton(page, 'Today').tap();
  await expect(getEventRows(page)).toHaveText(listTitlePatterns(TODAY_NOTICES));
});

test('the keyboard skips a month that was rendered ahead', async ({ page }) => {
  await expect(page.getByLabel('Wednesday, February 10, 1 closing')).toBeAttached();
  await getButton(page, /^Saturday, February 6/).press('Tab');
  await expect(getButton(page, 'Refresh')).toBeFocused();
});

test('a day of an adjacent month keeps the focus when it changes the month', async ({ page }) => {
  const steps = [
    [/^Wednesday, February 3/, 'February 2027', (day) => day.press('Enter')],
    [/^Sunday, January 31/, 'January 2027', (day) => day.click()],
    [/^Sunday, December 27/, 'December 2026', (day) => day.tap()],
  ];
  for (const [dayName, monthName, selectDay] of steps) {
    await selectDay(getButton(page, dayName));
    await expect(page.getByRole('heading', { name: monthName })).toBeVisible();
    await expect(getButton(page, dayName)).toBeFocused();
  }
});

test('no update shows a row under the heading of another day', async ({ page }) => {
  await getButton(page, /^Tuesday, January 12/).tap();
  await expect(getEventRows(page).nth(3)).toBeVisible();
  await page.evaluate(() => {
    window.shownPairs = new Set();
    new MutationObserver(() => {
      const heading = [...document.querySelectorAll('h2')].at(-1).textContent.split(' · ')[0];
      for (const row of document.querySelectorAll('[data-testid=event-row]:not([aria-hidden=true] *)')) {
        window.shownPairs.add(`${heading}: ${row.textContent.match(/\d{4}-\d\d-\d\d/)}`);
      }
    }).observe(document, { subtree: true, attributes: true, characterData: true, childList: true });
  });
  await getButton(page, 'Next month').tap();
  await expect(getEventRows(page)).toHaveText(listTitlePatterns(FEBRUARY_NOTICES));
  expect(await page.evaluate(() => [...window.shownPairs])).toEqual([
    'Tuesday, January 12: 2027-01-12',
    'Wednesday, February 10: 2027-02-10',
  ]);
});
