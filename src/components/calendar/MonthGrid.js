import { buildMonthGrid, toMonth } from '@munpae/domain';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useI18n from '../../hooks/useI18n';
import DayCell from './DayCell';
import WeekdayRow from './WeekdayRow';

const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_COMMIT_DISTANCE = 40;

export default function MonthGrid({ month, today, selectedDate, eventsByDate, onSelectDate, onShiftMonth }) {
  const { t, locale } = useI18n();
  const weeks = useMemo(() => buildMonthGrid(month), [month]);
  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('month-swipe')
        .runOnJS(true)
        .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .onEnd(({ translationX }, isSuccessful) => {
          if (isSuccessful && Math.abs(translationX) >= SWIPE_COMMIT_DISTANCE) onShiftMonth(translationX < 0 ? 1 : -1);
        }),
    [onShiftMonth],
  );
  // Cells are keyed by position, so a month change updates them instead of mounting new ones.
  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View testID="month-grid" collapsable={false}>
        <WeekdayRow locale={locale} />
        {weeks.map((dates, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {dates.map((date, weekday) => (
              <DayCell
                key={weekday}
                t={t}
                locale={locale}
                date={date}
                weekday={weekday}
                events={eventsByDate.get(date)}
                today={today}
                isInMonth={toMonth(date) === month}
                isSelected={date === selectedDate}
                onSelect={onSelectDate}
              />
            ))}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
});
