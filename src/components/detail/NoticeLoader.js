import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useNoticeStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import LoadingPanel from '../common/LoadingPanel';
import StatePanel from '../common/StatePanel';

/** Fetches a notice that is not in the cache. The screen replaces this component when the notice arrives. */
export default function NoticeLoader({ noticeId }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const fetchNotice = useNoticeStore((state) => state.fetchNotice);
  const isCacheLoading = useNoticeStore((state) => state.isCacheLoading);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!isCacheLoading && result === null) fetchNotice(noticeId).then(setResult);
  }, [fetchNotice, isCacheLoading, noticeId, result]);

  if (result === null) return <LoadingPanel message={t('common.loading')} />;
  if (result === 'NOT_FOUND') {
    return (
      <StatePanel
        icon="document-outline"
        title={t('detail.notFound')}
        message={t('detail.notFoundHint')}
        actionLabel={t('bookmarks.browse')}
        onAction={() => navigation.popTo('Tabs', { screen: 'Browse' })}
      />
    );
  }
  return (
    <StatePanel
      icon="cloud-offline-outline"
      title={t('detail.loadFailed')}
      message={t('detail.loadFailedHint')}
      actionLabel={t('common.retry')}
      onAction={() => setResult(null)}
    />
  );
}
