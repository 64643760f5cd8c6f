import { createHash } from 'node:crypto';
import { addMonths, compareStrings, getWeekday } from '@munpae/domain';
import PQueue from 'p-queue';
import { catchSourceError } from '../http/sourceError.js';
import { findMaximum } from '../parsing/values.js';
import { wouldClearDeadline } from './validation.js';

const UNDATED_REFRESH_MONTHS = 3;
const MIN_REPORTED_FAILURE_COUNT = 2;

const hashValue = (value) => createHash('sha256').update(JSON.stringify(value)).digest();
const hashRow = (row) => hashValue(Object.entries(row).sort()).toString('hex', 0, 8);

function canStillApply({ postedAt, applyEnd, listDeadline }, today) {
  const lastDay = findMaximum([applyEnd, listDeadline]) ?? addMonths(postedAt, UNDATED_REFRESH_MONTHS);
  return lastDay >= today;
}

// Results follow months after the deadline and their dates rarely move, so each notice is read on one day a week.
function isResultRefreshDue({ sourceId, documentEnd, winnersAt }, today) {
  const isAwaitingResults = findMaximum([documentEnd, winnersAt]) >= today;
  return isAwaitingResults && hashValue(sourceId).readUInt32BE() % 7 === getWeekday(today);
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
  const isDue = storedDetail?.rowHash !== rowHash || entry.isActive || isResultRefreshDue(entry, run.today);
  if (!isDue) return storedDetail;
  if (run.client.getStopError(dataset)) {
    run.counts.deferredDetails += 1;
    return storedDetail;
  }

  const { value: content, error } = await catchSourceError(fetchContent(run.client, row));
  if (error) {
    outcome.errors.push(error);
    run.counts[run.client.getStopError(dataset) ? 'deferredDetails' : 'missingDetails'] += 1;
    return storedDetail;
  }
  outcome.hasContent ||= Boolean(content);
  if (content) return { rowHash, content, listDeadline: entry.listDeadline };
  run.counts.missingDetails += 1;
  return { ...storedDetail, rowHash };
}

// One notice's failure is only counted. A dataset is reported when it was stopped, or failed and gave nothing.
function reportDatasetFailure(run, dataset, { errors, hasContent }) {
  const hasAlwaysFailed = !hasContent && errors.length >= MIN_REPORTED_FAILURE_COUNT;
  const error = run.client.getStopError(dataset) ?? (hasAlwaysFailed ? errors[0] : null);
  if (error) run.reportError(dataset, error);
}

/**
 * Fetches the details of new, changed and unfinished notices, most urgent first, and saves each record at once.
 * A record is saved with its new list row and its stored details when a request fails or the quota is spent.
 *
 * @param entries the result of `selectValidPayloads`, where each payload has the list `row`
 * @param details `{ name, dataset, fetchContent(client, row) }`; the content is null when the source has none
 */
export async function saveWithDetails(run, entries, { details, getListDeadline }) {
  const outcomes = details.map(() => ({ errors: [], hasContent: false }));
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
      run.counts.invalidRows += 1;
    } else {
      await run.savePayload(entry.sourceId, payload);
    }
  }

  const queue = new PQueue({ concurrency: run.limits.concurrency });
  // After an abort or a database failure, no further request starts and no task outlives the run.
  queue.on('error', () => queue.clear());
  await queue.addAll(sortedEntries.map((entry) => () => processEntry(entry))).finally(() => queue.onIdle());
  details.forEach(({ dataset }, index) => reportDatasetFailure(run, dataset, outcomes[index]));
}
