import { createReminderNotification, getReminderNotificationId, HOUR_MS, MINUTE_MS } from '@munpae/domain';
import { createDelivery, listExpectedReminders } from './expectedReminders.js';

// iOS keeps 64 pending notifications.
const MAX_SCHEDULED_COUNT = 60;

// Android delivers an inexact alarm within an hour. One that is pending for longer was lost, as after a force stop.
const MAX_ALARM_DELAY_MS = HOUR_MS;

// Android deletes a notification whose time passes while it is being scheduled again.
const MIN_RESCHEDULE_LEAD_MS = MINUTE_MS;

const needsScheduling = (notification, scheduled, now) =>
  ['fireAt', 'title', 'body'].some((key) => notification[key] !== scheduled?.[key]) ||
  (scheduled.isUnconfirmed && notification.fireAt - now > MIN_RESCHEDULE_LEAD_MS);

/**
 * Makes the system's pending notifications, `scheduledById`, match the reminders that the device owns, and presents
 * the overdue ones if `canPresent`. Each step is recorded in `deliveries` as it completes, so a failure loses none.
 */
export async function deliverLocally({ notifications, inputs, deliveries, scheduledById, canPresent }) {
  const { settings, missingNoticeIds, isEnabled, now } = inputs;
  const createNotification = (reminder, displayedAt) =>
    createReminderNotification({ ...reminder.subscription, ...reminder, locale: settings.locale, now: displayedAt });
  const isAlarmImminent = ({ id }) => {
    const delayMs = now - scheduledById.get(id)?.fireAt;
    return delayMs >= 0 && delayMs < MAX_ALARM_DELAY_MS;
  };

  const pending = listExpectedReminders(inputs, deliveries)
    .filter(({ state }) => isEnabled && state === 'SCHEDULED')
    .map((reminder) => ({ ...reminder, id: getReminderNotificationId(reminder) }));
  const local = pending.filter(({ channel }) => channel === 'LOCAL');
  const upcoming = local
    .filter(({ fireAt }) => fireAt > now)
    .slice(0, notifications.canSchedule ? MAX_SCHEDULED_COUNT : 0);
  const due = local.filter(({ fireAt }) => fireAt <= now);

  const pendingIds = new Set(pending.map(({ id }) => id));
  for (const [id, { state, noticeId }] of Object.entries(deliveries)) {
    if (state === 'SCHEDULED' && !pendingIds.has(id) && !missingNoticeIds.includes(noticeId)) delete deliveries[id];
  }
  for (const reminder of pending) {
    deliveries[reminder.id] = createDelivery(reminder, 'SCHEDULED', scheduledById.get(reminder.id)?.fireAt);
  }

  const retainedIds = new Set([...upcoming, ...due.filter(isAlarmImminent)].map(({ id }) => id));
  for (const { id, noticeId } of scheduledById.values()) {
    if (retainedIds.has(id) || (isEnabled && missingNoticeIds.includes(noticeId))) continue;
    await notifications.cancelNotification(id);
    if (deliveries[id]) deliveries[id] = { ...deliveries[id], localFireAt: null };
  }

  for (const reminder of upcoming) {
    const notification = { ...createNotification(reminder, reminder.fireAt), fireAt: reminder.fireAt };
    if (!needsScheduling(notification, scheduledById.get(reminder.id), now)) continue;
    await notifications.scheduleNotification(notification);
    deliveries[reminder.id] = createDelivery(reminder, 'SCHEDULED', reminder.fireAt);
  }

  // The overdue reminders of one deadline have the same text, so only the first is presented.
  const presentedKeys = new Set();
  for (const reminder of due.filter((candidate) => canPresent && !isAlarmImminent(candidate))) {
    const deadlineKey = `${reminder.kind}:${reminder.noticeId}`;
    if (!presentedKeys.has(deadlineKey)) await notifications.presentNotification(createNotification(reminder, now));
    presentedKeys.add(deadlineKey);
    deliveries[reminder.id] = createDelivery(reminder, 'SENT');
  }
}
