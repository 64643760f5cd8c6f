import { memo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, opacities, radius, sizes, spacing } from '../../theme';
import Icon from './Icon';
import StyledText from './StyledText';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: colors.onPrimary,
  outline: colors.primary,
  text: colors.primary,
  danger: colors.onPrimary,
};

/** `variant` is primary, outline, text or danger. */
function ActionButton({ label, variant = 'primary', icon, isBusy, disabled, maxScale, style, ...touchableProps }) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon ? <Icon name={icon} color={color} /> : null}
      <StyledText variant="button" color={color} maxScale={maxScale} style={styles.label}>
        {label}
      </StyledText>
    </Touchable>
  );
}

export default memo(ActionButton);

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.medium,
  },
  primary: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.card, borderColor: colors.primary, borderWidth: 1 },
  danger: { backgroundColor: colors.danger },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1, textAlign: 'center' },
});
