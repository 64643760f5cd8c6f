import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createApartmentRow } from '../../../server/src/ingestion/sources/applyhome/fixtures.js';
import { createPost } from '../../../server/src/ingestion/sources/gh/fixtures.js';
import { SALE_TYPE } from '../../../server/src/ingestion/sources/lh/fixtures.js';
import { clearDatabase, readNotices, setUpIngestion } from './harness.js';
import { createLhRevision, createLhRow, createMyhomeRow } from './providers.js';

const RUN_COUNT = 4;
const REISSUED_TITLE = '태백 솔내 행복주택 모집';
const ARRIVALS = [
  ['lhRows', createLhRow(1)],
  ['lhRows', createLhRevision(2, '[정정공고]', { CLSG_DT: '2027.01.25' })],
  ['lhRows', createLhRow(3, { PAN_NM: '[정정공고]새빛마을 행복주택 모집', CLSG_DT: '2027.01.27' })],
  ['myhomeRows', createMyhomeRow(1, 1)],
  ['myhomeRows', createMyhomeRow(3, 3, { sttusNm: '정정공고', beforePblancId: '1', endDe: '20270127' })],
  ['lhRows', createLhRow(11, { PAN_NM: REISSUED_TITLE })],
  ['lhRows', createLhRow(12, { PAN_NM: `[취소공고]${REISSUED_TITLE}` })],
  ['lhRows', createLhRow(13, { PAN_NM: REISSUED_TITLE, PAN_DT: '20270106' })],
  ['myhomeRows', createMyhomeRow(13, 13, { pblancNm: REISSUED_TITLE, rcritPblancDe: '20270106', url: '' })],
  ['lhRows', createLhRow(21, { ...SALE_TYPE, PAN_NM: '안산솔내 B-1블록 공공분양주택' })],
  ['lhRows', createLhRow(22, { ...SALE_TYPE, PAN_NM: '안산솔내 B-2블록 공공분양주택' })],
  ['applyhomeRows', createApartmentRow()],
  ['ghPosts', createPost({ title: '경기행복주택 모집' })],
  [
    'ghPosts',
    createPost({ pbancNo: '902', kindCode: '02', title: '[정정공고]경기행복주택 모집', postedAt: '2027-01-06' }),
  ],
];

test('arrival order changes no merged content, and no published id is lost', async (context) => {
  const { ingest, state } = await setUpIngestion(context);

  /** Serves each arrival only in the run that `runIndexes` gives it. Returns the surviving contents by their aliases. */
  async function ingestInOrder(runIndexes) {
    await clearDatabase();
    for (const runIndex of new Set(runIndexes.toSorted())) {
      for (const [listName] of ARRIVALS) state[listName] = [];
      for (const [listName, row] of ARRIVALS.filter((_, index) => runIndexes[index] === runIndex))
        state[listName].push(row);
      await ingest();
    }
    const notices = await readNotices();
    for (const { id, mergedIntoId } of Object.values(notices))
      assert.ok(notices[mergedIntoId ?? id].aliases.includes(id));
    const survivors = Object.values(notices).filter(({ mergedIntoId }) => !mergedIntoId);
    return Object.fromEntries(
      survivors.map(({ id, publishedAt, updatedAt, ...content }) => [content.aliases, content]),
    );
  }

  const expected = await ingestInOrder(ARRIVALS.map(() => 0));
  assert.deepEqual(Object.keys(expected).sort(), [
    'APPLYHOME:2027000901,LH:21',
    'GH:901,GH:902',
    'LH:1,LH:2,LH:3,MYHOME:rental-1,MYHOME:rental-3',
    'LH:11,LH:12',
    'LH:13,MYHOME:rental-13',
    'LH:22',
  ]);
  const runIndexes = fc.array(fc.nat(RUN_COUNT - 1), { minLength: ARRIVALS.length, maxLength: ARRIVALS.length });
  const property = fc.asyncProperty(runIndexes, async (indexes) =>
    assert.deepEqual(await ingestInOrder(indexes), expected),
  );
  await fc.assert(property, { seed: 20270107, numRuns: 15 });
});
