import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import Badge from '../common/Badge';

const STATUS_TONES = { LIKELY_ELIGIBLE: tones.positive, NEEDS_REVIEW: tones.caution, LIKELY_INELIGIBLE: tones.danger };

/** With `hasClosed`, the label speaks of the conditions and not of applying. */
export default function EligibilityStatusBadge({ eligibilityStatus, hasClosed }) {
  const { t } = useI18n();
  const label = t(`eligibility.${hasClosed ? 'closedStatus' : 'status'}.${eligibilityStatus}`);
  return <Badge label={label} tone={hasClosed ? tones.muted : STATUS_TONES[eligibilityStatus]} />;
}
