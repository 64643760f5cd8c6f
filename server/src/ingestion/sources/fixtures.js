import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { SOURCES } from '@munpae/domain';
import { NOW, TODAY } from '../../../../test/support/notices.js';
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
 * Starts a loopback provider for one test. `handleRequest({ path, query }, response)` returns `[status, body]`,
 * or nothing when it writes `response` itself.
 */
export async function startProvider(testContext, handleRequest) {
  const requests = [];
  const server = createServer((incomingMessage, response) => {
    const { pathname, searchParams } = new URL(incomingMessage.url, 'http://127.0.0.1');
    const request = { path: pathname, query: Object.fromEntries(searchParams) };
    requests.push(request);
    const [status, body] = handleRequest(request, response) ?? [];
    if (status) response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close().closeAllConnections());
  return { origin: `http://127.0.0.1:${server.address().port}`, requests };
}

/** Runs one source's real adapter against a loopback provider, with its stored payloads in memory. */
export async function startAdapter(testContext, source, handleRequest, { key = API_KEY, limits, signal } = {}) {
  const { origin, requests } = await startProvider(testContext, handleRequest);
  const origins = Object.fromEntries(SOURCES.map((name) => [name, origin]));
  const adapter = createSourceAdapters({
    config: { serviceKey: key, hugApiKey: key, origins, requestIntervalMs: 0 },
    clock: { now: () => NOW },
    limits: { retryDelayMs: 0, ...limits },
    signal,
  }).find((candidate) => candidate.source === source);
  const payloads = new Map();

  return {
    requests,
    payloads,
    checkAccess: adapter.checkAccess,
    getRecord: (sourceId) => parseRecord(source, payloads.get(sourceId)).record,
    collect(overrides) {
      requests.length = 0;
      return adapter.collect({
        getStoredPayload: async (sourceId) => payloads.get(sourceId),
        saveRecord: async ({ sourceId, payload }) => payloads.set(sourceId, JSON.parse(JSON.stringify(payload))),
        reserveRequest: async () => true,
        today: TODAY,
        ...overrides,
      });
    },
  };
}
