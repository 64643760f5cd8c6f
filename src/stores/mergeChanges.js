import isEqual from 'fast-deep-equal';

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const includesItem = (items, item) => items.some((candidate) => isEqual(candidate, item));

function mergeLists(base, local, stored) {
  const keptItems = stored.filter((item) => includesItem(local, item) || !includesItem(base, item));
  const addedItems = local.filter((item) => !includesItem(base, item) && !includesItem(stored, item));
  return [...keptItems, ...addedItems];
}

function mergeRecords(base, local, stored) {
  const entries = Object.keys({ ...local, ...stored }).map((key) => [
    key,
    mergeChanges(base[key], local[key], stored[key]),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/**
 * Three-way merge of JSON values: `local` and `stored` both derive from `base`. Records merge by key and lists by
 * item. In a conflict `local` wins, unless it was created before `stored` was read.
 */
export function mergeChanges(base, local, stored) {
  if (isEqual(stored, base) || isEqual(stored, local)) return local;
  const areAll = (isType) => isType(local) && isType(stored) && (base === undefined || isType(base));
  if (areAll(isRecord)) return mergeRecords(base ?? {}, local, stored);
  if (isEqual(local, base)) return stored;
  if (areAll(Array.isArray)) return mergeLists(base ?? [], local, stored);
  return base === undefined ? stored : local;
}
