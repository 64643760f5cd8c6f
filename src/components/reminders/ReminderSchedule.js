import { isClosed } from '@munpae/domain';
import { useClockStore, useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useNotificationBlock from '../../hooks/useNotificationBlock';
import IconRow from '../common/IconRow';
import { formatReminderDates } from './formatReminderDates';

function getUnavailableReason({ notice, bookmark, chips, today }) {
  if (notice.isHidden) return 'hidden';
  if (notice.withdrawn) return 'withdrawn';
  if (notice.isPostponed) return 'postponed';
  if (bookmark?.isApplied) return 'applied';
  if (isClosed(notice, today)) return 'closed';
  return chips.every(({ hint }) => hint === 'TOO_LATE' || hint === 'SENT') ? 'noneLeft' : null;
}

/** Says when a notice's reminders will arrive, or why none can. */
export default function ReminderSchedule({ notice, bookmark, chips, pendingReminders }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { notifications } = useServices();
  const today = useClockStore((state) => state.today);
  const block = useNotificationBlock();

  const reason = pendingReminders.length === 0 && getUnavailableReason({ notice, bookmark, chips, today });
  if (reason) return <IconRow icon="notifications-off-outline" text={t(`reminders.schedule.${reason}`)} />;
  if (block && pendingReminders.length > 0) return null;

  const text =
    pendingReminders.length === 0 ? t('reminders.schedule.empty') : formatReminderDates(i18n, pendingReminders, today);
  return (
    <>
      <IconRow icon="notifications-outline" text={text} />
      {!notifications.canSchedule && block !== 'UNSUPPORTED' && (
        <IconRow icon="information-circle-outline" text={t('reminders.pageMustBeOpen')} />
      )}
    </>
  );
}
