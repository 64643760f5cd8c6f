import { isLocatedSite, listMatchingSites } from '@munpae/domain';

/**
 * @typedef {object} MapPoint One location. Each notice there is one pin, however many of its sites share the location.
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {Map<object, object[]>} sitesByNotice
 */

/** Returns the sites that match the query and the regions. A match by a unit type's site name selects no site. */
function listFilteredSites(notice, filters) {
  const { query, regions } = filters;
  if (!query && regions.length === 0) return notice.sites;
  const matchingSites = listMatchingSites(notice, filters)?.filter((site) => notice.sites.includes(site));
  const sites = matchingSites?.length > 0 ? matchingSites : notice.sites;
  return regions.length > 0 ? sites.filter(({ regionCode }) => regions.includes(regionCode)) : sites;
}

/**
 * Groups the sites that match `filters` by location. `unlocatedNotices` have no such site with coordinates.
 * @returns {{ points: MapPoint[], unlocatedNotices: object[] }}
 */
export function groupNoticesByPoint(notices, filters) {
  const pointsById = new Map();
  const unlocatedNotices = [];
  for (const notice of notices) {
    const sites = listFilteredSites(notice, filters).filter(isLocatedSite);
    if (sites.length === 0) unlocatedNotices.push(notice);
    for (const site of sites) {
      const { lat, lng } = site;
      const id = `${lng},${lat}`;
      if (!pointsById.has(id)) pointsById.set(id, { id, lat, lng, sitesByNotice: new Map() });
      appendSites(pointsById.get(id).sitesByNotice, notice, [site]);
    }
  }
  return { points: [...pointsById.values()], unlocatedNotices };
}

function appendSites(sitesByNotice, notice, sites) {
  sitesByNotice.set(notice, sitesByNotice.get(notice)?.concat(sites) ?? sites);
}

/** Returns the number of distinct notices of `points`. */
export function countNotices(points) {
  const notices = new Set();
  for (const { sitesByNotice } of points) sitesByNotice.forEach((_sites, notice) => notices.add(notice));
  return notices.size;
}

/** Returns a Map from each distinct notice of `points` to its sites at those points. */
export function mergeSitesByNotice(points) {
  const sitesByNotice = new Map();
  for (const point of points) point.sitesByNotice.forEach((sites, notice) => appendSites(sitesByNotice, notice, sites));
  return sitesByNotice;
}
