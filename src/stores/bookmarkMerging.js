import { createScheduleSnapshot, getDisplayedAlias, REMINDER_OFFSETS } from '@munpae/domain';
import isEqual from 'fast-deep-equal';
import { EMPTY_CHOICES } from './bookmarkSchema.js';

/** Keeps every choice of two bookmarks of one notice. Where they conflict, `first` wins. */
const combineBookmarks = (first, second) => ({
  ...first,
  windowId: first.windowId ?? second.windowId,
  offsets: REMINDER_OFFSETS.filter((offset) => first.offsets.includes(offset) || second.offsets.includes(offset)),
  isApplied: first.isApplied || second.isApplied,
  isFollowUpMuted: (first.isApplied ? first : second).isFollowUpMuted,
  outcomes: { ...second.outcomes, ...first.outcomes },
  checkedDocumentIds: [...new Set([...first.checkedDocumentIds, ...second.checkedDocumentIds])],
});

const listOrigins = ({ origins, ...bookmark }) => (origins.length > 0 ? origins : [bookmark]);

/** Combines the defined `bookmarks` into one, whose `origins` allow a later split. The first wins a conflict. */
export function mergeBookmarks(...bookmarks) {
  const parts = bookmarks.filter(Boolean);
  return { ...parts.reduce(combineBookmarks), origins: parts.flatMap(listOrigins) };
}

const hasSameChoices = (first, second) =>
  Object.keys(EMPTY_CHOICES).every((field) => isEqual(first[field], second[field]));

/**
 * Returns the bookmarks that one becomes once its origins are in different notices again. Each origin returns as it
 * was. Choices made since the merge stay with the record that the merged notice showed.
 */
function splitBookmark(bookmark, findOwnNotice) {
  const notice = findOwnNotice(bookmark);
  const isSeparate = (origin) => Boolean(notice) && (findOwnNotice(origin) ?? notice) !== notice;
  if (!bookmark.origins.some(isSeparate)) return [bookmark];

  const restoreOrigins = (origins) => origins.map((origin) => ({ ...origin, origins: [] }));
  return hasSameChoices(bookmark, bookmark.origins.reduce(combineBookmarks))
    ? restoreOrigins(bookmark.origins)
    : restoreOrigins([bookmark, ...bookmark.origins.filter(isSeparate)]);
}

/**
 * Returns `bookmarksById` with each bookmark on the notice that `findNotice(id)` gives now, after merges and splits,
 * and with a `seenSnapshot`. Unaffected bookmarks keep their identity.
 */
export function relocateBookmarks(bookmarksById, findNotice) {
  const findOwnNotice = ({ originAlias, noticeId }) =>
    [originAlias, noticeId].map((id) => findNotice(id)).find((notice) => notice && !notice.mergedIntoId);
  const entries = Object.values(bookmarksById)
    .flatMap((bookmark) => splitBookmark(bookmark, findOwnNotice))
    .map((bookmark) => ({ bookmark, notice: findOwnNotice(bookmark) }));
  const isMoved = ({ bookmark, notice }) => notice !== undefined && notice.id !== bookmark.noticeId;

  const relocated = {};
  for (const { bookmark, notice } of entries.sort((first, second) => isMoved(first) - isMoved(second))) {
    const noticeId = notice?.id ?? bookmark.noticeId;
    if (relocated[noticeId] || noticeId !== bookmark.noticeId) {
      const originAlias = notice ? getDisplayedAlias(notice) : bookmark.originAlias;
      relocated[noticeId] = { ...mergeBookmarks(relocated[noticeId], bookmark), noticeId, originAlias };
    } else {
      const needsSnapshot = notice && !bookmark.seenSnapshot;
      relocated[noticeId] = needsSnapshot ? { ...bookmark, seenSnapshot: createScheduleSnapshot(notice) } : bookmark;
    }
  }
  return relocated;
}
