import { createStore, del, get, keys, set, setMany } from 'idb-keyval';

const CACHE_KEY_PREFIX = 'munpae:cache:';

/** Opens `objectStore`, and moves to it a cache that is in `storage`. The copy is one transaction, before the removal. */
async function openDatabase(storage, objectStore) {
  const [storageKeys] = await Promise.all([storage.getAllKeys(), objectStore('readonly', () => {})]);
  const cacheKeys = storageKeys.filter((key) => key.startsWith(CACHE_KEY_PREFIX));
  if (cacheKeys.length === 0) return;
  await setMany(await storage.multiGet(cacheKeys), objectStore);
  await storage.multiRemove(cacheKeys);
}

/**
 * Keeps the notice cache in IndexedDB. AsyncStorage is localStorage in a browser, whose first use blocks until every
 * value is loaded, and whose quota a full cache nearly fills.
 */
export function createCacheStorageService({ storage }) {
  const objectStore = createStore('munpae', 'cache');
  const database = {
    getItem: async (key) => (await get(key, objectStore)) ?? null,
    getAllKeys: () => keys(objectStore),
    setItem: (key, text) => set(key, text, objectStore),
    removeItem: (key) => del(key, objectStore),
  };
  // Where IndexedDB is disabled or full, the cache stays in localStorage.
  const backend = openDatabase(storage, objectStore).then(
    () => database,
    () => storage,
  );
  return Object.fromEntries(
    Object.keys(database).map((method) => [method, async (...args) => (await backend)[method](...args)]),
  );
}
