import { shallow } from 'zustand/vanilla/shallow';
import { isStoreLoaded } from '../selectors.js';
import { REQUIRED_STORES } from './inputs.js';
import { listPendingReminders } from './selectors.js';

const SETTINGS_FIELDS = ['reminderTime', 'notificationsEnabled', 'defaultOffsets', 'locale'];

/** Reconciles whenever an input changes while the app is mounted. Returns a function that unsubscribes. */
export function subscribeToTriggers({ services, stores }, { reconcile, syncReminders }) {
  function reconcileDueReminders({ now }) {
    const state = stores.reminders.getState();
    const hasDueReminder = listPendingReminders(state).some(({ fireAt }) => fireAt <= now);
    // A hidden browser tab does not sync, so its dates can be days old.
    if (hasDueReminder && !services.notifications.canSchedule) stores.sync.getState().syncNow();
    if (hasDueReminder || state.hasSchedulingError) reconcile();
  }

  // A running sync uploads when it ends, with current notices.
  const handleChange = () => (stores.sync.getState().isSyncing ? reconcile() : syncReminders());

  const cleanups = [
    ...REQUIRED_STORES.map((name) => stores[name].subscribe(isStoreLoaded, reconcile)),
    stores.bookmarks.subscribe((state) => state.bookmarksById, handleChange),
    stores.settings.subscribe((state) => SETTINGS_FIELDS.map((field) => state[field]), handleChange, {
      equalityFn: shallow,
    }),
    stores.notices.subscribe((state) => state.noticesById, handleChange),
    stores.clock.subscribe(reconcileDueReminders),
    services.appState.subscribe((isActive) => isActive && reconcile()),
    stores.reminders.subscribe((state) => state.permission, handleChange),
    services.pushGateway.onReceive(() => stores.sync.getState().syncNow({ isForced: true })),
  ];
  reconcile();
  return () => cleanups.forEach((cleanup) => cleanup());
}
