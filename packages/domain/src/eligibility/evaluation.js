import { getOrCreate, memoizeByArgument } from '../cache.js';
import { listTraits } from '../traits.js';
import { createNoticeReason, evaluateCategories } from './categoryEvaluation.js';
import { createContextGetter } from './contexts.js';
import { findNoticeRules, getReferenceDate } from './noticeRules.js';
import { evaluateRule } from './ruleEvaluation.js';
import { findRuleSet, listReadableRuleSets } from './ruleSets.js';
import { listScores } from './selection.js';

const NO_LOCATION = {};
const NO_RULE_SETS = [];

const createReviewResult = (cause) => ({
  eligibilityStatus: 'NEEDS_REVIEW',
  categories: [],
  reasons: [createNoticeReason(cause)],
  missingFields: [],
  bonusChildCount: 0,
});

const UNKNOWN_YEAR_RESULT = createReviewResult('UNKNOWN_YEAR');
const UNKNOWN_PROGRAM_RESULT = createReviewResult('UNKNOWN_PROGRAM');

const getRuleGetters = memoizeByArgument(() => new Map());

const hasResidenceRule = (rules) =>
  rules.some((rule) => rule.kind === 'RESIDENCE' || hasResidenceRule(rule.rules ?? []));

const readsLocation = memoizeByArgument(({ categories }) =>
  categories.some(({ membershipRules, rules }) => hasResidenceRule(membershipRules) || hasResidenceRule(rules)),
);

/**
 * Returns the functions of a notice that depend on `profile`. Their results are cached by notice object, and notices
 * that agree in everything that the rules read share one result.
 */
export function createEligibilityEvaluator(profile, ruleSets, today) {
  const getContext = createContextGetter(profile);
  // The rules of a notice do not depend on the profile, so they survive a new answer.
  const getRules = getOrCreate(getRuleGetters(ruleSets), today, () =>
    memoizeByArgument((notice) => findNoticeRules(notice, ruleSets, today)),
  );

  function getNoticeContext(notice, location = notice) {
    const { program, ruleSet } = getRules(notice);
    return getContext(getReferenceDate(notice, program, today), ruleSet, location);
  }

  /** Returns the EligibilityResult. */
  const getResult = memoizeByArgument((notice) => {
    const noticeRules = getRules(notice);
    if (!noticeRules) return findRuleSet(notice.postedAt, ruleSets) ? UNKNOWN_PROGRAM_RESULT : UNKNOWN_YEAR_RESULT;
    const context = getNoticeContext(notice, readsLocation(noticeRules) ? notice : NO_LOCATION);
    return getOrCreate(context.results, noticeRules, () => evaluateCategories(noticeRules, context));
  });

  /** Returns the applicant's Scores. A non-standard or rolling notice sets its own order, so it has none. */
  const getScores = memoizeByArgument((notice) => {
    const noticeRules = getRules(notice);
    const { isMember, eligibilityStatus, category } = getResult(notice).ownResult ?? {};
    if (!isMember || eligibilityStatus === 'LIKELY_INELIGIBLE' || noticeRules.variant !== 'STANDARD') return [];
    if (listTraits(notice).includes('ROLLING')) return [];
    return listScores(notice, noticeRules, category, getNoticeContext(notice));
  });

  /** Returns `{ id, label }` of each usual document of the notice's programme and the applicant's category. */
  const getDocuments = memoizeByArgument((notice) => {
    const noticeRules = getRules(notice);
    const { documents = [] } = noticeRules?.ruleSet ?? listReadableRuleSets(ruleSets)[0] ?? {};
    if (!noticeRules) return documents.filter(({ isCommon, rule }) => isCommon && !rule);
    const { isMember, category } = getResult(notice).ownResult ?? {};
    const ids = [...(noticeRules.program.documentIds ?? []), ...((isMember && category.documentIds) || [])];
    const context = getNoticeContext(notice);
    return documents
      .filter(({ id, isCommon }) => ids.includes(id) || (isCommon && !noticeRules.program.omitsCommonDocuments))
      .filter(({ rule }) => !rule || evaluateRule(rule, context).outcome === 'PASS');
  });

  return { getRules, getResult, getScores, getDocuments };
}

// A device has one profile, so only the latest evaluator is kept.
let latest = null;

/** Returns an evaluator that calls with equal answers share, also if `profile` was edited in place. */
export function getEligibilityEvaluator(profile, ruleSets, today) {
  const key = JSON.stringify([profile ?? {}, today]);
  if (latest?.key !== key || latest.ruleSets !== ruleSets) {
    const [answers] = JSON.parse(key);
    latest = { key, ruleSets, evaluator: createEligibilityEvaluator(answers, ruleSets ?? NO_RULE_SETS, today) };
  }
  return latest.evaluator;
}

/** Returns the EligibilityResult of a profile on a notice. `today` matters only to rolling programmes. */
export const evaluateEligibility = (notice, profile, ruleSets, today) =>
  getEligibilityEvaluator(profile, ruleSets, today).getResult(notice);

/** Returns the applicant groups of the categories that describe the applicant in an EligibilityResult, best first. */
export const listApplicantGroups = memoizeByArgument(({ categories }) => [
  ...new Set(categories.flatMap(({ category, isMember }) => (isMember ? (category.applicantGroups ?? []) : []))),
]);

/** Returns the area in m² that every home exceeds for which an EligibilityResult is LIKELY_ELIGIBLE, or 0. */
export function getEligibleAreaBound({ categories }) {
  const boundsM2 = categories
    .filter(({ eligibilityStatus }) => eligibilityStatus === 'LIKELY_ELIGIBLE')
    .map(({ category }) => category.areaOverM2 ?? 0);
  return boundsM2.length > 0 ? Math.min(...boundsM2) : 0;
}
