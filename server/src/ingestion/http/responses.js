import { XMLParser } from 'fast-xml-parser';
import { SourceError } from './sourceError.js';

const RETRYABLE = { isRetryable: true };

const RESULT_CODE_ERRORS = new Map([
  // apis.data.go.kr. Code 5 lasts longer than any retry delay, so it waits for the next run.
  [5, ['UNAVAILABLE', 'the gateway could not reach the agency']],
  [10, ['FORMAT', 'a request parameter was rejected']],
  [11, ['FORMAT', 'a required request parameter is missing']],
  [12, ['FORMAT', 'the service does not exist']],
  [20, ['AUTH', 'access was denied']],
  [21, ['AUTH', 'the key is suspended']],
  [22, ['QUOTA', 'the daily quota is exhausted']],
  [23, ['UNAVAILABLE', 'the request rate is too high', RETRYABLE]],
  [29, ['AUTH', 'the server address is blocked']],
  [30, ['AUTH', 'the key is unknown or not approved for this dataset']],
  [31, ['AUTH', 'the key has expired']],
  [32, ['AUTH', 'the server address is not registered']],
  [33, ['AUTH', 'the call must be signed']],
  // api.odcloud.kr
  [-2, ['FORMAT', 'a request parameter was rejected']],
  [-3, ['FORMAT', 'the service does not exist']],
  [-4, ['AUTH', 'the key is unknown']],
  [-9, ['FORMAT', 'the service is retired']],
  [-10, ['QUOTA', 'the daily quota is exhausted']],
  [-401, ['AUTH', 'the key is unknown or not approved for this dataset']],
]);

// The gateway's plain-text bodies, as the result code with the same meaning.
const PLAIN_TEXT_CODES = new Map([
  ['Unauthorized', 30],
  ['Forbidden', 30],
  ['API not found', 12],
  ['API token quota exceeded', 22],
  ['API rate limit exceeded', 23],
]);

const xmlParser = new XMLParser({ parseTagValue: false });

/** Returns the error for a result code of either gateway, with or without its leading zero. */
export function createResultCodeError(resultCode) {
  const code = /^-?\d{1,3}$/.test(resultCode) ? resultCode : 'unknown';
  const [kind, reason, options] = RESULT_CODE_ERRORS.get(Number(code)) ?? ['UNAVAILABLE', 'provider error', RETRYABLE];
  return new SourceError(kind, `${reason} (code ${code})`, options);
}

export function assertSuccessStatus(status) {
  if (status === 200) return;
  if (status === 401 || status === 403) throw new SourceError('AUTH', `access was denied (HTTP ${status})`);
  const isRetryable = status >= 500 || status === 408 || status === 429;
  throw new SourceError('UNAVAILABLE', `unexpected status HTTP ${status}`, { isRetryable });
}

/** Returns the error for a website's page that is not the requested one. A retry would add to a congestion. */
export const createUnknownPageError = () =>
  new SourceError('UNAVAILABLE', 'received an error page, a waiting room or an unknown layout');

function parseDocument(text) {
  try {
    return text.startsWith('<') ? xmlParser.parse(text) : JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the document of a JSON API's response. Errors arrive as JSON, XML, plain text or HTML, with any status. */
export function readApiDocument({ status, text }) {
  const body = text.trim();
  if (PLAIN_TEXT_CODES.has(body)) throw new SourceError(...RESULT_CODE_ERRORS.get(PLAIN_TEXT_CODES.get(body)));

  const document = parseDocument(body);
  const gatewayHeader = document?.OpenAPI_ServiceResponse?.cmmMsgHeader;
  if (gatewayHeader) throw createResultCodeError(gatewayHeader.returnReasonCode);
  if (document?.code < 0) throw createResultCodeError(document.code);
  assertSuccessStatus(status);

  if (/^[[{]/.test(body)) {
    if (document) return document;
    throw new SourceError('FORMAT', 'the JSON response is truncated or malformed', RETRYABLE);
  }
  if (document?.response?.header) return document;
  throw new SourceError('UNAVAILABLE', 'received an error or maintenance page instead of data', RETRYABLE);
}
