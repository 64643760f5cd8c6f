import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@munpae/domain';
import { attachDocument } from '../../server/src/documents/attachDocument.js';
import { listUnclosedNotices } from '../../server/src/documents/documentStates.js';
import { listDownloads } from '../../server/src/documents/downloading/downloadAttempts.js';
import { downloadDocuments } from '../../server/src/documents/downloading/downloadDocuments.js';
import { createNoticePdf } from '../../server/src/documents/fixtures.js';
import { formatMissingDocument } from '../../server/src/documents/formatDocuments.js';
import { createComplex, createPost } from '../../server/src/ingestion/sources/gh/fixtures.js';
import { createDwelling } from '../../server/src/ingestion/sources/hug/fixtures.js';
import * as lh from '../../server/src/ingestion/sources/lh/fixtures.js';
import { readNotices, setUpIngestion } from './ingestion/harness.js';
import { createLhRevision, createLhRow } from './ingestion/providers.js';

const LH_FILE_NAME = '새빛마을 행복주택 공고문.pdf';
const HUG_ROWS = [createDwelling(), createDwelling({ AREA_DCD_NM: '경기도', AREA_DTL_DCD_NM: '경기 부천시' })];

const noticePdf = await createNoticePdf();
const directory = await mkdtemp(join(tmpdir(), 'munpae-documents-'));
after(() => rm(directory, { recursive: true }));

async function saveFile(name, bytes = noticePdf) {
  await writeFile(join(directory, name), bytes);
  return join(directory, name);
}

const createGhPost = (fileId, overrides) =>
  createPost({
    files: [['입주자 모집 공고문.pdf', `/sr/sr7150/selectFileDown.do?atchFileSn=${fileId}`]],
    ...overrides,
  });

const isFileRequest = ({ path }) => /selectFileDown|lhFile|\.pdf$/.test(path);

function createLhDetail({ query }) {
  const file = {
    SL_PAN_AHFL_DS_CD_NM: '공고문(PDF)',
    CMN_AHFL_NM: LH_FILE_NAME,
    AHFL_URL: `https://lh.example/lhFile.do?fileid=${query.PAN_ID}`,
  };
  return lh.createReply(query, { ...lh.RENTAL_DETAIL, dsAhflInfo: [file] });
}

/** Ingests `state` from providers that answer every file request with `state.file`. */
async function setUpDocuments(testContext, state) {
  state.file ??= noticePdf;
  state.intercept = (source, request) => {
    if (request.path === '/robots.txt') return [404, ''];
    if (isFileRequest(request)) return [200, state.file];
    return source === 'LH' && lh.getDatasetName(request) === 'detail' && createLhDetail(request);
  };
  const context = await setUpIngestion(testContext, state);
  await context.ingest();
  return {
    ...context,
    /** Runs the job, and resolves to the number of files that it requested. */
    async countDownloads() {
      context.requests.length = 0;
      await downloadDocuments(context);
      return context.requests.filter(isFileRequest).length;
    },
    attachFile: async (path, options) =>
      attachDocument(context, path, { states: await listUnclosedNotices(context), ...options }),
  };
}

describe('the download job', () => {
  test("reads a HUG round's file once for all its provinces, and nothing from LH", async (testContext) => {
    const file = await createNoticePdf({ applyStart: '2027-01-06', applyEnd: '2027-01-18', applyEndTime: '17:00' });
    const { countDownloads, ingest } = await setUpDocuments(testContext, {
      file,
      hugRows: HUG_ROWS,
      lhRows: [createLhRow(1)],
    });
    assert.equal(await countDownloads(), 1);
    const notices = await readNotices();
    for (const id of ['HUG:20270106-11', 'HUG:20270106-41']) {
      assert.deepEqual([notices[id].winnersAt, notices[id].document.pages.winnersAt], ['2027-04-15', 3]);
    }
    assert.equal(notices['LH:1'].document, undefined);
    assert.equal((await ingest()).publishedCount, 0);
    assert.equal(await countDownloads(), 0);
  });

  test('drops the facts of a replaced file, then reads the new one', async (testContext) => {
    const { countDownloads, ingest, state, clock } = await setUpDocuments(testContext, { ghPosts: [createGhPost(1)] });
    await countDownloads();
    assert.equal((await readNotices())['GH:901'].document.isIncomeTestWaived, true);
    state.ghPosts = [createGhPost(2)];
    clock.time += DAY_MS;
    await ingest();
    assert.equal((await readNotices())['GH:901'].document, undefined);
    assert.equal(await countDownloads(), 1);
    assert.match((await readNotices())['GH:901'].document.url, /atchFileSn=2$/);
  });

  test('publishes an undated record with the period of its document', async (testContext) => {
    const undatedFields = { closingDate: '', complexes: [createComplex({ schedule: {} })] };
    const { countDownloads, ingest, state, clock } = await setUpDocuments(testContext, {
      ghPosts: [createGhPost(1, undatedFields)],
    });
    assert.deepEqual(await readNotices(), {});
    await countDownloads();
    assert.equal((await readNotices())['GH:901'].document.pages.applyEnd, 3);

    state.ghPosts = [createGhPost(2, undatedFields)];
    clock.time += DAY_MS;
    await ingest();
    const { applyEnd, document } = (await readNotices())['GH:901'];
    assert.deepEqual([applyEnd, document], ['2027-01-20', undefined]);
    assert.equal(await countDownloads(), 1);
  });

  test('changes nothing after an error page, and retries later', async (testContext) => {
    const context = await setUpDocuments(testContext, { ghPosts: [createGhPost(1)], file: '<html>오류</html>' });
    const notices = await readNotices();
    assert.equal(await context.countDownloads(), 1);
    assert.deepEqual(await readNotices(), notices);
    const [state] = await listUnclosedNotices(context);
    assert.match(
      formatMissingDocument(state, await listDownloads(context.db)),
      /HTML_PAGE; the worker will retry\)\n {2}https:.*atchFileSn=1$/,
    );
    assert.equal(await context.countDownloads(), 0);
    context.state.file = noticePdf;
    context.clock.time += HOUR_MS;
    assert.equal(await context.countDownloads(), 1);
    assert.equal((await readNotices())['GH:901'].document.carLimitKrw, 45_420_000);
  });

  test('lets only one of two workers request a file, and does not repeat a final refusal', async (testContext) => {
    const context = await setUpDocuments(testContext, { ghPosts: [createGhPost(1)] });
    const dependencies = { ...context, limits: { maxByteCount: 100 } };
    const results = await Promise.all([downloadDocuments(dependencies), downloadDocuments(dependencies)]);
    assert.deepEqual(results.flat(), [{ noticeId: 'GH:901', errorCode: 'TOO_LARGE' }]);
    context.clock.time += DAY_MS;
    assert.equal(await context.countDownloads(), 0);
  });

  test('skips a closed notice', async (testContext) => {
    const { countDownloads, clock } = await setUpDocuments(testContext, { ghPosts: [createGhPost(1)] });
    clock.time = Date.parse('2027-01-20T18:00+09:00');
    assert.equal(await countDownloads(), 0);
  });
});

