import http from 'node:http';
import https from 'node:https';
import axios from 'axios';

// Includes the wait for a socket, and is shorter than a worker's lease.
const REQUEST_TIMEOUT_MS = 20_000;
const MAX_RESPONSE_BYTES = 64 * 1024;
const AGENT_OPTIONS = { keepAlive: true, maxSockets: 256 };
const INVALID_TOKEN_STATUS = 410;

/**
 * Returns the server's PushGateway over an operator-run relay.
 * `send(token, payload)` resolves to SENT or INVALID_TOKEN, and rejects when the attempt should be repeated.
 */
export function createRelayGateway({ relayUrl }) {
  const client = axios.create({
    httpAgent: new http.Agent(AGENT_OPTIONS),
    httpsAgent: new https.Agent(AGENT_OPTIONS),
    maxRedirects: 0,
    maxContentLength: MAX_RESPONSE_BYTES,
    validateStatus: (status) => (status >= 200 && status < 300) || status === INVALID_TOKEN_STATUS,
  });
  return {
    async send(token, payload) {
      try {
        const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
        const { status } = await client.post(relayUrl, { token, payload }, { signal });
        return status === INVALID_TOKEN_STATUS ? 'INVALID_TOKEN' : 'SENT';
      } catch (error) {
        // An axios error carries the token and the relay's credentials, so it must not reach the log.
        throw new Error(`Push relay request failed: ${error.response ? `HTTP ${error.response.status}` : error.code}`);
      }
    },
  };
}
