import { Linking } from 'react-native';
import { createLinkActions } from './linkActions';

// react-native-web opens a new tab, whereas expo-linking would replace the app's page.
export const createLinkService = ({ logger }) => ({
  ...createLinkActions({ openUrl: (url) => Linking.openURL(url), logger }),
  // A browser has no default map app.
  openMapSearch: null,
  hasInAppBrowser: false,
  canOpenSystemSettings: false,
});
