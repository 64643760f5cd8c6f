import { createInstance } from 'i18next';
import en from './en.json' with { type: 'json' };
import ko from './ko.json' with { type: 'json' };

const i18n = createInstance();
i18n.init({
  lng: 'ko',
  initAsync: false,
  resources: { ko: { translation: ko }, en: { translation: en } },
  // React renders every value as text.
  interpolation: { escapeValue: false },
});

const TRANSLATORS = { ko: i18n.getFixedT('ko'), en: i18n.getFixedT('en') };

/** Returns the `t` function of a locale. */
export const getTranslator = (locale) => TRANSLATORS[locale];
