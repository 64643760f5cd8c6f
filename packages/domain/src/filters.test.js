import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkProperty, dateArbitrary, noticesArbitrary } from '../../../test/support/arbitraries.js';
import { createNotice, TODAY } from '../../../test/support/notices.js';
import { APPLICANT_GROUPS, HOUSING_TYPES, STATUSES } from './enums.js';
import { DEFAULT_FILTERS, filterNotices, listDistrictKeys, toggleFilterValue } from './filters.js';
import { REGION_CODES } from './regions.js';

const isMatch = (fields, filters) => filterNotices([createNotice(fields)], filters, TODAY).length === 1;

test('values of one filter combine with OR, and filters combine with AND', () => {
  assert.equal(
    isMatch({}, { types: ['URBAN', 'HAPPY'], regions: ['41'], statuses: ['OPEN'], groups: ['YOUTH'] }),
    true,
  );
  assert.equal(isMatch({}, { types: ['HAPPY'], regions: ['11'] }), false);
  assert.equal(isMatch({}, { regions: ['41'], statuses: ['CLOSED'] }), false);
  assert.equal(isMatch({ regionCodes: ['28', '41'] }, { regions: ['28'] }), true);
});

test('withdrawn and merged notices never match', () => {
  assert.equal(isMatch({ withdrawn: true }, DEFAULT_FILTERS), false);
  assert.equal(isMatch({ mergedIntoId: 'LH:2' }, DEFAULT_FILTERS), false);
});

test('unknown groups and an unknown start do not hide a notice', () => {
  assert.equal(isMatch({}, { groups: ['ELDERLY'] }), false);
  assert.equal(isMatch({ applicantGroups: [] }, { groups: ['ELDERLY'] }), true);
  assert.equal(isMatch({ applyStart: null }, { statuses: ['OPEN'] }), true);
  assert.equal(isMatch({ applyStart: null }, { statuses: ['UPCOMING'] }), true);
});

test('a district narrows only its own region, and keeps notices that name no district', () => {
  const filters = { regions: ['41', '11'], districts: ['41:안산시'] };
  assert.equal(isMatch({}, filters), false);
  assert.equal(isMatch({ sites: [{ regionCode: '41', district: '안산시 단원구' }] }, filters), true);
  assert.equal(isMatch({ sites: [] }, filters), true);
  assert.equal(isMatch({ regionCodes: ['11'], sites: [{ regionCode: '11', district: '강서구' }] }, filters), true);
});

test('removing a region removes its districts', () => {
  const filters = { ...DEFAULT_FILTERS, regions: ['41', '11'], districts: ['41:안산시', '11:강서구'] };
  assert.deepEqual(toggleFilterValue(filters, 'regions', '41').districts, ['11:강서구']);
});

test('listDistrictKeys lists a city once for all its wards', () => {
  const sites = ['수원시 장안구', '가평군', null].map((district) => ({ regionCode: '41', district }));
  assert.deepEqual(listDistrictKeys([createNotice(), createNotice({ sites })], '41'), ['41:가평군', '41:수원시']);
});

test('selecting several values gives the union of selecting each', () => {
  const selectionArbitrary = fc.oneof(
    ...Object.entries({
      types: HOUSING_TYPES,
      regions: REGION_CODES,
      statuses: STATUSES,
      groups: APPLICANT_GROUPS,
    }).map(([name, values]) => fc.tuple(fc.constant(name), fc.subarray(values, { minLength: 1 }))),
  );
  checkProperty(noticesArbitrary, selectionArbitrary, dateArbitrary, (notices, [name, values], today) => {
    const union = new Set(values.flatMap((value) => filterNotices(notices, { [name]: [value] }, today)));
    assert.deepEqual(new Set(filterNotices(notices, { [name]: values }, today)), union);
  });
});
