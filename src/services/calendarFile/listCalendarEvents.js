import { formatWindowLabel, getEffectiveDeadline, hasMultipleDeadlines } from '@munpae/domain';

const DEFAULT_DEADLINE_OFFSETS = [1];

function getStartTime({ applicationWindows }, { windowId, startDate }) {
  const ownWindow = applicationWindows.find(({ id }) => id === windowId);
  const windows = ownWindow ? [ownWindow] : applicationWindows.filter((window) => window.startDate === startDate);
  const startTimes = new Set(windows.map(({ startTime }) => startTime));
  return startTimes.size === 1 ? windows[0].startTime : null;
}

/**
 * Returns the known dates of a notice as `{ kind, date, time, isDeadline, label, alarmOffsets }`.
 * A start and an end are separate events, so that a long period does not fill the calendar.
 * `alarmOffsets` are days before `date`.
 */
export function listCalendarEvents({ notice, windowId, offsets }, { t, locale }, now) {
  const deadline = getEffectiveDeadline(notice, windowId, now);
  const label = hasMultipleDeadlines(notice)
    ? (formatWindowLabel(deadline.label, locale) ?? t('calendarExport.allWindows'))
    : null;
  const events = [
    { kind: 'APPLY_START', date: deadline.startDate, time: getStartTime(notice, deadline), label, alarmOffsets: [0] },
    {
      kind: 'APPLY_END',
      date: deadline.date,
      time: deadline.time,
      isDeadline: true,
      label,
      alarmOffsets: offsets.length > 0 ? offsets : DEFAULT_DEADLINE_OFFSETS,
    },
    { kind: 'SHORTLIST', date: notice.shortlistAt, alarmOffsets: [0] },
    { kind: 'DOCUMENT_START', date: notice.documentStart, alarmOffsets: [notice.documentEnd ? 0 : 1] },
    {
      kind: 'DOCUMENT_END',
      date: notice.documentEnd,
      time: notice.documentEndTime,
      isDeadline: true,
      alarmOffsets: DEFAULT_DEADLINE_OFFSETS,
    },
    { kind: 'WINNERS', date: notice.winnersAt, alarmOffsets: [0] },
    { kind: 'CONTRACT_START', date: notice.contractStart, alarmOffsets: DEFAULT_DEADLINE_OFFSETS },
    { kind: 'CONTRACT_END', date: notice.contractEnd, alarmOffsets: DEFAULT_DEADLINE_OFFSETS },
  ];
  return events.filter(({ date }) => date);
}
