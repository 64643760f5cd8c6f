import { AMOUNT_KINDS, getAmountLimit } from '@munpae/domain';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import BulletList from '../common/BulletList';
import ValueRow from '../common/ValueRow';
import DocumentPageLink from '../detail/DocumentPageLink';
import { formatNumericDate, formatRuleLabel, formatRuleLimit } from './ruleText';

const isAmountRule = ({ kind }) => AMOUNT_KINDS.includes(kind);

function listNotes(textContext, { rules, amountExemption }, bonusChildCount) {
  const { t, locale, ruleSet } = textContext;
  const amountRules = rules.filter((rule) => isAmountRule(rule) && !rule.isWaived);
  const describeScope = (scope) => {
    const labels = amountRules
      .filter(({ limit }) => limit.scope === scope)
      .map((rule) => formatRuleLabel(textContext, rule));
    return labels.length > 0 && t(`eligibility.limits.scope.${scope}`, { labels: labels.join(', ') });
  };
  const hasChildBonus = amountRules.some(({ limit }) => limit.childBonusPercents || limit.amountsKrw?.length > 1);
  const childBonusKey = bonusChildCount > 0 ? 'eligibility.limits.childBonusApplied' : 'eligibility.limits.childBonus';
  return [
    ...['HOUSEHOLD_IF_HEAD', 'APPLICANT', 'WITH_PARENTS'].map(describeScope),
    hasChildBonus && t(childBonusKey, { date: formatNumericDate(ruleSet.childBonusFrom) }),
    amountExemption && t('eligibility.limits.exemption'),
    ...rules.filter(({ kind }) => kind === 'MANUAL').map(({ limit }) => limit.text[locale]),
  ].filter(Boolean);
}

/** One category's conditions, with the limits for `household`. With `isBrief`, amounts replace the other conditions. */
export default function CategoryLimits({ category, household, isBrief, textContext }) {
  const { t, notice, ruleSet } = textContext;
  const rules = [...category.membershipRules, ...category.rules].filter(({ kind }) => kind !== 'MANUAL');
  const amountRules = rules.filter(isAmountRule);
  const hasNoLimits = amountRules.length === 0 && !rules.some(({ kind }) => kind === 'NOTICE_TERM');
  const notes = isBrief ? [] : listNotes(textContext, category, household.bonusChildCount);

  function formatLimit(rule, isDualIncome) {
    if (rule.isWaived) return t('eligibility.waiver.DOCUMENT');
    const limit = isAmountRule(rule) ? getAmountLimit(rule, ruleSet, { ...household, isDualIncome }) : rule.limit;
    return formatRuleLimit(textContext, { ...rule, limit });
  }

  const renderRow = (label, value) => <ValueRow label={label} value={value} valueVariant="bodyStrong" />;
  return (
    <>
      {(isBrief && amountRules.length > 0 ? amountRules : rules).map((rule, index) => (
        <Fragment key={index}>
          {renderRow(formatRuleLabel(textContext, rule), formatLimit(rule, false))}
          {rule.kind === 'INCOME' &&
            household.householdSize > 1 &&
            formatLimit(rule, true) !== formatLimit(rule, false) &&
            renderRow(t('eligibility.limits.dualIncome'), formatLimit(rule, true))}
          {rule.documentPage ? (
            <DocumentPageLink notice={notice} page={rule.documentPage} style={styles.pageLink} />
          ) : null}
        </Fragment>
      ))}
      {hasNoLimits && renderRow(t('eligibility.limits.incomeAndAssets'), t('eligibility.limits.noLimit'))}
      {notes.length > 0 && <BulletList lines={notes} color={colors.textMuted} />}
    </>
  );
}

const styles = StyleSheet.create({
  pageLink: { alignSelf: 'flex-end' },
});
