import { createChangeNotification, createDeadlineSnapshot } from '@munpae/domain';

const listRemoteReminders = ({ serverReminders }, notice) =>
  Object.values(serverReminders).filter(({ noticeId }) => noticeId === notice.id);

/** Whether the server may have pushed, or may yet push, a change to `notice` that the device has no report of. */
export function isAwaitingServer(inputs, notice) {
  if (!inputs.state.registration?.isPushPossible) return false;
  const remotes = listRemoteReminders(inputs, notice).filter(
    ({ isSelected, isUncertain }) => isSelected || isUncertain,
  );
  const isSettled = ({ noticeUpdatedAt, isChangePending }) => noticeUpdatedAt === notice.updatedAt && !isChangePending;
  return remotes.length > 0 && !remotes.some(isSettled);
}

/** Returns the latest of `known` and the snapshots that the server pushed, ignoring a window that the user has left. */
function includePushedChanges(known, current, remotes) {
  const isRelevant = ({ windowId, date, isWithdrawn }) =>
    isWithdrawn || date === current.date || [known.windowId, current.windowId].includes(windowId);
  return remotes
    .map(({ notifiedSnapshot }) => notifiedSnapshot)
    .filter((pushed) => pushed && isRelevant(pushed))
    .reduce((latest, pushed) => (pushed.noticeUpdatedAt > latest.noticeUpdatedAt ? pushed : latest), known);
}

/** Returns the known deadline of each chosen notice. For a new choice of notice or window, it is the one on screen. */
export function selectKnownDeadlines({ state, choices, missingNoticeIds, resolveNoticeId, now }) {
  const storedEntries = Object.entries(state.knownDeadlines);
  const entries = choices.map(({ notice, bookmark: { windowId, isWindowConfirmed } }) => {
    const candidates = [
      state.knownDeadlines[notice.id],
      ...storedEntries.filter(([noticeId]) => resolveNoticeId(noticeId) === notice.id).map(([, known]) => known),
    ];
    const known = candidates.find((candidate) => candidate && (!isWindowConfirmed || candidate.windowId === windowId));
    return [notice.id, known ?? createDeadlineSnapshot(notice, windowId, now)];
  });
  return Object.fromEntries([...storedEntries.filter(([noticeId]) => missingNoticeIds.includes(noticeId)), ...entries]);
}

/** Presents each change that the server has not pushed, and records it in `knownDeadlines`. */
export async function announceChanges({ notifications, inputs, knownDeadlines }) {
  const { choices, settings, isEnabled, now } = inputs;
  for (const { notice, bookmark } of choices) {
    if (isAwaitingServer(inputs, notice)) continue;
    const { windowId, isApplied } = bookmark;
    const current = createDeadlineSnapshot(notice, windowId, now);
    const known = includePushedChanges(knownDeadlines[notice.id], current, listRemoteReminders(inputs, notice));
    // The push was about a version that the next sync will bring.
    if (known !== knownDeadlines[notice.id] && known.noticeUpdatedAt > notice.updatedAt) continue;

    const notification = createChangeNotification({ notice, windowId, known, locale: settings.locale, now });
    // The deadline no longer concerns someone who has applied, but a withdrawal does.
    if (notification && isEnabled && !(isApplied && notification.kind === 'DEADLINE_CHANGED')) {
      await notifications.presentNotification(notification);
    }
    knownDeadlines[notice.id] = current;
  }
}
