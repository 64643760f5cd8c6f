import { DATE_FIELDS } from './scheduleFields.js';

const WINDOW_FIELDS = { windowStart: 'startDate', windowEnd: 'endDate' };

/** Returns `{ field, label, getValue(schedule) }` for each date of a schedule. A lone window repeats the period. */
function listDateAccessors({ applicationWindows }) {
  const windowAccessors = (applicationWindows.length > 1 ? applicationWindows : []).flatMap(({ id, label }) =>
    Object.entries(WINDOW_FIELDS).map(([field, windowField]) => ({
      field,
      label,
      getValue: (schedule) => schedule.applicationWindows.find((window) => window.id === id)?.[windowField],
    })),
  );
  return [...DATE_FIELDS.map((field) => ({ field, getValue: (schedule) => schedule[field] })), ...windowAccessors];
}

/** Whether a date that both schedules give differs between them. A filled gap is not a change. */
export const hasMovedDate = (previous, current) =>
  listDateAccessors(current).some(
    ({ getValue }) => getValue(previous) && getValue(current) && getValue(previous) !== getValue(current),
  );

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
