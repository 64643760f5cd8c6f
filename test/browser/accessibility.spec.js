import { createOfficeNotice } from '../support/applicationMethods.js';
import { createMultiWindowNotice, createNotice, TODAY } from '../support/notices.js';
import { createUnitType } from '../support/unitTypes.js';
import { expectNoAxeViolations } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getCards, getChip, setTextScale } from './support/screens.js';

const LONG_TITLE = '수원새빛마을A-12블록(산업단지형·일자리연계형)행복주택 입주자격완화 예비입주자 상시 모집 공고';
const { applicationMethods, attachments } = createOfficeNotice();
const SALE = createMultiWindowNotice({
  unitTypes: [
    createUnitType({
      name: '84A',
      areaM2: 84.71,
      units: 110,
      amounts: [{ priceKrw: 1_085_789_000, basis: 'AVERAGE' }],
    }),
  ],
  applicationMethods,
  attachments,
  dateChanges: [{ field: 'applyEnd', previous: '2026-12-30', current: '2027-01-20' }],
});

test.beforeEach(({ backend }) => backend.publish([createNotice({ title: LONG_TITLE, applyEnd: TODAY }), SALE]));

/** Calls `checkScreen` on three tabs, the filter sheet, Notice Detail, the comparison, Settings and the profile. */
async function visitScreens(page, checkScreen) {
  const waitAndCheck = async (locator) => {
    await expect(locator.first()).toBeVisible();
    await checkScreen(page);
  };
  await page.goto('/');
  await waitAndCheck(page.getByTestId('event-row'));
  await page.getByRole('tab').nth(1).click();
  await getCards(page).last().getByRole('checkbox').click();
  await waitAndCheck(getCards(page));
  await getButton(page, /^(Filters|필터)/).click();
  await waitAndCheck(page.getByRole('dialog'));
  await page.keyboard.press('Escape');
  await page.getByRole('tab').nth(3).click();
  await waitAndCheck(getCards(page));
  await getCards(page).getByRole('button').click();
  await waitAndCheck(page.getByTestId('method-IN_PERSON'));
  await page.goto('/compare?noticeIds=LH:1001,LH:2001');
  await waitAndCheck(page.getByRole('table'));
  for (const path of ['/settings', '/profile']) {
    await page.goto(path);
    await waitAndCheck(page.getByRole('radio'));
  }
}

/** Returns the visible text that is cut off or outside the viewport, other than in a horizontal scroller. */
function findClippedText() {
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]:not(input, [aria-hidden=true], [aria-hidden=true] *)')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }) && !isInHorizontalScroller(element))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1 || element.scrollWidth > element.clientWidth + 1;
    })
    .map(({ textContent }) => textContent);
}

test('no screen has an axe-core violation', async ({ page }) => {
  test.slow();
  await visitScreens(page, expectNoAxeViolations);
});

for (const locale of ['ko-KR', 'en-US']) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });

    test('no text is clipped at 320 px with 200% text', async ({ page }) => {
      await setTextScale(page, 2);
      await visitScreens(page, async () => expect(await page.evaluate(findClippedText)).toEqual([]));
    });
  });
}

test('the keyboard reaches and operates the controls of the visible tab only', async ({ page }) => {
  await page.goto('/');
  await getChip(page, 'Public sale').press('Space');
  await page.getByRole('tab', { name: 'Browse' }).press('Enter');
  await expect(getCards(page)).toHaveCount(1);

  const focusedLabels = [];
  await page.getByRole('searchbox').focus();
  for (let pressCount = 0; pressCount < 10; pressCount += 1) {
    await page.keyboard.press('Tab');
    focusedLabels.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(focusedLabels).toEqual(
    expect.arrayContaining(['Filters, 1 selected', `Bookmark: ${SALE.title}`, 'Bookmarks']),
  );
  expect(focusedLabels).not.toContain('Settings');

  await getCards(page).getByRole('button').press('Enter');
  await expect(page.getByRole('heading', { name: SALE.title })).toBeVisible();
});
