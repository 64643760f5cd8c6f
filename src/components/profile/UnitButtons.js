import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { radius, sizes, spacing } from '../../theme';
import Chip from '../common/Chip';

/** Keys for the units that a numeric keypad lacks: 만 and 억, or K and M. */
export default function UnitButtons({ onPress }) {
  const { t } = useI18n();
  return (
    <View style={styles.row}>
      {['small', 'large'].map((unit) => (
        <Chip
          key={unit}
          role="button"
          label={t(`profile.unit.${unit}.label`)}
          aria-label={t(`profile.unit.${unit}.description`)}
          onPress={() => onPress(t(`profile.unit.${unit}.suffix`))}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  button: { minWidth: sizes.button, minHeight: sizes.button, borderRadius: radius.small },
});
