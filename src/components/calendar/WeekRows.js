import { buildMonthGrid, toMonth } from '@munpae/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { staticPosition } from '../../theme';
import DayCell from './DayCell';

// Cells are keyed by position, so a month change updates them instead of mounting new ones.
function WeekRows({ month, today, eventsByDate }) {
  return buildMonthGrid(month).map((dates, weekIndex) => (
    <View key={weekIndex} style={styles.week}>
      {dates.map((date, weekday) => (
        <DayCell
          key={weekday}
          date={date}
          weekday={weekday}
          events={eventsByDate.get(date)}
          today={today}
          isInMonth={toMonth(date) === month}
        />
      ))}
    </View>
  ));
}

export default memo(WeekRows);

const styles = StyleSheet.create({
  week: { ...staticPosition, flexDirection: 'row' },
});
