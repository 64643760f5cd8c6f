import { getLocales } from 'expo-localization';

/** Returns the ISO 639 codes of the user's languages, most preferred first. */
export const listDeviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);
