import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { load } from 'cheerio';
import { ROOT_DIRECTORY, runIsolatedExpo } from '../../scripts/expo.mjs';
import { createServer } from '../../server/src/api/createServer.js';
import { loadConfig } from '../../server/src/config.js';

const ANDROID_DIRECTORY = 'android/app/src/main';
const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';
const { dependencies, version } = JSON.parse(readFileSync(join(ROOT_DIRECTORY, 'package.json'), 'utf8'));

const listAttributes = (xml, selector) =>
  load(xml, { xml: true })(selector)
    .toArray()
    .map(({ attribs }) => ({ ...attribs }));

async function readExpoConfig(type, env) {
  return JSON.parse((await runIsolatedExpo(['config', '--type', type, '--json'], env)).stdout);
}

async function fetchWellKnownFile(name, env) {
  const appLinks = loadConfig(env, { requiresDatabase: false });
  const api = createServer({ appLinks, ruleSets: [], registerInstallDataRoutes() {} });
  return api.inject(`/.well-known/${name}`).finally(() => api.close());
}

describe('generated native projects', () => {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'munpae-prebuild-'));
  const readText = (path) => readFileSync(join(projectDirectory, path), 'utf8');
  const readManifest = () => readText(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);

  /** Returns Info.plist's top-level entries, with booleans as booleans and other values as their text. */
  function readInfoPlist() {
    const $ = load(readText('ios/Munpae/Info.plist'), { xml: true });
    const parseValue = (node) => (node.is('true, false') ? node.is('true') : node.text().trim().replace(/\s+/g, ' '));
    return Object.fromEntries([...$('plist > dict > key')].map((key) => [$(key).text(), parseValue($(key).next())]));
  }

  before(async () => {
    for (const path of ['app.config.js', 'package.json', 'plugins', 'assets/images']) {
      cpSync(join(ROOT_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
    }
    symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'), 'junction');
    await runIsolatedExpo(['prebuild', '--no-install', projectDirectory], {
      GOOGLE_MAPS_ANDROID_KEY: 'test-maps-key',
      PUBLIC_WEB_URL: 'https://munpae.example/',
    });
  });
  after(() => rmSync(projectDirectory, { recursive: true }));

  test('both platforms have the identifier, version and URL scheme', () => {
    const buildScript = readText('android/app/build.gradle');
    assert.ok(buildScript.includes("applicationId 'kr.munpae.app'"));
    assert.ok(buildScript.includes(`versionName "${version}"`));
    assert.deepEqual(listAttributes(readManifest(), 'activity data')[0], { 'android:scheme': 'munpae' });
    assert.match(readText('ios/Munpae.xcodeproj/project.pbxproj'), /PRODUCT_BUNDLE_IDENTIFIER = "?kr\.munpae\.app/);
    assert.equal(readInfoPlist().CFBundleShortVersionString, version);
    assert.match(readInfoPlist().CFBundleURLTypes, / munpae /);
  });

  test("iOS claims the public host, whose association file names the app and the notices' path", async () => {
    assert.match(readText('ios/Munpae/Munpae.entitlements'), /<string>applinks:munpae\.example<\/string>/);
    const response = await fetchWellKnownFile('apple-app-site-association', { APPLE_TEAM_ID: 'ABCDE12345' });
    assert.match(response.headers['content-type'], /^application\/json/);
    assert.deepEqual(response.json(), {
      applinks: { details: [{ appIDs: ['ABCDE12345.kr.munpae.app'], components: [{ '/': '/notices/*' }] }] },
    });
  });

  test('Android verifies the public host, whose asset links name the package and its certificates', async () => {
    assert.deepEqual(listAttributes(readManifest(), 'intent-filter[android\\:autoVerify="true"] data'), [
      { 'android:scheme': 'https', 'android:host': 'munpae.example', 'android:pathPrefix': '/notices/' },
    ]);
    const fingerprints = ['AB', '0F'].map((byte) => Array(32).fill(byte).join(':'));
    const env = { ANDROID_CERT_FINGERPRINTS: fingerprints.join(', ').toLowerCase() };
    assert.deepEqual((await fetchWellKnownFile('assetlinks.json', env)).json(), [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: 'kr.munpae.app', sha256_cert_fingerprints: fingerprints },
      },
    ]);
  });

  test('Android requests only the permissions in use, counting those of libraries', () => {
    const libraryManifests = Object.keys(dependencies)
      .map((name) => join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path))
      .map((path) => readFileSync(path, 'utf8'));
    const entries = [readManifest(), ...libraryManifests].flatMap((xml) => listAttributes(xml, 'uses-permission'));
    const getName = (entry) => entry['android:name'].replace('android.permission.', '');
    const removedNames = entries.filter((entry) => entry['tools:node'] === 'remove').map(getName);
    assert.deepEqual([...new Set(entries.map(getName))].filter((name) => !removedNames.includes(name)).sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('iOS explains only approximate foreground location', () => {
    const infoPlist = readInfoPlist();
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys, ['NSLocationWhenInUseUsageDescription']);
    assert.equal(infoPlist.NSLocationDefaultAccuracyReduced, true);
    assert.equal(infoPlist.UIBackgroundModes, 'fetch processing');
  });

  test('iOS has a scene manifest, and starts JavaScript without a scene for the background task', () => {
    assert.match(readInfoPlist().UIApplicationSceneManifest, /UISceneDelegateClassName EXExpoAppSceneDelegate/);
    const appDelegate = readText('ios/Munpae/AppDelegate.swift');
    assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
    assert.match(
      appDelegate,
      /= factory\s+factory\.rootViewFactory\.initializeReactHost\([^{}]+return super\.application/,
    );
    assert.doesNotMatch(appDelegate, /startReactNative/);
  });

  test("Android's Back button reaches JavaScript", () => {
    const [application] = listAttributes(readManifest(), 'application');
    assert.equal(application['android:enableOnBackInvokedCallback'], 'false');
  });

  test('the app name and the permission text are in Korean and English', () => {
    for (const [locale, name, usagePattern] of [
      ['ko', '문패', /NSLocationWhenInUseUsageDescription = ".*위치/],
      ['en', 'Munpae', /NSLocationWhenInUseUsageDescription = ".*location/],
    ]) {
      const iosStrings = readText(`ios/Munpae/Supporting/${locale}.lproj/InfoPlist.strings`);
      assert.ok(iosStrings.includes(`CFBundleDisplayName = "${name}";`));
      assert.match(iosStrings, usagePattern);
      assert.ok(readText(`${ANDROID_DIRECTORY}/res/values-b+${locale}/strings.xml`).includes(`"app_name">"${name}"<`));
    }
  });

  test('icons and splash images are generated', () => {
    const expectedPaths = [
      `${ANDROID_DIRECTORY}/res/mipmap-xxxhdpi/ic_launcher_foreground.webp`,
      `${ANDROID_DIRECTORY}/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp`,
      `${ANDROID_DIRECTORY}/res/drawable-xxxhdpi/notification_icon.png`,
      `${ANDROID_DIRECTORY}/res/drawable-xxxhdpi/splashscreen_logo.png`,
      'ios/Munpae/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
      'ios/Munpae/Images.xcassets/SplashScreenLogo.imageset/image@3x.png',
    ];
    for (const path of expectedPaths) assert.ok(existsSync(join(projectDirectory, path)), path);
  });

  test("backups hold AsyncStorage and not Android's shared preferences, where the install id is", () => {
    const [application] = listAttributes(readManifest(), 'application');
    assert.equal(application['android:allowBackup'], 'true');
    for (const [attribute, section] of [
      ['android:fullBackupContent', 'full-backup-content'],
      ['android:dataExtractionRules', 'cloud-backup'],
      ['android:dataExtractionRules', 'device-transfer'],
    ]) {
      const rules = readText(`${ANDROID_DIRECTORY}/res/${application[attribute].slice(1)}.xml`);
      assert.deepEqual(listAttributes(rules, `${section} > include`), [{ domain: 'database', path: 'RKStorage' }]);
    }
    assert.equal(readInfoPlist().RCTAsyncStorageExcludeFromBackup, false);
  });

  test('a maps key reaches the manifest, and the app is told', async () => {
    const entry = listAttributes(readManifest(), 'meta-data').find((item) => item['android:name'] === MAPS_KEY_NAME);
    assert.equal(entry['android:value'], 'test-maps-key');
    const config = await readExpoConfig('public', { GOOGLE_MAPS_ANDROID_KEY: 'test-maps-key' });
    assert.equal(config.extra.hasAndroidMapsKey, true);
  });
});

test('without a maps key the manifest has no entry, and the app is told', async () => {
  const config = await readExpoConfig('introspect');
  assert.equal(config.extra.hasAndroidMapsKey, false);
  assert.ok(!JSON.stringify(config._internal.modResults.android.manifest).includes(MAPS_KEY_NAME));
});

test('an http address is not claimed, and no association file is served without its setting', async () => {
  const { ios, android, extra } = await readExpoConfig('public', { PUBLIC_WEB_URL: 'http://localhost:4000' });
  assert.deepEqual(
    [ios.associatedDomains, android.intentFilters, extra.appLinkHost],
    [undefined, undefined, undefined],
  );
  for (const name of ['apple-app-site-association', 'assetlinks.json']) {
    assert.equal((await fetchWellKnownFile(name, {})).statusCode, 404);
  }
});
