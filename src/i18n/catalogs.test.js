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
