import { getNextStage, isNewNotice } from '@munpae/domain';
import { StyleSheet, View } from 'react-native';
import { useNoticeStore } from '../../hooks/stores';
import useBookmark from '../../hooks/useBookmark';
import useDeadline from '../../hooks/useDeadline';
import useI18n from '../../hooks/useI18n';
import { formatHousingType, formatLocation, formatSiteLocation, formatUnits } from '../../i18n/noticeText';
import { formatApplicationPeriod, formatPeriod } from '../../i18n/scheduleText';
import { spacing, tones } from '../../theme';
import Badge from '../common/Badge';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import EligibilityBadge from '../eligibility/EligibilityBadge';
import CountdownBadge from './CountdownBadge';
import NoticeStatusBadge from './NoticeStatusBadge';
import TraitBadges from './TraitBadges';

function formatProgress(i18n, notice, today) {
  const stage = getNextStage(notice, today);
  const nextStage = stage && `${i18n.t(`stage.${stage.kind}`)} ${formatPeriod(i18n, stage, today)}`;
  return `${i18n.t('applied.done')} · ${nextStage ?? i18n.t('applied.noNextStage')}`;
}

/** Badges, title, location and period. With `site`, the location is that of one map pin. */
export default function NoticeSummary({ notice, site, badgeRowStyle }) {
  const i18n = useI18n();
  const bookmark = useBookmark(notice.id);
  const deadline = useDeadline(notice, bookmark);
  const isNew = useNoticeStore((state) => isNewNotice(notice, state.newSince));
  const isApplied = Boolean(bookmark?.isApplied) && !notice.withdrawn;
  const location = site
    ? i18n.t('notice.approximateLocation', { location: formatSiteLocation(i18n, site) })
    : [formatLocation(i18n, notice), notice.units && formatUnits(i18n, notice.units)].filter(Boolean).join(' · ');
  return (
    <View style={styles.summary}>
      <WrapRow style={[styles.badges, badgeRowStyle]}>
        <NoticeStatusBadge notice={notice} today={deadline.today} />
        <Badge label={formatHousingType(i18n, notice)} />
        <CountdownBadge notice={notice} deadline={deadline} isApplied={isApplied} />
        {isNew && <Badge label={i18n.t('notice.new')} tone={tones.primary} />}
        <TraitBadges notice={notice} />
        <EligibilityBadge notice={notice} />
      </WrapRow>
      <StyledText variant="title">{notice.title}</StyledText>
      <IconRow icon="location-outline" text={location} />
      {isApplied ? (
        <IconRow icon="checkmark-circle-outline" text={formatProgress(i18n, notice, deadline.today)} />
      ) : (
        <IconRow icon="time-outline" text={formatApplicationPeriod(i18n, notice, deadline, bookmark)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  badges: { gap: spacing.xs, alignContent: 'center', marginBottom: spacing.xs / 2 },
});
