import { resolveWindowId } from '@munpae/domain';
import isEqual from 'fast-deep-equal';
import { announceChanges, selectKnownDeadlines } from './changeAnnouncements.js';
import { listExpectedReminders, settleDeliveries } from './expectedReminders.js';
import { getReminderKey, readInputs } from './inputs.js';
import { deliverLocally } from './localDelivery.js';
import { detectReboot } from './rebootDetection.js';
import { createDevice, DEVICE_KEY, isDeviceOutdated, listWrites } from './uploadQueue.js';

/** Sets the fields of `patch` that differ in value, so that an idle reconciliation renders and writes nothing. */
export function updateState(store, patch) {
  const changes = Object.entries(patch).filter(([field, value]) => !isEqual(store.getState()[field], value));
  if (changes.length > 0) store.setState(Object.fromEntries(changes));
}

/** Stores the default window where a bookmark has none or a vanished one, so that it does not drift with time. */
function pinWindows({ services, stores }) {
  const { bookmarksById, updateBookmark } = stores.bookmarks.getState();
  for (const bookmark of Object.values(bookmarksById)) {
    const notice = stores.notices.getState().noticesById.get(bookmark.noticeId);
    const windowId = notice ? resolveWindowId(notice, bookmark.windowId, services.clock.now()) : bookmark.windowId;
    if (windowId !== bookmark.windowId) updateBookmark(bookmark.noticeId, { windowId, isWindowConfirmed: false });
  }
}

/** Returns the fields that screens read. */
function summarizeReminders(inputs) {
  const { state } = inputs;
  const writes = listWrites(inputs);
  const refusedKeys = writes.filter(({ isRefused }) => isRefused).map(({ key }) => key);
  const isDeviceQueued = isDeviceOutdated(state, createDevice(inputs));
  if (isDeviceQueued && state.refusals[DEVICE_KEY]) refusedKeys.push(DEVICE_KEY);
  const hasQueuedSettings = isDeviceQueued && state.registration.device !== null;

  const remindersByNoticeId = {};
  for (const { notice, ...reminder } of listExpectedReminders(inputs, state.deliveries)) {
    const isFailed = reminder.state === 'SCHEDULED' && refusedKeys.includes(getReminderKey(reminder));
    (remindersByNoticeId[notice.id] ??= []).push(isFailed ? { ...reminder, state: 'FAILED' } : reminder);
  }
  // Unchanged lists keep their identity, so a toggle renders one card.
  for (const [noticeId, reminders] of Object.entries(state.remindersByNoticeId)) {
    if (isEqual(reminders, remindersByNoticeId[noticeId])) remindersByNoticeId[noticeId] = reminders;
  }
  return {
    remindersByNoticeId,
    queuedCount: writes.filter(({ isRefused }) => !isRefused).length + Number(hasQueuedSettings),
    refusals: Object.fromEntries(refusedKeys.map((key) => [key, state.refusals[key]])),
  };
}

async function updateNotifications(context) {
  const { services, stores } = context;
  const { notifications } = services;
  const permission = await notifications.getPermissionStatus(stores.settings.getState().locale);
  const scheduled = notifications.canSchedule ? await notifications.listScheduled() : [];
  const { uptimeMinutes, mayBeDropped } = await detectReboot(notifications, stores.reminders.getState().uptimeMinutes);
  updateState(stores.reminders, { permission });
  if (!readInputs(context)) return;
  pinWindows(context);

  const inputs = readInputs(context);
  const scheduledById = new Map(scheduled.map((notification) => [notification.id, notification]));
  const deliveries = settleDeliveries(inputs, scheduledById, mayBeDropped);
  const knownDeadlines = selectKnownDeadlines(inputs);
  // A running sync may bring another date, and reconciles when it ends.
  const canPresent = !stores.sync.getState().isSyncing;
  try {
    if (canPresent) await announceChanges({ notifications, inputs, knownDeadlines });
    await deliverLocally({ notifications, inputs, deliveries, scheduledById, canPresent });
  } finally {
    updateState(stores.reminders, { deliveries, knownDeadlines, uptimeMinutes });
  }
}

/** Brings the device's notifications in line with the stores. It makes no request, and does not reject. */
export async function reconcileDevice(context) {
  const store = context.stores.reminders;
  if (!readInputs(context)) return;
  const hasSchedulingError = await updateNotifications(context).then(
    () => false,
    () => true,
  );
  const inputs = readInputs(context);
  if (inputs) updateState(store, { ...summarizeReminders(inputs), hasSchedulingError });
  await store.getState().flush();
}
