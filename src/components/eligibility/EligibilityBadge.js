import { isClosed } from '@munpae/domain';
import { useClockStore } from '../../hooks/stores';
import useEligibilityStatus from '../../hooks/useEligibilityStatus';
import EligibilityStatusBadge from './EligibilityStatusBadge';

/** A card's result of "Can I apply?". It needs a profile, and a notice that can still be applied to. */
export default function EligibilityBadge({ notice }) {
  const getEligibilityStatus = useEligibilityStatus();
  const hasClosed = useClockStore(({ today }) => isClosed(notice, today));
  if (!getEligibilityStatus || hasClosed || notice.withdrawn) return null;
  return <EligibilityStatusBadge eligibilityStatus={getEligibilityStatus(notice)} />;
}
