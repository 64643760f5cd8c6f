import { HOUR_MS, MINUTE_MS } from '@munpae/domain';
import { UUID_REGEX } from 'valibot';
import { ApiError, createParameterError } from './errors.js';

// A mobile carrier puts thousands of phones behind one address, so the address limit only stops a flood.
const DEFAULT_RATE_LIMITS = { perInstall: 600, perAddress: 12_000 };
const MAX_TRACKED_ADDRESS_COUNT = 100_000;

/** `onRequest` hook: validates `X-Install-Id` into `request.installId`, in lower case. */
export function requireInstallId(request, _reply, done) {
  const installId = request.headers['x-install-id'] ?? '';
  if (!UUID_REGEX.test(installId)) {
    return done(new ApiError(400, 'INVALID_INSTALL_ID', 'X-Install-Id: the header is required and must be a UUID'));
  }
  request.installId = installId.toLowerCase();
  done();
}

const containsNul = (value) =>
  typeof value === 'string' ? value.includes('\0') : value instanceof Object && Object.values(value).some(containsNul);

/** `preHandler` hook: PostgreSQL rejects NUL in text, which would otherwise surface as a 500. */
export function rejectNulCharacters(request, _reply, done) {
  const validatedBody = request.body && request.routeOptions.schema?.body && request.body;
  for (const values of [request.params, request.query, validatedBody]) {
    const name = values && Object.keys(values).find((key) => containsNul(values[key]));
    if (name) return done(createParameterError(`${name}: must not contain a NUL character`));
  }
  done();
}

/**
 * Returns a hook that counts a request against the per-minute limits of its install and its address. A PUT stores at
 * most one device and one reminder, so its hourly limit, `writesPerAddress`, bounds what an address can store.
 */
export function createRateLimitHook(app, rateLimits) {
  const { perInstall, perAddress, writesPerAddress = perAddress / 10 } = { ...DEFAULT_RATE_LIMITS, ...rateLimits };
  // An install that exceeds its own limit does not use up the limits of its address.
  const limiters = [
    { scope: 'requests per minute from this install', max: perInstall, keyGenerator: ({ installId }) => installId },
    { scope: 'requests per minute from this address', max: perAddress },
    {
      scope: 'writes per hour from this address',
      method: 'PUT',
      max: writesPerAddress,
      timeWindow: HOUR_MS,
      cache: MAX_TRACKED_ADDRESS_COUNT,
    },
  ].map(({ scope, method, ...options }) => ({
    scope,
    method,
    countRequest: app.createRateLimit({ timeWindow: MINUTE_MS, ...options }),
  }));
  return async function limitRate(request) {
    for (const { scope, method = request.method, countRequest } of limiters) {
      if (method !== request.method) continue;
      const { isExceeded, max, ttlInSeconds: retryAfterSeconds } = await countRequest(request);
      if (isExceeded) throw new ApiError(429, 'RATE_LIMITED', `More than ${max} ${scope}`, { retryAfterSeconds });
    }
  };
}
