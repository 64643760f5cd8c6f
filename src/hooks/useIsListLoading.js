import { useNoticeStore, useSyncStore } from './stores';

/** Whether the cache or a sync may still deliver the first notices. */
export default function useIsListLoading() {
  const isCacheLoading = useNoticeStore((state) => state.isCacheLoading);
  const isSyncPending = useSyncStore((state) => !state.failure && (state.isSyncing || state.lastSuccessAt === null));
  return isCacheLoading || isSyncPending;
}
