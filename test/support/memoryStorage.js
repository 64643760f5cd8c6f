const countBytes = (text = '') => new TextEncoder().encode(text).length;

/**
 * Returns an in-memory storage service. Tests read `values` (a Map) and `writtenKeys`, and may set:
 *   shouldFail(operation, key)   makes an operation, `read` or `write`, reject
 *   capacityBytes                makes a write that would exceed it reject, as a full disk does
 * `emitChange(key)` reports a write as a browser does to the other tabs.
 */
export function createMemoryStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  const listeners = new Set();

  function checkOperation(operation, key) {
    if (storage.shouldFail(operation, key)) throw new Error(`Storage ${operation} failed for key ${key}`);
  }

  const storage = {
    values,
    writtenKeys: [],
    shouldFail: () => false,
    capacityBytes: null,

    getUsedBytes: () => [...values.values()].reduce((total, value) => total + countBytes(value), 0),

    async getItem(key) {
      checkOperation('read', key);
      return values.get(key) ?? null;
    },

    getAllKeys: async () => [...values.keys()],

    async setItem(key, value) {
      checkOperation('write', key);
      const getNewSize = () => storage.getUsedBytes() - countBytes(values.get(key)) + countBytes(value);
      if (storage.capacityBytes !== null && getNewSize() > storage.capacityBytes)
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      values.set(key, value);
      storage.writtenKeys.push(key);
    },

    async removeItem(key) {
      checkOperation('write', key);
      values.delete(key);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    emitChange: (key) => listeners.forEach((listener) => listener(key)),
  };
  return storage;
}
