import { getDisplayedAlias, hasWindow, planReminder } from '@munpae/domain';
import { ApiError } from '../api/errors.js';

export const MAX_SCHEDULED_REMINDERS = 300;
const MAX_STORED_REMINDERS = 3000;

function assertSchedulable({ request: { noticeId }, notice, existing, plan, now }) {
  const { kind, offsetDays, windowId } = plan;
  if (notice.withdrawn) throw new ApiError(409, 'NOTICE_WITHDRAWN', `noticeId ${noticeId} is withdrawn`);
  if (windowId !== null && !hasWindow(notice, windowId)) {
    throw new ApiError(422, 'WINDOW_NOT_FOUND', `windowId ${windowId} is not a window of noticeId ${noticeId}`);
  }
  if (plan.fireAt === null)
    throw new ApiError(422, 'DATE_UNKNOWN', `noticeId ${noticeId} has no date for kind ${kind}`);
  const isRepeated = existing?.isSelected && existing.deadlineDate === plan.deadlineDate && plan.state !== 'CANCELLED';
  if (plan.fireAt <= now && !isRepeated) {
    const fireAt = new Date(plan.fireAt).toISOString();
    throw new ApiError(422, 'FIRE_AT_IN_PAST', `offsetDays ${offsetDays} gives fireAt ${fireAt}, which is in the past`);
  }
}

function assertWithinLimits({ existing, plan, states }) {
  const createError = (limit) => new ApiError(409, 'TOO_MANY_REMINDERS', `An install can have at most ${limit}`);
  const scheduledCount = states.filter((state) => state === 'SCHEDULED').length;
  if (plan.state === 'SCHEDULED' && existing?.state !== 'SCHEDULED' && scheduledCount >= MAX_SCHEDULED_REMINDERS) {
    throw createError(`${MAX_SCHEDULED_REMINDERS} scheduled reminders`);
  }
  if (!existing && states.length >= MAX_STORED_REMINDERS) throw createError(`${MAX_STORED_REMINDERS} stored reminders`);
}

/**
 * Returns the ReminderPlan for `request`, the body of `PUT /reminders`, with its `pushedDeadlines`, or throws the
 * ApiError that refuses it. `notice` is undefined if it is unknown; `existing` is the install's stored reminder of that
 * notice, kind and offset; `states` are those of all its stored reminders.
 */
export function planRequestedReminder({ request, notice, existing, reminderTime, states, now }) {
  const { noticeId, kind, offsetDays, windowId, allowInactive, deliveredDeadline } = request;
  if (!notice) throw new ApiError(404, 'NOTICE_NOT_FOUND', `noticeId ${noticeId} is unknown`);
  // A deselected reminder did not follow the notice at its rollover.
  const previous = existing?.isSelected ? existing : { ...existing, rolloverAt: null };
  const plan = planReminder({ notice, kind, windowId, offsetDays, reminderTime, previous, now });
  plan.pushedDeadlines = existing?.pushedDeadlines ?? [];
  if (deliveredDeadline === plan.deadlineDate) {
    plan.state = 'SENT';
    plan.pushedDeadlines = [...new Set([...plan.pushedDeadlines, deliveredDeadline])];
  }
  if (!allowInactive) assertSchedulable({ request, notice, existing, plan, now });
  assertWithinLimits({ existing, plan, states });
  return plan;
}

/** Returns the alias that the reminder of `request` follows if `notice` splits. */
export function getOriginAlias({ noticeId, originAlias }, notice) {
  const candidates = [originAlias, noticeId === notice.id ? getDisplayedAlias(notice) : noticeId];
  return candidates.find((alias) => notice.aliases.includes(alias)) ?? noticeId;
}
