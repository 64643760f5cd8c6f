import { joinWords } from './text.js';

// `(운영기관 : …)` only names the operator, and `입주자 및 운영기관 모집` is also for residents.
const OPERATOR_RECRUITMENT_PATTERN =
  /(?<!입주자[및·,])운영(기관|예정자|사업자|자)(\d차|추가|재|공개|수시|상시)*(모집|공모|선정공[고모])/;
// 이전기관 supply is for employees, and `일반공급 및 기관공급` or `기관공급 잔여세대` is also for individuals.
const COMPANY_SUPPLY_PATTERN =
  /(?<!이전|(일반|개인|입주자)(공급|모집)?[및·,])(기관공급|기업체기숙사)(?![및·,]|포함|제외|후|잔여)/;

/** Whether a title recruits an operator instead of residents. */
export const isOperatorRecruitment = (title) => OPERATOR_RECRUITMENT_PATTERN.test(joinWords(title));

/** Whether a title supplies homes to companies only. */
export const isCompanySupply = (title) => COMPANY_SUPPLY_PATTERN.test(joinWords(title));

/** Classifies a rental by the source's type name. The title decides only for programmes that have no type. */
export function classifyRental(programName, title) {
  const words = joinWords(programName, title);
  if (words.includes('든든전세')) return 'SECURE_JEONSE';
  if (/신혼희망/.test(programName)) return 'NEWLYWED_HOPE';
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
