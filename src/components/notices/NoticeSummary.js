import { isNewNotice, isSuspended } from '@munpae/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNoticeStore } from '../../hooks/stores';
import useBookmark from '../../hooks/useBookmark';
import useDeadline from '../../hooks/useDeadline';
import useI18n from '../../hooks/useI18n';
import { formatHousingType } from '../../i18n/noticeText';
import { formatApplicationPeriod } from '../../i18n/scheduleText';
import { spacing, tones } from '../../theme';
import ApplicationProgress from '../application/ApplicationProgress';
import Badge from '../common/Badge';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import EligibilityBadge from '../eligibility/EligibilityBadge';
import CountdownBadge from './CountdownBadge';
import NoticeLocation from './NoticeLocation';
import NoticeStatusBadge from './NoticeStatusBadge';
import PinLocation from './PinLocation';
import TraitBadges from './TraitBadges';

/** Badges, title, location and period. The location is that of `sites`, if given; with `isPin` they share one map pin. */
function NoticeSummary({ notice, sites, isPin = false, badgeRowStyle }) {
  const i18n = useI18n();
  const bookmark = useBookmark(notice.id);
  const deadline = useDeadline(notice, bookmark);
  const isNew = useNoticeStore((state) => isNewNotice(notice, state.newSince));
  const isApplied = Boolean(bookmark?.isApplied) && !isSuspended(notice);
  return (
    <View style={styles.summary}>
      <WrapRow style={[styles.badges, badgeRowStyle]}>
        <NoticeStatusBadge notice={notice} today={deadline.today} />
        <Badge label={formatHousingType(i18n, notice)} />
        <CountdownBadge notice={notice} bookmark={bookmark} deadline={deadline} />
        {isNew && <Badge label={i18n.t('notice.new')} tone={tones.primary} />}
        <TraitBadges notice={notice} />
        <EligibilityBadge notice={notice} />
      </WrapRow>
      <StyledText variant="title">{notice.title}</StyledText>
      {isPin ? (
        <PinLocation notice={notice} sites={sites} />
      ) : (
        <NoticeLocation notice={notice} sites={sites} hasUnits />
      )}
      {isApplied ? (
        <ApplicationProgress notice={notice} bookmark={bookmark} today={deadline.today} />
      ) : (
        <IconRow icon="time-outline" text={formatApplicationPeriod(i18n, notice, deadline)} />
      )}
    </View>
  );
}

export default memo(NoticeSummary);

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  badges: { gap: spacing.xs, alignContent: 'center', marginBottom: spacing.xs / 2 },
});
