import { createNotice } from '../../../test/support/notices';
import { createMedianNotice, createUnitType } from '../../../test/support/unitTypes';
import { collapseHomeRows, hasHomeDetails, listHomeRows } from './homeRows';

const describeRows = (notice, firstSiteName) =>
  listHomeRows(notice, notice.unitTypes, firstSiteName).map(({ kind, name, address }) =>
    [kind, name, address].filter(Boolean).join(' '),
  );

test('a complex gets the address of the site with its name, and never that of a similar name', () => {
  const notice = createNotice({
    sites: [
      { name: '솔내 1단지', address: '솔내로 1' },
      { name: '한울4단지', address: '한울로 4' },
    ],
    unitTypes: [
      createUnitType({ siteName: '솔내1단지', name: '26' }),
      createUnitType({ siteName: '한울3단지', name: '36' }),
    ],
  });
  expect(describeRows(notice, '한울3단지')).toEqual([
    'SITE 한울3단지',
    'TYPE 36',
    'SITE 솔내1단지 솔내로 1',
    'TYPE 26',
    'LOCATION 한울4단지 한울로 4',
  ]);
});

test('a name that two sites share gets neither address', () => {
  const notice = createNotice({
    sites: [
      { name: '솔내 1단지', address: '솔내로 1' },
      { name: '솔내 1단지', address: '한울로 4' },
    ],
    unitTypes: [createUnitType({ siteName: '솔내 1단지', name: '26' })],
  });
  expect(describeRows(notice)).toEqual([
    'SITE 솔내 1단지',
    'TYPE 26',
    'LOCATION 솔내 1단지 솔내로 1',
    'LOCATION 솔내 1단지 한울로 4',
  ]);
});

test.each([
  ['가람2 A-53블록 행복주택', 'A53블록(38단지)', true],
  ['가람(2) C26블록', 'C26블록(26단지)', true],
  ['가람신도시RH-11BL 영구임대', '가람신도시 RH-11BL', true],
  ['가람2 A-53블록 행복주택', 'A5블록', false],
  ['가람2(A1)', '가람2(A2)', false],
  ['가람2 A2', '가람2(A1)', false],
  ['가람 11단지', '1단지', false],
])('the unit types of %s belong to the site %s: %p', (siteName, name, expected) => {
  const notice = createNotice({
    sites: [
      { name, address: '가람로 1' },
      { name: '솔내', address: '솔내로 2' },
    ],
    unitTypes: [createUnitType({ siteName, name: '26' })],
  });
  expect(describeRows(notice).includes(`SITE ${siteName} 가람로 1`)).toBe(expected);
  expect(describeRows(notice).includes(`LOCATION ${name} 가람로 1`)).toBe(!expected);
});

test('a single district is neither a row nor a reason to show the section', () => {
  const notice = { sites: [{ district: '부천시' }], unitTypes: [] };
  expect([describeRows(notice), hasHomeDetails(notice)]).toEqual([[], false]);
});

test('the summary of the notice precedes its districts, which follow the order of its sites', () => {
  const notice = createMedianNotice({ sites: [{ district: '금천구' }, { district: '강서구' }] });
  expect(describeRows(notice)).toEqual(['SUMMARY', 'SITE 금천구', 'SITE 강서구']);
});

test.each([
  ['SITE TYPE TYPE TYPE TYPE', 3],
  ['SITE TYPE TYPE TYPE', 4],
  ['SITE TYPE SITE TYPE TYPE TYPE', 4],
])('the rows %s collapse to %i', (kinds, expectedCount) => {
  expect(collapseHomeRows(kinds.split(' ').map((kind) => ({ kind })))).toHaveLength(expectedCount);
});

test.each(['monthlyRentMinKrw', 'priceMaxKrw', 'areaMaxM2'])('%s alone gives a notice its homes section', (field) => {
  expect(hasHomeDetails({ sites: [] })).toBe(false);
  expect(hasHomeDetails({ sites: [], [field]: 59 })).toBe(true);
});
