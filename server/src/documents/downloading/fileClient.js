import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';
import { createRobotsCheck } from '../../ingestion/http/robots.js';
import { SourceError } from '../../ingestion/http/sourceError.js';
import { USER_AGENT } from '../../ingestion/http/userAgent.js';
import { resolveDownloadUrl } from '../../ingestion/sources/definitions.js';
import { DocumentError } from '../documentError.js';
import { checkFileSize, DOCUMENT_LIMITS } from '../extractDocument.js';

// HUG's host often stalls for a minute.
const DOWNLOAD_LIMITS = { requestTimeoutMs: 120_000, requestIntervalMs: 2000, maxRedirectCount: 3 };

/**
 * Returns `downloadFile(source, fileUrl)` for one run, which resolves to a Buffer or rejects with a DocumentError.
 * Every request, after a redirect too, goes to a known host of `source`, and for a file only if robots.txt allows it.
 *
 * @param options.config `config.ingestion`
 */
export function createFileClient({ config, signal, limits: overrides }) {
  const limits = { ...DOCUMENT_LIMITS, ...DOWNLOAD_LIMITS, ...overrides };
  const robotsChecks = new Map();

  async function sendRequest(url) {
    // axios's own timeout does not end a body that keeps trickling.
    const timeoutSignal = AbortSignal.timeout(limits.requestTimeoutMs);
    try {
      return await axios.get(url, {
        headers: { 'User-Agent': USER_AGENT },
        responseType: 'arraybuffer',
        maxContentLength: limits.maxByteCount,
        maxRedirects: 0,
        validateStatus: null,
        signal: AbortSignal.any([timeoutSignal, signal].filter(Boolean)),
      });
    } catch (error) {
      signal?.throwIfAborted();
      if (error.message.startsWith('maxContentLength')) checkFileSize(Infinity, limits);
      const reason = timeoutSignal.aborted ? `no complete response within ${limits.requestTimeoutMs} ms` : error.code;
      throw new DocumentError('UNAVAILABLE', `the request failed (${reason})`);
    }
  }

  async function followRedirects(source, firstUrl, checkUrl) {
    let requestedUrl = firstUrl;
    for (let redirectCount = 0; redirectCount <= limits.maxRedirectCount; redirectCount += 1) {
      const url = resolveDownloadUrl(source, requestedUrl, config);
      if (!url) throw new DocumentError('UNKNOWN_HOST', `${requestedUrl} is not on a document host of ${source}`);
      await checkUrl?.(url);
      const response = await sendRequest(url);
      const { location } = response.headers;
      if (response.status < 300 || response.status >= 400 || !location || !URL.canParse(location, url)) return response;
      requestedUrl = new URL(location, url).href;
    }
    throw new DocumentError('UNAVAILABLE', `more than ${limits.maxRedirectCount} redirects`);
  }

  async function waitForPermission(source, url) {
    async function fetchRules(robotsUrl) {
      const { status, data } = await followRedirects(source, robotsUrl);
      return { status, text: data.toString() };
    }
    if (!robotsChecks.has(source)) robotsChecks.set(source, createRobotsCheck(fetchRules));
    const { isAllowed, crawlDelayMs } = await robotsChecks
      .get(source)(url)
      .catch((error) => {
        throw error instanceof SourceError ? new DocumentError('UNAVAILABLE', error.message) : error;
      });
    if (!isAllowed) throw new DocumentError('DISALLOWED', 'robots.txt disallows the file');
    await sleep(Math.max(crawlDelayMs, config.requestIntervalMs ?? limits.requestIntervalMs), undefined, { signal });
  }

  return async function downloadFile(source, fileUrl) {
    const { status, data } = await followRedirects(source, fileUrl, (url) => waitForPermission(source, url));
    if (status !== 200) throw new DocumentError('UNAVAILABLE', `the host answered HTTP ${status}`);
    return data;
  };
}
