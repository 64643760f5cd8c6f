import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, tones } from '../../theme';
import StyledText from './StyledText';

const MAX_COUNT = 99;

export const formatBadgeCount = (count) => (count > MAX_COUNT ? `${MAX_COUNT}+` : count);

/** A gold count. The label of the control that holds it states the number. */
export default function CountBadge({ count }) {
  return (
    <View aria-hidden style={styles.badge}>
      <StyledText variant="captionStrong" color={tones.accent.text} maxScale={1.2} numberOfLines={1}>
        {formatBadgeCount(count)}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.captionLine,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: tones.accent.background,
  },
});
