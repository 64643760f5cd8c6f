import {
  correctSiteDistrict,
  findDistrictSites,
  listNamedRegionCodes,
  locateSite,
  resolveProvince,
} from '../location/index.js';

const AND_OTHERS_PATTERN = /외/;
const PARTIAL_TITLE_PATTERN = /(외|등) ?\d+ ?(개|곳)|제외|인근/;
const MERGED_REGION_CODES = resolveProvince('전남광주통합특별시').regionCodes;

const countDistricts = (sites) =>
  new Set(sites.filter(({ district, lat }) => district || lat).map(({ district }) => district)).size;

/** Returns a region's sites from the one record with the most districts there; sources name one complex differently. */
function selectSites(records, regionCode) {
  const siteLists = records.map(({ sites, isSuperseded }) => {
    const regionSites = sites.filter((site) => site.regionCode === regionCode);
    const districtCount = countDistricts(regionSites);
    return { regionSites, districtCount, isCurrent: districtCount > 0 && !isSuperseded };
  });
  const [best] = siteLists
    .filter(({ regionSites }) => regionSites.length > 0)
    .sort((first, second) => second.isCurrent - first.isCurrent || second.districtCount - first.districtCount);
  return best?.regionSites ?? [];
}

/** Returns the union over the records. A name for several provinces expands only if exact ones do not account for it. */
function listRegionCodes(records) {
  const provinces = records.flatMap(({ provinceNames }) =>
    provinceNames.map((name) => ({ name, ...resolveProvince(name) })),
  );
  const exactCodes = new Set([
    ...records.flatMap(({ sites }) => sites.map(({ regionCode }) => regionCode)).filter(Boolean),
    ...provinces.filter(({ isExact }) => isExact).flatMap(({ regionCodes }) => regionCodes),
  ]);
  // `<province> 외` certainly includes that province, so exact locations that omit it are incomplete.
  const isAccountedFor = ({ name, regionCodes }) =>
    AND_OTHERS_PATTERN.test(name) ? exactCodes.has(regionCodes[0]) : regionCodes.some((code) => exactCodes.has(code));
  const expandedCodes = provinces.flatMap((province) => (isAccountedFor(province) ? [] : province.regionCodes));
  return [...new Set([...exactCodes, ...expandedCodes])];
}

/** Returns Gwangju or Jeonnam alone where the sources name only their merged province, and the title names one. */
function narrowMergedProvince(regionCodes, records, title) {
  const isMergedProvince = (codes) => codes.join() === MERGED_REGION_CODES.join();
  const hasNoExactLocation = records.every(
    ({ provinceNames, sites }) =>
      provinceNames.every((name) => isMergedProvince(resolveProvince(name).regionCodes)) &&
      sites.every(({ regionCode }) => !regionCode),
  );
  if (!hasNoExactLocation || PARTIAL_TITLE_PATTERN.test(title)) return regionCodes;
  const namedCodes = listNamedRegionCodes(title, regionCodes);
  return namedCodes.length > 0 ? namedCodes : regionCodes;
}

/** Returns `complexName`, `regionCodes` and `sites`, and the `regionCode`, `address`, `lat` and `lng` of the first pin. */
export function mergeLocation(records, title) {
  // APPLYHOME has one field for the title and the complex, so its name is the last choice, and no site's name.
  const isNamedByTitle = (record) => record.complexName === record.title;
  const locatedRecords = records
    .toSorted((first, second) => isNamedByTitle(first) - isNamedByTitle(second))
    .map((record) => ({
      ...record,
      sites: record.sites.map((site) =>
        correctSiteDistrict(
          locateSite({ ...site, name: site.name === record.title ? null : site.name }, record),
          title,
        ),
      ),
    }));
  const complexName = locatedRecords.map((record) => record.complexName).find(Boolean);
  const regionCodes = narrowMergedProvince(listRegionCodes(locatedRecords), locatedRecords, title);
  const recordSites = [...regionCodes, null].flatMap((code) => selectSites(locatedRecords, code));
  const titleSites = countDistricts(recordSites) > 0 ? [] : findDistrictSites(title, regionCodes);
  const sites = titleSites.length > 0 ? titleSites : recordSites;
  const { regionCode, address, lat, lng } = sites.find((site) => site.lat != null) ?? sites[0] ?? {};
  return { complexName, regionCode: regionCode ?? regionCodes[0], regionCodes, address, lat, lng, sites };
}
