import { getDistrictKey, parseDistrictKey } from './regions.js';
import { createQueryMatcher } from './search.js';
import { getStatus, isListed } from './status.js';

/** `districts` holds keys from `getDistrictKey`; each narrows its own selected region. */
export const DEFAULT_FILTERS = Object.freeze({
  types: [],
  regions: [],
  districts: [],
  statuses: [],
  groups: [],
  query: '',
  sort: 'CLOSING',
  hideIneligible: false,
});

export const MAX_QUERY_LENGTH = 100;

function matchesStatuses(notice, statuses, today) {
  const status = getStatus(notice, today);
  // A notice with an unknown start may already be open.
  return statuses.includes(status) || (status === 'UPCOMING' && !notice.applyStart && statuses.includes('OPEN'));
}

// A notice whose groups are unknown may be for anyone.
const matchesGroups = ({ applicantGroups }, groups) =>
  !applicantGroups?.length || applicantGroups.some((group) => groups.includes(group));

function createRegionMatcher(regions, districts) {
  const narrowedRegions = new Set(districts.map((districtKey) => parseDistrictKey(districtKey).regionCode));
  // A notice that names no district in the region may be in any of them.
  const matchesDistricts = (notice, regionCode) => {
    const districtKeys = (notice.sites ?? []).filter((site) => site.regionCode === regionCode).map(getDistrictKey);
    return districtKeys.length === 0 || districtKeys.some((key) => key === null || districts.includes(key));
  };
  return (notice) =>
    notice.regionCodes.some(
      (regionCode) =>
        regions.includes(regionCode) && (!narrowedRegions.has(regionCode) || matchesDistricts(notice, regionCode)),
    );
}

/** Returns a predicate for listed notices that match `filters`. An empty or absent list matches everything. */
export function createNoticeFilter(filters, today) {
  const { types = [], regions = [], districts = [], statuses = [], groups = [], query = '' } = filters;
  const matchesRegions = createRegionMatcher(regions, districts);
  const matchesQuery = createQueryMatcher(query);
  return (notice) =>
    isListed(notice) &&
    (types.length === 0 || types.includes(notice.housingType)) &&
    (regions.length === 0 || matchesRegions(notice)) &&
    (statuses.length === 0 || matchesStatuses(notice, statuses, today)) &&
    (groups.length === 0 || matchesGroups(notice, groups)) &&
    matchesQuery(notice);
}

export const filterNotices = (notices, filters, today) => notices.filter(createNoticeFilter(filters, today));

/** Counts the selections of the filter sheet, which exclude the query and the sort order. */
export const countActiveFilters = ({ types, regions, districts, statuses, groups, hideIneligible }) =>
  types.length + regions.length + districts.length + statuses.length + groups.length + (hideIneligible ? 1 : 0);

/** Returns `filters` with `value` added to or removed from the list `name`. Removing a region removes its districts. */
export function toggleFilterValue(filters, name, value) {
  const values = filters[name].includes(value)
    ? filters[name].filter((selected) => selected !== value)
    : [...filters[name], value];
  const result = { ...filters, [name]: values };
  if (name !== 'regions') return result;
  return { ...result, districts: filters.districts.filter((key) => values.includes(parseDistrictKey(key).regionCode)) };
}

/** Returns the sorted keys of the districts of one region that have a notice. */
export function listDistrictKeys(notices, regionCode) {
  const districtKeys = new Set();
  for (const notice of notices) {
    for (const site of notice.sites ?? []) {
      if (site.regionCode === regionCode && site.district) districtKeys.add(getDistrictKey(site));
    }
  }
  return [...districtKeys].sort();
}
