import { parseAmount } from '@munpae/domain';
import { normalizeField } from './text.js';
import { findMaximum, findMinimum } from './values.js';

// Agencies sometimes enter an amount in another unit. Outside these ranges it is treated as unknown.
const PRICE_RANGE_KRW = [10_000_000, 50_000_000_000];
const DEPOSIT_RANGE_KRW = [500_000, 5_000_000_000];
const MONTHLY_RENT_RANGE_KRW = [10_000, 10_000_000];
const AREA_RANGE_M2 = [5, 500];

const removeSeparators = (value) => normalizeField(value).replace(/,(?=\d{3})/g, '');
const restrictToRange = (value, [minimum, maximum]) => (value >= minimum && value <= maximum ? value : null);

/** Returns a parser of amounts in won. Its `bareUnitKrw` applies to a number without a unit of its own. */
const createAmountParser =
  (range) =>
  (value, bareUnitKrw = 1) =>
    restrictToRange(parseAmount(normalizeField(value), { bareUnitKrw }).value, range);

export const parsePrice = createAmountParser(PRICE_RANGE_KRW);
export const parseDeposit = createAmountParser(DEPOSIT_RANGE_KRW);
export const parseMonthlyRent = createAmountParser(MONTHLY_RENT_RANGE_KRW);

/** Reads a count such as `80`, `7,000호` or `52세대`. Sources write 0 for an unknown count. */
export function parseCount(value) {
  const [, digits] = removeSeparators(value).match(/^(\d{1,6})(?:\.0+)? ?(?:$|호|세대|명|실|가구)/) ?? [];
  return Number(digits) || null;
}

export const sumCounts = (values) => values.reduce((sum, value) => sum + parseCount(value), 0) || null;

/** Returns the extremes of areas written as `59.95`, `16.99~44.68`, `전용59㎡` or the unit type `055.8600A`. */
export function parseAreaRange(values) {
  const texts = values.map((value) => normalizeField(value).replaceAll('m2', ''));
  // A band such as `80㎡ 이상` has no bound, so its number is not an extreme.
  const hasOpenBand = texts.some((text) => /이상|이하|미만|초과/.test(text));
  const numbers = hasOpenBand ? [] : texts.flatMap((text) => text.match(/\d+(\.\d+)?/g) ?? []);
  const areas = numbers.map((number) => restrictToRange(Number(number), AREA_RANGE_M2));
  return { areaMinM2: findMinimum(areas), areaMaxM2: findMaximum(areas) };
}
