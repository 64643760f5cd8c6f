// `npm test`. Arguments select suites: node, app, browser.
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { checkDatabaseServer, getServerUrl } from '../dev/server/databaseServer.js';
import { exitWithError, SetupError } from '../dev/server/setupError.js';
import { getLaunchOptions } from './chromium.mjs';
import { ROOT_DIRECTORY } from './expo.mjs';
import { runNode } from './run-node.mjs';

const { resolve: resolveModule } = createRequire(import.meta.url);

const NODE_TEST_DIRECTORIES = ['packages', 'server', 'dev', 'scripts', 'test/integration'];

// Node 20 has no glob patterns for --test.
function findTestFiles(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const path = join(directory, entry.name);
    if (entry.isDirectory()) return entry.name === 'node_modules' ? [] : findTestFiles(path);
    return /\.test\.m?js$/.test(entry.name) ? [path] : [];
  });
}

const SUITES = {
  node: [
    // The app's modules are ES modules in a package whose configuration files are CommonJS.
    '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
    '--test',
    '--test-reporter=spec',
    ...NODE_TEST_DIRECTORIES.flatMap((directory) => findTestFiles(join(ROOT_DIRECTORY, directory))),
  ],
  app: [resolveModule('jest/bin/jest')],
  browser: [resolveModule('@playwright/test/cli'), 'test'],
};

async function runSuites(names) {
  const unknownName = names.find((name) => !Object.hasOwn(SUITES, name));
  if (unknownName)
    throw new SetupError(`Unknown suite "${unknownName}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  if (names.some((name) => name !== 'app')) await checkDatabaseServer(getServerUrl());
  // Reports a missing browser before the other suites have taken their time.
  if (names.includes('browser')) getLaunchOptions();

  const failedNames = names.filter((name) => !runNode(SUITES[name]));
  if (failedNames.length > 0) throw new SetupError(`Failed suites: ${failedNames.join(', ')}.`);
}

await runSuites(process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES)).catch(exitWithError);
