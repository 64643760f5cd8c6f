import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { spacing, tones } from '../../theme';
import Icon from '../common/Icon';
import StyledText from '../common/StyledText';
import ValueRow from '../common/ValueRow';
import { formatReasonValue, formatRuleLabel, formatRuleLimit } from './ruleText';

const OUTCOME_ICONS = {
  PASS: { name: 'checkmark-circle', color: tones.positive.text },
  FAIL: { name: 'close-circle', color: tones.danger.text },
  REVIEW: { name: 'help-circle', color: tones.caution.text },
};

/** One rule: the user's value, the limit, and why the result is uncertain. */
export default function ReasonRow({ reason }) {
  const i18n = useI18n();
  const { t } = i18n;
  // "Not answered" in place of the value already explains a missing answer.
  const needsExplanation =
    reason.cause === 'MISSING_ANSWER' ? reason.value !== null || reason.alternatives : reason.cause;
  return (
    <View role="listitem" style={styles.row}>
      <View accessible role="img" aria-label={t(`eligibility.outcome.${reason.outcome}`)}>
        <Icon {...OUTCOME_ICONS[reason.outcome]} />
      </View>
      <View style={styles.text}>
        <ValueRow
          label={formatRuleLabel(i18n, reason)}
          value={formatReasonValue(i18n, reason)}
          valueVariant="bodyStrong"
        />
        <StyledText variant="detail">{t('eligibility.limitLine', { limit: formatRuleLimit(i18n, reason) })}</StyledText>
        {needsExplanation ? (
          <StyledText variant="detail" color={tones.caution.text}>
            {t(`eligibility.cause.${reason.cause}`)}
          </StyledText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
});
