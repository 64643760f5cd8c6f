import { StyleSheet } from 'react-native';
import useEligibility from '../../hooks/useEligibility';
import useI18n from '../../hooks/useI18n';
import { colors, sizes, spacing } from '../../theme';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';
import WrapRow from '../common/WrapRow';
import EligibilityStatusBadge from './EligibilityStatusBadge';

/** One row for the fact card, with its own top rule: the result, the user's category and rank. */
export default function EligibilitySummary({ notice, onPress }) {
  const { t, locale } = useI18n();
  const result = useEligibility(notice);
  if (!result || notice.withdrawn) return null;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <WrapRow style={styles.result}>
        <EligibilityStatusBadge eligibilityStatus={result.eligibilityStatus} />
        <StyledText variant="label">{result.categories[0]?.category.label[locale]}</StyledText>
      </WrapRow>
      <StyledText variant="label" color={colors.primary}>
        {t('eligibility.showReasons')}
      </StyledText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  result: { flex: 1 },
});
