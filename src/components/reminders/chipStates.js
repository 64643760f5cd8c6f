import { getEffectiveDeadline, isOffsetTooLate, listDeadlines, REMINDER_OFFSETS } from '@munpae/domain';

/**
 * Returns `{ offsetDays, isSelected, hint }` for each chip. `hint` is SENT, FAILED, TOO_LATE, null, or OTHER_WINDOW
 * for a chip that is too late for the default window but not for one that the user may still choose.
 */
export function listChipStates({ notice, bookmark, reminders, reminderTime, now }) {
  const deadline = getEffectiveDeadline(notice, bookmark?.windowId, now);
  const otherDeadlines = bookmark?.isWindowConfirmed ? [] : listDeadlines(notice);

  function getHint(offsetDays, isSelected) {
    const state = reminders.find((reminder) => reminder.offsetDays === offsetDays)?.state;
    if (state === 'SENT' || state === 'FAILED') return state;
    const isInTime = (candidate) => !isOffsetTooLate(candidate, offsetDays, reminderTime, now);
    if (isInTime(deadline) || state === 'SCHEDULED') return null;
    return !isSelected && otherDeadlines.some(isInTime) ? 'OTHER_WINDOW' : 'TOO_LATE';
  }

  return REMINDER_OFFSETS.map((offsetDays) => {
    const isSelected = bookmark?.offsets.includes(offsetDays) ?? false;
    return { offsetDays, isSelected, hint: getHint(offsetDays, isSelected) };
  });
}
