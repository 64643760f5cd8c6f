import assert from 'node:assert/strict';
import { test } from 'node:test';

const INVALID_QUERY_VALUES = {
  page: ['0', '-1', '1.5', 'abc', '1e3', '9'.repeat(400), '1&page=2', '%00'],
  updatedAfter: [
    'yesterday',
    '2027-01-07',
    '2027-02-30T00:00:00Z',
    '2027-01-07T10:00:00',
    '2027-01-07T01:00:00Z&sort=NEWEST',
  ],
  bounds: ['37,126,38', '37,126,38,127,1', '38,126,37,127', '37,127,38,126', '37,126,91,127', 'a,b,c,d', '37, ,38,127'],
  types: ['VILLA', 'HAPPY,constructor'],
  regions: ['12', '경기'],
  districts: ['수원시', '99:수원시', '41:%00'],
  statuses: ['DONE'],
  groups: ['ALL'],
  query: ['%00', 'a'.repeat(101)],
  sort: ['OLDEST'],
};

const createPut = (body, headers) => ({ method: 'PUT', body, headers });

// Path, request options, then the expected status, code and start of the message.
const INVALID_REQUESTS = [
  ['/meta', { headers: { 'x-install-id': '' } }, 400, 'INVALID_INSTALL_ID', 'X-Install-Id:'],
  ['/reminders', { headers: { 'x-install-id': 'not-a-uuid' } }, 400, 'INVALID_INSTALL_ID', 'X-Install-Id:'],
  ['/notices/LH:404', {}, 404, 'NOTICE_NOT_FOUND', 'id:'],
  ['/notices/LH%00', {}, 400, 'INVALID_PARAMETER', 'id:'],
  ['/notices/%E0%A4%A', {}, 400, 'INVALID_PARAMETER', 'path:'],
  [`/notices/${'a'.repeat(2000)}`, {}, 414, 'INVALID_PARAMETER', 'path:'],
  ['/unknown', {}, 404, 'ROUTE_NOT_FOUND', 'No route for GET /unknown'],
  ['/notices', { method: 'POST', body: {} }, 404, 'ROUTE_NOT_FOUND', 'No route for POST /notices'],
  ['/devices/not-a-uuid', createPut({}), 400, 'INVALID_PARAMETER', 'installId:'],
  ['/reminders', createPut('{"noticeId":'), 400, 'INVALID_JSON', 'body:'],
  ['/reminders', createPut(''), 400, 'INVALID_JSON', 'body:'],
  ['/reminders', createPut('null'), 400, 'INVALID_PARAMETER', 'body:'],
  ['/reminders', createPut(undefined), 400, 'INVALID_PARAMETER', 'body:'],
  ['/reminders', createPut('{}', { 'content-type': 'text/plain' }), 415, 'UNSUPPORTED_MEDIA_TYPE', 'Content-Type:'],
  ['/reminders', createPut({ noticeId: 'a'.repeat(20_000) }), 413, 'BODY_TOO_LARGE', 'body:'],
  ['/reminders', createPut({ noticeId: 'LH:\0', offsetDays: 1 }), 400, 'INVALID_PARAMETER', 'noticeId:'],
  ['/reminders', createPut({ noticeId: 'LH:1', offsetDays: 2 }), 400, 'INVALID_PARAMETER', 'offsetDays:'],
  ...Object.entries(INVALID_QUERY_VALUES).flatMap(([name, values]) =>
    values.map((value) => [`/notices?${name}=${value}`, {}, 400, 'INVALID_PARAMETER', `${name}:`]),
  ),
];

export function defineInputTests(fixture) {
  test('answers invalid input with a code and a message that names the parameter', async () => {
    for (const [path, options, expectedStatus, code, messagePrefix] of INVALID_REQUESTS) {
      const { status, body } = await fixture.client.sendRequest(path, options);
      assert.deepEqual(
        { path, status, ...body, message: body.message?.slice(0, messagePrefix.length) },
        { path, status: expectedStatus, code, message: messagePrefix },
      );
    }
  });

  test('treats blank and unknown parameters as absent', async () => {
    const { sendRequest } = fixture.client;
    const { body } = await sendRequest('/notices?updatedAfter=&page=&bounds=&types=&sort=&unknown=1');
    assert.deepEqual(body, { notices: [], nextPage: null, syncedAt: '1970-01-01T00:00:00.000Z' });
  });

  test('answers health checks without an install id', async () => {
    const { origin } = fixture.api;
    const response = await fetch(`${origin}/health`);
    assert.deepEqual(await response.json(), { status: 'ok' });
    assert.equal(response.headers.get('x-content-type-options'), 'nosniff');
    assert.equal((await fetch(`${origin}/ping`, { method: 'HEAD' })).status, 204);
  });

  test('lets a page of another origin write, and read errors', async () => {
    const headers = { origin: 'http://localhost:8081', 'access-control-request-method': 'PUT' };
    const preflight = await fetch(`${fixture.api.origin}/reminders`, { method: 'OPTIONS', headers });
    assert.equal(preflight.status, 204);
    assert.match(preflight.headers.get('access-control-allow-methods'), /PUT, DELETE/);
    assert.match(preflight.headers.get('access-control-allow-headers'), /X-Install-Id/);
    assert.equal(preflight.headers.get('access-control-max-age'), '86400');
    const response = await fixture.client.sendRequest('/notices?page=0', { headers });
    assert.equal(response.headers.get('access-control-allow-origin'), '*');
  });
}
