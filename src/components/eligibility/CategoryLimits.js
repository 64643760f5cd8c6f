import { getAssetLimit, getIncomeLimit } from '@munpae/domain';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { colors, radius, spacing } from '../../theme';
import BulletList from '../common/BulletList';
import ValueRow from '../common/ValueRow';
import HouseholdSizeStepper from './HouseholdSizeStepper';
import { formatChildBonus, formatMaxAmount, formatRuleLabel, formatRuleLimit } from './ruleText';

const resolveAmount = (rule) => (rule.limit?.amountsKrw ? { ...rule, limit: getAssetLimit(rule.limit, 0) } : rule);

function listNotes(i18n, rules, ruleSet) {
  const { t, locale } = i18n;
  const ownAmountRules = rules.filter(({ kind, limit }) => kind !== 'OWNERSHIP' && limit?.scope === 'APPLICANT');
  const ownAmountLabels = ownAmountRules.map((rule) => formatRuleLabel(i18n, rule)).join(', ');
  const notes = [
    rules.some(({ limit }) => limit?.scope === 'HOUSEHOLD_IF_HEAD') && t('eligibility.limits.testedAlone'),
    ownAmountLabels && t('eligibility.limits.ownAmounts', { labels: ownAmountLabels }),
    rules.some(({ limit }) => limit?.childBonusPercents) && formatChildBonus(i18n, ruleSet),
    ...rules.filter(({ kind }) => kind === 'MANUAL').map(({ limit }) => limit.text[locale]),
  ];
  return notes.filter(Boolean);
}

/** One supply category's standard conditions, with the income limit for `householdSize`. */
export default function CategoryLimits({ category, ruleSet, householdSize, onHouseholdSizeChange }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { minHouseholdSize = 1 } = category;
  const rules = [...category.membershipRules, ...category.rules];
  const incomeLimit = rules.find(({ kind }) => kind === 'INCOME')?.limit;
  const dependsOnSize = incomeLimit?.scope !== 'APPLICANT';
  const size = dependsOnSize ? Math.max(householdSize, minHouseholdSize) : 1;
  const notes = listNotes(i18n, rules, ruleSet);
  const renderRow = (label, value, key) => <ValueRow key={key} label={label} value={value} valueVariant="bodyStrong" />;
  const formatIncome = (isDualIncome) =>
    formatMaxAmount(i18n, getIncomeLimit(incomeLimit, ruleSet, { householdSize: size, isDualIncome }));

  return (
    <>
      {incomeLimit ? (
        <View style={styles.income}>
          {dependsOnSize && (
            <HouseholdSizeStepper size={size} minSize={minHouseholdSize} onChange={onHouseholdSizeChange} />
          )}
          {renderRow(t('eligibility.limits.income'), formatIncome(false))}
          {incomeLimit.dualIncomePercent ? renderRow(t('eligibility.limits.dualIncome'), formatIncome(true)) : null}
        </View>
      ) : (
        renderRow(t('eligibility.limits.incomeAndAssets'), t('eligibility.limits.noLimit'))
      )}
      {rules
        .filter(({ kind }) => kind !== 'INCOME' && kind !== 'MANUAL')
        .map((rule, index) =>
          renderRow(formatRuleLabel(i18n, rule), formatRuleLimit(i18n, resolveAmount(rule)), index),
        )}
      {notes.length > 0 && <BulletList lines={notes} color={colors.textMuted} />}
    </>
  );
}

const styles = StyleSheet.create({
  income: { gap: spacing.sm, padding: spacing.sm, borderRadius: radius.small, backgroundColor: colors.page },
});
