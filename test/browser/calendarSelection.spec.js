import { createNotice, TODAY } from '../support/notices.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getEventRows } from './support/screens.js';

const createClosingNotices = (applyEnd, count) =>
  Array.from({ length: count }, (_item, index) => {
    const name = `${applyEnd}-${String(index).padStart(2, '0')}`;
    return createNotice({
      id: `LH:${name}`,
      title: `공고 ${name}`,
      applyStart: null,
      applyEnd,
      winnersAt: null,
    });
  });

const TODAY_NOTICES = createClosingNotices(TODAY, 2);
const LATER_NOTICES = createClosingNotices('2027-01-12', 30);

const listTitlePatterns = (notices) => notices.map(({ title }) => new RegExp(title));

test.use({ hasTouch: true });

test.beforeEach(async ({ page, backend }) => {
  await backend.publish([...TODAY_NOTICES, ...LATER_NOTICES]);
  await page.goto('/');
  await expect(getEventRows(page)).toHaveText(listTitlePatterns(TODAY_NOTICES));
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
