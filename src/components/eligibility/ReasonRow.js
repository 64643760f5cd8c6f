import { AMOUNT_KINDS, formatKrw } from '@munpae/domain';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, staticPosition, tones } from '../../theme';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';
import DocumentPageLink from '../detail/DocumentPageLink';
import { formatExplanation, formatReasonValue, formatRuleLabel, formatRuleLimit } from './ruleText';

const EXPLANATION_STYLES = {
  FAIL: { icon: 'close-circle', color: tones.danger.text },
  REVIEW: { icon: 'help-circle', color: tones.caution.text },
};

/** Says what the cited page prints, where the user's limit is computed from that. */
function formatCitedValue({ t, locale }, { documentLimitKrw, documentPercent }) {
  if (documentLimitKrw) return t('eligibility.raisedLimit', { amount: formatKrw(documentLimitKrw, locale) });
  return documentPercent && t('eligibility.computedLimit', { percent: documentPercent });
}

/** One rule: the user's value, the limit, and why it is unmet or uncertain. An amount also gets a bar. */
export default function ReasonRow({ reason, textContext }) {
  const { kind, outcome, value, limit, waiver } = reason;
  const isAmount = AMOUNT_KINDS.includes(kind) && !waiver;
  const explanation = formatExplanation(textContext, reason);
  const citedValue = formatCitedValue(textContext, reason);
  return (
    <View style={styles.reason}>
      {/* Separate texts wrap as units, so that no line ends inside an amount. */}
      <View accessible style={styles.row}>
        <StyledText style={styles.label}>{formatRuleLabel(textContext, reason)}</StyledText>
        <StyledText variant="bodyStrong" style={styles.value}>
          {formatReasonValue(textContext, reason)}
        </StyledText>
        {isAmount && <StyledText style={styles.value}>{`/ ${formatRuleLimit(textContext, reason)}`}</StyledText>}
      </View>
      {isAmount && value !== null && limit > 0 && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.fill, styles[outcome], { width: `${Math.min(value / limit, 1) * 100}%` }]} />
        </View>
      )}
      {explanation ? <IconRow {...EXPLANATION_STYLES[outcome]} text={explanation} /> : null}
      {citedValue ? <StyledText variant="caption">{citedValue}</StyledText> : null}
      {reason.documentPage ? (
        <DocumentPageLink notice={textContext.notice} page={reason.documentPage} style={styles.pageLink} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { ...staticPosition, gap: spacing.xs },
  row: { ...staticPosition, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.xs },
  label: { flexGrow: 1, flexShrink: 1, marginRight: spacing.sm },
  value: { flexShrink: 1, textAlign: 'right' },
  track: { ...staticPosition, borderRadius: radius.pill, backgroundColor: colors.primaryTint },
  fill: { ...staticPosition, height: sizes.dot, borderRadius: radius.pill },
  PASS: { backgroundColor: colors.primary },
  REVIEW: { backgroundColor: colors.accent },
  FAIL: { backgroundColor: colors.danger },
  pageLink: { alignSelf: 'flex-end' },
});
