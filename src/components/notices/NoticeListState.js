import { useNoticeStore, useSyncStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useRefresh from '../../hooks/useRefresh';
import LoadingPanel from '../common/LoadingPanel';
import StatePanel from '../common/StatePanel';

/** Stands in for a list while the device has no notices: loading, a failed first sync, or an empty server. */
export default function NoticeListState() {
  const { t } = useI18n();
  const { isRefreshing, refreshNotices } = useRefresh();
  const isCacheLoading = useNoticeStore((state) => state.isCacheLoading);
  const isOffline = useSyncStore((state) => state.isOffline);
  const isPending = useSyncStore((state) => state.isSyncing || state.lastSuccessAt === null);
  if (isCacheLoading || (isPending && !isOffline)) return <LoadingPanel message={t('notice.loadingList')} />;
  return (
    <StatePanel
      icon={isOffline ? 'cloud-offline-outline' : 'calendar-clear-outline'}
      title={t(isOffline ? 'notice.listFailed' : 'notice.listEmpty')}
      message={t(isOffline ? 'notice.listFailedHint' : 'notice.listEmptyHint')}
      actionLabel={t('common.retry')}
      onAction={refreshNotices}
      isBusy={isRefreshing}
    />
  );
}
