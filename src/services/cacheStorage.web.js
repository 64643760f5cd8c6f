import { createStore, del, get, keys, set } from 'idb-keyval';

/**
 * Keeps the notice cache in IndexedDB. AsyncStorage is localStorage in a browser, whose first use blocks until every
 * value is loaded, and whose quota a full cache nearly fills.
 */
export function createCacheStorageService() {
  const objectStore = createStore('munpae', 'cache');
  return {
    getItem: async (key) => (await get(key, objectStore)) ?? null,
    getAllKeys: () => keys(objectStore),
    setItem: (key, text) => set(key, text, objectStore),
    removeItem: (key) => del(key, objectStore),
  };
}
