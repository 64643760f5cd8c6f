import { coalesceCalls, getEffectiveDeadline, isOffsetTooLate, REMINDER_OFFSETS } from '@munpae/domain';
import { createPersistedStore } from '../persistence.js';
import { readInputs } from './inputs.js';
import { reconcileDevice, updateState } from './reconciliation.js';
import { defaults, schema } from './schema.js';
import { createServerSync } from './serverSync.js';
import { subscribeToTriggers } from './triggers.js';

const isFulfilled = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

const setOffset = (offsets, offsetDays, isSelected) =>
  REMINDER_OFFSETS.filter((offset) => (offset === offsetDays ? isSelected : offsets.includes(offset)));

/** Derives reminders from the bookmarks, the settings and the notices, and keeps the system and the server in step. */
export function createReminderStore(context) {
  const { services, stores } = context;
  // Two separate sequences, so that a slow request never delays local scheduling.
  const reconcile = coalesceCalls(() => reconcileDevice(context));
  const serverSync = createServerSync(context, reconcile);
  const uploadChanges = coalesceCalls(async () => {
    await reconcile();
    if (!readInputs(context) || store.getState().permission === null) return;
    const isUploaded = await isFulfilled(serverSync.uploadChanges());
    await reconcile();
    updateState(store, { isUploadDelayed: !isUploaded });
  });

  async function syncReminders() {
    await Promise.all([reconcile(), uploadChanges()]);
  }

  const store = createPersistedStore({ services, name: 'reminders', schema, defaults }, (set, get) => ({
    /** GRANTED, DENIED, UNDETERMINED or UNSUPPORTED; null until it has been read. */
    permission: null,
    hasPrompted: false,
    /** Lists of `{ noticeId, offsetDays, windowId, deadlineDate, fireAt, state, channel }`, earliest first. */
    remindersByNoticeId: {},
    queuedCount: 0,
    isUploadDelayed: false,
    hasSchedulingError: false,

    start: () => subscribeToTriggers(context, { reconcile, syncReminders }),

    syncReminders,

    /** Prompts the user if the system still allows it. Resolves to whether notifications are permitted. */
    async requestPermission() {
      const { notifications } = services;
      const { locale } = stores.settings.getState();
      let permission = await notifications.getPermissionStatus(locale);
      if (permission === 'UNDETERMINED') {
        set({ hasPrompted: true });
        permission = await notifications.requestPermission(locale);
      }
      set({ permission });
      return permission === 'GRANTED';
    },

    /** Selects or clears one chip, and bookmarks the notice. */
    setReminder(notice, offsetDays, isSelected) {
      const { bookmarksById, addBookmark } = stores.bookmarks.getState();
      if (isSelected) set({ isUploadPaused: false });
      addBookmark(notice, { offsets: setOffset(bookmarksById[notice.id]?.offsets ?? [], offsetDays, isSelected) });
    },

    chooseWindow: (notice, windowId) =>
      stores.bookmarks.getState().addBookmark(notice, { windowId, isWindowConfirmed: true }),

    setDefaultOffset(offsetDays, isSelected) {
      const { defaultOffsets, updateSettings } = stores.settings.getState();
      updateSettings({ defaultOffsets: setOffset(defaultOffsets, offsetDays, isSelected) });
    },

    /** Returns the default chips that apply to a new bookmark. */
    getDefaultOffsets(notice, windowId) {
      const { defaultOffsets, reminderTime, notificationsEnabled } = stores.settings.getState();
      if (!notificationsEnabled || get().permission !== 'GRANTED' || notice.withdrawn) return [];
      const now = services.clock.now();
      const deadline = getEffectiveDeadline(notice, windowId, now);
      return defaultOffsets.filter((offsetDays) => !isOffsetTooLate(deadline, offsetDays, reminderTime, now));
    },

    retryFailures() {
      set({ refusals: {} });
      return syncReminders();
    },

    /** Deletes the install's server data; its reminders continue locally. Resolves to whether it succeeded. */
    async deleteServerData() {
      const wasPaused = get().isUploadPaused;
      set({ isUploadPaused: true });
      await uploadChanges();
      const isDeleted = await isFulfilled(serverSync.deleteServerData());
      if (!isDeleted) set({ isUploadPaused: wasPaused });
      await reconcile();
      return isDeleted;
    },
  }));
  return store;
}
