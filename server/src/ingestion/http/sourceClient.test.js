import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { gzipSync } from 'node:zlib';
import { createCapturingLogger } from '../../../../test/support/logs.js';
import { API_KEY, createGatewayError, startProvider } from '../sources/fixtures.js';
import { readApiDocument } from './responses.js';
import { createSourceClient } from './sourceClient.js';

const DATASET = { name: 'list', dailyQuota: 10 };
const LIMITS = {
  requestIntervalMs: 0,
  timeoutMs: 30_000,
  retryCount: 2,
  retryDelayMs: 0,
  maxConsecutiveFailures: 2,
  maxResponseBytes: 10_000,
  maxMarkupLength: 5_000,
  maxTagCount: 100,
};

async function startClient(testContext, handleRequest, { limits, ...options } = {}) {
  const { origin, requests } = await startProvider(testContext, handleRequest);
  const client = createSourceClient({
    origin,
    keyParameter: 'serviceKey',
    key: API_KEY,
    limits: { ...LIMITS, ...limits },
    reserveRequest: async () => true,
    ...options,
  });
  return {
    ...client,
    requests,
    fetchList: () => client.sendRequest({ dataset: DATASET, path: '/list', readResponse: readApiDocument }),
  };
}

const createXmlError = (code) => `<?xml version="1.0" encoding="UTF-8"?>
<OpenAPI_ServiceResponse><cmmMsgHeader><errMsg>SERVICE ERROR</errMsg>
<returnReasonCode>${code}</returnReasonCode></cmmMsgHeader></OpenAPI_ServiceResponse>`;

const FAULTS = [
  ['JSON code 30', 403, createGatewayError('30'), 'AUTH', 1],
  ['JSON code 31 with HTTP 200', 200, createGatewayError('31'), 'AUTH', 1],
  ['JSON code 22', 429, createGatewayError('22'), 'QUOTA', 1],
  ['JSON code 23', 429, createGatewayError('23'), 'UNAVAILABLE', 3],
  ['JSON code 05', 504, createGatewayError('05'), 'UNAVAILABLE', 1],
  ['JSON code 10', 400, createGatewayError('10'), 'FORMAT', 1],
  ['a code that quotes the key', 500, createGatewayError(`bad ${API_KEY.toUpperCase()}`), 'UNAVAILABLE', 3],
  ['XML code 20', 401, createXmlError('20'), 'AUTH', 1],
  ['XML code 22 with HTTP 200', 200, createXmlError('22'), 'QUOTA', 1],
  ['XML code 1 with HTTP 200', 200, createXmlError('1'), 'UNAVAILABLE', 3],
  ['odcloud code -401', 401, { code: -401, msg: API_KEY }, 'AUTH', 1],
  ['odcloud code -4', 400, { code: -4 }, 'AUTH', 1],
  ['odcloud code -10', 400, { code: -10 }, 'QUOTA', 1],
  ['odcloud code -999', 200, { code: -999 }, 'UNAVAILABLE', 3],
  ['text Unauthorized', 200, 'Unauthorized\n', 'AUTH', 1],
  ['text Forbidden', 500, 'Forbidden', 'AUTH', 1],
  ['text API not found', 404, 'API not found\n', 'FORMAT', 1],
  ['text quota exceeded', 429, 'API token quota exceeded', 'QUOTA', 1],
  ['text rate limit', 429, 'API rate limit exceeded', 'UNAVAILABLE', 3],
  ['text backend failure', 200, 'Error forwarding request to backend server', 'UNAVAILABLE', 3],
  [
    'a maintenance page',
    200,
    `<!DOCTYPE html><html><body>점검 중<br>?serviceKey=${API_KEY}</body></html>`,
    'UNAVAILABLE',
    3,
  ],
  ['an empty body', 200, '', 'UNAVAILABLE', 3],
  ['truncated JSON', 200, `[{"dsSch":[{"serviceKey":"${API_KEY}"}]},{"dsList":[{"PAN`, 'FORMAT', 3],
  ['an oversized body', 200, JSON.stringify(['x'.repeat(20_000)]), 'FORMAT', 1],
  ['a page that is too long', 200, `<p>${'x'.repeat(5_000)}`, 'FORMAT', 1],
  ['a page with too many tags', 200, '<td>'.repeat(101), 'FORMAT', 1],
  ['HTTP 503', 503, '<html>Service Unavailable</html>', 'UNAVAILABLE', 3],
];
for (const [name, status, body, kind, requestCount] of FAULTS) {
  test(`${name} is ${kind} after ${requestCount} of 3 attempts, without key or address`, async (t) => {
    const client = await startClient(t, () => [status, body]);
    const error = await client.fetchList().catch((rejection) => rejection);
    assert.deepEqual([error.kind, client.requests.length], [kind, requestCount]);
    const { stack, ...members } = Object.getOwnPropertyDescriptors(error);
    assert.doesNotMatch(inspect(members, { depth: null }), /fixture|127\.0\.0\.1/i);
  });
}

