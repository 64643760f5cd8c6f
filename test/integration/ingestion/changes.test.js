import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isListed } from '@munpae/domain';
import { createApartmentRow } from '../../../server/src/ingestion/sources/applyhome/fixtures.js';
import { assertFields } from '../../../server/src/ingestion/sources/fixtures.js';
import { createPost } from '../../../server/src/ingestion/sources/gh/fixtures.js';
import { createDwelling } from '../../../server/src/ingestion/sources/hug/fixtures.js';
import { getDatasetName, SALE_TYPE } from '../../../server/src/ingestion/sources/lh/fixtures.js';
import { assertNotices, readFindings, readNotices, readStatus, setUpIngestion } from './harness.js';
import { createHealthyState, createLhRevision, createLhRow, createLhUrl, createMyhomeRow } from './providers.js';

const DEADLINE_CHANGE = { field: 'applyEnd', previous: '2027-01-20', current: '2027-01-27' };
const CORRECTION = createLhRevision(2, '[정정공고]', { CLSG_DT: '2027.01.27' });
const CANCELLATION = createLhRevision(2, '[취소공고]');

test('an unchanged run changes no updatedAt, and absence withdraws nothing', async (context) => {
  const { ingest, state } = await setUpIngestion(context, createHealthyState());
  assert.equal((await ingest()).publishedCount, 5);
  const [notices, status] = [await readNotices(), await readStatus()];

  state.ghPosts[0].viewCount += 1;
  assertFields((await ingest()).sources.GH.counts, { newRecords: 0, changedRecords: 0 });
  for (const name of Object.keys(state)) delete state[name];
  assert.equal((await ingest()).publishedCount, 0);

  assert.deepEqual(await readNotices(), notices);
  const { syncedAt, lastIngestAt } = await readStatus();
  assert.deepEqual(syncedAt, status.syncedAt);
  assert.ok(lastIngestAt > status.lastIngestAt);
});

test("a portal's id holds when the agency publishes later", async (context) => {
  const { ingest, state, addReminder } = await setUpIngestion(context, { myhomeRows: [createMyhomeRow(1, 1)] });
  await ingest();
  const { publishedAt } = (await readNotices())['MYHOME:rental-1'];
  const { receivePushKinds } = await addReminder('MYHOME:rental-1');

  state.lhRows = [createLhRow(1)];
  await ingest();
  const fields = { source: 'LH', sourceId: '1', applyEndTime: '16:00', depositMinKrw: 18_000_000, publishedAt };
  await assertNotices({ 'MYHOME:rental-1': { ...fields, aliases: ['LH:1', 'MYHOME:rental-1'] } });
  assert.equal((await readNotices())['MYHOME:rental-1'].isCorrected, undefined);
  assert.deepEqual(await receivePushKinds(), []);
});

test("a special-supply reminder set on APPLYHOME's copy keeps its day when LH publishes", async (context) => {
  const { ingest, state, addReminder } = await setUpIngestion(context, { applyhomeRows: [createApartmentRow()] });
  await ingest();
  const { readReminders, receivePushKinds } = await addReminder('APPLYHOME:2027000901', 'special');

  const createSale = (number) =>
    createLhRow(number, { ...SALE_TYPE, PAN_NM: `안산솔내 B-${number}블록 입주자모집공고` });
  state.lhRows = [createSale(2), createSale(1)];
  await ingest();
  await assertNotices({ 'APPLYHOME:2027000901': { source: 'LH', sourceId: '1' }, 'LH:2': { aliases: ['LH:2'] } });
  assertFields((await readReminders())[0], { deadlineDate: '2027-01-18', state: 'SCHEDULED' });
  assert.deepEqual(await receivePushKinds(), []);
});

for (const [name, revision, expected] of [
  ['correction', CORRECTION, { applyEnd: '2027-01-27', isCorrected: true, dateChanges: [DEADLINE_CHANGE] }],
  ['cancellation', CANCELLATION, { applyEnd: '2027-01-20', withdrawn: true }],
]) {
  for (const [order, rows] of [
    ['after', [createLhRow(1), revision]],
    ['before', [revision, createLhRow(1)]],
  ]) {
    test(`the id holds when a ${name} arrives ${order} its original`, async (context) => {
      const { ingest, state } = await setUpIngestion(context);
      for (const row of rows) {
        state.lhRows = [row];
        await ingest();
      }
      await assertNotices({ [`LH:${rows[0].PAN_ID}`]: { ...expected, sourceId: '2', aliases: ['LH:1', 'LH:2'] } });
    });
  }
}

test('a cancellation notifies once and leaves the reissue listed', async (context) => {
  const { ingest, state, addReminder } = await setUpIngestion(context, { lhRows: [createLhRow(1)] });
  await ingest();
  const { receivePushKinds } = await addReminder('LH:1');
  state.lhRows.unshift(createLhRow(3, { PAN_DT: '20270107' }), CANCELLATION);
  await ingest();
  await assertNotices({ 'LH:1': { withdrawn: true }, 'LH:3': { withdrawn: false } });
  assert.deepEqual(await receivePushKinds(), ['WITHDRAWN']);
});

test('a cancellation in place withdraws the notice although it clears the deadline', async (context) => {
  const { ingest, state } = await setUpIngestion(context, { ghPosts: [createPost({ complexes: null })] });
  await ingest();
  Object.assign(state.ghPosts[0], { title: `[취소공고]${state.ghPosts[0].title}`, closingDate: '-' });
  await ingest();
  await assertNotices({ 'GH:901': { withdrawn: true, applyEnd: '2027-01-20' } });
});

