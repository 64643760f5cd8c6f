import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DocumentError } from './documentError.js';

export const DOCUMENT_LIMITS = { maxByteCount: 30 * 2 ** 20, maxPageCount: 300, maxMemoryMb: 300, timeoutMs: 120_000 };

const PROCESS_PATH = fileURLToPath(new URL('extractionProcess.js', import.meta.url));
// PDF readers look this far from each end of a file for its markers.
const MARKER_RANGE_BYTES = 1024;
// From extractionProcess.js and from V8. A shutdown's SIGINT or SIGTERM says nothing about the file.
const MEMORY_SIGNALS = ['SIGKILL', 'SIGABRT', 'SIGTRAP'];

/** Throws a DocumentError if `byteCount` is over the limit. */
export function checkFileSize(byteCount, { maxByteCount } = DOCUMENT_LIMITS) {
  if (byteCount > maxByteCount) throw new DocumentError('TOO_LARGE', `the file exceeds ${maxByteCount} bytes`);
}

function checkFormat(bytes) {
  const head = bytes.subarray(0, MARKER_RANGE_BYTES).toString('latin1');
  if (!head.includes('%PDF-')) {
    if (/<(!doctype|html|head|body|script|meta)/i.test(head))
      throw new DocumentError('HTML_PAGE', 'the file is a web page, not a PDF');
    throw new DocumentError('NOT_PDF', 'the file does not start with %PDF-');
  }
  if (!bytes.subarray(-MARKER_RANGE_BYTES).includes('%%EOF'))
    throw new DocumentError('TRUNCATED', 'the file does not end with %%EOF');
}

function toProcessError(error, { timeoutMs, maxMemoryMb }) {
  if (error.name === 'AbortError') return error;
  if (error.killed) return new DocumentError('TIMEOUT', `parsing took more than ${timeoutMs} ms`);
  const isOutOfMemory = MEMORY_SIGNALS.includes(error.signal);
  return isOutOfMemory ? new DocumentError('OUT_OF_MEMORY', `parsing needed more than ${maxMemoryMb} MB`) : error;
}

/** Returns Node's arguments for the process that parses a PDF on its standard input. */
export const listProcessArguments = (limits = DOCUMENT_LIMITS) => [PROCESS_PATH, JSON.stringify(limits)];

/**
 * Reads a PDF in a child process. Rejects with a DocumentError if the file is refused.
 *
 * @param {Buffer} bytes
 * @param options `signal`, and `limits` that override DOCUMENT_LIMITS
 * @returns {Promise<import('./reading/readDocument.js').Extraction>}
 */
export async function extractDocument(bytes, { signal, limits: overrides } = {}) {
  const limits = { ...DOCUMENT_LIMITS, ...overrides };
  checkFileSize(bytes.length, limits);
  checkFormat(bytes);
  // The file is untrusted, so its parser gets no credentials.
  const options = { env: {}, signal, timeout: limits.timeoutMs, killSignal: 'SIGKILL', maxBuffer: Infinity };
  const execution = promisify(execFile)(process.execPath, listProcessArguments(limits), options);
  // The pipe breaks if the process is killed, which `execution` reports.
  execution.child.stdin.on('error', () => {}).end(bytes);
  const { stdout } = await execution.catch((error) => Promise.reject(toProcessError(error, limits)));
  const { extraction, refusal } = JSON.parse(stdout.slice(stdout.lastIndexOf('\n') + 1));
  if (refusal) throw new DocumentError(refusal.code, refusal.message);
  return extraction;
}
