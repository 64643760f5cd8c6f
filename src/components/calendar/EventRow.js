import { formatWindowLabel, hasDeadlinePassed, hasMultipleDeadlines } from '@munpae/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useClockStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useOpenNotice from '../../hooks/useOpenNotice';
import { formatHousingType, formatLocation } from '../../i18n/noticeText';
import { colors, spacing, surfaces } from '../../theme';
import Badge from '../common/Badge';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';
import WrapRow from '../common/WrapRow';
import NoticeStatusBadge from '../notices/NoticeStatusBadge';

function getEventKey({ kind, notice }) {
  if (kind !== 'APPLY_END') return kind;
  if (hasMultipleDeadlines(notice)) return 'FINAL_DEADLINE';
  return notice.applyStart === notice.applyEnd ? 'SINGLE_DAY' : kind;
}

function EventRow({ event, today }) {
  const i18n = useI18n();
  const { t } = i18n;
  const openNotice = useOpenNotice();
  const { date, kind, notice, time, label } = event;
  const hasClosedToday = useClockStore(({ now }) => date === today && hasDeadlinePassed({ date, time }, now));
  const notes = [
    formatWindowLabel(label, i18n.locale),
    hasClosedToday && t('schedule.closingTimePassed'),
    kind.startsWith('APPLY') && hasMultipleDeadlines(notice) && t('schedule.datesDiffer'),
  ].filter(Boolean);
  return (
    <Touchable testID="event-row" onPress={() => openNotice(notice.id)} style={styles.row}>
      <WrapRow style={styles.badges}>
        <NoticeStatusBadge notice={notice} today={today} />
        <Badge label={formatHousingType(i18n, notice)} />
        <StyledText
          variant="label"
          color={kind === 'OWN_DEADLINE' ? colors.primary : colors.textTitle}
          style={styles.kind}
        >
          {t(`calendar.event.${getEventKey(event)}`, { time, context: time ? 'timed' : undefined })}
        </StyledText>
      </WrapRow>
      <StyledText variant="title">{notice.title}</StyledText>
      <IconRow icon="location-outline" text={formatLocation(i18n, notice)} />
      {notes.length > 0 && <IconRow icon="time-outline" text={notes.join(' · ')} />}
    </Touchable>
  );
}

export default memo(EventRow);

const styles = StyleSheet.create({
  row: { ...surfaces.card, gap: spacing.xs, marginTop: spacing.sm },
  badges: { gap: spacing.xs },
  kind: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
