import { expect } from '@playwright/test';

/** Stores `newValues` in the page's notice cache, and returns all of its values by key. */
export const writeCacheValues = (page, newValues) =>
  page.evaluate(async (entries) => {
    const awaitRequest = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    // Opening a missing database would create it without the app's object store.
    if ((await indexedDB.databases()).length === 0) return {};
    const database = await awaitRequest(indexedDB.open('munpae'));
    const objectStore = database.transaction('cache', 'readwrite').objectStore('cache');
    for (const [key, value] of entries) objectStore.put(value, key);
    const [keys, values] = await Promise.all([objectStore.getAllKeys(), objectStore.getAll()].map(awaitRequest));
    database.close();
    return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
  }, Object.entries(newValues));

export const readCacheValues = (page) => writeCacheValues(page, {});

/** Resolves when a first sync is stored, which is after its notices are shown. */
export const waitUntilCached = (page) =>
  expect
    .poll(async () => Object.keys(await readCacheValues(page)), { timeout: 30_000 })
    .toContain('munpae:cache:manifest');
