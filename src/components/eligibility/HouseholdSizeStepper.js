import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { spacing } from '../../theme';
import IconButton from '../common/IconButton';
import StyledText from '../common/StyledText';

const MAX_SIZE = 20;

export default function HouseholdSizeStepper({ size, minSize, onChange }) {
  const { t } = useI18n();
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="outline"
        icon="remove"
        label={t('eligibility.limits.decreaseSize')}
        disabled={size <= minSize}
        onPress={() => onChange(size - 1)}
      />
      <StyledText aria-live="polite" variant="bodyStrong" style={styles.size}>
        {t('eligibility.limits.householdSize', { size })}
      </StyledText>
      <IconButton
        variant="outline"
        icon="add"
        label={t('eligibility.limits.increaseSize')}
        disabled={size >= MAX_SIZE}
        onPress={() => onChange(size + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  size: { flex: 1, textAlign: 'center' },
});
