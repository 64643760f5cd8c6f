import { NativeModules, Platform } from 'react-native';

// dev/server/expoServer.js sets these.
const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT;
export const isSampleData = process.env.EXPO_PUBLIC_DEV_SAMPLE_DATA === 'true';
export const hasFakePush = process.env.EXPO_PUBLIC_DEV_FAKE_PUSH === 'true';

/** False in browser tests, where the API itself serves an export of this entry point. */
export const hasDevServer = Boolean(API_PORT);

/** Returns the API's origin on the host that served the bundle, which is the one that this device can reach. */
export function getApiOrigin() {
  const bundleUrl = Platform.OS === 'web' ? window.location.href : NativeModules.SourceCode.getConstants().scriptURL;
  const { hostname, origin } = new URL(bundleUrl);
  return hasDevServer ? `http://${hostname}:${API_PORT}` : origin;
}
