import { HOUR_MS } from '@munpae/domain';
import { createNotice, TODAY } from '../support/notices.js';
import { expectNoAxeViolations } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { blockApi } from './support/network.js';
import { readCacheValues, waitUntilCached, writeCacheValues } from './support/noticeCache.js';

const CLOSING_NOTICE = createNotice({ applyEnd: TODAY, applyEndTime: undefined });
const UPCOMING_NOTICE = createNotice({ id: 'LH:1002', title: '하남 가람 3단지 국민임대', applyStart: '2027-01-08' });

test.beforeEach(({ backend }) => backend.publish([CLOSING_NOTICE, UPCOMING_NOTICE]));

const getCard = (page, { title }) => page.getByRole('button').filter({ hasText: title });
const addBookmark = (page, { title }) => page.getByLabel(new RegExp(`bookmark.*${title}`, 'i')).click();

test('a launch without a connection shows the cached notices and the banner, until a retry succeeds', async ({
  page,
  context,
  backend,
}) => {
  await page.goto('/');
  await expect(page.getByText(CLOSING_NOTICE.title)).toBeVisible();
  await waitUntilCached(page);
  await blockApi(context);
  await page.reload();
  await expect(page.getByText(/^Offline — showing data from 10:0\d$/)).toBeVisible();
  await expect(page.getByText(CLOSING_NOTICE.title)).toBeVisible();
  await expectNoAxeViolations(page);

  await context.unrouteAll();
  await backend.advanceTime(HOUR_MS);
  await expect(page.getByText(/^Offline/)).toBeHidden();
});

test('a reconnection brings what was published meanwhile', async ({ page, context, backend }) => {
  await page.goto('/browse');
  await expect(getCard(page, CLOSING_NOTICE)).toBeVisible();
  await context.setOffline(true);
  await backend.advanceTime(HOUR_MS);
  await expect(page.getByText(/^Offline/)).toBeVisible();

  const newNotice = createNotice({ id: 'GH:7', title: '광교 누리마을 통합공공임대' });
  await backend.publish([newNotice]);
  await context.setOffline(false);
  await expect(getCard(page, newNotice)).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText(/^Offline/)).toBeHidden();
});

test('the cache is shown while the server has not answered', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText(CLOSING_NOTICE.title)).toBeVisible();
  await waitUntilCached(page);
  await page.route('**/meta', () => {});
  await page.reload();
  await expect(page.getByText(CLOSING_NOTICE.title)).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeHidden();
});

test('statuses change at Korean midnight while the app is open', async ({ page, backend }) => {
  await page.goto('/browse');
  await backend.setTime(Date.parse('2027-01-07T23:58:00+09:00'));
  await expect(getCard(page, CLOSING_NOTICE)).toContainText('D-Day');
  await expect(getCard(page, UPCOMING_NOTICE)).toContainText('Upcoming');
  await backend.setTime(Date.parse('2027-01-08T00:00:01+09:00'));
  await expect(getCard(page, CLOSING_NOTICE)).toContainText('Closed');
  await expect(getCard(page, UPCOMING_NOTICE)).toContainText('Open');
});

test('a corrupt cache keeps the bookmarks and is rebuilt', async ({ page, context }) => {
  await page.goto('/browse');
  await addBookmark(page, UPCOMING_NOTICE);
  await waitUntilCached(page);
  const intactValues = await readCacheValues(page);
  const truncatedEntries = Object.entries(intactValues).map(([key, value]) => [key, value.slice(0, 60)]);
  await writeCacheValues(page, Object.fromEntries(truncatedEntries));
  await blockApi(context);
  await page.goto('/bookmarks');
  await expect(getCard(page, UPCOMING_NOTICE)).toBeVisible();

  await context.unrouteAll();
  await page.goto('/browse');
  await expect(getCard(page, CLOSING_NOTICE)).toBeVisible();
  await expect.poll(() => readCacheValues(page)).toEqual(intactValues);
  await blockApi(context);
  await page.reload();
  await expect(getCard(page, CLOSING_NOTICE)).toBeVisible();
});

test('two tabs share their bookmarks', async ({ page, context }) => {
  const otherPage = await context.newPage();
  await Promise.all([page.goto('/browse'), otherPage.goto('/browse')]);
  await addBookmark(page, CLOSING_NOTICE);
  await addBookmark(otherPage, UPCOMING_NOTICE);
  for (const tab of [page, otherPage]) {
    await tab.getByRole('tab', { name: 'Bookmarks' }).click();
    await expect(getCard(tab, CLOSING_NOTICE)).toBeVisible();
    await expect(getCard(tab, UPCOMING_NOTICE)).toBeVisible();
  }
});

test('the install id is stable on a plain-http address, which lacks crypto.randomUUID', async ({ page, backend }) => {
  const insecureOrigin = 'http://munpae.test';
  const installIds = new Set();
  await page.route(`${insecureOrigin}/**`, async (route, request) => {
    if (request.url().endsWith('/meta')) installIds.add(request.headers()['x-install-id']);
    await route.fulfill({
      response: await route.fetch({ url: request.url().replace(insecureOrigin, backend.origin) }),
    });
  });
  await page.goto(insecureOrigin);
  await expect(page.getByText(CLOSING_NOTICE.title)).toBeVisible();
  await Promise.all([page.waitForResponse('**/meta'), page.reload()]);
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  expect([...installIds]).toEqual([await page.evaluate(() => localStorage.getItem('munpae.installId'))]);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
