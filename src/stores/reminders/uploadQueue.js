// The offline queue is the difference between the expected reminders and the server's last answers. Both are
// persisted, so it survives restarts, and any number of toggles leaves at most one write per reminder.
import {
  APPLICATION_KIND,
  getClosingTimestamp,
  getDisplayedAlias,
  getEffectiveDeadline,
  hasWindow,
  isOffsetTooLate,
  isPastBookmark,
  toKoreaDate,
} from '@munpae/domain';
import isEqual from 'fast-deep-equal';
import { listExpectedReminders } from './expectedReminders.js';
import { indexByReminderKey } from './inputs.js';

export const DEVICE_KEY = 'device';

/**
 * Returns the window that the server follows. A suggested window says something about the profile, so it is sent only
 * where the server would otherwise push for an earlier deadline, and in the same field as a chosen one.
 */
function getRequestWindowId({ kind, windowId, subscription: { notice, suggestedWindowId } }, { state, now }) {
  if (kind !== APPLICATION_KIND || windowId || !state.registration?.isPushPossible) return windowId;
  const getClosing = (suggestion) => getClosingTimestamp(getEffectiveDeadline(notice, null, now, suggestion));
  return getClosing(suggestedWindowId) > getClosing(null) ? suggestedWindowId : null;
}

/** Without a window the server plans for the next deadline, which can precede the one that the profile suggests. */
const isTooLateForServer = ({ kind, offsetDays, subscription: { notice } }, { settings, now }) =>
  kind === APPLICATION_KIND &&
  isOffsetTooLate(getEffectiveDeadline(notice, null, now), offsetDays, settings.reminderTime, now);

/** Returns the body of `PUT /reminders` for an ExpectedReminder, without the fields that have their default. */
function createRequest(reminder, inputs) {
  const { noticeId, kind, offsetDays, state, fireAt, deadlineDate, subscription } = reminder;
  const { notice, bookmark } = subscription;
  const windowId = getRequestWindowId(reminder, inputs);
  const canServerSchedule = windowId ? hasWindow(notice, windowId) : !isTooLateForServer(reminder, inputs);
  const isActive = state === 'SCHEDULED' && fireAt > inputs.now && canServerSchedule;
  return {
    noticeId,
    offsetDays,
    ...(kind !== APPLICATION_KIND && { kind }),
    ...(windowId && { windowId }),
    ...(bookmark.originAlias !== getDisplayedAlias(notice) && { originAlias: bookmark.originAlias }),
    ...(!isActive && { allowInactive: true }),
    ...(state === 'SENT' && { deliveredDeadline: deadlineDate }),
  };
}

/** A reminder that cannot fire now is uploaded too, because the server announces changes only to its subscribers. */
function needsUpload({ reminder, request, remote }, { state, now }) {
  if (remote?.isUncertain) return true;
  if (!remote?.isSelected) {
    const isAllowed = reminder.kind === APPLICATION_KIND || state.permission === 'GRANTED';
    return isAllowed && !isPastBookmark(reminder.subscription, toKoreaDate(now));
  }
  const wouldBeRepeated = reminder.channel === 'PUSH' && request.deliveredDeadline === remote.deadlineDate;
  return wouldBeRepeated || remote.windowId !== (request.windowId ?? null);
}

/**
 * Returns the pending writes, `{ key, method, reminder, request?, signature, isRefused }`: removals, then the earliest
 * first. `signature` identifies a write's content. A refusal holds until it changes, or until the user retries.
 */
export function listWrites(inputs) {
  const { state, serverReminders, missingNoticeIds } = inputs;
  if (state.isUploadPaused) return [];
  const expectedReminders = indexByReminderKey(
    listExpectedReminders(inputs, state.deliveries).filter(({ isAfterRollover }) => !isAfterRollover),
  );
  const removals = Object.entries(serverReminders)
    .filter(([key, { isSelected, isUncertain }]) => !expectedReminders[key] && (isSelected || isUncertain))
    .filter(([, { noticeId }]) => !missingNoticeIds.includes(noticeId))
    .map(([key, reminder]) => ({ key, method: 'DELETE', reminder, signature: 'DELETE' }));
  const uploads = Object.entries(expectedReminders).flatMap(([key, reminder]) => {
    const request = createRequest(reminder, inputs);
    if (!needsUpload({ reminder, request, remote: serverReminders[key] }, inputs)) return [];
    return [{ key, method: 'PUT', reminder, request, signature: JSON.stringify([request, reminder.fireAt]) }];
  });
  return [...removals, ...uploads].map((write) => ({
    ...write,
    isRefused: state.refusals[write.key] === write.signature,
  }));
}

/** Returns the body of `PUT /devices`. `pushToken` defaults to the one that the server has. */
export const createDevice = (
  { state, settings, isEnabled },
  pushToken = state.registration?.device?.pushToken ?? null,
) => ({
  pushToken,
  notificationsEnabled: isEnabled,
  reminderTime: settings.reminderTime,
  defaultOffsets: settings.defaultOffsets,
  locale: settings.locale,
});

export const isDeviceOutdated = ({ registration }, device) =>
  registration !== null && (registration.isUncertain || !isEqual(registration.device, device));
