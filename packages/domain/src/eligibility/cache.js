/** Returns the entry of a Map or WeakMap, after storing the result of `createValue()` if there is none. */
export function getOrCreate(cache, key, createValue) {
  let value = cache.get(key);
  if (value === undefined) {
    value = createValue();
    cache.set(key, value);
  }
  return value;
}
