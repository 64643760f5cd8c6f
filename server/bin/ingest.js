import { runIngestion } from '../src/ingestion/runIngestion.js';
import { createSourceAdapters } from '../src/ingestion/sources/index.js';
import { formatTable } from '../src/operations/formatTable.js';
import { runCommand } from '../src/operations/runCommand.js';

const formatCounts = (counts) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => `${name}=${count}`)
    .join(' ');

async function checkDatasets({ config, clock }) {
  const checkSource = async ({ source, checkAccess }) => (await checkAccess()).map((result) => ({ source, ...result }));
  const results = (
    await Promise.all(createSourceAdapters({ config: config.ingestion, clock }).map(checkSource))
  ).flat();
  const rows = results.map(({ source, dataset, rowCount, error }) => [source, dataset, rowCount, error ?? 'ok']);
  console.log(formatTable([['Source', 'Dataset', 'Rows', 'Result'], ...rows]));
  if (results.some(({ error }) => error)) process.exitCode = 1;
}

async function ingestNotices(dependencies) {
  const { isSkipped, sources, publishedCount } = await runIngestion(dependencies);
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
  for (const [source, { error }] of results.filter(([, result]) => result.error)) {
    console.error(`${source}: ${error}`);
    process.exitCode = 1;
  }
}

const argumentList = process.argv.slice(2);
// In `npm run ingest --dry-run`, npm takes the flag as its own and passes it on in the environment.
const isDryRun = argumentList.includes('--dry-run') || process.env.npm_config_dry_run === 'true';

if (argumentList.every((argument) => argument === '--dry-run')) {
  await runCommand(isDryRun ? checkDatasets : ingestNotices, { requiresDatabase: !isDryRun });
} else {
  console.error('Usage: npm run ingest [-- --dry-run]');
  process.exitCode = 2;
}
