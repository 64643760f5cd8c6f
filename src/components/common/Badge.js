import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, roundedTextClip, spacing, tones } from '../../theme';
import StyledText from './StyledText';

/** `tone` is an entry of the theme's `tones` or `statusTones`. */
function Badge({ label, tone = tones.neutral }) {
  const toneStyle = { color: tone.text, backgroundColor: tone.background, borderColor: tone.border ?? tone.background };
  return (
    <StyledText variant="captionStrong" style={[styles.badge, toneStyle]}>
      {label}
    </StyledText>
  );
}

export default memo(Badge);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderRadius: radius.medium,
    borderWidth: 1,
    ...roundedTextClip,
  },
});
