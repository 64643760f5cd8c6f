import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useEligibilityEvaluator from '../../hooks/useEligibilityEvaluator';
import useI18n from '../../hooks/useI18n';
import { joinTexts } from '../../i18n/noticeText';
import { spacing, surfaces } from '../../theme';
import Chip from '../common/Chip';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import CategoryLimits from './CategoryLimits';
import EligibilityStatusBadge from './EligibilityStatusBadge';
import HouseholdSizeStepper from './HouseholdSizeStepper';

/**
 * The conditions of each category, first those of the user's category and household. Unless `isExpanded`, it shows
 * only that category's amounts.
 */
export default function StandardLimits({ notice, isExpanded, hasClosed }) {
  const i18n = useI18n();
  const { t, locale } = i18n;
  const { profile, getRules, getResult } = useEligibilityEvaluator();
  const [selectedId, setSelectedId] = useState(null);
  const [selectedSize, setSelectedSize] = useState(null);
  const { ruleSet, categories } = getRules(notice);
  const { ownResult, bonusChildCount, categories: results } = getResult(notice);
  const defaultCategory = profile
    ? ownResult.category
    : (categories.find(({ isDefault }) => isDefault) ?? categories[0]);
  const category = categories.find(({ id }) => id === selectedId) ?? defaultCategory;
  const { eligibilityStatus } = results.find((result) => result.category === category);

  const incomeRule = category.rules.find(({ kind, isWaived }) => kind === 'INCOME' && !isWaived);
  const scope = incomeRule?.limit.scope;
  const { minHouseholdSize = 1 } = category;
  const sizesByScope = {
    HOUSEHOLD_IF_HEAD: profile?.isHouseholdHead ? profile.householdSize : 1,
    WITH_PARENTS: 1 + (profile?.parentCount ?? 2),
  };
  const ownSize = sizesByScope[scope] ?? profile?.householdSize ?? 1;
  const dependsOnSize = Boolean(incomeRule) && scope !== 'APPLICANT';
  const householdSize = dependsOnSize ? Math.max(selectedSize ?? ownSize, minHouseholdSize) : 1;
  const sizeText = dependsOnSize && !isExpanded && t('eligibility.limits.householdSize', { size: householdSize });

  return (
    <View style={[styles.limits, isExpanded && surfaces.dividedRow]}>
      {isExpanded && categories.length > 1 && (
        <WrapRow role="radiogroup" aria-label={t('eligibility.limits.category')}>
          {categories.map(({ id, label }) => (
            <Chip
              key={id}
              role="radio"
              label={label[locale]}
              isSelected={id === category.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </WrapRow>
      )}
      <WrapRow>
        <StyledText variant="label">{joinTexts([category.label[locale], sizeText])}</StyledText>
        {profile && <EligibilityStatusBadge eligibilityStatus={eligibilityStatus} hasClosed={hasClosed} />}
      </WrapRow>
      {isExpanded && dependsOnSize && (
        <HouseholdSizeStepper size={householdSize} minSize={minHouseholdSize} onChange={setSelectedSize} />
      )}
      <CategoryLimits
        category={category}
        household={{ householdSize, bonusChildCount }}
        isBrief={!isExpanded}
        textContext={{ ...i18n, notice, ruleSet }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  limits: { gap: spacing.sm },
});
