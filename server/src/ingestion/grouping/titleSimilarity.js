// Sibling notices differ in a place, a number or an applicant group. Revisions differ in standard terms and typos.
const STANDARD_TERMS = [
  ...['통합공공임대', '신혼희망타운', '행복주택', '국민임대', '영구임대', '공공임대', '매입임대', '공공분양'],
  ...['입주자격완화', '예비입주자', '자격완화', '동호지정', '잔여물량', '잔여세대', '모집공고'],
  ...['입주자', '선착순', '선계약', '후검증', '아파트', '주택', '예비', '모집', '공고'],
  ...['접수', '기간', '일정', '연장', '변경', '정정'],
];
const MIN_MISSPELLED_TERM_LENGTH = 3;

/** Returns patterns of `term` with one syllable replaced, swapped with the next, or (in a long term) left out. */
const listTypoPatterns = (term) =>
  [...term].flatMap((syllable, index) => {
    const [prefix, suffix] = [term.slice(0, index), term.slice(index + 1)];
    const omission = term.length > MIN_MISSPELLED_TERM_LENGTH ? [prefix + suffix] : [];
    return [`${prefix}[가-힣]${suffix}`, prefix + suffix.slice(0, 1) + syllable + suffix.slice(1), ...omission];
  });

const TERM_PATTERN = new RegExp(STANDARD_TERMS.join('|'), 'g');
const TYPO_PATTERNS = STANDARD_TERMS.filter(({ length }) => length >= MIN_MISSPELLED_TERM_LENGTH).flatMap((term) =>
  listTypoPatterns(term).map((pattern) => ({ term, pattern: new RegExp(`(?!${term})${pattern}`) })),
);
// `2호` alone can number a building.
const UNIT_COUNT_PATTERN = /(?<=(?:물량|세대)\(?)\d+(?:호|세대)|총?\d+세대|총\d+호/g;
const REVISION_NOTE_PATTERN = /[[(][^[\]()]*(?:변경|정정|수정|연장|연기|단축)[\])]/g;
const REVISION_TERMS = [
  '정정',
  '수정',
  '변경',
  '연장',
  '연기',
  '단축',
  '취소',
  '철회',
  '중단',
  '중지',
  '보류',
  '재공고',
];
const DATE_PATTERN = /(?:공고일:?)?(?:20)?\d\d\.\d\d?\.\d\d?/g;
const PUNCTUATION_PATTERN = /(?<!\d)[^\p{L}\d]|[^\p{L}\d](?!\d)/gu;

const getDistinctiveText = (title) =>
  title
    .replace(REVISION_NOTE_PATTERN, '')
    .replace(UNIT_COUNT_PATTERN, '')
    .replace(PUNCTUATION_PATTERN, '')
    .replace(TERM_PATTERN, '');

/** Returns the distinctive text of `title`, and of each reading in which one misspelled standard term is repaired. */
const listDistinctiveTexts = (title) =>
  [...new Set([title, ...TYPO_PATTERNS.map(({ term, pattern }) => title.replace(pattern, term))])].map(
    getDistinctiveText,
  );

/** Returns what remains of both texts without their common prefix and suffix. */
function getDifference(first, second) {
  const maxLength = Math.min(first.length, second.length);
  let prefixLength = 0;
  let suffixLength = 0;
  while (prefixLength < maxLength && first[prefixLength] === second[prefixLength]) prefixLength += 1;
  while (prefixLength + suffixLength < maxLength && first.at(-1 - suffixLength) === second.at(-1 - suffixLength)) {
    suffixLength += 1;
  }
  return [first, second].map((text) => text.slice(prefixLength, text.length - suffixLength));
}

const differsByOneHangul = (first, second) =>
  getDifference(first, second).every((text) => /^\p{sc=Hangul}?$/u.test(text));

function isSubsequence(shorter, longer) {
  let matchCount = 0;
  for (const item of longer) if (item === shorter[matchCount]) matchCount += 1;
  return matchCount === shorter.length;
}

// A number or a Latin word is one token, so `A1` is not a part of `A14`, nor `I` of `II`.
const listTokens = (text) => text.match(/\d+|[A-Za-z]+|./g) ?? [];

export const addsRevisionTerm = (earlierTitle, laterTitle) =>
  REVISION_TERMS.some((term) => laterTitle.includes(term) && !earlierTitle.includes(term));

export const removeDates = (title) => title.replace(DATE_PATTERN, '');

/** Whether two normalised titles differ only in standard terms, a typo in one, unit counts and punctuation. */
export function areTitlesEquivalent(first, second) {
  const [firstTexts, secondTexts] = [first, second].map(listDistinctiveTexts);
  // Repairing both titles could turn two different names into the same term.
  return firstTexts.includes(secondTexts[0]) || secondTexts.includes(firstTexts[0]);
}

/** Whether two normalised titles differ in one jamo. That can be a typo, or another place: 청주 and 충주. */
export const differsByOneJamo = (...titles) =>
  [titles, titles.map(getDistinctiveText)].some((texts) =>
    differsByOneHangul(...texts.map((text) => text.normalize('NFD'))),
  );

/** Whether one normalised title only adds text to the other or changes one syllable, standard terms aside. */
export function areTitlesSimilar(...titles) {
  const [shorter, longer] = titles.map(getDistinctiveText).sort((first, second) => first.length - second.length);
  return differsByOneHangul(shorter, longer) || isSubsequence(listTokens(shorter), listTokens(longer));
}
