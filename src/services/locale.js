import { LOCALES } from '@munpae/domain';
import { getLocales } from 'expo-localization';

export const createLocaleService = () => ({
  /** Returns the first of the device's preferred languages that the app has, otherwise English. */
  getDeviceLocale: () => getLocales().find(({ languageCode }) => LOCALES.includes(languageCode))?.languageCode ?? 'en',
});
