/** Returns the entry of a Map or WeakMap, after storing the result of `createValue()` if there is none. */
export function getOrCreate(cache, key, createValue) {
  if (!cache.has(key)) cache.set(key, createValue());
  return cache.get(key);
}
