import {
  formatWindowLabel,
  getEffectiveDeadline,
  hasMultipleDeadlines,
  isNotSelected,
  isSuspended,
} from '@munpae/domain';

const DEFAULT_DEADLINE_OFFSETS = [1];

function getStartTime({ applicationWindows }, { windowId, startDate }) {
  const ownWindow = applicationWindows.find(({ id }) => id === windowId);
  const windows = ownWindow ? [ownWindow] : applicationWindows.filter((window) => window.startDate === startDate);
  const startTimes = new Set(windows.map(({ startTime }) => startTime));
  return startTimes.size === 1 ? windows[0].startTime : null;
}

function listApplicationEvents({ notice, bookmark, suggestedWindowId }, { t, locale }, now) {
  const deadline = getEffectiveDeadline(notice, bookmark?.windowId, now, suggestedWindowId);
  const { startDate, date, time } = deadline;
  const label = hasMultipleDeadlines(notice)
    ? (formatWindowLabel(deadline.label, locale) ?? t('calendarExport.allWindows'))
    : null;
  const alarmOffsets = bookmark?.offsets.length > 0 ? bookmark.offsets : DEFAULT_DEADLINE_OFFSETS;
  const startTime = getStartTime(notice, deadline);
  return [
    { kind: 'APPLY_START', date: startDate, time: startTime, end: { date, time }, label, alarmOffsets: [0] },
    { kind: 'APPLY_END', date, time, isDeadline: true, label, alarmOffsets },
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
 * Returns the known dates of a notice as `{ kind, date, time, isDeadline, end, label, alarmOffsets }`.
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
