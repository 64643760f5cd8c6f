import { addDays, toKoreaDate } from './dates.js';
import { getEffectiveDeadline, isSuspended } from './deadlines.js';
import { compareStrings, compareTimes } from './sorting.js';
import { isClosed } from './status.js';
import { getNextStage, getStageDueDate, listFollowUpStages } from './timeline.js';

/**
 * @typedef {object} BookmarkEntry
 * @property {object} notice
 * @property {object} bookmark
 * @property {string | null} [suggestedWindowId] The window that the profile suggests.
 */

export const OUTCOMES = ['SELECTED', 'WAITING_LIST', 'NOT_SELECTED'];

/** The stages that publish a result. They are the keys of a bookmark's `outcomes`. */
export const RESULT_STAGE_KINDS = ['SHORTLIST', 'WINNERS'];

// How long after `applyEnd` a bookmark stays active while the notice gives no later date.
const UNDATED_ACTIVE_DAY_COUNT = 180;

export const isNotSelected = (bookmark) =>
  Boolean(bookmark?.isApplied) && Object.values(bookmark.outcomes ?? {}).includes('NOT_SELECTED');

/** Whether the user has applied and the later stages still concern them. */
export const isApplicationActive = (bookmark) => Boolean(bookmark?.isApplied) && !isNotSelected(bookmark);

/**
 * Returns the kind of the stage whose result the user can look up and record on `today`, or null before the first.
 * Without a result date, that is possible from the day after applications close.
 */
export function getResultStageKind(notice, bookmark, today) {
  const finalKind = RESULT_STAGE_KINDS.find((kind) => bookmark?.outcomes?.[kind] === 'NOT_SELECTED');
  if (finalKind) return finalKind;
  if (isSuspended(notice)) return null;
  const stages = listFollowUpStages(notice).filter(({ kind }) => RESULT_STAGE_KINDS.includes(kind));
  if (stages.length === 0) return isClosed(notice, today) ? 'WINNERS' : null;
  return stages.filter(({ startDate }) => startDate <= today).at(-1)?.kind ?? null;
}

/** Whether nothing more is due for a BookmarkEntry. */
export function isPastBookmark({ notice, bookmark }, today) {
  if (isNotSelected(bookmark)) return true;
  if (today <= notice.applyEnd) return false;
  if (notice.withdrawn) return true;
  const isUndated = notice.isPostponed || (bookmark.isApplied && listFollowUpStages(notice).length === 0);
  if (isUndated) return today > addDays(notice.applyEnd, UNDATED_ACTIVE_DAY_COUNT);
  return !bookmark.isApplied || getNextStage(notice, today) === null;
}

/** Returns the `{ date, time }` by which the user has to act next, or null. */
function getDueDate({ notice, bookmark, suggestedWindowId }, now) {
  if (isSuspended(notice)) return null;
  const today = toKoreaDate(now);
  if (bookmark.isApplied) {
    const stage = getNextStage(notice, today);
    return stage && { date: getStageDueDate(stage), time: stage.endTime };
  }
  const deadline = getEffectiveDeadline(notice, bookmark.windowId, now, suggestedWindowId);
  return deadline.date >= today ? deadline : { date: notice.applyEnd, time: notice.applyEndTime };
}

const compareDueDates = (first, second) =>
  first && second
    ? compareStrings(first.date, second.date) || compareTimes(first.time, second.time)
    : Number(!first) - Number(!second);

/**
 * Splits BookmarkEntries into `active` and `past`. Active ones are ordered by due date, then come those without one,
 * then withdrawn ones. Past ones are ordered from the most recent.
 */
export function groupBookmarks(entries, now) {
  const isPast = (entry) => isPastBookmark(entry, toKoreaDate(now));
  const active = entries
    .filter((entry) => !isPast(entry))
    .map((entry) => ({ entry, due: getDueDate(entry, now) }))
    .sort(
      (first, second) =>
        first.entry.notice.withdrawn - second.entry.notice.withdrawn ||
        compareDueDates(first.due, second.due) ||
        compareStrings(first.entry.notice.id, second.entry.notice.id),
    )
    .map(({ entry }) => entry);
  const past = entries
    .filter(isPast)
    .sort((first, second) => compareStrings(second.notice.applyEnd, first.notice.applyEnd));
  return { active, past };
}

function listStageEvents(notice, { kind, startDate, endDate, endTime }) {
  const createEvent = (date, eventKind, time = null) =>
    date ? [{ date, kind: eventKind, notice, time, label: null, windowId: null }] : [];
  if (RESULT_STAGE_KINDS.includes(kind)) return createEvent(startDate, kind);
  return [
    ...(startDate === endDate ? [] : createEvent(startDate, `${kind}_START`)),
    ...createEvent(endDate, `${kind}_END`, endTime),
  ];
}

function createOwnDeadlineEvent({ notice, bookmark, suggestedWindowId }, now) {
  const { date, time, label, windowId } = getEffectiveDeadline(notice, bookmark.windowId, now, suggestedWindowId);
  return { date, kind: 'OWN_DEADLINE', notice, time, label, windowId };
}

/**
 * Returns the Calendar events of BookmarkEntries as `{ date, kind, notice, time, label, windowId }`.
 * Before applying, `kind` is OWN_DEADLINE, for the effective deadline. Afterwards it is
 * SHORTLIST, DOCUMENTS_START, DOCUMENTS_END, WINNERS, CONTRACT_START or CONTRACT_END; a one-day period has no start.
 */
export const listBookmarkEvents = (entries, now) =>
  entries
    .filter(({ notice, bookmark }) => !isSuspended(notice) && !isNotSelected(bookmark))
    .flatMap((entry) =>
      entry.bookmark.isApplied
        ? listFollowUpStages(entry.notice).flatMap((stage) => listStageEvents(entry.notice, stage))
        : createOwnDeadlineEvent(entry, now),
    );
