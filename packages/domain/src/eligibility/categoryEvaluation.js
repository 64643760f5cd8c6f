import { AMOUNT_KINDS } from './amountChecks.js';
import { countBonusChildren } from './limits.js';
import { createReason, evaluateRule, listMissingFields } from './ruleEvaluation.js';

/**
 * @typedef {object} CategoryResult
 * @property {object} category
 * @property {string} eligibilityStatus
 * @property {boolean | null} isMember Whether the category describes the applicant, whatever the amounts.
 * @property {number} distance How far the applicant is from being a member; 0 for a member.
 * @property {object[]} reasons Those after a failed membership rule are omitted.
 *
 * @typedef {object} EligibilityResult
 * @property {'LIKELY_ELIGIBLE' | 'NEEDS_REVIEW' | 'LIKELY_INELIGIBLE'} eligibilityStatus
 * @property {CategoryResult[]} categories Best result first.
 * @property {CategoryResult} [ownResult] That of the category that fits the applicant best.
 * @property {CategoryResult} [pendingResult] That of the category on which a review depends.
 * @property {object[]} reasons Those of `ownResult`, after a NOTICE reason if the notice as a whole needs review.
 * @property {string[]} missingFields The profile fields that can decide a review, most decisive first.
 * @property {number} bonusChildCount The number of children that raise the limits.
 */

const STATUS_ORDER = ['LIKELY_ELIGIBLE', 'NEEDS_REVIEW', 'LIKELY_INELIGIBLE'];

const RECRUITMENT_REASONS = {
  PRESUMED: createReason('RECRUITMENT', 'NOT_CHECKED'),
  UNCERTAIN: createReason('RECRUITMENT', 'REVIEW', { cause: 'UNKNOWN_RECRUITMENT' }),
};

export const createNoticeReason = (cause) => createReason('NOTICE', 'REVIEW', { cause });

const countUnmet = (reasons) => reasons.filter(({ isSatisfied }) => isSatisfied === false).length;

function getCategoryStatus(reasons) {
  // A rule that this version does not know could be an exemption from a failed one.
  if (reasons.some(({ cause }) => cause === 'UNKNOWN_RULE')) return 'NEEDS_REVIEW';
  if (reasons.some(({ outcome }) => outcome === 'FAIL')) return 'LIKELY_INELIGIBLE';
  return reasons.some(({ outcome }) => outcome === 'REVIEW') ? 'NEEDS_REVIEW' : 'LIKELY_ELIGIBLE';
}

/** Membership rules are ordered from the broadest, so passing the first one makes the category relevant. */
function evaluateMembership({ membershipRules }, context, variant) {
  const reasons = [];
  for (const rule of membershipRules) {
    reasons.push(evaluateRule(rule, context, variant));
    if (reasons[reasons.length - 1].outcome === 'FAIL') break;
  }
  if (reasons.every(({ outcome }) => outcome === 'PASS')) return { reasons, isMember: true, distance: 0 };
  const isMember = countUnmet(reasons) > 0 ? false : null;
  return { reasons, isMember, distance: (reasons[0].outcome === 'PASS' ? 1 : 3) + (isMember === false ? 1 : 0) };
}

/** Applicants who pass `amountExemption` skip the amount rules. */
function applyExemption(reason, amountExemption, context) {
  if (!amountExemption || !AMOUNT_KINDS.includes(reason.kind) || reason.waiver) return reason;
  const { outcome, fields = [] } = evaluateRule(amountExemption, context);
  if (outcome === 'PASS') return createReason(reason.kind, 'PASS', { isSatisfied: true, waiver: 'STATUS' });
  if (outcome === 'FAIL' || reason.outcome === 'PASS') return reason;
  const cause = reason.cause ?? 'POSSIBLE_EXEMPTION';
  return { ...reason, outcome: 'REVIEW', cause, fields: [...(reason.fields ?? []), ...fields] };
}

