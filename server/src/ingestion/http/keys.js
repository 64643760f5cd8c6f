import { unescape } from 'node:querystring';

// Shorter values would match ordinary text.
const MIN_REDACTED_LENGTH = 8;

/** Returns the key without percent-encoding or surrounding whitespace. data.go.kr issues keys in both forms. */
export const normalizeKey = (key) => unescape((key ?? '').trim());

/** Removes the key from a response that echoes its request. */
export const redactKey = (text, key) =>
  key.length < MIN_REDACTED_LENGTH ? text : text.replaceAll(key, '').replaceAll(encodeURIComponent(key), '');
