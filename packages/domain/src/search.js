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

/** Applies a per-character conversion with a cache; es-hangul is too slow to run over every title. */
function createCharacterMapper(convertCharacter) {
  const cache = new Map();
  return (text) => {
    let result = '';
    for (const character of text) {
      let converted = cache.get(character);
      if (converted === undefined) {
        converted = HANGUL.test(character) ? convertCharacter(character) || character : character;
        cache.set(character, converted);
      }
      result += converted;
    }
    return result;
  };
}

const toJamo = createCharacterMapper(disassemble);
const toInitials = createCharacterMapper(getChoseong);

const searchTextCache = new WeakMap();

function getSearchText(notice) {
  let text = searchTextCache.get(notice);
  if (text === undefined) {
    text = `${normalizeText(notice.title)}\n${normalizeText(notice.complexName ?? '')}`;
    searchTextCache.set(notice, text);
  }
  return text;
}

function createTermMatcher(term) {
  // A keyboard joins consecutive initials such as ㅂㅅ into ㅄ.
  const characters = term.replace(/[ㄱ-ㅎ]/g, toJamo).split('');
  const lastJamo = toJamo(characters.pop());
  const isInitial = characters.map((character) => CONSONANT.test(character));

  const matchesAt = (text, start) => {
    for (let index = 0; index < characters.length; index += 1) {
      const actual = text[start + index];
      if (actual !== characters[index] && !(isInitial[index] && toInitials(actual) === characters[index])) return false;
    }
    // The last syllable may be half typed: it lacks its final, or holds the next syllable's initial.
    const lastIndex = start + characters.length;
    return toJamo(text.slice(lastIndex, lastIndex + 2)).startsWith(lastJamo);
  };

  return (text) => {
    for (let start = 0; start < text.length - characters.length; start += 1) {
      if (matchesAt(text, start)) return true;
    }
    return false;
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
    const text = getSearchText(notice);
    return termMatchers.every((matchesTerm) => matchesTerm(text));
  };
}
