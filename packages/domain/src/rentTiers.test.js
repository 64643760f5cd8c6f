import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNotice } from '../../../test/support/notices.js';
import { createRent, createUnitType } from '../../../test/support/unitTypes.js';
import { summarizeOffers } from './offers.js';
import { findRentTiers } from './rentTiers.js';

const RULE_SET = {
  incomeTables: { MEDIAN: { amountsKrw: [2_000_000, 4_000_000, 5_000_000] } },
  maxBenefitIncome: { table: 'MEDIAN', percent: 100 },
};
const STATUS_LABELS = ['가군(수급자 등)', '나군(일반)'];
const BAND_LABELS = [1, 2, 3, 4, 5, 6].map((band) => `소득 ${band}구간`);

/** Returns the label of the lead offer, followed by `?` if the user's tier is unknown. */
function getLeadLabel(labels, profile, { groups = [], ruleSet = RULE_SET } = {}) {
  const amounts = labels.map((label, index) => createRent((index + 1) * 3_000_000, 100_000, { label }));
  const notice = createNotice({ unitTypes: [createUnitType({ name: '26', amounts })] });
  const rentTiers = profile && findRentTiers(profile, ruleSet, groups);
  const { offer, isTierUnknown } = summarizeOffers(notice, { groups, rentTiers });
  return offer && `${offer.label}${isTierUnknown ? '?' : ''}`;
}

test('only a benefit recipient or a supported single parent leads with 가군', () => {
  const noStatus = { isLivelihoodRecipient: false, isSupportedSingleParent: false };
  for (const [expected, profile] of [
    ['가군(수급자 등)', { isLivelihoodRecipient: true }],
    ['가군(수급자 등)', { isSupportedSingleParent: true }],
    ['나군(일반)', { ...noStatus, isHousingBenefitRecipient: true }],
    ['나군(일반)', { householdSize: 1, monthlyIncomeKrw: 2_500_000 }],
    ['가군(수급자 등)?', { householdSize: 1, monthlyIncomeKrw: 800_000 }],
    ['가군(수급자 등)?', { ...noStatus, hasPriorityStatus: true }],
    ['가군(수급자 등)?', undefined],
  ]) {
    assert.equal(getLeadLabel(STATUS_LABELS, profile), expected, `profile=${JSON.stringify(profile)}`);
  }
});

test("the income band follows the household's share of the median income, with inclusive limits", () => {
  for (const [band, householdSize, monthlyIncomeKrw] of [
    [1, 1, 0],
    [1, 1, 600_000],
    [2, 1, 600_001],
    [3, 2, 2_800_000],
    [4, 3, 4_000_000],
    [5, 1, 2_600_000],
    [6, 1, 2_600_001],
  ]) {
    assert.equal(getLeadLabel(BAND_LABELS, { householdSize, monthlyIncomeKrw }), `소득 ${band}구간`);
  }
});

test("the band is unknown without an income or a rule set, and for a youth in another's household", () => {
  const profile = { householdSize: 3, monthlyIncomeKrw: 4_000_000 };
  assert.equal(getLeadLabel(BAND_LABELS, { householdSize: 3 }), '소득 1구간?');
  assert.equal(getLeadLabel(BAND_LABELS, profile, { ruleSet: null }), '소득 1구간?');
  assert.equal(getLeadLabel(BAND_LABELS, profile, { groups: ['YOUTH'] }), '소득 1구간?');
});

test("another tier does not replace the user's missing one", () => {
  const profile = { householdSize: 3, monthlyIncomeKrw: 4_000_000 };
  assert.equal(getLeadLabel(BAND_LABELS.slice(0, 2), profile), null);
  assert.equal(getLeadLabel(['1~2구간', '3~5구간'], profile), '3~5구간');
});
