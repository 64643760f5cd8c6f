import { readFile } from 'node:fs/promises';
import { createMultiWindowNotice, createNotice, createWindow } from '../support/notices.js';
import { createSingleProfile } from '../support/profiles.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getCards, getChip, getEventRows, openTab } from './support/screens.js';

const SALE = createMultiWindowNotice();

test.use({ permissions: ['notifications'] });

const toggleBookmark = (page, { title }) => getChip(page, `Bookmark: ${title}`).click();

async function openNotice({ page, backend }, notice) {
  await backend.publish([notice]);
  await page.goto(`/notices/${notice.id}`);
}

test("a bookmark keeps the profile's window, in the calendar file and on its last day", async ({ page, backend }) => {
  const storedProfile = JSON.stringify({ version: 1, data: { profile: createSingleProfile() } });
  await page.addInitScript((text) => localStorage.setItem('munpae:profile', text), storedProfile);
  async function exportDeadline() {
    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Add to calendar').click()]);
    return /DTEND:(\w+)/.exec(await readFile(await download.path(), 'utf8'))[1];
  }
  await openNotice({ page, backend }, SALE);
  await expect(getButton(page, /^From your profile: General supply/)).toBeVisible();
  expect(await exportDeadline()).toBe('20270120T080000Z');
  await toggleBookmark(page, SALE);
  expect(await exportDeadline()).toBe('20270120T080000Z');

  await backend.setTime(Date.parse('2027-01-20T10:00:00+09:00'));
  await expect(page.getByTestId('notice-hero')).toHaveText(/D-Day.*General supply/);
});

test('without a choice, a bookmark counts down to whichever deadline is next', async ({ page, backend }) => {
  await openNotice({ page, backend }, SALE);
  await toggleBookmark(page, SALE);
  await page.goto('/bookmarks');
  await expect(getCards(page)).toHaveText([/D-11.*Special supply/]);
  await backend.setTime(Date.parse('2027-01-19T10:00:00+09:00'));
  await expect(getCards(page)).toHaveText([/D-1\D.*General supply/]);
});

test('two closing times on one day raise the question', async ({ page, backend }) => {
  const applicationWindows = [
    createWindow('on-site', '현장 접수', '2027-01-17', '2027-01-17', { endTime: '15:00' }),
    createWindow('online', '온라인 접수', '2027-01-17', '2027-01-17'),
  ];
  await openNotice({ page, backend }, createNotice({ applicationWindows }));
  await getChip(page, 'D-7').click();
  await page.getByRole('radio', { name: /In person.*15:00/ }).click();
  await expect(getButton(page, 'My window: In person, Sun, Jan 17 15:00')).toBeVisible();
  for (const name of ['D-3', 'D-1']) await getChip(page, name).click();
  await expect(page.getByText('Reminds you on Sun, Jan 10, Thu, Jan 14 and Sat, Jan 16 at 09:00')).toBeVisible();
});

test('Bookmarks marks only what changed since the last look, which clears the mark', async ({ page, backend }) => {
  const dateChanges = [{ field: 'applyEnd', previous: '2027-01-19', current: '2027-01-20' }];
  const corrected = { ...SALE, isCorrected: true, dateChanges };
  const changes = page.getByTestId('changes-card');
  await openNotice({ page, backend }, corrected);
  await toggleBookmark(page, SALE);
  await page.goto('/bookmarks');
  await expect(getCards(page)).not.toHaveText(/Dates changed|Corrected/);

  const applicationWindows = SALE.applicationWindows.with(1, { ...SALE.applicationWindows[1], endTime: '14:00' });
  const moved = { ...corrected, applicationWindows, winnersAt: '2027-03-05' };
  for (const [notice, mark, expectedText] of [
    [moved, /Dates changed/, /Changed Thu, Jan 7Special supply.* closing time17:00 → 14:00Winners.*Mar 5$/],
    [{ ...moved, correctionReason: '세대수 정정' }, /Corrected/, /Jan 7The agency’s reason: 세대수 정정$/],
  ]) {
    await backend.publish([notice]);
    await page.reload();
    await expect(getCards(page)).toHaveText(mark);
    await getCards(page).click();
    await expect(changes).toHaveText(expectedText);
    await getButton(page, 'Back').click();
    await expect(getCards(page)).not.toHaveText(mark);
  }
  await getCards(page).click();
  await getButton(page, 'See earlier corrections').click();
  await expect(changes).toHaveText(/^Earlier corrections.*Jan 19 → Wed, Jan 20/);
});

test("an application's stages are in the Calendar whatever the filters, until it is not selected", async ({
  page,
  backend,
}) => {
  const closed = { applyStart: '2026-12-29', applyEnd: '2026-12-31' };
  await openNotice(
    { page, backend },
    createNotice({ ...closed, shortlistAt: '2027-01-07', documentEnd: '2027-01-12' }),
  );
  await page.getByRole('switch', { name: 'I applied' }).click();
  await page.goto('/');
  await getChip(page, 'National rental').click();
  await expect(getEventRows(page)).toHaveText([/Shortlist/]);
  await page.getByLabel(/Tuesday, January 12/).click();
  await expect(getEventRows(page)).toHaveText([/Documents/]);

  await openTab(page, 'Bookmarks');
  await expect(getCards(page)).toHaveText(/Check your result/);
  await getCards(page).click();
  await page.getByRole('radio', { name: 'Not selected' }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Past (1)').click();
  await expect(getCards(page)).toHaveText(/Not selected/);
  await expect(getCards(page)).not.toHaveText(/D-\d/);
});

test('a default chip that is too late warns, and applies once a later window is chosen', async ({ page, backend }) => {
  await backend.setTime(Date.parse('2027-01-15T10:00:00+09:00'));
  await page.goto('/settings');
  await getChip(page, 'D-3').click();
  await expect(getChip(page, 'D-3')).toBeChecked();
  await openNotice({ page, backend }, SALE);
  await toggleBookmark(page, SALE);
  await page.goto('/bookmarks');
  await page.getByText('No reminder: too late for D-3 · Confirm your window').click();
  await getButton(page, /Choose your window/).click();
  await page.getByRole('radio', { name: /General supply/ }).click();
  await expect(page.getByText('Reminds you on Sun, Jan 17 at 09:00')).toBeVisible();
});

test('a server error is reported as a retry, not as a missing connection', async ({ page, backend }) => {
  await page.route('**/reminders', (route) => route.fulfill({ status: 500 }));
  await openNotice({ page, backend }, createNotice());
  await getChip(page, 'D-3').click();
  await getButton(page, 'Back').click();
  const banner = page.getByText('The server has not saved a reminder change yet. Retrying').filter({ visible: true });
  await expect(banner).toBeVisible();
  await page.unrouteAll();
  await backend.advanceTime(30_000);
  await expect(banner).toBeHidden();
  expect(await backend.db.selectFrom('reminders').select('state').execute()).toEqual([{ state: 'SCHEDULED' }]);
});
