import { formatInstant, STATUSES } from '@munpae/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNoticeStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { colors, spacing } from '../../theme';
import IconButton from '../common/IconButton';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import StatusDot from './StatusDot';

/** The colour legend, and when the server last read the sources. */
function CalendarFooter({ today, isRefreshing, onRefresh }) {
  const { t, locale } = useI18n();
  const lastIngestAt = useNoticeStore((state) => state.meta?.lastIngestAt);
  return (
    <View style={styles.footer}>
      <View style={styles.text}>
        <WrapRow style={styles.legend}>
          {STATUSES.map((status) => (
            <View key={status} style={styles.legendItem}>
              <StatusDot status={status} />
              <StyledText variant="caption" style={styles.legendLabel}>
                {t(`status.${status}`)}
              </StyledText>
            </View>
          ))}
        </WrapRow>
        {lastIngestAt ? (
          <StyledText variant="caption">
            {t('calendar.updated', { time: formatInstant(Date.parse(lastIngestAt), locale, today) })}
          </StyledText>
        ) : null}
      </View>
      <IconButton icon="refresh" label={t('common.refresh')} disabled={isRefreshing} onPress={onRefresh} />
    </View>
  );
}

export default memo(CalendarFooter);

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
    paddingLeft: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
  legend: { rowGap: 0 },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendLabel: { flexShrink: 1 },
});
