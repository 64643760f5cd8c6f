import {
  formatCountdown,
  isClosed,
  isSuspended,
  isWindowChosen,
  needsWindowChoice,
  REMINDER_OFFSETS,
} from '@munpae/domain';
import { useClockStore, useNoticeStore, useReminderStore } from '../../hooks/stores';
import useBookmark from '../../hooks/useBookmark';
import useI18n from '../../hooks/useI18n';
import useNotificationBlock from '../../hooks/useNotificationBlock';
import { joinTexts } from '../../i18n/noticeText';
import { isApplicationReminder, isReminderPending, selectNoticeReminders } from '../../stores/reminders/selectors';
import { colors, tones } from '../../theme';
import IconRow from '../common/IconRow';

function formatReminderNames(t, reminders) {
  const names = isApplicationReminder(reminders[0])
    ? REMINDER_OFFSETS.filter((offset) => reminders.some(({ offsetDays }) => offsetDays === offset)).map(
        formatCountdown,
      )
    : reminders.map(({ kind }) => t(`stage.${kind}`));
  return [...new Set(names)].join(', ');
}

function ReminderRow({ noticeId, reminders }) {
  const { t } = useI18n();
  const block = useNotificationBlock();
  const bookmark = useBookmark(noticeId);
  const notice = useNoticeStore((state) => state.noticesById.get(noticeId));
  const today = useClockStore((state) => state.today);
  if (!notice || isSuspended(notice)) return null;

  const isBeforeApplying = isApplicationReminder(reminders[0]) && !isClosed(notice, today);
  const needsWindow = isBeforeApplying && needsWindowChoice(notice) && !isWindowChosen(notice, bookmark?.windowId);
  const joinParts = (...parts) => joinTexts([...parts, needsWindow && t('reminders.summary.needsWindow')]);
  const pendingReminders = reminders.filter(isReminderPending);
  if (pendingReminders.length === 0) {
    if (!isBeforeApplying || reminders.some(({ state }) => state === 'SENT')) return null;
    const text = joinParts(t('reminders.summary.tooLate', { offsets: formatReminderNames(t, reminders) }));
    return <IconRow icon="notifications-off-outline" color={tones.caution.text} text={text} />;
  }

  const offsets = formatReminderNames(t, pendingReminders);
  if (block) return <IconRow icon="notifications-off-outline" text={t('reminders.summary.off', { offsets })} />;
  const hasFailed = pendingReminders.some(({ state }) => state === 'FAILED');
  const text = joinParts(t('reminders.summary.on', { offsets }), hasFailed && t('reminders.chip.FAILED'));
  return (
    <IconRow icon="notifications" variant="label" color={hasFailed ? colors.danger : colors.primary} text={text} />
  );
}

/** The row of a notice card that lists the reminders still to come, or warns that the chosen ones are too late. */
export default function ReminderSummary({ noticeId }) {
  const reminders = useReminderStore((state) => selectNoticeReminders(state, noticeId));
  return reminders.length > 0 ? <ReminderRow noticeId={noticeId} reminders={reminders} /> : null;
}
