import { formatWeekday } from '@munpae/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { spacing } from '../../theme';
import StyledText from '../common/StyledText';

function WeekdayRow() {
  const { locale } = useI18n();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: 7 }, (_value, weekday) => (
        <StyledText key={weekday} variant="caption" maxScale={1.3} style={styles.weekday}>
          {formatWeekday(weekday, locale)}
        </StyledText>
      ))}
    </View>
  );
}

export default memo(WeekdayRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: spacing.xs },
  weekday: { flex: 1, textAlign: 'center' },
});
