// expo-localization also builds each language's number format, which loads ICU data before the first paint.
export const listDeviceLanguages = () => navigator.languages.map((languageTag) => languageTag.split('-')[0]);
