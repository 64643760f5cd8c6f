import { formatMonth } from '@munpae/domain';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { BAR_TEXT_SCALE } from '../../theme';
import ActionButton from '../common/ActionButton';
import IconButton from '../common/IconButton';
import StyledText from '../common/StyledText';

function MonthToolbar({ month, onShiftMonth, onShowToday }) {
  const { t, locale } = useI18n();
  const showPreviousMonth = useCallback(() => onShiftMonth(-1), [onShiftMonth]);
  const showNextMonth = useCallback(() => onShiftMonth(1), [onShiftMonth]);
  return (
    <View style={styles.toolbar}>
      <View style={styles.stepper}>
        <IconButton icon="chevron-back" label={t('calendar.previousMonth')} onPress={showPreviousMonth} />
        <StyledText
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="subheading"
          maxScale={BAR_TEXT_SCALE}
          style={styles.month}
        >
          {formatMonth(month, locale)}
        </StyledText>
        <IconButton icon="chevron-forward" label={t('calendar.nextMonth')} onPress={showNextMonth} />
      </View>
      <ActionButton variant="text" maxScale={BAR_TEXT_SCALE} label={t('calendar.today')} onPress={onShowToday} />
    </View>
  );
}

export default memo(MonthToolbar);

const MIN_STEPPER_WIDTH = 190;

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  // The arrows keep their positions while the month's name changes length, so repeated taps land.
  stepper: { flexGrow: 1, flexBasis: MIN_STEPPER_WIDTH, flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textAlign: 'center' },
});
