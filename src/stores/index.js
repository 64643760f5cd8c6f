import { memoizeByArgument } from '@munpae/domain';
import { trackBookmarkedNotices } from './bookmarkedNotices.js';
import { createBookmarkStore } from './bookmarkStore.js';
import { createCalendarStore } from './calendarStore.js';
import { createClockStore } from './clockStore.js';
import { createFilterStore } from './filterStore.js';
import { createNoticeStore } from './notices/index.js';
import { createProfileStore } from './profileStore.js';
import { createReminderStore } from './reminders/index.js';
import { createSettingsStore } from './settingsStore.js';
import { createStorageStore } from './storageStore.js';
import { createSyncStore } from './syncStore.js';

// A factory may use the stores above it at once, and the others from its actions.
const STORE_FACTORIES = {
  clock: createClockStore,
  settings: createSettingsStore,
  filters: createFilterStore,
  calendar: createCalendarStore,
  notices: createNoticeStore,
  bookmarks: createBookmarkStore,
  profile: createProfileStore,
  sync: createSyncStore,
  reminders: createReminderStore,
  storage: createStorageStore,
};

export function createStores(services) {
  const stores = {};
  for (const [name, createStore] of Object.entries(STORE_FACTORIES)) stores[name] = createStore({ services, stores });
  trackBookmarkedNotices(stores);
  return stores;
}

/** Returns the one set of stores that the app and the background task share. */
export const getStores = memoizeByArgument(createStores);

/** Reads device storage once. It makes no request. */
export const loadStores = memoizeByArgument((stores) =>
  Promise.all(Object.values(stores).map((store) => store.getState().load?.())),
);

/** Starts the timers and subscriptions of a mounted app. Returns a function that stops them. */
export function startStores(stores) {
  const cleanups = Object.values(stores).map((store) => store.getState().start?.());
  return () => cleanups.forEach((cleanup) => cleanup?.());
}
