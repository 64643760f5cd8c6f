import { memoizeByArgument } from './cache.js';

/** The programmes that divide the housing type OTHER_RENTAL, in display order. */
export const RENTAL_PROGRAMS = [
  'PERMANENT',
  'INTEGRATED',
  'PURCHASED',
  'JEONSE_LEASE',
  'PUBLIC_RENTAL',
  'LONG_TERM_JEONSE',
  'YOUTH_SAFE',
];

// The first match wins. 미리내집 is 장기전세주택2, except that its 일반주택형 is a 매입임대.
const SPECIFIC_PATTERNS = [
  ['YOUTH_SAFE', /청년안심주택|역세권청년주택/],
  ['INTEGRATED', /통합공공임대/],
  ['PERMANENT', /영구임대/],
  ['PURCHASED', /매입임대|기숙사형청년주택|일반주택형.*미리내집|미리내집.*일반주택형/],
  ['LONG_TERM_JEONSE', /장기전세|미리내집/],
  ['JEONSE_LEASE', /전세임대/],
];

// 공공임대 is also the generic term for every programme above.
const PUBLIC_RENTAL_PATTERN = /공공임대|\d년임대|분양전환/;

const findSpecificProgram = (text) => SPECIFIC_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];

/** Returns the element of RENTAL_PROGRAMS for an OTHER_RENTAL notice, or null. `programName` precedes `title`. */
export const getRentalProgram = memoizeByArgument(({ housingType, programName, title }) => {
  if (housingType !== 'OTHER_RENTAL') return null;
  const texts = [programName, title].map((text) => (text ?? '').replace(/\s/g, ''));
  const program = findSpecificProgram(texts[0]) ?? findSpecificProgram(texts[1]);
  return program ?? (texts.some((text) => PUBLIC_RENTAL_PATTERN.test(text)) ? 'PUBLIC_RENTAL' : null);
});
