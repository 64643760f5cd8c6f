import { readFileSync } from 'node:fs';

// Installed apps hold these formats. Never edit a fixture: migrate from it, and add one for the new format.
function readFixture(version) {
  const text = readFileSync(new URL(`../integration/fixtures/deviceStorage.v${version}.json`, import.meta.url), 'utf8');
  return Object.fromEntries(Object.entries(JSON.parse(text)).map(([key, value]) => [key, JSON.stringify(value)]));
}

export const V1_STORAGE_VALUES = readFixture(1);

/** Only the bookmarks and the reminders differ from version 1. */
export const V2_STORAGE_VALUES = { ...V1_STORAGE_VALUES, ...readFixture(2) };
