import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { SOURCE_NAMES } from '../../server/src/ingestion/sources/definitions.js';
import { createApiClient } from '../support/api.js';
import { createScratchDatabase } from '../support/scratchDatabase.js';

const { databaseUrl, pool, drop } = await createScratchDatabase();
const sourceServer = createServer((_request, response) => response.writeHead(403).end()).listen(0, '127.0.0.1');
await once(sourceServer, 'listening');
const sourcePort = sourceServer.address().port;
const BASE_ENV = {
  ...process.env,
  ...Object.fromEntries(SOURCE_NAMES.map((source) => [`${source}_ORIGIN`, `http://127.0.0.1:${sourcePort}`])),
  DATABASE_URL: databaseUrl,
  DATA_GO_KR_SERVICE_KEY: 'test-key',
  HOST: '127.0.0.1',
  PORT: 0,
  LOG_LEVEL: 'info',
  PUSH_RELAY_URL: '',
};
const children = [];

after(async () => {
  for (const child of children) child.kill('SIGKILL');
  sourceServer.close().closeAllConnections();
  await drop();
});

function startCommand(name, env) {
  const path = fileURLToPath(new URL(`../../server/bin/${name}.js`, import.meta.url));
  const child = spawn(process.execPath, [path], { env: { ...BASE_ENV, ...env } });
  children.push(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  async function waitForOutput(pattern) {
    while (!pattern.test(output)) {
      assert.equal(child.exitCode ?? child.signalCode, null, output);
      await Promise.race([once(child.stdout, 'data'), result]);
    }
    return output.match(pattern)[0];
  }
  return { child, result, waitForOutput };
}

describe('production entry points', { concurrency: true }, () => {
  test('the API finishes a request in progress before it exits on SIGTERM', async () => {
    const { child, result, waitForOutput } = startCommand('api');
    const client = createApiClient(await waitForOutput(/http:\/\/127\.0\.0\.1:\d+/));
    const connection = await pool.connect();
    await connection.query('BEGIN; LOCK notice_aliases');
    const response = client.sendRequest('/notices/LH:1');
    const waitingLockQuery =
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
    while ((await connection.query(`${waitingLockQuery} AND mode = 'AccessShareLock'`)).rowCount === 0);

    child.kill('SIGTERM');
    await waitForOutput(/Shutting down/);
    child.kill('SIGTERM');
    await connection.query('COMMIT');
    connection.release();
    assert.equal((await response).body.code, 'NOTICE_NOT_FOUND');
    assert.equal((await result).exitCode, 0);
  });

  test('the worker logs JSON and exits cleanly on SIGINT', async () => {
    const { child, result, waitForOutput } = startCommand('worker');
    await waitForOutput(/Worker started/);
    child.kill('SIGINT');
    const { exitCode, output } = await result;
    assert.equal(exitCode, 0, output);
    assert.ok(
      output
        .trim()
        .split('\n')
        .every((line) => JSON.parse(line).level),
    );
  });

  test('status exits 1 while no source has succeeded', async () => {
    const { exitCode, output } = await startCommand('status').result;
    assert.equal(exitCode, 1);
    assert.match(output, /Needs attention\n[^]*LH: never succeeded/);
  });

  test('a start-up failure is one message that names the variable', async () => {
    const cases = [
      [{ PORT: 'abc' }, /^Invalid configuration.*\n {2}PORT must be an integer.*\n$/],
      [{ PORT: sourcePort }, /^Cannot listen on HOST=127\.0\.0\.1 PORT=\d+: .*EADDRINUSE.*\n$/],
      [{ DATABASE_URL: databaseUrl.replace('munpae_test_', 'munpae_absent_') }, /^Cannot query .*DATABASE_URL.*\n$/],
    ];
    for (const [env, expectedOutput] of cases) {
      const { exitCode, output } = await startCommand('api', env).result;
      assert.match(output, expectedOutput);
      assert.equal(exitCode, 1);
    }
  });

  test('commands refuse an unmigrated database, which migrate repairs', async (context) => {
    const database = await createScratchDatabase();
    context.after(database.drop);
    const { rows } = await database.pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    await database.pool.query(
      `DROP TABLE ${rows.map(({ tablename }) => tablename)}; DROP SCHEMA graphile_worker CASCADE`,
    );
    const env = { DATABASE_URL: database.databaseUrl };

    assert.match((await startCommand('status', env).result).output, /Run `npm run migrate` first/);
    const { exitCode, output } = await startCommand('migrate', env).result;
    assert.equal(exitCode, 0, output);
    assert.equal((await database.pool.query('SELECT FROM notices, graphile_worker.jobs')).rowCount, 0);
  });
});
