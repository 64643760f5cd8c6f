import { formatLongDate, summarizeEvents } from '@munpae/domain';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useCalendarStore, useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { getHolidayName } from '../../i18n/holidays';
import { getSelectedDate } from '../../stores/calendarStore';
import { colors, radius, roundedTextClip, sizes, spacing, staticPosition } from '../../theme';
import { moveFocus } from '../common/moveFocus';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';
import StatusDot from './StatusDot';

const WEEKEND_COLORS = { 0: colors.danger, 6: colors.primary };
const MAX_TEXT_SCALE = 1.5;

function describeEvents(t, events) {
  const counts = {};
  for (const { kind } of events) counts[kind] = (counts[kind] ?? 0) + 1;
  const descriptions = Object.entries(counts).map(([kind, count]) => t(`calendar.eventCount.${kind}`, { count }));
  return descriptions.join(', ') || t('calendar.noEvents');
}

function getDayColor({ isSelected, isInMonth, isHoliday, weekday }) {
  if (isSelected) return colors.onPrimary;
  if (!isInMonth) return colors.textMuted;
  return isHoliday ? colors.danger : (WEEKEND_COLORS[weekday] ?? colors.textTitle);
}

function DayCell({ date, weekday, events = [], today, isInMonth }) {
  const { t, locale } = useI18n();
  const { calendar } = useStores();
  const { selectDate } = calendar.getState();
  const isSelected = useCalendarStore((state) => getSelectedDate(state, today) === date);
  const cellRef = useRef(null);
  useEffect(() => {
    if (isSelected && isInMonth && calendar.getState().shouldMoveFocus) moveFocus(cellRef.current);
  }, [calendar, isSelected, isInMonth]);

  const isToday = date === today;
  const holidayName = getHolidayName({ t }, date);
  const { dotStatuses, overflowCount } = summarizeEvents(events, today);
  const label = [
    formatLongDate(date, locale, today),
    isToday && t('calendar.today'),
    holidayName,
    describeEvents(t, events),
  ];
  return (
    <Touchable
      ref={cellRef}
      aria-label={label.filter(Boolean).join(', ')}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => selectDate(date, { shouldMoveFocus: !isInMonth })}
      style={styles.cell}
    >
      <StyledText
        variant={isInMonth ? 'bodyStrong' : 'body'}
        color={getDayColor({ isSelected, isInMonth, isHoliday: holidayName !== null, weekday })}
        maxScale={MAX_TEXT_SCALE}
        style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
      >
        {Number(date.slice(8))}
      </StyledText>
      <View style={styles.marks}>
        {dotStatuses.map((status, index) => (
          <StatusDot key={index} status={status} />
        ))}
        {overflowCount > 0 && (
          <StyledText variant="caption" maxScale={1.2}>
            {`+${overflowCount}`}
          </StyledText>
        )}
      </View>
    </Touchable>
  );
}

// Every filter change and sync builds new `events` arrays, most with the same content.
const arePropsEqual = (previous, next) => Object.keys(next).every((name) => shallow(previous[name], next[name]));

export default memo(DayCell, arePropsEqual);

const styles = StyleSheet.create({
  cell: { flex: 1, paddingBottom: spacing.xs, alignItems: 'center', borderRadius: radius.small },
  day: {
    minWidth: sizes.dayMarker,
    padding: spacing.xs - 1,
    ...roundedTextClip,
    textAlign: 'center',
    borderRadius: sizes.dayMarker / 2,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  marks: {
    ...staticPosition,
    minHeight: sizes.captionLine,
    marginTop: -spacing.xs / 2,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 1,
  },
});
