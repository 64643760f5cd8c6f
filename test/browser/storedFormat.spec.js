import { V1_STORAGE_VALUES } from '../support/storedFormats.js';
import { expect, test } from './support/fixtures.js';
import { blockApi } from './support/network.js';
import { writeCacheValues } from './support/noticeCache.js';
import { getCards } from './support/screens.js';

const selectValues = (isSelected) =>
  Object.fromEntries(Object.entries(V1_STORAGE_VALUES).filter(([key]) => isSelected(key)));

const isCacheKey = (key) => key.startsWith('munpae:cache:');

const createCacheDatabase = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const request = indexedDB.open('munpae');
        request.onupgradeneeded = () => request.result.createObjectStore('cache');
        request.onsuccess = () => resolve(request.result.close());
      }),
  );

test('the storage of format version 1 opens at each launch without a connection', async ({ page, context }) => {
  await page.goto('/health');
  await createCacheDatabase(page);
  await writeCacheValues(page, selectValues(isCacheKey));
  // The stored filters match neither notice.
  const userValues = selectValues((key) => !isCacheKey(key) && key !== 'munpae:filters');
  await page.evaluate((values) => void Object.assign(localStorage, values), userValues);
  await blockApi(context);

  for (let launchCount = 0; launchCount < 2; launchCount += 1) {
    await page.goto('/browse');
    await expect(getCards(page)).toHaveCount(2);
    await expect(page.getByRole('checkbox', { name: /^북마크/, checked: true })).toHaveCount(1);
  }
});
