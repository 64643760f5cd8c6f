import * as Linking from 'expo-linking';
import { createLinkActions } from './linkActions';

export const createLinkService = ({ logger }) => ({
  ...createLinkActions((url) => Linking.openURL(url), logger),
  hasInAppBrowser: true,
  canOpenSystemSettings: true,
  openSystemSettings: () => Linking.openSettings(),
});