function evaluateCategory(category, recruitment, context, variant) {
  const { reasons, isMember, distance } = evaluateMembership(category, context, variant);
  if (!reasons.some(({ outcome }) => outcome === 'FAIL')) {
    for (const rule of category.rules) {
      reasons.push(applyExemption(evaluateRule(rule, context, variant), category.amountExemption, context));
    }
    if (recruitment !== 'ANNOUNCED') reasons.push(RECRUITMENT_REASONS[recruitment]);
  }
  const status = getCategoryStatus(reasons);
  const isUncertain = variant === 'RESTRICTED' || (variant === 'NON_STANDARD' && status === 'LIKELY_ELIGIBLE');
  return { category, eligibilityStatus: isUncertain ? 'NEEDS_REVIEW' : status, isMember, distance, reasons };
}

const compareStatuses = (first, second) =>
  STATUS_ORDER.indexOf(first.eligibilityStatus) - STATUS_ORDER.indexOf(second.eligibilityStatus);

const countUndecided = ({ reasons }) => reasons.filter(({ outcome }) => outcome === 'REVIEW').length;

const compareFit = (first, second) =>
  first.distance - second.distance ||
  countUnmet(first.reasons) + countUndecided(first) - countUnmet(second.reasons) - countUndecided(second);

/** Returns why the notice as a whole needs review, given the best status of its categories, or null. */
function getNoticeCause({ program, variant, coversAllGroups }, bestStatus, ownResult) {
  if (variant === 'RESTRICTED') return variant;
  if (bestStatus === 'LIKELY_ELIGIBLE') return null;
  if (bestStatus === 'NEEDS_REVIEW') return variant === 'NON_STANDARD' ? variant : null;
  // A relaxed notice can open the homes of one group to applicants outside every category.
  if (variant !== 'STANDARD' && program.selectsByGroups && !ownResult?.isMember) return variant;
  return coversAllGroups ? null : 'UNKNOWN_GROUP';
}

const dependsOnlyOnAnswers = ({ reasons }) =>
  reasons.every(({ outcome, fields }) => outcome !== 'REVIEW' || fields?.length > 0);

/** Returns the EligibilityResult of NoticeRules in a Context. */
export function evaluateCategories(noticeRules, context) {
  const { recruitments, variant } = noticeRules;
  const results = noticeRules.categories
    .map((category, index) => evaluateCategory(category, recruitments[index], context, variant))
    .sort((first, second) => compareStatuses(first, second) || compareFit(first, second));
  const bestStatus = results[0]?.eligibilityStatus ?? 'LIKELY_INELIGIBLE';
  const ownResult = bestStatus === 'LIKELY_ELIGIBLE' ? results[0] : [...results].sort(compareFit)[0];
  const noticeCause = getNoticeCause(noticeRules, bestStatus, ownResult);
  const isDecidable = bestStatus === 'NEEDS_REVIEW' && !noticeCause;
  const undecidedResults = results.filter((result) => isDecidable && result.eligibilityStatus === 'NEEDS_REVIEW');
  const pendingResult = undecidedResults.find(dependsOnlyOnAnswers) ?? undecidedResults[0];
  return {
    eligibilityStatus: noticeCause ? 'NEEDS_REVIEW' : bestStatus,
    categories: results,
    ownResult,
    pendingResult,
    reasons: [...(noticeCause ? [createNoticeReason(noticeCause)] : []), ...(ownResult?.reasons ?? [])],
    missingFields: pendingResult ? listMissingFields(pendingResult.reasons) : [],
    bonusChildCount: countBonusChildren(context.applicant.children ?? [], context.ruleSet),
  };
}

/**
 * For an eligible applicant, returns `{ category, missingFields }` of a further category that describes them and that
 * only answers leave undecided, or null. In a sale, that category can have an earlier window.
 */
export function findFurtherCategory({ eligibilityStatus, categories }) {
  if (eligibilityStatus !== 'LIKELY_ELIGIBLE') return null;
  const result = categories.find(
    (candidate) =>
      candidate.isMember && candidate.eligibilityStatus === 'NEEDS_REVIEW' && dependsOnlyOnAnswers(candidate),
  );
  return result ? { category: result.category, missingFields: listMissingFields(result.reasons) } : null;
}
