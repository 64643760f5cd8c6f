import axios from 'axios';
import axiosRetry from 'axios-retry';
import PQueue from 'p-queue';
import { decodeBody } from './decoding.js';
import { redactKey } from './keys.js';
import { createRobotsCheck } from './robots.js';
import { SourceError } from './sourceError.js';
import { USER_AGENT } from './userAgent.js';

const ROBOTS_DATASET = { name: 'robots.txt' };

const createRateLimiter = (interval) => new PQueue(interval > 0 ? { interval, intervalCap: 1, strict: true } : {});

/** Returns a new error without axios's request configuration, which holds the key. */
function toSourceError(error, { timeoutMs, maxResponseBytes }) {
  if (error instanceof SourceError) return new SourceError(error.kind, error.message, error);
  if (axios.isCancel(error)) {
    return new SourceError('UNAVAILABLE', `no complete response within ${timeoutMs} ms`, { isRetryable: true });
  }
  if (error.message.startsWith('maxContentLength')) {
    return new SourceError('FORMAT', `the response exceeds ${maxResponseBytes} bytes`);
  }
  return new SourceError('UNAVAILABLE', `the connection failed (${error.code})`, { isRetryable: true });
}

function assertMarkupSize(text, { maxMarkupLength, maxTagCount }) {
  if (text.length > maxMarkupLength && !/^\s*[[{]/.test(text)) {
    throw new SourceError('FORMAT', `the page exceeds ${maxMarkupLength} characters`);
  }
  if (text.split('<', maxTagCount + 2).length - 1 > maxTagCount) {
    throw new SourceError('FORMAT', `the page exceeds ${maxTagCount} tags`);
  }
}

const isProviderFault = (error) => error instanceof SourceError || axios.isAxiosError(error);

function createRetryingAxios({ origin, key, limits, signal, logger, beginAttempt }) {
  const instance = axios.create({
    baseURL: origin,
    headers: { 'User-Agent': USER_AGENT },
    responseType: 'arraybuffer',
    maxContentLength: limits.maxResponseBytes,
    // The sources redirect only to error pages and waiting rooms.
    maxRedirects: 0,
    validateStatus: null,
  });

  instance.interceptors.request.use(async (config) => {
    await beginAttempt(config.dataset);
    // axios's own timeout does not end a body that keeps trickling. AbortSignal.any holds its sources
    // weakly, so the configuration keeps timeoutSignal from being garbage collected.
    const timeoutSignal = AbortSignal.timeout(limits.timeoutMs);
    return { ...config, timeoutSignal, signal: AbortSignal.any([timeoutSignal, signal].filter(Boolean)) };
  });

  // Registered before axios-retry, so that it also retries errors reported with HTTP 200.
  instance.interceptors.response.use(({ status, headers, data, config }) => {
    try {
      const text = decodeBody({ status, body: data, contentType: headers['content-type'] });
      assertMarkupSize(text, limits);
      return { data: config.readResponse({ status, text: redactKey(text, key) }) };
    } catch (error) {
      if (error instanceof SourceError) throw Object.assign(error, { config });
      logger?.error({ dataset: config.dataset.name, err: error }, 'Response reader threw');
      throw Object.assign(new SourceError('FORMAT', 'the response is unreadable'), { config });
    }
  });

  axiosRetry(instance, {
    retries: limits.retryCount,
    retryCondition: (error) => !signal?.aborted && toSourceError(error, limits).isRetryable,
    retryDelay: (retryNumber) => limits.retryDelayMs * 2 ** (retryNumber - 1),
  });
  return instance;
}

/**
 * Creates the HTTP client of one source for one run. A dataset is `{ name, dailyQuota?, maxConsecutiveFailures? }`.
 * After a refusal, an exhausted quota or too many consecutive failures it gets no further request.
 */
export function createSourceClient({
  origin,
  keyParameter,
  key = '',
  isWebsite,
  limits,
  signal,
  logger,
  reserveRequest,
}) {
  let rateLimiter = createRateLimiter(limits.requestIntervalMs);
  let requestIntervalMs = limits.requestIntervalMs;
  const failureCounts = new Map();
  const stopErrors = new Map();
  let requestCount = 0;

  const waitForSlot = () => rateLimiter.add(() => {}, { signal });

  async function beginAttempt({ name, dailyQuota }) {
    await waitForSlot();
    signal?.throwIfAborted();
    if (stopErrors.has(name)) throw stopErrors.get(name);
    if (dailyQuota && !(await reserveRequest(name, dailyQuota))) {
      throw new SourceError('QUOTA', `the daily quota of ${dailyQuota} requests is spent`);
    }
    requestCount += 1;
  }

  const instance = createRetryingAxios({ origin, key, limits, signal, logger, beginAttempt });
  const checkRobots = createRobotsCheck(
    async (url) => (await instance.get(url, { dataset: ROBOTS_DATASET, readResponse: (response) => response })).data,
  );

  async function applyRobotsRules(url) {
    const { isAllowed, crawlDelayMs } = await checkRobots(url);
    if (!isAllowed) throw new SourceError('AUTH', 'robots.txt disallows the page');
    if (crawlDelayMs <= requestIntervalMs) return;
    requestIntervalMs = crawlDelayMs;
    // The new limiter does not know about the request for robots.txt.
    const lastSlot = waitForSlot();
    rateLimiter = createRateLimiter(crawlDelayMs);
    await lastSlot;
  }

  function recordFailure({ name, maxConsecutiveFailures = limits.maxConsecutiveFailures }, error) {
    failureCounts.set(name, (failureCounts.get(name) ?? 0) + 1);
    const isRefusal = error.kind === 'AUTH' || error.kind === 'QUOTA';
    if (isRefusal || failureCounts.get(name) >= maxConsecutiveFailures) stopErrors.set(name, error);
  }

  return {
    /**
     * Sends a GET, or a POST of `form`. Resolves to `readResponse({ status, text })`, and rejects with a SourceError
     * for every provider fault.
     */
    async sendRequest({ dataset, path, query, form, readResponse }) {
      if (stopErrors.has(dataset.name)) throw stopErrors.get(dataset.name);
      const params = new URLSearchParams({ ...(keyParameter && { [keyParameter]: key }), ...query });
      const request = { url: path, params, ...(form && { method: 'POST', data: new URLSearchParams(form) }) };
      try {
        if (isWebsite) await applyRobotsRules(instance.getUri(request));
        const { data } = await instance.request({ ...request, dataset, readResponse });
        failureCounts.delete(dataset.name);
        return data;
      } catch (cause) {
        signal?.throwIfAborted();
        if (!isProviderFault(cause)) throw cause;
        const error = toSourceError(cause, limits);
        recordFailure(dataset, error);
        throw error;
      }
    },
    getStopError: (dataset) => stopErrors.get(dataset.name),
    getRequestCount: () => requestCount,
  };
}
