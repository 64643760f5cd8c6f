import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { formatHousingType, formatLocation } from '../../i18n/noticeText';
import { formatApplicationPeriod } from '../../i18n/scheduleText';
import { colors, radius, spacing } from '../../theme';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import CountdownBadge from '../notices/CountdownBadge';
import NoticeStatusBadge from '../notices/NoticeStatusBadge';
import TraitBadges from '../notices/TraitBadges';

export default function NoticeHero({ notice, bookmark, deadline }) {
  const i18n = useI18n();
  // Newlywed hope is the one type that is either sold or rented.
  const tenure = notice.housingType === 'NEWLYWED_HOPE' && notice.tenure && i18n.t(`tenure.${notice.tenure}`);
  return (
    <View testID="notice-hero" style={styles.hero}>
      <WrapRow style={styles.badges}>
        <NoticeStatusBadge notice={notice} today={deadline.today} />
        <CountdownBadge notice={notice} deadline={deadline} isApplied={bookmark?.isApplied} />
        <TraitBadges notice={notice} />
      </WrapRow>
      <StyledText variant="captionStrong" color={colors.accent}>
        {[formatHousingType(i18n, notice), tenure, notice.issuer].filter(Boolean).join(' · ')}
      </StyledText>
      <StyledText role="heading" aria-level={2} variant="heading" color={colors.onHeader} selectable>
        {notice.title}
      </StyledText>
      <IconRow icon="location-outline" color={colors.onHeaderMuted} text={formatLocation(i18n, notice)} />
      <IconRow
        icon={notice.withdrawn ? 'close-circle-outline' : 'time-outline'}
        color={colors.onHeaderMuted}
        text={notice.withdrawn ? i18n.t('detail.withdrawn') : formatApplicationPeriod(i18n, notice, deadline, bookmark)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.xs,
    padding: spacing.md + spacing.xs,
    borderRadius: radius.large,
    backgroundColor: colors.header,
  },
  badges: { gap: spacing.xs, marginBottom: spacing.xs },
});
