// Reduces a title to what tells one SH recruitment from another.
import { joinDateParts } from '@munpae/domain';
import { normalizeField, removeSpaces } from '../../parsing/text.js';
import { CHANGE_VERBS } from './changeTitles.js';
import { findProgramName } from './titles.js';

const DATE_PATTERN = /(?<!\d)(?:20)?(\d\d) ?[.년] ?(\d\d?) ?[.월] ?(\d\d?)(?!\d)(?: ?[.일])?(?: ?\(.\))?/g;
const YEAR_PATTERN = /(?<!\d)(?:20)?(\d\d)(?: ?년도?|(?=-\d+ ?차))/;
const ROUND_PATTERN = /제? ?(\d+(?:-\d+)?) ?회?차/;
const HALF_YEAR_PATTERN = /[상하]반기/;
// `2차 연장` counts the changes, not the rounds.
const CHANGE_ORDINAL_PATTERN = /\d+ ?차(?= ?(?:변경|정정|수정|연기|연장))/g;
const SUPPLY_KIND_PATTERN = /잔여 ?세대|추가|예비|(?:우선|특별|일반) ?(?:공급|모집)/g;
const GENERIC_TERMS = [
  '보증금지원형|수요자맞춤형?|도시형생활|토지임대부|공공기숙사|희망하우징|협동조합|사단법인|운영기관|토지지원',
  '행복주택|사회주택|장기전세|청년안심|장기안심|의료안심|(?:국민|영구|매입|전세|공공|재개발)?임대|특화형|도전숙|주택',
  '입주(?:대[기상])?자|재?공고[문일]?|재?모집|재?게시|안내문?|알림|공지|공급|관련|사항|에 따른|잠정|일부',
  '일정|기간|기한|(?:접수|신청|청약|마감|발표)(?:일(?!정))?|인터넷|당첨자|대상자|서류|심사|제출|계약|후속',
  `(?<![가-힣])(?:및|등|의|건|자|SH)(?![가-힣])|${CHANGE_VERBS}`,
];
const GENERIC_PATTERN = new RegExp(GENERIC_TERMS.join('|'), 'g');
const NUMERALS = new Map([
  ['I', '1'],
  ['II', '2'],
]);

/**
 * @typedef {object} TitleIdentity Each value is absent if the title does not give it.
 * @property {string} [date] The first date in the title, usually the recruitment's posting date.
 * @property {string} [year]
 * @property {string} [halfYear]
 * @property {string} [round]
 * @property {string} [programName]
 * @property {string[]} supplyKinds Such as `잔여세대`.
 * @property {string[]} names The remaining words and numbers: districts, complexes, operators, groups and types.
 */

/** @returns {TitleIdentity} */
export function parseTitleIdentity(title) {
  const fullText = normalizeField(title).replace(/장기전세(?:주택)? ?(?:2|II)(?![\d차]| ?순위)/, '장기전세 미리내집');
  const [[, dateYear, month, day] = []] = fullText.matchAll(DATE_PATTERN);
  const text = fullText.replace(DATE_PATTERN, ' ').replace(CHANGE_ORDINAL_PATTERN, ' ');
  const nameText = [YEAR_PATTERN, ROUND_PATTERN, HALF_YEAR_PATTERN, SUPPLY_KIND_PATTERN, GENERIC_PATTERN].reduce(
    (remainder, pattern) => remainder.replace(pattern, ' '),
    text,
  );
  return {
    date: dateYear && joinDateParts(`20${dateYear}`, month, day),
    year: text.match(YEAR_PATTERN)?.[1],
    halfYear: text.match(HALF_YEAR_PATTERN)?.[0],
    round: text.replace(YEAR_PATTERN, ' ').match(ROUND_PATTERN)?.[1],
    programName: findProgramName(title),
    supplyKinds: (text.match(SUPPLY_KIND_PATTERN) ?? []).map(removeSpaces),
    names: (nameText.match(/[가-힣]+|[A-Za-z]+|\d+/g) ?? []).map((name) => NUMERALS.get(name) ?? name),
  };
}
