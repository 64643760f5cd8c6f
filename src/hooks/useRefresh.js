import { useCallback, useState } from 'react';
import { showToast } from '../feedback/toast';
import { useStores } from './stores';
import useI18n from './useI18n';

/** Runs a sync that the user asked for, and reports its result. */
export default function useRefresh() {
  const { t } = useI18n();
  const { sync } = useStores();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshNotices = useCallback(async () => {
    setIsRefreshing(true);
    const result = await sync.getState().syncNow();
    setIsRefreshing(false);
    showToast({ message: t(`refresh.${result === 'FAILED' && sync.getState().isOffline ? 'OFFLINE' : result}`) });
  }, [sync, t]);
  return { isRefreshing, refreshNotices };
}
