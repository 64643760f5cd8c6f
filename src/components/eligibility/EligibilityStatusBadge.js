import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import Badge from '../common/Badge';

const STATUS_TONES = { LIKELY_ELIGIBLE: tones.positive, NEEDS_REVIEW: tones.caution, LIKELY_INELIGIBLE: tones.danger };

export default function EligibilityStatusBadge({ eligibilityStatus }) {
  const { t } = useI18n();
  return <Badge label={t(`eligibility.status.${eligibilityStatus}`)} tone={STATUS_TONES[eligibilityStatus]} />;
}
