import { StyleSheet, View } from 'react-native';
import useLiveRegion from '../../hooks/useLiveRegion';
import { sizes, spacing, tones } from '../../theme';
import Icon from './Icon';
import StyledText from './StyledText';
import Touchable from './Touchable';

/** A full-width status line. With `onPress` the whole line is a button. */
export default function Banner({ icon, message, tone = tones.banner, onPress }) {
  const liveRegionProps = useLiveRegion(message, { announcesOnMount: true });
  const toneStyle = { backgroundColor: tone.background, borderBottomColor: tone.border ?? tone.background };
  const content = (
    <>
      <Icon name={icon} size={sizes.iconSmall} color={tone.text} />
      <StyledText variant="captionStrong" color={tone.text} maxScale={1.5} style={styles.message}>
        {message}
      </StyledText>
    </>
  );
  if (!onPress) {
    return (
      <View role="status" {...liveRegionProps} style={[styles.banner, toneStyle]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...liveRegionProps} onPress={onPress} style={[styles.banner, styles.button, toneStyle]}>
      {content}
      <Icon name="chevron-forward" size={sizes.iconSmall} color={tone.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  button: { minHeight: sizes.touchTarget },
  message: { flex: 1 },
});
