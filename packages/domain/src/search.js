import { disassemble, getChoseong } from 'es-hangul';
import { getOrCreate, memoizeByArgument } from './cache.js';

const IGNORED_CHARACTERS = /[\s\-‐-―−_·ㆍ・.,'’"“”()[\]{}<>「」『』【】\u200b-\u200d\ufeff]/g;
// NFKC would turn standalone (compatibility) jamo into conjoining jamo, so it skips them.
const NON_JAMO_RUNS = /[^\u3131-\u318e]+/g;
const CONSONANT = /[ㄱ-ㅎ]/;
const HANGUL = /[가-힣ㄱ-ㅣ]/;

const normalizeText = (text) =>
  text
    .replace(NON_JAMO_RUNS, (run) => run.normalize('NFKC'))
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '');

/** Caches a conversion of one character; es-hangul is too slow to run over every title. */
function createCharacterMapper(convertCharacter) {
  const cache = new Map();
  const convertHangul = (character) => (HANGUL.test(character) && convertCharacter(character)) || character;
  return (character) => getOrCreate(cache, character, convertHangul);
}

const toJamo = createCharacterMapper(disassemble);
const toInitial = createCharacterMapper(getChoseong);

const getFirstJamo = (character) => toJamo(character)[0];

/**
 * Returns a notice's normalised `text`, and `firstJamo`, which has the first jamo of each of its characters at the same
 * index. Both are computed once per notice.
 */
export const getSearchEntry = memoizeByArgument(({ title, complexName }) => {
  const text = `${normalizeText(title)}\n${normalizeText(complexName ?? '')}`;
  return { text, firstJamo: text.split('').map(getFirstJamo).join('') };
});

function createTermMatcher(term) {
  // A keyboard joins consecutive initials such as ㅂㅅ into ㅄ.
  const characters = term.replace(/[ㄱ-ㅎ]/g, toJamo).split('');
  const termFirstJamo = characters.map(getFirstJamo).join('');
  const lastJamo = toJamo(characters.pop());
  const isInitial = characters.map((character) => CONSONANT.test(character));

  const matchesAt = (text, start) => {
    for (let index = 0; index < characters.length; index += 1) {
      const actual = text[start + index];
      if (actual !== characters[index] && !(isInitial[index] && toInitial(actual) === characters[index])) return false;
    }
    // The last syllable may be half typed: it lacks its final, or holds the next syllable's initial.
    const lastIndex = start + characters.length;
    return (toJamo(text[lastIndex]) + toJamo(text.charAt(lastIndex + 1))).startsWith(lastJamo);
  };

  // Every match agrees in its first jamo, so a native string search finds the few positions worth comparing.
  return ({ text, firstJamo }) => {
    let start = firstJamo.indexOf(termFirstJamo);
    while (start >= 0 && !matchesAt(text, start)) start = firstJamo.indexOf(termFirstJamo, start + 1);
    return start >= 0;
  };
}

/**
 * Returns a predicate that tests whether every word of `query` occurs in a notice's title or complex name.
 * It ignores spacing, letter case, punctuation and Unicode form, and accepts initial consonants.
 */
export function createQueryMatcher(query) {
  const termMatchers = query.split(/\s+/).map(normalizeText).filter(Boolean).map(createTermMatcher);
  if (termMatchers.length === 0) return () => true;
  return (notice) => {
    const entry = getSearchEntry(notice);
    return termMatchers.every((matchesTerm) => matchesTerm(entry));
  };
}
