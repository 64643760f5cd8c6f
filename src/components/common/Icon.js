import { memo } from 'react';
import { colors, sizes } from '../../theme';
import { Ionicons } from './iconSet';

/** A decorative icon; its control or neighbouring text carries the label. */
function Icon({ name, size = sizes.icon, color = colors.textMuted, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={[{ minWidth: size }, style]} />;
}

export default memo(Icon);
