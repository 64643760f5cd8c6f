import { disassemble, getChoseong } from 'es-hangul';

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
  return (character) => {
    let converted = cache.get(character);
    if (converted === undefined) {
      converted = HANGUL.test(character) ? convertCharacter(character) || character : character;
      cache.set(character, converted);
    }
    return converted;
  };
}

const toJamo = createCharacterMapper(disassemble);
const toInitial = createCharacterMapper(getChoseong);

const searchEntries = new WeakMap();

const getFirstJamo = (character) => toJamo(character)[0];

/**
 * Returns a notice's normalised `text`, and `firstJamo`, which has the first jamo of each of its characters at the same
 * index. Both are computed once per notice.
 */
export function getSearchEntry(notice) {
  if (!searchEntries.has(notice)) {
    const text = `${normalizeText(notice.title)}\n${normalizeText(notice.complexName ?? '')}`;
    searchEntries.set(notice, { text, firstJamo: text.split('').map(getFirstJamo).join('') });
  }
  return searchEntries.get(notice);
}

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
