import { normalizeField } from './text.js';

const joinWords = (...values) => values.map(normalizeField).join('|').replaceAll(' ', '');

/** Whether a title recruits an operator instead of residents. `(운영기관 : …)` only names the operator. */
export const isOperatorRecruitment = (title) =>
  /운영(기관|예정자|사업자|자)(추가|재|공개|수시|상시)?(모집|공모)/.test(joinWords(title));

/** Classifies a rental by the source's type name. The title decides only for programmes that have no type. */
export function classifyRental(programName, title) {
  const words = joinWords(programName, title);
  if (words.includes('든든전세')) return 'SECURE_JEONSE';
  if (/행복주택/.test(programName)) return words.includes('신혼희망') ? 'NEWLYWED_HOPE' : 'HAPPY';
  return /국민임대/.test(programName) ? 'NATIONAL_RENTAL' : 'OTHER_RENTAL';
}

/** Classifies a public sale by the source's type name and the title. */
export function classifySale(typeName, title) {
  const words = joinWords(typeName, title);
  if (words.includes('신혼희망')) return 'NEWLYWED_HOPE';
  if (words.includes('오피스텔')) return 'OFFICETEL';
  return /도시형(생활)?주택/.test(words) ? 'URBAN' : 'PUBLIC_SALE';
}
