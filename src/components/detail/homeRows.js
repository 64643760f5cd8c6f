import { isNamedSite, isNoticeSummaryRow, matchesSiteNumber } from '@munpae/domain';

/**
 * @typedef {object} HomeRow A row of the homes table.
 * @property {'SUMMARY'|'SITE'|'TYPE'|'LOCATION'} kind The whole notice; a complex or district; a unit type of the SITE
 *   above it; a site that no unit type names.
 * @property {?string} [name]
 * @property {?string} [address]
 * @property {object} [unitType] The element of `unitTypes` that has the row's figures.
 */

const COLLAPSED_ROW_COUNT = 3;

export const BOUND_FIELDS = ['priceMinKrw', 'priceMaxKrw', 'depositMinKrw', 'monthlyRentMinKrw'];

const getSiteName = ({ name, district }) => name ?? district;

// The district of an only site is already under the notice's title.
const listDescribedSites = ({ sites }) =>
  sites.filter(({ name, address, district }) => name || address || (district && sites.length > 1));

export const hasHomeDetails = (notice) =>
  ['units', 'areaMinM2', 'areaMaxM2', ...BOUND_FIELDS].some((field) => notice[field]) ||
  [notice.unitTypes, notice.leaseTerms, listDescribedSites(notice)].some((list) => list?.length > 0);

const listSiteNames = (unitTypes) => [
  ...new Set(unitTypes.filter((unitType) => !isNoticeSummaryRow(unitType)).map(({ siteName }) => siteName ?? null)),
];

/** Merely similar or ambiguous names are not matched: a wrong address is worse than a separate LOCATION row. */
function findSite(sites, siteName, allSiteNames) {
  const [namedSite, otherNamedSite] = sites.filter((site) => isNamedSite(site, siteName));
  if (namedSite) return otherNamedSite ? undefined : namedSite;
  const [site, otherSite] = sites.filter(({ name }) => matchesSiteNumber(name, siteName));
  const isUnique = site && !otherSite && allSiteNames.filter((name) => matchesSiteNumber(site.name, name)).length === 1;
  return isUnique ? site : undefined;
}

/**
 * Returns the rows for `unitTypes`, by site: `firstSiteName`, then the others in the order of the notice's `sites`.
 * @returns {HomeRow[]}
 */
export function listHomeRows(notice, unitTypes, firstSiteName) {
  const sites = listDescribedSites(notice);
  const allSiteNames = listSiteNames(notice.unitTypes ?? []);
  const isSingleSite = sites.length === 1 && allSiteNames.length === 1;
  const sitesByName = new Map(
    allSiteNames.map((siteName) => [siteName, isSingleSite ? sites[0] : findSite(sites, siteName, allSiteNames)]),
  );

  function getSortIndex(siteName) {
    if (siteName === firstSiteName) return -1;
    return sitesByName.get(siteName) ? sites.indexOf(sitesByName.get(siteName)) : sites.length;
  }

  function listSiteRows(siteName) {
    const site = sitesByName.get(siteName);
    const members = unitTypes.filter((row) => (row.siteName ?? null) === siteName && !isNoticeSummaryRow(row));
    const summary = members.find(({ name }) => !name);
    const name = siteName ?? (site && getSiteName(site));
    return [
      ...(name || site ? [{ kind: 'SITE', name, address: site?.address, unitType: summary }] : []),
      ...members.filter((row) => row !== summary).map((unitType) => ({ kind: 'TYPE', name: unitType.name, unitType })),
    ];
  }

  const matchedSites = new Set(sitesByName.values());
  return [
    ...unitTypes.filter(isNoticeSummaryRow).map((unitType) => ({ kind: 'SUMMARY', unitType })),
    ...listSiteNames(unitTypes)
      .sort((first, second) => getSortIndex(first) - getSortIndex(second))
      .flatMap(listSiteRows),
    ...sites
      .filter((site) => !matchedSites.has(site))
      .map((site) => ({ kind: 'LOCATION', name: site.address ? site.name : getSiteName(site), address: site.address })),
  ];
}

/** Returns the rows of a collapsed table. It neither ends between a site and its first type nor omits just one row. */
export function collapseHomeRows(rows) {
  const isBeforeFirstType =
    rows[COLLAPSED_ROW_COUNT - 1]?.kind === 'SITE' && rows[COLLAPSED_ROW_COUNT]?.kind === 'TYPE';
  const rowCount = COLLAPSED_ROW_COUNT + (isBeforeFirstType ? 1 : 0);
  return rows.length > rowCount + 1 ? rows.slice(0, rowCount) : rows;
}
