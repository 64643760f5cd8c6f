import { listDateAccessors, listScheduleChanges } from '@munpae/domain';
import { findMaximum } from '../parsing/values.js';

/** Whether a date or time that both schedules give differs between them. A filled gap is not a change. */
export const hasMovedDate = (previous, current) => listScheduleChanges(previous, current).length > 0;

// A detail can give an earlier deadline than the list row, which has not moved.
const lacksOnlyDetail = (earlier, latest) =>
  latest.hasDetail && earlier.hasDetail === false && earlier.applyEnd === latest.listDeadline;

// Each source is compared with its own history, because two sources that disagree are not a change.
function findPreviousValue(records, getValue, currentValue) {
  // Other sources matter only where they may hold an earlier revision that the preferred source lacks.
  const sources = (records[0]?.revisionKind === 'ORIGINAL' ? [records[0]] : records).map(({ source }) => source);
  for (const source of new Set(sources)) {
    const [latest, ...earlier] = records
      .filter((record) => record.source === source)
      .flatMap((record) => [record, ...record.earlierSchedules]);
    if (!latest.isSuperseded && (getValue(latest) ?? currentValue) !== currentValue) continue;
    const earlierValues = (latest.isSuperseded ? [latest, ...earlier] : earlier)
      .filter((version) => !lacksOnlyDetail(version, latest))
      .map(getValue)
      .filter(Boolean);
    if (earlierValues.length > 0) return earlierValues.find((value) => value !== currentValue);
  }
  return undefined;
}

/** Returns `{ field, label, previous, current }` for the latest move of each date in `schedule`, the merged one. */
export const listDateChanges = (schedule, records) =>
  listDateAccessors(schedule).flatMap(({ field, label, getValue }) => {
    const current = getValue(schedule);
    const previous = current && findPreviousValue(records, getValue, current);
    return previous ? [{ field, label, previous, current }] : [];
  });

/** Returns the date of the latest correction in `records`: a revision's posting, or an edit that a run observed. */
export const findCorrectionDate = (records) =>
  findMaximum(
    records.flatMap(({ revisionKind, revisedAt, earlierSchedules }) => [
      // A source that repeats the original's posting date on a correction does not say when that was made.
      revisionKind === 'CORRECTION' && records.some(({ postedAt }) => revisedAt > postedAt) ? revisedAt : null,
      earlierSchedules[0]?.replacedAt,
    ]),
  );
