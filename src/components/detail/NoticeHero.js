import { formatMonth } from '@munpae/domain';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { formatHousingType, formatLocation, formatWithdrawal, joinTexts } from '../../i18n/noticeText';
import { formatApplicationPeriod } from '../../i18n/scheduleText';
import { colors, radius, spacing } from '../../theme';
import { formatApplicationProgress } from '../application/progressText';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import GlossaryButton from '../glossary/GlossaryButton';
import CountdownBadge from '../notices/CountdownBadge';
import NoticeStatusBadge from '../notices/NoticeStatusBadge';
import TraitBadges from '../notices/TraitBadges';

/** Returns the dates that the hero's D-n counts to. */
function formatHeroDates(i18n, notice, deadline, bookmark) {
  if (notice.withdrawn) return formatWithdrawal(i18n, notice, 'detail.withdrawn');
  return bookmark?.isApplied && !notice.isPostponed
    ? formatApplicationProgress(i18n, notice, bookmark, deadline.today)
    : formatApplicationPeriod(i18n, notice, deadline);
}

export default function NoticeHero({ notice, bookmark, deadline }) {
  const i18n = useI18n();
  const { t, locale } = i18n;
  const { housingType, tenure, issuer, moveInMonth } = notice;
  // Newlywed hope is the one type that is either sold or rented.
  const tenureName = housingType === 'NEWLYWED_HOPE' && tenure && t(`tenure.${tenure}`);
  const moveIn = moveInMonth && t('detail.moveIn', { month: formatMonth(moveInMonth, locale, { isShort: true }) });
  return (
    <View testID="notice-hero" style={styles.hero}>
      <WrapRow style={styles.badges}>
        <NoticeStatusBadge notice={notice} today={deadline.today} />
        <CountdownBadge notice={notice} bookmark={bookmark} deadline={deadline} />
        <TraitBadges notice={notice} />
      </WrapRow>
      <GlossaryButton notice={notice} label={joinTexts([formatHousingType(i18n, notice), tenureName, issuer])} />
      <StyledText role="heading" aria-level={2} variant="heading" color={colors.onHeader} selectable>
        {notice.title}
      </StyledText>
      <StyledText variant="detail" color={colors.onHeaderMuted}>
        {joinTexts([formatLocation(i18n, notice), moveIn])}
      </StyledText>
      <StyledText variant="bodyStrong" color={colors.onHeader}>
        {formatHeroDates(i18n, notice, deadline, bookmark)}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.large, backgroundColor: colors.header },
  badges: { gap: spacing.xs },
});
