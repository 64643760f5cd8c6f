import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { createLinkActions } from './linkActions';

export const createLinkService = ({ logger }) => ({
  ...createLinkActions({
    openUrl: (url) => Linking.openURL(url),
    mapSearchPrefix: Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=',
    logger,
  }),
  hasInAppBrowser: true,
  canOpenSystemSettings: true,
  openSystemSettings: () => Linking.openSettings(),
});
