import { isOffsetTooLate, listDeadlines, REMINDER_OFFSETS } from '@munpae/domain';

/**
 * Returns `{ offsetDays, isSelected, hint }` for each chip. `deadline` is the result of `useDeadline`, and `reminders`
 * are the notice's application reminders. `hint` is SENT, FAILED, TOO_LATE, null, or OTHER_WINDOW for a chip that is
 * too late for the default window but not for one that the user may still choose.
 */
export function listChipStates({ notice, bookmark, deadline, reminders, reminderTime, now }) {
  const otherDeadlines = deadline.origin === 'CHOSEN' ? [] : listDeadlines(notice);

  function getHint(offsetDays) {
    const states = reminders.filter((reminder) => reminder.offsetDays === offsetDays).map(({ state }) => state);
    const reportedState = ['FAILED', 'SENT'].find((state) => states.includes(state));
    if (reportedState) return reportedState;
    const isInTime = (candidate) => !isOffsetTooLate(candidate, offsetDays, reminderTime, now);
    if (isInTime(deadline) || states.includes('SCHEDULED')) return null;
    return otherDeadlines.some(isInTime) ? 'OTHER_WINDOW' : 'TOO_LATE';
  }

  return REMINDER_OFFSETS.map((offsetDays) => ({
    offsetDays,
    isSelected: bookmark?.offsets.includes(offsetDays) ?? false,
    hint: getHint(offsetDays),
  }));
}
