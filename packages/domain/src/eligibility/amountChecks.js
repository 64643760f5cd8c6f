// An unanswered question leaves several households possible. An amount passes or fails only if it does so in each.
import { getOrCreate } from '../cache.js';
import { createInterval } from './applicant.js';
import { countBonusChildren, getAmountLimit, getIncomeLimit, MAX_BONUS_CHILD_COUNT } from './limits.js';

const SCOPES = ['HOUSEHOLD', 'APPLICANT', 'HOUSEHOLD_IF_HEAD', 'WITH_PARENTS'];

// The profile fields of each amount: the household's, the applicant's own and the parents'.
const AMOUNT_FIELDS = {
  INCOME: ['monthlyIncomeKrw', 'personalIncomeKrw', 'parentIncomeKrw'],
  TOTAL_ASSETS: ['totalAssetsKrw', 'personalAssetsKrw', 'parentAssetsKrw'],
  CAR: ['carValueKrw', 'personalCarValueKrw', 'parentCarValueKrw'],
  REAL_ESTATE: ['realEstateKrw'],
};

export const AMOUNT_KINDS = Object.keys(AMOUNT_FIELDS);

function listBonusChildCounts({ children, householdSize, isCouple }, ruleSet) {
  if (children) return [countBonusChildren(children, ruleSet)];
  const maxChildCount = Math.max(0, (householdSize ?? Infinity) - (isCouple ? 2 : 1));
  return [0, Math.min(maxChildCount, MAX_BONUS_CHILD_COUNT)];
}

// A spouse at another address and an unborn child count, and people often leave them out of the size.
function listHouseholdSizes({ householdSize, familySize, isCouple }) {
  if (householdSize == null) return [isCouple ? 2 : 1, null];
  return householdSize < familySize ? [householdSize, familySize] : [householdSize];
}

const listPossibleAnswers = (answer, options) => (answer == null ? options : [answer]);

/** Returns every combination of the possible answers on which the amount or the limit of a rule depends. */
function listScenarios(scope, { applicant, ruleSet }) {
  const optionsByKey = {
    householdSize: listHouseholdSizes(applicant),
    isHouseholdHead: listPossibleAnswers(scope !== 'HOUSEHOLD_IF_HEAD' || applicant.isHouseholdHead, [true, false]),
    parentCount: listPossibleAnswers(scope === 'WITH_PARENTS' ? applicant.parentCount : 0, [0, 1, 2]),
    isDualIncome: listPossibleAnswers(applicant.isDualIncome, [false, true]),
    bonusChildCount: listBonusChildCounts(applicant, ruleSet),
  };
  return Object.entries(optionsByKey).reduce(
    (scenarios, [key, options]) =>
      scenarios.flatMap((scenario) => options.map((option) => ({ ...scenario, [key]: option }))),
    [{}],
  );
}

/** Returns the Interval of the applicant's own amount, combined with the parents' if `parentCount` is positive. */
function getOwnAmount(kind, applicant, parentCount) {
  const [householdField, personalField, parentField] = AMOUNT_FIELDS[kind];
  const household = createInterval(applicant[householdField], householdField);
  const personal = createInterval(applicant[personalField], household.field ?? personalField);
  // The household's amount is an upper bound of the applicant's own.
  const own = applicant.isAlone ? household : { ...personal, max: personal.field ? household.max : personal.max };
  if (parentCount === 0) return own;
  const parents = createInterval(applicant[parentField], parentField);
  const combine = (bound) => (kind === 'CAR' ? Math.max(own[bound], parents[bound]) : own[bound] + parents[bound]);
  return { min: combine('min'), max: combine('max'), field: parents.field ?? own.field };
}

