// 영구임대 and 통합공공임대 charge different rents for one home, by the tenant's welfare status or income.
import { getAmountLimit } from './eligibility/limits.js';

/**
 * @typedef {object} RentTiers A field is null where the profile does not determine it.
 * @property {?('가'|'나')} statusTier The 군 of 영구임대.
 * @property {?number} incomeBand The 구간 of 통합공공임대, from 1 to 6.
 */

// The inclusive upper limits of bands 1 to 5, in percent of the median income. Band 6 has none.
const BAND_LIMIT_PERCENTS = [30, 50, 70, 100, 130];

const STATUS_TIER_PATTERN = /(?:^|[^가-힣])([가나])군/;
const INCOME_BAND_PATTERN = /(?:(\d)[~,·])?(\d)구간/;

/** Returns null if the household's income, its size or the limit is unknown. */
function exceedsIncomeLimit({ monthlyIncomeKrw, householdSize }, ruleSet, limit) {
  if (monthlyIncomeKrw == null || !householdSize || !ruleSet) return null;
  const limitKrw = getAmountLimit({ limit }, ruleSet, { householdSize });
  return limitKrw === null ? null : monthlyIncomeKrw > limitKrw;
}

function findStatusTier(profile, ruleSet) {
  const { isLivelihoodRecipient, isSupportedSingleParent, hasPriorityStatus } = profile;
  if (isLivelihoodRecipient || isSupportedSingleParent) return '가';
  // Only some of the priority statuses belong to 가군.
  if (hasPriorityStatus) return null;
  const hasNoStatus = isLivelihoodRecipient === false && isSupportedSingleParent === false;
  return hasNoStatus || exceedsIncomeLimit(profile, ruleSet, ruleSet?.maxBenefitIncome) ? '나' : null;
}

function findIncomeBand(profile, ruleSet, groups) {
  // A youth who is a member of another's household is assessed alone.
  if (groups.includes('YOUTH') && profile.householdSize !== 1 && !profile.isHouseholdHead) return null;
  const results = BAND_LIMIT_PERCENTS.map((percent) =>
    exceedsIncomeLimit(profile, ruleSet, { table: 'MEDIAN', percent }),
  );
  return results.includes(null) ? null : results.filter(Boolean).length + 1;
}

/**
 * @param {object} profile
 * @param {?object} ruleSet The rule set that applies to the notice.
 * @param {string[]} groups The user's applicant groups on the notice.
 * @returns {RentTiers}
 */
export const findRentTiers = (profile, ruleSet, groups) => ({
  statusTier: findStatusTier(profile, ruleSet),
  incomeBand: findIncomeBand(profile, ruleSet, groups),
});

/** Whether an amount with `label` applies to a user of the given RentTiers. Null if it names an undetermined tier. */
export function matchesRentTiers(label, { statusTier, incomeBand } = {}) {
  const [, labelTier] = STATUS_TIER_PATTERN.exec(label ?? '') ?? [];
  if (labelTier) return statusTier ? labelTier === statusTier : null;
  const [, firstBand, lastBand] = INCOME_BAND_PATTERN.exec(label ?? '') ?? [];
  if (!lastBand) return true;
  return incomeBand ? incomeBand >= Number(firstBand ?? lastBand) && incomeBand <= Number(lastBand) : null;
}
