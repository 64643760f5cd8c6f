import { listDayEvents } from '@munpae/domain';
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useCalendarStore } from '../../hooks/stores';
import useRefresh from '../../hooks/useRefresh';
import { getSelectedDate } from '../../stores/calendarStore';
import { spacing } from '../../theme';
import Card from '../common/Card';
import CalendarFooter from './CalendarFooter';
import DayHeading from './DayHeading';
import EventRow from './EventRow';
import FilterChipBar from './FilterChipBar';

const FILTER_CHIP_BAR = <FilterChipBar />;

// Rows are keyed by position, so selecting another day updates them instead of mounting new ones.
const getRowKey = (_event, index) => String(index);

/** The selected day's events, under the filter chips and a card that holds `children`, the month view. */
export default function DayEventList({ today, eventsByDate, children }) {
  const { isRefreshing, refreshNotices } = useRefresh();
  const date = useCalendarStore((state) => getSelectedDate(state, today));
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const header = (
    <>
      {FILTER_CHIP_BAR}
      <Card style={styles.calendar}>
        {children}
        <CalendarFooter today={today} isRefreshing={isRefreshing} onRefresh={refreshNotices} />
      </Card>
      <DayHeading today={today} eventsByDate={eventsByDate} />
    </>
  );

  return (
    <FlatList
      ref={listRef}
      testID="agenda"
      data={listDayEvents(eventsByDate, date)}
      keyExtractor={getRowKey}
      renderItem={({ item }) => <EventRow event={item} today={today} />}
      ListHeaderComponent={header}
      initialNumToRender={3}
      windowSize={5}
      refreshing={isRefreshing}
      onRefresh={refreshNotices}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md, paddingTop: spacing.sm },
  calendar: { gap: 0, padding: spacing.xs },
});
