import { runIngestion } from '../../ingestion/runIngestion.js';
import { createSourceAdapters } from '../../ingestion/sources/index.js';
import { formatTable } from '../formatTable.js';
import { CommandError } from '../runCommand.js';
import { formatWarning, listDisabledSources } from '../status.js';

const formatCounts = (counts) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => `${name}=${count}`)
    .join(' ');

/** Prints the sources that are off, or rejects one that the operator selected. */
function reportDisabledSources(config, selectedSources) {
  for (const { source, reason } of listDisabledSources(config.ingestion)) {
    const message = `${source} is off: ${reason}.`;
    if (selectedSources?.includes(source)) throw new CommandError(message);
    if (!selectedSources) console.log(message);
  }
}

export async function checkDatasets({ config, clock, logger }, selectedSources) {
  reportDisabledSources(config, selectedSources);
  const adapters = createSourceAdapters({ config: config.ingestion, clock, logger }).filter(
    ({ source }) => selectedSources?.includes(source) ?? true,
  );
  const checkSource = async ({ source, checkAccess }) => (await checkAccess()).map((result) => ({ source, ...result }));
  const results = (await Promise.all(adapters.map(checkSource))).flat();
  const rows = results.map(({ source, dataset, rowCount, error, warning }) => [
    source,
    dataset,
    rowCount,
    error ?? warning ?? 'ok',
  ]);
  console.log(formatTable([['Source', 'Dataset', 'Rows', 'Result'], ...rows]));
  if (results.some(({ error }) => error)) process.exitCode = 1;
}

export async function ingestSources(dependencies, selectedSources) {
  reportDisabledSources(dependencies.config, selectedSources);
  const { isSkipped, sources, publishedCount } = await runIngestion({ ...dependencies, selectedSources });
  if (isSkipped) {
    console.log('Skipped: another ingestion is in progress.');
    return;
  }
  const results = Object.entries(sources);
  const rows = results.map(([source, { error, counts, skipCounts }]) => [
    source,
    error ? 'failed' : 'ok',
    formatCounts({ ...counts, ...skipCounts }),
  ]);
  console.log(formatTable([['Source', 'Result', 'Counts'], ...rows]));
  console.log(`New or changed notices: ${publishedCount}`);
  for (const [source, { error, warnings }] of results) {
    for (const warning of warnings) console.error(formatWarning(source, warning));
    if (error) console.error(`${source}: ${error}`);
  }
  if (results.some(([, { error }]) => error)) process.exitCode = 1;
}
