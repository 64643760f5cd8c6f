import { formatLongDate, isValidDate, toKoreaDate } from '@munpae/domain';
import { listDateChanges } from '../merging/dateChanges.js';
import { POSTPONED_CAUTION } from '../merging/mergeSchedule.js';
import { repairSchedule } from '../merging/repairSchedule.js';
import { PERIOD_FIELDS, SCHEDULE_FIELDS } from '../merging/scheduleFields.js';
import { removeMethodPeriods } from '../parsing/applicationMethods.js';
import {
  getSourceValue,
  isCorrectionExpired,
  parseWindowPath,
  POSTPONED_VALUE,
  TIME_FIELDS,
} from './correctableFields.js';

export const isScheduleCorrection = ({ field }) =>
  SCHEDULE_FIELDS.includes(field) || field === 'isPostponed' || Boolean(parseWindowPath(field));

export const listActiveScheduleCorrections = (sourceNotice, corrections) =>
  corrections.filter((item) => isScheduleCorrection(item) && !isCorrectionExpired(item, sourceNotice, corrections));

/** Returns `target` with `values`. A time belongs to its day, so a moved date keeps only a time that `values` gives. */
function assignDates(target, values) {
  const clearedTimes = Object.entries(TIME_FIELDS)
    .filter(([dateField]) => dateField in values && values[dateField] !== target[dateField])
    .map(([, timeField]) => [timeField, null]);
  return { ...target, ...Object.fromEntries(clearedTimes), ...values };
}

// A window that opened or closed with the whole period still does.
function moveWindow(window, previous, current) {
  const { applyStart, applyEnd, applyEndTime } = current;
  const isStartMoved = window.startDate && window.startDate === previous.applyStart && window.startDate !== applyStart;
  const isEndMoved =
    window.endDate === previous.applyEnd &&
    (window.endDate !== applyEnd || window.endTime === previous.applyEndTime || window.endTime > applyEndTime);
  return {
    ...window,
    ...(isStartMoved && { startDate: applyStart, startTime: null }),
    ...(isEndMoved && { endDate: applyEnd, endTime: applyEndTime }),
  };
}

/** Returns `sourceNotice` with the dates of `corrections` and those derived from them. They can be inconsistent. */
export function setCorrectedDates(sourceNotice, corrections) {
  const fieldCorrections = corrections.filter(({ field }) => !parseWindowPath(field));
  const values = Object.fromEntries(fieldCorrections.map(({ field, value }) => [field, value]));
  // A deadline ends the postponement during which it was set, but not a later one.
  if (corrections.some(({ sourceValue }) => sourceValue === POSTPONED_VALUE)) values.isPostponed ??= null;

  const notice = assignDates(sourceNotice, values);
  const windows =
    values.applicationWindows ?? notice.applicationWindows.map((item) => moveWindow(item, sourceNotice, notice));
  notice.applicationWindows = windows.map((window) => {
    const entries = corrections.flatMap(({ field, value }) => {
      const path = parseWindowPath(field);
      return path?.windowId === window.id ? [[path.windowField, value]] : [];
    });
    return assignDates(window, Object.fromEntries(entries));
  });
  return notice;
}

function listCorrectedDateChanges(sourceNotice, notice) {
  const changes = listDateChanges(notice, [{ ...notice, earlierSchedules: [sourceNotice] }]);
  const isReplaced = (earlier) =>
    changes.some(({ field, label }) => field === earlier.field && label === earlier.label);
  const isCleared = ({ field }) => SCHEDULE_FIELDS.includes(field) && !notice[field];
  return [
    ...(sourceNotice.dateChanges ?? []).filter((change) => !isReplaced(change) && !isCleared(change)),
    ...changes,
  ];
}

// Until the operator reviews it, a deadline that the source moved after the correction can be the right one.
function listSourceDeadlineCautions(sourceNotice, corrections) {
  const correction = corrections.find(({ field }) => field === 'applyEnd');
  const deadline = getSourceValue(sourceNotice, 'applyEnd');
  if (!correction || !isValidDate(deadline) || [correction.value, correction.sourceValue].includes(deadline)) return [];
  return [`기관 자료의 마감일이 ${formatLongDate(deadline, 'ko')}로 바뀌었어요. 공고문을 꼭 확인해 주세요.`];
}

/** Applies schedule `corrections`. `scheduleCautions` are the notice's cautions about the source's dates. */
export function correctSchedule(sourceNotice, corrections, scheduleCautions) {
  if (corrections.length === 0) return sourceNotice;
  const notice = repairSchedule(setCorrectedDates(sourceNotice, corrections));
  const isChanged = (field) => (notice[field] || null) !== (sourceNotice[field] || null);
  const obsoleteCautions = [POSTPONED_CAUTION, ...(isChanged('applyEnd') ? scheduleCautions : [])];
  const dateChanges = listCorrectedDateChanges(sourceNotice, notice);
  const correctedAt = toKoreaDate(corrections.at(-1).createdAt.getTime());
  const hasObsoletePeriods = notice.applicationMethods && [...PERIOD_FIELDS, 'isPostponed'].some(isChanged);
  return {
    ...notice,
    ...(hasObsoletePeriods && { applicationMethods: removeMethodPeriods(notice.applicationMethods) }),
    ...(dateChanges.length > 0 ? { dateChanges, isCorrected: true, correctedAt } : { dateChanges: null }),
    cautions: [
      ...(notice.isPostponed ? [POSTPONED_CAUTION] : []),
      ...listSourceDeadlineCautions(sourceNotice, corrections),
      ...notice.cautions.filter((caution) => !obsoleteCautions.includes(caution)),
    ],
  };
}
