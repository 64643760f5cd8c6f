import { findNotice, isStoreLoaded } from '../selectors.js';

export const REQUIRED_STORES = ['settings', 'notices', 'bookmarks', 'reminders'];

export const getReminderKey = ({ noticeId, offsetDays }) => `${offsetDays}:${noticeId}`;

export const indexByReminderKey = (reminders) =>
  Object.fromEntries(reminders.map((reminder) => [getReminderKey(reminder), reminder]));

/** Returns everything that reconciliation depends on, or null unless every store that it reads is loaded. */
export function readInputs({ services, stores }) {
  const states = REQUIRED_STORES.map((name) => stores[name].getState());
  if (!states.every(isStoreLoaded)) return null;
  const [settings, notices, { bookmarksById, loadError }, state] = states;

  const resolveNoticeId = (noticeId) => findNotice(notices, noticeId)?.id ?? noticeId;
  const entries = Object.values(bookmarksById)
    .filter(({ offsets }) => offsets.length > 0)
    .map((bookmark) => ({ bookmark, notice: findNotice(notices, bookmark.noticeId) }));
  const uncachedIds = entries.filter(({ notice }) => !notice).map(({ bookmark }) => bookmark.noticeId);
  const lostIds = loadError === 'CORRUPT' ? Object.keys(state.knownDeadlines).filter((id) => !bookmarksById[id]) : [];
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
    /** Choices whose notice or bookmark could not be read. What is scheduled for them is left alone. */
    missingNoticeIds: [...uncachedIds, ...lostIds],
    serverReminders: indexByReminderKey(serverReminders),
    resolveNoticeId,
  };
}
