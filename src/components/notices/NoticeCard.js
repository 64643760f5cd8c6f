import { hasOfferFilter, listMatchingSites } from '@munpae/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import useOpenNotice from '../../hooks/useOpenNotice';
import { radius, sizes, spacing } from '../../theme';
import Card from '../common/Card';
import Touchable from '../common/Touchable';
import LeadAmount from '../detail/LeadAmount';
import ReminderSummary from '../reminders/ReminderSummary';
import BookmarkButton from './BookmarkButton';
import MatchingAmount from './MatchingAmount';
import NoticeSummary from './NoticeSummary';

/** With `filters`, the card names the sites and the offer that match them; `sites` chooses the sites instead. */
function NoticeCard({
  notice,
  filters,
  sites = filters && listMatchingSites(notice, filters),
  onBookmarkToggle,
  style,
}) {
  const openNotice = useOpenNotice();
  return (
    <Card testID="notice-card" style={[styles.card, style]}>
      <Touchable onPress={() => openNotice(notice.id)} style={styles.content}>
        <NoticeSummary notice={notice} sites={sites} badgeRowStyle={styles.badgeRow} />
        {filters && hasOfferFilter(filters) ? (
          <MatchingAmount notice={notice} sites={sites} filters={filters} />
        ) : (
          <LeadAmount notice={notice} sites={sites} />
        )}
        <ReminderSummary noticeId={notice.id} />
      </Touchable>
      <BookmarkButton notice={notice} onToggle={onBookmarkToggle} style={styles.bookmark} />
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
