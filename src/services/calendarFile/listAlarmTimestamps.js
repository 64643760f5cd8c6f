import {
  DEFAULT_REMINDER_TIME,
  getClosingTimestamp,
  getFireTimestamp,
  HOUR_MS,
  MINUTE_MS,
  toTimestamp,
} from '@munpae/domain';

// Leaves time to import the file before an alarm that replaces past ones.
const IMPORT_DELAY_MS = 10 * MINUTE_MS;

/** Returns the instants of a calendar event's alarms. Each is after `now`, and before its period closes. */
export function listAlarmTimestamps(event, reminderTime, now) {
  const { date, time, end, isDeadline, alarmOffsets } = event;
  if (alarmOffsets.length === 0) return [];
  const isFuture = (timestamp) => timestamp > now;
  const getTimestampBy = (latestTime) => Math.min(toTimestamp(date, reminderTime), toTimestamp(date, latestTime));

  // An evening reminder time would follow the closing of a one-day period.
  if (end?.date === date) {
    return [Math.min(getTimestampBy(time ?? DEFAULT_REMINDER_TIME), getClosingTimestamp(end) - HOUR_MS)].filter(
      isFuture,
    );
  }
  const timestamps = alarmOffsets.map((offsetDays) => getFireTimestamp(event, offsetDays, reminderTime));
  if (!isDeadline) return timestamps.filter(isFuture);

  const closingTimestamp = getClosingTimestamp(event);
  if (time) timestamps.push(closingTimestamp - HOUR_MS);
  if (timestamps.some(isFuture)) return timestamps.filter(isFuture);
  const afterImport = Math.ceil((now + IMPORT_DELAY_MS) / MINUTE_MS) * MINUTE_MS;
  return [Math.max(getTimestampBy(DEFAULT_REMINDER_TIME), afterImport)].filter(
    (timestamp) => timestamp < closingTimestamp,
  );
}
