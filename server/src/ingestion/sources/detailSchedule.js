import { FOLLOW_UP_FIELDS } from '@munpae/domain';
import { resolveSchedule } from '../parsing/schedule.js';
import { findMaximum } from '../parsing/values.js';

const STALE_DETAIL_CAUTION = '마감일이 바뀐 공고예요. 세부 일정은 공고문에서 다시 확인해 주세요.';

/**
 * Combines the schedule of a stored `detail` with the list's deadline. When that deadline has changed since the detail
 * was received, it replaces the detail's last day, and the closing time and later stages are no longer known for sure.
 */
export function resolveDetailSchedule({ detail, listDeadline, entries, otherDeadlines = [], followUps, cautions }) {
  const isStale = entries.length > 0 && detail?.content && listDeadline && listDeadline !== detail.listDeadline;
  if (!isStale) {
    const deadlines = [...otherDeadlines, listDeadline];
    return { listDeadline, ...resolveSchedule({ entries, otherDeadlines: deadlines, followUps, cautions }) };
  }

  const staleDeadline = findMaximum(entries.map(({ endDate }) => endDate));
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
