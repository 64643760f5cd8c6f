import { SourceError } from '../../http/sourceError.js';
import { parseDate } from '../../parsing/dates.js';
import { getHistoryStart, recordHistory } from '../boardHistory.js';
import { fetchAllPages } from '../paging.js';
import { saveValidPayloads } from '../validation.js';
import { readListPage } from './pages.js';
import { BOARD_ID } from './parse.js';

export { parseSeoulYouthPayload as parsePayload } from './parse.js';

const DATASET = { name: 'SEOUL_YOUTH' };

async function fetchPage(client, pageIndex, historyStart) {
  const page = await client.sendRequest({
    dataset: DATASET,
    path: '/youth/pgm/home/yohome/bbsListJson.json',
    form: {
      bbsId: BOARD_ID,
      pageIndex,
      searchAdresGu: '',
      searchCondition: '',
      searchKeyword: '',
      optn2: '',
      optn5: '',
    },
    readResponse: readListPage,
  });
  if (pageIndex === 1 && page.totalCount === 0) throw new SourceError('UNAVAILABLE', 'the board has no rows');
  return { ...page, isLastPage: parseDate(page.rows.at(-1)?.optn1) < historyStart };
}

export async function collect(run) {
  const historyStart = getHistoryStart(run);
  const list = await fetchAllPages(run, DATASET, (pageIndex) => fetchPage(run.client, pageIndex, historyStart));
  run.counts.rows = list.rows.length;
  const payloads = list.rows.map((row) => ({ row }));
  await recordHistory(run, await saveValidPayloads(run, DATASET, payloads), list);
}

export const checkAccess = ({ client, checkDataset }) => checkDataset(DATASET, fetchPage(client, 1));
