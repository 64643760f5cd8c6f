// `npm run build`. Arguments select targets: native, web.
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { exitWithError, SetupError } from '../dev/server/setupError.js';
import { EXPO_CLI_PATH, EXPO_OFFLINE_ENV, NATIVE_EXPORT_ARGUMENTS, ROOT_DIRECTORY } from './expo.mjs';
import { runNode } from './run-node.mjs';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'dist');

const TARGETS = {
  native: NATIVE_EXPORT_ARGUMENTS,
  web: ['--platform', 'web'],
};

/** Moves an export's source maps to dist/source-maps/<platform>/, so that deploying it does not publish them. */
function moveSourceMaps(exportDirectory) {
  const bundleDirectory = join(exportDirectory, '_expo/static/js');
  for (const path of readdirSync(bundleDirectory, { recursive: true }).filter((name) => name.endsWith('.map'))) {
    cpSync(join(bundleDirectory, path), join(OUTPUT_DIRECTORY, 'source-maps', path));
    rmSync(join(bundleDirectory, path));
  }
}

/** The API serves these copies instead of compressing on each request. */
function writeCompressedCopies(exportDirectory) {
  const paths = readdirSync(exportDirectory, { recursive: true }).map((path) => join(exportDirectory, path));
  for (const path of paths.filter((name) => /\.(js|css|html|json|ttf)$/.test(name))) {
    const content = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(content));
    writeFileSync(`${path}.gz`, gzipSync(content, { level: 9 }));
  }
}

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(TARGETS);
if (!names.every((name) => Object.hasOwn(TARGETS, name))) {
  exitWithError(new SetupError('Usage: npm run build -- [native] [web]'));
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const name of names) {
  const exportDirectory = join(OUTPUT_DIRECTORY, name);
  const args = [EXPO_CLI_PATH, 'export', '--source-maps', '--clear', ...TARGETS[name], '--output-dir', exportDirectory];
  if (!runNode(args, EXPO_OFFLINE_ENV)) process.exit(1);
  moveSourceMaps(exportDirectory);
  if (name === 'web') writeCompressedCopies(exportDirectory);
}
