const getLastOrIndexed = (values, index) => values[Math.min(index, values.length - 1)];

function getBaseIncome({ amountsKrw, extraPersonKrw }, householdSize) {
  const extraPersonCount = householdSize - amountsKrw.length;
  if (extraPersonCount <= 0) return amountsKrw[householdSize - 1] ?? null;
  return extraPersonKrw ? amountsKrw[amountsKrw.length - 1] + extraPersonCount * extraPersonKrw : null;
}

/** Returns the inclusive monthly limit of an INCOME rule in won, or null where its table has no such row. */
export function getIncomeLimit(limit, ruleSet, { householdSize, isDualIncome = false, bonusChildCount = 0 }) {
  const { percent, dualIncomePercent = percent, sizeBonusPercents = [], childBonusPercents = [0] } = limit;
  const table = ruleSet.incomeTables[limit.table];
  const baseKrw = table ? getBaseIncome(table, householdSize) : null;
  if (baseKrw === null) return null;
  const totalPercent =
    (isDualIncome ? dualIncomePercent : percent) +
    (sizeBonusPercents[householdSize - 1] ?? 0) +
    getLastOrIndexed(childBonusPercents, bonusChildCount);
  return Math.floor((baseKrw * totalPercent + 50) / 100);
}

/** Returns the inclusive limit of a TOTAL_ASSETS, REAL_ESTATE or CAR rule in won. */
export const getAssetLimit = ({ amountsKrw }, bonusChildCount) => getLastOrIndexed(amountsKrw, bonusChildCount);
