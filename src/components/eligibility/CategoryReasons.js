import { AMOUNT_KINDS } from '@munpae/domain';
import { joinTexts } from '../../i18n/noticeText';
import StyledText from '../common/StyledText';
import ValueRow from '../common/ValueRow';
import ReasonRow from './ReasonRow';
import { formatRuleLabel, formatUncheckedReason } from './ruleText';

/** A met rule has its own row only if it has an amount to compare, or a page to cite. */
const isSummarized = ({ kind, outcome, value, documentPage }) =>
  outcome === 'PASS' && !documentPage && (!AMOUNT_KINDS.includes(kind) || (value === 0 && kind !== 'INCOME'));

/** The reasons of one CategoryResult. Its met conditions share a row. */
export default function CategoryReasons({ result: { category, eligibilityStatus, reasons }, hasHeading, textContext }) {
  const { t, locale } = textContext;
  const metLabels = reasons.filter(isSummarized).map((reason) => formatRuleLabel(textContext, reason));
  const uncheckedTexts = reasons
    .filter(({ outcome }) => outcome === 'NOT_CHECKED' && eligibilityStatus !== 'LIKELY_INELIGIBLE')
    .map((reason) => formatUncheckedReason(textContext, reason));
  return (
    <>
      {hasHeading && (
        <StyledText variant="label">
          {t('eligibility.categoryHeading', { category: category.label[locale] })}
        </StyledText>
      )}
      {metLabels.length > 0 && (
        <ValueRow
          label={joinTexts([...new Set(metLabels)])}
          value={t(metLabels.length > 1 ? 'eligibility.allMet' : 'eligibility.ruleMet')}
          valueVariant="bodyStrong"
        />
      )}
      {reasons
        .filter((reason) => reason.outcome !== 'NOT_CHECKED' && !isSummarized(reason))
        .map((reason, index) => (
          <ReasonRow key={index} reason={reason} textContext={textContext} />
        ))}
      {uncheckedTexts.length > 0 && (
        <StyledText variant="caption">{t('eligibility.notChecked', { texts: joinTexts(uncheckedTexts) })}</StyledText>
      )}
    </>
  );
}
