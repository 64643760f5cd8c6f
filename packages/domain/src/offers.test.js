import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNotice } from '../../../test/support/notices.js';
import {
  createComplexMinimumNotice,
  createDocumentedNotice,
  createMedianNotice,
  createRent,
  createTwoComplexNotice,
  createUnitType,
} from '../../../test/support/unitTypes.js';
import { listOffers, summarizeOffers } from './offers.js';

function getLeadAmounts(notice, criteria) {
  const { offer } = summarizeOffers(notice, criteria);
  return offer && [offer.depositKrw, offer.monthlyRentKrw, offer.basis];
}

test('the deposit and the rent come from one complex', () => {
  assert.deepEqual(getLeadAmounts(createTwoComplexNotice()), [6_100_000, 121_900, 'MINIMUM']);
});

test('a card that names some sites leads with an offer of theirs, if they have one', () => {
  const getDeposit = (notice, sites) => getLeadAmounts(notice, { sites })[0];
  assert.equal(getDeposit(createTwoComplexNotice(), [{ name: '솔내 1단지' }]), 23_000_000);
  assert.equal(getDeposit(createTwoComplexNotice(), [{ name: '가람3단지' }]), 6_100_000);
  assert.equal(getDeposit(createTwoComplexNotice(), [{ name: '가람3단지', district: '솔내시' }]), 23_000_000);
  assert.equal(getDeposit(createMedianNotice(), [{ district: '강서구' }]), 190_000_000);
  assert.equal(getDeposit(createMedianNotice(), [{ district: '강서구' }, { district: '금천구' }]), 160_000_000);
});

test('without unitTypes the two minima are not paired', () => {
  assert.deepEqual(listOffers(createNotice()), []);
  assert.deepEqual(getLeadAmounts(createNotice()), [32_000_000, undefined, 'MINIMUM']);
  assert.equal(getLeadAmounts(createNotice({ depositMinKrw: null, monthlyRentMinKrw: null })), null);
});

test('the median of the whole notice precedes its minimum and the medians of its districts', () => {
  assert.deepEqual(getLeadAmounts(createMedianNotice(), { groups: ['GENERAL'] }), [185_000_000, undefined, 'MEDIAN']);
});

test('a notice that a sync abridged still leads with its median', () => {
  const notice = createMedianNotice({ unitTypes: undefined, depositMedianKrw: 185_000_000 });
  assert.deepEqual(getLeadAmounts(notice), [185_000_000, undefined, 'MEDIAN']);
});

test("the lead offer is of the user's best group and income tier", () => {
  const getDeposit = (groups, hasIncome) => getLeadAmounts(createDocumentedNotice(), { groups, hasIncome })[0];
  assert.equal(getDeposit(['GENERAL', 'NEWLYWED', 'YOUTH'], true), 120_000_000);
  assert.equal(getDeposit(['YOUTH'], true), 54_000_000);
  assert.equal(getDeposit(['YOUTH'], false), 32_000_000);
  assert.equal(getDeposit(['STUDENT'], true), 32_000_000);
  assert.equal(getDeposit(['MULTICHILD'], true), 32_000_000);
});

test("a complex's minimum is not the amount of a group that cannot apply for its smallest type", () => {
  const notice = createComplexMinimumNotice();
  const expected = { offer: null, group: 'NEWLYWED', areaRange: [36.7, 36.7] };
  assert.deepEqual(summarizeOffers(notice, { groups: ['NEWLYWED'] }), expected);
  assert.deepEqual(getLeadAmounts(notice, { groups: ['YOUTH'] }), [32_000_000, 140_000, 'MINIMUM']);

  const typesOnly = { ...notice, unitTypes: notice.unitTypes.filter(({ name }) => name) };
  assert.deepEqual(summarizeOffers(typesOnly, { groups: ['NEWLYWED'] }), expected);
});

test('a type that is reserved for another group does not lead', () => {
  const unitTypes = [
    createUnitType({ name: '26', applicantGroups: ['ELDERLY'], amounts: [createRent(9_000_000, 90_000)] }),
    createUnitType({ name: '46', amounts: [createRent(30_000_000, 250_000)] }),
  ];
  assert.equal(getLeadAmounts(createNotice({ unitTypes }), { groups: ['GENERAL'] })[0], 30_000_000);
});

test('the area range is unknown while a site has no area', () => {
  const createSite = (siteName, areas) => ({ siteName, units: 3, applicantGroups: [], amounts: [], ...areas });
  const unitTypes = [createSite('가람구', { areaM2: 60, areaMaxM2: 80 })];
  assert.deepEqual(summarizeOffers({ unitTypes }).areaRange, [60, 80]);
  assert.equal(summarizeOffers({ unitTypes: [...unitTypes, createSite('솔내구')] }).areaRange, null);
});
