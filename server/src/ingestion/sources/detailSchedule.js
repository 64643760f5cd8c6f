import { FOLLOW_UP_FIELDS } from '@munpae/domain';
import { isImplausibleDeadline, resolveSchedule } from '../parsing/schedule.js';
import { findMaximum } from '../parsing/values.js';

const STALE_DETAIL_CAUTION = '마감일이 바뀐 공고예요. 세부 일정은 공고문에서 다시 확인해 주세요.';

/**
 * Combines the schedule of a stored `detail` with the list's deadline. When that deadline has changed since the detail
 * was received, it replaces the detail's last day, and the closing time and later stages are no longer known for sure.
 */
export function resolveDetailSchedule({ detail, listDeadline: statedDeadline, otherDeadlines = [], ...fields }) {
  const { entries, followUps, postedAt } = fields;
  const endDates = entries.map(({ endDate }) => endDate);
  const listDeadline = isImplausibleDeadline(statedDeadline, endDates, postedAt) ? null : statedDeadline;
  const hasMoved =
    listDeadline !== detail?.listDeadline && !isImplausibleDeadline(detail?.listDeadline, endDates, postedAt);
  const isStale = entries.length > 0 && detail?.content && listDeadline && hasMoved;
  if (!isStale) {
    return { listDeadline, ...resolveSchedule({ ...fields, otherDeadlines: [...otherDeadlines, statedDeadline] }) };
  }

  const staleDeadline = findMaximum(endDates);
  const moveEnd = (entry) => ({
    ...entry,
    ...(entry.startDate > listDeadline && { startDate: null, startTime: null }),
    endDate: listDeadline,
    endTime: entry.endDate === listDeadline ? entry.endTime : null,
  });
  const isMoved = ({ endDate }) => endDate === staleDeadline || endDate > listDeadline;
  const schedule = resolveSchedule({
    entries: entries.map((entry) => (isMoved(entry) ? moveEnd(entry) : entry)),
    followUps: followUps.filter((followUp) => !FOLLOW_UP_FIELDS.some((field) => followUp[field] < listDeadline)),
    cautions: [STALE_DETAIL_CAUTION],
  });
  return { listDeadline, ...schedule };
}
