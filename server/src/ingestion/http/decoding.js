import { isAscii, isUtf8 } from 'node:buffer';
import { decodeBuffer, getEncoding } from 'encoding-sniffer';
import { SourceError } from './sourceError.js';

// A single-byte charset decodes any bytes without an error, but cannot hold Korean.
function isDecoded(body, encoding, text) {
  if (encoding === 'UTF-8') return isUtf8(body);
  return /^(EUC-KR|UTF-16)/.test(encoding) ? !text.includes('\ufffd') : isAscii(body);
}

/**
 * Decodes a body by the charset that its byte order mark, `contentType` or markup declares, by default UTF-8.
 * Node's TextDecoder is not used, because its EUC-KR corrupts the syllables that only CP949 has, such as 샾.
 */
export function decodeBody({ status, body, contentType = '' }) {
  const [, transportLayerEncodingLabel] = contentType.match(/charset\s*=\s*["']?([\w-]+)/i) ?? [];
  const options = { transportLayerEncodingLabel, defaultEncoding: 'UTF-8' };
  const text = decodeBuffer(body, options);
  const encoding = getEncoding(body, options);
  // The status of an error page says more than its encoding.
  if (status !== 200 || isDecoded(body, encoding, text)) return text;
  throw new SourceError('FORMAT', `the response does not decode as ${encoding}`);
}
