import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import useLiveRegion from '../../hooks/useLiveRegion';
import { spacing } from '../../theme';
import IconButton from '../common/IconButton';
import StyledText from '../common/StyledText';

const MAX_SIZE = 20;

export default function HouseholdSizeStepper({ size, minSize, onChange }) {
  const { t } = useI18n();
  const sizeText = t('eligibility.limits.householdSize', { size });
  const liveRegionProps = useLiveRegion(sizeText);
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="outline"
        icon="remove"
        label={t('eligibility.limits.decreaseSize')}
        disabled={size <= minSize}
        onPress={() => onChange(size - 1)}
      />
      <StyledText {...liveRegionProps} variant="bodyStrong" style={styles.size}>
        {sizeText}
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
