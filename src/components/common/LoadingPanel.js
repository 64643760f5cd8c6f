import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import StyledText from './StyledText';

export default function LoadingPanel({ message }) {
  return (
    <View style={styles.panel}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <StyledText color={colors.textMuted} style={styles.message}>
        {message}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  message: { textAlign: 'center' },
});
