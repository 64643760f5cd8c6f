import { memo } from 'react';
import { Platform } from 'react-native';
import { colors, scaleWithText, sizes } from '../../theme';
import { Ionicons } from './iconSet';

// A small icon stands beside text. A larger one must fit a control of fixed size.
const getDefaultMaxScale = (size) => (size < sizes.icon ? 2 : 1.5);

/** A decorative icon that grows with the text size, up to `maxScale`. Its control or adjacent text has the label. */
function Icon({ name, size = sizes.icon, color = colors.textMuted, maxScale = getDefaultMaxScale(size), style }) {
  const scaledSize = scaleWithText(size, maxScale);
  // `allowFontScaling` has no effect in a browser.
  const sizeStyle = { minWidth: scaledSize, fontSize: Platform.OS === 'web' ? scaledSize : size };
  return (
    <Ionicons
      aria-hidden
      allowFontScaling
      maxFontSizeMultiplier={maxScale}
      name={name}
      color={color}
      style={[sizeStyle, style]}
    />
  );
}

export default memo(Icon);
