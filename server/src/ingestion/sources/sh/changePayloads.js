// Stores each change post with its candidate recruitments, because a parser sees one payload at a time.
import { getRetentionStartDate } from '@munpae/domain';
import { joinWords } from '../../parsing/text.js';
import { parseTitle } from '../../parsing/title.js';
import { listChangeTargets } from './changeTargets.js';
import { parseChangeTitle } from './changeTitles.js';
import { isRecruitment } from './titles.js';

const isApplied = (record) => record?.changePost?.candidateAliases.length === 0;

/** Notes the ids of the saved `entries`, since SH can remove a recruitment's post when it announces a change. */
export function recordPostIds({ state, today }, entries) {
  const postDates = [
    ...Object.entries(state.postDates ?? {}),
    ...entries.map((item) => [item.sourceId, item.postedAt]),
  ];
  state.postDates = Object.fromEntries(postDates.filter(([, postedAt]) => postedAt >= getRetentionStartDate(today)));
}

/** Returns a Map from the id of each stored post among `sourceIds` to `{ payload, record }`. */
export async function loadStoredPosts(run, sourceIds = Object.keys(run.state.postDates)) {
  const posts = new Map();
  for (const sourceId of sourceIds) {
    const payload = await run.getStoredPayload(sourceId);
    const record = payload && run.parsePayload(payload).record;
    if (record) posts.set(sourceId, { payload, record });
  }
  return posts;
}

/** Whether `row` has the title of `recruitmentRow`, apart from the revision markers that grouping reads. */
const hasSameTitle = (row, recruitmentRow) =>
  isRecruitment(row.title) &&
  joinWords(parseTitle(row.title).title) === joinWords(parseTitle(recruitmentRow.title).title);

/** Returns the stored row with `changeTitle` if the new title of `row` would discard a stored recruitment or period. */
async function keepStoredTitle(run, row, storedPayload) {
  const { row: storedRow, candidates } = storedPayload;
  const canBeRetitled = candidates ? !run.parsePayload(storedPayload).record?.applyEnd : hasSameTitle(row, storedRow);
  if (storedRow.title === row.title || canBeRetitled) return row;
  const retitledRow = { ...storedRow, changeTitle: row.title };
  // Saved at once, because a payload is not saved after a read that finds no period.
  if (storedRow.changeTitle !== row.title) await run.savePayload(row.seq, { ...storedPayload, row: retitledRow });
  return retitledRow;
}

/** Returns the `changeRows` of separate change posts, and the `otherRows`. A stored recruitment stays one. */
export async function partitionRows(run, rows) {
  const [changeRows, otherRows] = [[], []];
  for (const row of rows) {
    const isChange = Boolean(parseChangeTitle(row.title));
    const storedPayload = isChange && (await run.getStoredPayload(row.seq));
    if (!storedPayload) (isChange ? changeRows : otherRows).push(row);
    else (storedPayload.candidates ? changeRows : otherRows).push(await keepStoredTitle(run, row, storedPayload));
  }
  return { changeRows, otherRows };
}

/** Returns the last of `storedPosts` before `row` that moved the period of the recruitment `sourceId`. */
const findPreviousChange = (row, sourceId, storedPosts) =>
  [...storedPosts.values()]
    .filter(({ record }) => isApplied(record) && record.applyEnd && record.linkedAliases.includes(`SH:${sourceId}`))
    .sort((first, second) => first.record.sourceId - second.record.sourceId)
    .findLast(({ record }) => Number(record.sourceId) < Number(row.seq));

/** Returns the recruitments' records, each with its deadline at the time of `row`. */
const listRecruitments = (row, storedPosts) =>
  [...storedPosts.values()]
    .filter(({ record }) => !record.changePost)
    .map(({ record }) => ({
      ...record,
      applyEnd: findPreviousChange(row, record.sourceId, storedPosts)?.record.applyEnd ?? record.applyEnd,
    }));

function createCandidate(row, sourceId, storedPosts, listedRows) {
  const { payload } = findPreviousChange(row, sourceId, storedPosts) ?? {};
  return {
    row: storedPosts.get(sourceId).payload.row,
    isListed: listedRows.some(({ seq }) => seq === sourceId),
    previousChange: payload && { row: payload.row, facts: payload.detail.content.facts },
  };
}

function refreshCandidate(candidate, storedPosts) {
  const facts = storedPosts.get(candidate.row.seq)?.payload.detail?.content?.facts ?? candidate.facts;
  return { ...candidate, initialFacts: candidate.initialFacts ?? facts, facts };
}

/** @returns {import('./changeRecord.js').ChangeCandidate[]} Those found earlier stay, so that an outcome is stable. */
function listCandidates(row, storedPosts, listedRows) {
  const { payload, record } = storedPosts.get(row.seq) ?? {};
  const storedCandidates = payload?.candidates ?? [];
  const isUnchanged = payload?.row.title === row.title;
  const targets = isUnchanged && isApplied(record) ? [] : listChangeTargets(row, listRecruitments(row, storedPosts));
  const candidates = targets.map(({ sourceId, isExact }) => ({
    ...createCandidate(row, sourceId, storedPosts, listedRows),
    ...storedCandidates.find((candidate) => candidate.row.seq === sourceId),
    isExact,
  }));
  const earlierCandidates = storedCandidates
    .filter((candidate) => targets.every(({ sourceId }) => sourceId !== candidate.row.seq))
    .map((candidate) => ({ ...candidate, isExact: candidate.isExact && isUnchanged }));
  return [...candidates, ...earlierCandidates].map((candidate) => refreshCandidate(candidate, storedPosts));
}

/** Returns the list payload of a change post. Without `candidates` the parser treats it like any other row. */
export function createChangePayload(row, storedPosts, listedRows) {
  const candidates = listCandidates(row, storedPosts, listedRows);
  const isReplacement = candidates.every((candidate) => !candidate.isListed && hasSameTitle(row, candidate.row));
  return candidates.length === 0 || isReplacement ? { row } : { row, candidates };
}

/** Gives each applied change post that has left the board the latest facts of its recruitment. */
export async function refreshUnlistedChanges(run, storedPosts, listedRows) {
  for (const [sourceId, { payload, record }] of storedPosts) {
    if (!isApplied(record) || listedRows.some(({ seq }) => seq === sourceId)) continue;
    const candidates = payload.candidates.map((candidate) => refreshCandidate(candidate, storedPosts));
    await run.savePayload(sourceId, { ...payload, candidates });
  }
}
