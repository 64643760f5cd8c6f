// The offline queue is the difference between the expected reminders and the server's last answers. Both are
// persisted, so it survives restarts, and any number of toggles leaves at most one write per reminder.
import isEqual from 'fast-deep-equal';
import { listExpectedReminders } from './expectedReminders.js';
import { indexByReminderKey } from './inputs.js';

export const DEVICE_KEY = 'device';

/** Identifies the content of a write. A refusal holds until it changes, or until the user retries. */
const getSignature = (method, { windowId, fireAt }) => `${method} ${windowId} ${fireAt}`;

const hasSameWindow = (reminder, remote) => reminder.windowId === null || reminder.windowId === remote.windowId;

function getWriteMethod(reminder, remote, now) {
  if (reminder?.state === 'SCHEDULED' && reminder.fireAt > now) {
    return remote?.isSelected && !remote.isUncertain && hasSameWindow(reminder, remote) ? null : 'PUT';
  }
  if (!remote?.isSelected && !remote?.isUncertain) return null;
  // The server takes no reminder whose time has passed, so one with another window can only be removed.
  if (!reminder || !hasSameWindow(reminder, remote)) return 'DELETE';
  const wouldBeRepeated =
    reminder.state === 'SENT' && reminder.channel === 'PUSH' && reminder.deadlineDate === remote.deadlineDate;
  return wouldBeRepeated ? 'DELETE' : null;
}

/** Returns the pending writes, `{ key, method, reminder, signature, isRefused }`: removals, then the earliest first. */
export function listWrites(inputs) {
  const { state, serverReminders, missingNoticeIds, now } = inputs;
  if (state.isUploadPaused) return [];
  const expectedReminders = indexByReminderKey(listExpectedReminders(inputs, state.deliveries));
  const writes = Object.keys({ ...expectedReminders, ...serverReminders }).flatMap((key) => {
    const method = getWriteMethod(expectedReminders[key], serverReminders[key], now);
    const reminder = expectedReminders[key] ?? serverReminders[key];
    if (!method || missingNoticeIds.includes(reminder.noticeId)) return [];
    const signature = getSignature(method, reminder);
    return [{ key, method, reminder, signature, isRefused: state.refusals[key] === signature }];
  });
  return ['DELETE', 'PUT'].flatMap((method) => writes.filter((write) => write.method === method));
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
