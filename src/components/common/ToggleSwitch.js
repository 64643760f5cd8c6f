import { StyleSheet, Switch } from 'react-native';
import { colors, spacing } from '../../theme';

export default function ToggleSwitch({ label, value, onValueChange }) {
  return (
    <Switch
      aria-label={label}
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
  toggle: { height: spacing.xl },
});
