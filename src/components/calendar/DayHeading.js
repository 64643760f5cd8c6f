import { formatLongDate } from '@munpae/domain';
import { StyleSheet } from 'react-native';
import { useCalendarStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { getHolidayName } from '../../i18n/holidays';
import { getSelectedDate } from '../../stores/calendarStore';
import { spacing, tones } from '../../theme';
import Badge from '../common/Badge';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import EmptyDay from './EmptyDay';

/** Names the selected day, with its event count or the reason why it has none. */
export default function DayHeading({ today, eventsByDate }) {
  const i18n = useI18n();
  const date = useCalendarStore((state) => getSelectedDate(state, today));
  const eventCount = eventsByDate.get(date)?.length ?? 0;
  const holidayName = getHolidayName(i18n, date);
  const day = formatLongDate(date, i18n.locale, today);
  return (
    <>
      <WrapRow style={styles.heading}>
        <StyledText role="heading" aria-level={2} aria-live="polite" variant="title" style={styles.title}>
          {eventCount > 0 ? i18n.t('calendar.dayHeading', { day, count: eventCount }) : day}
        </StyledText>
        {holidayName ? <Badge label={holidayName} tone={tones.danger} /> : null}
      </WrapRow>
      {eventCount === 0 && <EmptyDay date={date} today={today} eventsByDate={eventsByDate} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
  title: { flexShrink: 1 },
});
