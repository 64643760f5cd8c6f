import { compareStrings } from '@munpae/domain';
import { parseGroups } from './groups.js';
import { parseAreaRange, sumCounts } from './numbers.js';
import { parseText } from './text.js';
import { findMaximum, findMinimum, groupBy, listUnique } from './values.js';

// `059.9500A`, `74.91A` and `24.A` are database keys of the types that documents call 59A, 74A and 24A.
const TYPE_KEY_PATTERN = /^0*(\d+)\.\d*\s*([A-Z][\w-]*)?$/i;

// Without a letter the number can be the supply area, which would overstate the size.
function parseTypeName(value, areaM2) {
  const text = parseText(value);
  const [, number, suffix] = text?.match(TYPE_KEY_PATTERN) ?? [];
  if (!number) return text;
  return suffix ? `${number}${suffix}` : `${Math.floor(areaM2 ?? number)}형`;
}

/**
 * Returns an element of `unitTypes`. `name` is the source's label, `areas` are its area texts, and those of `amounts`
 * without a deposit, rent or price are left out.
 */
export function createUnitType({ siteName, name, areas = [], units = null, amounts = [] }) {
  const { areaMinM2, areaMaxM2 } = parseAreaRange(areas);
  return {
    siteName: parseText(siteName),
    name: parseTypeName(name, areaMinM2),
    areaM2: areaMinM2,
    areaMaxM2: areaMaxM2 > areaMinM2 ? areaMaxM2 : null,
    units,
    applicantGroups: parseGroups([name]),
    amounts: amounts.filter(({ depositKrw, monthlyRentKrw, priceKrw }) => depositKrw ?? monthlyRentKrw ?? priceKrw),
  };
}

/** Orders by complex, size and name, since providers do not keep their order stable. A complex's summary is first. */
export const sortUnitTypes = (unitTypes) =>
  unitTypes.toSorted(
    (first, second) =>
      compareStrings(first.siteName ?? '', second.siteName ?? '') ||
      first.areaM2 - second.areaM2 ||
      compareStrings(JSON.stringify(first), JSON.stringify(second)),
  );

/** Returns the Notice's lowest deposit and rent, which can belong to different homes, and its price range. */
export function findAmountExtremes(unitTypes) {
  const listValues = (field) => unitTypes.flatMap(({ amounts }) => amounts.map((amount) => amount[field]));
  return {
    depositMinKrw: findMinimum(listValues('depositKrw')),
    monthlyRentMinKrw: findMinimum(listValues('monthlyRentKrw')),
    priceMinKrw: findMinimum(listValues('priceKrw')),
    priceMaxKrw: findMaximum(listValues('priceKrw')),
  };
}

/** Returns `{ minimum, median, maximum }` of the known deposits. The median is the upper middle one, a real offer. */
export function summarizeDeposits(homes) {
  const deposits = homes
    .map(({ depositKrw }) => depositKrw)
    .filter(Boolean)
    .sort((first, second) => first - second);
  return {
    minimum: deposits[0] ?? null,
    median: deposits.length > 2 ? deposits[Math.floor(deposits.length / 2)] : null,
    maximum: deposits.at(-1) ?? null,
  };
}

function listDepositAmounts(homes) {
  const { minimum, median, maximum } = summarizeDeposits(homes);
  if (homes.every(({ depositKrw }) => depositKrw === minimum)) return [{ depositKrw: minimum, basis: 'EXACT' }];
  return [
    { depositKrw: minimum, basis: 'MINIMUM' },
    { depositKrw: median, basis: 'MEDIAN' },
    { depositKrw: maximum, basis: 'MAXIMUM' },
  ];
}

/** Returns one row for `homes`: `{ area, units, depositKrw }`. Without a `siteName` it stands for the whole notice. */
export const summarizeHomes = (siteName, homes) =>
  createUnitType({
    siteName,
    areas: homes.map(({ area }) => area),
    units: sumCounts(homes.map(({ units }) => units)),
    amounts: listDepositAmounts(homes),
  });

/** Returns one row per district of scattered `homes`, which also have a `provinceName` and a `districtName`. */
export function summarizeByDistrict(homes) {
  // Several provinces have a 중구.
  const spansProvinces = listUnique(homes.map(({ provinceName }) => provinceName)).length > 1;
  const getSiteName = ({ provinceName, districtName }) =>
    listUnique([spansProvinces || !districtName ? provinceName : null, districtName]).join(' ');
  return [...groupBy(homes, getSiteName)].map(([siteName, districtHomes]) => summarizeHomes(siteName, districtHomes));
}
