import { formatLongDate } from '@munpae/domain';
import { StyleSheet } from 'react-native';
import useI18n from '../../hooks/useI18n';
import useLiveRegion from '../../hooks/useLiveRegion';
import { formatEventCounts } from '../../i18n/calendarText';
import { getHolidayName } from '../../i18n/holidays';
import { joinTexts } from '../../i18n/noticeText';
import { spacing, tones } from '../../theme';
import Badge from '../common/Badge';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';

/** Names the selected day, and counts its events by kind. */
export default function DayHeading({ date, today, events }) {
  const i18n = useI18n();
  const holidayName = getHolidayName(i18n, date);
  const dateText = formatLongDate(date, i18n.locale, today);
  const countTexts = events ? formatEventCounts(i18n, events) : [];
  const liveRegionProps = useLiveRegion([dateText, holidayName, ...countTexts].filter(Boolean).join(', '));
  return (
    <WrapRow {...liveRegionProps} style={styles.heading}>
      <StyledText role="heading" aria-level={2} variant="title" style={styles.text}>
        {dateText}
      </StyledText>
      {holidayName ? <Badge label={holidayName} tone={tones.danger} /> : null}
      {events && (
        <StyledText variant="detail" style={styles.text}>
          {joinTexts(countTexts)}
        </StyledText>
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, rowGap: 0 },
  text: { flexShrink: 1 },
});
