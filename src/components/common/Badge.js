import { memoizeByArgument } from '@munpae/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, roundedTextClip, spacing, tones } from '../../theme';
import StyledText from './StyledText';

const getToneStyles = memoizeByArgument(({ text, background, border = background }) =>
  StyleSheet.create({ badge: { color: text, backgroundColor: background, borderColor: border } }),
);

/** `tone` is an entry of the theme's `tones` or `statusTones`. */
function Badge({ label, tone = tones.neutral }) {
  return (
    <StyledText variant="captionStrong" style={[styles.badge, getToneStyles(tone).badge]}>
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
