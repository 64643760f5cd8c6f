import { useReminderStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import Banner from '../common/Banner';

/** Reports reminders that the system or, with `hasRefusal`, the server did not accept. A tap tries again. */
export default function FailureHint({ hasRefusal, Container = Banner }) {
  const { t } = useI18n();
  const hasSchedulingError = useReminderStore((state) => state.hasSchedulingError);
  const retryFailures = useReminderStore((state) => state.retryFailures);
  if (!hasSchedulingError && !hasRefusal) return null;
  const message = t(hasSchedulingError ? 'reminders.schedulingFailed' : 'reminders.uploadFailed');
  return <Container icon="alert-circle-outline" tone={tones.danger} message={message} onPress={retryFailures} />;
}
