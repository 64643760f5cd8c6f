import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function createConfig() {
  const { version, extra } = Constants.expoConfig ?? {};
  // The API can serve the web build. A phone build without an address fails in metro.config.js.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? window.location.origin : '');
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    isSampleData: false,
    version,
    appLinkHost: extra?.appLinkHost,
    mapTileUrl: process.env.EXPO_PUBLIC_MAP_TILE_URL || null,
    mapTileAttribution: process.env.EXPO_PUBLIC_MAP_TILE_ATTRIBUTION || null,
    // Google Maps crashes an Android build that has no key. Expo Go uses its own key, which Google rejects.
    hasNativeMap: Platform.OS !== 'android' || (extra?.hasAndroidMapsKey === true && !isRunningInExpoGo()),
  };
}
