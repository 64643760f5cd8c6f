import { StyleSheet, View } from 'react-native';
import { spacing, surfaces } from '../../theme';
import StyledText from './StyledText';
import WrapRow from './WrapRow';

/**
 * A white card with an optional heading, and an `accessory` element at the right of it.
 * `tone` tints the card with an entry of the theme's `tones`.
 */
export default function Card({ title, accessory, tone, style, children, ...viewProps }) {
  const toneStyle = tone && { backgroundColor: tone.background, borderColor: tone.border ?? tone.background };
  const heading = title ? (
    <StyledText role="heading" aria-level={2} variant="title" color={tone?.text}>
      {title}
    </StyledText>
  ) : null;
  return (
    <View style={[styles.card, toneStyle, style]} {...viewProps}>
      {accessory ? (
        <WrapRow style={styles.header}>
          {heading}
          {accessory}
        </WrapRow>
      ) : (
        heading
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, gap: spacing.sm },
  header: { justifyContent: 'space-between' },
});
