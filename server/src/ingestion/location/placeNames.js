// Finds the provinces and districts that free text names, with or without spaces between them.
import { DISTRICTS, isWardOf } from './districts.js';
import { REGION_CODES_BY_NAME } from './provinces.js';

function groupDistricts(getKey) {
  const groups = new Map();
  for (const district of DISTRICTS) {
    const key = getKey(district);
    if (key.length > 1) groups.set(key, [...(groups.get(key) ?? []), district]);
  }
  return groups;
}

const DISTRICTS_BY_NAME = groupDistricts(({ ownName }) => ownName);
// A stem is a name without its 시, 군 or 구, as in the project name 원주무실.
const DISTRICTS_BY_STEM = groupDistricts(({ ownName }) => ownName.slice(0, -1));

// Sticky and longest first: it reads consecutive names from the start of a word, and 부산진구 is not 부산.
const PLACE_NAME_PATTERN = new RegExp(
  [...REGION_CODES_BY_NAME.keys(), ...DISTRICTS_BY_NAME.keys(), ...DISTRICTS_BY_STEM.keys()]
    .sort((first, second) => second.length - first.length)
    .join('|'),
  'gy',
);

// Housing terms that contain the stem of 고령군, 무주군, 예산군, 부여군 or 강화군.
const HOMONYM_PATTERN = /고령\s*(자|층|친화)|무주택|예산\s*(소진|범위)|(순번|순위|자격|가점|요건|기준)\s*(부여|강화)/g;
// After these a name denotes a wider area, an office, a road, a mountain, a zone or a brand:
// 강남권, 세종대로, 금정산, 수성구역, 신안인스빌.
const NON_PLACE_SUFFIX_PATTERN = /^(권(?!선)|지사|지역본부|(대?로|길|산|역)$|아파트|인스빌|아너스빌)/;

// 특례시 is a large city's title: 화성특례시 is 화성시.
const splitWords = (text) =>
  text
    .replaceAll('특례시', '시')
    .replace(HOMONYM_PATTERN, ' ')
    .match(/[가-힣]+/g) ?? [];

/** Returns the place names that start a word or directly follow another, as `{ name, isWordStart, suffix }`. */
const tokenizePlaceNames = (text) =>
  splitWords(text).flatMap((word) =>
    [...word.matchAll(PLACE_NAME_PATTERN)]
      .map(({ 0: name, index }) => ({ name, isWordStart: index === 0, suffix: word.slice(index + name.length) }))
      .filter(({ suffix }) => !NON_PLACE_SUFFIX_PATTERN.test(suffix)),
  );

/** Returns the region codes of each province that `text` names, in order. */
export const listNamedProvinces = (text) =>
  tokenizePlaceNames(text)
    .map(({ name }) => REGION_CODES_BY_NAME.get(name))
    .filter(Boolean);

/**
 * Returns the districts of `regionCodes` that `text` names, in order. A name that several of them share counts only
 * after its province or city. With `includeStems`, a name may lack its 시, 군 or 구.
 */
export function listNamedDistricts(text, regionCodes, { includeStems = false } = {}) {
  const districts = [];
  let namedRegionCodes = [];
  for (const { name, isWordStart } of tokenizePlaceNames(text)) {
    if (REGION_CODES_BY_NAME.get(name)?.some((regionCode) => regionCodes.includes(regionCode))) {
      namedRegionCodes = REGION_CODES_BY_NAME.get(name);
      continue;
    }
    const nameMatches = DISTRICTS_BY_NAME.get(name) ?? [];
    const stemMatches = (includeStems && DISTRICTS_BY_STEM.get(name)) || [];
    // Many ward stems are common words (수정, 동안), so one counts only when it is joined to its city: 전주덕진.
    const previous = districts.at(-1);
    const ward =
      previous && [...nameMatches, ...(isWordStart ? [] : stemMatches)].find((match) => isWardOf(match, previous));
    if (ward) {
      districts[districts.length - 1] = ward;
      continue;
    }
    const candidates = [...nameMatches, ...stemMatches.filter(({ cityName }) => !cityName)].filter(({ regionCode }) =>
      regionCodes.includes(regionCode),
    );
    const matches = candidates.filter(
      ({ regionCode }) => candidates.length === 1 || namedRegionCodes.includes(regionCode),
    );
    if (matches.length === 1) districts.push(matches[0]);
  }
  return districts;
}
