import { memoizeByArgument } from '../cache.js';
import { FINAL_WINDOW_ID, getClosingTimestamp, hasDeadlinePassed, listDeadlines } from '../deadlines.js';
import { getEligibilityEvaluator } from './evaluation.js';
import { includesKeyword } from './keywords.js';
import { coversGroup } from './recruitment.js';

// The notice's groups can be incomplete, so every category of the programme takes part.
const removeGroups = memoizeByArgument((notice) => ({ ...notice, applicantGroups: [] }));

// A label such as "신혼부부 특별공급" names its own category; a bare "특별공급" is shared by every special category.
function findWindowCategories({ label, applicantGroups }, results) {
  const predicates = [
    (category) => includesKeyword(label ?? '', category.windowKeywords),
    (category) => includesKeyword(label ?? '', category.sharedWindowKeywords),
    (category) => category.applicantGroups?.some((group) => applicantGroups.includes(group)),
  ];
  const matches = predicates.map((predicate) => results.filter(({ category }) => predicate(category)));
  return matches.find((categories) => categories.length > 0) ?? [];
}

/** Returns whether a window is the applicant's, or null when the profile does not tell. */
function isOwnWindow(deadline, results, variant) {
  const categories = findWindowCategories(deadline, results);
  const ownCategories = categories.filter(({ isMember }) => isMember);
  if (ownCategories.length > 0) {
    const isEligibleOnlyElsewhere =
      results[0].eligibilityStatus === 'LIKELY_ELIGIBLE' &&
      ownCategories.every(({ eligibilityStatus }) => eligibilityStatus === 'LIKELY_INELIGIBLE');
    return isEligibleOnlyElsewhere ? null : true;
  }
  const isFullyDescribed =
    categories.length > 0 &&
    deadline.applicantGroups.every((group) => results.some(({ category }) => coversGroup(category, group)));
  const isRuledOut = variant === 'STANDARD' && categories.every(({ isMember }) => isMember === false);
  return isFullyDescribed && isRuledOut ? false : null;
}

/**
 * Returns the id of the earliest open window of a category that the applicant belongs to, or null.
 * It never skips an earlier window that could be theirs, so amounts, which are estimates, can only prevent a suggestion.
 */
export function suggestWindowId(notice, profile, ruleSets, now) {
  if (!notice.applicationWindows?.length) return null;
  const evaluator = getEligibilityEvaluator(profile, ruleSets);
  const noticeRules = evaluator.getRules(removeGroups(notice));
  if (!noticeRules) return null;
  const { categories } = evaluator.getResult(removeGroups(notice));
  const candidates = listDeadlines(notice)
    .filter((deadline) => deadline.windowId !== FINAL_WINDOW_ID && !hasDeadlinePassed(deadline, now))
    .filter(
      ({ label, isRestricted }) =>
        !isRestricted && !includesKeyword(label ?? '', noticeRules.ruleSet.invitationWindowKeywords),
    )
    .map((deadline) => ({ ...deadline, isOwn: isOwnWindow(deadline, categories, noticeRules.variant) }))
    .filter(({ isOwn }) => isOwn !== false);
  const closesFirst = (deadline) => getClosingTimestamp(deadline) === getClosingTimestamp(candidates[0]);
  return candidates.find((deadline) => deadline.isOwn && closesFirst(deadline))?.windowId ?? null;
}
