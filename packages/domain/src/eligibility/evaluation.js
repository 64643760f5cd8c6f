import { deriveApplicant } from './applicant.js';
import { findNoticeRules, findRuleSet, isCategoryAnnounced } from './noticeRules.js';
import { evaluateRule } from './ruleEvaluation.js';

const STATUS_ORDER = ['LIKELY_ELIGIBLE', 'NEEDS_REVIEW', 'LIKELY_INELIGIBLE'];

const createNoticeReason = (cause) => ({ kind: 'NOTICE', outcome: 'REVIEW', cause });

const createReviewResult = (cause) => ({
  eligibilityStatus: 'NEEDS_REVIEW',
  reasons: [createNoticeReason(cause)],
  categories: [],
});

const UNKNOWN_YEAR_RESULT = createReviewResult('UNKNOWN_YEAR');
const UNKNOWN_PROGRAM_RESULT = createReviewResult('UNKNOWN_PROGRAM');

function getCategoryStatus(reasons) {
  // A rule that this version does not know could be an exemption from a failed one.
  if (reasons.some(({ cause }) => cause === 'UNKNOWN_RULE')) return 'NEEDS_REVIEW';
  if (reasons.some(({ outcome }) => outcome === 'FAIL')) return 'LIKELY_INELIGIBLE';
  return reasons.some(({ outcome }) => outcome === 'REVIEW') ? 'NEEDS_REVIEW' : 'LIKELY_ELIGIBLE';
}

const countUnmet = (reasons) => reasons.filter(({ isSatisfied }) => isSatisfied === false).length;

function getMembership(membershipReasons) {
  if (countUnmet(membershipReasons) > 0) return false;
  return membershipReasons.every(({ outcome }) => outcome === 'PASS') || null;
}

function evaluateCategory(category, groups, context) {
  const evaluateRules = (rules) => rules.map((rule) => evaluateRule(rule, context));
  const membershipReasons = evaluateRules(category.membershipRules);
  const reasons = [...membershipReasons, ...evaluateRules(category.rules)];
  if (!isCategoryAnnounced(category, groups)) reasons.push({ kind: 'RECRUITMENT', outcome: 'NOT_CHECKED' });
  return {
    category,
    eligibilityStatus: context.isStandard ? getCategoryStatus(reasons) : 'NEEDS_REVIEW',
    isMember: getMembership(membershipReasons),
    reasons,
  };
}

// Among equal results the category that describes the applicant comes first, so its reasons are the ones shown.
const MEMBERSHIP_ORDER = [true, null, false];
const compareCategories = (first, second) =>
  STATUS_ORDER.indexOf(first.eligibilityStatus) - STATUS_ORDER.indexOf(second.eligibilityStatus) ||
  MEMBERSHIP_ORDER.indexOf(first.isMember) - MEMBERSHIP_ORDER.indexOf(second.isMember) ||
  countUnmet(first.reasons) - countUnmet(second.reasons);

function evaluateNoticeRules({ ruleSet, groups, categories, coversAllGroups, variant }, notice, profile) {
  const { postedAt } = notice;
  const isStandard = variant === 'STANDARD';
  const regionCodes = notice.regionCodes ?? [];
  const context = { applicant: deriveApplicant(profile, postedAt), postedAt, regionCodes, ruleSet, isStandard };
  const results = categories.map((category) => evaluateCategory(category, groups, context)).sort(compareCategories);
  const { eligibilityStatus = 'LIKELY_INELIGIBLE', reasons = [] } = results[0] ?? {};
  if (isStandard && (eligibilityStatus !== 'LIKELY_INELIGIBLE' || coversAllGroups)) {
    return { eligibilityStatus, reasons, categories: results };
  }
  return {
    eligibilityStatus: 'NEEDS_REVIEW',
    reasons: [createNoticeReason(isStandard ? 'UNKNOWN_GROUP' : variant), ...reasons],
    categories: results,
  };
}

// Holds the results of the latest profile for each list of rule sets.
const resultCaches = new WeakMap();

function getResultCache(profile, ruleSets) {
  const profileKey = JSON.stringify(profile);
  if (resultCaches.get(ruleSets)?.profileKey !== profileKey) {
    resultCaches.set(ruleSets, { profileKey, results: new Map() });
  }
  return resultCaches.get(ruleSets).results;
}

/**
 * Evaluates a profile against the standard rules of a notice on its posting date.
 * Returns `{ eligibilityStatus, reasons, categories }`: the best result among the notice's supply categories, its
 * reasons, and each category's `{ category, eligibilityStatus, isMember, reasons }`, best first.
 * Notices that agree in everything that the rules read share one result object.
 */
export function evaluateEligibility(notice, profile, ruleSets) {
  if (!ruleSets || !findRuleSet(notice.postedAt, ruleSets)) return UNKNOWN_YEAR_RESULT;
  const noticeRules = findNoticeRules(notice, ruleSets);
  if (!noticeRules) return UNKNOWN_PROGRAM_RESULT;
  const { program, variant, groups, categories, coversAllGroups } = noticeRules;
  const rulesKey = `${program.id} ${variant} ${groups} ${categories.map(({ id }) => id)} ${coversAllGroups}`;
  const resultKey = `${notice.postedAt} ${notice.regionCodes} ${rulesKey}`;
  const results = getResultCache(profile, ruleSets);
  if (!results.has(resultKey)) results.set(resultKey, evaluateNoticeRules(noticeRules, notice, profile ?? {}));
  return results.get(resultKey);
}
