const GENERIC_NAME_PATTERN =
  /행복주택|지역전략산업지원주택|(국민|영구|통합공공|공공)임대(주택)?|아파트|블[록럭]|단지|지구|BL|LH|[^가-힣A-Z\d]/g;

const getSiteKey = (siteName) => (siteName ?? '').toUpperCase().replace(GENERIC_NAME_PATTERN, '');

// `A1` must not match `A14`.
const containsKey = (key, part) => part !== '' && new RegExp(`${part}(?!\\d)`).test(key);

/** Whether one name of a complex contains the other, apart from punctuation and words such as 블록 or 행복주택. */
export function matchesSiteName(firstName, secondName) {
  const [firstKey, secondKey] = [firstName, secondName].map(getSiteKey);
  return containsKey(firstKey, secondKey) || containsKey(secondKey, firstKey);
}

const TRAILING_BRACKETS_PATTERN = /\([^()]*\)$/;

/**
 * Whether two names end in the same numbered block or complex, as `가람2 A-53블록 행복주택` and `A53블록(38단지)` do.
 * Brackets at the end of one of the names are ignored.
 */
export function matchesSiteNumber(firstName, secondName) {
  const names = [firstName ?? '', secondName ?? ''];
  const comparesBrackets = names.every((name) => TRAILING_BRACKETS_PATTERN.test(name));
  const [shortKey, longKey] = names
    .map((name) => getSiteKey(comparesBrackets ? name : name.replace(TRAILING_BRACKETS_PATTERN, '')))
    .sort((first, second) => first.length - second.length);
  return /\D\d+$/.test(shortKey) && longKey.endsWith(shortKey);
}

const removeSpaces = (text) => text?.replaceAll(' ', '');

/** Whether a unit type's `siteName` is the name of `site`, or its district if it has no name. */
export const isNamedSite = (site, siteName) =>
  removeSpaces(site.name ?? site.district) === removeSpaces(siteName) ||
  (!site.name && siteName?.endsWith(` ${site.district}`));

/** Returns the names of the sites' cities, counties and boroughs without their suffix: 화성 for 화성시 동탄구. */
export const listPlaceNames = (sites) =>
  [...new Set(sites.map(({ district }) => district?.split(' ')[0].slice(0, -1)))].filter((name) => name?.length > 1);
