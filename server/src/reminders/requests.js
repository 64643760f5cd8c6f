import { hasWindow, planReminder } from '@munpae/domain';
import { ApiError } from '../api/errors.js';

export const MAX_SCHEDULED_REMINDERS = 300;

/**
 * Returns the plan for `request`, the body of `PUT /reminders`, or throws the ApiError that refuses it.
 * `notice` is undefined if it is unknown; `existing` is the install's stored reminder for that notice and offset.
 */
export function planRequestedReminder({ request, notice, existing, reminderTime, scheduledCount, now }) {
  const { noticeId, offsetDays, windowId = null } = request;
  if (!notice) throw new ApiError(404, 'NOTICE_NOT_FOUND', `noticeId ${noticeId} is unknown`);
  if (notice.withdrawn) throw new ApiError(409, 'NOTICE_WITHDRAWN', `noticeId ${noticeId} is withdrawn`);
  if (windowId !== null && !hasWindow(notice, windowId)) {
    throw new ApiError(422, 'WINDOW_NOT_FOUND', `windowId ${windowId} is not a window of noticeId ${noticeId}`);
  }

  const plan = planReminder({ notice, windowId, offsetDays, reminderTime, previous: existing, now });
  const isRepeated = existing?.isSelected && existing.deadlineDate === plan.deadlineDate && plan.state !== 'CANCELLED';
  if (plan.fireAt <= now && !isRepeated) {
    const fireAt = new Date(plan.fireAt).toISOString();
    throw new ApiError(422, 'FIRE_AT_IN_PAST', `offsetDays ${offsetDays} gives fireAt ${fireAt}, which is in the past`);
  }
  if (existing?.state !== 'SCHEDULED' && scheduledCount >= MAX_SCHEDULED_REMINDERS) {
    const message = `An install can have at most ${MAX_SCHEDULED_REMINDERS} scheduled reminders`;
    throw new ApiError(409, 'TOO_MANY_REMINDERS', message);
  }
  return plan;
}
