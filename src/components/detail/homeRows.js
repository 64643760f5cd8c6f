import { isNoticeSummaryRow } from '@munpae/domain';

/**
 * @typedef {object} HomeRow A row of the homes table: a site, or one of the unit types under it.
 * @property {boolean} isSite
 * @property {?string} name
 * @property {?string} [address]
 * @property {object} [unitType] For a site, the element of `unitTypes` that summarises it.
 */

const getSiteName = ({ name, district }) => name ?? district;

const listDescribedSites = ({ sites }) => sites.filter((site) => getSiteName(site) || site.address);

export const hasHomeDetails = (notice) =>
  Boolean(notice.units || notice.areaMinM2 || notice.depositMinKrw || notice.priceMinKrw) ||
  [notice.unitTypes, notice.leaseTerms, listDescribedSites(notice)].some((list) => list?.length > 0);

const listSiteNames = (unitTypes) => [
  ...new Set(unitTypes.filter((unitType) => !isNoticeSummaryRow(unitType)).map(({ siteName }) => siteName ?? null)),
];

/**
 * Returns the rows for `unitTypes`, by site, starting with `firstSiteName`. Sites of the notice that have no unit type
 * at all follow.
 * @returns {HomeRow[]}
 */
export function listHomeRows(notice, unitTypes, firstSiteName) {
  const sites = listDescribedSites(notice);
  const allSiteNames = listSiteNames(notice.unitTypes ?? []);
  const findSite = (siteName) =>
    sites.length === 1 && allSiteNames.length === 1 ? sites[0] : sites.find((site) => getSiteName(site) === siteName);

  function listSiteRows(siteName) {
    const site = findSite(siteName);
    const members = unitTypes.filter((unitType) => (unitType.siteName ?? null) === siteName);
    const summary = siteName ? members.find(({ name }) => !name) : undefined;
    const name = siteName ?? (site && getSiteName(site));
    return [
      ...(name || site ? [{ isSite: true, name, address: site?.address, unitType: summary }] : []),
      ...members
        .filter((unitType) => unitType !== summary && !isNoticeSummaryRow(unitType))
        .map((unitType) => ({ isSite: false, name: unitType.name, unitType })),
    ];
  }

  const matchedSites = allSiteNames.map(findSite);
  return [
    ...listSiteNames(unitTypes)
      .sort((first, second) => (second === firstSiteName) - (first === firstSiteName))
      .flatMap(listSiteRows),
    ...sites
      .filter((site) => !matchedSites.includes(site))
      .map((site) => ({ isSite: true, name: getSiteName(site), address: site.address })),
  ];
}
