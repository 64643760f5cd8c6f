import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { createLinkActions } from './linkActions';

// Given one invalid character, such as Hangul in a file name, iOS encodes the whole URL, including `%` and `#page=`.
const encodeInvalidCharacters = (url) => encodeURI(url).replace(/%25([\da-f]{2})/gi, '%$1');

export const createLinkService = ({ logger }) => ({
  ...createLinkActions({
    openUrl: async (url) => Linking.openURL(encodeInvalidCharacters(url)),
    mapSearchPrefix: Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=',
    logger,
  }),
  hasInAppBrowser: true,
  canOpenSystemSettings: true,
  openSystemSettings: () =>
    Linking.openSettings().catch((error) => logger.logError('Opening the system settings failed', error)),
});
