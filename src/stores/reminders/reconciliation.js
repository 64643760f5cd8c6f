import { getReminderKey } from '@munpae/domain';
import isEqual from 'fast-deep-equal';
import { announceChanges } from './changeAnnouncements.js';
import { listExpectedReminders, settleDeliveries } from './expectedReminders.js';
import { areInputsLoaded, readInputs } from './inputs.js';
import { selectKnownDeadlines } from './knownDeadlines.js';
import { deliverLocally } from './localDelivery.js';
import { detectReboot } from './rebootDetection.js';
import { createDevice, DEVICE_KEY, isDeviceOutdated, listWrites } from './uploadQueue.js';

/** Resolves to whether `promise` was fulfilled. A rejection is logged under `failureMessage`. */
export async function isFulfilled(promise, { services }, failureMessage) {
  try {
    await promise;
    return true;
  } catch (error) {
    services.logger.logError(failureMessage, error);
    return false;
  }
}

/** Sets the fields of `patch` that differ in value, so that an idle reconciliation renders and writes nothing. */
export function updateState(store, patch) {
  const changes = Object.entries(patch).filter(([field, value]) => !isEqual(store.getState()[field], value));
  if (changes.length > 0) store.setState(Object.fromEntries(changes));
}

/** Returns the fields that screens read. */
function summarizeReminders(inputs) {
  const { state } = inputs;
  const writes = listWrites(inputs);
  const refusedKeys = writes.filter(({ isRefused }) => isRefused).map(({ key }) => key);
  const isDeviceQueued = isDeviceOutdated(state, createDevice(inputs));
  if (isDeviceQueued && state.refusals[DEVICE_KEY]) refusedKeys.push(DEVICE_KEY);
  const hasQueuedSettings = isDeviceQueued && state.registration.device !== null;

  const sentDeliveries = Object.values(state.deliveries).filter((delivery) => delivery.state === 'SENT');
  const sentKeys = new Set(sentDeliveries.map(getReminderKey));

  function getDisplayedState(reminder) {
    const key = getReminderKey(reminder);
    if (reminder.state === 'SCHEDULED') return refusedKeys.includes(key) ? 'FAILED' : 'SCHEDULED';
    return sentKeys.has(key) ? 'SENT' : reminder.state;
  }

  const remindersByNoticeId = {};
  for (const { subscription, ...reminder } of listExpectedReminders(inputs, state.deliveries)) {
    (remindersByNoticeId[reminder.noticeId] ??= []).push({ ...reminder, state: getDisplayedState(reminder) });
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
  const inputs = readInputs(context);
  if (!inputs) return;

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

/** Reconciles the device's notifications with the stores. It makes no request, and does not reject. */
export async function reconcileDevice(context) {
  const store = context.stores.reminders;
  if (!areInputsLoaded(context.stores)) return;
  const hasSchedulingError = !(await isFulfilled(updateNotifications(context), context, 'Scheduling reminders failed'));
  const inputs = readInputs(context);
  if (inputs) updateState(store, { ...summarizeReminders(inputs), hasSchedulingError });
  await store.getState().flush();
}
