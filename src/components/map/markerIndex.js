import { listLocatedSites } from '@munpae/domain';
import Supercluster from 'supercluster';
import { scaleBounds } from './geometry';

/** Zoom levels are those of 256-pixel web tiles. Points are district-level, so zooming further separates nothing. */
export const MAX_ZOOM = 13;
export const TILE_SIZE = 256;

const CLUSTER_RADIUS_PX = 60;
// Markers just outside the viewport are in place when a pan reveals them.
const OVERSCAN_FACTOR = 1.3;
// Maps round a requested zoom down; the margin keeps it above the level at which a cluster splits.
const EXPANSION_ZOOM_MARGIN = 0.3;

/** Returns one GeoJSON point per location. A notice's sites that share a point are one pin. */
function groupPinsByPoint(notices) {
  const featuresByPoint = new Map();
  for (const notice of notices) {
    for (const site of listLocatedSites(notice)) {
      const key = `${site.lng},${site.lat}`;
      if (!featuresByPoint.has(key)) {
        const geometry = { type: 'Point', coordinates: [site.lng, site.lat] };
        featuresByPoint.set(key, { type: 'Feature', geometry, properties: { pins: [] } });
      }
      const { pins } = featuresByPoint.get(key).properties;
      if (pins.at(-1)?.notice !== notice) pins.push({ id: `${notice.id}@${key}`, notice, site });
    }
  }
  return [...featuresByPoint.values()];
}

function toMarker({ geometry, properties: { cluster_id: clusterId, pinCount, pins } }) {
  const [lng, lat] = geometry.coordinates;
  const pin = pins?.length === 1 ? pins[0] : null;
  return { id: pin?.id ?? `${lng},${lat}`, lat, lng, pin, pinCount: pinCount ?? pins.length, pins, clusterId };
}

/**
 * Clusters the notices' pins, each `{ id, notice, site }`.
 * A marker is `{ id, lat, lng, pinCount, pin }`, where `pin` is null for a cluster.
 */
export function createMarkerIndex(notices) {
  const features = groupPinsByPoint(notices);
  const index = new Supercluster({
    maxZoom: MAX_ZOOM,
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS_PX,
    map: ({ pins }) => ({ pinCount: pins.length }),
    reduce(total, { pinCount }) {
      total.pinCount += pinCount;
    },
  }).load(features);
  const listFeaturePins = (pointFeatures) => pointFeatures.flatMap(({ properties }) => properties.pins);

  return {
    listMarkers({ bounds, zoom }) {
      const { west, south, east, north } = scaleBounds(bounds, OVERSCAN_FACTOR);
      return index.getClusters([west, south, east, north], zoom).map(toMarker);
    },

    listPins: ({ pins, clusterId }) => pins ?? listFeaturePins(index.getLeaves(clusterId, Infinity)),

    findPin: (pinId) => listFeaturePins(features).find(({ id }) => id === pinId),

    /** Returns the bounds at which a cluster splits, or null if it never does. */
    getExpansionBounds(marker, { bounds, zoom }) {
      const expansionZoom = marker.pins ? Infinity : index.getClusterExpansionZoom(marker.clusterId);
      if (expansionZoom > MAX_ZOOM) return null;
      return scaleBounds(bounds, 2 ** (zoom - expansionZoom - EXPANSION_ZOOM_MARGIN), marker);
    },
  };
}
