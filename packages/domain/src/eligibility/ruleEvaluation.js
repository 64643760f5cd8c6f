import { AMOUNT_KINDS, checkAmount } from './amountChecks.js';
import { CONDITION_CHECKS } from './conditionChecks.js';
import { checkResidence } from './residenceCheck.js';

/**
 * @typedef {object} Context The inputs of a rule.
 * @property {object} applicant The profile with its implied answers and dated facts.
 * @property {object} ruleSet
 * @property {{ home: object, work: object }} proximity
 * @property {Map<object, object>} amountResults The cache of `checkAmount`.
 *
 * @typedef {object} Reason The result of one rule.
 * @property {string} kind
 * @property {'PASS' | 'FAIL' | 'REVIEW' | 'NOT_CHECKED'} outcome
 * @property {string | null} cause Why the outcome is REVIEW.
 * @property {boolean | null} isSatisfied
 * @property {*} value
 * @property {*} limit
 * @property {string[]} [fields] The profile fields on which a MISSING_ANSWER depends.
 * @property {Reason[]} [alternatives] The reasons of an unmet ANY_OF rule.
 * @property {'DOCUMENT' | 'STATUS'} [waiver] Why an amount is not tested.
 * @property {number} [documentPage] The page of the notice's document that states the rule.
 * @property {number} [documentLimitKrw] The limit that was read there, if the applicant's children raise `limit`.
 * @property {number} [documentPercent] The income percentage that was read there, from which `limit` is computed.
 */

const CHECKS = new Map([
  ...Object.entries(CONDITION_CHECKS),
  ...AMOUNT_KINDS.map((kind) => [kind, checkAmount]),
  ['RESIDENCE', checkResidence],
]);

export const createReason = (kind, outcome, details) => ({
  kind,
  outcome,
  cause: null,
  isSatisfied: null,
  value: null,
  limit: null,
  ...details,
});

export const listMissingFields = (reasons) => reasons.flatMap(({ fields }) => fields ?? []);

function getReviewCause(rule, { isSatisfied, isCategorical, cause }, variant) {
  if (cause) return cause;
  if (isSatisfied) return null;
  if (isSatisfied === null) return 'MISSING_ANSWER';
  if (rule.hasExceptions) return 'HAS_EXCEPTIONS';
  if (variant === 'RESTRICTED' && !isCategorical) return 'NOTICE_DIFFERS';
  if (isCategorical || rule.isFromDocument) return null;
  if (rule.evidence === 'SINGLE') return 'SINGLE_SOURCE';
  return variant === 'STANDARD' || rule.isNeverRelaxed ? null : 'NOTICE_DIFFERS';
}

function evaluateAlternatives({ kind, rules }, context, variant) {
  const alternatives = [];
  for (const rule of rules) {
    const reason = evaluateRule(rule, context, variant);
    if (reason.outcome === 'PASS') return reason;
    alternatives.push(reason);
  }
  const undecided = alternatives.find(({ isSatisfied, cause }) => isSatisfied !== false || cause === 'NEAR_BOUNDARY');
  if (undecided) {
    const fields = listMissingFields(alternatives);
    return createReason(kind, 'REVIEW', { cause: undecided.cause, alternatives, fields });
  }
  const cause = alternatives.find(({ outcome }) => outcome === 'REVIEW')?.cause ?? null;
  return createReason(kind, cause ? 'REVIEW' : 'FAIL', { cause, isSatisfied: false, alternatives });
}

function evaluateConjunction({ rules }, context, variant) {
  const reasons = [];
  for (const rule of rules) {
    const reason = evaluateRule(rule, context, variant);
    if (reason.outcome === 'FAIL') return reason;
    reasons.push(reason);
  }
  const undecided = reasons.find(({ outcome }) => outcome === 'REVIEW');
  return undecided ? { ...undecided, fields: listMissingFields(reasons) } : reasons[0];
}

/** Returns the Reason of one rule in a Context. `variant` is that of the notice. */
export function evaluateRule(rule, context, variant = 'STANDARD') {
  const { kind, documentPage } = rule;
  if (kind === 'ANY_OF') return evaluateAlternatives(rule, context, variant);
  if (kind === 'ALL_OF') return evaluateConjunction(rule, context, variant);
  if (kind === 'MANUAL') return createReason(kind, 'NOT_CHECKED', { limit: rule.limit });
  if (rule.isWaived) return createReason(kind, 'PASS', { isSatisfied: true, waiver: 'DOCUMENT', documentPage });
  const result = CHECKS.get(kind)?.(rule, context);
  if (!result) return createReason('UNKNOWN_RULE', 'REVIEW', { cause: 'UNKNOWN_RULE' });

  const { isSatisfied, value, limit = rule.limit, fields } = result;
  if (isSatisfied === null && rule.isAdvisory) return createReason(kind, 'NOT_CHECKED', { value, limit });
  const cause = getReviewCause(rule, result, variant);
  const decidedOutcome = isSatisfied ? 'PASS' : 'FAIL';
  const reason = { kind, outcome: cause ? 'REVIEW' : decidedOutcome, cause, isSatisfied, value, limit };
  if (fields) reason.fields = fields;
  if (documentPage) reason.documentPage = documentPage;
  if (documentPage && limit > rule.limit.amountsKrw?.[0]) reason.documentLimitKrw = rule.limit.amountsKrw[0];
  if (documentPage && kind === 'INCOME') reason.documentPercent = rule.limit.percent;
  return reason;
}
