import { AMOUNT_CHECKS } from './amountChecks.js';
import { CONDITION_CHECKS } from './conditionChecks.js';

const CHECKS = new Map(Object.entries({ ...AMOUNT_CHECKS, ...CONDITION_CHECKS }));

const createReason = (kind, outcome, details) => ({
  kind,
  outcome,
  cause: null,
  isSatisfied: null,
  value: null,
  limit: null,
  ...details,
});

function getReviewCause(rule, { isSatisfied, cause, evidence = rule.evidence }) {
  if (cause) return cause;
  if (isSatisfied) return null;
  if (isSatisfied === null) return 'MISSING_ANSWER';
  if (rule.hasExceptions) return 'HAS_EXCEPTIONS';
  return evidence === 'CONFIRMED' ? null : 'SINGLE_SOURCE';
}

function evaluateAlternatives({ kind, rules }, context) {
  const alternatives = rules.map((rule) => evaluateRule(rule, context));
  const passed = alternatives.find(({ outcome }) => outcome === 'PASS');
  if (passed) return passed;
  const undecided = alternatives.find(({ isSatisfied, cause }) => isSatisfied !== false || cause === 'NEAR_BOUNDARY');
  if (undecided) return createReason(kind, 'REVIEW', { cause: undecided.cause, alternatives });
  // Being engaged has no threshold that a single source could have wrong.
  const doubted = alternatives.find((reason) => reason.outcome !== 'FAIL' && reason.kind !== 'MARITAL_STATUS');
  return createReason(kind, doubted ? 'REVIEW' : 'FAIL', {
    cause: doubted?.cause ?? null,
    isSatisfied: false,
    alternatives,
  });
}

/**
 * Returns the reason `{ kind, outcome, cause, isSatisfied, value, limit }` of one rule.
 * `outcome` is PASS, FAIL, REVIEW or NOT_CHECKED. An unmet ANY_OF rule has its `alternatives` instead of a value.
 */
export function evaluateRule(rule, context) {
  const { kind } = rule;
  if (kind === 'ANY_OF') return evaluateAlternatives(rule, context);
  if (kind === 'MANUAL') return createReason(kind, 'NOT_CHECKED', { limit: rule.limit });
  const result = CHECKS.get(kind)?.(rule, context);
  if (!result) return createReason('UNKNOWN_RULE', 'REVIEW', { cause: 'UNKNOWN_RULE' });

  const { isSatisfied, value, limit = rule.limit } = result;
  const details = { isSatisfied, value, limit };
  if (isSatisfied === null && rule.isAdvisory) return createReason(kind, 'NOT_CHECKED', details);
  const cause = getReviewCause(rule, result) ?? (isSatisfied || context.isStandard ? null : 'NOTICE_DIFFERS');
  if (cause) return createReason(kind, 'REVIEW', { ...details, cause });
  return createReason(kind, isSatisfied ? 'PASS' : 'FAIL', details);
}
