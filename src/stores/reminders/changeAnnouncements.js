import {
  APPLICATION_KIND,
  createChangeNotification,
  createDeadlineSnapshot,
  DAY_MS,
  getEffectiveDeadline,
  getSnapshotSchedule,
  getWindowKind,
  isSuspended,
} from '@munpae/domain';
import { findStoredSnapshot, listSnapshotKeys } from './knownDeadlines.js';
import { getSuggestedWindowId } from './selectors.js';

const listRemoteReminders = ({ serverReminders }, noticeIds) =>
  Object.values(serverReminders).filter(({ noticeId }) => noticeIds.includes(noticeId));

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

/** Returns the window that the profile suggests in `snapshot`'s version of `notice`, whose windows can differ. */
function getSnapshotSuggestion(snapshot, notice, { applicant, now }) {
  if (!applicant.profile) return null;
  const { applyEnd, applyEndTime, applicationWindows } = getSnapshotSchedule(snapshot, notice);
  // A snapshot omits each window's applicant groups.
  const findCounterpart = (windowId) =>
    notice.applicationWindows.find(({ id }) => id === windowId) ??
    notice.applicationWindows.find(({ id }) => getWindowKind(id) === getWindowKind(windowId));
  const windows = applicationWindows.map((window) => ({
    ...window,
    applicantGroups: findCounterpart(window.id)?.applicantGroups ?? [],
  }));
  return getSuggestedWindowId({ ...notice, applyEnd, applyEndTime, applicationWindows: windows }, applicant, now);
}

/** Whether the push that the snapshot `pushed` records was about the deadlines of `subscription`. */
function coversSubscription(pushed, { notice, kinds, windowId }, inputs) {
  const schedule = getSnapshotSchedule(pushed, notice);
  if (!pushed.choice || isSuspended(schedule)) return true;
  if (!kinds.every((kind) => pushed.choice.kinds.includes(kind))) return false;
  if (!kinds.includes(APPLICATION_KIND)) return true;
  const suggestedWindowId = getSnapshotSuggestion(pushed, notice, inputs);
  return (
    pushed.choice.windowId === (windowId ?? suggestedWindowId) ||
    pushed.date === getEffectiveDeadline(schedule, windowId, inputs.now, suggestedWindowId).date
  );
}

/** Whether the snapshots `pushed` and `known` are of two notices that were still separate at the push. */
function precedesMerge(pushed, known, { noticesById }) {
  const noticeIds = [known, pushed].map(({ schedule }) => schedule?.id);
  const mergedNotice = noticeIds.map((id) => noticesById.get(id)).find((notice) => notice?.mergedIntoId);
  return noticeIds[0] !== noticeIds[1] && mergedNotice !== undefined && pushed.noticeUpdatedAt < mergedNotice.updatedAt;
}

/** Returns the latest of `known` and the snapshots that the server pushed for `subscription`. */
function includePushedChanges(known, subscription, inputs) {
  const { notice } = subscription;
  // A publication under a wrong server clock leaves snapshots from the future after its notices are restamped.
  const maxVersion = Math.max(inputs.now + DAY_MS, Date.parse(notice.updatedAt));
  const getVersion = ({ noticeUpdatedAt }) =>
    Date.parse(noticeUpdatedAt) > maxVersion ? 0 : Date.parse(noticeUpdatedAt);
  // Until a split, changes were pushed under the notice that this one was merged into.
  const concernsNotice = ({ noticeId, notifiedSnapshot }) =>
    noticeId === notice.id || notifiedSnapshot?.noticeUpdatedAt < notice.updatedAt;
  return listRemoteReminders(inputs, [notice.id, known.schedule?.id])
    .filter(concernsNotice)
    .map(({ notifiedSnapshot }) => notifiedSnapshot)
    .filter(
      (pushed) => pushed && !precedesMerge(pushed, known, inputs) && coversSubscription(pushed, subscription, inputs),
    )
    .reduce((latest, pushed) => (getVersion(pushed) > getVersion(latest) ? pushed : latest), known);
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

    const isCurrent = known.schedule?.id === notice.id && known.noticeUpdatedAt === notice.updatedAt;
    const knownSuggestedWindowId = isCurrent
      ? subscription.suggestedWindowId
      : getSnapshotSuggestion(known, notice, inputs);
    const notification = createChangeNotification({
      ...subscription,
      known,
      knownSuggestedWindowId,
      locale: settings.locale,
      now,
    });
    if (notification && isEnabled) await notifications.presentNotification(notification);
    const current = createDeadlineSnapshot(subscription, now);
    for (const key of listSnapshotKeys(subscription.bookmark, notice.id)) knownDeadlines[key] = current;
  }
}
