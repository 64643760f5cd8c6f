import { formatCountdown, hasMultipleDeadlines, isOffsetTooLate, isSuspended, needsWindowChoice } from '@munpae/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClockStore, useReminderStore, useSettingsStore, useStores } from '../../hooks/stores';
import useBookmark from '../../hooks/useBookmark';
import useDeadline from '../../hooks/useDeadline';
import useI18n from '../../hooks/useI18n';
import { isApplicationReminder, isReminderPending, selectNoticeReminders } from '../../stores/reminders/selectors';
import { sizes, spacing } from '../../theme';
import Chip from '../common/Chip';
import WrapRow from '../common/WrapRow';
import { listChipStates } from './chipStates';
import InlineBanner from './InlineBanner';
import NotificationHint from './NotificationHint';
import ReminderSchedule from './ReminderSchedule';
import WindowButton from './WindowButton';
import WindowSheet from './WindowSheet';

/** The user's window and the reminder chips, inside the schedule card of Notice Detail. */
export default function ReminderControls({ notice }) {
  const { t } = useI18n();
  const { requestPermission, setReminder, chooseWindow } = useStores().reminders.getState();
  const bookmark = useBookmark(notice.id);
  const deadline = useDeadline(notice, bookmark);
  const reminders = useReminderStore((state) => selectNoticeReminders(state, notice.id)).filter(isApplicationReminder);
  const reminderTime = useSettingsStore((state) => state.reminderTime);
  const notificationsEnabled = useSettingsStore((state) => state.notificationsEnabled);
  const now = useClockStore((state) => state.now);
  const [wasRefused, setWasRefused] = useState(false);
  // `offsetDays` is the chip that raised the question, if one did.
  const [windowQuestion, setWindowQuestion] = useState(null);

  const isActive = !isSuspended(notice) && !bookmark?.isApplied;
  const isChosenWindowAbsent = Boolean(bookmark?.windowId) && deadline.origin !== 'CHOSEN';
  const hasWindows = isActive && (hasMultipleDeadlines(notice) || isChosenWindowAbsent);
  const pendingReminders = reminders.filter(isReminderPending);
  const chips = listChipStates({ notice, bookmark, deadline, reminders, reminderTime, now });
  // The screen's banner already reports a revoked permission, but not the master switch.
  const hasHint = wasRefused || (!notificationsEnabled && pendingReminders.length > 0);

  async function toggleChip({ offsetDays, isSelected, hint }) {
    if (isSelected) return setReminder(notice, offsetDays, false);
    const isAllowed = notificationsEnabled && (await requestPermission());
    setWasRefused(!isAllowed);
    if (!isAllowed) return;
    // Saved before the question, so that leaving it unanswered keeps the reminder, for the default deadline.
    if (hint !== 'OTHER_WINDOW') setReminder(notice, offsetDays, true);
    const isFirstChip = deadline.origin !== 'CHOSEN' && !bookmark?.offsets.length;
    if (hint === 'OTHER_WINDOW' || (isFirstChip && needsWindowChoice(notice))) setWindowQuestion({ offsetDays });
  }

  function answerWindowQuestion(answer) {
    const { offsetDays } = windowQuestion;
    setWindowQuestion(null);
    chooseWindow(notice, answer.windowId);
    if (offsetDays) setReminder(notice, offsetDays, !isOffsetTooLate(answer, offsetDays, reminderTime, now));
  }

  return (
    <View style={styles.controls}>
      {hasWindows && (
        <WindowButton notice={notice} deadline={deadline} bookmark={bookmark} onPress={() => setWindowQuestion({})} />
      )}
      <WrapRow role="group" aria-label={t('reminders.title')}>
        {chips.map((chip) => (
          <Chip
            key={chip.offsetDays}
            label={formatCountdown(chip.offsetDays)}
            hint={isActive && chip.hint ? t(`reminders.chip.${chip.hint}`) : null}
            isSelected={chip.isSelected}
            disabled={!chip.isSelected && (!isActive || chip.hint === 'TOO_LATE')}
            onPress={() => toggleChip(chip)}
            style={styles.chip}
          />
        ))}
      </WrapRow>
      {hasHint && <NotificationHint Container={InlineBanner} />}
      <ReminderSchedule notice={notice} bookmark={bookmark} chips={chips} pendingReminders={pendingReminders} />
      {windowQuestion && (
        <WindowSheet
          notice={notice}
          currentDeadline={deadline}
          offsetDays={windowQuestion.offsetDays}
          onSelect={answerWindowQuestion}
          onClose={() => setWindowQuestion(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  // A full pill would cut through the hint at large text sizes.
  chip: { borderRadius: sizes.touchTarget / 2 },
});
