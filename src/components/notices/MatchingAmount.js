import { listMatchingUnitTypes, listOffers, summarizeOffers } from '@munpae/domain';
import useI18n from '../../hooks/useI18n';
import useOfferSummary from '../../hooks/useOfferSummary';
import { joinTexts } from '../../i18n/noticeText';
import { formatAreaRange, formatOfferAmounts, formatOfferScope, getLeadAreas } from '../../i18n/offerText';
import StyledText from '../common/StyledText';

/** A card's amounts under a budget or size filter: an offer that matches it, or else what is unknown. */
export default function MatchingAmount({ notice, sites, filters }) {
  const i18n = useI18n();
  const { t } = i18n;
  const leadSummary = useOfferSummary(notice, sites);
  const unitTypes = listMatchingUnitTypes(notice, filters);
  const matchingSummary = unitTypes.length > 0 ? summarizeOffers({ ...notice, unitTypes }, leadSummary) : null;
  const isOwnMatch = matchingSummary?.offer && matchingSummary.group === leadSummary.group;
  const summary = isOwnMatch ? matchingSummary : leadSummary;
  const caption = joinTexts([
    filters.sizes.length > 0 && (formatAreaRange(i18n, getLeadAreas(summary)) || t('card.unknownSize')),
    formatOfferScope(i18n, notice, summary),
    !isOwnMatch && listOffers(notice).length > 0 && t(matchingSummary ? 'card.otherGroupMatch' : 'card.unknownMatch'),
  ]);
  return (
    <>
      {summary.offer && <StyledText variant="amount">{formatOfferAmounts(i18n, summary.offer)}</StyledText>}
      {caption ? <StyledText variant="caption">{caption}</StyledText> : null}
    </>
  );
}
