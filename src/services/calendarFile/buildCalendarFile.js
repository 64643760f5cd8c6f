import { addDays, getClosingTimestamp, HOUR_MS, isSuspended, toTimestamp } from '@munpae/domain';
import ical from 'ical-generator';
import { getTranslator } from '../../i18n/index.js';
import { formatWithdrawal } from '../../i18n/noticeText.js';
import { formatShareMessage } from '../../i18n/scheduleText.js';
import { listAlarmTimestamps } from './listAlarmTimestamps.js';
import { listCalendarEvents } from './listCalendarEvents.js';

// SEQUENCE counts seconds from this instant: it grows with every export and fits 32 bits until 2088.
const SEQUENCE_EPOCH = Date.UTC(2020, 0, 1);

// RFC 5545 forbids control characters in text, and ical-generator escapes only line breaks.
const CONTROL_CHARACTERS = /[\u0000-\u0009\u000b-\u001f\u007f\u0085\u2028\u2029]/g;
const removeControlCharacters = (text) => text.replace(CONTROL_CHARACTERS, ' ');

// The library writes the UTC fields of a date, which no device time zone affects.
const toUtcMidnight = (date) => new Date(`${date}T00:00:00Z`);

/** A deadline with a known time is its last hour. Everything else is an all-day event on the Korean date. */
function getPeriod(event) {
  const { date, time, isDeadline } = event;
  if (!isDeadline || !time) return { allDay: true, start: toUtcMidnight(date), end: toUtcMidnight(addDays(date, 1)) };
  const closingTimestamp = getClosingTimestamp(event);
  return { allDay: false, start: new Date(closingTimestamp - HOUR_MS), end: new Date(closingTimestamp) };
}

// Triggers are relative because many calendar apps drop absolute ones.
function listAlarms(event, { allDay, start }, { reminderTime, now }) {
  const startTimestamp = allDay ? toTimestamp(event.date) : start.getTime();
  const toAlarm = (timestamp) => ({ type: 'display', trigger: (startTimestamp - timestamp) / 1000 });
  return listAlarmTimestamps(event, reminderTime, now).map(toAlarm);
}

function formatSummary(i18n, notice, { kind, time, label }) {
  const { t } = i18n;
  const state = notice.withdrawn ? formatWithdrawal(i18n, notice, 'notice.withdrawn') : t('calendarExport.postponed');
  const words = [
    isSuspended(notice) && `[${state}]`,
    t(`calendarExport.event.${kind}`),
    time && t('calendarExport.time', { time }),
    label && `· ${label}`,
    '·',
    notice.title,
  ];
  return words.filter(Boolean).join(' ').replace(/\s+/g, ' ');
}

const getFileName = (entries) =>
  `munpae-${entries.length === 1 ? entries[0].notice.id.replace(/[^\w-]/g, '-') : 'bookmarks'}.ics`;

/**
 * Returns the iCalendar file `{ name, mimeType, text }` of `entries`, each `{ notice, bookmark?, suggestedWindowId? }`.
 * A UID depends only on the notice and the kind of date, so a later file updates the events of an earlier one.
 */
export function buildCalendarFile({ entries, locale, reminderTime, now }) {
  const i18n = { locale, t: getTranslator(locale) };
  const calendar = ical({ prodId: { company: 'Munpae', product: 'Munpae', language: locale }, method: 'PUBLISH' });
  for (const entry of entries) {
    const { notice } = entry;
    const description = `${formatShareMessage(i18n, notice)}\n\n${i18n.t('calendarExport.footer')}`;
    for (const event of listCalendarEvents(entry, i18n, now)) {
      const period = getPeriod(event);
      const calendarEvent = calendar.createEvent({
        ...period,
        id: `${[notice.id, event.kind, event.windowId].filter(Boolean).map(encodeURIComponent).join('.')}@munpae`,
        sequence: Math.max(0, Math.floor((now - SEQUENCE_EPOCH) / 1000)),
        stamp: new Date(now),
        summary: removeControlCharacters(formatSummary(i18n, notice, event)),
        description: removeControlCharacters(description),
        status: isSuspended(notice) ? 'CANCELLED' : 'CONFIRMED',
        transparency: 'TRANSPARENT',
      });
      const alarms = listAlarms(event, period, { reminderTime, now });
      alarms.forEach((alarm) => calendarEvent.createAlarm(alarm).relatesTo('START'));
    }
  }
  return { name: getFileName(entries), mimeType: 'text/calendar', text: `${calendar.toString()}\r\n` };
}
