import { createNotice } from '../support/notices.js';
import { V1_STORAGE_VALUES } from '../support/storedFormats.js';
import { expect, test } from './support/fixtures.js';
import { blockApi } from './support/network.js';
import { readCacheValues } from './support/noticeCache.js';
import { getCards } from './support/screens.js';

const CACHE_VALUES = Object.fromEntries(
  Object.entries(V1_STORAGE_VALUES).filter(([key]) => key.startsWith('munpae:cache:')),
);

const readLocalStorage = (page) => page.evaluate(() => ({ ...localStorage }));

const disableIndexedDb = (page) =>
  page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('IndexedDB is disabled', 'SecurityError');
    };
  });

async function expectCachedNoticesAtEachLaunch(page) {
  for (let launchCount = 0; launchCount < 2; launchCount += 1) {
    await page.goto('/browse');
    await expect(getCards(page)).toHaveCount(2);
    await expect(page.getByRole('checkbox', { name: /^북마크/, checked: true })).toHaveCount(1);
  }
}

test.beforeEach(async ({ page, context }) => {
  await page.goto('/health');
  await page.evaluate((values) => void Object.assign(localStorage, values), V1_STORAGE_VALUES);
  // The stored filters match neither notice.
  await page.evaluate(() => localStorage.removeItem('munpae:filters'));
  await blockApi(context);
});

test('a cache in localStorage moves to IndexedDB without a connection', async ({ page }) => {
  await expectCachedNoticesAtEachLaunch(page);
  expect(Object.keys(await readCacheValues(page))).toEqual(Object.keys(CACHE_VALUES).sort());
  expect(Object.keys(await readLocalStorage(page)).filter((key) => key in CACHE_VALUES)).toEqual([]);
});

test('a cache stays in localStorage where IndexedDB cannot be opened', async ({ page }) => {
  await disableIndexedDb(page);
  await expectCachedNoticesAtEachLaunch(page);
  expect(Object.keys(await readLocalStorage(page))).toEqual(expect.arrayContaining(Object.keys(CACHE_VALUES)));
});

test('a new cache is written to localStorage where IndexedDB cannot be opened', async ({ page, context, backend }) => {
  await page.evaluate(() => localStorage.clear());
  await context.unrouteAll();
  await backend.publish([createNotice()]);
  await disableIndexedDb(page);
  await page.goto('/');
  await expect
    .poll(async () => Object.keys(await readLocalStorage(page)))
    .toEqual(expect.arrayContaining(Object.keys(CACHE_VALUES)));
});
