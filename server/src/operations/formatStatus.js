import { toKoreaDate, toKoreaTime } from '@munpae/domain';
import { formatTable } from './formatTable.js';

const formatSeconds = (durationMs) => `${Math.round(durationMs / 1000)} s`;

function describeOutcome({ finishedAt, error, sources }) {
  if (error || !finishedAt) return error ?? 'running or interrupted';
  const failedSources = Object.keys(sources).filter((source) => sources[source].error);
  return failedSources.length > 0 ? `failed: ${failedSources.join(', ')}` : 'ok';
}

const formatRuns = (runs) =>
  formatTable([
    ['Started (Korea time)', 'Duration', 'Published', 'Outcome'],
    ...runs.map((run) => [
      `${toKoreaDate(run.startedAt.getTime())} ${toKoreaTime(run.startedAt.getTime())}`,
      run.finishedAt && formatSeconds(run.finishedAt - run.startedAt),
      run.publishedCount,
      describeOutcome(run),
    ]),
  ]);

const formatSources = (sources) =>
  formatTable([
    ['Source', 'Age', 'Rows', 'Excluded', 'Invalid', 'Missing details', 'Deferred details', 'Skipped records'],
    ...sources.map(({ source, ageHours, counts, skipCounts }) => [
      source,
      ageHours === null ? 'never' : `${ageHours.toFixed(1)} h`,
      counts.rows,
      counts.excludedRows,
      counts.invalidRows,
      counts.missingDetails,
      counts.deferredDetails,
      Object.entries(skipCounts)
        .map(([reason, count]) => `${reason} ${count}`)
        .join(', '),
    ]),
  ]);

const formatReminders = ({ scheduledCount, overdueCount, delayMs, failedCount }) =>
  formatTable([
    ['Scheduled', 'Overdue', 'Delay', 'Failed in 24 h'],
    [scheduledCount, overdueCount, formatSeconds(delayMs), failedCount],
  ]);

const formatRules = ({ effectiveUntil, daysLeft }) =>
  daysLeft < 0 ? `  Expired after ${effectiveUntil}` : `  Valid until ${effectiveUntil}; days left: ${daysLeft}`;

/** Returns the text of `npm run status` for the results of `collectStatus` and `listProblems`. */
export const formatStatus = ({ runs, sources, reminders, rules }, problems) =>
  [
    `Ingestion runs\n${runs.length > 0 ? formatRuns(runs) : '  None'}`,
    `Sources\n${formatSources(sources)}`,
    `Reminders\n${formatReminders(reminders)}`,
    `Eligibility rules\n${formatRules(rules)}`,
    problems.length > 0 ? ['Needs attention', ...problems].join('\n  ') : 'Nothing needs attention.',
  ].join('\n\n');
