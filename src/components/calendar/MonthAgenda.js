import { sortEvents, toMonth } from '@munpae/domain';
import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useClockStore } from '../../hooks/stores';
import useCalendarEvents from '../../hooks/useCalendarEvents';
import useRefresh from '../../hooks/useRefresh';
import useSelectedDate from '../../hooks/useSelectedDate';
import { spacing } from '../../theme';
import Card from '../common/Card';
import CalendarFooter from './CalendarFooter';
import DayHeading from './DayHeading';
import EmptyDay from './EmptyDay';
import EventRow from './EventRow';
import FilterChipBar from './FilterChipBar';
import MonthGrid from './MonthGrid';
import MonthToolbar from './MonthToolbar';

const FILTER_CHIP_BAR = <FilterChipBar />;

// Rows are keyed by position, so selecting another day updates them instead of mounting new ones.
const getRowKey = (_event, index) => String(index);

/** The month grid, with the selected day's events under it. */
export default function MonthAgenda() {
  const today = useClockStore((state) => state.today);
  const eventsByDate = useCalendarEvents();
  const { selectedDate, selectDate, shiftMonth, showToday } = useSelectedDate(today, eventsByDate);
  const { isRefreshing, refreshNotices } = useRefresh();
  const events = useMemo(() => sortEvents(eventsByDate.get(selectedDate) ?? []), [eventsByDate, selectedDate]);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const month = toMonth(selectedDate);

  const header = (
    <>
      {FILTER_CHIP_BAR}
      <Card style={styles.calendar}>
        <MonthToolbar month={month} onShiftMonth={shiftMonth} onShowToday={showToday} />
        <MonthGrid
          month={month}
          today={today}
          selectedDate={selectedDate}
          eventsByDate={eventsByDate}
          onSelectDate={selectDate}
          onShiftMonth={shiftMonth}
        />
        <CalendarFooter today={today} isRefreshing={isRefreshing} onRefresh={refreshNotices} />
      </Card>
      <DayHeading date={selectedDate} today={today} eventCount={events.length} />
    </>
  );

  return (
    <FlatList
      ref={listRef}
      testID="agenda"
      data={events}
      keyExtractor={getRowKey}
      renderItem={({ item }) => <EventRow event={item} date={selectedDate} today={today} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyDay date={selectedDate} today={today} eventsByDate={eventsByDate} onSelectDate={selectDate} />
      }
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={2}
      refreshing={isRefreshing}
      onRefresh={refreshNotices}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  header: { gap: spacing.sm },
  calendar: { gap: 0, padding: spacing.xs },
});
