import { Pool } from 'undici';

// Shorter than a worker's lease. The pool opens a connection per concurrent push, so none waits for a socket.
const REQUEST_TIMEOUT_MS = 20_000;
const INVALID_TOKEN_STATUS = 410;

/** Names neither the token nor the relay's address, so it can be logged. */
class RelayError extends Error {
  constructor(reason, retryAfterMs) {
    super(`Push relay request failed: ${reason}`);
    if (retryAfterMs >= 0) this.retryAfterMs = retryAfterMs;
  }
}

/** `value` is a number of seconds or an HTTP date. Returns NaN for anything else. */
const parseRetryAfter = (value) => (/^\d+$/.test(value) ? value * 1000 : Math.max(Date.parse(value) - Date.now(), 0));

/**
 * Returns the server's PushGateway over an operator-run relay. `send(token, payload)` resolves to SENT or
 * INVALID_TOKEN, and rejects when the attempt should be repeated, with `retryAfterMs` if the relay named a delay.
 */
export function createRelayGateway({ relayUrl, timeoutMs = REQUEST_TIMEOUT_MS }) {
  const { origin, pathname, search, username, password } = new URL(relayUrl);
  const pool = new Pool(origin, { headersTimeout: timeoutMs, bodyTimeout: timeoutMs });
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const request = {
    method: 'POST',
    path: pathname + search,
    headers: {
      'content-type': 'application/json',
      ...((username || password) && { authorization: `Basic ${credentials}` }),
    },
  };
  return {
    async send(token, payload) {
      const { statusCode, headers, body } = await pool
        .request({ ...request, body: JSON.stringify({ token, payload }) })
        .catch((error) => Promise.reject(new RelayError(error.code)));
      // The status is the whole answer. Draining the body frees the connection, and never rejects.
      body.dump();
      if (statusCode >= 200 && statusCode < 300) return 'SENT';
      if (statusCode === INVALID_TOKEN_STATUS) return 'INVALID_TOKEN';
      throw new RelayError(`HTTP ${statusCode}`, parseRetryAfter(headers['retry-after']));
    },
  };
}
