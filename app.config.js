const { version } = require('./package.json');

const APPLICATION_ID = 'kr.munpae.app';
// Both stores require a higher number for each upload.
const BUILD_NUMBER = 1;
const NOTICE_PATH_PREFIX = '/notices/';
const NAVY = '#071A3D';

const TEXT = {
  ko: { name: '문패', locationUsage: '지도에서 가까운 공고를 보여 드릴 때만 대략적인 위치를 사용해요.' },
  en: { name: 'Munpae', locationUsage: 'Your approximate location is used only to show nearby notices on the map.' },
};

const qualifyPermissions = (names) => names.map((name) => `android.permission.${name}`);

const createLocale = ({ name, locationUsage }) => ({
  ios: { CFBundleDisplayName: name, NSLocationWhenInUseUsageDescription: locationUsage },
  android: { app_name: name },
});

/** Returns the host whose notice links open the app. Both platforms verify a host only over https on port 443. */
function getAppLinkHost(publicWebUrl) {
  if (!publicWebUrl) return undefined;
  if (!URL.canParse(publicWebUrl)) throw new Error(`PUBLIC_WEB_URL must be a URL; received "${publicWebUrl}"`);
  const { protocol, hostname, port } = new URL(publicWebUrl);
  return protocol === 'https:' && !port ? hostname : undefined;
}

const createIntentFilter = (host) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host, pathPrefix: NOTICE_PATH_PREFIX }],
});

/** `projectRoot` is this directory, or dev/ for the development entry point. */
module.exports = ({ projectRoot }) => {
  const resolvePath = (path) => `${projectRoot === __dirname ? '.' : '..'}/${path}`;
  const resolveImage = (name) => resolvePath(`assets/images/${name}.png`);
  const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
  const appLinkHost = getAppLinkHost(process.env.PUBLIC_WEB_URL?.trim());

  return {
    name: TEXT.en.name,
    slug: 'munpae',
    scheme: 'munpae',
    version,
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    icon: resolveImage('icon'),
    locales: { ko: createLocale(TEXT.ko), en: createLocale(TEXT.en) },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      userInterfaceStyle: 'light',
      associatedDomains: appLinkHost && [`applinks:${appLinkHost}`],
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSLocationDefaultAccuracyReduced: true,
        // AsyncStorage holds the bookmarks, and leaves them out of iCloud backups by default.
        RCTAsyncStorageExcludeFromBackup: false,
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      intentFilters: appLinkHost && [createIntentFilter(appLinkHost)],
      adaptiveIcon: {
        foregroundImage: resolveImage('adaptive-icon'),
        monochromeImage: resolveImage('adaptive-icon'),
        backgroundColor: NAVY,
      },
      // Without SCHEDULE_EXACT_ALARM, Android 12 and later may deliver a reminder up to an hour late.
      permissions: qualifyPermissions(['ACCESS_COARSE_LOCATION', 'POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM']),
      blockedPermissions: qualifyPermissions([
        'ACCESS_FINE_LOCATION',
        'ACCESS_WIFI_STATE',
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    },
    web: {
      name: '문패 · 공공주택 청약 달력',
      description: '공공분양과 공공임대 청약 일정을 한 달력에서 확인하고, 마감 전에 알림을 받아 보세요.',
      lang: 'ko',
      themeColor: NAVY,
      favicon: resolveImage('favicon'),
    },
    extra: { hasAndroidMapsKey: Boolean(androidMapsKey), appLinkHost },
    plugins: [
      ['expo-splash-screen', { image: resolveImage('splash'), imageWidth: 180, backgroundColor: NAVY }],
      ['expo-localization', { supportedLocales: Object.keys(TEXT) }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: TEXT.en.locationUsage,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: resolveImage('notification-icon'), color: NAVY }],
      // The package's own backup rules omit AsyncStorage's database, so withAndroidBackupRules replaces them.
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      resolvePath('plugins/withAndroidBackupRules'),
      'expo-background-task',
      // An app built with Xcode 27 crashes at launch on iOS 27 without the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      resolvePath('plugins/withIosBackgroundLaunch'),
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    ],
  };
};
