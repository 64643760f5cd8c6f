import AxeBuilder from '@axe-core/playwright';
import {
  BUSAN_NOTICE,
  JUNGNANG_NOTICE,
  LATE_NOTICE,
  MAP_NOTICES,
  MULTI_SITE_NOTICE,
  NOWON_NOTICES,
  SUWON_NOTICE,
  SUWON_POSITION,
  UNLOCATED_NOTICE,
} from '../support/mapNotices.js';
import { expectNoAxeViolations } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { getMap, getPins } from './support/map.js';
import { applyFilters, getButton, getCard, getCards, openTab, swipeElement } from './support/screens.js';

const LOCATION_BANNER = 'Turn on location to see notices near you';
const MAP_SCRIPT_PATTERN = /LeafletMap.*\.js/;

async function getCenterDistance(...locators) {
  const boxes = await Promise.all(locators.map((locator) => locator.boundingBox()));
  const [first, second] = boxes.map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 }));
  return Math.hypot(first.x - second.x, first.y - second.y);
}

test.beforeEach(({ backend }) => backend.publish(MAP_NOTICES));

test('with location denied, the map shows the capital region, the banner and the pins', async ({ page }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  await page.goto('/');
  await expect(page.getByText(/^Updated/)).toBeVisible();
  expect(urls).not.toContainEqual(expect.stringMatching(MAP_SCRIPT_PATTERN));

  await openTab(page, 'Map');
  await expect(page.getByText(LOCATION_BANNER)).toBeVisible();
  await expect(getPins(page, SUWON_NOTICE)).toBeInViewport();
  await expect(getPins(page, SUWON_NOTICE)).toHaveAccessibleName(/, Open, Gyeonggi 수원시 영통구 \(approximate\)$/);
  await expect(getPins(page, MULTI_SITE_NOTICE)).toHaveText([/^Upcoming/, /^Upcoming/]);
  await expect(getPins(page, BUSAN_NOTICE)).toHaveCount(0);
  await expect(getMap(page).getByText('종로구')).toBeInViewport();
  await expect(getMap(page).locator('img')).toHaveCount(0);
  expect(urls).toContainEqual(expect.stringMatching(MAP_SCRIPT_PATTERN));
  await expectNoAxeViolations(page);
});

test.describe('with location granted', () => {
  test.use({ permissions: ['geolocation'], geolocation: SUWON_POSITION });

  test.beforeEach(async ({ page }) => {
    await page.goto('/map');
    // The pin is 2 km from the user, so it marks the centre once the map has moved there.
    await expect.poll(() => getCenterDistance(getPins(page, SUWON_NOTICE), getMap(page))).toBeLessThan(25);
  });

  test('a pin and then Open lead to the summary card', async ({ page }) => {
    await expect(page.getByText(LOCATION_BANNER)).toBeHidden();
    await getPins(page, SUWON_NOTICE).click();
    const sheet = page.getByRole('dialog', { name: SUWON_NOTICE.title });
    await expect(sheet).toContainText(/Open.*\(approximate\).*Jan 6.*Jan 17 17:00/);
    // The sheet and the controls can cover part of a marker; the list is the equivalent target that WCAG asks for.
    expect((await new AxeBuilder({ page }).include('[role=dialog]').analyze()).violations).toEqual([]);
    await getButton(sheet, 'Open').click();
    for (const name of ['Schedule', 'Eligibility', 'Cautions', 'Contact']) {
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    }
    await page.goBack();
    await expect(getPins(page, SUWON_NOTICE)).toBeInViewport();
  });

  test('an area search finds a new notice and sends only grid bounds', async ({ page, backend }) => {
    await backend.publish([LATE_NOTICE]);
    const request = page.waitForRequest(/bounds=/);
    await getButton(page, 'Search this area').click();
    await expect(getPins(page, LATE_NOTICE)).toBeInViewport();
    await expect(page.getByText(/^\d notices in this area$/)).toBeVisible();

    const bounds = new URL((await request).url()).searchParams.get('bounds').split(',').map(Number);
    const [south, west, north, east] = bounds;
    expect(bounds.map((degrees) => degrees % 0.25)).toEqual([0, 0, 0, 0]);
    expect([(south + north) / 2, (west + east) / 2]).toEqual([37.375, 127.125]);
  });
});

test('a cluster zooms in, and opens a list once it cannot split', async ({ page }) => {
  await page.goto('/map');
  await getButton(page, 'Group of 3 notices').click();
  await expect(getPins(page, JUNGNANG_NOTICE)).toHaveText(/^Closed/);
  await getButton(page, 'Group of 2 notices').click();
  await expect(getCards(page.getByRole('dialog', { name: '2 notices here' }))).toHaveCount(2);
  await expectNoAxeViolations(page);
  await page.getByText(NOWON_NOTICES[1].title).click();
  await expect(page.getByRole('heading', { name: NOWON_NOTICES[1].title })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the keyboard opens and closes a pin, and a drag that starts on it does not', async ({ page }) => {
  await page.goto('/map');
  const pin = getPins(page, SUWON_NOTICE);
  await pin.press('Enter');
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Open')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(pin).toBeFocused();
  await swipeElement(pin, 30);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the lists and the pins follow the shared filters', async ({ page }) => {
  await page.goto('/map');
  await getButton(page, 'No location (1)').click();
  await expect(getCard(page, UNLOCATED_NOTICE.title)).toBeVisible();
  await getButton(page, 'Close').click();

  await applyFilters(page, ['National rental']);
  await expect(getMap(page).getByRole('button')).toHaveText(['2']);
  await expect(getButton(page, 'No location (0)')).toBeVisible();
  await getButton(page, 'List (2)').click();
  await expect(getCards(page)).toHaveCount(2);
  await getButton(page, 'Close').click();

  await applyFilters(page, ['Closed']);
  await getButton(page, 'Reset').click();
  await expect(getPins(page, SUWON_NOTICE)).toBeInViewport();
});

test('offline, the pin list replaces the map until the connection returns', async ({ page, context }) => {
  await page.goto('/map');
  await expect(getPins(page, SUWON_NOTICE)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Map needs a connection')).toBeVisible();
  await expect(page.getByText('6 notices in all regions')).toBeVisible();
  await getButton(page, 'Search this area').click();
  await expect(page.getByText('Offline: 5 downloaded notices in this area')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByText(SUWON_NOTICE.title).click();
  await expect(page.getByRole('heading', { name: 'Schedule' })).toBeVisible();

  // The map mounts while another screen covers it.
  await context.setOffline(false);
  await expect(page.getByText('Map needs a connection')).toHaveCount(0);
  await page.goBack();
  await expect(getPins(page, SUWON_NOTICE)).toBeInViewport();
});

test('a failed download of the map can be retried', async ({ page }) => {
  await page.route(MAP_SCRIPT_PATTERN, (route) => route.abort(), { times: 1 });
  await page.goto('/map');
  await expect(page.getByText('The map could not be loaded')).toBeVisible();
  await getButton(page, 'Try again').click();
  await expect(getPins(page, SUWON_NOTICE)).toBeInViewport();
});
