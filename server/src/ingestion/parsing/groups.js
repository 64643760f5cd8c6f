import { APPLICANT_GROUPS, getRentalProgram } from '@munpae/domain';
import { joinWords } from './text.js';

// 노부모부양 is absent on purpose: that supply is for the supporting child, not for the elderly parent.
const GROUP_PATTERNS = {
  // LH's unit types contain the misspelling 쳥년.
  YOUTH: /[청쳥]년/,
  NEWLYWED: /신혼|미리내집/,
  STUDENT: /대학생|기숙사형|희망하우징/,
  ELDERLY: /고령자|주거약자|어르신/,
  GENERAL: /일반(공급|계층)/,
  MULTICHILD: /다자녀/,
  LOW_INCOME: /수급자|차상위|저소득/,
};

const ADULT_GROUPS = ['YOUTH', 'NEWLYWED', 'ELDERLY', 'GENERAL', 'MULTICHILD', 'LOW_INCOME'];
const LOW_INCOME_GROUPS = ['ELDERLY', 'GENERAL', 'LOW_INCOME'];

/** The groups that a programme usually recruits, by housing type or rental programme. */
const PROGRAM_GROUPS = {
  HAPPY: ['YOUTH', 'NEWLYWED', 'STUDENT', 'ELDERLY', 'LOW_INCOME'],
  NATIONAL_RENTAL: ADULT_GROUPS,
  INTEGRATED: ADULT_GROUPS,
  PERMANENT: LOW_INCOME_GROUPS,
  PURCHASED: LOW_INCOME_GROUPS,
  JEONSE_LEASE: LOW_INCOME_GROUPS,
  YOUTH_SAFE: ['YOUTH', 'NEWLYWED', 'STUDENT'],
};

// These have a separate programme for each group, such as 청년 매입임대.
const GROUP_PROGRAM_PATTERN = /매입임대|전세임대|기숙사형|미리내집|희망하우징/;
// Purchased homes for one occupation or theme, such as 창업특화주택, set their own conditions.
const THEMED_PATTERN = /특화|창업|예술인/;

/** Returns the applicant groups that labels such as `16A(대학생,청년)` name. */
export function parseGroups(labels) {
  const text = joinWords(...labels);
  return APPLICANT_GROUPS.filter((group) => GROUP_PATTERNS[group].test(text));
}

/** A group in a title limits the notice only if it is part of the programme's name. */
function getProgramGroups({ title, housingType, programName }) {
  const program = getRentalProgram({ title, housingType, programName }) ?? housingType;
  const titleGroups = parseGroups([title]);
  const isGroupProgram =
    housingType === 'OTHER_RENTAL' && program !== 'YOUTH_SAFE' && GROUP_PROGRAM_PATTERN.test(`${programName} ${title}`);
  if (isGroupProgram && titleGroups.length === 0 && THEMED_PATTERN.test(title)) return [];
  if (!isGroupProgram || titleGroups.length === 0) return PROGRAM_GROUPS[program] ?? ['GENERAL'];
  // The youth programmes admit students of any age.
  return titleGroups.includes('YOUTH') ? [...titleGroups, 'STUDENT'] : titleGroups;
}

/**
 * Returns who a notice is for: the groups that its unit types or windows name, and those of its title or programme.
 * Only 행복주택 assigns every unit type to groups, so only there can the labels replace the programme's groups.
 * GENERAL alone excludes nobody and hides any special supply, so it is returned as unknown: an empty list.
 */
export function resolveGroups(notice, labels) {
  if (notice.housingType === 'NEWLYWED_HOPE') return ['NEWLYWED'];
  const isExhaustive =
    notice.housingType === 'HAPPY' && labels.length > 0 && labels.every((label) => parseGroups([label]).length > 0);
  const groups = [...parseGroups(labels), ...(isExhaustive ? [] : getProgramGroups(notice))];
  if (groups.every((group) => group === 'GENERAL')) return [];
  return APPLICANT_GROUPS.filter((group) => groups.includes(group));
}
