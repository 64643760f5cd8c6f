import { memo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { statusTones } from '../../theme';
import StyledText from '../common/StyledText';

const MAX_SCALE = 1.5;

/** A glyph inside a text, so it needs no native view and grows with the text size. */
function StatusDot({ status }) {
  return (
    <StyledText
      aria-hidden
      testID={`dot-${status}`}
      variant="dot"
      color={statusTones[status].marker}
      maxScale={MAX_SCALE}
      style={styles.dot}
    >
      ●
    </StyledText>
  );
}

export default memo(StatusDot);

const styles = StyleSheet.create({
  // In a browser, a line height of its own would enlarge the line that holds the dot.
  dot: Platform.select({ web: { lineHeight: 0 }, default: {} }),
});
