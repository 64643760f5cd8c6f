export const isLocatedSite = ({ lat, lng }) => lat != null && lng != null;

export const isPointInBounds = ({ lat, lng }, { south, west, north, east }) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

export const hasSiteInBounds = (notice, bounds) =>
  (notice.sites ?? []).some((site) => isLocatedSite(site) && isPointInBounds(site, bounds));
