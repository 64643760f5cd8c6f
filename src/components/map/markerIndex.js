import Supercluster from 'supercluster';
import { scaleBounds } from './geometry';
import { countNotices } from './mapPoints';

/** Zoom levels are those of 256-pixel web tiles. Points are district-level, so zooming further separates nothing. */
export const MAX_ZOOM = 13;
export const MIN_ZOOM = 5;
export const TILE_SIZE = 256;

const CLUSTER_RADIUS_PX = 60;
// Markers just outside the viewport are already mounted when a pan reveals them.
const OVERSCAN_FACTOR = 1.3;
// Maps round a requested zoom down; the margin keeps it above the level at which a cluster splits.
const EXPANSION_ZOOM_MARGIN = 0.3;

/**
 * @typedef {object} Marker A pin, or a cluster of several pins.
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {import('./mapPoints').MapPoint[]} points
 * @property {number} noticeCount Distinct notices.
 * @property {?object} notice Null for a cluster.
 * @property {number} [clusterId] Absent if all pins share one point.
 */

const toFeature = (point) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
  properties: point,
});

export function createMarkerIndex(mapPoints) {
  const options = { minZoom: MIN_ZOOM, maxZoom: MAX_ZOOM, extent: TILE_SIZE, radius: CLUSTER_RADIUS_PX };
  const index = new Supercluster(options).load(mapPoints.map(toFeature));

  /** @returns {Marker} */
  function toMarker(feature) {
    const [lng, lat] = feature.geometry.coordinates;
    const { cluster: isCluster, cluster_id: clusterId } = feature.properties;
    const points = (isCluster ? index.getLeaves(clusterId, Infinity) : [feature]).map(({ properties }) => properties);
    const noticeCount = countNotices(points);
    const [notice = null] = !isCluster && noticeCount === 1 ? points[0].sitesByNotice.keys() : [];
    const id = [lng, lat, notice?.id].join();
    return { id, lat, lng, points, noticeCount, notice, clusterId };
  }

  return {
    listMarkers({ bounds, zoom }) {
      const { west, south, east, north } = scaleBounds(bounds, OVERSCAN_FACTOR);
      return index.getClusters([west, south, east, north], zoom).map(toMarker);
    },

    /** Returns the bounds at which a cluster splits, or null if it never does. */
    getExpansionBounds(marker, { bounds, zoom }) {
      if (marker.points.length === 1) return null;
      const expansionZoom = index.getClusterExpansionZoom(marker.clusterId);
      if (expansionZoom > MAX_ZOOM) return null;
      return scaleBounds(bounds, 2 ** (zoom - expansionZoom - EXPANSION_ZOOM_MARGIN), marker);
    },
  };
}
