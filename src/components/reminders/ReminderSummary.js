import { formatCountdown } from '@munpae/domain';
import { useBookmarkStore, useReminderStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useNotificationBlock from '../../hooks/useNotificationBlock';
import { isReminderPending, selectNoticeReminders } from '../../stores/reminders/selectors';
import { colors } from '../../theme';
import IconRow from '../common/IconRow';

/** The row of a notice card that lists the reminders still to come. */
export default function ReminderSummary({ noticeId }) {
  const { t } = useI18n();
  const block = useNotificationBlock();
  const reminders = useReminderStore((state) => selectNoticeReminders(state, noticeId)).filter(isReminderPending);
  const needsWindow = useBookmarkStore(
    ({ bookmarksById: { [noticeId]: bookmark } }) => Boolean(bookmark?.windowId) && !bookmark.isWindowConfirmed,
  );
  if (reminders.length === 0) return null;

  const offsets = reminders.map(({ offsetDays }) => formatCountdown(offsetDays)).join(', ');
  if (block) return <IconRow icon="notifications-off-outline" text={t('reminders.summary.off', { offsets })} />;
  const hasFailed = reminders.some(({ state }) => state === 'FAILED');
  const parts = [
    t('reminders.summary.on', { offsets }),
    needsWindow && t('reminders.summary.needsWindow'),
    hasFailed && t('reminders.chip.FAILED'),
  ];
  const color = hasFailed ? colors.danger : colors.primary;
  return <IconRow icon="notifications" variant="label" color={color} text={parts.filter(Boolean).join(' · ')} />;
}
