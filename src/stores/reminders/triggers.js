import { MINUTE_MS } from '@munpae/domain';
import { shallow } from 'zustand/vanilla/shallow';
import { subscribeToLoading } from './inputs.js';
import { listPendingReminders, listReminders } from './selectors.js';

const SETTINGS_FIELDS = ['reminderTime', 'notificationsEnabled', 'defaultOffsets', 'locale'];
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Repeats a failed upload with exponential backoff. A sync that fails has its own, and uploads when it ends. */
function retryFailedUploads({ services: { appState }, stores }, uploadChanges) {
  let timer;
  const unsubscribe = stores.reminders.subscribe(
    (state) => state.uploadFailureCount,
    (failureCount) => {
      clearTimeout(timer);
      if (failureCount === 0 || !appState.isActive() || stores.sync.getState().failure) return;
      timer = setTimeout(uploadChanges, Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS));
    },
  );
  return [unsubscribe, () => clearTimeout(timer)];
}

/** Reconciles whenever an input changes while the app is mounted. Returns a function that unsubscribes. */
export function subscribeToTriggers(context, { reconcile, syncReminders }) {
  const { services, stores } = context;

  // A running sync uploads when it ends, with current notices.
  const handleChange = () => (stores.sync.getState().isSyncing ? reconcile() : syncReminders());

  function handleClockTick({ now }) {
    const state = stores.reminders.getState();
    const hasDueReminder = listPendingReminders(state).some(({ fireAt }) => fireAt <= now);
    // A hidden browser tab does not sync, so its dates can be days old.
    if (hasDueReminder && !services.notifications.canSchedule) stores.sync.getState().syncNow();
    if (listReminders(state).some(({ rolloverAt }) => rolloverAt !== null && rolloverAt <= now)) handleChange();
    else if (hasDueReminder || state.hasSchedulingError) reconcile();
  }

  const handleForeground = () => (stores.reminders.getState().uploadFailureCount > 0 ? handleChange() : reconcile());

  const cleanups = [
    ...subscribeToLoading(stores, reconcile),
    ...retryFailedUploads(context, handleChange),
    stores.bookmarks.subscribe((state) => state.bookmarksById, handleChange),
    stores.settings.subscribe((state) => SETTINGS_FIELDS.map((field) => state[field]), handleChange, {
      equalityFn: shallow,
    }),
    stores.notices.subscribe((state) => [state.noticesById, state.ruleSets], handleChange, { equalityFn: shallow }),
    stores.profile.subscribe((state) => state.profile, handleChange),
    stores.clock.subscribe(handleClockTick),
    services.appState.subscribe((isActive) => isActive && handleForeground()),
    stores.reminders.subscribe((state) => state.permission, handleChange),
    services.pushGateway.onReceive(() => stores.sync.getState().syncNow({ isForced: true })),
  ];
  reconcile();
  return () => cleanups.forEach((cleanup) => cleanup());
}
