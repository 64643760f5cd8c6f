import {
  formatWindowLabel,
  getClosingTimestamp,
  getEffectiveDeadline,
  groupBy,
  hasMultipleDeadlines,
  isNotSelected,
  isSuspended,
  isWindowChosen,
  listDeadlines,
} from '@munpae/domain';

const DEFAULT_DEADLINE_OFFSETS = [1];

function getStartTime({ applicationWindows }, { windowId, startDate }) {
  const ownWindow = applicationWindows.find(({ id }) => id === windowId);
  const windows = ownWindow ? [ownWindow] : applicationWindows.filter((window) => window.startDate === startDate);
  const startTimes = new Set(windows.map(({ startTime }) => startTime));
  return startTimes.size === 1 ? windows[0].startTime : null;
}

/** Returns the unrestricted Deadlines after `deadline`, grouped by closing instant. */
function groupLaterDeadlines(notice, deadline) {
  const isLater = (other) => !other.isRestricted && getClosingTimestamp(other) > getClosingTimestamp(deadline);
  const deadlines = listDeadlines(notice);
  // Without `applyEndTime`, the final deadline would repeat the last window as an all-day event.
  const windowDeadlines =
    deadlines.at(-2)?.date === notice.applyEnd && !notice.applyEndTime ? deadlines.slice(0, -1) : deadlines;
  return [...groupBy(windowDeadlines.filter(isLater), getClosingTimestamp).values()];
}

function listApplicationEvents({ notice, bookmark, suggestedWindowId }, { t, locale }, now) {
  const deadline = getEffectiveDeadline(notice, bookmark?.windowId, now, suggestedWindowId);
  const { startDate, date, time } = deadline;
  const formatLabel = (deadlines) =>
    deadlines.flatMap(({ label }) => formatWindowLabel(label, locale) ?? []).join(', ') ||
    t('calendarExport.allWindows');
  const label = hasMultipleDeadlines(notice) ? formatLabel([deadline]) : null;
  const alarmOffsets = bookmark?.offsets.length > 0 ? bookmark.offsets : DEFAULT_DEADLINE_OFFSETS;
  const startTime = getStartTime(notice, deadline);
  // In the app a default deadline gives way to the next one when it passes. A file needs all of them at once.
  const isDefault = !isWindowChosen(notice, bookmark?.windowId) && deadline.windowId !== suggestedWindowId;
  const laterEvents = (isDefault ? groupLaterDeadlines(notice, deadline) : []).map((deadlines) => ({
    kind: 'APPLY_END',
    windowId: deadlines[0].windowId,
    date: deadlines[0].date,
    time: deadlines[0].time,
    isDeadline: true,
    label: formatLabel(deadlines),
    alarmOffsets,
  }));
  return [
    { kind: 'APPLY_START', date: startDate, time: startTime, end: { date, time }, label, alarmOffsets: [0] },
    { kind: 'APPLY_END', date, time, isDeadline: true, label, alarmOffsets },
    ...laterEvents,
  ];
}

function listFollowUpEvents(notice) {
  const documentEnd = { date: notice.documentEnd, time: notice.documentEndTime };
  return [
    { kind: 'SHORTLIST', date: notice.shortlistAt, alarmOffsets: [0] },
    { kind: 'DOCUMENT_START', date: notice.documentStart, end: documentEnd, alarmOffsets: [documentEnd.date ? 0 : 1] },
    { kind: 'DOCUMENT_END', ...documentEnd, isDeadline: true, alarmOffsets: DEFAULT_DEADLINE_OFFSETS },
    { kind: 'WINNERS', date: notice.winnersAt, alarmOffsets: [0] },
    { kind: 'CONTRACT_START', date: notice.contractStart, alarmOffsets: DEFAULT_DEADLINE_OFFSETS },
    { kind: 'CONTRACT_END', date: notice.contractEnd, isDeadline: true, alarmOffsets: DEFAULT_DEADLINE_OFFSETS },
  ];
}

/**
 * Returns the known dates of a notice as `{ kind, windowId, date, time, isDeadline, end, label, alarmOffsets }`.
 * A start and an end are separate events, so that a long period does not fill the calendar; a start's `end` is the
 * `{ date, time }` of the other. `alarmOffsets` are days before `date`, and empty if it no longer concerns the user.
 */
export function listCalendarEvents(entry, i18n, now) {
  const { notice, bookmark } = entry;
  const isEnded = isSuspended(notice) || isNotSelected(bookmark);
  const removeAlarmsIf = (condition, events) =>
    condition ? events.map((event) => ({ ...event, alarmOffsets: [] })) : events;
  return [
    ...removeAlarmsIf(isEnded || bookmark?.isApplied, listApplicationEvents(entry, i18n, now)),
    ...removeAlarmsIf(isEnded, listFollowUpEvents(notice)),
  ].filter(({ date }) => date);
}
