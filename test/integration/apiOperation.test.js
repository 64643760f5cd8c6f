import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient, startDatabaseApi } from '../support/api.js';
import { createCapturingLogger } from '../support/logs.js';
import { createNotice, NOW } from '../support/notices.js';
import { startOutage } from '../support/outage.js';
import { startInMemoryApi } from '../../dev/server/inMemoryApi.js';

async function startTestApi(context, startApi, options) {
  const api = await startApi({ clock: { now: () => NOW }, ...options });
  context.after(api.close);
  await api.publish([createNotice()]);
  return { ...api, client: createApiClient(api.origin) };
}

async function listStatuses(client, paths, options) {
  const statuses = [];
  for (const path of paths) statuses.push((await client.sendRequest(path, options)).status);
  return statuses;
}

test('reports an outage without details, serves nothing stale, and recovers', async (context) => {
  const { client, database } = await startTestApi(context, startDatabaseApi);
  const paths = ['/health', '/meta', '/notices', '/reminders'];
  assert.deepEqual(await listStatuses(client, paths), [200, 200, 200, 200]);

  const endOutage = await startOutage(database.databaseName);
  assert.deepEqual(await listStatuses(client, paths), [503, 500, 500, 500]);
  const { body } = await client.sendRequest('/meta');
  assert.deepEqual(body, { code: 'INTERNAL_ERROR', message: 'Internal server error' });
  await endOutage();
  assert.deepEqual(await listStatuses(client, paths), [200, 200, 200, 200]);
});

test('changes datasetId when the same row is restored into a new table, as pg_restore does', async (context) => {
  const { client, database } = await startTestApi(context, startDatabaseApi);
  const fetchDatasetId = async () => (await client.sendRequest('/meta')).body.datasetId;
  const datasetId = await fetchDatasetId();
  await database.pool.query('VACUUM FULL dataset');
  assert.equal(await fetchDatasetId(), datasetId);

  await database.pool.query(`
    CREATE TABLE restored AS TABLE dataset;
    DROP TABLE dataset;
    ALTER TABLE restored RENAME TO dataset`);
  assert.notEqual(await fetchDatasetId(), datasetId);
});

test('logs neither the install id, the push token, the search nor the address', async (context) => {
  const { logger, lines } = createCapturingLogger();
  const { client, database } = await startTestApi(context, startDatabaseApi, { logger, trustProxy: ['loopback'] });
  const headers = { 'x-forwarded-for': '203.0.113.9' };
  await database.pool.query('ALTER TABLE devices ADD CHECK (push_token IS NULL)');
  await client.sendRequest(`/devices/${client.installId}`, { method: 'PUT', body: { pushToken: 'SECRET' }, headers });
  await listStatuses(client, [`/unknown/${client.installId}`, '/notices?query=SECRET&bounds=37,126,38,127'], {
    headers,
  });

  assert.doesNotMatch(lines.join(''), new RegExp(`SECRET|37,126|203\\.0\\.113|${client.installId}`));
  const records = lines.map((line) => JSON.parse(line)).filter(({ msg }) => msg === 'Request completed');
  assert.deepEqual(
    records.map(({ route, statusCode }) => `${route} ${statusCode}`),
    ['/devices/:installId 500', 'undefined 404', '/notices 200'],
  );
});

test('limits one install without affecting its neighbours or its cached syncs', async (context) => {
  const rateLimits = { perInstall: 2, perAddress: 3 };
  const { client, origin } = await startTestApi(context, startInMemoryApi, { rateLimits });
  const limitedPaths = ['/notices', '/reminders', '/notices?sort=NEWEST', '/notices/LH:1001', '/notices?page=2'];
  assert.deepEqual(await listStatuses(client, limitedPaths), [200, 200, 429, 429, 429]);
  const { body, headers } = await client.sendRequest('/reminders');
  assert.equal(body.code, 'RATE_LIMITED');
  assert.match(headers.get('retry-after'), /^\d+$/);

  assert.deepEqual(await listStatuses(client, ['/meta', '/notices', '/health']), [200, 200, 200]);
  assert.deepEqual(await listStatuses(createApiClient(origin), ['/reminders', '/reminders']), [200, 429]);
});

test('limits by X-Forwarded-For only behind a trusted proxy', async (context) => {
  const cases = [
    { trustProxy: ['loopback'], expectedStatuses: [200, 200, 429] },
    { trustProxy: false, expectedStatuses: [200, 429, 429] },
  ];
  for (const { trustProxy, expectedStatuses } of cases) {
    const { client } = await startTestApi(context, startInMemoryApi, { trustProxy, rateLimits: { perAddress: 1 } });
    const statuses = [];
    for (const address of ['203.0.113.1', '203.0.113.2', '203.0.113.3, 203.0.113.1']) {
      statuses.push(...(await listStatuses(client, ['/reminders'], { headers: { 'x-forwarded-for': address } })));
    }
    assert.deepEqual(statuses, expectedStatuses);
  }
});

test('limits what one address can store, across installs, and still lets it read and delete', async (context) => {
  const { origin } = await startTestApi(context, startInMemoryApi, { rateLimits: { writesPerAddress: 2 } });
  const statuses = [];
  for (const method of ['PUT', 'PUT', 'PUT', 'DELETE']) {
    const { installId, sendRequest } = createApiClient(origin);
    statuses.push((await sendRequest(`/devices/${installId}`, { method, body: {} })).status);
  }
  statuses.push(...(await listStatuses(createApiClient(origin), ['/reminders'])));
  assert.deepEqual(statuses, [200, 200, 429, 204, 200]);
});
