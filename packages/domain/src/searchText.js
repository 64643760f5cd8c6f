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

const normalizeCharacters = (text) =>
  text
    .replace(NON_JAMO_RUNS, (run) => run.normalize('NFKC'))
    .toLowerCase()
    .replace(ROMAN_NUMERAL_PATTERN, (numeral) => ROMAN_NUMERALS.indexOf(numeral) + 1);

const toUnspacedText = (text) => normalizeCharacters(text).replace(SEPARATORS, '');

function createStartMask(text, placeNames) {
  const spacedText = placeNames.reduce((result, name) => result.replaceAll(name, `${name} `), `${text} `);
  return normalizeCharacters(spacedText)
    .replace(SEPARATORS, ' ')
    .replace(UNSPACED_WORDS, ' $& ')
    .replace(EXCLUDED_START_PATTERN, `.${EXCLUDED_START}`)
    .replace(/ /g, '');
}

/**
 * @typedef {object} SearchText
 * @property {string} text Without spacing, punctuation or letter case.
 * @property {() => string} getStartMask Returns a string as long as `text`, with EXCLUDED_START where a term cannot
 *   start, as 양주 in 분양주택 or in 남양주. Only a text that contains a term needs it.
 */

/**
 * @param {?string[]} fields No term matches across two of them.
 * @param {() => string[]} listPlaceNames Each name ends a word wherever it occurs, as 화성 does in 화성동탄.
 * @returns {SearchText}
 */
export function createSearchText(fields, listPlaceNames) {
  const text = fields.join(' | ');
  let startMask;
  return { text: toUnspacedText(text), getStartMask: () => (startMask ??= createStartMask(text, listPlaceNames())) };
}

/** Returns a predicate on a SearchText for one result of `splitQuery`. */
export function createTermMatcher(term) {
  const pattern = createTermPattern(term);
  return ({ text, getStartMask }) => {
    pattern.lastIndex = 0;
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      if (term.length === 1 || getStartMask()[match.index] !== EXCLUDED_START) return true;
      pattern.lastIndex = match.index + 1;
    }
    return false;
  };
}

export const splitQuery = (query) => query.split(/\s+/).map(toUnspacedText).filter(Boolean);
