import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@munpae/domain';
import { createApartmentRow } from '../../../server/src/ingestion/sources/applyhome/fixtures.js';
import { API_KEY, assertFields, createGatewayError } from '../../../server/src/ingestion/sources/fixtures.js';
import { createPost } from '../../../server/src/ingestion/sources/gh/fixtures.js';
import { createDwelling } from '../../../server/src/ingestion/sources/hug/fixtures.js';
import { createReply, getDatasetName } from '../../../server/src/ingestion/sources/lh/fixtures.js';
import { TODAY } from '../../support/notices.js';
import { readNotices, readStatus, setUpIngestion } from './harness.js';
import { createHealthyState, createLhRow, createMyhomeRow } from './providers.js';

const MAINTENANCE_PAGE = '<!DOCTYPE html><html><body>시스템 점검 중입니다.</body></html>';
const XML_QUOTA_ERROR =
  '<OpenAPI_ServiceResponse><cmmMsgHeader><returnReasonCode>22</returnReasonCode></cmmMsgHeader></OpenAPI_ServiceResponse>';
const NEW_IDS = {
  APPLYHOME: 'APPLYHOME:2',
  LH: 'LH:2',
  MYHOME: 'MYHOME:rental-8',
  GH: 'GH:902',
  HUG: 'HUG:20270107-11',
};
const SOURCES = Object.keys(NEW_IDS);

function addNewRows(state) {
  state.applyhomeRows.unshift(createApartmentRow({ HOUSE_MANAGE_NO: '2', PBLANC_NO: '2' }));
  state.lhRows.unshift(createLhRow(2, { PAN_NM: '용인 솔내 행복주택 모집' }));
  state.myhomeRows.unshift(createMyhomeRow(8, 8, { pblancNm: '화성 솔내 행복주택 모집' }));
  state.ghPosts.unshift(createPost({ pbancNo: '902' }));
  state.hugRows.unshift(createDwelling({ COLL_ANNO_DT: '20270107' }));
}

function replyWithRenamedField({ query }) {
  const { CLSG_DT, ...row } = createLhRow(1, { ALL_CNT: '1' });
  return createReply(query, { dsList: [{ ...row, CLOSE_DT: CLSG_DT }] });
}

function replyInEucKr({ query }) {
  const [status, body] = createReply(query, { dsList: [createLhRow(1, { ALL_CNT: '1', PAN_NM: '|' })] });
  const [head, tail] = JSON.stringify(body)
    .split('|')
    .map((text) => Buffer.from(text));
  return [
    status,
    Buffer.concat([head, Buffer.from('c7e0baba', 'hex'), tail]),
    { 'Content-Type': 'application/json; charset=UTF-8' },
  ];
}

function dropConnection(_request, response) {
  response.destroy();
  return [];
}

const refuseDataset = (datasetName) => (request) =>
  getDatasetName(request) === datasetName && [403, createGatewayError('30')];

