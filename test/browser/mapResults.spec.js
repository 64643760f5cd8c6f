import {
  BUSAN_POSITION,
  CLUSTERED_NOTICE,
  LATE_NOTICE,
  MAP_NOTICES,
  MULTI_SITE_NOTICE,
  NOWON_NOTICES,
  SUWON_NOTICE,
  UNLOCATED_BUSAN_NOTICES,
} from '../support/mapNotices.js';
import { createNotice } from '../support/notices.js';
import { expect, test } from './support/fixtures.js';
import { getMap, getPins } from './support/map.js';
import { applyFilters, getButton, getCard, getCards } from './support/screens.js';

test('"Search this area" removes a withdrawn notice', async ({ page, backend }) => {
  await backend.publish(MAP_NOTICES);
  await page.goto('/map');
  await expect(getPins(page, SUWON_NOTICE)).toBeVisible();
  await backend.publish([{ ...SUWON_NOTICE, withdrawn: true }]);
  await getButton(page, 'Search this area').click();
  await expect(page.getByText('4 notices in this area')).toBeVisible();
  await expect(getPins(page, SUWON_NOTICE)).toHaveCount(0);
});

test('the "New" and size filters apply to the pins and to an area search', async ({ page, backend }) => {
  await backend.publish(MAP_NOTICES);
  await page.goto('/map');
  await expect(getPins(page, SUWON_NOTICE)).toBeVisible();
  // Nothing is new during the first visit.
  await page.reload({ waitUntil: 'networkidle' });
  await expect(getPins(page, SUWON_NOTICE)).toBeVisible();
  await backend.publish([LATE_NOTICE, { ...CLUSTERED_NOTICE, areaMinM2: 31 }]);
  await getButton(page, 'Search this area').click();
  await expect(page.getByText('7 notices in this area')).toBeVisible();
  await applyFilters(page, [/^New \d/, '30m² or less']);
  await getButton(page, 'Search this area').click();
  await expect(page.getByText('1 notice in this area')).toBeVisible();
  await expect(getMap(page).getByRole('button')).toHaveAccessibleName(new RegExp(LATE_NOTICE.title));
});

test('a 503 from /meta keeps the map', async ({ page, backend }) => {
  await backend.publish(MAP_NOTICES);
  await page.goto('/map');
  await expect(getPins(page, SUWON_NOTICE)).toBeVisible();
  await page.route('**/meta', (route) => route.fulfill({ status: 503 }));
  await backend.publish([{ ...NOWON_NOTICES[0], withdrawn: true }]);
  await getButton(page, 'Search this area').click();
  await expect(page.getByText(/^Server problem/)).toBeVisible();
  await expect(page.getByText('Could not update: 5 downloaded notices in this area')).toBeVisible();
  await expect(getPins(page, SUWON_NOTICE)).toBeVisible();
  await expect(page.getByText(/offline|connection/i)).toHaveCount(0);
});

test.describe('in Busan', () => {
  test.use({ permissions: ['geolocation'], geolocation: BUSAN_POSITION });

  test('an area without pins points to the matches under "No location"', async ({ page, backend }) => {
    await backend.publish([SUWON_NOTICE, ...UNLOCATED_BUSAN_NOTICES]);
    await page.goto('/map');
    await applyFilters(page, ['Happy housing', 'Busan']);
    await expect(page.getByText('No pins here, but 2 notices are under “No location”')).toBeVisible();
    await Promise.all([page.waitForResponse(/bounds=/), getButton(page, 'Search this area').click()]);
    await getButton(page, 'List (0)').click();
    await expect(page.getByText(/(No|0) notices/)).toHaveCount(0);
    await getButton(page, 'Show those 2 notices').click();
    await expect(getCards(page.getByRole('dialog', { name: 'No location (2)' }))).toHaveCount(2);
  });
});

test('a cluster counts each notice once, like the list', async ({ page, backend }) => {
  await backend.publish([CLUSTERED_NOTICE, ...NOWON_NOTICES]);
  await page.goto('/map');
  await expect(getMap(page).getByRole('button')).toHaveText(['3']);
  await expect(getButton(page, 'List (3)')).toBeVisible();
});

test('a cluster’s card and a pin’s sheet name the sites at their location', async ({ page, backend }) => {
  await backend.publish([MULTI_SITE_NOTICE, createNotice({ sites: MULTI_SITE_NOTICE.sites.slice(2) })]);
  await page.goto('/map');
  await getButton(page, 'Group of 2 notices').click();
  await expect(getCard(page, MULTI_SITE_NOTICE.title)).toContainText(/Gyeonggi 안산시 단원구.*초지 3단지/);
  await expect(getCard(page, MULTI_SITE_NOTICE.title)).not.toContainText('김포시');
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Group of 2 notices')).toBeFocused();
  await getPins(page, MULTI_SITE_NOTICE).click();
  await expect(page.getByRole('dialog')).toContainText(/김포시 \(approximate\).*한강 1단지, 한강 2단지/);
});

test('Back from a notice returns to the open list at its scroll offset', async ({ page, backend }) => {
  await backend.publish(
    Array.from({ length: 60 }, (_, index) =>
      createNotice({ id: `LH:${100 + index}`, title: `새빛 ${100 + index}단지` }),
    ),
  );
  await page.goto('/map');
  await getButton(page, 'List (60)').click();
  const card = getCard(page, '새빛 140단지');
  // The list renders further cards as its last one comes into view.
  await expect(async () => {
    const target = (await card.count()) > 0 ? card : getCard(page, '새빛').last();
    await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expect(card).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [100] });
  await card.click({ trial: true });
  const expectedBox = await card.boundingBox();
  await card.click();
  await expect(page.getByRole('heading', { name: '새빛 140단지' })).toBeVisible();
  await page.getByRole('heading', { name: 'Contact', exact: true }).click();
  await page.goBack();
  await expect(page.getByRole('dialog', { name: '60 notices in this area' })).toBeVisible();
  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});
