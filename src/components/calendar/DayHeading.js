import { formatLongDate } from '@munpae/domain';
import { StyleSheet } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { getHolidayName } from '../../i18n/holidays';
import { spacing, tones } from '../../theme';
import Badge from '../common/Badge';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';

export default function DayHeading({ date, today, eventCount }) {
  const i18n = useI18n();
  const holidayName = getHolidayName(i18n, date);
  const day = formatLongDate(date, i18n.locale, today);
  return (
    <WrapRow style={styles.heading}>
      <StyledText role="heading" aria-level={2} aria-live="polite" variant="title" style={styles.title}>
        {eventCount > 0 ? i18n.t('calendar.dayHeading', { day, count: eventCount }) : day}
      </StyledText>
      {holidayName ? <Badge label={holidayName} tone={tones.danger} /> : null}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  title: { flexShrink: 1 },
});
