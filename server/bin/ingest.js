import { Option } from 'commander';
import { SOURCE_NAMES } from '../src/ingestion/sources/definitions.js';
import { checkDatasets, ingestSources } from '../src/operations/commands/ingestion.js';
import { createProgram } from '../src/operations/program.js';
import { runCommand } from '../src/operations/runCommand.js';

const options = createProgram(
  'ingest',
  'Collect the sources once and publish what changed. Exits 1 if a source failed.',
)
  .addOption(new Option('--source <names...>', 'collect only these sources').choices(SOURCE_NAMES))
  .option('--dry-run', 'send one request per dataset; needs no database and writes nothing')
  .parse()
  .opts();
// In `npm run ingest --dry-run`, npm takes the flag as its own and passes it on in the environment.
const isDryRun = options.dryRun || process.env.npm_config_dry_run === 'true';

await runCommand((dependencies) => (isDryRun ? checkDatasets : ingestSources)(dependencies, options.source), {
  requiresDatabase: !isDryRun,
});
