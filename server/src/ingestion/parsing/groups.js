import { APPLICANT_GROUPS } from '@munpae/domain';
import { normalizeField } from './text.js';

// 노부모부양 is absent on purpose: that supply is for the supporting child, not for the elderly parent.
const GROUP_PATTERNS = {
  YOUTH: /청년/,
  NEWLYWED: /신혼/,
  STUDENT: /대학생|기숙사형/,
  ELDERLY: /고령자|주거약자/,
  GENERAL: /일반(공급|계층)/,
  MULTICHILD: /다자녀/,
  LOW_INCOME: /수급자|차상위|저소득/,
};

const PROGRAM_GROUPS = [
  [/행복주택/, ['YOUTH', 'NEWLYWED', 'STUDENT', 'ELDERLY', 'LOW_INCOME']],
  [/통합공공임대|국민임대/, ['YOUTH', 'NEWLYWED', 'ELDERLY', 'GENERAL', 'MULTICHILD', 'LOW_INCOME']],
  [/영구임대|매입임대|전세임대/, ['ELDERLY', 'LOW_INCOME']],
];

/** Returns the applicant groups that labels such as `16A(대학생,청년)` name. */
export function parseGroups(labels) {
  const text = labels.map(normalizeField).join('|').replaceAll(' ', '');
  return APPLICANT_GROUPS.filter((group) => GROUP_PATTERNS[group].test(text));
}

function getProgramGroups({ title, housingType, programName }) {
  if (housingType === 'SECURE_JEONSE') return ['GENERAL'];
  const titleGroups = parseGroups([title]);
  if (titleGroups.length > 0) return titleGroups;
  return PROGRAM_GROUPS.find(([pattern]) => pattern.test(programName))?.[1] ?? ['GENERAL'];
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
