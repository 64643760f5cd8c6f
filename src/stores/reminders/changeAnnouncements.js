import {
  APPLICATION_KIND,
  createChangeNotification,
  createDeadlineSnapshot,
  DAY_MS,
  getEffectiveDeadline,
  getSnapshotSchedule,
  isSuspended,
} from '@munpae/domain';
import isEqual from 'fast-deep-equal';

const listRemoteReminders = ({ serverReminders }, noticeIds) =>
  Object.values(serverReminders).filter(({ noticeId }) => noticeIds.includes(noticeId));

// A snapshot is also stored under the bookmark's origins, so that it is found after a merge or a split.
const listSnapshotKeys = ({ notice, bookmark }) => [
  notice.id,
  ...[bookmark, ...bookmark.origins].map(({ originAlias }) => originAlias),
];

/** Returns the stored snapshot that was taken with the subscription's present choice, if any. */
function findStoredSnapshot({ knownDeadlines }, subscription) {
  const { kinds, windowId } = subscription;
  return listSnapshotKeys(subscription)
    .map((key) => knownDeadlines[key])
    .find((stored) => stored && (!stored.choice || isEqual(stored.choice, { kinds, windowId })));
}

/** Whether the server may have pushed, or may yet push, a change for `subscription` that the device has no report of. */
export function isAwaitingServer(inputs, subscription) {
  if (!inputs.state.registration?.isPushPossible) return false;
  const { notice } = subscription;
  // After a split, the last report has the reminders under the notice that this one was merged into.
  const previousNoticeId = findStoredSnapshot(inputs.state, subscription)?.schedule?.id;
  const remotes = listRemoteReminders(inputs, [notice.id, previousNoticeId]).filter(
    ({ isSelected, isUncertain }) => isSelected || isUncertain,
  );
  const isSettled = ({ noticeId, noticeUpdatedAt, isChangePending }) =>
    noticeId === notice.id && noticeUpdatedAt === notice.updatedAt && !isChangePending;
  return remotes.length > 0 && !remotes.some(isSettled);
}

/** Whether the push that the snapshot `pushed` records was about the deadlines of `subscription`. */
function coversSubscription(pushed, { notice, kinds, windowId, suggestedWindowId }, now) {
  const schedule = getSnapshotSchedule(pushed, notice);
  if (!pushed.choice || isSuspended(schedule)) return true;
  if (!kinds.every((kind) => pushed.choice.kinds.includes(kind))) return false;
  return (
    !kinds.includes(APPLICATION_KIND) ||
    pushed.choice.windowId === (windowId ?? suggestedWindowId) ||
    pushed.date === getEffectiveDeadline(schedule, windowId, now, suggestedWindowId).date
  );
}

/** Returns the latest of `known` and the snapshots that the server pushed for `subscription`. */
function includePushedChanges(known, subscription, inputs) {
  const { notice } = subscription;
  // A publication under a wrong server clock leaves snapshots from the future after its notices are restamped.
  const maxVersion = Math.max(inputs.now + DAY_MS, Date.parse(notice.updatedAt));
  const getVersion = ({ noticeUpdatedAt }) =>
    Date.parse(noticeUpdatedAt) > maxVersion ? 0 : Date.parse(noticeUpdatedAt);
  return listRemoteReminders(inputs, [notice.id])
    .map(({ notifiedSnapshot }) => notifiedSnapshot)
    .filter((pushed) => pushed && coversSubscription(pushed, subscription, inputs.now))
    .reduce((latest, pushed) => (getVersion(pushed) > getVersion(latest) ? pushed : latest), known);
}

/** Returns the deadline snapshot of each subscription. After a new choice, it is that of the version on screen. */
export function selectKnownDeadlines({ state, subscriptions, missingNoticeIds, now }) {
  const entries = subscriptions.flatMap((subscription) => {
    const known = findStoredSnapshot(state, subscription) ?? createDeadlineSnapshot(subscription, now);
    return listSnapshotKeys(subscription).map((key) => [key, known]);
  });
  const retainedEntries = Object.entries(state.knownDeadlines).filter(([key]) => missingNoticeIds.includes(key));
  return Object.fromEntries([...retainedEntries, ...entries]);
}

/** Presents each change that the server has not pushed, and records it in `knownDeadlines`. */
export async function announceChanges({ notifications, inputs, knownDeadlines }) {
  const { subscriptions, settings, isEnabled, now } = inputs;
  for (const subscription of subscriptions) {
    const { notice } = subscription;
    if (isAwaitingServer(inputs, subscription)) continue;
    const known = includePushedChanges(knownDeadlines[notice.id], subscription, inputs);
    // The push was about a version that the next sync will bring.
    if (known !== knownDeadlines[notice.id] && known.noticeUpdatedAt > notice.updatedAt) continue;

    const notification = createChangeNotification({ ...subscription, known, locale: settings.locale, now });
    if (notification && isEnabled) await notifications.presentNotification(notification);
    const current = createDeadlineSnapshot(subscription, now);
    for (const key of listSnapshotKeys(subscription)) knownDeadlines[key] = current;
  }
}
