import { findNotice } from '../selectors.js';

export const REQUIRED_STORES = ['settings', 'notices', 'bookmarks', 'reminders'];

export const getReminderKey = ({ noticeId, offsetDays }) => `${offsetDays}:${noticeId}`;

export const indexByReminderKey = (reminders) =>
  Object.fromEntries(reminders.map((reminder) => [getReminderKey(reminder), reminder]));

/** Returns everything that reconciliation depends on, or null unless every store that it reads is loaded. */
export function readInputs({ services, stores }) {
  const states = REQUIRED_STORES.map((name) => stores[name].getState());
  if (states.some(({ loadStatus }) => loadStatus !== 'LOADED')) return null;
  const [settings, notices, { bookmarksById }, state] = states;

  const resolveNoticeId = (noticeId) => findNotice(notices, noticeId)?.id ?? noticeId;
  const entries = Object.values(bookmarksById)
    .filter(({ offsets }) => offsets.length > 0)
    .map((bookmark) => ({ bookmark, notice: findNotice(notices, bookmark.noticeId) }));
  // The server moves the reminders of a merged notice, and prefers a selected one.
  const serverReminders = Object.values(state.serverReminders)
    .map((reminder) => ({ ...reminder, noticeId: resolveNoticeId(reminder.noticeId) }))
    .sort((first, second) => first.isSelected - second.isSelected);

  return {
    state,
    settings,
    now: services.clock.now(),
    isEnabled: settings.notificationsEnabled && state.permission === 'GRANTED',
    choices: entries.filter(({ notice }) => notice),
    /** Chosen notices that are not on the device. What is already scheduled for them is left alone. */
    missingNoticeIds: entries.filter(({ notice }) => !notice).map(({ bookmark }) => bookmark.noticeId),
    serverReminders: indexByReminderKey(serverReminders),
    resolveNoticeId,
  };
}
