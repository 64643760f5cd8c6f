// Writes the list that the Licenses screen shows. Run it after changing the app's dependencies.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_PATH = join(ROOT_DIRECTORY, 'src/screens/settings/licenses.generated.json');

// Expo and React Native list their build tools as dependencies. None of these is part of the app.
const BUILD_TOOL_PATTERNS = [
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro$|metro-config|plist)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)/,
  /^(@babel\/(?!runtime)|@types\/|babel-|hermes-compiler|metro-source-map)/,
  /^(commander|expo-modules-autolinking|find-up|node-fetch|plist|tinyglobby|ws|xml2js|yargs)$/,
];
const COPYRIGHT_LINE = /^[ \t#*>]*(copyright (\(c\)|©|\d{4})|©).*$/gim;

const readManifest = (directory) => JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));

function findPackageDirectory(name, parentDirectory) {
  const searchPaths = createRequire(join(parentDirectory, 'package.json')).resolve.paths(`${name}/package.json`);
  return searchPaths.map((searchPath) => join(searchPath, name)).find(existsSync);
}

function collectDependencies(directory, directoriesByName = new Map()) {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (directoriesByName.has(name) || BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
    directoriesByName.set(name, findPackageDirectory(name, directory));
    collectDependencies(directoriesByName.get(name), directoriesByName);
  }
  return directoriesByName;
}

function readLicenseText(directory) {
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
  return fileName ? readFileSync(join(directory, fileName), 'utf8').replaceAll('\r', '') : '';
}

/** Drops horizontal rules and joins hard-wrapped lines, which would wrap twice on a phone. */
const reflowText = (text) =>
  text
    .replace(/^[-=]{3,}$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');

const texts = [];

/** Most licences differ only in their copyright lines, so the rest of each text is stored once. */
function createEntry({ name, license }, directory) {
  const fullText = readLicenseText(directory);
  const text = reflowText(fullText.replace(COPYRIGHT_LINE, ''));
  if (!texts.includes(text)) texts.push(text);
  const copyright = (fullText.match(COPYRIGHT_LINE) ?? []).map((line) => line.trim()).join('\n');
  return { name, license, copyright, textIndex: texts.indexOf(text) };
}

const libraries = [...collectDependencies(ROOT_DIRECTORY)]
  .filter(([name]) => !name.startsWith('@munpae/'))
  .sort(([firstName], [secondName]) => firstName.localeCompare(secondName, 'en'))
  .map(([, directory]) => createEntry(readManifest(directory), directory));
const font = createEntry({ name: 'Pretendard', license: 'OFL-1.1' }, join(ROOT_DIRECTORY, 'assets/fonts'));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages: [font, ...libraries], texts }, null, 1)}\n`);
console.log(`Wrote ${libraries.length + 1} licences to ${OUTPUT_PATH}`);
