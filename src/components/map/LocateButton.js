import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { colors, radius, spacing } from '../../theme';
import IconButton from '../common/IconButton';

/** While `isLocating`, a spinner covers the icon and the button stays pressable. */
export default function LocateButton({ isLocating, onPress, style }) {
  const { t } = useI18n();
  return (
    <View style={style}>
      <IconButton variant="outline" icon="locate" label={t('map.locate')} aria-busy={isLocating} onPress={onPress} />
      {isLocating && <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
});