describe('attaching a file', () => {
  test('matches the name that a browser gave it, and survives ingestion until a correction', async (testContext) => {
    const { attachFile, ingest, state } = await setUpDocuments(testContext, { lhRows: [createLhRow(1)] });
    const path = await saveFile('새빛마을+행복주택+공고문 (1).pdf'.normalize('NFD'));
    assert.deepEqual((await attachFile(path)).noticeIds, ['LH:1']);
    await ingest();
    const listDeposits = async () =>
      (await readNotices())['LH:1'].unitTypes.flatMap(({ amounts }) => amounts.map(({ depositKrw }) => depositKrw));
    assert.deepEqual(await listDeposits(), [40_000_000, 42_360_000, 110_000_000]);

    state.lhRows.unshift(createLhRevision(2, '[정정공고]'));
    await ingest();
    assert.deepEqual(await listDeposits(), []);
    await assert.rejects(attachFile(path), { code: 'EARLIER_REVISION' });
    assert.deepEqual((await attachFile(path, { isForced: true })).noticeIds, ['LH:1']);
  });

  test('refuses a name that no notice or several list', async (testContext) => {
    const lhRows = [createLhRow(1), createLhRow(5, { PAN_NM: '안산 솔내 행복주택 입주자 모집' })];
    const { attachFile } = await setUpDocuments(testContext, { lhRows });
    await assert.rejects(attachFile(await saveFile('other.pdf')), { code: 'NO_MATCH' });
    await assert.rejects(attachFile(await saveFile(LH_FILE_NAME)), { code: 'AMBIGUOUS', message: /LH:1, LH:5/ });
    await assert.rejects(attachFile(join(directory, 'absent.pdf')), { code: 'UNREADABLE' });
  });

  test('refuses the document of another period', async (testContext) => {
    const { attachFile } = await setUpDocuments(testContext, { lhRows: [createLhRow(1)] });
    const bytes = await createNoticePdf({ applyStart: '2027-02-01', applyEnd: '2027-02-03' });
    await assert.rejects(attachFile(await saveFile(LH_FILE_NAME, bytes)), { code: 'OTHER_NOTICE' });
  });
});

test('a notice that was published before the migration keeps its content, then gains its document', async (testContext) => {
  const { pool, ingest, countDownloads } = await setUpDocuments(testContext, { ghPosts: [createGhPost(1)] });
  await pool.query('DROP TABLE notice_documents, document_downloads');
  await pool.query(
    await readFile(new URL('../../server/migrations/1799300000007_documents.sql', import.meta.url), 'utf8'),
  );
  assert.equal((await ingest()).publishedCount, 0);
  await countDownloads();
  assert.equal((await readNotices())['GH:901'].document.isAssetTestWaived, true);
});

test('the commands extract, attach and detach', async (testContext) => {
  const { runScript } = await setUpDocuments(testContext, { lhRows: [createLhRow(1)] });
  const [path, errorPagePath] = [await saveFile('saved.pdf'), await saveFile('error.pdf', '<html></html>')];
  const extracted = await runScript('notice', 'extract', path);
  assert.deepEqual(Object.keys(JSON.parse(extracted.output)), ['facts', 'rents', 'pages']);

  const attached = await runScript('notice', 'attach', errorPagePath, path, '--id', 'LH:1');
  assert.equal(attached.exitCode, 1);
  for (const pattern of [
    /error\.pdf: HTML_PAGE/,
    /2 +42,360,000 +169,440 +16A 청년/,
    /LH:1 shows: .*rents of 2 of 2 unit types/,
  ]) {
    assert.match(attached.output, pattern);
  }
  assert.equal((await readNotices())['LH:1'].depositMinKrw, 40_000_000);

  assert.equal((await runScript('notice', 'detach', 'LH:1')).exitCode, 0);
  const { document, depositMinKrw } = (await readNotices())['LH:1'];
  assert.deepEqual([document, depositMinKrw], [undefined, undefined]);
});
