import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import createMetroConfig from '../../metro.shared.js';
import { ROOT_DIRECTORY, runIsolatedExpo } from '../../scripts/expo.mjs';

const outputDirectory = mkdtempSync(join(tmpdir(), 'munpae-build-'));
after(() => rmSync(outputDirectory, { recursive: true }));

describe('a production phone bundle', () => {
  const isAddressError = ({ stdout, stderr }) => `${stdout}${stderr}`.includes('EXPO_PUBLIC_API_URL must be');

  test('fails in `expo export` without an API address', async () => {
    const args = ['export', '--platform', 'ios', '--output-dir', join(outputDirectory, 'export')];
    await assert.rejects(runIsolatedExpo(args), isAddressError);
  });

  test("fails in Gradle's and Xcode's bundling command with a cleartext address", async () => {
    const bundlePath = join(outputDirectory, 'index.android.bundle');
    const args = ['export:embed', '--platform', 'android', '--dev', 'false', '--bundle-output', bundlePath];
    await assert.rejects(runIsolatedExpo(args, { EXPO_PUBLIC_API_URL: 'http://localhost:4000' }), isAddressError);
  });
});

test("Metro's cache key depends on the inlined settings", () => {
  const cacheVersions = ['https://first.example', 'https://second.example'].map((apiUrl) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;
    return createMetroConfig(ROOT_DIRECTORY).cacheVersion;
  });
  assert.notEqual(...cacheVersions);
});

describe('check-bundles', () => {
  const CLEAN_SOURCES = ['/index.js', '/src/App.js', '/node_modules/library/dev/index.js'];

  function checkBundles(sourcesByPlatform) {
    const directory = mkdtempSync(join(outputDirectory, 'maps-'));
    for (const [platform, sources] of Object.entries(sourcesByPlatform)) {
      mkdirSync(join(directory, platform));
      writeFileSync(join(directory, platform, 'index.map'), JSON.stringify({ sources }));
    }
    const scriptPath = join(ROOT_DIRECTORY, 'scripts/check-bundles.mjs');
    return spawnSync(process.execPath, [scriptPath, directory], { encoding: 'utf8' });
  }

  test('accepts three bundles of app and library code', () => {
    assert.equal(checkBundles({ ios: CLEAN_SOURCES, android: CLEAN_SOURCES, web: CLEAN_SOURCES }).status, 0);
  });

  test('names a module from dev/ and a platform without a bundle', () => {
    const { status, stderr } = checkBundles({ ios: [...CLEAN_SOURCES, '/dev/index.js'], android: CLEAN_SOURCES });
    assert.equal(status, 1);
    assert.match(stderr, /^ios: holds \/dev\/index\.js\nweb: no source map/);
  });
});
