import { addDays } from '@munpae/domain';
import { SourceError } from '../../http/sourceError.js';
import { getHistoryStart, recordHistory } from '../boardHistory.js';
import { saveWithDetails } from '../details.js';
import { fetchAllPages } from '../paging.js';
import { selectValidPayloads } from '../validation.js';
import {
  createChangePayload,
  loadStoredPosts,
  partitionRows,
  recordPostIds,
  refreshUnlistedChanges,
} from './changePayloads.js';
import { parseChangeTitle } from './changeTitles.js';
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

function fetchPost(client, row) {
  const changeTitle = row.changeTitle ?? (parseChangeTitle(row.title) && row.title);
  const readResponse = (response) => readPostPage(response, changeTitle);
  return client.sendRequest({ dataset: POST_DATASET, path: getPostPath(row.seq), readResponse });
}

async function savePosts(run, payloads) {
  const entries = await selectValidPayloads(run, LIST_DATASET, payloads, { hasDeadlines: false });
  const details = [{ name: 'detail', dataset: POST_DATASET, fetchContent: fetchPost }];
  await saveWithDetails(run, entries, { details, getListDeadline: () => null });
  recordPostIds(run, entries);
  return entries;
}

async function saveChangePosts(run, changeRows, listedRows) {
  const storedPosts = await loadStoredPosts(run);
  await refreshUnlistedChanges(run, storedPosts, listedRows);
  const entries = [];
  // Oldest first, because a post is compared with the change before it.
  for (const row of changeRows.toSorted((first, second) => first.seq - second.seq)) {
    entries.push(...(await savePosts(run, [createChangePayload(row, storedPosts, listedRows)])));
    for (const [sourceId, post] of await loadStoredPosts(run, [row.seq])) storedPosts.set(sourceId, post);
  }
  return entries;
}

// A change that cautions a notice is named at any age, because it can be listed under the recruitment's old date.
async function isUnresolvedPost(run, { seq, title, postedAt }) {
  const payload = parseChangeTitle(title) && (await run.getStoredPayload(seq));
  if (!payload) return postedAt >= addDays(run.today, -REVIEW_DAYS) && needsReview(title);
  const { changePost, revisionKind } = run.parsePayload(payload).record ?? {};
  return payload.row.changeTitle ? revisionKind !== 'CANCELLATION' : Boolean(changePost?.caution);
}

async function reportUnreadPosts(run, rows) {
  for (const row of rows) {
    if (!(await isUnresolvedPost(run, row))) continue;
    const message = `not applied, but may announce or change a recruitment: ${row.title} ${SH_ORIGIN}${getPostPath(row.seq)}`;
    run.reportWarning({ code: 'UNREAD_POST', sourceId: row.seq, message });
  }
}

export async function collect(run) {
  const historyStart = getHistoryStart(run);
  const list = await fetchAllPages(run, LIST_DATASET, (page) => fetchListPage(run.client, page, historyStart));
  run.counts.rows = list.rows.length;

  const { changeRows, otherRows } = await partitionRows(run, list.rows);
  const payloads = otherRows.map((row) => ({ row }));
  const entries = await savePosts(run, payloads);
  // Until one list is complete, a change post can seem to have only one candidate.
  run.state.hasAllPostIds ||= list.isComplete;
  const changeEntries = run.state.hasAllPostIds ? await saveChangePosts(run, changeRows, list.rows) : [];
  await reportUnreadPosts(run, list.rows);
  await recordHistory(run, [...entries, ...changeEntries], list);
}

export const checkAccess = ({ client, checkDataset }) => checkDataset(LIST_DATASET, fetchListPage(client, 1));
