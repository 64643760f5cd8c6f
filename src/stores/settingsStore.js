import { DEFAULT_REMINDER_TIME, isValidTime, LOCALES, REMINDER_OFFSETS } from '@munpae/domain';
import * as v from 'valibot';
import { createPersistedStore } from './persistence.js';

export const LANGUAGES = ['SYSTEM', ...LOCALES];

const schema = v.object({
  language: v.picklist(LANGUAGES),
  reminderTime: v.custom(isValidTime),
  defaultOffsets: v.array(v.picklist(REMINDER_OFFSETS)),
  notificationsEnabled: v.boolean(),
  hasRequestedLocation: v.boolean(),
});

const defaults = {
  language: 'SYSTEM',
  reminderTime: DEFAULT_REMINDER_TIME,
  defaultOffsets: [],
  notificationsEnabled: true,
  hasRequestedLocation: false,
};

export function createSettingsStore({ services }) {
  const resolveLocale = (language) => (language === 'SYSTEM' ? services.locale.getDeviceLocale() : language);

  function updateLocale() {
    const locale = resolveLocale(store.getState().language);
    if (locale !== store.getState().locale) store.setState({ locale });
  }

  const store = createPersistedStore({ services, name: 'settings', schema, defaults }, (set) => ({
    locale: resolveLocale(defaults.language),
    updateSettings: (patch) => set(patch),
    // Android keeps the app running when the device language changes.
    start: () => services.appState.subscribe(updateLocale),
  }));
  store.subscribe((state, previous) => state.language !== previous.language && updateLocale());
  return store;
}
