import { quantize } from 'topojson-client';
import { topology } from 'topojson-server';
import { filter, filterAttachedWeight, presimplify, simplify } from 'topojson-simplify';

// In square degrees: a vertex that spans under 0.2 km² and an island under 3 km² are dropped.
const MIN_VERTEX_AREA = 2e-5;
const MIN_ISLAND_AREA = 3e-4;
// Grid cells across the country; one is about 60 m wide.
const QUANTIZATION = 1e4;

/** Returns a simplified TopoJSON topology whose `districts` object holds every boundary. */
export function buildOutlineTopology(boundaries) {
  const geometries = boundaries.map(({ polygons }) => ({ type: 'MultiPolygon', coordinates: polygons }));
  const detailed = topology({ districts: { type: 'GeometryCollection', geometries } }, QUANTIZATION);
  const simplified = simplify(presimplify(detailed), MIN_VERTEX_AREA);
  return quantize(filter(simplified, filterAttachedWeight(simplified, MIN_ISLAND_AREA)), QUANTIZATION);
}
