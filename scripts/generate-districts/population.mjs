// Estimates where people live from boundaries alone. Districts of one kind have similar populations, so a small
// district is a dense one, and the part of a district that lies near small districts is its built-up part.

const KM_PER_DEGREE_LAT = 111;
const KM_PER_DEGREE_LNG = 90;
const SAMPLES_PER_DISTRICT = 200;
const SMOOTHING_RADIUS_KM = 5;
// A county (군) has about a fifth of the population of a city or borough.
const COUNTY_POPULATION_RATIO = 0.2;
// In district populations per km². Below it a neighbour attracts nobody: rural people live around their own town.
const MIN_URBAN_DENSITY = 1 / 500;
const MAX_MEAN_DISTANCE_KM = 40;

// A spatial index: samples beyond the eight neighbouring cells add nothing to a point's density.
const CELL_SIZE_KM = 3 * SMOOTHING_RADIUS_KM;
const CELLS_PER_ROW = 1000;
const NEIGHBOR_CELL_OFFSETS = [-CELLS_PER_ROW, 0, CELLS_PER_ROW].flatMap((offset) => [offset - 1, offset, offset + 1]);

const sumValues = (items, getValue) => items.reduce((sum, item, index) => sum + getValue(item, index), 0);

const findMaximum = (items, getValue) => items.reduce((best, item) => (getValue(item) > getValue(best) ? item : best));

function groupItems(items, getKey) {
  const groups = new Map(items.map((item) => [getKey(item), []]));
  for (const item of items) groups.get(getKey(item)).push(item);
  return groups;
}

const getCellIndex = ({ lat, lng }) =>
  Math.floor((lat * KM_PER_DEGREE_LAT) / CELL_SIZE_KM) * CELLS_PER_ROW +
  Math.floor((lng * KM_PER_DEGREE_LNG) / CELL_SIZE_KM);

const getDistanceKm = (first, second) =>
  Math.sqrt(((first.lat - second.lat) * KM_PER_DEGREE_LAT) ** 2 + ((first.lng - second.lng) * KM_PER_DEGREE_LNG) ** 2);

const getRingArea = (ring) =>
  Math.abs(sumValues(ring.slice(1), ([lng, lat], index) => ring[index][0] * lat - lng * ring[index][1])) / 2;

/** Returns the longitudes at which the polygon's rings cross a parallel, from west to east. */
const listCrossings = (polygon, lat) =>
  polygon
    .flatMap((ring) =>
      ring.slice(1).flatMap(([endLng, endLat], index) => {
        const [startLng, startLat] = ring[index];
        if (startLat > lat === endLat > lat) return [];
        return startLng + ((lat - startLat) / (endLat - startLat)) * (endLng - startLng);
      }),
    )
    .sort((first, second) => first - second);

function* generateGridPoints(polygon, step) {
  const latitudes = polygon[0].map(([, lat]) => lat);
  const north = Math.max(...latitudes);
  for (let lat = Math.ceil(Math.min(...latitudes) / step) * step; lat < north; lat += step) {
    const crossings = listCrossings(polygon, lat);
    for (let index = 0; index < crossings.length; index += 2) {
      for (let lng = Math.ceil(crossings[index] / step) * step; lng < crossings[index + 1]; lng += step) {
        yield { lat, lng, polygon };
      }
    }
  }
}

function sampleUniformly({ code, name, polygons }) {
  const step = Math.sqrt(sumValues(polygons, ([outerRing]) => getRingArea(outerRing)) / SAMPLES_PER_DISTRICT);
  const points = polygons.flatMap((polygon) => [...generateGridPoints(polygon, step)]);
  const population = (name.endsWith('군') ? COUNTY_POPULATION_RATIO : 1) / points.length;
  return points.map(({ lat, lng, polygon }) => ({ code, lat, lng, polygon, population }));
}

function getSmoothedDensity(point, samplesByCell) {
  let density = 0;
  for (const offset of NEIGHBOR_CELL_OFFSETS) {
    for (const sample of samplesByCell.get(getCellIndex(point) + offset) ?? []) {
      const distanceRatio = getDistanceKm(point, sample) / SMOOTHING_RADIUS_KM;
      density += sample.population * Math.exp((-distanceRatio * distanceRatio) / 2);
    }
  }
  return density / (2 * Math.PI * SMOOTHING_RADIUS_KM ** 2);
}

/** Returns grid points `{ code, lat, lng, polygon, population }` that share out each district's population. */
export function samplePopulation(boundaries) {
  const sampleGroups = boundaries.map(sampleUniformly);
  const samplesByCell = groupItems(sampleGroups.flat(), getCellIndex);
  return sampleGroups.flatMap((samples) => {
    const weights = samples.map((sample) => Math.max(getSmoothedDensity(sample, samplesByCell), MIN_URBAN_DENSITY));
    const meanWeight = sumValues(weights, (weight) => weight) / weights.length;
    return samples.map((sample, index) => ({
      ...sample,
      population: (sample.population * weights[index]) / meanWeight,
    }));
  });
}

const getWeightedMean = (samples, getValue) =>
  sumValues(samples, (sample) => sample.population * getValue(sample)) /
  sumValues(samples, ({ population }) => population);

/**
 * Returns the sample nearest to the centre of population of the most populous polygon, so the point is on land.
 * Returns null for islands so scattered that any one point would mislead.
 */
export function findPopulationCenter(samples) {
  const polygonGroups = [...groupItems(samples, ({ polygon }) => polygon).values()];
  const center = findCentralSample(
    findMaximum(polygonGroups, (group) => sumValues(group, ({ population }) => population)),
  );
  return getWeightedMean(samples, (sample) => getDistanceKm(sample, center)) > MAX_MEAN_DISTANCE_KM ? null : center;
}

/** Returns the sample nearest to the centre of population of all `samples`. */
export function findCentralSample(samples) {
  const mean = { lat: getWeightedMean(samples, ({ lat }) => lat), lng: getWeightedMean(samples, ({ lng }) => lng) };
  return findMaximum(samples, (sample) => -getDistanceKm(sample, mean));
}
