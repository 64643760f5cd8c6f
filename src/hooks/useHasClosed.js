import { hasDeadlinePassed } from '@munpae/domain';
import { useClockStore } from './stores';

/** Whether a notice takes no more applications: it is withdrawn, or its final closing time has passed. */
export default function useHasClosed({ withdrawn, isPostponed, applyEnd, applyEndTime }) {
  const hasPassed = useClockStore(({ now }) => hasDeadlinePassed({ date: applyEnd, time: applyEndTime }, now));
  return withdrawn || (hasPassed && !isPostponed);
}
