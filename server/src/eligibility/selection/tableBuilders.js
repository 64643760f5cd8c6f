import { createAlternatives, createConjunction, createMinorsRule, createRule } from '../ruleBuilders.js';

/** Returns a rule that is never known to pass, and fails if `necessaryRule` does. */
export const createUncertainRule = (necessaryRule) => createConjunction(necessaryRule, { kind: 'NOTICE_TERM' });

/** Returns a rule that passes if `sufficientRule` does, fails if `necessaryRule` does, and is otherwise unknown. */
export const createBoundedRule = (sufficientRule, necessaryRule) =>
  createAlternatives(sufficientRule, createUncertainRule(necessaryRule));

export const createPaymentRule = (minPaymentCount) => createRule('SUBSCRIPTION', { minPaymentCount });

export const createResidenceYearsRule = (scope, minYears) => createRule('RESIDENCE', { scope, minYears });

/** Returns an item of a points table from `[points, rule]` pairs. The first pair whose rule passes gives its points. */
export const createItem = (ko, en, ...pairs) => ({
  label: { ko, en },
  tiers: [...pairs.map(([value, rule]) => ({ value, rule })), ...(pairs.at(-1)[1] ? [{ value: 0 }] : [])],
});

/** Returns an item in which reaching `thresholds[index]` gives `points[index]`. */
export const createScaleItem = (ko, en, createThresholdRule, thresholds, points = [3, 2, 1]) =>
  createItem(ko, en, ...thresholds.map((threshold, index) => [points[index], createThresholdRule(threshold)]));

export const createPaymentItem = (thresholds = [24, 12, 6], points) =>
  createScaleItem('청약 납입 횟수', 'Subscription payments', createPaymentRule, thresholds, points);

export const createMinorsItem = (thresholds = [3, 2, 1], points) =>
  createScaleItem('미성년 자녀 수', 'Minor children', createMinorsRule, thresholds, points);

export const createResidenceItem = (createYearsRule, thresholds, points) =>
  createScaleItem('해당 지역 거주 기간', 'Years of local residence', createYearsRule, thresholds, points);

export const createScopedResidenceItem = (scope, thresholds) =>
  createResidenceItem((minYears) => createResidenceYearsRule(scope, minYears), thresholds);

export const createQuantityItem = (ko, en, quantity, thresholds, points) =>
  createScaleItem(ko, en, (min) => createRule('QUANTITY', { quantity, min }), thresholds, points);

export const createPointsTable = (items, fields) => ({ kind: 'POINTS', items, ...fields });

/** Returns a RANK or STAGE table from `[ko, en, rule]` of each value from 1. The last one has no rule. */
export const createOrderTable = (kind, entries, fields) => ({
  kind,
  tiers: entries.map(([ko, en, rule], index) => ({ value: index + 1, label: { ko, en }, rule })),
  ...fields,
});
