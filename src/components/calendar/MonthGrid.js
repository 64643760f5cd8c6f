import { buildMonthGrid, toMonth } from '@munpae/domain';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalendarStore, useStores } from '../../hooks/stores';
import { getSelectedDate } from '../../stores/calendarStore';
import { staticPosition } from '../../theme';
import { moveFocus } from '../common/moveFocus';
import DayCell from './DayCell';

/** The selected month's days. Cells are keyed by position, so a month change updates them instead of mounting. */
export default function MonthGrid({ today, eventsByDate }) {
  const { selectDate } = useStores().calendar.getState();
  const selection = useCalendarStore((state) => state.selection);
  const selectedDate = getSelectedDate({ selection }, today);
  const month = toMonth(selectedDate);
  const weeks = useMemo(() => buildMonthGrid(month), [month]);
  const selectedCellRef = useRef(null);

  useEffect(() => {
    if (selection.shouldMoveFocus) moveFocus(selectedCellRef.current);
  }, [selection]);

  return weeks.map((dates, weekIndex) => (
    <View key={weekIndex} style={styles.week}>
      {dates.map((date, weekday) => (
        <DayCell
          key={weekday}
          ref={date === selectedDate ? selectedCellRef : null}
          date={date}
          weekday={weekday}
          events={eventsByDate.get(date)}
          today={today}
          isInMonth={toMonth(date) === month}
          isSelected={date === selectedDate}
          onSelect={selectDate}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  week: { ...staticPosition, flexDirection: 'row' },
});
