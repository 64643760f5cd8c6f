// Points are `{ lat, lng }` and bounds `{ south, west, north, east }`, in degrees.
import { isPointInBounds } from '@munpae/domain';

const NEARBY_RADIUS_KM = 20;
const KM_PER_DEGREE = 111.2;
// About 28 km by 22 km.
const SEARCH_GRID_DEGREES = 0.25;
// A fraction of the view's width.
const SAME_VIEW_TOLERANCE = 0.05;

const CAPITAL_REGION_BOUNDS = { south: 37.15, west: 126.55, north: 37.8, east: 127.35 };
export const COUNTRY_BOUNDS = { south: 33, west: 125.6, north: 38.7, east: 131.2 };

// Two boxes, because one would include Fukuoka and Tsushima.
const TERRITORY_BOUNDS = [
  { south: 33, west: 124.5, north: 38.7, east: 129 },
  { south: 34.9, west: 129, north: 38.7, east: 131.9 },
];

export const isInKorea = (point) => TERRITORY_BOUNDS.some((bounds) => isPointInBounds(point, bounds));

export const getCenter = ({ south, west, north, east }) => ({ lat: (south + north) / 2, lng: (west + east) / 2 });

/** Whether two bounds have the same centre and width. The height is ignored, because a banner changes it. */
export function isSameView(first, second) {
  const differences = [
    first.west - second.west,
    first.east - second.east,
    getCenter(first).lat - getCenter(second).lat,
  ];
  return differences.every((degrees) => Math.abs(degrees) <= (first.east - first.west) * SAME_VIEW_TOLERANCE);
}

export const createBounds = ({ lat, lng }, latSpan, lngSpan) => ({
  south: lat - latSpan / 2,
  west: lng - lngSpan / 2,
  north: lat + latSpan / 2,
  east: lng + lngSpan / 2,
});

export const scaleBounds = (bounds, factor, center = getCenter(bounds)) =>
  createBounds(center, (bounds.north - bounds.south) * factor, (bounds.east - bounds.west) * factor);

/** Returns the 20 km around `position`, or the capital region if it is null. */
export function getHomeBounds(position) {
  if (!position) return CAPITAL_REGION_BOUNDS;
  const latSpan = (2 * NEARBY_RADIUS_KM) / KM_PER_DEGREE;
  return createBounds(position, latSpan, latSpan / Math.cos((position.lat * Math.PI) / 180));
}

function expandRangeToGrid(start, end, limit) {
  const centerIndex = Math.floor((start + end) / 2 / SEARCH_GRID_DEGREES);
  const marginCellCount = Math.ceil((end - start) / 2 / SEARCH_GRID_DEGREES);
  const toDegrees = (cellIndex) => Math.min(limit, Math.max(-limit, cellIndex * SEARCH_GRID_DEGREES));
  return [toDegrees(centerIndex - marginCellCount), toDegrees(centerIndex + 1 + marginCellCount)];
}

/**
 * Returns grid-aligned bounds that contain `bounds` and reveal only the grid cell of their centre, which can be the
 * user's position. Rounding each edge by itself is insufficient: two edges together can narrow the centre to a thin strip.
 */
export function expandBoundsToGrid(bounds) {
  const [south, north] = expandRangeToGrid(bounds.south, bounds.north, 90);
  const [west, east] = expandRangeToGrid(bounds.west, bounds.east, 180);
  return { south, west, north, east };
}
