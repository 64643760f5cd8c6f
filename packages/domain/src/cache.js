/** Returns the entry of a Map or WeakMap, after storing the result of `createValue(key)` if there is none. */
export function getOrCreate(cache, key, createValue) {
  let value = cache.get(key);
  if (value === undefined) {
    value = createValue(key);
    cache.set(key, value);
  }
  return value;
}

/** Caches the result of `compute` for each object that it is called with. */
export function memoizeByArgument(compute) {
  const results = new WeakMap();
  return (argument) => getOrCreate(results, argument, compute);
}

/** Returns a Map from each key to its items, like `Map.groupBy`, which Node 20 lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) getOrCreate(groups, getKey(item), () => []).push(item);
  return groups;
}
