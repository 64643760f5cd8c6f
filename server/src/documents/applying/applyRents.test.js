import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeOffers } from '@munpae/domain';
import { createUnitType } from '../../ingestion/parsing/unitTypes.js';
import { assertFields } from '../../ingestion/sources/fixtures.js';
import { applyExtraction, createLhRecord } from './fixtures.js';

/** Returns a row whose deposit is `deposit` million won. */
const createRent = (unitType, deposit, overrides) => ({
  siteName: null,
  unitType,
  tier: null,
  depositKrw: deposit * 1_000_000,
  monthlyRentKrw: deposit * 4000,
  page: 4,
  ...overrides,
});

const applyToTypes = (unitTypes, rents, overrides) =>
  applyExtraction({ rents }, createLhRecord({ unitTypes: unitTypes.map(createUnitType), ...overrides }));

const listDeposits = (unitTypes, rents) =>
  applyToTypes(unitTypes, rents).unitTypes.map(({ amounts }) =>
    amounts.map(({ depositKrw }) => depositKrw / 1_000_000),
  );

test('gives each row of one type the tiers of its groups', () => {
  const notice = applyToTypes(
    [{ name: '16A형(대학생,청년)' }, { name: '16A형(주거급여수급자)' }],
    [
      createRent('16A', 58, { tier: '대학생, 청년(소득無)' }),
      createRent('16A', 62, { tier: '청년(소득有)' }),
      createRent('16A', 51, { tier: '주거급여수급자' }),
    ],
  );
  assert.deepEqual(
    notice.unitTypes.map(({ amounts }) => amounts.map(({ label }) => label)),
    [['대학생, 청년(소득 없음)', '청년(소득 있음)'], ['주거급여수급자']],
  );
  assertFields(summarizeOffers(notice, { groups: ['YOUTH'], hasIncome: true }).offer, {
    depositKrw: 62_000_000,
    monthlyRentKrw: 248_000,
    basis: 'EXACT',
    documentPage: 4,
  });
  assertFields(notice, { depositMinKrw: 51_000_000, monthlyRentMinKrw: 204_000 });
  assert.deepEqual(notice.document.pages, { depositMinKrw: 4, monthlyRentMinKrw: 4 });
});

for (const [name, printedType, isMatch] of [
  ['37B', '37A/B', true],
  ['31AS', '31A,31AS', true],
  ['26A/B(고령자)', '26A/26B', true],
  ['059.9800A', '59A형', true],
  ['46A', '46', true],
  ['39.63', '39.63', true],
  ['39.63', '39.99', false],
  ['31A', '31AS', false],
  ['26A/B', '26A', false],
  ['14평', '14', false],
]) {
  test(`the source's type ${name} ${isMatch ? 'matches' : 'does not match'} ${printedType}`, () => {
    assert.deepEqual(listDeposits([{ name, areas: [name] }], [createRent(printedType, 20)]), [isMatch ? [20] : []]);
  });
}

test('tells accessible homes from others of the same size', () => {
  assert.deepEqual(
    listDeposits(
      [{ name: '46' }, { name: '46(주거약자)' }],
      [createRent('46형', 30), createRent('46형(주거약자용)', 29)],
    ),
    [[30], [29]],
  );
});

test('matches by site, and gives no minimum while a type lacks its price', () => {
  const unitTypes = ['새빛 A1블록 행복주택', '새빛 A14블록 행복주택', '솔내'].map((siteName) => ({
    siteName,
    name: '36',
  }));
  const rents = [
    createRent('36', 20, { siteName: 'A-14BL' }),
    createRent('36', 25, { siteName: 'A-1BL' }),
    createRent('36', 10),
  ];
  assert.deepEqual(listDeposits(unitTypes, rents), [[25], [20], []]);
  assert.equal(applyToTypes(unitTypes, rents).depositMinKrw, undefined);
});

test('accepts another name for the only site if all its types agree', () => {
  const unitTypes = [{ siteName: '새빛 B1블록', name: '84A' }];
  const rents = ['84A', '59A'].map((unitType) => createRent(unitType, 280, { siteName: '솔내파크' }));
  assert.deepEqual(listDeposits(unitTypes, rents.slice(0, 1)), [[280]]);
  assert.deepEqual(listDeposits(unitTypes, rents), [[]]);
});

test('shows neither of two prices that nothing tells apart', () => {
  assert.deepEqual(listDeposits([{ name: '36' }], [createRent('36', 20), createRent('36', 25)]), [[]]);
});

test("keeps the agency's own amounts", () => {
  assert.deepEqual(
    listDeposits([{ name: '36', amounts: [{ depositKrw: 21_000_000, basis: 'EXACT' }] }], [createRent('36', 20)]),
    [[21]],
  );
});

test("drops a complex's minimum once all its types are priced", () => {
  const summary = { siteName: '새빛', amounts: [{ depositKrw: 19_000_000, basis: 'MINIMUM' }] };
  const unitTypes = [summary, { siteName: '새빛', name: '36' }, { siteName: '새빛', name: '46' }];
  assert.deepEqual(listDeposits(unitTypes, [createRent('36', 20)]), [[19], [20], []]);
  assert.deepEqual(listDeposits(unitTypes, [createRent('36', 20), createRent('46', 30)]), [[20], [30]]);
});

test("lists the document's types where the source has none, and no rent of 0", () => {
  const { unitTypes } = applyToTypes(
    [],
    [createRent('84A', 280, { siteName: '새빛', monthlyRentKrw: 0 }), createRent(null, 1, { siteName: '새빛' })],
  );
  assert.deepEqual(unitTypes, [
    {
      siteName: '새빛',
      name: '84A',
      applicantGroups: [],
      amounts: [{ depositKrw: 280_000_000, basis: 'EXACT', documentPage: 4 }],
    },
  ]);
});