/** Returns the `limit` to show, the `min` and `max` that the notice may print instead, and the `cause` if they differ. */
function getLimitInterval(rule, ruleSet, household) {
  const limit = getAmountLimit(rule, ruleSet, household);
  if (limit === null) return { limit, min: -Infinity, max: Infinity, cause: 'UNKNOWN_LIMIT' };
  const table = ruleSet.incomeTables[rule.limit.table];
  const min = table?.previousTable ? getIncomeLimit(rule.limit, table.previousTable, household) : limit;
  const max = rule.maxLimit ? getAmountLimit({ limit: rule.maxLimit }, ruleSet, household) : limit;
  const isExpired = table ? table.isExpired : ruleSet.isExpired && !rule.isFromDocument;
  if (!isExpired) return { limit, min, max, cause: rule.maxLimit ? 'UNKNOWN_ADD_ON' : 'NEW_TABLE' };
  const margin = ruleSet.expiry.marginPercent / 100;
  return { limit, min: min * (1 - margin), max: max * (1 + margin), cause: 'EXPIRED_TABLE' };
}

function compareAmount(rule, scope, { applicant, ruleSet }, scenario) {
  const [householdField] = AMOUNT_FIELDS[rule.kind];
  const testsHousehold = scope === 'HOUSEHOLD' || (scope === 'HOUSEHOLD_IF_HEAD' && scenario.isHouseholdHead);
  const amount = testsHousehold
    ? createInterval(applicant[householdField], householdField)
    : getOwnAmount(rule.kind, applicant, scenario.parentCount);
  const householdSize = testsHousehold ? scenario.householdSize : 1 + scenario.parentCount;
  const { limit, min, max, cause } = getLimitInterval(rule, ruleSet, { ...scenario, householdSize });
  if (amount.max <= min) return { scenario, limit, value: amount.max, isSatisfied: true };
  if (amount.min > max) return { scenario, limit, value: amount.min, isSatisfied: false };
  const field = amount.field ?? (householdSize === null ? 'householdSize' : undefined);
  return { scenario, limit, value: amount.field ? null : amount.min, isSatisfied: null, field, cause };
}

/** Returns the questions whose answer alone changes the result between two of `comparisons`. */
function listDecisiveFields(comparisons) {
  const isDecisive = (key) => {
    const resultsByOtherAnswers = new Map();
    return comparisons.some(({ scenario, isSatisfied }) => {
      const otherAnswers = JSON.stringify({ ...scenario, [key]: null });
      return getOrCreate(resultsByOtherAnswers, otherAnswers, () => isSatisfied) !== isSatisfied;
    });
  };
  return Object.keys(comparisons[0].scenario)
    .filter(isDecisive)
    .map((key) => (key === 'bonusChildCount' ? 'childBirthDates' : key));
}

function computeResult(rule, context) {
  const { scope = 'HOUSEHOLD', table } = rule.limit;
  if (!SCOPES.includes(scope)) return null;
  const comparisons = listScenarios(scope, context)
    .map((scenario) => compareAmount(rule, scope, context, scenario))
    .sort((first, second) => (first.limit ?? Infinity) - (second.limit ?? Infinity));
  if (comparisons.every(({ isSatisfied }) => isSatisfied)) return comparisons[0];
  if (comparisons.every(({ isSatisfied }) => isSatisfied === false)) {
    const hasSingleSource = context.ruleSet.incomeTables[table]?.evidence === 'SINGLE';
    return { ...comparisons[comparisons.length - 1], cause: hasSingleSource ? 'SINGLE_SOURCE' : undefined };
  }
  const { value, limit } = comparisons.find(({ isSatisfied }) => !isSatisfied);
  const fields = [...listDecisiveFields(comparisons), ...comparisons.flatMap(({ field }) => field ?? [])];
  const cause = fields.length > 0 ? undefined : comparisons.find(({ isSatisfied }) => isSatisfied === null).cause;
  return { value, limit, isSatisfied: null, fields, cause };
}

/** Checks an amount rule. These checks are the costly ones, so contexts with equal inputs share `amountResults`. */
export const checkAmount = (rule, context) =>
  getOrCreate(context.amountResults, rule, () => computeResult(rule, context));

/** Returns a key of the dated facts that `checkAmount` reads. */
export const getAmountFactsKey = (applicant, ruleSet) =>
  `${applicant.familySize} ${listBonusChildCounts(applicant, ruleSet)}`;
