import { StyleSheet, Text } from 'react-native';
import { getScaleLimitStyle, textVariants } from '../../theme';

const stylesByKey = {};

// A registered style is compiled once; react-native-web compiles an inline one at every render.
const getStyles = (variant, color, maxScale) =>
  (stylesByKey[`${variant} ${color} ${maxScale}`] ??= StyleSheet.create({
    text: { ...textVariants[variant], ...(color && { color }), ...(maxScale && getScaleLimitStyle(variant, maxScale)) },
  }));

/** Text in a `variant` of the type scale. `maxScale` limits enlargement, only in a fixed bar or a grid cell. */
export default function StyledText({ variant = 'body', color, maxScale, style, ...textProps }) {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxScale}
      style={[getStyles(variant, color, maxScale).text, style]}
      {...textProps}
    />
  );
}
