import { addImpliedAnswers, deriveDatedFacts } from './applicant.js';
import { getOrCreate, memoizeByArgument } from '../cache.js';
import { findNoticeRules, findRuleSet, isCategoryAnnounced } from './noticeRules.js';
import { PROFILE_QUESTIONS } from './profileQuestions.js';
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
  (first.isMember === false ? 0 : countUnmet(first.reasons) - countUnmet(second.reasons));

function evaluateNoticeRules({ ruleSet, groups, categories, coversAllGroups, variant }, applicant, regionCodes) {
  const isStandard = variant === 'STANDARD';
  const context = { applicant, regionCodes, ruleSet, isStandard };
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

const hasResidenceRule = (rules) =>
  rules.some((rule) => rule.kind === 'RESIDENCE' || hasResidenceRule(rule.rules ?? []));

/** Returns `evaluate(notice, noticeRules)`, which computes one result for each distinct input of the rules. */
function createEvaluator(profile) {
  const answers = addImpliedAnswers(profile);
  const applicantsByDate = new Map();
  const applicantsByFacts = new Map();
  const cachesByRules = new Map();

  function createApplicant(postedAt) {
    const facts = deriveDatedFacts(profile, postedAt);
    return getOrCreate(applicantsByFacts, JSON.stringify(facts), () => ({ ...answers, ...facts }));
  }

  const createResultCache = ({ categories }) => ({
    readsRegion: categories.some(({ membershipRules, rules }) => hasResidenceRule([...membershipRules, ...rules])),
    resultsByApplicant: new Map(),
  });

  return (notice, noticeRules) => {
    const applicant = getOrCreate(applicantsByDate, notice.postedAt, () => createApplicant(notice.postedAt));
    const { readsRegion, resultsByApplicant } = getOrCreate(cachesByRules, noticeRules, () =>
      createResultCache(noticeRules),
    );
    const regionCodes = (readsRegion && notice.regionCodes) || [];
    const resultsByRegion = getOrCreate(resultsByApplicant, applicant, () => new Map());
    return getOrCreate(resultsByRegion, regionCodes.join(), () =>
      evaluateNoticeRules(noticeRules, applicant, regionCodes),
    );
  };
}

// A device has one profile, so only the latest one's results are kept.
let latestEvaluator = null;

// Comparing answers, not identity, keeps the results right for a profile that was edited in place.
const hasSameAnswers = (first, second) =>
  PROFILE_QUESTIONS.every(({ field, type }) =>
    type === 'DATE_LIST' ? first[field]?.join() === second[field]?.join() : first[field] === second[field],
  );

function getEvaluator(profile) {
  if (!latestEvaluator || !hasSameAnswers(latestEvaluator.profile, profile)) {
    const snapshot = { ...profile, childBirthDates: profile.childBirthDates?.slice() };
    latestEvaluator = { profile: snapshot, evaluate: createEvaluator(snapshot) };
  }
  return latestEvaluator.evaluate;
}

/**
 * Evaluates a profile against the standard rules of a notice on its posting date.
 * Returns `{ eligibilityStatus, reasons, categories }`: the best result among the notice's supply categories, its
 * reasons, and each category's `{ category, eligibilityStatus, isMember, reasons }`, best first.
 * Notices that agree in everything that the rules read share one result object.
 */
export function evaluateEligibility(notice, profile, ruleSets) {
  const noticeRules = findNoticeRules(notice, ruleSets ?? []);
  if (noticeRules) return getEvaluator(profile ?? {})(notice, noticeRules);
  return findRuleSet(notice.postedAt, ruleSets ?? []) ? UNKNOWN_PROGRAM_RESULT : UNKNOWN_YEAR_RESULT;
}

/** Returns the applicant groups of the categories that describe the applicant in an eligibility result, best first. */
export const listApplicantGroups = memoizeByArgument(({ categories }) => [
  ...new Set(categories.flatMap(({ category, isMember }) => (isMember ? (category.applicantGroups ?? []) : []))),
]);
