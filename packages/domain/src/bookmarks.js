import { toKoreaDate } from './dates.js';
import { getEffectiveDeadline } from './deadlines.js';
import { compareStrings, compareTimes } from './sorting.js';
import { isClosed } from './status.js';
import { getNextStage, getStageDueDate } from './timeline.js';

// Sorts after every real date: an application with no known next stage stays active, at the end.
const NO_DUE_DATE = '9999-12-31';

function getDueDate(notice, bookmark, now) {
  const today = toKoreaDate(now);
  if (bookmark.isApplied) {
    const stage = getNextStage(notice, today);
    return { date: stage ? getStageDueDate(stage) : NO_DUE_DATE, time: null };
  }
  const deadline = getEffectiveDeadline(notice, bookmark.windowId, now);
  return deadline.date >= today ? deadline : { date: notice.applyEnd, time: notice.applyEndTime };
}

/**
 * Splits `{ notice, bookmark }` entries into `active`, nearest due date first, and `past`, most recent first.
 * A closed notice stays active while the user has applied to it, unless it was withdrawn.
 */
export function groupBookmarks(entries, now) {
  const today = toKoreaDate(now);
  const isPast = ({ notice, bookmark }) => isClosed(notice, today) && (!bookmark.isApplied || notice.withdrawn);
  const active = entries
    .filter((entry) => !isPast(entry))
    .map((entry) => ({ entry, due: getDueDate(entry.notice, entry.bookmark, now) }))
    .sort(
      (first, second) =>
        compareStrings(first.due.date, second.due.date) ||
        compareTimes(first.due.time, second.due.time) ||
        compareStrings(first.entry.notice.id, second.entry.notice.id),
    )
    .map(({ entry }) => entry);
  const past = entries
    .filter(isPast)
    .sort((first, second) => compareStrings(second.notice.applyEnd, first.notice.applyEnd));
  return { active, past };
}
