import { addMonths } from '@munpae/domain';
import { readApiDocument } from '../../http/responses.js';
import { SourceError } from '../../http/sourceError.js';
import { parseText } from '../../parsing/text.js';
import { listRows } from '../../parsing/values.js';
import { saveWithDetails } from '../details.js';
import { checkListSize } from '../listSize.js';
import { fetchAllPages, PAGE_SIZE, readTotalCount } from '../paging.js';
import { selectValidPayloads } from '../validation.js';
import { getListDeadline, HOUSING_UPPER_TYPES } from './parse.js';

export { parseLhPayload as parsePayload } from './parse.js';

// Rolling notices stay open for well over a year, and the list filters on the posting date.
const HISTORY_MONTHS = 24;

const LIST_DATASET = { name: 'LH list', dailyQuota: 10_000, maxConsecutiveFailures: 2 };
const LIST_PATH = '/B552555/lhLeaseNoticeInfo1/lhLeaseNoticeInfo1';
const PERIOD_FIELDS = ['ACP_DTTM', 'SBSC_ACP_CLSG_DT', 'UST_ACP_CLSG_DTTM'];
const DETAIL_PARAMETERS = ['PAN_ID', 'SPL_INF_TP_CD', 'CCR_CNNT_SYS_DS_CD', 'UPP_AIS_TP_CD', 'AIS_TP_CD'];

/** Returns the member of LH's top-level array that holds the datasets. The other member echoes the request. */
function readBody(response) {
  const body = listRows(readApiDocument(response)).find(({ resHeader }) => resHeader);
  if (!body) throw new SourceError('FORMAT', 'the response has no resHeader');
  return body;
}

// Checked outside the client: SS_CODE N persists for single notices, so it must neither retry nor stop the dataset.
function assertAgencySuccess({ resHeader }) {
  if (listRows(resHeader)[0]?.SS_CODE !== 'Y') throw new SourceError('UNAVAILABLE', 'SS_CODE is not Y');
}

// A schedule in an unknown layout would replace the stored windows with none.
function assertKnownSchedule({ dsSplScdl }) {
  const hasPeriodField = (row) => PERIOD_FIELDS.some((field) => field in row);
  const rows = listRows(dsSplScdl);
  if (rows.length > 0 && !rows.some(hasPeriodField)) throw new SourceError('FORMAT', 'dsSplScdl has no period field');
}

async function fetchListPage({ client, today }, upperType, pageNumber) {
  // The portal documents other names for the range, which the service ignores in favour of the last two months.
  const query = {
    PG_SZ: PAGE_SIZE,
    PAGE: pageNumber,
    UPP_AIS_TP_CD: upperType,
    PAN_ST_DT: addMonths(today, -HISTORY_MONTHS).replaceAll('-', ''),
    PAN_ED_DT: addMonths(today, 1).replaceAll('-', ''),
  };
  const body = await client.sendRequest({ dataset: LIST_DATASET, path: LIST_PATH, query, readResponse: readBody });
  assertAgencySuccess(body);
  if (!Array.isArray(body.dsList)) throw new SourceError('FORMAT', 'the response has no dsList');
  const rowTotal = listRows(body.dsList).find(({ ALL_CNT }) => ALL_CNT)?.ALL_CNT;
  return { rows: body.dsList, totalCount: body.dsList.length > 0 ? readTotalCount(rowTotal, 'ALL_CNT') : 0 };
}

function defineDetail(name, path, datasetNamePattern) {
  const dataset = { name: `LH ${name}`, dailyQuota: 10_000 };
  async function fetchContent(client, row) {
    const query = Object.fromEntries(DETAIL_PARAMETERS.map((field) => [field, parseText(row[field]) ?? '']));
    const body = await client.sendRequest({ dataset, path, query, readResponse: readBody });
    assertAgencySuccess(body);
    assertKnownSchedule(body);
    const datasets = Object.entries(body).filter(
      ([datasetName, rows]) => datasetNamePattern.test(datasetName) && listRows(rows).length > 0,
    );
    return datasets.length > 0 ? Object.fromEntries(datasets) : null;
  }
  return { name, dataset, fetchContent };
}

// The patterns leave out the `…Nm` datasets, which hold column labels.
const DETAILS = [
  defineDetail(
    'detail',
    '/B552555/lhLeaseNoticeDtlInfo1/getLeaseNoticeDtlInfo1',
    /^ds(SplScdl|Sbd|EtcInfo|EtcList|CtrtPlc|AhflInfo|SbdAhfl)$/,
  ),
  defineDetail('supply', '/B552555/lhLeaseNoticeSplInfo1/getLeaseNoticeSplInfo1', /^dsList\d+$/),
];

// RNUM and ALL_CNT change whenever another notice is posted.
function createPayload(listRow) {
  const { RNUM, ALL_CNT, ...row } = listRow ?? {};
  return { row };
}

export async function collect(run) {
  const rows = [];
  for (const upperType of HOUSING_UPPER_TYPES) {
    const list = await fetchAllPages(run, LIST_DATASET, (pageNumber) => fetchListPage(run, upperType, pageNumber));
    if (list.isComplete) checkListSize(run, LIST_DATASET, upperType, listRows(list.rows).map(getListDeadline));
    rows.push(...list.rows);
  }
  run.counts.rows = rows.length;
  if (rows.length === 0) {
    run.reportError(LIST_DATASET, new SourceError('UNAVAILABLE', `no rows in the last ${HISTORY_MONTHS} months`));
  }
  const entries = await selectValidPayloads(run, LIST_DATASET, rows.map(createPayload));
  await saveWithDetails(run, entries, { details: DETAILS, getListDeadline });
}

export async function checkAccess(check) {
  const rows = await check.checkDataset(LIST_DATASET, fetchListPage(check, HOUSING_UPPER_TYPES[0], 1));
  // The gateway checks the key before the parameters, so a refusal shows even without a list row.
  const [row = {}] = listRows(rows);
  for (const { dataset, fetchContent } of DETAILS) {
    const toPage = (content) => ({ rows: Object.values(content ?? {}).flat() });
    await check.checkDataset(dataset, fetchContent(check.client, row).then(toPage));
  }
}
