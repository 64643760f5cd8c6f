import { coalesceCalls, REMINDER_OFFSETS } from '@munpae/domain';
import { createPersistedStore } from '../persistence.js';
import { areInputsLoaded } from './inputs.js';
import { isFulfilled, reconcileDevice, updateState } from './reconciliation.js';
import { defaults, migrations, schema } from './schema.js';
import { createServerSync } from './serverSync.js';
import { subscribeToTriggers } from './triggers.js';

const setOffset = (offsets, offsetDays, isSelected) =>
  REMINDER_OFFSETS.filter((offset) => (offset === offsetDays ? isSelected : offsets.includes(offset)));

/** Derives reminders from the bookmarks, settings, profile and notices, and reconciles the system and the server. */
export function createReminderStore(context) {
  const { services, stores } = context;
  // Two separate sequences, so that a slow request never delays local scheduling.
  const reconcile = coalesceCalls(() => reconcileDevice(context));
  const serverSync = createServerSync(context, reconcile);
  const uploadChanges = coalesceCalls(async () => {
    await reconcile();
    if (!areInputsLoaded(stores) || store.getState().permission === null) return;
    const isUploaded = await isFulfilled(serverSync.uploadChanges(), context, 'Uploading reminders failed');
    await reconcile();
    updateState(store, { uploadFailureCount: isUploaded ? 0 : store.getState().uploadFailureCount + 1 });
  });

  async function syncReminders() {
    await Promise.all([reconcile(), uploadChanges()]);
  }

  const options = { services, name: 'reminders', schema, defaults, migrations };
  const store = createPersistedStore(options, (set, get) => ({
    /** GRANTED, DENIED, UNDETERMINED or UNSUPPORTED; null until it has been read. */
    permission: null,
    hasPrompted: false,
    /** Lists of ExpectedReminders without their `subscription`, earliest first. */
    remindersByNoticeId: {},
    queuedCount: 0,
    /** The number of consecutive uploads that failed. */
    uploadFailureCount: 0,
    hasSchedulingError: false,

    start: () => subscribeToTriggers(context, { reconcile, syncReminders }),

    syncReminders,

    /** Prompts the user if the system still allows it. Resolves to whether notifications are permitted. */
    async requestPermission() {
      const { notifications } = services;
      const { locale } = stores.settings.getState();
      try {
        let permission = await notifications.getPermissionStatus(locale);
        if (permission === 'UNDETERMINED') {
          set({ hasPrompted: true });
          permission = await notifications.requestPermission(locale);
        }
        set({ permission });
      } catch (error) {
        services.logger.logError('Requesting the notification permission failed', error);
        set({ permission: get().permission ?? 'UNDETERMINED', hasPrompted: true });
      }
      return get().permission === 'GRANTED';
    },

    /** Selects or clears one chip, and bookmarks the notice. */
    setReminder(notice, offsetDays, isSelected) {
      const { bookmarksById, addBookmark } = stores.bookmarks.getState();
      addBookmark(notice, { offsets: setOffset(bookmarksById[notice.id]?.offsets ?? [], offsetDays, isSelected) });
    },

    chooseWindow: (notice, windowId) => stores.bookmarks.getState().addBookmark(notice, { windowId }),

    resumeUploads: () => set({ isUploadPaused: false }),

    setDefaultOffset(offsetDays, isSelected) {
      const { defaultOffsets, updateSettings } = stores.settings.getState();
      updateSettings({ defaultOffsets: setOffset(defaultOffsets, offsetDays, isSelected) });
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
      const isDeleted = await isFulfilled(serverSync.deleteServerData(), context, 'Deleting server data failed');
      if (!isDeleted) set({ isUploadPaused: wasPaused });
      await reconcile();
      return isDeleted;
    },
  }));
  return store;
}
