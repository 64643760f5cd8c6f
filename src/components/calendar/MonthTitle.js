import { formatMonth, toMonth } from '@munpae/domain';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCalendarStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useLiveRegion from '../../hooks/useLiveRegion';
import { getSelectedDate } from '../../stores/calendarStore';
import { BAR_TEXT_SCALE } from '../../theme';
import StyledText from '../common/StyledText';

// In a narrower window, the longest English names do not fit between the arrows.
const MIN_FULL_NAME_WIDTH = 360;

export default function MonthTitle({ today }) {
  const { locale } = useI18n();
  const { width } = useWindowDimensions();
  const month = useCalendarStore((state) => toMonth(getSelectedDate(state, today)));
  const liveRegionProps = useLiveRegion(formatMonth(month, locale));
  return (
    <StyledText
      role="heading"
      aria-level={2}
      {...liveRegionProps}
      variant="subheading"
      maxScale={BAR_TEXT_SCALE}
      style={styles.title}
    >
      {formatMonth(month, locale, { isShort: width < MIN_FULL_NAME_WIDTH })}
    </StyledText>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, textAlign: 'center' },
});
