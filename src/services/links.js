import * as Linking from 'expo-linking';
import { createLinkActions } from './linkActions';

export const createLinkService = () => ({
  ...createLinkActions((url) => Linking.openURL(url)),
  hasInAppBrowser: true,
  canOpenSystemSettings: true,
  openSystemSettings: () => Linking.openSettings(),
});
