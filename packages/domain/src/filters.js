import { memoizeByArgument } from './cache.js';
import { APPLICANT_GROUPS, HOUSING_TYPES, STATUSES, TENURES } from './enums.js';
import { BUDGET_FILTERS, createOfferFilter, hasOfferFilter, SIZE_CLASSES } from './offerFilters.js';
import { getRentalProgram, RENTAL_PROGRAMS } from './programs.js';
import { getDistrictKey, parseDistrictKey, REGION_CODES } from './regions.js';
import { createQueryMatcher, createSiteSearch } from './search.js';
import { getStatus, isListed } from './status.js';

/** The allowed values of each multi-select filter, other than `districts`. */
export const FILTER_OPTIONS = {
  types: HOUSING_TYPES,
  programs: RENTAL_PROGRAMS,
  regions: REGION_CODES,
  statuses: STATUSES,
  groups: APPLICANT_GROUPS,
  tenures: TENURES,
  sizes: SIZE_CLASSES,
};

/**
 * `districts` holds keys from `getDistrictKey`; each narrows its own selected region. `programs` narrows OTHER_RENTAL.
 * The three flags need data that only the device has, so `createNoticeFilter` ignores them.
 */
export const DEFAULT_FILTERS = Object.freeze({
  types: [],
  programs: [],
  regions: [],
  districts: [],
  statuses: [],
  groups: [],
  tenures: [],
  sizes: [],
  maxDepositKrw: null,
  maxMonthlyRentKrw: null,
  maxPriceKrw: null,
  query: '',
  sort: 'CLOSING',
  hideIneligible: false,
  isEligibleOnly: false,
  isNewOnly: false,
});

export const MAX_QUERY_LENGTH = 100;

function createTypeMatcher(types, programs) {
  return (notice) =>
    notice.housingType === 'OTHER_RENTAL' && programs.length > 0
      ? programs.includes(getRentalProgram(notice))
      : types.includes(notice.housingType);
}

function createStatusMatcher(statuses, today) {
  return (notice) => {
    const status = getStatus(notice, today);
    // A notice with an unknown start may already be open.
    const mayBeOpen = status === 'UPCOMING' && !notice.applyStart && !notice.isPostponed;
    return statuses.includes(status) || (mayBeOpen && statuses.includes('OPEN'));
  };
}

// A notice whose groups are unknown may be for anyone.
const matchesGroups = ({ applicantGroups }, groups) =>
  !applicantGroups?.length || applicantGroups.some((group) => groups.includes(group));

const listNarrowedRegions = (districts) => districts.map((districtKey) => parseDistrictKey(districtKey).regionCode);

/** A site that names no district may be in any district of its region. */
function createSiteMatcher(regions, districts) {
  const narrowedRegions = listNarrowedRegions(districts);
  return (site) =>
    regions.includes(site.regionCode) &&
    (!site.district || !narrowedRegions.includes(site.regionCode) || districts.includes(getDistrictKey(site)));
}

function createRegionMatcher(regions, districts) {
  const narrowedRegions = listNarrowedRegions(districts);
  const matchesSite = createSiteMatcher(regions, districts);
  function matchesDistricts(notice, regionCode) {
    const sites = notice.sites.filter((site) => site.regionCode === regionCode);
    return sites.length === 0 || sites.some(matchesSite);
  }
  return (notice) =>
    notice.regionCodes.some(
      (code) => regions.includes(code) && (!narrowedRegions.includes(code) || matchesDistricts(notice, code)),
    );
}

/** Returns a predicate for listed notices that match `filters`. An empty or absent filter matches everything. */
export function createNoticeFilter(filters, today) {
  const { types = [], programs = [], regions = [], districts = [], statuses = [], groups = [], tenures = [] } = filters;
  return [
    types.length + programs.length > 0 && createTypeMatcher(types, programs),
    tenures.length > 0 && (({ tenure }) => !tenure || tenures.includes(tenure)),
    statuses.length > 0 && createStatusMatcher(statuses, today),
    regions.length > 0 && createRegionMatcher(regions, districts),
    groups.length > 0 && ((notice) => matchesGroups(notice, groups)),
    hasOfferFilter(filters) && createOfferFilter(filters),
    filters.query && createQueryMatcher(filters.query),
  ]
    .filter(Boolean)
    .reduce((matchesPrevious, matchesNext) => (notice) => matchesPrevious(notice) && matchesNext(notice), isListed);
}

export const filterNotices = (notices, filters, today) => notices.filter(createNoticeFilter(filters, today));

const getSiteSelector = memoizeByArgument(({ regions = [], districts = [], query = '' }) => {
  const findSites = createSiteSearch(query);
  const matchesSite = createSiteMatcher(regions, districts);
  return memoizeByArgument((notice) => {
    const foundSites = findSites(notice);
    // Unit types often spell a site's name in another way, which would list the site twice.
    const ownSites = foundSites?.filter((site) => notice.sites.includes(site));
    const querySites = ownSites?.length > 0 ? ownSites : foundSites;
    const sites = querySites ?? notice.sites;
    const regionSites = sites.filter(matchesSite);
    return regionSites.length > 0 && regionSites.length < sites.length ? regionSites : querySites;
  });
});

/** Returns the sites because of which a notice matches the query and the regions, or null if no site is singled out. */
export const listMatchingSites = (notice, filters) => getSiteSelector(filters)(notice);

/** Returns `{ name, value }` for each selection, other than the query and the sort order. */
export const listActiveFilters = ({ query, sort, ...filters }) =>
  Object.entries(filters).flatMap(([name, values]) =>
    [values]
      .flat()
      .filter(Boolean)
      .map((value) => ({ name, value })),
  );

/** `selection` is the value of one filter: a list, a limit or a flag. */
export const isValueSelected = (selection, value) => [selection].flat().includes(value);

/** Returns `filters` with `value` of the filter `name` toggled. Removing a value removes those that narrow it. */
export function toggleFilterValue(filters, name, value) {
  const isSelected = isValueSelected(filters[name], value);
  if (!Array.isArray(filters[name])) return { ...filters, [name]: isSelected ? DEFAULT_FILTERS[name] : value };
  if (!isSelected) return { ...filters, [name]: [...filters[name], value] };
  const result = { ...filters, [name]: filters[name].filter((selected) => selected !== value) };
  if (name === 'types' && value === 'OTHER_RENTAL') return { ...result, programs: [] };
  if (name !== 'regions') return result;
  return { ...result, districts: filters.districts.filter((key) => parseDistrictKey(key).regionCode !== value) };
}

/** Returns the query parameters of `GET /notices` for `filters`. */
export const toFilterParams = (filters) =>
  Object.fromEntries(
    [...Object.keys(FILTER_OPTIONS), 'districts', ...BUDGET_FILTERS, 'query', 'sort']
      .map((name) => [name, String(filters[name] ?? '')])
      .filter(([, value]) => value),
  );

/** Returns the sorted keys of the districts of one region that have a notice. */
export function listDistrictKeys(notices, regionCode) {
  const districtKeys = new Set();
  for (const notice of notices) {
    for (const site of notice.sites) {
      if (site.regionCode === regionCode && site.district) districtKeys.add(getDistrictKey(site));
    }
  }
  return [...districtKeys].sort();
}
