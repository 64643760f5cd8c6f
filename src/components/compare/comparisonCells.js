// The cells of the comparison table. Each takes `notice`, and the `notices` that it is compared with.
import {
  countDaysBetween,
  formatCompactKrw,
  formatCountdown,
  formatDate,
  formatMonth,
  hasWinnersDateConflict,
  isSuspended,
  listTraits,
} from '@munpae/domain';
import { StyleSheet } from 'react-native';
import { useClockStore } from '../../hooks/stores';
import useBookmark from '../../hooks/useBookmark';
import useDeadline from '../../hooks/useDeadline';
import useEligibility from '../../hooks/useEligibility';
import useHasClosed from '../../hooks/useHasClosed';
import useI18n from '../../hooks/useI18n';
import useOfferSummary from '../../hooks/useOfferSummary';
import useOpenNotice from '../../hooks/useOpenNotice';
import { formatGroups, formatHousingType, formatLocation } from '../../i18n/noticeText';
import { formatAreaRange, formatOfferScope, getLeadAreas, listAmountFields } from '../../i18n/offerText';
import { formatDeadlineLabel, formatMoment } from '../../i18n/scheduleText';
import { colors, sizes, tones } from '../../theme';
import { formatApplicationProgress } from '../application/progressText';
import Badge from '../common/Badge';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';
import EligibilityStatusBadge from '../eligibility/EligibilityStatusBadge';
import RankText from '../eligibility/RankText';
import { findPriceTerm } from '../glossary/glossaryTerms';
import NoticeStatusBadge from '../notices/NoticeStatusBadge';

/** A value with an optional `note`. An unknown value refers to the notice. */
function CellText({ value, note, variant = 'detail' }) {
  const { t } = useI18n();
  return (
    <>
      <StyledText variant={value ? variant : 'detail'} color={value ? colors.textTitle : undefined}>
        {value || t('compare.unknown')}
      </StyledText>
      {note ? <StyledText variant="caption">{note}</StyledText> : null}
    </>
  );
}

export function TitleCell({ notice }) {
  const i18n = useI18n();
  const openNotice = useOpenNotice();
  return (
    <Touchable role="link" onPress={() => openNotice(notice.id)} style={styles.title}>
      <StyledText variant="caption">{formatHousingType(i18n, notice)}</StyledText>
      <StyledText variant="label" color={colors.primary}>
        {notice.title}
      </StyledText>
    </Touchable>
  );
}

export function DeadlineCell({ notice }) {
  const i18n = useI18n();
  const bookmark = useBookmark(notice.id);
  const deadline = useDeadline(notice, bookmark);
  const { date, time, label, hasPassed, today } = deadline;
  if (notice.withdrawn) return <NoticeStatusBadge notice={notice} today={today} />;
  if (notice.isPostponed) return <CellText value={i18n.t('schedule.postponed')} />;
  if (bookmark?.isApplied) return <CellText value={formatApplicationProgress(i18n, notice, bookmark, today)} />;
  return (
    <>
      {hasPassed ? (
        <Badge label={i18n.t('status.CLOSED')} tone={tones.muted} />
      ) : (
        <Badge label={formatCountdown(countDaysBetween(today, date))} tone={tones.accent} />
      )}
      <CellText value={formatMoment(i18n, date, time, today)} note={label && formatDeadlineLabel(i18n, deadline)} />
    </>
  );
}

/** `field` is one amount of the lead offer, so that a column's deposit and rent belong to one home. */
export function AmountCell({ notice, field }) {
  const i18n = useI18n();
  const { t, locale } = i18n;
  const summary = useOfferSummary(notice);
  const { offer } = summary;
  if (!offer?.[field]) {
    const isJeonseRent = field === 'monthlyRentKrw' && notice.housingType === 'SECURE_JEONSE';
    const isOtherTenure = (notice.tenure === 'SALE') !== (field === 'priceKrw');
    return <CellText value={(isOtherTenure || isJeonseRent) && t('compare.notApplicable')} />;
  }
  const priceTerm = field === 'priceKrw' && findPriceTerm(notice);
  const notes = [formatOfferScope(i18n, notice, summary), priceTerm && t(`glossary.term.${priceTerm}`)];
  const note = listAmountFields(offer)[0] === field && notes.filter(Boolean).join('\n');
  return <CellText variant="bodyStrong" value={formatCompactKrw(offer[field], locale)} note={note} />;
}

export function AreaCell({ notice }) {
  return <CellText value={formatAreaRange(useI18n(), getLeadAreas(useOfferSummary(notice)))} />;
}

export function LocationCell({ notice }) {
  return <CellText value={formatLocation(useI18n(), notice)} />;
}

export function EligibilityCell({ notice }) {
  const i18n = useI18n();
  const result = useEligibility(notice);
  const hasClosed = useHasClosed(notice);
  if (result) return <EligibilityStatusBadge eligibilityStatus={result.eligibilityStatus} hasClosed={hasClosed} />;
  return <CellText value={formatGroups(i18n, notice.applicantGroups)} />;
}

export function RankCell({ notice }) {
  return <RankText notice={notice} variant="detail" color={colors.textTitle} />;
}

export function MoveInCell({ notice }) {
  const { t, locale } = useI18n();
  if (notice.moveInMonth) return <CellText value={formatMonth(notice.moveInMonth, locale, { isShort: true })} />;
  return <CellText value={listTraits(notice).includes('WAITING_LIST') && t('compare.waitingList')} />;
}

export function WinnersCell({ notice, notices }) {
  const { t, locale } = useI18n();
  const today = useClockStore((state) => state.today);
  const { winnersAt } = notice;
  return (
    <>
      <CellText value={winnersAt && !isSuspended(notice) && formatDate(winnersAt, locale, today)} />
      {hasWinnersDateConflict(notice, notices) && <Badge label={t('compare.sameDay')} tone={tones.banner} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: sizes.touchTarget, alignSelf: 'stretch' },
});
