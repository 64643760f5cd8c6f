import { formatWindowLabel, hasDeadlinePassed, listMatchingSites, needsWindowChoice } from '@munpae/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useClockStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useOpenNotice from '../../hooks/useOpenNotice';
import { formatEventKind } from '../../i18n/calendarText';
import { formatHousingType, joinTexts } from '../../i18n/noticeText';
import { colors, spacing, staticPosition, surfaces } from '../../theme';
import Badge from '../common/Badge';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';
import WrapRow from '../common/WrapRow';
import NoticeLocation from '../notices/NoticeLocation';
import NoticeStatusBadge from '../notices/NoticeStatusBadge';
import BookmarkMark from './BookmarkMark';

function EventRow({ event, today, filters }) {
  const i18n = useI18n();
  const { t } = i18n;
  const openNotice = useOpenNotice();
  const { date, kind, notice, time, labels, isSingleDay, isBookmarked } = event;
  const hasClosedToday = useClockStore(({ now }) => date === today && hasDeadlinePassed({ date, time }, now));
  const isPublicDate = kind === 'APPLY_START' || kind === 'APPLY_END';
  const note = joinTexts([
    ...labels.map((label) => formatWindowLabel(label, i18n.locale)),
    kind === 'OWN_DEADLINE' && isSingleDay && t('calendar.singleDay'),
    hasClosedToday && t('schedule.closingTimePassed'),
    isPublicDate && needsWindowChoice(notice) && t('schedule.datesDiffer'),
  ]);
  return (
    <Touchable testID="event-row" onPress={() => openNotice(notice.id)} style={styles.row}>
      <WrapRow style={styles.badges}>
        <NoticeStatusBadge notice={notice} today={today} />
        <Badge label={formatHousingType(i18n, notice)} />
        {isBookmarked && <BookmarkMark />}
        <StyledText
          variant="label"
          color={isBookmarked && !isPublicDate ? colors.primary : colors.textTitle}
          style={styles.kind}
        >
          {formatEventKind(i18n, event)}
        </StyledText>
      </WrapRow>
      <StyledText variant="title">{notice.title}</StyledText>
      <NoticeLocation notice={notice} sites={listMatchingSites(notice, filters)} />
      {note ? <IconRow icon="time-outline" variant="label" text={note} /> : null}
    </Touchable>
  );
}

export default memo(EventRow);

const styles = StyleSheet.create({
  row: { ...surfaces.card, ...staticPosition, gap: spacing.xs, marginTop: spacing.sm },
  badges: { gap: spacing.xs },
  kind: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
