import assert from 'node:assert/strict';
import { test } from 'node:test';
import { API_KEY, startProvider } from '../../ingestion/sources/fixtures.js';
import { createFileClient } from './fileClient.js';

const redirectTo = (location) => [302, '', { location }];

/** Serves `replies` by path. A reply of `[]` never arrives. */
async function startClient(testContext, replies, limits) {
  const { origin, requests } = await startProvider(testContext, ({ path }) => replies[path] ?? [404, '']);
  const config = { serviceKey: API_KEY, origins: { GH: origin, LH: origin, MYHOME: origin }, requestIntervalMs: 0 };
  const downloadFile = createFileClient({ config, limits });
  return {
    download: (url = '/file', source = 'GH') => downloadFile(source, new URL(url, origin).href),
    listPaths: () => requests.map(({ path }) => path),
  };
}

test('reads robots.txt once, before any file, and follows a redirect on the host', async (testContext) => {
  const { download, listPaths } = await startClient(testContext, {
    '/file': redirectTo('/moved'),
    '/moved': [200, 'content'],
  });
  assert.equal(String(await download()), 'content');
  assert.deepEqual(listPaths(), ['/robots.txt', '/file', '/moved']);
});

test('requests no path that robots.txt disallows, also after a redirect', async (testContext) => {
  const { download, listPaths } = await startClient(testContext, {
    '/robots.txt': [200, 'User-agent: *\nDisallow: /private'],
    '/file': redirectTo('/private/file'),
  });
  await assert.rejects(download('/private/file'), { code: 'DISALLOWED' });
  await assert.rejects(download(), { code: 'DISALLOWED' });
  assert.deepEqual(listPaths(), ['/robots.txt', '/file']);
});

test('requests no file while robots.txt is unavailable', async (testContext) => {
  const { download, listPaths } = await startClient(testContext, { '/robots.txt': [503, ''] });
  await assert.rejects(download(), { code: 'UNAVAILABLE' });
  assert.deepEqual(listPaths(), ['/robots.txt']);
});

test('contacts no other host, also after a redirect', async (testContext) => {
  const otherHost = await startProvider(testContext, () => [200, 'content']);
  const { download } = await startClient(testContext, { '/file': redirectTo(`${otherHost.origin}/file`) });
  await assert.rejects(download(`${otherHost.origin}/file`), { code: 'UNKNOWN_HOST' });
  await assert.rejects(download(), { code: 'UNKNOWN_HOST' });
  assert.deepEqual(otherHost.requests, []);
});

test('never downloads from LH or MYHOME', async (testContext) => {
  const { download, listPaths } = await startClient(testContext, { '/file': [200, 'content'] });
  for (const source of ['LH', 'MYHOME']) await assert.rejects(download('/file', source), { code: 'UNKNOWN_HOST' });
  assert.deepEqual(listPaths(), []);
});

test('refuses an oversized file, a missing one and a redirect loop', async (testContext) => {
  const { download } = await startClient(
    testContext,
    { '/file': [200, 'x'.repeat(101)], '/loop': redirectTo('/loop') },
    { maxByteCount: 100 },
  );
  await assert.rejects(download(), { code: 'TOO_LARGE' });
  await assert.rejects(download('/absent'), { code: 'UNAVAILABLE', message: /HTTP 404/ });
  await assert.rejects(download('/loop'), { code: 'UNAVAILABLE', message: /redirects/ });
});

test('ends a request that stalls', async (testContext) => {
  const { download } = await startClient(testContext, { '/file': [] }, { requestTimeoutMs: 100 });
  await assert.rejects(download(), { code: 'UNAVAILABLE', message: /within 100 ms/ });
});
