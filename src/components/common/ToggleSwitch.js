import { StyleSheet, Switch } from 'react-native';
import { colors, spacing } from '../../theme';

/** The native Switch ignores `aria-label`, so `label` is passed as `accessibilityLabel`. */
export default function ToggleSwitch({ label, value, onValueChange }) {
  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onValueChange}
      hitSlop={spacing.sm}
      trackColor={{ false: colors.controlBorder, true: colors.primary }}
      thumbColor={colors.card}
      activeThumbColor={colors.card}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { height: spacing.xl, alignSelf: 'center' },
});
