import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNotice } from '../../../test/support/notices.js';
import { createOfferFilter, listMatchingUnitTypes } from './offerFilters.js';

const createUnitType = (name, areaM2, amounts, siteName = null) => ({
  siteName,
  name,
  areaM2,
  applicantGroups: [],
  amounts: amounts.map((amount) => ({ basis: 'EXACT', ...amount })),
});

const UNIT_TYPES = [
  createUnitType('26', 26.5, [{ depositKrw: 10_000_000, monthlyRentKrw: 300_000 }]),
  createUnitType('59', 59.9, [{ depositKrw: 80_000_000, monthlyRentKrw: 100_000 }]),
];

const isMatch = (fields, filters) => createOfferFilter(filters)(createNotice(fields));

test('one home must satisfy the size and every limit', () => {
  const fields = { unitTypes: UNIT_TYPES };
  assert.equal(isMatch(fields, { maxDepositKrw: 10_000_000, maxMonthlyRentKrw: 300_000 }), true);
  assert.equal(isMatch(fields, { maxDepositKrw: 10_000_000, maxMonthlyRentKrw: 100_000 }), false);
  assert.equal(isMatch(fields, { sizes: ['UP_TO_60'], maxMonthlyRentKrw: 100_000 }), true);
  assert.equal(isMatch(fields, { sizes: ['UP_TO_60'], maxDepositKrw: 10_000_000 }), false);
  assert.equal(isMatch(fields, { sizes: ['UP_TO_40', 'OVER_85'] }), false);
});

test('an unknown amount or size never hides a notice', () => {
  const filters = { maxDepositKrw: 1, maxMonthlyRentKrw: 1, maxPriceKrw: 1, sizes: ['OVER_85'] };
  assert.equal(
    isMatch({ depositMinKrw: null, monthlyRentMinKrw: null, areaMinM2: null, areaMaxM2: null }, filters),
    true,
  );
  assert.equal(isMatch({ unitTypes: [...UNIT_TYPES, createUnitType('99', 99, [])] }, filters), true);
});

test("the notice's minima and size range apply where it has no unit types", () => {
  assert.equal(isMatch({}, { maxDepositKrw: 32_000_000, sizes: ['UP_TO_40'] }), true);
  assert.equal(isMatch({}, { maxDepositKrw: 30_000_000 }), false);
  assert.equal(isMatch({}, { sizes: ['UP_TO_85'] }), false);
});

test("a complex's minimum bounds its own unit types only", () => {
  const summary = createUnitType(null, null, [{ depositKrw: 50_000_000, basis: 'MINIMUM' }], '가람');
  const filters = { maxDepositKrw: 10_000_000 };
  assert.equal(isMatch({ unitTypes: [summary, createUnitType('36', 36, [], '가람')] }, filters), false);
  assert.equal(isMatch({ unitTypes: [summary, createUnitType('36', 36, [], '솔내')] }, filters), true);
});

test('listMatchingUnitTypes omits the offers that do not match', () => {
  const notice = createNotice({ unitTypes: UNIT_TYPES });
  assert.deepEqual(listMatchingUnitTypes(notice, { maxMonthlyRentKrw: 200_000 }), [UNIT_TYPES[1]]);
});
