import { readFileSync } from 'node:fs';

// Installed apps hold this format. Never edit the fixture: migrate from it, and add a fixture for the new format.
const fixtureUrl = new URL('../integration/fixtures/deviceStorage.v1.json', import.meta.url);

export const V1_STORAGE_VALUES = Object.fromEntries(
  Object.entries(JSON.parse(readFileSync(fixtureUrl, 'utf8'))).map(([key, value]) => [key, JSON.stringify(value)]),
);
