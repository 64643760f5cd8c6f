import { countDaysBetween, HOUR_MS, MINUTE_MS, toKoreaDate } from '@munpae/domain';
import { createNoticeRepository } from '../database/noticeRepository.js';
import { loadFindings } from '../ingestion/findings.js';
import { getIngestionReport } from '../ingestion/report.js';
import { getDisabledReason, listEnabledSources, SOURCE_NAMES } from '../ingestion/sources/definitions.js';
import { getReminderReport } from '../reminders/report.js';

// Two missed runs, and well before the app's own warning at 24 hours.
const MAX_SOURCE_AGE_HOURS = 7;
const MAX_CLOCK_SKEW_HOURS = 1;
// A warning can last for months, and would hide other problems behind a permanent exit code.
const NEW_WARNING_HOURS = 24;
const MAX_REMINDER_DELAY_MINUTES = 10;
const MIN_RULE_DAYS_LEFT = 30;

/** Returns `{ source, reason }` for each source that `ingestionConfig` leaves off. */
export const listDisabledSources = (ingestionConfig) =>
  SOURCE_NAMES.map((source) => ({ source, reason: getDisabledReason(source, ingestionConfig) })).filter(
    ({ reason }) => reason,
  );

export const formatWarning = (source, { code, message, sourceId }) =>
  `${sourceId ? `${source}:${sourceId}` : source}: ${code}: ${message}`;

/** Returns `{ runs, sources, disabledSources, findings, reminders, rules }`, the facts that an operator checks. */
export async function collectStatus({ db, config, now, ruleSets }) {
  const dataset = await createNoticeRepository(db).readDataset();
  const ingestion = await getIngestionReport(db);
  const getAgeHours = (timestamp) => (timestamp === null ? null : (now - timestamp) / HOUR_MS);
  const sources = listEnabledSources(config.ingestion).map((source) => {
    const { updatedAt = null, error = null } = dataset.sources.find((row) => row.source === source) ?? {};
    const { counts = {}, skipCounts = {}, warnings = [] } = ingestion.sources[source] ?? {};
    return {
      source,
      ageHours: getAgeHours(updatedAt),
      error,
      counts,
      skipCounts,
      warnings: warnings.map((warning) => ({
        ...warning,
        isNew: getAgeHours(warning.firstSeenAt) < NEW_WARNING_HOURS,
      })),
    };
  });
  const effectiveUntil = ruleSets
    .map((ruleSet) => ruleSet.effectiveUntil)
    .sort()
    .at(-1);
  return {
    runs: ingestion.runs,
    sources,
    disabledSources: listDisabledSources(config.ingestion),
    findings: await loadFindings(db),
    reminders: await getReminderReport(db, now),
    rules: { effectiveUntil, daysLeft: countDaysBetween(toKoreaDate(now), effectiveUntil) },
  };
}

function listSourceProblems({ source, ageHours, error, counts, warnings }) {
  const problems = [
    error,
    ageHours === null && 'never succeeded',
    ageHours > MAX_SOURCE_AGE_HOURS && `no success for more than ${MAX_SOURCE_AGE_HOURS} h`,
    ageHours < -MAX_CLOCK_SKEW_HOURS && "the last success is in the future; check the worker's clock",
    counts.invalidRows > 0 && `invalid rows: ${counts.invalidRows}`,
  ];
  return [
    ...problems.filter(Boolean).map((problem) => `${source}: ${problem}`),
    ...warnings.filter(({ isNew }) => isNew).map((warning) => formatWarning(source, warning)),
  ];
}

const formatFinding = ({ noticeId, code, detail, title, url }) =>
  [`${noticeId}: ${code}: ${detail}`, title, url].filter(Boolean).join('\n');

/** Returns one text for each part of `status` that needs the operator's attention. */
export function listProblems({ runs, sources, findings, reminders, rules }) {
  const runError = runs.find(({ finishedAt }) => finishedAt)?.error;
  const isDeliveryLate = reminders.delayMs > MAX_REMINDER_DELAY_MINUTES * MINUTE_MS;
  return [
    runError && `Ingestion: the latest run did not finish: ${runError}`,
    ...sources.flatMap(listSourceProblems),
    isDeliveryLate && `Reminders: delivery is more than ${MAX_REMINDER_DELAY_MINUTES} min late`,
    reminders.failedCount > 0 && `Reminders: pushes that failed in the last 24 h: ${reminders.failedCount}`,
    rules.daysLeft < MIN_RULE_DAYS_LEFT && `Eligibility rules: add the rule set that follows ${rules.effectiveUntil}`,
    ...findings.map(formatFinding),
  ].filter(Boolean);
}
