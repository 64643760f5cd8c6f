import { StyleSheet, View } from 'react-native';
import { useClockStore, useReminderStore, useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useNotificationBlock from '../../hooks/useNotificationBlock';
import { isApplicationReminder, isReminderPending, selectNoticeReminders } from '../../stores/reminders/selectors';
import { spacing } from '../../theme';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';
import ToggleSwitch from '../common/ToggleSwitch';
import { formatReminderDates } from '../reminders/formatReminderDates';
import InlineBanner from '../reminders/InlineBanner';
import NotificationHint from '../reminders/NotificationHint';

function FollowUpSchedule({ notice }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { notifications } = useServices();
  const today = useClockStore((state) => state.today);
  const block = useNotificationBlock();
  const reminders = useReminderStore((state) => selectNoticeReminders(state, notice.id)).filter(
    (reminder) => !isApplicationReminder(reminder),
  );
  if (block) return <NotificationHint Container={InlineBanner} />;

  function describeKind(kind) {
    const kindReminders = reminders.filter((reminder) => reminder.kind === kind);
    const pendingReminders = kindReminders.filter(isReminderPending);
    if (pendingReminders.length > 0) return formatReminderDates(i18n, pendingReminders, today);
    const [{ deadlineDate }] = kindReminders;
    if (notice.isPostponed || deadlineDate === null) return t('applied.reminders.dateUnknown');
    return deadlineDate >= today ? t('reminders.schedule.noneLeft') : null;
  }

  const lines = [...new Set(reminders.map(({ kind }) => kind))]
    .map((kind) => ({ kind, text: describeKind(kind) }))
    .filter(({ text }) => text);
  return (
    <>
      {lines.map(({ kind, text }) => (
        <IconRow key={kind} icon="notifications-outline" text={`${t(`stage.${kind}`)}: ${text}`} />
      ))}
      {!notifications.canSchedule && <IconRow icon="information-circle-outline" text={t('reminders.pageMustBeOpen')} />}
    </>
  );
}

/** The switch for the document and contract reminders, and when they will arrive. */
export default function FollowUpReminders({ notice, isOn, onChange }) {
  const { t } = useI18n();
  return (
    <>
      <View style={styles.row}>
        <StyledText variant="bodyStrong" style={styles.title}>
          {t('applied.reminders.title')}
        </StyledText>
        <ToggleSwitch label={t('applied.reminders.title')} value={isOn} onValueChange={onChange} />
      </View>
      {isOn && <FollowUpSchedule notice={notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