test('a retry sends the same key, counts against the quota and ignores a long Retry-After', async (t) => {
  const reservations = [];
  const handleRequest = (_request, response) => {
    if (reservations.length === 1) response.destroy();
    else if (reservations.length === 2) response.writeHead(503, { 'Retry-After': '86400' }).end();
    else return [200, '\ufeff{"rows":1}'];
  };
  const client = await startClient(t, handleRequest, {
    reserveRequest: async (...values) => reservations.push(values),
  });
  assert.deepEqual(await client.fetchList(), { rows: 1 });
  assert.deepEqual(reservations, Array(3).fill(['list', 10]));
  assert.deepEqual(
    client.requests.map(({ query }) => query),
    Array(3).fill({ serviceKey: API_KEY }),
  );
});

const STALLS = {
  'a connection that never answers': () => {},
  'a body that never ends'(_request, response) {
    const interval = setInterval(() => response.write(' '), 5);
    response.on('close', () => clearInterval(interval));
  },
};
for (const [name, handleRequest] of Object.entries(STALLS)) {
  test(`${name} times out on every attempt`, async (t) => {
    const client = await startClient(t, handleRequest, { limits: { timeoutMs: 40 } });
    await assert.rejects(client.fetchList(), { kind: 'UNAVAILABLE', message: 'no complete response within 40 ms' });
    assert.equal(client.getRequestCount(), 3);
  });
}

test('a connection that closes in the middle of the body is retried', async (t) => {
  const client = await startClient(t, (_request, response) => {
    response.writeHead(200, { 'Content-Length': 100 }).write('[1]', () => response.destroy());
  });
  await assert.rejects(client.fetchList(), { kind: 'UNAVAILABLE' });
  assert.equal(client.requests.length, 3);
});

test('the size cap applies after decompression', async (t) => {
  const client = await startClient(t, (_request, response) => {
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(' '.repeat(100_000)));
  });
  await assert.rejects(client.fetchList(), { kind: 'FORMAT', message: 'the response exceeds 10000 bytes' });
});

test('a redirect is not followed', async (t) => {
  const client = await startClient(t, (_request, response) => {
    response.writeHead(302, { Location: '/error.html' }).end();
  });
  await assert.rejects(client.fetchList(), { kind: 'UNAVAILABLE', message: 'unexpected status HTTP 302' });
  assert.equal(client.requests.length, 1);
});

test('only consecutive failures stop a dataset', async (t) => {
  const statuses = [500, 200, 500, 500, 200];
  const client = await startClient(t, () => [statuses.shift(), {}], { limits: { retryCount: 0 } });
  const results = [];
  for (let index = 0; index < 5; index += 1)
    results.push(
      await client.fetchList().then(
        () => true,
        () => false,
      ),
    );
  assert.deepEqual([results, client.requests.length], [[false, true, false, false, false], 4]);
});

test('a spent quota sends nothing, and a failing quota store is not a provider fault', async (t) => {
  const spent = await startClient(t, () => [200, {}], { reserveRequest: async () => false });
  await assert.rejects(spent.fetchList(), { kind: 'QUOTA' });
  assert.deepEqual(spent.requests, []);

  const databaseError = new Error('connection lost');
  const failing = await startClient(t, () => [200, {}], { reserveRequest: () => Promise.reject(databaseError) });
  assert.equal(await failing.fetchList().catch((error) => error), databaseError);
});

