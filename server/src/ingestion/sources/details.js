import { createHash } from 'node:crypto';
import { addMonths, compareStrings, countDaysBetween, getWeekday } from '@munpae/domain';
import PQueue from 'p-queue';
import { catchSourceError } from '../http/sourceError.js';
import { findMaximum } from '../parsing/values.js';
import { reportInvalidRow, wouldClearDeadline } from './validation.js';

const UNDATED_REFRESH_MONTHS = 3;
const DAILY_REFRESH_DAYS = 14;
const MIN_REPORTED_FAILURE_COUNT = 2;

const hashValue = (value) => createHash('sha256').update(JSON.stringify(value)).digest();
const hashRow = (row) => hashValue(Object.entries(row).sort()).toString('hex', 0, 8);

function canStillApply({ postedAt, applyEnd, listDeadline }, today) {
  const lastDay = findMaximum([applyEnd, listDeadline]) ?? addMonths(postedAt, UNDATED_REFRESH_MONTHS);
  return lastDay >= today;
}

// A closed notice is read daily around each later stage, because an extension is often posted after the old date.
// Stages that are months away rarely move, so each such notice is read on one day a week.
function isFollowUpRefreshDue({ sourceId, followUpDates }, today) {
  if (followUpDates.some((date) => Math.abs(countDaysBetween(today, date)) <= DAILY_REFRESH_DAYS)) return true;
  return findMaximum(followUpDates) >= today && hashValue(sourceId).readUInt32BE() % 7 === getWeekday(today);
}

/** Returns the details that the provider has answered for today, as an object that the caller adds keys to. */
function getDailyReads({ state, today }) {
  if (state.detailReads?.date !== today) state.detailReads = { date: today, keys: {} };
  return state.detailReads.keys;
}

/** Orders notices that can still be applied for first, closing soonest, then the most recently closed. */
function compareUrgency(first, second) {
  if (first.isActive !== second.isActive) return first.isActive ? -1 : 1;
  const order = compareStrings(first.applyEnd ?? '9999', second.applyEnd ?? '9999');
  return first.isActive ? order : -order;
}

/**
 * Returns the detail to store: `{ rowHash, content, listDeadline }`. `rowHash` identifies the list row that the last
 * answered request was for, and `listDeadline` is the list's deadline at the time when `content` was received.
 */
async function refreshDetail(run, entry, { name, dataset, fetchContent }, outcome) {
  const { row, [name]: storedDetail } = entry.payload;
  const rowHash = hashRow(row);
  const [dailyReads, readKey] = [getDailyReads(run), `${name}:${entry.sourceId}`];
  const isDue =
    storedDetail?.rowHash !== rowHash ||
    entry.isActive ||
    (!dailyReads[readKey] && isFollowUpRefreshDue(entry, run.today));
  if (!isDue) return storedDetail;
  if (run.client.getStopError(dataset)) {
    run.counts.deferredDetails += 1;
    return storedDetail;
  }

  const { value: content, error } = await catchSourceError(fetchContent(run.client, row));
  if (error) {
    outcome.failures.push({ sourceId: entry.sourceId, error });
    run.counts[run.client.getStopError(dataset) ? 'deferredDetails' : 'missingDetails'] += 1;
    return storedDetail;
  }
  dailyReads[readKey] = true;
  outcome.hasContent ||= Boolean(content);
  if (content) return { rowHash, content, listDeadline: entry.listDeadline };
  run.counts.missingDetails += 1;
  return { ...storedDetail, rowHash };
}

// A dataset fails when it was stopped, failed and gave nothing, or is required and was unavailable once. Otherwise one
// notice's failure is only counted, unless its response is unreadable, which no later run will repair.
function reportFailures(run, dataset, { failures, hasContent }) {
  const hasAlwaysFailed = !hasContent && failures.length >= MIN_REPORTED_FAILURE_COUNT;
  const isFatal = ({ error }) => hasAlwaysFailed || (dataset.isRequired && error.kind === 'UNAVAILABLE');
  const datasetError = run.client.getStopError(dataset) ?? failures.find(isFatal)?.error;
  if (datasetError) return run.reportError(dataset, datasetError);
  for (const { sourceId, error } of failures.filter((failure) => failure.error.kind === 'FORMAT')) {
    run.reportWarning({ code: 'UNREADABLE_DETAIL', sourceId, message: `${dataset.name}: ${error.message}` });
  }
}

/**
 * Fetches the details of new, changed and unfinished notices, most urgent first, and saves each record at once.
 * A record is saved with its new list row and its stored details when a request fails or the quota is spent.
 *
 * @param entries the result of `selectValidPayloads`, where each payload has the list `row`
 * @param details `{ name, dataset, fetchContent(client, row) }`; the content is null when the source has none
 */
export async function saveWithDetails(run, entries, { details, getListDeadline }) {
  const outcomes = details.map(() => ({ failures: [], hasContent: false }));
  const sortedEntries = entries
    .map((entry) => ({ ...entry, listDeadline: getListDeadline(entry.payload.row) }))
    .map((entry) => ({ ...entry, isActive: canStillApply(entry, run.today) }))
    .sort(compareUrgency);

  async function processEntry(entry) {
    const storedPayload = await run.getStoredPayload(entry.sourceId);
    const payload = { ...storedPayload, ...entry.payload };
    for (const [index, detail] of details.entries()) {
      payload[detail.name] = await refreshDetail(run, { ...entry, payload }, detail, outcomes[index]);
    }
    // Without a date in the list, the deadline depends on the detail that was just refreshed.
    if (!entry.listDeadline && wouldClearDeadline(run, run.parsePayload(payload).record, storedPayload)) {
      reportInvalidRow(run, { skipReason: 'INVALID_DEADLINE', sourceId: entry.sourceId });
    } else {
      await run.savePayload(entry.sourceId, payload);
    }
  }

  const queue = new PQueue({ concurrency: run.limits.concurrency });
  // After an abort or a database failure, no further request starts and no task outlives the run.
  queue.on('error', () => queue.clear());
  await queue.addAll(sortedEntries.map((entry) => () => processEntry(entry))).finally(() => queue.onIdle());
  details.forEach(({ dataset }, index) => reportFailures(run, dataset, outcomes[index]));
}
