import {
  getEffectiveDeadline,
  getReminderNotificationId,
  hasDeadlinePassed,
  planReminder,
  toKoreaDate,
} from '@munpae/domain';
import { getReminderKey } from './inputs.js';

export const createDelivery = ({ noticeId, offsetDays, deadlineDate }, state, localFireAt = null) => ({
  noticeId,
  offsetDays,
  deadlineDate,
  state,
  localFireAt,
});

/**
 * Returns the stored deliveries, with those that the system or the server has delivered marked SENT, those of merged
 * notices moved, and those of past deadlines dropped. `scheduledById` holds the system's pending notifications.
 * One that is no longer pending stays owed if `mayBeDropped(id)`.
 */
export function settleDeliveries({ state, serverReminders, resolveNoticeId, now }, scheduledById, mayBeDropped) {
  const stored = Object.entries(state.deliveries).map(([id, delivery]) => {
    const hasElapsed = delivery.localFireAt !== null && delivery.localFireAt <= now && !scheduledById.has(id);
    const moved = { ...delivery, noticeId: resolveNoticeId(delivery.noticeId) };
    return hasElapsed ? createDelivery(moved, mayBeDropped(id) ? 'SCHEDULED' : 'SENT') : moved;
  });
  const pushed = Object.values(serverReminders).flatMap((reminder) =>
    reminder.pushedDeadlines.map((deadlineDate) => createDelivery({ ...reminder, deadlineDate }, 'SENT')),
  );
  const deliveries = {};
  for (const delivery of [...stored, ...pushed]) {
    const id = getReminderNotificationId(delivery);
    if (delivery.deadlineDate >= toKoreaDate(now) && deliveries[id]?.state !== 'SENT') deliveries[id] = delivery;
  }
  return deliveries;
}

function isOwnedByServer(reminder, remote) {
  if (!remote?.isSelected || remote.isUncertain || remote.channel !== 'PUSH') return false;
  if (remote.deadlineDate === reminder.deadlineDate) return remote.state === 'SCHEDULED';
  // One side has not seen the latest notice yet, and the server follows the window by itself.
  return reminder.windowId === null || remote.windowId === reminder.windowId;
}

// The server can have scheduled a reminder, and failed to push it, before the device saw that deadline.
function getUndeliveredPush(remote) {
  const isUndelivered = remote?.state === 'FAILED' || (remote?.state === 'SCHEDULED' && remote.channel === 'PUSH');
  return isUndelivered ? createDelivery(remote, 'SCHEDULED') : undefined;
}

/** Returns the plan of each chosen reminder with its `notice` and `channel`, earliest first. */
export function listExpectedReminders({ choices, serverReminders, settings: { reminderTime }, now }, deliveries) {
  const reminders = choices
    .filter(({ bookmark }) => !bookmark.isApplied)
    .flatMap(({ notice, bookmark: { windowId, offsets } }) => {
      const deadline = getEffectiveDeadline(notice, windowId, now);
      return offsets.map((offsetDays) => {
        const target = { noticeId: notice.id, offsetDays, deadlineDate: deadline.date };
        const remote = serverReminders[getReminderKey(target)];
        const previous = deliveries[getReminderNotificationId(target)] ?? getUndeliveredPush(remote);
        const plan = planReminder({ notice, windowId, offsetDays, reminderTime, previous, now });
        const state = plan.state === 'SCHEDULED' && hasDeadlinePassed(deadline, now) ? 'CANCELLED' : plan.state;
        return { ...plan, state, notice, channel: isOwnedByServer(plan, remote) ? 'PUSH' : 'LOCAL' };
      });
    });
  return reminders.sort((first, second) => first.fireAt - second.fireAt);
}
