import { LOCALES } from '@munpae/domain';
import { listDeviceLanguages } from './deviceLanguages';

export const createLocaleService = () => ({
  /** Returns the first of the device's preferred languages that the app has, otherwise English. */
  getDeviceLocale: () => listDeviceLanguages().find((language) => LOCALES.includes(language)) ?? 'en',
});
