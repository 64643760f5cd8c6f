/** Returns the notice's sites that have coordinates. */
export const listLocatedSites = (notice) => (notice.sites ?? []).filter(({ lat, lng }) => lat != null && lng != null);

export const isPointInBounds = ({ lat, lng }, { south, west, north, east }) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

export const hasSiteInBounds = (notice, bounds) =>
  listLocatedSites(notice).some((site) => isPointInBounds(site, bounds));
