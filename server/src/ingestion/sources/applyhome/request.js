import { addMonths } from '@munpae/domain';
import { readApiDocument } from '../../http/responses.js';
import { SourceError } from '../../http/sourceError.js';
import { parseIdentifier } from '../../parsing/text.js';
import { listRows, sortByContent } from '../../parsing/values.js';
import { saveWithDetails } from '../details.js';
import { checkListSize } from '../listSize.js';
import { fetchAllPages, PAGE_SIZE, readTotalCount } from '../paging.js';
import { selectValidPayloads } from '../validation.js';
import { getListDeadline } from './parse.js';

export { parseApplyhomePayload as parsePayload } from './parse.js';

const DATASET = { name: 'APPLYHOME', dailyQuota: 40_000 };
const OPERATION_PREFIXES = { APT: 'getAPTLttotPblanc', URBTY: 'getUrbtyOfctlLttotPblanc' };

// The app shows deadlines of the last 12 months, and applications close within two months of the announcement.
const HISTORY_MONTHS = 14;
const UNIT_TYPE_PAGE_SIZE = 500;

function readPage(response) {
  const { data, matchCount, totalCount } = readApiDocument(response);
  if (!Array.isArray(data)) throw new SourceError('FORMAT', 'the response has no data array');
  // totalCount ignores the filter. It is 0 while the provider reloads the dataset.
  if (readTotalCount(totalCount, 'totalCount') === 0) throw new SourceError('UNAVAILABLE', 'the dataset is empty');
  return { rows: data, totalCount: readTotalCount(matchCount, 'matchCount') };
}

const fetchOperation = (client, operation, query) =>
  client.sendRequest({
    dataset: DATASET,
    path: `/api/ApplyhomeInfoDetailSvc/v1/${operation}`,
    query,
    readResponse: readPage,
  });

// Dates are compared as strings, so the filter needs the format of these two families: YYYY-MM-DD.
const fetchListPage = ({ client, today }, family, page) =>
  fetchOperation(client, `${OPERATION_PREFIXES[family]}Detail`, {
    page,
    perPage: PAGE_SIZE,
    'cond[RCRIT_PBLANC_DE::GTE]': addMonths(today, -HISTORY_MONTHS),
  });

async function fetchUnitTypes(client, family, row) {
  const { rows } = await fetchOperation(client, `${OPERATION_PREFIXES[family]}Mdl`, {
    page: 1,
    perPage: UNIT_TYPE_PAGE_SIZE,
    'cond[HOUSE_MANAGE_NO::EQ]': parseIdentifier(row.HOUSE_MANAGE_NO ?? row.PBLANC_NO),
    'cond[PBLANC_NO::EQ]': parseIdentifier(row.PBLANC_NO),
  });
  return rows.length > 0 ? sortByContent(listRows(rows)) : null;
}

async function fetchEntries(run, family) {
  const { rows, isComplete } = await fetchAllPages(run, DATASET, (page) => fetchListPage(run, family, page));
  if (isComplete) checkListSize(run, DATASET, family, listRows(rows).map(getListDeadline));
  run.counts.rows += rows.length;
  const payloads = rows.map((row) => ({ family, row }));
  return selectValidPayloads(run, DATASET, payloads);
}

export async function collect(run) {
  // Both lists come first, because failing unit-type requests stop the whole dataset.
  const entriesByFamily = new Map();
  for (const family of Object.keys(OPERATION_PREFIXES)) entriesByFamily.set(family, await fetchEntries(run, family));

  for (const [family, entries] of entriesByFamily) {
    const fetchContent = (client, row) => fetchUnitTypes(client, family, row);
    const details = [{ name: 'unitTypes', dataset: DATASET, fetchContent }];
    await saveWithDetails(run, entries, { details, getListDeadline });
  }
}

export const checkAccess = (check) => check.checkDataset(DATASET, fetchListPage(check, 'APT', 1));
