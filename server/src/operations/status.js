import { countDaysBetween, HOUR_MS, MINUTE_MS, SOURCES, toKoreaDate } from '@munpae/domain';
import { createNoticeRepository } from '../database/noticeRepository.js';
import { getIngestionReport } from '../ingestion/report.js';
import { getReminderReport } from '../reminders/report.js';

// Two missed runs, and well before the app's own warning at 24 hours.
const MAX_SOURCE_AGE_HOURS = 7;
const MAX_REMINDER_DELAY_MINUTES = 10;
const MIN_RULE_DAYS_LEFT = 30;
// Agencies routinely post notices without a deadline.
const EXPECTED_SKIP_REASON = 'NO_DEADLINE';

/** Returns `{ runs, sources, reminders, rules }`, the facts that an operator checks. */
export async function collectStatus({ db, now, ruleSets }) {
  const dataset = await createNoticeRepository(db).readDataset();
  const ingestion = await getIngestionReport(db);
  const sources = SOURCES.map((source) => {
    const { updatedAt = null, error = null } = dataset.sources.find((row) => row.source === source) ?? {};
    const { counts = {}, skipCounts = {} } = ingestion.sources[source] ?? {};
    return { source, ageHours: updatedAt === null ? null : (now - updatedAt) / HOUR_MS, error, counts, skipCounts };
  });
  const effectiveUntil = ruleSets
    .map((ruleSet) => ruleSet.effectiveUntil)
    .sort()
    .at(-1);
  return {
    runs: ingestion.runs,
    sources,
    reminders: await getReminderReport(db, now),
    rules: { effectiveUntil, daysLeft: countDaysBetween(toKoreaDate(now), effectiveUntil) },
  };
}

function listSourceProblems({ source, ageHours, error, counts, skipCounts }) {
  const unexpectedSkips = Object.entries(skipCounts).filter(([reason]) => reason !== EXPECTED_SKIP_REASON);
  const problems = [
    error,
    ageHours === null && 'never succeeded',
    ageHours > MAX_SOURCE_AGE_HOURS && `no success for more than ${MAX_SOURCE_AGE_HOURS} h`,
    counts.invalidRows > 0 && `invalid rows: ${counts.invalidRows}`,
    ...unexpectedSkips.map(([reason, count]) => `records skipped as ${reason}: ${count}`),
  ];
  return problems.filter(Boolean).map((problem) => `${source}: ${problem}`);
}

/** Returns one line for each part of `status` that needs the operator's attention. */
export function listProblems({ runs, sources, reminders, rules }) {
  const runError = runs.find(({ finishedAt }) => finishedAt)?.error;
  const isDeliveryLate = reminders.delayMs > MAX_REMINDER_DELAY_MINUTES * MINUTE_MS;
  return [
    runError && `Ingestion: the latest run published nothing: ${runError}`,
    ...sources.flatMap(listSourceProblems),
    isDeliveryLate && `Reminders: delivery is more than ${MAX_REMINDER_DELAY_MINUTES} min late`,
    reminders.failedCount > 0 && `Reminders: pushes that failed in the last 24 h: ${reminders.failedCount}`,
    rules.daysLeft < MIN_RULE_DAYS_LEFT && `Eligibility rules: add the rule set that follows ${rules.effectiveUntil}`,
  ].filter(Boolean);
}
