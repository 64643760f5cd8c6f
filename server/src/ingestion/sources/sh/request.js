import { addDays } from '@munpae/domain';
import { SourceError } from '../../http/sourceError.js';
import { getHistoryStart, recordHistory } from '../boardHistory.js';
import { saveWithDetails } from '../details.js';
import { fetchAllPages } from '../paging.js';
import { selectValidPayloads } from '../validation.js';
import { readListPage, readPostPage } from './pages.js';
import { needsReview } from './titles.js';
import { getPostPath, LIST_PATH, SH_ORIGIN } from './urls.js';

export { parseShPayload as parsePayload } from './parse.js';

const LIST_DATASET = { name: 'SH list' };
// Without its post a notice has no dates, and a waiting room means that the site should be left alone.
const POST_DATASET = { name: 'SH post', maxConsecutiveFailures: 2, isRequired: true };
const REVIEW_DAYS = 7;

async function fetchListPage(client, page, historyStart) {
  const { rows, totalCount, pageNumber, pageCount } = await client.sendRequest({
    dataset: LIST_DATASET,
    path: LIST_PATH,
    query: { page },
    readResponse: readListPage,
  });
  if (totalCount === 0) throw new SourceError('UNAVAILABLE', 'the board has no rows');
  // A page past the end repeats page 1. A correction has a new seq under its old date, so no known post ends the list.
  const isLastPage = page >= pageCount || rows.at(-1)?.postedAt < historyStart;
  return { rows: pageNumber === page ? rows : [], totalCount, isLastPage };
}

const fetchPost = (client, { seq }) =>
  client.sendRequest({ dataset: POST_DATASET, path: getPostPath(seq), readResponse: readPostPage });

function reportUnreadPosts(run, rows) {
  const recentRows = rows.filter(({ postedAt }) => postedAt >= addDays(run.today, -REVIEW_DAYS));
  for (const { seq, title } of recentRows.filter((row) => needsReview(row.title))) {
    const message = `not read, but may announce or change a recruitment: ${title} ${SH_ORIGIN}${getPostPath(seq)}`;
    run.reportWarning({ code: 'UNREAD_POST', sourceId: seq, message });
  }
}

export async function collect(run) {
  const historyStart = getHistoryStart(run);
  const list = await fetchAllPages(run, LIST_DATASET, (page) => fetchListPage(run.client, page, historyStart));
  run.counts.rows = list.rows.length;
  reportUnreadPosts(run, list.rows);

  const payloads = list.rows.map((row) => ({ row }));
  const entries = await selectValidPayloads(run, LIST_DATASET, payloads, { hasDeadlines: false });
  const details = [{ name: 'detail', dataset: POST_DATASET, fetchContent: fetchPost }];
  await saveWithDetails(run, entries, { details, getListDeadline: () => null });
  await recordHistory(run, entries, list);
}

export const checkAccess = ({ client, checkDataset }) => checkDataset(LIST_DATASET, fetchListPage(client, 1));
