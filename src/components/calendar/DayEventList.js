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
import FilterChipBar from './FilterChipBar';
import LeadingEventRows, { LEADING_ROW_COUNT } from './LeadingEventRows';

const FILTER_CHIP_BAR = <FilterChipBar />;

const selectChosenDate = ({ chosenDate }) => ({ chosenDate });

// Rows are keyed by position, so selecting another day updates them instead of mounting new ones.
const getRowKey = (_event, index) => String(index);

/** The selected day's events, under the filter chips and a card that holds `children`, the month view. */
export default function DayEventList({ today, eventsByDate, children }) {
  const { isRefreshing, refreshNotices } = useRefresh();
  // The header follows the selection at once, and the list's own rows in a transition.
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
      <LeadingEventRows today={today} eventsByDate={eventsByDate} />
    </>
  );

  return (
    <FlatList
      ref={listRef}
      testID="agenda"
      data={listDayEvents(eventsByDate, date).slice(LEADING_ROW_COUNT)}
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
