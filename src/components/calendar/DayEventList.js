import { listDayEvents } from '@munpae/domain';
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStores } from '../../hooks/stores';
import useDeferredStore from '../../hooks/useDeferredStore';
import useRefresh from '../../hooks/useRefresh';
import { getSelectedDate } from '../../stores/calendarStore';
import { spacing } from '../../theme';
import Card from '../common/Card';
import CalendarFooter from './CalendarFooter';
import DayHeading from './DayHeading';
import DeferredEventRow from './DeferredEventRow';
import EventSlot from './EventSlot';
import FilterChipBar from './FilterChipBar';

const FILTER_CHIP_BAR = <FilterChipBar />;
// The rows that fit under the month view follow the selection at once. The list's own rows follow in a transition.
const SLOT_INDEXES = [0, 1, 2];

const selectChosenDate = ({ chosenDate }) => ({ chosenDate });

// Rows are keyed by position, so selecting another day updates them instead of mounting new ones.
const getRowKey = (_event, index) => String(index);

/** The selected day's events, under the filter chips and a card that holds `children`, the month view. */
export default function DayEventList({ today, eventsByDate, children }) {
  const { isRefreshing, refreshNotices } = useRefresh();
  const date = getSelectedDate(useDeferredStore(useStores().calendar, selectChosenDate), today);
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
      {SLOT_INDEXES.map((index) => (
        <EventSlot key={index} index={index} today={today} eventsByDate={eventsByDate} />
      ))}
    </>
  );

  return (
    <FlatList
      ref={listRef}
      testID="agenda"
      data={listDayEvents(eventsByDate, date).slice(SLOT_INDEXES.length)}
      keyExtractor={getRowKey}
      renderItem={({ item }) => <DeferredEventRow event={item} today={today} />}
      ListHeaderComponent={header}
      initialNumToRender={0}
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
  content: { padding: spacing.md, paddingTop: spacing.sm },
  calendar: { gap: 0, padding: spacing.xs },
});
