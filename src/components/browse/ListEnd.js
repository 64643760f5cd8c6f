import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import StyledText from '../common/StyledText';

export default function ListEnd({ message }) {
  return (
    <View style={styles.row}>
      <View style={styles.rule} />
      <StyledText variant="caption" style={styles.message}>
        {message}
      </StyledText>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  message: { flexShrink: 1, textAlign: 'center' },
});
