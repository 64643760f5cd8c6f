import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { toKoreaDate } from '@munpae/domain';
import { createCapturingLogger } from '../../../../test/support/logs.js';
import { NOW } from '../../../../test/support/notices.js';
import { CREDENTIALS } from './definitions.js';
import { createSourceAdapters, parseRecord } from './index.js';

// Contains `+`, `/` and `=`, so it arrives intact only when it is encoded exactly once.
export const API_KEY = 'fixture+api/key==';

export const slicePage = (rows, pageNumber, pageSize) => rows.slice((pageNumber - 1) * pageSize, pageNumber * pageSize);

/** Asserts the fields of `actual` that `expected` names. */
export const assertFields = (actual, expected) => assert.deepEqual(actual, { ...actual, ...expected });

export const createGatewayError = (returnReasonCode) => ({
  OpenAPI_ServiceResponse: { cmmMsgHeader: { errMsg: 'SERVICE ERROR', returnAuthMsg: '오류', returnReasonCode } },
});

/**
 * Starts a loopback provider for one test. `handleRequest({ path, query }, response)` returns `[status, body, headers?]`,
 * or nothing when it writes `response` itself.
 */
export async function startProvider(testContext, handleRequest) {
  const requests = [];
  const server = createServer(async (incomingMessage, response) => {
    const { pathname, searchParams } = new URL(incomingMessage.url, 'http://127.0.0.1');
    const form = new URLSearchParams(incomingMessage.method === 'POST' ? await readText(incomingMessage) : '');
    const request = { path: pathname, query: Object.fromEntries([...searchParams, ...form]) };
    requests.push(request);
    const [status, body, headers] = handleRequest(request, response) ?? [];
    const isSerialized = typeof body === 'string' || Buffer.isBuffer(body);
    if (status) response.writeHead(status, headers).end(isSerialized ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close().closeAllConnections());
  return { origin: `http://127.0.0.1:${server.address().port}`, requests };
}

/** Runs one source's real adapter against a loopback provider, with its stored payloads in memory. */
export async function startAdapter(testContext, source, handleRequest, { key = API_KEY, limits, signal } = {}) {
  const { origin, requests } = await startProvider(testContext, handleRequest);
  const keys = Object.fromEntries(CREDENTIALS.map(({ configName }) => [configName, key]));
  const { logger, lines: logLines } = createCapturingLogger();
  let now = NOW;
  let stateJson = '{}';
  const adapter = createSourceAdapters({
    config: { ...keys, optionalSources: [source], origins: { [source]: origin }, requestIntervalMs: 0 },
    clock: { now: () => now },
    logger,
    limits: { retryDelayMs: 0, ...limits },
    signal,
  }).find((candidate) => candidate.source === source);
  const payloads = new Map();

  return {
    requests,
    payloads,
    logLines,
    advanceClock(durationMs) {
      now += durationMs;
    },
    checkAccess: adapter.checkAccess,
    getRecord: (sourceId) => parseRecord(source, payloads.get(sourceId)).record,
    collect(overrides) {
      requests.length = 0;
      return adapter.collect({
        getStoredPayload: async (sourceId) => payloads.get(sourceId),
        saveRecord: async ({ sourceId, payload }) => payloads.set(sourceId, JSON.parse(JSON.stringify(payload))),
        reserveRequest: async () => true,
        stateStore: {
          loadState: async () => JSON.parse(stateJson),
          async saveState(state) {
            stateJson = JSON.stringify(state);
          },
        },
        today: toKoreaDate(now),
        ...overrides,
      });
    },
  };
}
