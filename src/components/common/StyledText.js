import { Platform, StyleSheet, Text } from 'react-native';
import { textVariants } from '../../theme';

// `maxFontSizeMultiplier` has no effect in a browser, where the variants are sized in rem.
function getWebScaleLimit(variant, maxScale) {
  const limitSize = (remSize) => `min(${remSize}, ${parseFloat(remSize) * 16 * maxScale}px)`;
  const { fontSize, lineHeight } = textVariants[variant];
  return { fontSize: limitSize(fontSize), lineHeight: limitSize(lineHeight) };
}

/** Text in a `variant` of the type scale. `maxScale` limits enlargement, only for text in a cell that cannot grow. */
export default function StyledText({ variant = 'body', color, maxScale, style, ...textProps }) {
  const webScaleLimit = maxScale && Platform.OS === 'web' ? getWebScaleLimit(variant, maxScale) : null;
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxScale}
      style={[styles[variant], color && { color }, webScaleLimit, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(textVariants);