// A partial fault still lets the source's new row through.
const FAULTS = [
  ['a refused key', 'MYHOME', 'AUTH', () => [403, createGatewayError('30')]],
  ['a gateway timeout', 'LH', 'UNAVAILABLE', () => [504, createGatewayError('05')]],
  ['an XML error with HTTP 200', 'MYHOME', 'QUOTA', () => [200, XML_QUOTA_ERROR]],
  ['a plain-text error', 'LH', 'AUTH', () => [200, 'Unauthorized\n']],
  ['an error that echoes the key', 'APPLYHOME', 'AUTH', () => [401, { code: -401, msg: `${API_KEY} 오류` }]],
  ['an empty dataset', 'APPLYHOME', 'UNAVAILABLE', () => [200, { data: [], matchCount: 0, totalCount: 0 }]],
  ['EUC-KR that is declared as UTF-8', 'LH', 'FORMAT', replyInEucKr],
  ['an empty list after a full one', 'MYHOME', 'UNAVAILABLE', () => [200, { header: { resultCode: '03' } }]],
  ['NO_DATA during a round', 'HUG', 'UNAVAILABLE', () => [200, [{ ERROR_CODE: '03' }]]],
  [
    'an empty page 2',
    'LH',
    'FORMAT',
    ({ query }) => query.PAGE === '2' && createReply(query, { dsList: [] }),
    { isPartial: true },
  ],
  ['a maintenance page', 'GH', '(FORMAT|UNAVAILABLE)', () => [200, MAINTENANCE_PAGE]],
  ['a maintenance page', 'LH', '(FORMAT|UNAVAILABLE)', () => [200, MAINTENANCE_PAGE]],
  ['truncated JSON', 'HUG', 'FORMAT', () => [200, JSON.stringify([createDwelling()]).slice(0, -20)]],
  ['a dropped connection', 'MYHOME', 'UNAVAILABLE', dropConnection],
  ['a renamed field', 'LH', 'FORMAT', replyWithRenamedField],
  ['a failure on page 2', 'LH', 'UNAVAILABLE', ({ query }) => query.PAGE === '2' && [500, ''], { isPartial: true }],
  ['a refused detail dataset', 'LH', 'AUTH', refuseDataset('detail'), { isPartial: true }],
  ['a refused supply dataset', 'LH', 'AUTH', refuseDataset('supply'), { isPartial: true }],
];

const listFailedSources = (status) => SOURCES.filter((source) => status[source].error);

for (const [name, failingSource, errorCode, reply, { isPartial } = {}] of FAULTS) {
  test(`${name} from ${failingSource} is reported, loses nothing and is recovered from`, async (context) => {
    const { ingest, state, logLines } = await setUpIngestion(context, { ...createHealthyState(), pageSize: 1 });
    await ingest();
    const [earlierNotices, earlierStatus] = [await readNotices(), await readStatus()];

    addNewRows(state);
    state.intercept = (source, request, response) => source === failingSource && reply(request, response);
    const result = await ingest();
    const [notices, status] = [await readNotices(), await readStatus()];
    assertFields(notices, earlierNotices);
    assert.deepEqual(
      SOURCES.filter((source) => !notices[NEW_IDS[source]]),
      isPartial ? [] : [failingSource],
    );
    assert.deepEqual(listFailedSources(status), [failingSource]);
    assert.match(status[failingSource].error, new RegExp(`^${errorCode}: `));
    assert.deepEqual(status[failingSource].updatedAt, earlierStatus[failingSource].updatedAt);
    assert.ok(status.lastIngestAt > earlierStatus.lastIngestAt);
    assert.doesNotMatch(JSON.stringify([result, status, logLines]), /fixture(\+|%2B)api|127\.0\.0\.1/);

    delete state.intercept;
    await ingest();
    assert.equal(Object.keys(await readNotices()).length, 10);
    assert.deepEqual(listFailedSources(await readStatus()), []);
  });
}

test('a 4 MB page of tables is refused within the heap of the worker, and every source is published', async (context) => {
  const page = `<html><body>${'<table><tr><td>1</td></tr></table>'.repeat(120_000)}</body></html>`;
  const intercept = (_source, { path }) => path.endsWith('DetailView.do') && [200, page];
  const { startCommand } = await setUpIngestion(context, { ...createHealthyState(), intercept });
  const { exitCode } = await startCommand([], { NODE_OPTIONS: '--max-old-space-size=256' }).result;
  assert.equal(exitCode, 0);
  assert.deepEqual(
    Object.values(await readNotices())
      .map(({ source }) => source)
      .sort(),
    SOURCES.toSorted(),
  );
});

test('when every connection stalls, the run ends and lastIngestAt stays', async (context) => {
  const { ingest, state } = await setUpIngestion(context, createHealthyState());
  await ingest();
  const [notices, { lastIngestAt }] = [await readNotices(), await readStatus()];

  state.intercept = () => [];
  const { sources } = await ingest({ limits: { timeoutMs: 20, retryCount: 0 } });
  for (const source of SOURCES) assert.match(sources[source].error, /^UNAVAILABLE: .*20 ms/);
  assert.deepEqual(await readNotices(), notices);
  assert.deepEqual((await readStatus()).lastIngestAt, lastIngestAt);

  delete state.intercept;
  await ingest();
  assert.deepEqual(listFailedSources(await readStatus()), []);
});

