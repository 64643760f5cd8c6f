import { memoizeByArgument } from './cache.js';
import { getRentalProgram } from './programs.js';
import { getRegion } from './regions.js';
import { findRegionName, listAgencyNames } from './searchAliases.js';
import { createSearchText, createTermMatcher, splitQuery } from './searchText.js';
import { listPlaceNames } from './siteNames.js';

// The Korean name on a card's type badge, which `programName` may not contain.
const PROGRAM_NAMES = {
  HAPPY: '행복주택',
  NATIONAL_RENTAL: '국민임대',
  PUBLIC_SALE: '공공분양',
  NEWLYWED_HOPE: '신혼희망타운',
  SECURE_JEONSE: '든든전세',
  OFFICETEL: '오피스텔',
  URBAN: '도시형생활주택',
  PERMANENT: '영구임대',
  INTEGRATED: '통합공공임대',
  PURCHASED: '매입임대',
  JEONSE_LEASE: '전세임대',
  PUBLIC_RENTAL: '공공임대',
  LONG_TERM_JEONSE: '장기전세',
  YOUTH_SAFE: '청년안심주택',
};

// Titles put the number of the type either after 신생아 or after the programme's name.
const NEWBORN_TYPE_PATTERN = /(신생아)\s*(?:매입|전세)임대(?:주택)?\s*([ⅠⅡ]|II?\b|[12](?![\d차]))/;

const listRegionsWithoutSites = ({ regionCodes = [], sites = [] }) =>
  regionCodes.filter((code) => !sites.some(({ regionCode }) => regionCode === code));

const getNoticeText = memoizeByArgument((notice) =>
  createSearchText(
    [
      notice.title,
      notice.programName,
      PROGRAM_NAMES[getRentalProgram(notice) ?? notice.housingType],
      NEWBORN_TYPE_PATTERN.exec(notice.title)?.slice(1).join(''),
      ...listRegionsWithoutSites(notice).map((code) => getRegion(code)?.shortName),
    ],
    () => listPlaceNames(notice.sites ?? []),
  ),
);

const createSiteEntry = (site, locatedSites) => ({
  site,
  searchText: createSearchText([site.name, [getRegion(site.regionCode)?.shortName, site.district].join(' ')], () =>
    listPlaceNames(locatedSites),
  ),
});

/** A complex that only `complexName` or a unit type names is one more site, located if the notice has just one. */
const listSiteEntries = memoizeByArgument(({ sites = [], complexName, unitTypes }) => {
  const otherNames = new Set([complexName, ...(unitTypes ?? []).map(({ siteName }) => siteName)].filter(Boolean));
  sites.forEach(({ name }) => otherNames.delete(name));
  const otherSites = [...otherNames].map((name) => ({ ...(sites.length === 1 && sites[0]), name }));
  return [
    ...sites.map((site) => createSiteEntry(site, [site])),
    ...otherSites.map((site) => createSiteEntry(site, sites)),
  ];
});

/** An agency matches only by its whole name, because a developer's name can contain that of another place. */
function createTerm(word) {
  const matchesWord = createTermMatcher(word);
  const regionName = findRegionName(word) ?? word;
  const matchesRegion = regionName !== word && createTermMatcher(regionName);
  return {
    agencyNames: listAgencyNames(word),
    matchesTerm: matchesRegion ? (searchText) => matchesRegion(searchText) || matchesWord(searchText) : matchesWord,
  };
}

/**
 * Returns `findSites(notice)`. Its result is null if the notice as a whole matches every word of `query`.
 * Otherwise it is the sites whose name or district contains all the other words, and is empty without a match.
 */
export function createSiteSearch(query) {
  const terms = splitQuery(query).map(createTerm);
  if (terms.length === 0) return () => null;
  return (notice) => {
    const noticeText = getNoticeText(notice);
    let entries = null;
    for (const { agencyNames, matchesTerm } of terms) {
      if (agencyNames.includes(notice.source) || agencyNames.includes(notice.issuer) || matchesTerm(noticeText))
        continue;
      entries = (entries ?? listSiteEntries(notice)).filter(({ searchText }) => matchesTerm(searchText));
      if (entries.length === 0) return entries;
    }
    return entries && entries.map(({ site }) => site);
  };
}

/**
 * Returns a predicate that tests whether every word of `query` occurs in a notice's title, programme, agency or region,
 * or in one of its sites. It ignores spacing, case, punctuation and Unicode form, and accepts initial consonants.
 */
export function createQueryMatcher(query) {
  const findSites = createSiteSearch(query);
  return (notice) => findSites(notice)?.length !== 0;
}
