import { listDayEvents, listOtherOpenNotices, sortNotices } from '@munpae/domain';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCalendarStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useRefresh from '../../hooks/useRefresh';
import { getSelectedDate } from '../../stores/calendarStore';
import { spacing } from '../../theme';
import Card from '../common/Card';
import GroupToggle from '../common/GroupToggle';
import NoticeCard from '../notices/NoticeCard';
import CalendarFooter from './CalendarFooter';
import DayHeading from './DayHeading';
import EmptyDay from './EmptyDay';
import EventRow from './EventRow';
import FilterChipBar from './FilterChipBar';
import SetupCard from './SetupCard';
import useDayScroll from './useDayScroll';

const OPEN_GROUP_ROW = { id: 'open-group' };

// Events have no id. Keyed by position, their rows are updated instead of mounted when the day changes.
const getRowKey = (row, index) => row.id ?? String(index);

/** The selected day's events and open notices, under the filter chips and a card that holds `children`, the month. */
export default function DayEventList({ today, filters, notices, eventsByDate, children }) {
  const { t } = useI18n();
  const { isRefreshing, refreshNotices } = useRefresh();
  const date = useCalendarStore((state) => getSelectedDate(state, today));
  const [expandedDate, setExpandedDate] = useState(null);
  const { listRef, headerRef, dayRef, handleLayout, handleScroll } = useDayScroll({ hasEvents: eventsByDate.size > 0 });

  // The first row is in the header, where it is measured together with the heading.
  const [firstEvent, ...rows] = listDayEvents(eventsByDate, date);
  const openNotices = useMemo(() => listOtherOpenNotices(notices, eventsByDate, date), [notices, eventsByDate, date]);
  if (openNotices.length > 0) rows.push(OPEN_GROUP_ROW);
  if (expandedDate === date) rows.push(...sortNotices(openNotices, 'CLOSING', date));

  function renderRow({ item }) {
    if (item.notice) return <EventRow event={item} today={today} filters={filters} />;
    if (item !== OPEN_GROUP_ROW) return <NoticeCard notice={item} filters={filters} style={styles.row} />;
    return (
      <GroupToggle
        title={t(firstEvent ? 'calendar.alsoOpen' : 'calendar.open', { count: openNotices.length })}
        isExpanded={expandedDate === date}
        onToggle={(isExpanded) => setExpandedDate(isExpanded ? date : null)}
        style={styles.row}
      />
    );
  }

  const header = (
    <View ref={headerRef} collapsable={false} style={styles.header}>
      <FilterChipBar />
      <SetupCard />
      <Card style={styles.calendar}>
        {children}
        <CalendarFooter today={today} isRefreshing={isRefreshing} onRefresh={refreshNotices} />
      </Card>
      <View ref={dayRef} collapsable={false}>
        <DayHeading date={date} today={today} events={eventsByDate.get(date)} />
        {firstEvent ? (
          renderRow({ item: firstEvent })
        ) : (
          <EmptyDay date={date} today={today} eventsByDate={eventsByDate} />
        )}
      </View>
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      testID="agenda"
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
      initialNumToRender={2}
      // Every mounted row is updated at each change of day. With a smaller window, a fling can outrun the rows.
      windowSize={4}
      onLayout={handleLayout}
      onScroll={handleScroll}
      refreshing={isRefreshing}
      onRefresh={refreshNotices}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md, paddingTop: 0 },
  header: { paddingTop: spacing.sm },
  calendar: { gap: 0, padding: spacing.xs },
  row: { marginTop: spacing.sm },
});
