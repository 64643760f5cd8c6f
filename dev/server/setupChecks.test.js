import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from '../../scripts/expo.mjs';
import { checkDatabaseServer } from './databaseServer.js';
import { loadDevConfig } from './devConfig.js';

// A socket path that does not exist, so that no connection is attempted.
const UNREACHABLE_URL = 'postgresql://munpae:secret@localhost/postgres?host=/nonexistent';

const assertScriptFails = (args, env, stderr) =>
  assert.rejects(
    promisify(execFile)(process.execPath, args, {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, DATA_GO_KR_SERVICE_KEY: '', ...env },
    }),
    {
      code: 1,
      stderr,
    },
  );

for (const script of ['dev/server/start.js', 'scripts/run-tests.mjs']) {
  test(`${script} reports an unreachable database in one line, without the password`, () =>
    assertScriptFails(
      [script],
      { DATABASE_URL: UNREACHABLE_URL },
      /^(?!.*secret)Cannot connect to PostgreSQL.*DATABASE_URL.*\n$/,
    ));
}

test('a taken port is reported with the variable that changes it', async (context) => {
  const server = createServer().listen(0, '127.0.0.1');
  context.after(() => server.close());
  await once(server, 'listening');
  const env = { HOST: '127.0.0.1', PORT: server.address().port };
  await assertScriptFails(['dev/server/start.js'], env, /^Port \d+ is in use\..* set PORT .*\n$/);
});

test('--iphone without an Expo session names the login command', async (context) => {
  const homeDirectory = mkdtempSync(join(tmpdir(), 'munpae-home-'));
  context.after(() => rmSync(homeDirectory, { recursive: true }));
  const env = { HOME: homeDirectory, USERPROFILE: homeDirectory, EXPO_TOKEN: '' };
  await assertScriptFails(['dev/server/start.js', '--iphone'], env, /^--iphone .*Not logged in.*npx expo login.*\n$/);
});

test('a missing browser is reported before any suite runs', () =>
  assertScriptFails(
    ['scripts/run-tests.mjs', 'browser'],
    { CHROMIUM_PATH: '/nonexistent' },
    /^Chromium was not found.*\n$/,
  ));

test('a DATABASE_URL of another kind is reported', () =>
  assert.rejects(checkDatabaseServer('localhost:5432'), /not a PostgreSQL address/));

test('a service key selects the configured sources and another database', () => {
  const summarizeConfig = (key) => {
    const { isSampleData, databaseUrl } = loadDevConfig({ DATABASE_URL: UNREACHABLE_URL, DATA_GO_KR_SERVICE_KEY: key });
    return [isSampleData, new URL(databaseUrl).pathname];
  };
  assert.deepEqual(summarizeConfig(' '), [true, '/munpae_dev_sample']);
  assert.deepEqual(summarizeConfig('key'), [false, '/munpae_dev_live']);
});
