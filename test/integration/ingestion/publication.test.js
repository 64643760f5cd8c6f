import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@munpae/domain';
import { publishNotices } from '../../../server/src/ingestion/publishNotices.js';
import { createNotice, NOW } from '../../support/notices.js';
import { readNotices, readStatus, setUpIngestion } from './harness.js';
import { createMyhomeRow } from './providers.js';

const formatOffset = (offsetMs) => new Date(NOW + offsetMs).toISOString();

test('updatedAt increases although the clock steps back, and publishedAt never changes', async (context) => {
  const ingestion = await setUpIngestion(context);
  await publishNotices(ingestion, [createNotice()]);
  ingestion.clock.time -= DAY_MS;
  await publishNotices(ingestion, [createNotice({ units: 1 })]);
  const { publishedAt, updatedAt } = (await readNotices())['LH:1001'];
  assert.deepEqual([publishedAt, updatedAt], [formatOffset(0), formatOffset(1)]);
});

test('concurrent publications get distinct timestamps, and syncedAt is the highest', async (context) => {
  const ingestion = await setUpIngestion(context);
  await Promise.all(['LH:1', 'LH:2', 'LH:3'].map((id) => publishNotices(ingestion, [createNotice({ id })])));
  assert.deepEqual(
    Object.values(await readNotices()).map(({ updatedAt }) => updatedAt),
    [0, 1, 2].map(formatOffset),
  );
  assert.equal((await readStatus()).syncedAt.toISOString(), formatOffset(2));
});

test('records in different batches merge, and none is lost between batches', async (context) => {
  const myhomeRows = Array.from({ length: 420 }, (_, index) => createMyhomeRow(1000 + index, 1 + (index % 210)));
  const { ingest } = await setUpIngestion(context, { myhomeRows });
  assert.equal((await ingest()).publishedCount, 210);
  assert.ok(Object.values(await readNotices()).every(({ aliases }) => aliases.length === 2));
});

test('a finished notice that breaks the schema is rejected, and nothing is written', async (context) => {
  const ingestion = await setUpIngestion(context);
  const notices = [createNotice(), createNotice({ id: 'LH:2', units: 0, undeclaredField: true })];
  await assert.rejects(publishNotices(ingestion, notices), /Notice LH:2 is invalid: units: .*; undeclaredField: /);
  assert.deepEqual(await readNotices(), {});
});
