import useEligibility from '../../hooks/useEligibility';
import useHasClosed from '../../hooks/useHasClosed';
import EligibilityStatusBadge from './EligibilityStatusBadge';

/** A card's result of "Can I apply?". It needs a profile, and a notice that can still be applied to. */
export default function EligibilityBadge({ notice }) {
  const result = useEligibility(notice);
  const hasClosed = useHasClosed(notice);
  return result && !hasClosed ? <EligibilityStatusBadge eligibilityStatus={result.eligibilityStatus} /> : null;
}
