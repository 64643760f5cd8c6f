import { StyleSheet, View } from 'react-native';
import { useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { BAR_TEXT_SCALE } from '../../theme';
import ActionButton from '../common/ActionButton';
import IconButton from '../common/IconButton';
import MonthTitle from './MonthTitle';

export default function MonthToolbar({ today, onShiftMonth }) {
  const { t } = useI18n();
  const { selectDate } = useStores().calendar.getState();
  return (
    <View style={styles.toolbar}>
      <View style={styles.stepper}>
        <IconButton icon="chevron-back" label={t('calendar.previousMonth')} onPress={() => onShiftMonth(-1)} />
        <MonthTitle today={today} />
        <IconButton icon="chevron-forward" label={t('calendar.nextMonth')} onPress={() => onShiftMonth(1)} />
      </View>
      <ActionButton
        variant="text"
        maxScale={BAR_TEXT_SCALE}
        label={t('calendar.today')}
        onPress={() => selectDate(null)}
      />
    </View>
  );
}

const MIN_STEPPER_WIDTH = 190;

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  // The arrows keep their positions while the month's name changes length, so repeated taps land.
  stepper: { flexGrow: 1, flexBasis: MIN_STEPPER_WIDTH, flexDirection: 'row', alignItems: 'center' },
});
