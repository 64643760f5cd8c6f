import { formatLongDate } from '@munpae/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import useI18n from '../../hooks/useI18n';
import { formatEventCounts } from '../../i18n/calendarText';
import { getHolidayName } from '../../i18n/holidays';
import { colors, radius, roundedTextClip, scaleWithText, sizes, spacing, staticPosition } from '../../theme';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';
import BookmarkMark from './BookmarkMark';
import DayMarks from './DayMarks';

const WEEKEND_COLORS = { 0: colors.danger, 6: colors.primary };
const MAX_TEXT_SCALE = 1.5;

function getDayColor({ isSelected, isInMonth, isHoliday, weekday }) {
  if (isSelected) return colors.onPrimary;
  if (!isInMonth) return colors.textMuted;
  return isHoliday ? colors.danger : (WEEKEND_COLORS[weekday] ?? colors.textTitle);
}

function DayCell({ ref, date, weekday, events = [], today, isInMonth, isSelected, onSelect }) {
  const i18n = useI18n();
  const { t, locale } = i18n;
  const holidayName = getHolidayName(i18n, date);
  const hasEvents = events.length > 0;
  const hasBookmark = events.some((event) => event.isBookmarked);
  const hasCircle = isSelected || date === today;
  const label = [
    formatLongDate(date, locale, today),
    date === today && t('calendar.today'),
    holidayName,
    hasEvents ? formatEventCounts(i18n, events).join(', ') : t('calendar.noEvents'),
    hasBookmark && t('calendar.bookmarked'),
  ];
  return (
    <Touchable
      ref={ref}
      aria-label={label.filter(Boolean).join(', ')}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelect(date, { shouldMoveFocus: !isInMonth, shouldScroll: true })}
      style={[styles.cell, !hasBookmark && styles.unpositioned]}
    >
      {/* The number and the marks share one native text view, unless the number has a circle. */}
      <StyledText
        variant={isInMonth ? 'bodyStrong' : 'body'}
        color={getDayColor({ isSelected, isInMonth, isHoliday: holidayName !== null, weekday })}
        maxScale={MAX_TEXT_SCALE}
        style={[hasCircle ? styles.circle : styles.day, isSelected && styles.selected]}
      >
        {`${Number(date.slice(8))}${hasEvents && !hasCircle ? '\n' : ''}`}
        {hasEvents && !hasCircle && <DayMarks events={events} today={today} />}
      </StyledText>
      {hasEvents && hasCircle && <DayMarks events={events} today={today} style={styles.marksUnderCircle} />}
      {hasBookmark && <BookmarkMark style={styles.bookmark} />}
    </Touchable>
  );
}

// Every filter change and sync builds new `events` arrays, most with the same content.
const arePropsEqual = (previous, next) =>
  Object.keys(next).every(
    (name) => previous[name] === next[name] || (name === 'events' && shallow(previous.events, next.events)),
  );

export default memo(DayCell, arePropsEqual);

const NUMBER_INSET = 3;

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: sizes.button,
    paddingBottom: spacing.xs,
    alignItems: 'center',
    borderRadius: radius.small,
  },
  unpositioned: staticPosition,
  day: { alignSelf: 'stretch', paddingTop: NUMBER_INSET, paddingHorizontal: 1, textAlign: 'center' },
  circle: {
    ...roundedTextClip,
    minWidth: scaleWithText(spacing.xl, MAX_TEXT_SCALE),
    padding: NUMBER_INSET - 1,
    textAlign: 'center',
    borderRadius: scaleWithText(radius.medium, MAX_TEXT_SCALE),
    borderWidth: 1,
    borderColor: colors.primary,
  },
  selected: { backgroundColor: colors.primary },
  marksUnderCircle: { marginTop: -NUMBER_INSET },
  bookmark: { position: 'absolute', top: -1, left: '50%', marginLeft: scaleWithText(9, MAX_TEXT_SCALE) },
});
