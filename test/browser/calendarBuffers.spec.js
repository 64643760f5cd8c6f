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

const listTitles = (notices) => notices.map(({ title }) => new RegExp(title));

test.beforeEach(async ({ page, backend }) => {
  await backend.publish([...TODAY_NOTICES, ...LATER_NOTICES, ...FEBRUARY_NOTICES]);
  await page.goto('/');
  // A first launch renders the following month before it has any notice.
  await waitUntilCached(page);
  await page.reload();
  await expect(getEventRows(page)).toHaveText(listTitles(TODAY_NOTICES));
});

test('a press that is released elsewhere changes nothing on screen', async ({ page, backend }) => {
  await page.evaluate(() => document.fonts.ready);
  const initialImage = await page.screenshot();
  for (const name of ['Next month', /^Tuesday, January 12/]) {
    await getButton(page, name).hover();
    await page.mouse.down();
    const { x, y, width } = await getButton(page, name).boundingBox();
    await page.mouse.move(x + width / 2, y + 200);
    await page.mouse.up();
    expect((await page.screenshot()).equals(initialImage)).toBe(true);
  }
  await backend.advanceTime(2000);
  await expectNoAxeViolations(page);
});

test('a month that was rendered ahead follows a later filter change', async ({ page }) => {
  await expect(page.getByLabel('Wednesday, February 10, 1 closing')).toBeAttached();
  await getChip(page, 'Happy housing').click();
  await getButton(page, 'Next month').click();
  await expect(getButton(page, 'Wednesday, February 10, no events')).toBeVisible();
  await expect(getEventRows(page)).toHaveCount(0);
});

test('a long day lists every event in order, and leaves no row on the next selection', async ({ page }) => {
  await getButton(page, /^Tuesday, January 12/).click();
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

  await getButton(page, 'Today').click();
  await expect(getEventRows(page)).toHaveText(listTitles(TODAY_NOTICES));
});

test('the keyboard skips hidden months, and keeps its focus when a day changes the month', async ({ page }) => {
  await expect(page.getByLabel('Wednesday, February 10, 1 closing')).toBeAttached();
  await getButton(page, /^Saturday, February 6/).press('Tab');
  await expect(getButton(page, 'Refresh')).toBeFocused();

  await getButton(page, /^Thursday, December 31/).press('Enter');
  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
  await expect(page.getByTestId('month-grid').locator(':focus')).toBeVisible();
});

test('no update shows a row under the heading of another day', async ({ page }) => {
  await getButton(page, /^Tuesday, January 12/).click();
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
  await getButton(page, 'Next month').click();
  await expect(getEventRows(page)).toHaveText(listTitles(FEBRUARY_NOTICES));
  expect(await page.evaluate(() => [...window.shownPairs])).toEqual([
    'Tuesday, January 12: 2027-01-12',
    'Wednesday, February 10: 2027-02-10',
  ]);
});
