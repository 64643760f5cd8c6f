import { sortEvents } from '@munpae/domain';
import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import useRefresh from '../../hooks/useRefresh';
import { spacing } from '../../theme';
import Card from '../common/Card';
import CalendarFooter from './CalendarFooter';
import DayHeading from './DayHeading';
import EmptyDay from './EmptyDay';
import EventRow from './EventRow';
import FilterChipBar from './FilterChipBar';

const FILTER_CHIP_BAR = <FilterChipBar />;

// Rows are keyed by position, so selecting another day updates them instead of mounting new ones.
const getRowKey = (_event, index) => String(index);

/** The events of `date`, under the filter chips and a card that holds `children`, the month view. */
export default function DayEventList({ date, today, eventsByDate, onSelectDate, children }) {
  const { isRefreshing, refreshNotices } = useRefresh();
  const events = useMemo(() => sortEvents(eventsByDate.get(date) ?? []), [eventsByDate, date]);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const header = (
    <>
      {FILTER_CHIP_BAR}
      <Card style={styles.calendar}>
        {children}
        <CalendarFooter today={today} isRefreshing={isRefreshing} onRefresh={refreshNotices} />
      </Card>
      <DayHeading date={date} today={today} eventCount={events.length} />
    </>
  );

  return (
    <FlatList
      ref={listRef}
      testID="agenda"
      data={events}
      keyExtractor={getRowKey}
      renderItem={({ item }) => <EventRow event={item} date={date} today={today} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyDay date={date} today={today} eventsByDate={eventsByDate} onSelectDate={onSelectDate} />
      }
      initialNumToRender={3}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={10}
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
