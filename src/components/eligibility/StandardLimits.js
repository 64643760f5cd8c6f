import { evaluateEligibility, findNoticeRules } from '@munpae/domain';
import { useState } from 'react';
import { useNoticeStore, useProfileStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import Card from '../common/Card';
import Chip from '../common/Chip';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import CategoryLimits from './CategoryLimits';

/** The programme's standard limits for each supply category. It opens on the profile's category and household size. */
export default function StandardLimits({ notice }) {
  const { t, locale } = useI18n();
  const profile = useProfileStore((state) => state.profile);
  const ruleSets = useNoticeStore((state) => state.ruleSets);
  const [selectedId, setSelectedId] = useState(null);
  const [selectedSize, setSelectedSize] = useState(null);
  const noticeRules = findNoticeRules(notice, ruleSets);
  if (!noticeRules?.categories.length) return null;

  const { ruleSet, program, categories, variant } = noticeRules;
  const ownResult =
    profile && evaluateEligibility(notice, profile, ruleSets).categories.find(({ isMember }) => isMember);
  const category = categories.find(({ id }) => id === selectedId) ?? ownResult?.category ?? categories[0];
  return (
    <Card title={t('eligibility.limits.title')} role="group" aria-label={t('eligibility.limits.title')}>
      <StyledText variant="detail">
        {t('eligibility.limits.subtitle', { year: ruleSet.year, program: program.label[locale] })}
      </StyledText>
      {variant !== 'STANDARD' && (
        <IconRow
          icon="alert-circle-outline"
          variant="label"
          color={tones.caution.text}
          text={t(`eligibility.limits.${variant}`)}
        />
      )}
      {categories.length > 1 ? (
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
      ) : (
        (program.categories.length > 1 || program.hasUnlistedCategories) && (
          <StyledText variant="button">{category.label[locale]}</StyledText>
        )
      )}
      <CategoryLimits
        category={category}
        ruleSet={ruleSet}
        householdSize={selectedSize ?? profile?.householdSize ?? 1}
        onHouseholdSizeChange={setSelectedSize}
      />
    </Card>
  );
}
