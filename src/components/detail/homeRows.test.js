import { createNotice } from '../../../test/support/notices';
import { createMedianNotice, createUnitType } from '../../../test/support/unitTypes';
import { collapseHomeRows, listHomeRows } from './homeRows';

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
