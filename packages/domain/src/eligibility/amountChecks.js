// An unanswered question leaves several households possible. An amount passes or fails only if it does so in each.
import { getOrCreate } from '../cache.js';
import { getAssetLimit, getIncomeLimit } from './limits.js';

const MAX_BONUS_CHILD_COUNT = 2;

// Each entry lists whether the applicant may be tested alone, without the rest of the household.
const SCOPES = {
  HOUSEHOLD: () => [false],
  APPLICANT: () => [true],
  HOUSEHOLD_IF_HEAD: ({ isHouseholdHead }) => (isHouseholdHead == null ? [false, true] : [!isHouseholdHead]),
};

/** One child born from `childBonusFrom` on raises the limits, and any second child raises them again. */
function listBonusChildCounts({ children, householdSize, isCouple }, { childBonusFrom }) {
  if (!children) {
    const maxChildCount = Math.max(0, (householdSize ?? Infinity) - (isCouple ? 2 : 1));
    return [0, Math.min(maxChildCount, MAX_BONUS_CHILD_COUNT)];
  }
  const hasRecentChild = children.some(({ birthDate }) => birthDate >= childBonusFrom);
  return [hasRecentChild ? Math.min(children.length, MAX_BONUS_CHILD_COUNT) : 0];
}

// A spouse at another address and an unborn child count, and people often leave them out of the size.
function listHouseholdSizes({ householdSize, familySize, isCouple }) {
  if (householdSize == null) return [isCouple ? 2 : 1, null];
  return [householdSize, Math.max(householdSize, familySize)];
}

function listScenarios({ scope = 'HOUSEHOLD' }, { applicant, ruleSet }) {
  const dualIncomeOptions = applicant.isDualIncome == null ? [false, true] : [applicant.isDualIncome];
  const bonusChildCounts = listBonusChildCounts(applicant, ruleSet);
  return SCOPES[scope](applicant).flatMap((isTestedAlone) =>
    (isTestedAlone ? [1] : listHouseholdSizes(applicant)).flatMap((householdSize) =>
      dualIncomeOptions.flatMap((isDualIncome) =>
        bonusChildCounts.map((bonusChildCount) => ({ isTestedAlone, householdSize, isDualIncome, bonusChildCount })),
      ),
    ),
  );
}

function compareAmount(applicant, { householdField, personalField }, { isTestedAlone }, limit) {
  const needsPersonalValue = isTestedAlone && !applicant.isAlone;
  const personalValue = needsPersonalValue ? applicant[personalField] : null;
  const value = personalValue ?? applicant[householdField] ?? null;
  // The household's amount is an upper bound of the applicant's own.
  const isUnknown = value === null || (needsPersonalValue && personalValue == null && value > limit);
  return { value: isUnknown ? null : value, limit, isSatisfied: isUnknown || limit === null ? null : value <= limit };
}

function listEvidence(rule, ruleSet, scenarios) {
  const evidenceLevels = [
    rule.evidence,
    ruleSet.incomeTables[rule.limit.table]?.evidence,
    scenarios.some(({ bonusChildCount }) => bonusChildCount > 0) && rule.childBonusEvidence,
    scenarios.some(({ isDualIncome }) => isDualIncome) && rule.dualIncomeEvidence,
  ];
  return evidenceLevels.filter(Boolean);
}

function checkAmount(rule, context, fields, getLimit) {
  if (rule.limit.scope && !SCOPES[rule.limit.scope]) return null;
  const { applicant, ruleSet } = context;
  const scenarios = listScenarios(rule.limit, context);
  const comparisons = scenarios
    .map((scenario) => compareAmount(applicant, fields, scenario, getLimit(rule.limit, ruleSet, scenario)))
    .sort((first, second) => (first.limit ?? Infinity) - (second.limit ?? Infinity));
  if (comparisons.every(({ isSatisfied }) => isSatisfied)) return comparisons[0];
  if (comparisons.every(({ isSatisfied }) => isSatisfied === false)) {
    const evidence = listEvidence(rule, ruleSet, scenarios).find((level) => level !== 'CONFIRMED');
    return { ...comparisons[comparisons.length - 1], evidence };
  }
  const { value, limit } = comparisons.find(({ isSatisfied }) => !isSatisfied);
  const hasUnknownLimit = limit === null && applicant.householdSize != null;
  return { value, limit, isSatisfied: null, cause: hasUnknownLimit ? 'UNKNOWN_LIMIT' : undefined };
}

// These are the costly checks, and they read neither the notice's region nor its variant.
const resultsByApplicant = new WeakMap();

const createAmountCheck = (fields, getLimit) => (rule, context) => {
  const resultsByRule = getOrCreate(resultsByApplicant, context.applicant, () => new Map());
  return getOrCreate(resultsByRule, rule, () => checkAmount(rule, context, fields, getLimit));
};

const createAssetCheck = (fields) =>
  createAmountCheck(fields, (limit, _ruleSet, { bonusChildCount }) => getAssetLimit(limit, bonusChildCount));

export const AMOUNT_CHECKS = {
  INCOME: createAmountCheck({ householdField: 'monthlyIncomeKrw', personalField: 'personalIncomeKrw' }, getIncomeLimit),
  TOTAL_ASSETS: createAssetCheck({ householdField: 'totalAssetsKrw', personalField: 'personalAssetsKrw' }),
  CAR: createAssetCheck({ householdField: 'carValueKrw', personalField: 'personalCarValueKrw' }),
  REAL_ESTATE: createAssetCheck({ householdField: 'realEstateKrw' }),
};
