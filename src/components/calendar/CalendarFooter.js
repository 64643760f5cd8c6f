import { formatInstant, STATUSES } from '@munpae/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNoticeStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { colors, spacing } from '../../theme';
import IconButton from '../common/IconButton';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import BookmarkMark from './BookmarkMark';
import StatusDot from './StatusDot';

/** The legend, and when the server last read the sources. */
function CalendarFooter({ today, isRefreshing, onRefresh }) {
  const { t, locale } = useI18n();
  const lastIngestAt = useNoticeStore((state) => state.meta?.lastIngestAt);
  return (
    <View style={styles.footer}>
      <WrapRow testID="legend" style={styles.legend}>
        <StyledText variant="captionStrong" style={styles.item}>
          {t('calendar.legend.title')}
        </StyledText>
        {STATUSES.map((status) => (
          <StyledText key={status} variant="caption" style={styles.item}>
            <StatusDot status={status} /> {t(`calendar.legend.${status}`)}
          </StyledText>
        ))}
        <StyledText variant="caption" style={styles.item}>
          <BookmarkMark /> {t('calendar.bookmarked')}
        </StyledText>
        {lastIngestAt ? (
          <StyledText variant="caption" style={[styles.item, styles.updated]}>
            {t('calendar.updated', { time: formatInstant(Date.parse(lastIngestAt), locale, today) })}
          </StyledText>
        ) : null}
      </WrapRow>
      <IconButton icon="refresh" label={t('common.refresh')} disabled={isRefreshing} onPress={onRefresh} />
    </View>
  );
}

export default memo(CalendarFooter);

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  legend: { flex: 1, rowGap: 0 },
  item: { flexShrink: 1 },
  updated: { marginLeft: 'auto' },
});
