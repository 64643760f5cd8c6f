import { summarizeEvents } from '@munpae/domain';
import { Platform, StyleSheet } from 'react-native';
import StyledText from '../common/StyledText';
import StatusDot from './StatusDot';

// The count moves to the next line as a whole where it does not fit beside the dots.
const BREAK_OPPORTUNITY = '\u200b';

/** A day's status dots and its "+n". */
export default function DayMarks({ events, today, style }) {
  const { dotStatuses, overflowCount } = summarizeEvents(events, today);
  return (
    <StyledText variant="caption" maxScale={1.2} style={[styles.marks, style]}>
      {dotStatuses.map((status, index) => (
        <StatusDot key={index} status={status} />
      ))}
      {overflowCount > 0 && `${BREAK_OPPORTUNITY}+${overflowCount}`}
    </StyledText>
  );
}

const styles = StyleSheet.create({
  // In a browser, an inline text would take the line height of the day number.
  marks: { textAlign: 'center', ...Platform.select({ web: { display: 'block' } }) },
});
