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

const MAX_CACHED_TEXT_COUNT = 5000;

/** i18next resolves languages, plural forms and keys anew at each call, which a month grid makes a hundred times. */
function createCachedTranslator(locale) {
  const translate = i18n.getFixedT(locale);
  const texts = new Map();
  return (key, values) => {
    const cacheKey = values ? `${key} ${JSON.stringify(values)}` : String(key);
    if (!texts.has(cacheKey)) {
      if (texts.size >= MAX_CACHED_TEXT_COUNT) texts.clear();
      texts.set(cacheKey, translate(key, values));
    }
    return texts.get(cacheKey);
  };
}

const TRANSLATORS = { ko: createCachedTranslator('ko'), en: createCachedTranslator('en') };

/** Returns the `t` function of a locale. */
export const getTranslator = (locale) => TRANSLATORS[locale];
