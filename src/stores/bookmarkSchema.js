import { OUTCOMES, REMINDER_OFFSETS, RESULT_STAGE_KINDS, scheduleSnapshotSchema } from '@munpae/domain';
import * as v from 'valibot';

/** A bookmark's choices before the user has made any. */
export const EMPTY_CHOICES = {
  windowId: null,
  offsets: [],
  isApplied: false,
  isFollowUpMuted: false,
  outcomes: {},
  checkedDocumentIds: [],
};

const BOOKMARK_ENTRIES = {
  noticeId: v.string(),
  // The source record that the notice showed at `createdAt`. The bookmark follows it if the notice splits.
  originAlias: v.string(),
  createdAt: v.string(),
  // The window that the user chose, even while the notice lacks it. Never a default.
  windowId: v.nullable(v.string()),
  offsets: v.array(v.picklist(REMINDER_OFFSETS)),
  isApplied: v.boolean(),
  // Whether the user has turned off the document and contract reminders.
  isFollowUpMuted: v.boolean(),
  outcomes: v.record(v.picklist(RESULT_STAGE_KINDS), v.picklist(OUTCOMES)),
  checkedDocumentIds: v.array(v.string()),
  // The version of the notice at which the user last looked. Null until the device has the notice.
  seenSnapshot: v.fallback(v.nullable(scheduleSnapshotSchema), null),
};

export const schema = v.object({
  // `origins` are the bookmarks that a merge of notices has combined into this one.
  bookmarksById: v.record(v.string(), v.object({ ...BOOKMARK_ENTRIES, origins: v.array(v.object(BOOKMARK_ENTRIES)) })),
});

export const defaults = { bookmarksById: {} };

// Version 1 also stored the default window, and marked the user's own with `isWindowConfirmed`.
function migrateBookmarkToVersion2(stored) {
  const { isWindowConfirmed, windowId, ...bookmark } = { ...stored };
  const { offsets, isApplied, ...addedChoices } = EMPTY_CHOICES;
  return {
    ...addedChoices,
    originAlias: bookmark.noticeId,
    seenSnapshot: null,
    origins: [],
    ...bookmark,
    windowId: isWindowConfirmed ? windowId : null,
  };
}

function migrateToVersion2(data) {
  if (!v.is(v.record(v.string(), v.unknown()), data.bookmarksById)) return data;
  const entries = Object.entries(data.bookmarksById).map(([id, bookmark]) => [id, migrateBookmarkToVersion2(bookmark)]);
  return { bookmarksById: Object.fromEntries(entries) };
}

export const migrations = [migrateToVersion2];
