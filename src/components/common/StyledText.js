import { StyleSheet, Text } from 'react-native';
import { getScaleLimitStyle, textVariants } from '../../theme';

/** Text in a `variant` of the type scale. `maxScale` limits enlargement, only in a fixed bar or a grid cell. */
export default function StyledText({ variant = 'body', color, maxScale, style, ...textProps }) {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxScale}
      style={[styles[variant], color && { color }, maxScale && getScaleLimitStyle(variant, maxScale), style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(textVariants);
