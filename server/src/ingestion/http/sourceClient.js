import axios from 'axios';
import axiosRetry from 'axios-retry';
import { redactKey } from './keys.js';
import { createRateLimiter } from './rateLimiter.js';
import { SourceError } from './sourceError.js';

const USER_AGENT = 'Munpae/1.0 (public housing notice calendar)';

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

const isProviderFault = (error) => error instanceof SourceError || axios.isAxiosError(error);

function createRetryingAxios({ origin, key, limits, signal, beginAttempt }) {
  const instance = axios.create({
    baseURL: origin,
    headers: { 'User-Agent': USER_AGENT },
    responseType: 'text',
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
  instance.interceptors.response.use(({ status, data, config }) => {
    try {
      return { data: config.readResponse({ status, text: redactKey(data, key) }) };
    } catch (cause) {
      const error = cause instanceof SourceError ? cause : new SourceError('FORMAT', 'the response is unreadable');
      throw Object.assign(error, { config });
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
export function createSourceClient({ origin, keyParameter, key = '', limits, signal, reserveRequest }) {
  const waitForSlot = createRateLimiter(limits.requestIntervalMs, signal);
  const failureCounts = new Map();
  const stopErrors = new Map();
  let requestCount = 0;

  async function beginAttempt({ name, dailyQuota }) {
    await waitForSlot();
    signal?.throwIfAborted();
    if (stopErrors.has(name)) throw stopErrors.get(name);
    if (dailyQuota && !(await reserveRequest(name, dailyQuota))) {
      throw new SourceError('QUOTA', `the daily quota of ${dailyQuota} requests is spent`);
    }
    requestCount += 1;
  }

  const instance = createRetryingAxios({ origin, key, limits, signal, beginAttempt });

  function recordFailure({ name, maxConsecutiveFailures = limits.maxConsecutiveFailures }, error) {
    failureCounts.set(name, (failureCounts.get(name) ?? 0) + 1);
    const isRefusal = error.kind === 'AUTH' || error.kind === 'QUOTA';
    if (isRefusal || failureCounts.get(name) >= maxConsecutiveFailures) stopErrors.set(name, error);
  }

  return {
    /** Resolves to `readResponse({ status, text })`, and rejects with a SourceError for every provider fault. */
    async sendRequest({ dataset, path, query, readResponse }) {
      if (stopErrors.has(dataset.name)) throw stopErrors.get(dataset.name);
      const params = new URLSearchParams({ ...(keyParameter && { [keyParameter]: key }), ...query });
      try {
        const { data } = await instance.get(path, { params, dataset, readResponse });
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
