import { StyleSheet } from 'react-native';
import useEligibilityEvaluator from '../../hooks/useEligibilityEvaluator';
import useHasClosed from '../../hooks/useHasClosed';
import useI18n from '../../hooks/useI18n';
import { joinTexts } from '../../i18n/noticeText';
import { colors, sizes, spacing, surfaces } from '../../theme';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';
import EligibilityStatusBadge from './EligibilityStatusBadge';
import { formatRuleLabel } from './ruleText';
import { formatScoreValue } from './scoreText';

/** Returns the category and rank of an eligible user, and otherwise the rule that decides the result. */
function formatSummary(i18n, { eligibilityStatus, categories, ownResult, pendingResult, reasons }, scores) {
  if (eligibilityStatus === 'LIKELY_ELIGIBLE') {
    const [score, otherScore] = scores.filter(({ table }) => table.tiers);
    const hasOneRank = score && otherScore?.table.kind !== score.table.kind;
    return joinTexts([
      categories.length > 1 && ownResult.category.label[i18n.locale],
      hasOneRank && formatScoreValue(i18n, score),
    ]);
  }
  const outcome = eligibilityStatus === 'NEEDS_REVIEW' ? 'REVIEW' : 'FAIL';
  const reason = (pendingResult?.reasons ?? reasons).find((candidate) => candidate.outcome === outcome);
  if (reason.kind === 'NOTICE') return '';
  const label = formatRuleLabel(i18n, reason);
  return outcome === 'FAIL' ? i18n.t('eligibility.unmetRule', { label }) : label;
}

/** One row for the fact card, with its own top rule. */
export default function EligibilitySummary({ notice, onPress }) {
  const i18n = useI18n();
  const { profile, getResult, getScores } = useEligibilityEvaluator();
  const hasClosed = useHasClosed(notice);
  if (!profile || notice.withdrawn) return null;
  const result = getResult(notice);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <EligibilityStatusBadge eligibilityStatus={result.eligibilityStatus} hasClosed={hasClosed} />
      <StyledText variant="label" style={styles.summary}>
        {formatSummary(i18n, result, getScores(notice))}
      </StyledText>
      <StyledText variant="label" color={colors.primary} style={styles.action}>
        {i18n.t('eligibility.showReasons')}
      </StyledText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...surfaces.dividedRow,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    marginBottom: -spacing.sm,
  },
  action: { marginLeft: 'auto' },
  summary: { flexGrow: 1, flexShrink: 1 },
});
