import { findNextEventDate, formatDate } from '@munpae/domain';
import { StyleSheet } from 'react-native';
import { useStores } from '../../hooks/stores';
import useHasNotices from '../../hooks/useHasNotices';
import useI18n from '../../hooks/useI18n';
import { spacing } from '../../theme';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';
import NoMatchesPanel from '../notices/NoMatchesPanel';
import NoticeListState from '../notices/NoticeListState';

/** Explains why the selected day has no events. It is as tall as a row, so that the grid stays in place. */
export default function EmptyDay({ date, today, eventsByDate }) {
  const { t, locale } = useI18n();
  const { selectDate } = useStores().calendar.getState();
  const hasNotices = useHasNotices();
  if (!hasNotices) return <NoticeListState />;
  if (eventsByDate.size === 0) return <NoMatchesPanel hint={t('calendar.noMatchesHint')} />;
  const nextDate = findNextEventDate(eventsByDate, date);
  return (
    <Card style={styles.card}>
      <IconRow icon="calendar-clear-outline" variant="bodyStrong" text={t('calendar.emptyDay')} />
      {nextDate ? (
        <ActionButton
          variant="outline"
          label={t('calendar.showNextDay', { date: formatDate(nextDate, locale, today) })}
          onPress={() => selectDate(nextDate, { shouldMoveFocus: true, shouldScroll: true })}
        />
      ) : (
        <StyledText variant="detail">{t('calendar.noLaterEvents')}</StyledText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
});
