// Fails unless the three production bundles of `npm run build` hold the app and no development, test or server code.
// Usage: check-bundles.mjs [source map directory]
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android', 'web'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|benchmarks|server)\/|^\/(src|packages)\/.*(__mocks__\/|\.test\.js$)/;
// Its presence shows that the maps still write paths in the form that the pattern expects.
const APP_SOURCE = '/src/App.js';

function listSources(directory) {
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames.flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

for (const platform of PLATFORMS) {
  const sources = listSources(join(process.argv[2] ?? 'dist/source-maps', platform));
  const faults = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)).map((source) => `holds ${source}`);
  if (!sources.includes(APP_SOURCE)) faults.push(`no source map lists ${APP_SOURCE}; run \`npm run build\` first`);
  for (const fault of faults) console.error(`${platform}: ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
  else console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
