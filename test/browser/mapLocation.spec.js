import { BUSAN_NOTICE, BUSAN_POSITION, MAP_NOTICES } from '../support/mapNotices.js';
import { expect, test } from './support/fixtures.js';
import { getMap, getPins } from './support/map.js';
import { getButton, swipeElement } from './support/screens.js';

const PROGRESS_TEXT = 'Finding your location…';

/** Answers the page's pending position request with `coords`, or with an error if they are null. */
async function answerPositionRequest(page, coords) {
  await page.waitForFunction(() => window.positionRequests.length > 0);
  await page.evaluate((position) => {
    const [onSuccess, onError] = window.positionRequests.shift();
    if (position) onSuccess({ coords: position, timestamp: 0 });
    else onError(new Error('Position unavailable'));
  }, coords);
  await expect(page.getByText(PROGRESS_TEXT)).toBeHidden();
}

test.use({ permissions: ['geolocation'] });

test.beforeEach(async ({ page, backend }) => {
  await backend.publish(MAP_NOTICES);
  await page.addInitScript(() => {
    window.positionRequests = [];
    navigator.geolocation.getCurrentPosition = (...callbacks) => window.positionRequests.push(callbacks);
  });
  await page.goto('/map');
  await expect(page.getByText(PROGRESS_TEXT)).toBeVisible();
  await expect(getMap(page).getByText('종로구')).toBeInViewport();
});

test('a slow fix centres an untouched map, and a failed "Go to my location" leaves it there', async ({ page }) => {
  await answerPositionRequest(page, BUSAN_POSITION);
  await expect(getPins(page, BUSAN_NOTICE)).toBeInViewport();
  await getButton(page, 'Go to my location').click();
  await answerPositionRequest(page, null);
  await expect(page.getByText(/^Your location was not found/)).toBeVisible();
  await getPins(page, BUSAN_NOTICE).click();
  await expect(page.getByRole('dialog', { name: BUSAN_NOTICE.title })).toBeVisible();
});

const USER_INPUTS = {
  'the zoom button': (page) => getButton(page, 'Zoom out').click(),
  'a drag': (page) => swipeElement(getMap(page), 20),
  'the keyboard': (page) => getMap(page).press('-'),
};

for (const [name, performInput] of Object.entries(USER_INPUTS)) {
  test(`a slow fix keeps a view chosen with ${name}`, async ({ page }) => {
    await performInput(page);
    await answerPositionRequest(page, BUSAN_POSITION);
    await expect(getButton(page, 'List (5)')).toBeVisible();
    await expect(getPins(page, BUSAN_NOTICE)).toHaveCount(0);

    await getButton(page, 'Go to my location').click();
    await answerPositionRequest(page, BUSAN_POSITION);
    await expect(getPins(page, BUSAN_NOTICE)).toBeInViewport();
  });
}