for (const [link, url] of [
  ['panId', createLhUrl(1)],
  ['title', ''],
]) {
  for (const sources of [
    ['LH', 'MYHOME'],
    ['MYHOME', 'LH'],
  ]) {
    test(`a deadline that moves in ${sources.join(', then ')} notifies once (linked by ${link})`, async (context) => {
      const [lhRow, myhomeRow] = [createLhRow(1), createMyhomeRow(1, 1, { url })];
      const { ingest, addReminder } = await setUpIngestion(context, { lhRows: [lhRow], myhomeRows: [myhomeRow] });
      await ingest();
      const { readReminders, receivePushKinds } = await addReminder('LH:1');

      for (const source of sources) {
        if (source === 'LH') lhRow.CLSG_DT = '2027.01.27';
        else myhomeRow.endDe = '20270127';
        assert.equal((await ingest()).publishedCount, source === 'LH' ? 1 : 0);
        assert.deepEqual(await receivePushKinds(), source === 'LH' ? ['DEADLINE_CHANGED'] : []);
        assert.equal((await ingest()).publishedCount, 0);
      }
      await assertNotices({ 'LH:1': { applyEnd: '2027-01-27', isCorrected: true, dateChanges: [DEADLINE_CHANGE] } });
      assert.equal((await readReminders())[0].fireAt, '2027-01-26T00:00:00.000Z');
    });
  }
}

test("HUG's id holds when its deadline changes in place and changes back", async (context) => {
  const { ingest, state } = await setUpIngestion(context);
  for (const day of [27, 20, 27]) {
    state.hugRows = [createDwelling({ SBSR_RCVI_EDT: `202701${day}170000` })];
    await ingest();
  }
  await assertNotices({ 'HUG:20270106-11': { dateChanges: [DEADLINE_CHANGE] } });
});

test('a detail that arrives late fills gaps and is not a change', async (context) => {
  const intercept = (source, request) => source === 'LH' && getDatasetName(request) === 'detail' && [500, ''];
  const { ingest, state } = await setUpIngestion(context, { lhRows: [createLhRow(1)], intercept });
  await ingest();
  assert.equal((await readNotices())['LH:1'].applyStart, undefined);
  delete state.intercept;
  await ingest();
  const { applyStart, isCorrected, dateChanges } = (await readNotices())['LH:1'];
  assert.deepEqual([applyStart, isCorrected, dateChanges], ['2027-01-18', undefined, undefined]);
});

test('a record without a deadline is counted, and published when it gets one', async (context) => {
  const post = createPost({ closingDate: '-', complexes: null });
  const { ingest } = await setUpIngestion(context, { ghPosts: [post] });
  assert.deepEqual((await ingest()).sources.GH.skipCounts, { NO_DEADLINE: 1 });
  await assertNotices({});
  assert.deepEqual(await readFindings(), ['GH:901 NO_DEADLINE']);
  post.closingDate = '2027-01-20';
  await ingest();
  await assertNotices({ 'GH:901': { applyEnd: '2027-01-20' } });
  assert.deepEqual(await readFindings(), []);
});

test('two published notices merge into the earlier one, and part again if the link was wrong', async (context) => {
  const myhomeRow = createMyhomeRow(1, 1, { pblancNm: '새빛 모집', url: '' });
  const { db, ingest, state, addReminder } = await setUpIngestion(context, { lhRows: [createLhRow(1)] });
  const resolveAlias = async (alias) =>
    (await db.selectFrom('noticeAliases').selectAll().where('alias', '=', alias).executeTakeFirst()).noticeId;
  await ingest();
  state.myhomeRows = [myhomeRow];
  await ingest();
  const { readReminders, receivePushKinds } = await addReminder('MYHOME:rental-1');

  myhomeRow.url = createLhUrl(1);
  await ingest();
  await assertNotices({
    'LH:1': { aliases: ['LH:1', 'MYHOME:rental-1'] },
    'MYHOME:rental-1': { mergedIntoId: 'LH:1' },
  });
  assert.equal(await resolveAlias('MYHOME:rental-1'), 'LH:1');
  assertFields((await readReminders())[0], { noticeId: 'LH:1', state: 'SCHEDULED' });
  assert.equal((await ingest()).publishedCount, 0);

  myhomeRow.url = createLhUrl(2);
  state.lhRows.push(createLhRow(2, { PAN_NM: '새빛 모집' }));
  await ingest();
  await assertNotices({ 'LH:1': { aliases: ['LH:1'] }, 'MYHOME:rental-1': { aliases: ['LH:2', 'MYHOME:rental-1'] } });
  assert.ok(Object.values(await readNotices()).every(isListed));
  assert.equal(await resolveAlias('MYHOME:rental-1'), 'MYHOME:rental-1');
  assert.deepEqual(await receivePushKinds(), []);
});

test("LH's data stays when the portal's url changes while LH is down", async (context) => {
  const myhomeRows = [createMyhomeRow(1, 1)];
  const { ingest, state } = await setUpIngestion(context, { lhRows: [createLhRow(1)], myhomeRows });
  await ingest();
  myhomeRows[0].url = createLhUrl(2);
  state.intercept = (source) => source === 'LH' && [503, ''];
  assert.equal((await ingest()).publishedCount, 0);

  delete state.intercept;
  state.lhRows.unshift(CORRECTION);
  myhomeRows.push(createMyhomeRow(2, 2, { sttusNm: '정정공고', beginDe: '20270201', endDe: '20271231' }));
  await ingest();
  const aliases = ['LH:1', 'LH:2', 'MYHOME:rental-1', 'MYHOME:rental-2'];
  await assertNotices({ 'LH:1': { aliases, applyStart: '2027-01-18', applyEnd: '2027-01-27' } });
});
