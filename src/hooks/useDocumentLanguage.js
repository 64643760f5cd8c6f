import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Sets the page's `lang`, by which a browser's screen reader chooses its voice. */
export default function useDocumentLanguage(locale) {
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);
}