test('the rate limit holds back a concurrent request, and an abort ends both', async (t) => {
  const controller = new AbortController();
  const client = await startClient(t, () => controller.abort(), {
    signal: controller.signal,
    limits: { requestIntervalMs: 3_600_000 },
  });
  const results = await Promise.allSettled([client.fetchList(), client.fetchList()]);
  assert.deepEqual(
    results.map(({ reason }) => reason.name),
    ['AbortError', 'AbortError'],
  );
  assert.equal(client.getRequestCount(), 1);
});

// ["더샾"], whose second syllable exists only in the CP949 extension of EUC-KR.
const EUC_KR_BODY = Buffer.from('5b22b4f598de225d', 'hex');
const UTF_8_BODY = Buffer.from('["더샾 모집"]');
const replyWithCharset = (body, charset) => () => [200, body, { 'Content-Type': `application/json${charset}` }];

test('a body is decoded by its declared charset', async (t) => {
  for (const charset of ['; charset=EUC-KR', ';charset="ks_c_5601-1987"']) {
    assert.deepEqual(await (await startClient(t, replyWithCharset(EUC_KR_BODY, charset))).fetchList(), ['더샾']);
  }
});

test('a body that is not in its declared charset is rejected', async (t) => {
  for (const [body, charset] of [
    [EUC_KR_BODY, ''],
    [EUC_KR_BODY, '; charset=utf-8'],
    [UTF_8_BODY, '; charset=euc-kr'],
    [UTF_8_BODY, '; charset=iso-8859-1'],
  ]) {
    const client = await startClient(t, replyWithCharset(body, charset));
    await assert.rejects(client.fetchList(), { kind: 'FORMAT', message: /does not decode/ }, charset);
  }
});

test("an exception of a response's reader is logged with its stack", async (t) => {
  const { logger, lines } = createCapturingLogger();
  const client = await startClient(t, () => [200, {}], { logger });
  const readResponse = (response) => response.rows.length;
  await assert.rejects(client.sendRequest({ dataset: DATASET, path: '/list', readResponse }), { kind: 'FORMAT' });
  assert.match(JSON.parse(lines[0]).err.stack, /^TypeError.*readResponse/s);
});

const ROBOTS_CASES = [
  ['rules for other paths', [200, 'User-agent: *\nDisallow: /admin'], null],
  ['no file', [404, 'Not Found'], null],
  ['a forbidden file', [403, 'Forbidden'], null],
  ['a rule for the path', [200, 'User-agent: *\nDisallow: /list'], 'AUTH'],
  ['a rule for this job', [200, 'User-agent: *\nAllow: /\n\nUser-agent: munpae\nDisallow: /'], 'AUTH'],
  ['a server error', [503, 'Service Unavailable'], 'UNAVAILABLE'],
];
for (const [name, robotsReply, expectedKind] of ROBOTS_CASES) {
  test(`robots.txt with ${name} is read once and ${expectedKind ? 'stops' : 'allows'} requests`, async (t) => {
    const client = await startClient(t, ({ path }) => (path === '/robots.txt' ? robotsReply : [200, {}]), {
      isWebsite: true,
    });
    const results = await Promise.allSettled([client.fetchList(), client.fetchList()]);
    assert.deepEqual(
      results.map(({ reason }) => reason?.kind ?? null),
      [expectedKind, expectedKind],
    );
    assert.deepEqual(
      client.requests.map(({ path }) => path),
      ['/robots.txt', ...(expectedKind ? [] : ['/list', '/list'])],
    );
  });
}

test('Crawl-delay holds back the next request, and every request names the job', async (t) => {
  const controller = new AbortController();
  const userAgents = [];
  function handleRequest({ path }, response) {
    userAgents.push(response.req.headers['user-agent']);
    return path === '/robots.txt' ? [200, 'User-agent: *\nCrawl-delay: 3600'] : controller.abort();
  }
  const client = await startClient(t, handleRequest, { isWebsite: true, signal: controller.signal });
  await Promise.allSettled([client.fetchList(), client.fetchList()]);
  assert.equal(client.getRequestCount(), 2);
  assert.deepEqual(
    userAgents.map((userAgent) => userAgent.split('/')[0]),
    ['Munpae', 'Munpae'],
  );
});
