import { groupBy } from '@munpae/domain/cache';
import { compareStrings } from '@munpae/domain/sorting';

export { groupBy };

export const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Returns the rows of a dataset that a provider sends as an array, as one object or not at all. */
export const listRows = (dataset) => [dataset].flat().filter(isObject);

/** Returns the distinct known values, in their first order. */
export const listUnique = (values) => [...new Set(values)].filter((value) => value != null);

/** Returns the one distinct known value, or null if there are several or none. */
export function getOnlyValue(values) {
  const uniqueValues = listUnique(values);
  return uniqueValues.length === 1 ? uniqueValues[0] : null;
}

/** Returns the smallest known number, date or time, or null. */
export const findMinimum = (values) => listUnique(values).sort(compareStrings)[0] ?? null;

/** Returns the largest known number, date or time, or null. */
export const findMaximum = (values) => listUnique(values).sort(compareStrings).at(-1) ?? null;

/** Returns the items in an order that depends only on their content, since providers do not keep theirs stable. */
export const sortByContent = (items) =>
  [...groupBy(items, JSON.stringify)]
    .sort(([first], [second]) => compareStrings(first, second))
    .flatMap(([, equalItems]) => equalItems);

export const removeDuplicates = (items) => [...groupBy(items, JSON.stringify).values()].map(([item]) => item);
