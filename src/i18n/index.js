import { createInstance } from 'i18next';
import en from './en.json' with { type: 'json' };
import ko from './ko.json' with { type: 'json' };
import appdataEn from './parts/appdata.en.json' with { type: 'json' };
import appdataKo from './parts/appdata.ko.json' with { type: 'json' };
import eligibilityEn from './parts/eligibility.en.json' with { type: 'json' };
import eligibilityKo from './parts/eligibility.ko.json' with { type: 'json' };
import mapEn from './parts/map.en.json' with { type: 'json' };
import mapKo from './parts/map.ko.json' with { type: 'json' };
import remindersEn from './parts/reminders.en.json' with { type: 'json' };
import remindersKo from './parts/reminders.ko.json' with { type: 'json' };

const i18n = createInstance();
i18n.init({
  lng: 'ko',
  initAsync: false,
  resources: {
    ko: { translation: { ...ko, ...appdataKo, ...eligibilityKo, ...mapKo, ...remindersKo } },
    en: { translation: { ...en, ...appdataEn, ...eligibilityEn, ...mapEn, ...remindersEn } },
  },
  // React renders every value as text.
  interpolation: { escapeValue: false },
});

const TRANSLATORS = { ko: i18n.getFixedT('ko'), en: i18n.getFixedT('en') };

/** Returns the `t` function of a locale. */
export const getTranslator = (locale) => TRANSLATORS[locale];
