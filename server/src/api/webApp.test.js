import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync, gunzipSync } from 'node:zlib';
import { createNoticeStore } from '../../../dev/server/inMemoryApi/noticeStore.js';
import { createNotice, NOW } from '../../../test/support/notices.js';
import { createServer } from './createServer.js';

const DIGEST = '0123456789abcdef0123456789abcdef';
const INDEX_HTML = '<!doctype html><title>문패</title>';
const BUNDLE_PATH = `/_expo/static/js/web/index-${DIGEST}.js`;
const FONT_PATH = `/assets/assets/fonts/Sample.${DIGEST}.woff2`;
const BUNDLE = 'console.log("문패");\n'.repeat(200);
const FILES = {
  '/index.html': INDEX_HTML,
  '/.env': 'SECRET=1',
  [FONT_PATH]: 'font',
  [BUNDLE_PATH]: BUNDLE,
  [`${BUNDLE_PATH}.br`]: brotliCompressSync(BUNDLE),
};

const webRoot = mkdtempSync(join(tmpdir(), 'munpae-web-'));
for (const [path, content] of Object.entries(FILES)) {
  mkdirSync(dirname(join(webRoot, path)), { recursive: true });
  writeFileSync(join(webRoot, path), content);
}
const clock = { now: () => NOW };
const repository = createNoticeStore(clock);
repository.publish([createNotice()]);
const app = createServer({ repository, clock, webRoot, ruleSets: [], registerInstallDataRoutes() {} });

after(async () => {
  await app.close();
  rmSync(webRoot, { recursive: true });
});

const navigateTo = (url) => app.inject({ url, headers: { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' } });
const listVaryHeaders = ({ headers }) => String(headers.vary).split(/,\s*/);

test('answers a navigation to any page path with index.html', async () => {
  for (const url of ['/', '/browse', '/settings?x=1.5', '/notices/LH%3A1001', '/notices/LH:404']) {
    const response = await navigateTo(url);
    assert.deepEqual([response.statusCode, response.body], [200, INDEX_HTML], url);
    assert.equal(response.headers['cache-control'], 'no-cache');
    assert.deepEqual(listVaryHeaders(response), ['accept', 'accept-encoding']);
  }
});

test('answers an API call to the same notice path with JSON that no cache can take for the page', async () => {
  const headers = { accept: 'application/json, text/plain, */*', 'x-install-id': randomUUID() };
  for (const [url, statusCode] of Object.entries({ '/notices/LH:1001': 200, '/notices/LH:404': 404, '/other': 404 })) {
    const response = await app.inject({ url, headers });
    assert.equal(response.statusCode, statusCode);
    assert.match(response.headers['content-type'], /^application\/json/);
    assert.equal(response.headers['cache-control'], 'no-store', url);
    const compressedResponse = await app.inject({ url, headers: { ...headers, 'accept-encoding': 'gzip' } });
    assert.ok(listVaryHeaders(compressedResponse).includes('accept'), url);
  }
});

test('caches hashed files for a year, and sends them compressed', async () => {
  const brotliResponse = await app.inject({ url: BUNDLE_PATH, headers: { 'accept-encoding': 'gzip, br' } });
  assert.deepEqual(brotliResponse.rawPayload, FILES[`${BUNDLE_PATH}.br`]);
  assert.match(brotliResponse.headers['content-type'], /javascript/);
  const gzipResponse = await app.inject({ url: BUNDLE_PATH, headers: { 'accept-encoding': 'gzip' } });
  assert.equal(gunzipSync(gzipResponse.rawPayload).toString(), BUNDLE);
  for (const response of [brotliResponse, gzipResponse, await app.inject(FONT_PATH)]) {
    assert.equal(response.headers['cache-control'], 'public, max-age=31536000, immutable');
    assert.deepEqual(listVaryHeaders(response), ['accept-encoding']);
  }
});

test('refuses missing files, dotfiles and invalid paths', async () => {
  for (const url of [
    '/_expo/static/js/web/old.js',
    '/.env',
    '/..%2f..%2fpackage.json',
    '/a%00.js',
    `/${'a'.repeat(400)}.js`,
  ]) {
    const response = await app.inject(url);
    assert.ok(response.statusCode >= 400 && response.statusCode < 500, url);
    assert.deepEqual(Object.keys(response.json()), ['code', 'message']);
    assert.ok(!response.body.includes(webRoot), url);
  }
});

test('sets a content security policy that allows tiles and plain http, but no foreign script', async () => {
  const policy = (await navigateTo('/map')).headers['content-security-policy'];
  assert.match(policy, /script-src 'self';/);
  assert.match(policy, /img-src [^;]*https:/);
  assert.doesNotMatch(policy, /upgrade-insecure-requests/);
});
