import { memo } from 'react';
import { StyleSheet } from 'react-native';
import useI18n from '../../hooks/useI18n';
import useOpenNotice from '../../hooks/useOpenNotice';
import { formatAmounts } from '../../i18n/noticeText';
import { radius, sizes, spacing } from '../../theme';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';
import ReminderSummary from '../reminders/ReminderSummary';
import BookmarkButton from './BookmarkButton';
import NoticeSummary from './NoticeSummary';

/** `onOpen` runs before the detail opens. */
function NoticeCard({ notice, onOpen, style }) {
  const i18n = useI18n();
  const openNotice = useOpenNotice();
  const amounts = formatAmounts(i18n, notice);
  const handlePress = () => {
    onOpen?.();
    openNotice(notice.id);
  };
  return (
    <Card testID="notice-card" style={[styles.card, style]}>
      <Touchable onPress={handlePress} style={styles.content}>
        <NoticeSummary notice={notice} badgeRowStyle={styles.badgeRow} />
        {amounts ? <StyledText variant="amount">{amounts}</StyledText> : null}
        <ReminderSummary noticeId={notice.id} />
      </Touchable>
      <BookmarkButton notice={notice} style={styles.bookmark} />
    </Card>
  );
}

export default memo(NoticeCard);

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.medium },
  badgeRow: { minHeight: sizes.touchTarget - spacing.sm, paddingRight: sizes.touchTarget },
  bookmark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
