import { getReminderKey, listSelectedReminders } from '@munpae/domain';
import { findNotice, isStoreLoaded } from '../selectors.js';
import { getSuggestedWindowId } from './selectors.js';

/**
 * @typedef {object} ReminderSubscription The domain's Subscription for a bookmark that asks for reminders.
 * @property {object} notice
 * @property {object} bookmark
 * @property {string[]} kinds
 * @property {string | null} windowId The window that the user chose.
 * @property {string | null} suggestedWindowId The window that the profile suggests.
 */

/**
 * @typedef {object} ReminderInputs Everything that reconciliation depends on.
 * @property {object} state The reminder store's state.
 * @property {object} settings The settings store's state.
 * @property {number} now
 * @property {boolean} isEnabled Whether the master switch and the system permission both allow notifications.
 * @property {object} applicant The `{ profile, ruleSets }` that suggest a window.
 * @property {Map<string, object>} noticesById
 * @property {Object<string, object>} bookmarksById
 * @property {object[]} undoableBookmarks The removed bookmarks that Undo can still restore.
 * @property {ReminderSubscription[]} subscriptions
 * @property {string[]} missingNoticeIds Subscriptions whose notice or bookmark could not be read. What is scheduled
 *   for them is left unchanged.
 * @property {Object<string, object>} serverReminders The server's last answers, by the surviving notice's reminder key.
 * @property {(noticeId: string) => string} resolveNoticeId Follows aliases and merges.
 */

const REQUIRED_STORES = ['settings', 'notices', 'bookmarks', 'reminders'];

export const indexByReminderKey = (reminders) =>
  Object.fromEntries(reminders.map((reminder) => [getReminderKey(reminder), reminder]));

// Without a readable profile, reminders follow the next deadline, which is never later than a suggested one.
const isProfileSettled = ({ loadStatus }) => loadStatus !== 'LOADING';

/** Calls `listener` when a store that `readInputs` waits for has loaded. Returns the functions that unsubscribe. */
export const subscribeToLoading = (stores, listener) => [
  ...REQUIRED_STORES.map((name) => stores[name].subscribe(isStoreLoaded, listener)),
  stores.profile.subscribe(isProfileSettled, listener),
];

export const areInputsLoaded = (stores) =>
  REQUIRED_STORES.every((name) => isStoreLoaded(stores[name].getState())) &&
  isProfileSettled(stores.profile.getState());

/** Returns the ReminderInputs, or null unless every store that they come from is loaded. */
export function readInputs({ services, stores }) {
  if (!areInputsLoaded(stores)) return null;
  const [settings, notices, { bookmarksById, listUndoableBookmarks, loadError }, state] = REQUIRED_STORES.map((name) =>
    stores[name].getState(),
  );
  const now = services.clock.now();
  const applicant = { profile: stores.profile.getState().profile, ruleSets: notices.ruleSets };

  const resolveNoticeId = (noticeId) => findNotice(notices, noticeId)?.id ?? noticeId;
  const entries = Object.values(bookmarksById)
    .map((bookmark) => ({
      bookmark,
      notice: findNotice(notices, bookmark.noticeId),
      kinds: [...new Set(listSelectedReminders(bookmark).map(({ kind }) => kind))],
      windowId: bookmark.windowId,
    }))
    .filter(({ kinds }) => kinds.length > 0);
  const uncachedIds = entries.filter(({ notice }) => !notice).map(({ bookmark }) => bookmark.noticeId);
  const corruptIds =
    loadError === 'CORRUPT' ? Object.keys(state.knownDeadlines).filter((id) => !bookmarksById[id]) : [];
  // The server moves the reminders of a merged notice. It prefers a selected one, then a window, then the survivor's.
  const getPrecedence = ({ isSelected, windowId, noticeId }) =>
    4 * isSelected + 2 * Boolean(windowId) + (noticeId === resolveNoticeId(noticeId));
  const serverReminders = Object.values(state.serverReminders)
    .sort((first, second) => getPrecedence(first) - getPrecedence(second))
    .map((reminder) => ({ ...reminder, noticeId: resolveNoticeId(reminder.noticeId) }));

  return {
    state,
    settings,
    now,
    isEnabled: settings.notificationsEnabled && state.permission === 'GRANTED',
    applicant,
    noticesById: notices.noticesById,
    bookmarksById,
    undoableBookmarks: listUndoableBookmarks(),
    subscriptions: entries
      .filter(({ notice }) => notice)
      .map((entry) => ({ ...entry, suggestedWindowId: getSuggestedWindowId(entry.notice, applicant, now) })),
    missingNoticeIds: [...uncachedIds, ...corruptIds],
    serverReminders: indexByReminderKey(serverReminders),
    resolveNoticeId,
  };
}
