import { evaluateEligibility, findNoticeRules } from '@munpae/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useNoticeStore, useProfileStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import CategoryResult from './CategoryResult';

/** The "Can I apply?" card: the result with its reasons, or an invitation to fill in the profile. */
export default function EligibilityCheck({ notice }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const profile = useProfileStore((state) => state.profile);
  const ruleSets = useNoticeStore((state) => state.ruleSets);
  const [showsAllCategories, setShowsAllCategories] = useState(false);
  const openProfile = () => navigation.navigate('Profile');

  if (notice.withdrawn) return null;
  if (!profile) {
    if (!findNoticeRules(notice, ruleSets)?.categories.length) return null;
    return (
      <Card title={t('eligibility.title')}>
        <StyledText>{t('eligibility.invitation')}</StyledText>
        <ActionButton variant="outline" label={t('eligibility.createProfile')} onPress={openProfile} />
      </Card>
    );
  }

  const { eligibilityStatus, reasons, categories } = evaluateEligibility(notice, profile, ruleSets);
  // The best result can be that of a group whose question is merely unanswered, so the user's own group shows too.
  const ownResult = categories.find(({ isMember }) => isMember) ?? categories[0];
  const mainResults = categories.filter((result, index) => index === 0 || result === ownResult);
  const noticeReason = reasons.find(({ kind }) => kind === 'NOTICE');
  return (
    <Card title={t('eligibility.title')} role="group" aria-label={t('eligibility.title')}>
      <StyledText variant="amount">{t(`eligibility.summary.${eligibilityStatus}`)}</StyledText>
      {noticeReason ? <StyledText>{t(`eligibility.cause.${noticeReason.cause}`)}</StyledText> : null}
      {(showsAllCategories ? categories : mainResults).map((result) => (
        <CategoryResult
          key={`${result.category.id} ${result === ownResult}`}
          result={result}
          isInitiallyOpen={result === ownResult}
        />
      ))}
      {categories.length > mainResults.length && (
        <ActionButton
          variant="text"
          aria-expanded={showsAllCategories}
          label={t(showsAllCategories ? 'eligibility.hideOthers' : 'eligibility.showOthers')}
          onPress={() => setShowsAllCategories(!showsAllCategories)}
        />
      )}
      {categories.length > 0 && (
        <>
          <StyledText variant="caption">{t('eligibility.disclaimer')}</StyledText>
          <ActionButton variant="outline" label={t('eligibility.editProfile')} onPress={openProfile} />
        </>
      )}
    </Card>
  );
}
