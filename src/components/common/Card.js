import { StyleSheet, View } from 'react-native';
import { spacing, surfaces } from '../../theme';
import StyledText from './StyledText';

/** A white card with an optional heading. `tone` tints it with an entry of the theme's `tones`. */
export default function Card({ title, tone, style, children, ...viewProps }) {
  const toneStyle = tone && { backgroundColor: tone.background, borderColor: tone.border ?? tone.background };
  return (
    <View style={[styles.card, toneStyle, style]} {...viewProps}>
      {title ? (
        <StyledText role="heading" aria-level={2} variant="title" color={tone?.text}>
          {title}
        </StyledText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, gap: spacing.sm },
});
