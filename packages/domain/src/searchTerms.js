import { disassemble } from 'es-hangul';

const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const FIRST_SYLLABLE_CODE = 0xac00;
const SYLLABLES_PER_INITIAL = 588;
const SYLLABLES_PER_VOWEL = 28;
const SYLLABLE = /[가-힣]/;

/** An initial consonant stands for every syllable that starts with it. */
function toCharacterPattern(character) {
  const index = INITIALS.indexOf(character);
  if (index < 0) return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
  const firstCode = FIRST_SYLLABLE_CODE + index * SYLLABLES_PER_INITIAL;
  return `[${character}${String.fromCharCode(firstCode)}-${String.fromCharCode(firstCode + SYLLABLES_PER_INITIAL - 1)}]`;
}

/** A syllable that is still being typed may lack a vowel or a final (고 for 광), or hold the next initial (곽 for 과거). */
function toPartialSyllablePattern(syllable) {
  const jamo = disassemble(syllable);
  const code = syllable.charCodeAt(0);
  const firstCode = code - ((code - FIRST_SYLLABLE_CODE) % SYLLABLES_PER_VOWEL);
  // Unicode puts the up to three compounds of a vowel directly after it.
  const neighbors = Array.from({ length: 4 * SYLLABLES_PER_VOWEL }, (_, index) =>
    String.fromCharCode(firstCode + index),
  );
  const completions = neighbors.filter((neighbor) => disassemble(neighbor).startsWith(jamo)).join('');
  const shorter = neighbors.slice(0, code - firstCode).find((neighbor) => disassemble(neighbor) === jamo.slice(0, -1));
  return shorter ? `(?:[${completions}]|${shorter}${toCharacterPattern(jamo.slice(-1))})` : `[${completions}]`;
}

/** Returns a global RegExp for one normalised word of a query. */
export function createTermPattern(term) {
  // A keyboard joins consecutive initials such as ㅂㅅ into ㅄ.
  const characters = term.replace(/[ㄱ-ㅎ]/g, (consonant) => disassemble(consonant)).split('');
  const ending = SYLLABLE.test(term.slice(-1)) ? toPartialSyllablePattern(characters.pop()) : '';
  return new RegExp(characters.map(toCharacterPattern).join('') + ending, 'g');
}
