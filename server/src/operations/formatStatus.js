import { toKoreaDate, toKoreaTime } from '@munpae/domain';
import { formatTable } from './formatTable.js';
import { formatWarning } from './status.js';

const formatSeconds = (durationMs) => `${Math.round(durationMs / 1000)} s`;

function describeOutcome({ finishedAt, error, sources, isPartial }) {
  if (error || !finishedAt) return error ?? 'running or interrupted';
  const failedSources = Object.keys(sources).filter((source) => sources[source].error);
  if (failedSources.length > 0) return `failed: ${failedSources.join(', ')}`;
  return isPartial ? `ok: only ${Object.keys(sources).join(', ')}` : 'ok';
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

const formatList = (heading, items) =>
  items.length > 0 && [heading, ...items.map((item) => item.replaceAll('\n', '\n    '))].join('\n  ');

const listEarlierWarnings = (sources) =>
  sources.flatMap(({ source, warnings }) =>
    warnings.filter(({ isNew }) => !isNew).map((warning) => formatWarning(source, warning)),
  );

/** Returns the text of `npm run status` for the results of `collectStatus` and `listProblems`. */
export const formatStatus = ({ runs, sources, disabledSources, findings, reminders, rules }, problems) =>
  [
    `Ingestion runs\n${runs.length > 0 ? formatRuns(runs) : '  None'}`,
    `Sources\n${formatSources(sources)}`,
    formatList(
      'Sources that are off',
      disabledSources.map(({ source, reason }) => `${source}: ${reason}`),
    ),
    `Reminders\n${formatReminders(reminders)}`,
    `Eligibility rules\n${formatRules(rules)}`,
    formatList('Continuing warnings', listEarlierWarnings(sources)),
    formatList('Needs attention', problems) || 'Nothing needs attention.',
    findings.length > 0 &&
      'Inspect a notice with `npm run notice -- show <id>`; docs/corrections.md explains each code.',
  ]
    .filter(Boolean)
    .join('\n\n');
