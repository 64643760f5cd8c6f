import { createResultCodeError, readApiDocument } from '../../http/responses.js';
import { SourceError } from '../../http/sourceError.js';
import { groupBy } from '../../parsing/values.js';
import { restoreAbsentRows } from '../absentRows.js';
import { checkListSize } from '../listSize.js';
import { fetchAllPages, PAGE_SIZE, readTotalCount } from '../paging.js';
import { saveValidPayloads } from '../validation.js';
import { getSourceId } from './parse.js';

export { parseMyhomePayload as parsePayload } from './parse.js';

const DATASET = { name: 'MYHOME', dailyQuota: 1_000 };
const PATHS = { rental: '/1613000/HWSPR02/rsdtRcritNtcList', sale: '/1613000/HWSPR02/ltRsdtRcritNtcList' };
const NO_DATA_CODE = 3;
const ROW_FIELDS = {
  keyFields: ['houseSn', 'brtcNm', 'signguNm'],
  noticeFields: ['pblancNm', 'sttusNm', 'beforePblancId', 'url', 'beginDe', 'endDe', 'przwnerPresnatnDe'],
};

function readPage(response) {
  const document = readApiDocument(response);
  // The published schema has no `response` wrapper and a single object as `item`; the service sends both otherwise.
  const { header, body } = document.response ?? document;
  if (header?.resultCode === undefined) throw new SourceError('FORMAT', 'the response has no resultCode');
  if (Number(header.resultCode) === NO_DATA_CODE) return { rows: [], totalCount: 0 };
  if (Number(header.resultCode) !== 0) throw createResultCodeError(header.resultCode);
  return { rows: [body?.item ?? []].flat(), totalCount: readTotalCount(body?.totalCount, 'totalCount') };
}

const fetchPage = (client, kind, pageNo) =>
  client.sendRequest({
    dataset: DATASET,
    path: PATHS[kind],
    query: { pageNo, numOfRows: PAGE_SIZE },
    readResponse: readPage,
  });

async function createPayload(run, kind, sourceId, receivedRows) {
  const { rows, absentCount } = await restoreAbsentRows(run, sourceId, receivedRows, ROW_FIELDS);
  if (absentCount > 0) {
    run.reportWarning({ code: 'ABSENT_ROWS', sourceId, message: `${absentCount} of ${rows.length} rows are absent` });
  }
  return { kind, rows };
}

async function collectKind(run, kind) {
  const { rows, isComplete } = await fetchAllPages(run, DATASET, (pageNo) => fetchPage(run.client, kind, pageNo));
  run.counts.rows += rows.length;
  const getRowSourceId = (row) => getSourceId(kind, row?.pblancId);
  const rowsBySourceId = groupBy(rows, getRowSourceId);
  // A notice's rows are adjacent, so only the last notice can continue on a page that was not read.
  if (!isComplete) rowsBySourceId.delete(getRowSourceId(rows.at(-1)));
  const payloads = [];
  for (const [sourceId, noticeRows] of rowsBySourceId)
    payloads.push(await createPayload(run, kind, sourceId, noticeRows));
  const deadlines = (await saveValidPayloads(run, DATASET, payloads)).map(({ applyEnd }) => applyEnd);
  if (isComplete) checkListSize(run, DATASET, kind, deadlines);
}

export async function collect(run) {
  for (const kind of Object.keys(PATHS)) await collectKind(run, kind);
}

export const checkAccess = ({ client, checkDataset }) => checkDataset(DATASET, fetchPage(client, 'rental', 1));
