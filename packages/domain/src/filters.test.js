import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkProperty, dateArbitrary, noticesArbitrary } from '../../../test/support/arbitraries.js';
import { createNotice, TODAY } from '../../../test/support/notices.js';
import { APPLICANT_GROUPS, HOUSING_TYPES, STATUSES } from './enums.js';
import { DEFAULT_FILTERS, filterNotices, listDistrictKeys, listMatchingSites, toggleFilterValue } from './filters.js';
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

test('a postponed notice without a start does not match Open', () => {
  assert.equal(isMatch({ applyStart: null, isPostponed: true }, { statuses: ['OPEN'] }), false);
});

test('a programme narrows the other rentals and adds to the other types', () => {
  const permanent = { housingType: 'OTHER_RENTAL', programName: '영구임대' };
  assert.equal(isMatch(permanent, { programs: ['PERMANENT'] }), true);
  assert.equal(isMatch(permanent, { types: ['OTHER_RENTAL'], programs: ['PURCHASED'] }), false);
  assert.equal(isMatch({}, { programs: ['PERMANENT'] }), false);
  assert.equal(isMatch({}, { types: ['HAPPY'], programs: ['PERMANENT'] }), true);
});

test('the tenure filter keeps a notice of unknown tenure', () => {
  const results = ['SALE', 'RENTAL', null].map((tenure) => isMatch({ tenure }, { tenures: ['SALE'] }));
  assert.deepEqual(results, [true, false, true]);
});

test('a budget limit is replaced by another, and cleared by itself', () => {
  const filters = { ...DEFAULT_FILTERS, maxDepositKrw: 1e7 };
  assert.equal(toggleFilterValue(filters, 'maxDepositKrw', 3e7).maxDepositKrw, 3e7);
  assert.deepEqual(toggleFilterValue(filters, 'maxDepositKrw', 1e7), DEFAULT_FILTERS);
});

test('listMatchingSites gives the sites that a district or the query singles out', () => {
  const sites = [
    { name: '안양가람', regionCode: '41', district: '안양시 동안구' },
    { name: '광교가람', regionCode: '41', district: '수원시 영통구' },
    { name: '광교솔내', regionCode: '41', district: '수원시 영통구' },
  ];
  const notice = createNotice({ title: '하반기 행복주택', complexName: null, sites });
  const listNames = (filters) => listMatchingSites(notice, filters)?.map(({ name }) => name);
  const districtFilters = { regions: ['41'], districts: ['41:수원시'] };
  assert.deepEqual(listNames(districtFilters), ['광교가람', '광교솔내']);
  assert.deepEqual(listNames({ query: '가람 행복' }), ['안양가람', '광교가람']);
  assert.deepEqual(listNames({ ...districtFilters, query: '가람' }), ['광교가람']);
  assert.equal(listNames({ regions: ['41'], query: '행복' }), undefined);
});
