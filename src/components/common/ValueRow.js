import { StyleSheet, View } from 'react-native';
import { spacing, staticPosition } from '../../theme';
import StyledText from './StyledText';

/** A label with its value at the right. The value moves to its own line when both do not fit. */
export default function ValueRow({ label, value, variant = 'body', valueVariant = variant, color, style, role }) {
  return (
    <View accessible role={role} style={[styles.row, style]}>
      <StyledText variant={variant} color={color} style={styles.label}>
        {label}
      </StyledText>
      <StyledText variant={valueVariant} color={color} style={styles.value}>
        {value}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...staticPosition, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
