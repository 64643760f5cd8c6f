import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCapturingLogger } from '../../test/support/logs.js';

const INSTALL_ID = '3f2b8c1e-5a47-4d90-b6e3-7c1d2e9f0a54';

test('writes one JSON object per line', () => {
  const { logger, lines } = createCapturingLogger('info');
  logger.debug('Hidden');
  logger.info({ source: 'LH' }, 'Collected');
  const { level, source, msg } = JSON.parse(lines[0]);
  assert.deepEqual([lines.length, level, source, msg], [1, 'info', 'LH', 'Collected']);
});

test('removes install ids, tokens, keys and passwords from fields, messages and errors', () => {
  const { logger, lines } = createCapturingLogger();
  logger.info({ url: `/devices/${INSTALL_ID.toUpperCase()}` }, `Install ${INSTALL_ID}`);
  logger.info({ token: 'SECRET', device: { pushToken: 'SECRET' }, ingestion: { serviceKey: 'SECRET' } });
  logger.warn('GET "/list?serviceKey=SECRET%2B&page=2" and "/rows?API_KEY=SECRET" failed');
  logger.warn('postgresql://munpae:SECRET@127.0.0.1/munpae');
  const properties = { code: '23514', detail: 'Failing row contains (SECRET)', config: { params: { id: 'SECRET' } } };
  logger.error({ err: Object.assign(new Error('Query failed', { cause: new Error('Timeout') }), properties) });

  assert.doesNotMatch(lines.join(''), new RegExp(`SECRET|${INSTALL_ID}`, 'i'));
  const records = lines.map((line) => JSON.parse(line));
  assert.match(records[2].msg, /page=2/);
  assert.deepEqual([records[4].err.code, records[4].err.message], ['23514', 'Query failed: Timeout']);
});
