// Writes the server's district table and the web map's outlines. Run: node scripts/generate-districts.mjs
import { writeFile } from 'node:fs/promises';
import { isPointInBounds } from '@munpae/domain';
import { BOUNDARIES, NEW_DISTRICTS } from './generate-districts/boundaries.mjs';
import { buildOutlineDrawing } from './generate-districts/drawing.mjs';
import { buildOutlineTopology } from './generate-districts/outlines.mjs';
import { findCentralSample, findPopulationCenter, samplePopulation } from './generate-districts/population.mjs';

const TABLE_URL = new URL('../server/src/ingestion/location/districts.generated.json', import.meta.url);
const OUTLINES_URL = new URL('../src/components/map/leaflet/outlines.generated.json', import.meta.url);
const WORLD_BOUNDS = { south: -90, west: -180, north: 90, east: 180 };
// Just south of the islets, which the text would cover.
const DOKDO_LABEL = { name: '독도', lat: 37.21, lng: 131.867 };

const samples = samplePopulation(BOUNDARIES);
const listSamples = (codePrefix) => samples.filter(({ code }) => code.startsWith(codePrefix));

const createRow = (code, name, point) => ({
  code,
  name,
  lat: point && Number(point.lat.toFixed(3)),
  lng: point && Number(point.lng.toFixed(3)),
});

const isWard = ({ name }) => name.includes(' ');
const cityNamesByCodePrefix = new Map(
  BOUNDARIES.filter(isWard).map(({ code, name }) => [code.slice(0, 4), name.split(' ')[0]]),
);

const districts = [
  ...BOUNDARIES.map(({ code, name }) => createRow(code, name, findPopulationCenter(listSamples(code)))),
  ...[...cityNamesByCodePrefix].map(([prefix, name]) =>
    createRow(`${prefix}0`, name, findCentralSample(listSamples(prefix))),
  ),
  ...NEW_DISTRICTS.map(({ code, name, predecessorCodes, bounds }) => {
    const isInside = (sample) => isPointInBounds(sample, { ...WORLD_BOUNDS, ...bounds });
    return createRow(code, name, findPopulationCenter(predecessorCodes.flatMap(listSamples).filter(isInside)));
  }),
].sort((first, second) => first.code - second.code);

const retiredCodes = NEW_DISTRICTS.filter((district) => !isWard(district)).flatMap(
  ({ predecessorCodes }) => predecessorCodes,
);
const toLabel = ({ name, lat, lng }) => [name.split(' ').at(-1), lat, lng];
const labelledDistricts = districts.filter(({ code, lat }) => lat !== null && !retiredCodes.includes(code));
const regionCodes = [...new Set(districts.map(({ code }) => code.slice(0, 2)))];

const topology = buildOutlineTopology(BOUNDARIES);
const outlines = {
  drawing: buildOutlineDrawing(topology),
  regionLabels: regionCodes.map((code) => toLabel(createRow(code, code, findCentralSample(listSamples(code))))),
  districtLabels: [...labelledDistricts.filter((district) => !isWard(district)), DOKDO_LABEL].map(toLabel),
  wardLabels: labelledDistricts.filter(isWard).map(toLabel),
};

await writeFile(TABLE_URL, `[\n${districts.map((district) => JSON.stringify(district)).join(',\n')}\n]\n`);
await writeFile(OUTLINES_URL, `${JSON.stringify(outlines)}\n`);
console.log(`Wrote ${districts.length} districts and ${topology.arcs.flat().length} outline vertices.`);
