import { merge, mesh } from 'topojson-client';

// One unit is about 60 m in Korea, which is the precision of the topology.
const UNITS_PER_DEGREE = 1500;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the Web Mercator ordinate of `lat`, in degrees of longitude. */
const projectLatitude = (lat) => Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;

function formatLine([start, ...points]) {
  const deltas = points.flatMap(([x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? start;
    return [x - previousX, y - previousY];
  });
  return `M${start.join(' ')}l${deltas.join(' ').replaceAll(' -', '-')}`;
}

/**
 * Returns `{ bounds, viewBox, provincePaths, borderPaths }`: SVG path data in Web Mercator for each province's land
 * and for the district borders inside it. Each geometry of `topology` has its province code as `id`.
 */
export function buildOutlineDrawing(topology) {
  const [west, south, east, north] = topology.bbox;
  const projectPosition = ([lng, lat]) =>
    [lng - west, projectLatitude(north) - projectLatitude(lat)].map((degrees) =>
      Math.round(degrees * UNITS_PER_DEGREE),
    );
  const formatPath = (lines) => lines.map((line) => formatLine(line.map(projectPosition))).join('');

  const { geometries } = topology.objects.districts;
  const provinces = [...new Set(geometries.map(({ id }) => id))].map((provinceCode) => ({
    type: 'GeometryCollection',
    geometries: geometries.filter(({ id }) => id === provinceCode),
  }));
  const isSharedArc = (first, second) => first !== second;
  return {
    bounds: [
      [south, west],
      [north, east],
    ],
    viewBox: [0, 0, ...projectPosition([east, south])].join(' '),
    provincePaths: provinces.map((province) => formatPath(merge(topology, province.geometries).coordinates.flat())),
    borderPaths: provinces.map((province) => formatPath(mesh(topology, province, isSharedArc).coordinates)),
  };
}
