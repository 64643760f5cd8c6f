export { AMOUNT_KINDS } from './amountChecks.js';
export { findFurtherCategory } from './categoryEvaluation.js';
export * from './evaluation.js';
export { getAmountLimit } from './limits.js';
export * from './profileForm.js';
export * from './profileQuestions.js';
export { encodeRuleSet } from './ruleReferences.js';
export { listReadableRuleSets, RULE_FORMAT_VERSION } from './ruleSets.js';
export * from './windowSuggestion.js';
