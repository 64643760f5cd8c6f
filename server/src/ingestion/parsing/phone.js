import { normalizeField } from './text.js';

const SEPARATOR = '[-‐–.) ]{0,3}';
const AREA_CODE_NUMBER = `(02|0[3-6][1-5]|01[016-9]|0[78]0|050\\d)${SEPARATOR}([1-9]\\d{2,3})${SEPARATOR}(\\d{4})`;
const NATIONWIDE_NUMBER = `(1[568]\\d\\d)${SEPARATOR}(\\d{4})`;
const PHONE_PATTERN = new RegExp(`(?<!\\d)(?:${AREA_CODE_NUMBER}|${NATIONWIDE_NUMBER})(?!\\d)`);

/** Returns the first dialable Korean number in a text, hyphenated, or null. */
export function parsePhone(value) {
  const match = normalizeField(value).match(PHONE_PATTERN);
  return match ? match.slice(1).filter(Boolean).join('-') : null;
}
