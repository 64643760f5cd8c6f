import { createMultiWindowNotice, createNotice } from '../support/notices.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getCard, getCards, getChip, openTab, swipeElement } from './support/screens.js';

const RENTAL = createNotice({ applyEnd: '2027-01-19' });
const SALE = createMultiWindowNotice();
const CLOSED = createNotice({
  id: 'GH:3',
  title: '하남 가람 국민임대',
  applyStart: '2026-12-29',
  applyEnd: '2026-12-31',
  documentStart: '2027-01-08',
  documentEnd: '2027-01-11',
});

async function bookmarkNotices({ page, backend }, notices) {
  await backend.publish(notices);
  await page.goto('/browse');
  for (const { title } of notices) await getChip(page, `Bookmark: ${title}`).click();
  await openTab(page, 'Bookmarks');
}

test('a swipe removes a bookmark, and Undo restores it', async ({ page, backend }) => {
  await bookmarkNotices({ page, backend }, [RENTAL]);
  await swipeElement(getCard(page, RENTAL.title), -240);
  await expect(page.getByText('No saved notices yet. Tap the bookmark on any notice.')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getCard(page, RENTAL.title)).toBeVisible();
  await page.reload();
  await expect(getCard(page, RENTAL.title)).toBeVisible();
});

test('a double tap on the bookmark button does not remove the next card', async ({ page, backend }) => {
  await bookmarkNotices({ page, backend }, [RENTAL, SALE]);
  await expect(getCards(page)).toHaveText([/안산/, /수원/]);
  await getChip(getCards(page).first(), /^Bookmark/).dblclick({ delay: 30 });
  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect(page.getByTestId('touch-blocker')).toBeHidden();
  await expect(getCards(page)).toHaveText([/수원/]);
});

test('Undo restores both cards after two taps, and after two swipes', async ({ page, backend }) => {
  await bookmarkNotices({ page, backend }, [RENTAL, SALE]);
  const tapFirstButton = () => getChip(getCards(page).first(), /^Bookmark/).click();
  for (const removeFirstCard of [tapFirstButton, () => swipeElement(getCards(page).first(), -240)]) {
    for (const remainingCount of [1, 0]) {
      await removeFirstCard();
      await expect(getCards(page)).toHaveCount(remainingCount);
    }
    await expect(page.getByText('2 bookmarks removed')).toBeVisible();
    await getButton(page, 'Undo').click();
    await expect(getCards(page)).toHaveCount(2);
  }
});

test('Undo does not restore a removal whose toast has expired', async ({ page, backend }) => {
  await bookmarkNotices({ page, backend }, [RENTAL, SALE]);
  await getChip(getCard(page, RENTAL.title), /^Bookmark/).click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await backend.advanceTime(20_000);
  await expect(getButton(page, 'Undo')).toBeHidden();
  await getChip(getCard(page, SALE.title), /^Bookmark/).click();
  await getButton(page, 'Undo').click();
  await expect(getCards(page)).toHaveText([/안산/]);
});

test('tapping the bookmark twice keeps its reminders, and leaves no Undo', async ({ page, backend, context }) => {
  await context.grantPermissions(['notifications']);
  await backend.publish([RENTAL]);
  await page.goto(`/notices/${RENTAL.id}`);
  for (const name of ['D-7', 'D-1', /^Bookmark/]) await getChip(page, name).click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect(getChip(page, 'D-7')).not.toBeChecked();
  await getChip(page, /^Bookmark/).click();
  await expect(page.getByText('Reminds you on Tue, Jan 12 and Mon, Jan 18 at 09:00')).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeHidden({ timeout: 4000 });
});

test('bookmarks are ordered by the own deadline, with closed ones in a collapsed group', async ({ page, backend }) => {
  await bookmarkNotices({ page, backend }, [RENTAL, SALE, CLOSED]);
  await expect(getCards(page)).toHaveText([
    /D-11.*units.Special supply \(특별공급\), Mon, Jan 18 only, until 17:00\sDates differ by group/,
    /D-12.*수원/,
  ]);
  await getButton(page, 'Past (1)').click();
  await getChip(page, `Bookmark: ${CLOSED.title}`).click();
  await expect(getButton(page, /^Past/)).toHaveCount(0);
});

test('"I applied" keeps a closed notice out of Past, with a countdown to its next stage', async ({ page, backend }) => {
  await backend.publish([CLOSED]);
  await page.goto('/notices/GH:3');
  await page.getByRole('switch', { name: 'I applied' }).click();
  await expect(page.getByText('missing the document deadline disqualifies you')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Bookmarks');
  await expect(getCards(page)).toHaveText([/Documents D-4.*Applied · Documents Fri, Jan 8 – Mon, Jan 11/]);
});

test('a withdrawn notice stays only in Bookmarks, and a merged one moves', async ({ page, backend }) => {
  await bookmarkNotices({ page, backend }, [RENTAL, SALE]);
  await backend.publish([
    { ...RENTAL, applyEnd: '2027-01-09', withdrawn: true },
    { ...SALE, id: 'LH:2000', title: '안산 솔내 정정 공고', aliases: ['LH:2000', SALE.id] },
    { ...SALE, mergedIntoId: 'LH:2000' },
  ]);
  await page.reload();
  await expect(getCards(page)).toHaveText([/안산 솔내 정정 공고/, /Withdrawn.*수원/]);
  await expect(getCard(page, RENTAL.title)).not.toHaveText(/D-\d|Jan 9/);
  await openTab(page, 'Browse');
  await expect(getCards(page)).toHaveText([/안산 솔내 정정 공고/]);
});
