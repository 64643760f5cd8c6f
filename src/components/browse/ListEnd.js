import { StyleSheet, View } from 'react-native';
import { useNoticeStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { colors, spacing } from '../../theme';
import StyledText from '../common/StyledText';

export default function ListEnd() {
  const { t } = useI18n();
  const hasSeoulSource = useNoticeStore(({ meta }) => Boolean(meta?.sourceUpdatedAt.SH));
  return (
    <View style={styles.row}>
      <View style={styles.rule} />
      <StyledText variant="caption" style={styles.message}>
        {t(hasSeoulSource ? 'browse.listEnd' : 'browse.listEndWithoutSh')}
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
