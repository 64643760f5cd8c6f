import { findDistrictSites, locateSite, resolveProvince } from '../location/index.js';

const countDistricts = (sites) =>
  new Set(sites.filter(({ lat }) => lat != null).map(({ regionCode, district }) => `${regionCode}:${district}`)).size;

/** Returns the sites of the one record that locates the most districts; sources name one complex differently. */
function selectSites(records) {
  const describedRecords = records.filter(({ sites }) => sites.some((site) => site.name || site.address || site.lat));
  const hasCurrentPins = describedRecords.some(({ sites, isSuperseded }) => !isSuperseded && countDistricts(sites) > 0);
  const candidates = describedRecords.filter(({ isSuperseded }) => !hasCurrentPins || !isSuperseded);
  return candidates.sort((first, second) => countDistricts(second.sites) - countDistricts(first.sites))[0]?.sites ?? [];
}

/** Returns the union over the records. A name for several provinces expands only if none of them is named exactly. */
function listRegionCodes(records) {
  const provinces = records.flatMap(({ provinceNames }) => provinceNames.map(resolveProvince));
  const exactCodes = new Set([
    ...records.flatMap(({ sites }) => sites.map(({ regionCode }) => regionCode)).filter(Boolean),
    ...provinces.filter(({ isExact }) => isExact).flatMap(({ regionCodes }) => regionCodes),
  ]);
  const expandedCodes = provinces
    .filter(({ regionCodes }) => !regionCodes.some((regionCode) => exactCodes.has(regionCode)))
    .flatMap(({ regionCodes }) => regionCodes);
  return [...new Set([...exactCodes, ...expandedCodes])];
}

/** Returns a notice's `regionCodes` and `sites`, and the `regionCode`, `address`, `lat` and `lng` of its first pin. */
export function mergeLocation(records, title) {
  const locatedRecords = records.map(({ sites, provinceNames, isSuperseded }) => ({
    sites: sites.map((site) => locateSite(site, { provinceNames })),
    provinceNames,
    isSuperseded,
  }));
  const regionCodes = listRegionCodes(locatedRecords);
  const recordSites = selectSites(locatedRecords);
  const titleSites = countDistricts(recordSites) > 0 ? [] : findDistrictSites(title, regionCodes);
  const sites = titleSites.length > 0 ? titleSites : recordSites;
  const { regionCode, address, lat, lng } = sites.find((site) => site.lat != null) ?? sites[0] ?? {};
  return { regionCode: regionCode ?? regionCodes[0], regionCodes, address, lat, lng, sites };
}
