import { ADULT_AGE } from './applicant.js';

export const MAX_BONUS_CHILD_COUNT = 2;

const getLastOrIndexed = (values, index) => values[Math.min(index, values.length - 1)];

/** One child born from `childBonusFrom` on raises the limits, and any second minor child raises them again. */
export function countBonusChildren(children, { childBonusFrom }) {
  if (!children.some(({ birthDate }) => birthDate >= childBonusFrom)) return 0;
  return Math.min(children.filter(({ age }) => age < ADULT_AGE).length, MAX_BONUS_CHILD_COUNT);
}

function getBaseIncome({ amountsKrw, extraPersonKrw }, householdSize) {
  const extraPersonCount = householdSize - amountsKrw.length;
  if (extraPersonCount <= 0) return amountsKrw[householdSize - 1] ?? null;
  return extraPersonKrw ? amountsKrw[amountsKrw.length - 1] + extraPersonCount * extraPersonKrw : null;
}

/** Returns the inclusive monthly limit of an INCOME rule in won, or null where `table` has no such row. */
export function getIncomeLimit(limit, table, { householdSize, isDualIncome = false, bonusChildCount = 0 }) {
  const { percent, dualIncomePercent = percent, sizeBonusPercents = [], childBonusPercents = [0] } = limit;
  const { dualIncomeChildBonusPercents = childBonusPercents } = limit;
  const baseKrw = table ? getBaseIncome(table, householdSize) : null;
  if (baseKrw === null) return null;
  const totalPercent =
    (isDualIncome ? dualIncomePercent : percent) +
    (sizeBonusPercents[householdSize - 1] ?? 0) +
    getLastOrIndexed(isDualIncome ? dualIncomeChildBonusPercents : childBonusPercents, bonusChildCount);
  return Math.floor((baseKrw * totalPercent + 50) / 100);
}

/**
 * Returns the inclusive limit of an amount rule in won, or null if it is unknown. `household` is
 * `{ householdSize, isDualIncome, bonusChildCount }`. A limit that a document raises has `standardLimit` as its minimum.
 */
export function getAmountLimit({ limit, standardLimit }, ruleSet, household) {
  if (limit.amountsKrw) return getLastOrIndexed(limit.amountsKrw, household.bonusChildCount ?? 0);
  const table = ruleSet.incomeTables[limit.table];
  const limitKrw = getIncomeLimit(limit, table, household);
  return standardLimit && limitKrw ? Math.max(limitKrw, getIncomeLimit(standardLimit, table, household)) : limitKrw;
}
