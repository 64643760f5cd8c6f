import { memoizeByArgument } from '../cache.js';

const escapeCharacter = (character) => character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');

const getPattern = memoizeByArgument(
  (keywords) => new RegExp(keywords.map((keyword) => [...keyword].map(escapeCharacter).join('\\s*')).join('|')),
);

/** Whether `text` contains one of `keywords`, however it is spaced. An absent or empty list matches nothing. */
export function includesKeyword(text, keywords) {
  if (!keywords?.length) return false;
  return getPattern(keywords).test(text);
}