test('bad rows are cleaned or counted, and stop no other row', async (context) => {
  const lhRows = [
    createLhRow(1, { PAN_NM: '새빛\0 모집', DTL_URL: 'javascript:alert(1)' }),
    createLhRow(2, { CLSG_DT: '2027.02.30' }),
    createLhRow(3, { CLSG_DT: '9999.12.31' }),
    createLhRow(4, { PAN_NM: '' }),
    createLhRow(5, { PAN_NM: "솔내\ud83c'); DROP TABLE notices; --" }),
  ];
  const { ingest } = await setUpIngestion(context, { lhRows });
  const { error, counts, skipCounts } = (await ingest()).sources.LH;
  assert.deepEqual([error, counts.invalidRows, skipCounts], [null, 1, { NO_DEADLINE: 2 }]);
  const notices = await readNotices();
  assert.deepEqual(Object.keys(notices), ['LH:1', 'LH:5']);
  assert.equal(notices['LH:1'].title, '새빛 모집');
  assert.match(notices['LH:1'].originalUrl, /^https:\/\//);

  lhRows[1].CLSG_DT = '2027.01.29';
  await ingest();
  assert.equal((await readNotices())['LH:2'].applyEnd, '2027-01-29');
});

test("a placeholder that overwrites a deadline does not hand the notice to the portal's dates", async (context) => {
  const lhRows = [createLhRow(1), createLhRow(2)];
  const myhomeRows = [createMyhomeRow(1, 1, { endDe: '20271231' })];
  const { ingest } = await setUpIngestion(context, { lhRows, myhomeRows });
  await ingest();
  lhRows[0].CLSG_DT = '9999.12.31';
  const { publishedCount, sources } = await ingest();
  assert.deepEqual([publishedCount, sources.LH.counts.invalidRows], [0, 1]);
});

test('an unreadable stored record keeps its notice and stops no other', async (context) => {
  const { db, ingest, state, logLines } = await setUpIngestion(context, createHealthyState());
  await ingest();
  const notices = await readNotices();
  await db.updateTable('sourceRecords').set({ earlierSchedules: '[null]' }).where('source', '=', 'LH').execute();
  await db.updateTable('sourceRecords').set({ payload: '{}' }).where('source', '=', 'HUG').execute();
  addNewRows(state);
  const { publishedCount, sources } = await ingest();
  assert.deepEqual(
    [publishedCount, sources.LH.skipCounts, sources.HUG.skipCounts],
    [5, { MERGE_ERROR: 1 }, { INVALID_PAYLOAD: 1 }],
  );
  assertFields(await readNotices(), notices);
  assert.match(logLines.join(), /"noticeId":"LH:1"/);
});

test('a run that reaches the daily quota keeps its progress, and the next day completes it', async (context) => {
  const lhRows = [1, 2, 3].map((panId) => createLhRow(panId));
  const { db, clock, ingest, requests } = await setUpIngestion(context, { lhRows });
  await db
    .insertInto('sourceRequestCounts')
    .values({ dataset: 'LH detail', requestDate: TODAY, requestCount: 9998 })
    .execute();

  async function assertRun(expected) {
    const { error } = (await ingest()).sources.LH;
    const requestCount = requests.filter((request) => getDatasetName(request) === 'detail').length;
    const detailCount = Object.values(await readNotices()).filter(({ applyStart }) => applyStart).length;
    assert.deepEqual({ errorCode: error?.split(':')[0], requestCount, detailCount }, expected);
  }
  await assertRun({ errorCode: 'QUOTA', requestCount: 2, detailCount: 2 });
  await assertRun({ errorCode: 'QUOTA', requestCount: 0, detailCount: 2 });
  clock.time += DAY_MS;
  await assertRun({ errorCode: undefined, requestCount: 3, detailCount: 3 });
});
