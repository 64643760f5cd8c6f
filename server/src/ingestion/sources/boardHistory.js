// Decides how far back to read a board that lists its posts by date and takes one request for every ten.
import { addDays, addMonths, FOLLOW_UP_FIELDS, getRetentionStartDate } from '@munpae/domain';
import { findMaximum, findMinimum } from '../parsing/values.js';

// Posts are sometimes added under a date several weeks in the past.
const OVERLAP_DAYS = 35;
const UNDATED_MONTHS = 3;

/** Returns the date of a record's last stage, or a presumed one if it has no dates. */
export const getLastDate = (record) =>
  findMaximum(['applyEnd', ...FOLLOW_UP_FIELDS].map((field) => record[field])) ??
  addMonths(record.postedAt, UNDATED_MONTHS);

const listUnfinished = ({ state, today }) =>
  Object.entries(state.lastDates ?? {}).filter(([, lastDate]) => lastDate >= today);

/**
 * Returns the earliest posting date to read: 12 months back until one run has got that far, then as far as the oldest
 * unfinished notice, whose correction would appear under the same date.
 */
export function getHistoryStart(run) {
  const retentionStart = getRetentionStartDate(run.today);
  if (!run.state.listedAt) return retentionStart;
  const overlapStart = addDays(findMinimum([run.state.listedAt, run.today]), -OVERLAP_DAYS);
  return findMaximum([
    retentionStart,
    findMinimum([overlapStart, ...listUnfinished(run).map(([postedAt]) => postedAt)]),
  ]);
}

/** Notes the last stage of the saved `entries` by posting date, and whether the list was read to its start. */
export async function recordHistory(run, entries, { isComplete }) {
  const lastDates = Object.fromEntries(listUnfinished(run));
  for (const { sourceId, payload } of entries) {
    const { record } = run.parsePayload((await run.getStoredPayload(sourceId)) ?? payload);
    if (record) lastDates[record.postedAt] = findMaximum([lastDates[record.postedAt], getLastDate(record)]);
  }
  Object.assign(run.state, { lastDates }, isComplete && { listedAt: run.today });
}
