import { useEffect } from 'react';
import { useStores } from './stores';

/** Requests the lists that a sync omitted from `notice`. The store then replaces the notice with the whole one. */
export default function useWholeNotice(notice) {
  const { notices } = useStores();
  const abridgedId = notice?.isAbridged ? notice.id : null;
  useEffect(() => {
    if (abridgedId) notices.getState().fetchNotice(abridgedId);
  }, [notices, abridgedId]);
}
