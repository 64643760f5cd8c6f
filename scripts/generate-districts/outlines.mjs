import { quantize } from 'topojson-client';
import { topology } from 'topojson-server';
import { filter, filterAttachedWeight, presimplify, simplify } from 'topojson-simplify';

// In square degrees: a vertex that spans under 0.2 km² and an island under 3 km² are dropped.
const MIN_VERTEX_AREA = 2e-5;
const MIN_ISLAND_AREA = 3e-4;
// Grid cells across the country; one is about 60 m wide.
const QUANTIZATION = 1e4;

// Dokdo is below both limits, and users expect it on every map of Korea.
const isOnDokdo = ([lng]) => lng > 131.8;

/** Returns a simplified TopoJSON topology whose `districts` object holds every boundary, with its province code as `id`. */
export function buildOutlineTopology(boundaries) {
  const geometries = boundaries.map(({ code, polygons }) => ({
    type: 'MultiPolygon',
    id: code.slice(0, 2),
    coordinates: polygons,
  }));
  const detailed = topology({ districts: { type: 'GeometryCollection', geometries } }, QUANTIZATION);
  const weighted = presimplify(detailed);
  for (const vertex of weighted.arcs.flat().filter(isOnDokdo)) vertex[2] = Infinity;
  const simplified = simplify(weighted, MIN_VERTEX_AREA);
  const isLargeRing = filterAttachedWeight(simplified, MIN_ISLAND_AREA);
  const isDokdoRing = ([arcIndex]) => isOnDokdo(simplified.arcs[arcIndex < 0 ? ~arcIndex : arcIndex][0]);
  return quantize(
    filter(simplified, (ring, isInterior) => isDokdoRing(ring) || isLargeRing(ring, isInterior)),
    QUANTIZATION,
  );
}
