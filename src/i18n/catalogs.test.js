import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import en from './en.json';
import ko from './ko.json';

const listEntries = (catalog, prefix = '') =>
  Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );

const listKeys = (catalog) => listEntries(catalog).map(([key]) => key);

// Hermes has no Intl.PluralRules, so a Korean key with a plural suffix would be missed for some counts.
test('Korean has exactly the English keys, without their plural suffixes', () => {
  const expected = new Set(listKeys(en).map((key) => key.replace(/_(one|other)$/, '')));
  expect(listKeys(ko).sort()).toEqual([...expected].sort());
});

test('every key that the source spells out is in the catalog', () => {
  const sourceDirectory = join(require.resolve('../App'), '..');
  const keyPattern = new RegExp(`(?<=')(${Object.keys(ko).join('|')})(\\.\\w+)+(?=')`, 'g');
  const usedKeys = readdirSync(sourceDirectory, { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .flatMap((path) => readFileSync(join(sourceDirectory, path), 'utf8').match(keyPattern) ?? []);
  const catalogKeys = new Set(listKeys(ko));
  expect(usedKeys).toContain('browse.empty');
  expect(usedKeys.filter((key) => !catalogKeys.has(key))).toEqual([]);
});
