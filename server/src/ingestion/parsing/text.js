const INVISIBLE_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cf}]/gu;
const EMPTY_VALUE_PATTERN = /^(-*|null)$/i;

/** Removes control and zero-width characters and lone surrogates. PostgreSQL's JSON types reject some of them. */
export const sanitizeString = (text) => text.toWellFormed().replace(INVISIBLE_PATTERN, '').normalize('NFC');

/** Returns a field as one trimmed line, or null when it is empty, a dash or not a scalar. */
export function parseText(value) {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  const text = sanitizeString(String(value)).replace(/\s+/g, ' ').trim();
  return EMPTY_VALUE_PATTERN.test(text) ? null : text;
}

/** Returns a field for pattern matching: full-width digits and signs become ASCII, and a missing value ''. */
export const normalizeField = (value) => parseText(value)?.normalize('NFKC') ?? '';

export const removeSpaces = (text) => text.replaceAll(' ', '');

/** Returns normalised fields without spaces, joined so that no word matches across two of them. */
export const joinWords = (...values) => removeSpaces(values.map(normalizeField).join('|'));

/** Cuts text between words, so that no date or amount loses digits. */
export const truncateText = (text, maxLength) =>
  text.length <= maxLength
    ? text
    : `${text
        .slice(0, maxLength)
        .replace(/\s+\S*$/, '')
        .toWellFormed()}…`;

/** Returns an identifier as a string with its leading zeros, or null if it is unusable in a notice id. */
export function parseIdentifier(value) {
  const text = normalizeField(value);
  return /^[\w-]{1,32}$/.test(text) ? text : null;
}

/** Returns a type code with `length` digits. A code that arrives as a JSON number has lost its leading zeros. */
export const parseCode = (value, length) => normalizeField(value).padStart(length, '0');

/** Replaces each remark in parentheses. Matching an unclosed one too keeps the time linear. */
export const replaceRemarks = (text, replacement) =>
  text.replace(/\([^)]*\)?/g, (remark) => (remark.endsWith(')') ? replacement : remark));
