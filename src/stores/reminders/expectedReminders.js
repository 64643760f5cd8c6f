import {
  getReminderDeadline,
  getReminderKey,
  getReminderNotificationId,
  hasDeadlinePassed,
  listSelectedReminders,
  planReminder,
  toKoreaDate,
} from '@munpae/domain';

/**
 * @typedef {object} ExpectedReminder The domain's ReminderPlan, with these further fields.
 * @property {import('./inputs.js').ReminderSubscription} subscription
 * @property {string} channel LOCAL or PUSH.
 * @property {boolean} isAfterRollover Its deadline becomes the effective one when an earlier deadline has passed.
 */

export const createDelivery = ({ noticeId, kind, offsetDays, deadlineDate }, state, localFireAt = null) => ({
  noticeId,
  kind,
  offsetDays,
  deadlineDate,
  state,
  localFireAt,
});

/**
 * Returns the stored deliveries, with those that the system or the server has delivered marked SENT, and those of
 * merged notices moved. Of a past deadline, only a bookmark's SENT ones are kept. `scheduledById` holds the system's
 * pending notifications. One that is no longer pending stays SCHEDULED if `mayBeDropped(id)`.
 */
export function settleDeliveries(inputs, scheduledById, mayBeDropped) {
  const { state, serverReminders, bookmarksById, resolveNoticeId, now } = inputs;
  const stored = Object.entries(state.deliveries).flatMap(([id, delivery]) => {
    const hasElapsed = delivery.localFireAt !== null && delivery.localFireAt <= now && !scheduledById.has(id);
    const settled = hasElapsed ? createDelivery(delivery, mayBeDropped(id) ? 'SCHEDULED' : 'SENT') : delivery;
    const moved = { ...settled, noticeId: resolveNoticeId(delivery.noticeId) };
    // The original applies again if the merge is undone.
    return settled.state === 'SENT' ? [settled, moved] : [moved];
  });
  const pushed = Object.values(serverReminders).flatMap((reminder) =>
    reminder.pushedDeadlines.map((deadlineDate) => createDelivery({ ...reminder, deadlineDate }, 'SENT')),
  );
  const isRetained = (delivery) =>
    delivery.deadlineDate >= toKoreaDate(now) || (delivery.state === 'SENT' && delivery.noticeId in bookmarksById);
  const deliveries = {};
  for (const delivery of [...stored, ...pushed].filter(isRetained)) {
    const id = getReminderNotificationId(delivery);
    if (deliveries[id]?.state !== 'SENT') deliveries[id] = delivery;
  }
  return deliveries;
}

function isOwnedByServer({ notice, plan, remote, now }) {
  if (!remote?.isSelected || remote.isUncertain || remote.isTokenUnverified || remote.channel !== 'PUSH') return false;
  if (remote.deadlineDate === plan.deadlineDate) return remote.state === 'SCHEDULED';
  // The answer precedes a rollover, or one side has not seen the latest notice. The server follows its window by itself.
  const isServerDeadlineAt = (timestamp) =>
    getReminderDeadline({ notice, kind: plan.kind, windowId: remote.windowId }, timestamp)?.date === plan.deadlineDate;
  return isServerDeadlineAt(plan.fireAt) || (remote.windowId === plan.windowId && isServerDeadlineAt(now));
}

// The server can have scheduled a reminder, and failed to push it, before the device saw that deadline.
function getUndeliveredPush(remote) {
  const isUndelivered = remote?.state === 'FAILED' || (remote?.state === 'SCHEDULED' && remote.channel === 'PUSH');
  return isUndelivered ? createDelivery(remote, 'SCHEDULED') : undefined;
}

/** Returns the plan for the effective deadline, then those after each rollover, which the app may not run to see. */
function listPlans({ target, remote, deliveries, now }) {
  const findDelivery = (timestamp) => {
    const deadlineDate = getReminderDeadline(target, timestamp)?.date;
    return deliveries[getReminderNotificationId({ ...target, noticeId: target.notice.id, deadlineDate })];
  };
  let plan = planReminder({ ...target, previous: findDelivery(now) ?? getUndeliveredPush(remote), now });
  const isExpired = plan.state === 'SCHEDULED' && hasDeadlinePassed(getReminderDeadline(target, now), now);
  const plans = [{ ...plan, state: isExpired ? 'CANCELLED' : plan.state, isAfterRollover: false }];
  while (plan.rolloverAt !== null) {
    const previous = plan;
    plan = planReminder({ ...target, previous, now: previous.rolloverAt });
    const isNew = plan.deadlineDate !== previous.deadlineDate && findDelivery(previous.rolloverAt)?.state !== 'SENT';
    if (isNew && plan.state === 'SCHEDULED') plans.push({ ...plan, isAfterRollover: true });
  }
  return plans;
}

/** Returns the ExpectedReminders of ReminderInputs, earliest first, and those without a date last. */
export function listExpectedReminders({ subscriptions, serverReminders, settings: { reminderTime }, now }, deliveries) {
  const reminders = subscriptions.flatMap((subscription) => {
    const { notice, bookmark, windowId, suggestedWindowId } = subscription;
    return listSelectedReminders(bookmark).flatMap((selection) => {
      const remote = serverReminders[getReminderKey({ ...selection, noticeId: notice.id })];
      const target = { ...selection, notice, windowId, suggestedWindowId, reminderTime };
      return listPlans({ target, remote, deliveries, now }).map((plan) => ({
        ...plan,
        subscription,
        channel: isOwnedByServer({ notice, plan, remote, now }) ? 'PUSH' : 'LOCAL',
      }));
    });
  });
  return reminders.sort((first, second) => (first.fireAt ?? Number.MAX_VALUE) - (second.fireAt ?? Number.MAX_VALUE));
}
