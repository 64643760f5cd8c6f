import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, staticPosition, tones } from '../../theme';
import Icon from './Icon';
import StyledText from './StyledText';
import Touchable from './Touchable';

/** A pill control. `role` is checkbox, radio or button; `hint` is a second, smaller line. */
export default function Chip(props) {
  const { label, hint, isSelected = false, role = 'checkbox', icon, trailingIcon, disabled, style, ...rest } = props;
  const color = isSelected ? colors.primary : colors.textMuted;
  const labelText = (
    <StyledText variant={isSelected ? 'label' : 'detail'} color={color} style={styles.label}>
      {label}
    </StyledText>
  );
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      style={[styles.chip, disabled && styles.disabled, isSelected && styles.selected, style]}
      {...rest}
    >
      {icon ? <Icon name={icon} size={sizes.iconSmall} color={color} /> : null}
      {hint ? (
        <View style={styles.text}>
          {labelText}
          <StyledText variant="caption">{hint}</StyledText>
        </View>
      ) : (
        labelText
      )}
      {trailingIcon ? <Icon name={trailingIcon} size={sizes.iconSmall} color={color} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...staticPosition,
    minHeight: sizes.touchTarget,
    minWidth: sizes.tabBar,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { borderStyle: 'dashed', backgroundColor: tones.muted.background },
  label: { flexShrink: 1 },
  text: { flexShrink: 1, alignItems: 'center' },
});
