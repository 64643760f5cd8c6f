import { getOrCreate, memoizeByArgument } from '../cache.js';
import { APPLICANT_GROUPS } from '../enums.js';
import { applyDocumentFacts, getDocumentKey } from './documentRules.js';
import { findProgram, getVariant } from './programMatching.js';
import { coversGroup, inferRecruitment } from './recruitment.js';
import { findRuleSet } from './ruleSets.js';

/**
 * @typedef {object} NoticeRules Shared by the notices that agree in all of these.
 * @property {object} ruleSet
 * @property {object} program
 * @property {'STANDARD' | 'RELAXED' | 'NON_STANDARD' | 'RESTRICTED'} variant
 * @property {object[]} categories Those that the notice may recruit, with the rules of its document.
 * @property {('ANNOUNCED' | 'PRESUMED' | 'UNCERTAIN')[]} recruitments One for each of `categories`.
 * @property {boolean} hasListedGroups Whether the notice's groups are known, and not presumed.
 * @property {boolean} coversAllGroups False if the notice may recruit applicants whom no category describes.
 */

const getRulesCache = memoizeByArgument(() => new Map());

/** Without areas, a category of large homes is excluded, unless the programme often has them. */
function restrictByArea(recruitment, { areaUpToM2, areaOverM2 }, { areaMinM2, areaMaxM2 }, { oftenHasLargeHomes }) {
  if (areaMinM2 > areaUpToM2) return 'EXCLUDED';
  if (areaOverM2 === undefined || areaMaxM2 > areaOverM2) return recruitment;
  return areaMaxM2 == null && oftenHasLargeHomes ? 'UNCERTAIN' : 'EXCLUDED';
}

function describesAllGroups(program, categories, groups, listedGroups) {
  if (program.hasUnlistedCategories) return false;
  if (!program.selectsByGroups) return listedGroups.every((group) => APPLICANT_GROUPS.includes(group));
  return [groups, listedGroups, APPLICANT_GROUPS]
    .find(({ length }) => length > 0)
    .every((group) => categories.some((category) => coversGroup(category, group)));
}

function resolveRules(notice, ruleSet) {
  const match = ruleSet && findProgram(notice, ruleSet);
  if (!match) return null;
  const { program } = match;
  const variant = getVariant(notice, match, ruleSet);
  const { groups, recruitments } = inferRecruitment(notice, match, variant);
  program.categories.forEach((category, index) => {
    recruitments[index] = restrictByArea(recruitments[index], category, notice, program);
  });
  const listedGroups = notice.applicantGroups ?? [];
  const documentKey = notice.document ? getDocumentKey(notice) : '';
  const key = `${program.id} ${variant} ${groups} ${listedGroups} ${recruitments} ${documentKey}`;
  return getOrCreate(getRulesCache(ruleSet), key, () => {
    const categories = program.categories.filter((_category, index) => recruitments[index] !== 'EXCLUDED');
    return {
      ruleSet,
      program,
      variant,
      categories: notice.document ? applyDocumentFacts(categories, notice, { ruleSet, variant }) : categories,
      recruitments: recruitments.filter((recruitment) => recruitment !== 'EXCLUDED'),
      hasListedGroups: groups.length > 0,
      coversAllGroups: describesAllGroups(program, categories, groups, listedGroups),
    };
  });
}

/** Returns the date on which applicants are tested: the posting date, or for a rolling programme the application date. */
export function getReferenceDate({ postedAt, applyEnd }, program, today) {
  if (!program.isTestedOnApplication || !(today > postedAt)) return postedAt;
  return applyEnd < today ? applyEnd : today;
}

/** Returns the NoticeRules of a notice, or null when none is known. `today` matters only to rolling programmes. */
export function findNoticeRules(notice, ruleSets, today) {
  const postedRules = resolveRules(notice, findRuleSet(notice.postedAt, ruleSets));
  const date = postedRules && getReferenceDate(notice, postedRules.program, today);
  return !date || date === notice.postedAt ? postedRules : resolveRules(notice, findRuleSet(date, ruleSets));
}
