import { StyleSheet, View } from 'react-native';
import { useCalendarStore } from '../../hooks/stores';
import { getSelectedDate } from '../../stores/calendarStore';
import EventRow from './EventRow';

/** A row whose `event` lags behind the selection. It is hidden while `event.date` is not the selected date. */
export default function DeferredEventRow({ event, today }) {
  const isStale = useCalendarStore((state) => getSelectedDate(state, today) !== event.date);
  return (
    <View collapsable={false} aria-hidden={isStale} style={isStale && styles.stale}>
      <EventRow event={event} today={today} />
    </View>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0, pointerEvents: 'none' },
});
