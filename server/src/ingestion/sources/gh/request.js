import { addMonths } from '@munpae/domain';
import { catchSourceError, SourceError } from '../../http/sourceError.js';
import { parseDate } from '../../parsing/dates.js';
import { saveWithDetails } from '../details.js';
import { checkListSize } from '../listSize.js';
import { fetchAllPages } from '../paging.js';
import { selectValidPayloads } from '../validation.js';
import { readDetailPage, readListPage, readMainPage } from './pages.js';
import { getListDeadline } from './parse.js';
import { getDetailPath, getListPath, MAIN_PAGE_PATH } from './urls.js';

export { parseGhPayload as parsePayload } from './parse.js';

const LIST_DATASET = { name: 'GH list' };
const MAIN_PAGE_DATASET = { name: 'GH main page' };
const DETAIL_DATASET = { name: 'GH detail' };
const RENTAL_BOARD = 'sr7150';
const PURCHASED_RENTAL_BOARD = 'sr7155';
const HISTORY_MONTHS = 24;

async function fetchListPage({ client, today }, board, pageIndex) {
  const page = await client.sendRequest({
    dataset: LIST_DATASET,
    path: getListPath(board),
    query: { pageIndex },
    readResponse: readListPage,
  });
  // The rental board keeps every post since 2011.
  if (board === RENTAL_BOARD && pageIndex === 1 && page.rows.length === 0) {
    throw new SourceError('UNAVAILABLE', `board ${board} has no rows`);
  }
  // Rows are in order of posting date. Their numbers are not, so a known number does not end the list.
  const isLastPage = parseDate(page.rows.at(-1)?.postedAt) < addMonths(today, -HISTORY_MONTHS);
  return { ...page, rows: page.rows.map((row) => ({ board, ...row })), isLastPage };
}

const fetchDetail = (client, row) =>
  client.sendRequest({ dataset: DETAIL_DATASET, path: getDetailPath(row), readResponse: readDetailPage });

// The main page is the only structured source of a purchased rental's start date.
async function fetchMainPagePeriods(run) {
  const request = { dataset: MAIN_PAGE_DATASET, path: MAIN_PAGE_PATH, readResponse: readMainPage };
  const { value: periods = new Map(), error } = await catchSourceError(run.client.sendRequest(request));
  if (error) run.counts.missingDetails += 1;
  return periods;
}

async function createPayload(run, row, mainPagePeriods) {
  const storedPayload = await run.getStoredPayload(row.pbancNo);
  // A period outlives its card on the main page, but not a change of the list's deadline.
  const storedPeriod = storedPayload?.row.closingDate === row.closingDate ? storedPayload?.mainPagePeriod : undefined;
  return { ...storedPayload, row, mainPagePeriod: mainPagePeriods.get(row.pbancNo) ?? storedPeriod };
}

export async function collect(run) {
  const rows = [];
  for (const board of [RENTAL_BOARD, PURCHASED_RENTAL_BOARD]) {
    const list = await fetchAllPages(run, LIST_DATASET, (pageIndex) => fetchListPage(run, board, pageIndex));
    if (list.isComplete) checkListSize(run, LIST_DATASET, board, list.rows.map(getListDeadline));
    rows.push(...list.rows);
  }
  run.counts.rows = rows.length;
  if (rows.length === 0) return;

  const mainPagePeriods = await fetchMainPagePeriods(run);
  const payloads = [];
  for (const row of rows) payloads.push(await createPayload(run, row, mainPagePeriods));
  const entries = await selectValidPayloads(run, LIST_DATASET, payloads);
  const details = [{ name: 'detail', dataset: DETAIL_DATASET, fetchContent: fetchDetail }];
  await saveWithDetails(run, entries, { details, getListDeadline });
}

export const checkAccess = (check) => check.checkDataset(LIST_DATASET, fetchListPage(check, RENTAL_BOARD, 1));
