import useI18n from '../../hooks/useI18n';
import useOfferSummary from '../../hooks/useOfferSummary';
import { formatOfferAmounts, formatOfferScope } from '../../i18n/offerText';
import StyledText from '../common/StyledText';

/** A list card's amounts: one real offer for the user's group, and which homes it describes. */
export default function LeadAmount({ notice, sites }) {
  const i18n = useI18n();
  const summary = useOfferSummary(notice, sites);
  const scope = formatOfferScope(i18n, notice, summary);
  return (
    <>
      {summary.offer && <StyledText variant="amount">{formatOfferAmounts(i18n, summary.offer)}</StyledText>}
      {scope ? <StyledText variant="caption">{scope}</StyledText> : null}
    </>
  );
}
