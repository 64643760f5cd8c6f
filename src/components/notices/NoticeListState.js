import { useSyncStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useIsListLoading from '../../hooks/useIsListLoading';
import useRefresh from '../../hooks/useRefresh';
import LoadingPanel from '../common/LoadingPanel';
import StatePanel from '../common/StatePanel';

/** Stands in for a list while the device has no notices: loading, a failed first sync, or an empty server. */
export default function NoticeListState() {
  const { t } = useI18n();
  const { isRefreshing, refreshNotices } = useRefresh();
  const isLoading = useIsListLoading();
  const failure = useSyncStore((state) => state.failure);
  if (isLoading) return <LoadingPanel message={t('notice.loadingList')} />;
  const failureHint = t(failure === 'OFFLINE' ? 'notice.listFailedHint' : 'browse.retryLaterHint');
  return (
    <StatePanel
      icon={failure ? 'cloud-offline-outline' : 'calendar-clear-outline'}
      title={t(failure ? 'notice.listFailed' : 'notice.listEmpty')}
      message={failure ? failureHint : t('notice.listEmptyHint')}
      actionLabel={t('common.retry')}
      onAction={refreshNotices}
      isBusy={isRefreshing}
    />
  );
}
