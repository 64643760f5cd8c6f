// Tracks, through edits, merges and splits, the version of each notice that the user last saw or was told about.
import { createDeadlineSnapshot, detectChange } from '@munpae/domain';
import isEqual from 'fast-deep-equal';

/** A snapshot is also stored under the bookmark's origins, so that it is found after a merge or a split. */
export const listSnapshotKeys = (bookmark, noticeId = bookmark.noticeId) => [
  ...bookmark.origins.map(({ originAlias }) => originAlias),
  noticeId,
  bookmark.originAlias,
];

/** Returns the stored snapshot of the subscription's present choice, or of a choice that a merge combined into it. */
export function findStoredSnapshot({ knownDeadlines }, { notice, bookmark, kinds, windowId }) {
  const snapshots = listSnapshotKeys(bookmark, notice.id)
    .map((key) => knownDeadlines[key])
    .filter((stored) => stored && (!stored.choice || isEqual(stored.choice.kinds, kinds)));
  const isOriginWindow = (id) => bookmark.origins.some((origin) => origin.windowId === id);
  return (
    snapshots.find(({ choice }) => !choice || choice.windowId === windowId) ??
    snapshots.find(({ choice }) => [choice.windowId, windowId].every(isOriginWindow))
  );
}

/**
 * The server neither announces a merge to an install that it takes for a follower of both notices, nor reports what it
 * pushed for the merged one. Returns that notice's last dates if they differ from the survivor's, otherwise `stored`.
 */
function includeUnreportedPush(stored, subscription, { state, noticesById, now }) {
  const mergedNotice = noticesById.get(stored.schedule?.id);
  if (!mergedNotice?.mergedIntoId || !state.registration?.isPushPossible) return stored;
  const isFollowed = ({ id }) =>
    Object.values(state.serverReminders).some(
      ({ noticeId, kind, isSelected }) => isSelected && noticeId === id && subscription.kinds.includes(kind),
    );
  if (![mergedNotice, subscription.notice].every(isFollowed)) return stored;
  const notice = { ...mergedNotice, updatedAt: stored.noticeUpdatedAt };
  const snapshot = createDeadlineSnapshot({ ...subscription, notice }, now);
  return detectChange(subscription, snapshot, now) ? snapshot : stored;
}

/** Returns the deadline snapshot of each subscription. After a new choice, it is that of the version on screen. */
export function selectKnownDeadlines(inputs) {
  const { state, subscriptions, missingNoticeIds, undoableBookmarks, now } = inputs;
  const entries = subscriptions.flatMap((subscription) => {
    const stored = findStoredSnapshot(state, subscription);
    const known = stored
      ? includeUnreportedPush(stored, subscription, inputs)
      : createDeadlineSnapshot(subscription, now);
    return listSnapshotKeys(subscription.bookmark, subscription.notice.id).map((key) => [key, known]);
  });
  const retainedKeys = [...missingNoticeIds, ...undoableBookmarks.flatMap((bookmark) => listSnapshotKeys(bookmark))];
  const retainedEntries = Object.entries(state.knownDeadlines).filter(([key]) => retainedKeys.includes(key));
  return Object.fromEntries([...retainedEntries, ...entries]);
}
