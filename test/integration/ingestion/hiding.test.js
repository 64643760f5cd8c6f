import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPost } from '../../../server/src/ingestion/sources/gh/fixtures.js';
import * as operator from '../../../server/src/operations/noticeCorrections.js';
import { assertNotices, readFindings, readNotices } from './harness.js';
import { REASON, setUpNotices } from './operatorHarness.js';
import { createLhRevision, createLhRow, createMyhomeRow } from './providers.js';

test('unlists a published notice until it is undone, without announcing a withdrawal', async (context) => {
  const ingestion = await setUpNotices(context);
  const { readReminders, receivePushKinds } = await ingestion.addReminder('LH:1');
  const { cautions } = (await readNotices())['LH:1'];
  await operator.hideNotices(ingestion, ['LH:1'], REASON);
  await ingestion.ingest();
  await assertNotices({ 'LH:1': { withdrawn: true, isHidden: true } });
  assert.deepEqual(await receivePushKinds(), ['HIDDEN']);
  assert.equal((await readReminders())[0].state, 'CANCELLED');

  await operator.unhideNotices(ingestion, ['LH:1']);
  await assertNotices({ 'LH:1': { withdrawn: false, isHidden: null, cautions } });
  assert.deepEqual(await receivePushKinds(), ['REINSTATED']);
  assert.equal((await readReminders())[0].state, 'SCHEDULED');
  await assert.rejects(operator.unhideNotices(ingestion, ['LH:1']), /LH:1 is not hidden/);
});

test("still announces the agency's later cancellation", async (context) => {
  const ingestion = await setUpNotices(context);
  const { receivePushKinds } = await ingestion.addReminder('LH:1');
  await operator.hideNotices(ingestion, ['LH:1'], REASON);
  await receivePushKinds();
  ingestion.state.lhRows.push(createLhRevision(2, '[취소공고]'));
  await ingestion.ingest();
  await assertNotices({ 'LH:1': { withdrawn: true, isHidden: null } });
  assert.deepEqual(await receivePushKinds(), ['WITHDRAWN']);
});

test('is not announced after the deadline', async (context) => {
  const ingestion = await setUpNotices(context);
  const { receivePushKinds } = await ingestion.addReminder('LH:1');
  ingestion.clock.time = Date.parse('2027-01-21T00:00:00Z');
  await operator.hideNotices(ingestion, ['LH:1'], REASON);
  assert.deepEqual(await receivePushKinds(), []);
});

test('dismisses an unpublished record, which is named again when it gets a deadline', async (context) => {
  const ingestion = await setUpNotices(context, { ghPosts: [createPost({ closingDate: '-', complexes: null })] });
  await operator.hideNotices(ingestion, ['GH:901'], REASON);
  assert.deepEqual(await readFindings(), []);
  ingestion.state.ghPosts[0].closingDate = '2027-01-20';
  await ingestion.ingest();
  await assertNotices({});
  assert.deepEqual(await readFindings(), ['GH:901 SOURCE_CHANGED']);
});

for (const hiddenId of ['LH:1', 'MYHOME:rental-1']) {
  test(`hidden as a duplicate, ${hiddenId} does not hide the notice that a source later links it to`, async (context) => {
    const myhomeRows = [createMyhomeRow(1, 1, { pblancNm: '새빛마을 행복주택', url: '' })];
    const ingestion = await setUpNotices(context, { lhRows: [createLhRow(1)], myhomeRows });
    const { receivePushKinds } = await ingestion.addReminder(hiddenId === 'LH:1' ? 'MYHOME:rental-1' : 'LH:1');
    await operator.hideNotices(ingestion, [hiddenId], REASON);
    myhomeRows[0] = createMyhomeRow(1, 1);
    await ingestion.ingest();
    await assertNotices({ 'LH:1': { withdrawn: false }, 'MYHOME:rental-1': { mergedIntoId: 'LH:1' } });
    assert.deepEqual(await receivePushKinds(), []);

    await operator.hideNotices(ingestion, [hiddenId], REASON);
    await assertNotices({ 'LH:1': { isHidden: true }, 'MYHOME:rental-1': {} });
    await operator.unhideNotices(ingestion, [hiddenId]);
    await assertNotices({ 'LH:1': { withdrawn: false }, 'MYHOME:rental-1': {} });
  });
}
