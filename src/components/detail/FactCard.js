import { formatCompactKrw } from '@munpae/domain';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import useOfferSummary from '../../hooks/useOfferSummary';
import { formatUnits } from '../../i18n/noticeText';
import { formatAreaRange, formatOfferScope, getLeadAreas, listAmountFields } from '../../i18n/offerText';
import { spacing, staticPosition, tones } from '../../theme';
import Card from '../common/Card';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import EligibilitySummary from '../eligibility/EligibilitySummary';
import { findPriceTerm } from '../glossary/glossaryTerms';
import DocumentPageLink from './DocumentPageLink';

const MAX_FACT_COUNT = 3;

/** Returns `[label, value]` pairs. The area is that of the homes that the amounts describe. */
function listFacts(i18n, notice, summary) {
  const { t, locale } = i18n;
  const { offer } = summary;
  const amounts = offer
    ? listAmountFields(offer).map((field) => [t(`offer.field.${field}`), formatCompactKrw(offer[field], locale)])
    : [];
  return [
    ...amounts,
    [t('detail.area'), formatAreaRange(i18n, getLeadAreas(summary))],
    [t('detail.units'), notice.units && formatUnits(i18n, notice.units)],
  ]
    .filter(([, value]) => value)
    .slice(0, MAX_FACT_COUNT);
}

/** The amounts and size for the user's group, and their eligibility result. */
export default function FactCard({ notice, onShowEligibility }) {
  const i18n = useI18n();
  const summary = useOfferSummary(notice);
  const facts = listFacts(i18n, notice, summary);
  const scope = formatOfferScope(i18n, notice, summary);
  const page = summary.offer?.documentPage;
  const rentLevel = !summary.offer && notice.leaseTerms?.find((line) => line.startsWith('임대 조건'));
  const priceTerm = findPriceTerm(notice);
  return (
    <Card testID="notice-facts">
      {facts.length > 0 && (
        <WrapRow>
          {facts.map(([label, value]) => (
            <View key={label} accessible style={styles.fact}>
              <StyledText variant="amount">{value}</StyledText>
              <StyledText variant="caption">{label}</StyledText>
            </View>
          ))}
        </WrapRow>
      )}
      {rentLevel ? <StyledText variant="label">{rentLevel}</StyledText> : null}
      {scope || page ? (
        <WrapRow style={styles.scope}>
          <StyledText variant="detail" style={styles.scopeText}>
            {scope}
          </StyledText>
          <DocumentPageLink notice={notice} page={page} />
        </WrapRow>
      ) : null}
      {notice.isAbridged && <StyledText variant="caption">{i18n.t('detail.abridged')}</StyledText>}
      {priceTerm && (
        <IconRow
          icon="information-circle-outline"
          color={tones.caution.text}
          text={i18n.t(`glossary.definition.${priceTerm}`)}
        />
      )}
      <EligibilitySummary notice={notice} onPress={onShowEligibility} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { ...staticPosition, flexGrow: 1, maxWidth: '100%', alignItems: 'center' },
  scope: { justifyContent: 'space-between', rowGap: spacing.xs },
  scopeText: { flexShrink: 1 },
});
