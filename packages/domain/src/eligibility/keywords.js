const patternsByKeywords = new WeakMap();

const escapeCharacter = (character) => character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');

/** Whether `text` contains one of `keywords`, however it is spaced. An absent or empty list matches nothing. */
export function includesKeyword(text, keywords) {
  if (!keywords?.length) return false;
  let pattern = patternsByKeywords.get(keywords);
  if (!pattern) {
    pattern = new RegExp(keywords.map((keyword) => [...keyword].map(escapeCharacter).join('\\s*')).join('|'));
    patternsByKeywords.set(keywords, pattern);
  }
  return pattern.test(text);
}
