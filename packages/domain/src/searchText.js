import { createTermPattern } from './searchTerms.js';

const SEPARATORS = /[\s\-‐-―−_·ㆍ・.,'’"“”()[\]{}<>「」『』【】\u200b-\u200d\ufeff]+/g;
// NFKC would turn standalone (compatibility) jamo into conjoining jamo, so it skips them.
const NON_JAMO_RUNS = /[^\u3131-\u318e]+/g;

// NFKC has turned Ⅱ into letters. The lookahead excludes names such as I-PARK and block V-2.
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v'];
const ROMAN_NUMERAL_PATTERN = /\b(?:i{1,3}|i?v)\b(?!-[a-z\d])/g;

// Titles join these words to their neighbours without a space.
const UNSPACED_WORDS = /분양|임대|주택(?!지)|모집|입주자|행복|국민|공공|부부|청년|매입|예비|세대|지역|지구|아파트/g;
// The second syllable of each match: the last of a word, or the start of a place name inside another one.
const EXCLUDED_START_PATTERN = /남양(?=주)|운대(?= ?구)|[가-힣][동서남북](?=구 )|[가-힣]{2}(?= )/g;
const EXCLUDED_START = '\0';

const toSpacedWords = (text) =>
  text
    .replace(NON_JAMO_RUNS, (run) => run.normalize('NFKC'))
    .toLowerCase()
    .replace(ROMAN_NUMERAL_PATTERN, (numeral) => ROMAN_NUMERALS.indexOf(numeral) + 1)
    .replace(SEPARATORS, ' ');

const removeSpaces = (text) => text.replace(/ /g, '');

/**
 * @typedef {object} SearchText Two strings of equal length.
 * @property {string} text Without spacing, punctuation or letter case.
 * @property {string} startMask EXCLUDED_START where a term cannot start, as 양주 in 분양주택 or in 남양주.
 */

/**
 * @param {?string[]} fields No term matches across two of them.
 * @param {string[]} placeNames Each ends a word wherever it occurs, as 화성 does in 화성동탄.
 * @returns {SearchText}
 */
export function createSearchText(fields, placeNames) {
  const text = placeNames.reduce((result, name) => result.replaceAll(name, `${name} `), `${fields.join(' | ')} `);
  const words = toSpacedWords(text).replace(UNSPACED_WORDS, ' $& ');
  return {
    text: removeSpaces(words),
    startMask: removeSpaces(words.replace(EXCLUDED_START_PATTERN, `.${EXCLUDED_START}`)),
  };
}

function createTermMatcher(term) {
  const pattern = createTermPattern(term);
  return ({ text, startMask }) => {
    pattern.lastIndex = 0;
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      if (term.length === 1 || startMask[match.index] !== EXCLUDED_START) return true;
      pattern.lastIndex = match.index + 1;
    }
    return false;
  };
}

/** Returns one predicate on a SearchText for each word of `query`. */
export const createTermMatchers = (query) =>
  query.split(/\s+/).map(toSpacedWords).map(removeSpaces).filter(Boolean).map(createTermMatcher);
