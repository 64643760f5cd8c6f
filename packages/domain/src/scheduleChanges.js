import { FINAL_WINDOW_ID, getWindowKind } from './deadlines.js';
import { FOLLOW_UP_FIELDS } from './timeline.js';

const DATE_FIELDS = ['applyStart', 'applyEnd', 'applyEndTime', ...FOLLOW_UP_FIELDS, 'documentEndTime'];

/** By the `field` of a date change: the field of the application window. */
export const WINDOW_CHANGE_FIELDS = { windowStart: 'startDate', windowEnd: 'endDate', windowEndTime: 'endTime' };

const STATE_FIELDS = ['id', 'withdrawn', 'isHidden', 'isPostponed'];
const REVISION_FIELDS = ['source', 'sourceId', 'isCorrected', 'correctedAt', 'correctionReason'];
const SNAPSHOT_WINDOW_FIELDS = ['id', 'label', 'isRestricted', ...Object.values(WINDOW_CHANGE_FIELDS)];

const pickKnownFields = (object, fields) =>
  Object.fromEntries(fields.filter((field) => object[field]).map((field) => [field, object[field]]));

/** Returns the dates and the revision of this version of a notice. The deadline functions accept it as a notice. */
export const createScheduleSnapshot = (notice) => ({
  ...pickKnownFields(notice, [...STATE_FIELDS, ...REVISION_FIELDS, ...DATE_FIELDS]),
  applicationWindows: (notice.applicationWindows ?? []).map((window) =>
    pickKnownFields(window, SNAPSHOT_WINDOW_FIELDS),
  ),
});

// A window that has been split from its kind, or has joined it, shares the dates of the kind's single window.
const findCounterpart = ({ applicationWindows }, windowId) =>
  applicationWindows.find(({ id }) => id === windowId) ??
  applicationWindows.find(({ id }) => id === getWindowKind(windowId));

const listWindowAccessors = (windows) =>
  windows.flatMap(({ id, label }) =>
    Object.entries(WINDOW_CHANGE_FIELDS).map(([field, windowField]) => ({
      field,
      label,
      getValue: (schedule) => findCounterpart(schedule, id)?.[windowField],
    })),
  );

/** Returns `{ field, label, getValue(schedule) }` for each date and time of a schedule. A lone window repeats the period. */
export const listDateAccessors = ({ applicationWindows }) => [
  ...DATE_FIELDS.map((field) => ({ field, getValue: (schedule) => schedule[field] })),
  ...listWindowAccessors(applicationWindows.length > 1 ? applicationWindows : []),
];

/** Returns `{ field, label, previous, current }` for each value that both schedules give and that differs. */
export function listScheduleChanges(previousSchedule, schedule) {
  const isListed = ({ id }) =>
    schedule.applicationWindows.length > 1 && schedule.applicationWindows.some((window) => window.id === id);
  const previousWindows = previousSchedule.applicationWindows.length > 1 ? previousSchedule.applicationWindows : [];
  return [...listDateAccessors(schedule), ...listWindowAccessors(previousWindows.filter((window) => !isListed(window)))]
    .map(({ getValue, ...change }) => ({
      ...change,
      previous: getValue(previousSchedule),
      current: getValue(schedule),
    }))
    .filter(({ previous, current }) => previous && current && previous !== current);
}

// An agency's record that replaces a portal's has another `sourceId` without being another revision.
const hasNewCorrection = (snapshot, notice) =>
  Boolean(notice.isCorrected) &&
  (!snapshot.isCorrected ||
    (snapshot.source === notice.source &&
      (snapshot.sourceId !== notice.sourceId ||
        (snapshot.correctionReason ?? '') !== (notice.correctionReason ?? ''))));

/** Returns `{ dateChanges, isCorrected }` since the version in `snapshot`, or null if there is nothing to show. */
export function getUnseenChanges(snapshot, notice) {
  if (!snapshot) return null;
  const dateChanges = listScheduleChanges(snapshot, notice);
  const isCorrected = hasNewCorrection(snapshot, notice);
  return dateChanges.length > 0 || isCorrected ? { dateChanges, isCorrected } : null;
}

const FOLLOW_UP_DEADLINE_FIELDS = ['documentEnd', 'documentEndTime', 'contractEnd'];
const FINAL_DEADLINE_FIELDS = ['applyEnd', 'applyEndTime'];
const WINDOW_DEADLINE_FIELDS = ['windowEnd', 'windowEndTime'];

/**
 * Adds `isOwn` to the date changes of `notice` and puts the user's own deadline first: `deadline`, the effective one,
 * or after applying those of the documents and the contract. Other dates that still concern the user follow.
 */
export function sortDateChanges(dateChanges, { notice, deadline, isApplied }) {
  const hasOwnWindow = deadline.windowId !== FINAL_WINDOW_ID && notice.applicationWindows.length > 1;
  function getRank({ field, label }) {
    if (isApplied) return FOLLOW_UP_DEADLINE_FIELDS.includes(field) ? 0 : FOLLOW_UP_FIELDS.includes(field) ? 1 : 2;
    const isOwnPeriod = hasOwnWindow ? label === deadline.label : field.startsWith('apply');
    if (isOwnPeriod) return [...WINDOW_DEADLINE_FIELDS, ...FINAL_DEADLINE_FIELDS].includes(field) ? 0 : 1;
    return FINAL_DEADLINE_FIELDS.includes(field) ? 2 : 3;
  }
  return dateChanges
    .map((change) => ({ ...change, isOwn: getRank(change) === 0 }))
    .sort((first, second) => getRank(first) - getRank(second));
}
