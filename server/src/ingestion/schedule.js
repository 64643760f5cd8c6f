import { HOUR_MS, MINUTE_MS, toKoreaTime, toTimestamp } from '@munpae/domain';
import { isRunComplete } from './runHistory.js';
import { SOURCE_DEFINITIONS } from './sources/definitions.js';

const INTERVAL_MS = 3 * HOUR_MS;
// From 02:00 to 23:00 in Korea, all eight daily runs avoid nightly reloads, and one precedes the 09:00 reminders.
const FIRST_SLOT_START = toTimestamp('1970-01-02', '02:00');
const RETRY_DELAY_MS = 15 * MINUTE_MS;

const isReloading = ({ nightlyReload }, time) =>
  nightlyReload && (time >= nightlyReload.startTime || time < nightlyReload.endTime);

/** Whether a scheduled run should start at `now`, given the latest run, if any. */
export function isIngestionDue(latestRun, now) {
  const time = toKoreaTime(now);
  if (SOURCE_DEFINITIONS.some((definition) => isReloading(definition, time))) return false;
  const startedAt = latestRun?.startedAt.getTime();
  // A start in the future was recorded under a wrong clock, and must not suspend ingestion.
  if (!latestRun || startedAt > now + RETRY_DELAY_MS) return true;
  if (!isRunComplete(latestRun)) return now - startedAt >= RETRY_DELAY_MS;
  return startedAt < now - ((now - FIRST_SLOT_START) % INTERVAL_MS);
}
