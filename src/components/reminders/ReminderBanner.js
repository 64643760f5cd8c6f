import { useReminderStore, useSyncStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useNotificationBlock from '../../hooks/useNotificationBlock';
import { hasPendingChip, listPendingReminders } from '../../stores/reminders/selectors';
import { tones } from '../../theme';
import Banner from '../common/Banner';
import NotificationHint from './NotificationHint';

/** Shows the most serious reminder problem: a revoked permission, a failure, or changes that wait for the server. */
export default function ReminderBanner() {
  const { t } = useI18n();
  const block = useNotificationBlock();
  const hasPendingReminder = useReminderStore((state) => listPendingReminders(state).length > 0);
  const hasChip = useReminderStore(hasPendingChip);
  const isOffline = useSyncStore((state) => state.isOffline);
  const hasSchedulingError = useReminderStore((state) => state.hasSchedulingError);
  const hasRefusal = useReminderStore((state) => Object.keys(state.refusals).length > 0);
  const delayedCount = useReminderStore((state) => (state.uploadFailureCount > 0 ? state.queuedCount : 0));
  const retryFailures = useReminderStore((state) => state.retryFailures);

  if (hasChip && block && block !== 'SWITCHED_OFF') return <NotificationHint />;
  if (hasRefusal || (hasPendingReminder && hasSchedulingError)) {
    const message = t(hasSchedulingError ? 'reminders.schedulingFailed' : 'reminders.uploadFailed');
    return <Banner icon="alert-circle-outline" tone={tones.danger} message={message} onPress={retryFailures} />;
  }
  if (delayedCount === 0) return null;
  const message = isOffline ? t('reminders.queued', { count: delayedCount }) : t('reminders.retrying');
  return <Banner icon="cloud-upload-outline" message={message} />;
}
