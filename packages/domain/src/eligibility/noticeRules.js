import { APPLICANT_GROUPS } from '../enums.js';
import { listTraits } from '../traits.js';
import { getOrCreate } from '../cache.js';
import { includesKeyword } from './keywords.js';

const FORMAT_VERSION = 1;

const rulesByRuleSet = new WeakMap();

function isMatchingProgram(matcher, notice, text) {
  const { housingType, tenure, excludedTenure, issuers, keywords, excludedKeywords } = matcher;
  return (
    housingType === notice.housingType &&
    (!tenure || tenure === notice.tenure) &&
    (!excludedTenure || excludedTenure !== notice.tenure) &&
    (!issuers || includesKeyword(notice.issuer ?? notice.source ?? '', issuers)) &&
    (!keywords || includesKeyword(text, keywords)) &&
    !includesKeyword(text, excludedKeywords)
  );
}

// A category without `applicantGroups` is open to everyone; one with an empty list is a group that no source reports.
const coversGroup = ({ applicantGroups = APPLICANT_GROUPS }, group) => applicantGroups.includes(group);

/** Whether the notice's `groups` show that it recruits this category. */
export const isCategoryAnnounced = (category, groups) =>
  !category.applicantGroups || groups.some((group) => coversGroup(category, group));

const mayRecruit = (category, groups) =>
  groups.length === 0 || category.applicantGroups?.length === 0 || isCategoryAnnounced(category, groups);

// Ingestion lists a programme's usual groups when the source names none, so that list announces nothing.
const arePresumedGroups = (groups, { presumedGroups = [] }) =>
  groups.length === presumedGroups.length && presumedGroups.every((group) => groups.includes(group));

// Without areas only the stricter category of small units applies.
const matchesArea = ({ areaUpToM2, areaOverM2 }, { areaMinM2, areaMaxM2 }) =>
  !(areaMinM2 > areaUpToM2) && (areaOverM2 === undefined || areaMaxM2 > areaOverM2);

function getVariant(ruleSet, text) {
  if (listTraits({ title: text }).includes('RELAXED')) return 'RELAXED';
  return includesKeyword(text, ruleSet.nonStandardKeywords) ? 'NON_STANDARD' : 'STANDARD';
}

function selectRules({ ruleSet, program, variant }, listedGroups, excludedCategories) {
  const groups = arePresumedGroups(listedGroups, program) ? [] : listedGroups;
  const categories = program.categories.filter(
    (category) => mayRecruit(category, groups) && !excludedCategories.includes(category),
  );
  const coversAllGroups =
    !program.hasUnlistedCategories &&
    (listedGroups.length > 0 ? listedGroups : APPLICANT_GROUPS).every((group) =>
      categories.some((category) => coversGroup(category, group)),
    );
  return { ruleSet, program, variant, groups, categories, coversAllGroups };
}

/** Returns the rule set in force on a posting date. One in a newer format counts as unknown. */
export const findRuleSet = (postedAt, ruleSets) =>
  ruleSets.find(
    ({ formatVersion, effectiveFrom, effectiveUntil }) =>
      formatVersion === FORMAT_VERSION && effectiveFrom <= postedAt && postedAt <= effectiveUntil,
  );

/**
 * Returns the standard rules of a notice's programme on its posting date, or null when none is known.
 * `variant` is STANDARD, RELAXED or NON_STANDARD, and `groups` are those that the notice is known to recruit.
 * `coversAllGroups` is false when it may recruit applicants whom none of `categories` describes.
 */
export function findNoticeRules(notice, ruleSets) {
  const ruleSet = findRuleSet(notice.postedAt, ruleSets);
  const text = `${notice.title ?? ''}|${notice.programName ?? ''}`;
  for (const program of ruleSet?.programs ?? []) {
    const matcher = program.matchers.find((candidate) => isMatchingProgram(candidate, notice, text));
    if (!matcher) continue;
    const listedGroups = notice.applicantGroups?.length ? notice.applicantGroups : (matcher.defaultGroups ?? []);
    const variant = getVariant(ruleSet, text);
    const excludedCategories = program.categories.filter((category) => !matchesArea(category, notice));
    const key = `${program.id} ${variant} ${listedGroups.join()} ${excludedCategories.map(({ id }) => id).join()}`;
    const cachedRules = getOrCreate(rulesByRuleSet, ruleSet, () => new Map());
    return getOrCreate(cachedRules, key, () =>
      selectRules({ ruleSet, program, variant }, listedGroups, excludedCategories),
    );
  }
  return null;
}
