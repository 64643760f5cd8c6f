import { createMultiWindowNotice } from '../support/notices.js';
import { createSingleProfile } from '../support/profiles.js';
import { createDocumentedNotice, createTwoComplexNotice } from '../support/unitTypes.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getChip, openTab, setTextScale } from './support/screens.js';
import { storeProfile } from './support/storedProfile.js';

const RENTAL = createDocumentedNotice({ moveInMonth: '2027-09' });
const WAITING_LIST = createTwoComplexNotice({
  id: 'LH:1002',
  title: '한울 예비입주자 모집',
  applyEnd: '2027-01-19',
  winnersAt: null,
});
const SALE = createMultiWindowNotice();
const SAME_DAY_SALE = createMultiWindowNotice({ id: 'LH:2002', title: '화성 가람 A-2블록 공공분양' });

const getCells = (page, rowId) => page.getByTestId(`comparison-${rowId}`).getByRole('cell');

async function startComparison(page, backend, notices) {
  await backend.publish(notices);
  await page.goto('/browse');
  for (const { title } of notices) await getChip(page, `Bookmark: ${title}`).press('Enter');
  await openTab(page, 'Bookmarks');
  await getButton(page, 'Compare').click();
}

test("two bookmarks stand side by side with the user's own amounts, also after a reload", async ({ page, backend }) => {
  await storeProfile(page, createSingleProfile());
  await startComparison(page, backend, [RENTAL, WAITING_LIST]);
  await expect(getCells(page, 'deadline')).toHaveText(['D-10Sun, Jan 17 17:00', 'D-12Tue, Jan 19 17:00']);
  await page.reload();
  await expect(getCells(page, 'depositKrw')).toHaveText([/^₩54MFor Type 16A/, '₩6.1MMinimum for 한울2단지']);
  await expect(getCells(page, 'monthlyRentKrw')).toHaveText(['₩216K', '₩122K']);
  await expect(getCells(page, 'area')).toHaveText(['16m²', '16–44m²']);
  await expect(getCells(page, 'eligibility').first()).toHaveText('Likely eligible');
  await expect(getCells(page, 'moveIn')).toHaveText(['Sep 2027', /^Waiting list/]);
  await expect(getCells(page, 'winners')).toHaveText(['Thu, Mar 4', 'See the notice']);
  await expect(page.getByTestId('comparison-priceKrw')).toHaveCount(0);
  await page.getByRole('link', { name: RENTAL.title }).click();
  await expect(page.getByTestId('notice-hero')).toContainText(RENTAL.title);
  await page.getByRole('switch', { name: 'I applied' }).click();
  await getButton(page, 'Back').click();
  await expect(getCells(page, 'deadline').first()).toHaveText(/^Applied · Winners.* Thu, Mar 4$/);
});

test("at most three can be chosen, and sales with one winners' date are pointed out", async ({ page, backend }) => {
  await startComparison(page, backend, [RENTAL, WAITING_LIST, SALE, SAME_DAY_SALE]);
  const sheet = page.getByRole('dialog');
  await expect(getButton(sheet, 'Choose at least two')).toBeDisabled();
  for (const { title } of [RENTAL, SALE, SAME_DAY_SALE]) await sheet.getByRole('checkbox', { name: title }).click();
  await expect(sheet.getByRole('checkbox', { name: WAITING_LIST.title })).toBeDisabled();
  await getButton(sheet, 'Compare 3 notices').click();
  await expect(page.getByText(/winners on Thu, Mar 4\. Applying to both usually voids both/)).toBeInViewport();
  await expect(getCells(page, 'winners')).toHaveText(['Thu, Mar 4', 'Thu, Mar 4Same day', 'Thu, Mar 4Same day']);
});

test('a hint shows when enlarged text moves a column out of view', async ({ page, backend }) => {
  await backend.publish([RENTAL, WAITING_LIST, SALE]);
  const hint = page.getByText('Swipe sideways for more');
  await page.goto(`/compare?noticeIds=${RENTAL.id},${WAITING_LIST.id},${SALE.id}`);
  await expect(getCells(page, 'depositKrw').last()).toHaveText('N/A');
  await expect(hint).toHaveCount(0);
  await setTextScale(page, 2);
  await page.reload();
  await expect(hint).toBeInViewport();
});

test('a link with too few known notices leads to Bookmarks', async ({ page, backend }) => {
  await backend.publish([RENTAL]);
  await page.goto('/compare?noticeIds=LH:1001,LH:404');
  await getButton(page, 'Open Bookmarks').click();
  await expect(page.getByText(/^No saved notices yet/)).toBeVisible();
});
