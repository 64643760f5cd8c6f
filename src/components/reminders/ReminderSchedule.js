import { formatDate, isClosed, toKoreaDate, toKoreaTime } from '@munpae/domain';
import { useClockStore, useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useNotificationBlock from '../../hooks/useNotificationBlock';
import IconRow from '../common/IconRow';

function getUnavailableReason({ notice, bookmark, chips, today }) {
  if (notice.withdrawn) return 'withdrawn';
  if (bookmark?.isApplied) return 'applied';
  if (isClosed(notice, today)) return 'closed';
  return chips.every(({ hint }) => hint === 'TOO_LATE' || hint === 'SENT') ? 'noneLeft' : null;
}

/** Says when a notice's reminders will arrive, or why none can. */
export default function ReminderSchedule({ notice, bookmark, chips, pendingReminders }) {
  const { t, locale } = useI18n();
  const { notifications } = useServices();
  const today = useClockStore((state) => state.today);
  const block = useNotificationBlock();

  const reason = getUnavailableReason({ notice, bookmark, chips, today });
  if (reason) return <IconRow icon="notifications-off-outline" text={t(`reminders.schedule.${reason}`)} />;
  if (block && pendingReminders.length > 0) return null;

  const dates = pendingReminders.map(({ fireAt }) => formatDate(toKoreaDate(fireAt), locale, today));
  const text =
    dates.length === 0
      ? t('reminders.schedule.empty')
      : t('reminders.schedule.dates', {
          dates: dates.join(t('reminders.schedule.dateSeparator')),
          time: toKoreaTime(pendingReminders[0].fireAt),
        });
  return (
    <>
      <IconRow icon="notifications-outline" text={text} />
      {!notifications.canSchedule && block !== 'UNSUPPORTED' && (
        <IconRow icon="information-circle-outline" text={t('reminders.pageMustBeOpen')} />
      )}
    </>
  );
}
