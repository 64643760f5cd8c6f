import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import useEligibilityEvaluator from '../../hooks/useEligibilityEvaluator';
import useHasClosed from '../../hooks/useHasClosed';
import useI18n from '../../hooks/useI18n';
import { spacing } from '../../theme';
import BulletList from '../common/BulletList';
import Card from '../common/Card';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';
import TextLink from '../common/TextLink';
import WrapRow from '../common/WrapRow';
import EligibilityResult from './EligibilityResult';
import EligibilityStatusBadge from './EligibilityStatusBadge';
import { formatRuleSource } from './ruleText';
import StandardLimits from './StandardLimits';

const COLLAPSED_LINE_COUNT = 2;

/** The one eligibility card: the notice's groups and own lines, the user's result and rank, and the limits. */
function EligibilitySection({ notice, onAnswerSave }) {
  const i18n = useI18n();
  const { t } = i18n;
  const navigation = useNavigation();
  const { profile, getRules, getResult } = useEligibilityEvaluator();
  const hasClosed = useHasClosed(notice);
  const [isExpanded, setIsExpanded] = useState(false);
  const noticeRules = getRules(notice);
  const hasRules = noticeRules?.categories.length > 0;
  const result = profile && !notice.withdrawn ? getResult(notice) : null;
  const groups = notice.applicantGroups.map((group) => t(`group.${group}`, group)).join(', ');
  const hasPresumedGroups = !noticeRules?.hasListedGroups;
  const lines = hasRules && !isExpanded ? notice.eligibility.slice(0, COLLAPSED_LINE_COUNT) : notice.eligibility;

  return (
    <Card
      role="group"
      aria-label={t('eligibility.title')}
      title={t('eligibility.title')}
      accessory={
        result && <EligibilityStatusBadge eligibilityStatus={result.eligibilityStatus} hasClosed={hasClosed} />
      }
    >
      {groups && (!result?.ownResult || isExpanded) ? (
        <IconRow
          icon="people-outline"
          variant="label"
          text={hasPresumedGroups ? t('eligibility.usualGroups', { groups }) : groups}
        />
      ) : null}
      {lines.length > 0 && <BulletList lines={lines} />}
      {(result || !hasRules) && <EligibilityResult notice={notice} hasClosed={hasClosed} onAnswerSave={onAnswerSave} />}
      {hasRules && (
        <>
          {(isExpanded || !result) && <StandardLimits notice={notice} isExpanded={isExpanded} hasClosed={hasClosed} />}
          <StyledText variant="caption">{formatRuleSource(i18n, noticeRules)}</StyledText>
          <WrapRow style={styles.links}>
            <TextLink
              aria-expanded={isExpanded}
              label={t(isExpanded ? 'eligibility.collapse' : 'eligibility.expand')}
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
            <TextLink
              label={t(profile ? 'eligibility.editProfile' : 'eligibility.createProfile')}
              onPress={() => navigation.navigate('Profile')}
            />
          </WrapRow>
        </>
      )}
    </Card>
  );
}

export default memo(EligibilitySection);

const styles = StyleSheet.create({
  links: { justifyContent: 'space-between', rowGap: spacing.lg },
});
