import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, opacities, radius, sizes, spacing } from '../../theme';
import Icon from './Icon';
import CountBadge from './CountBadge';
import Touchable from './Touchable';

const ICON_COLORS = {
  plain: colors.textTitle,
  outline: colors.textTitle,
  selected: colors.primary,
  header: colors.onHeader,
  primary: colors.onPrimary,
};

/** A round icon-only button. `variant` is plain, outline, selected, header or primary; `count` adds a gold badge. */
function IconButton({ icon, label, variant = 'plain', count = 0, disabled, style, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
      {count > 0 && (
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      )}
    </Touchable>
  );
}

export default memo(IconButton);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outline: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.border, borderWidth: 1 },
  header: { backgroundColor: colors.headerRaised },
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
  count: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
