import { formatInstant } from '@munpae/domain';
import { useClockStore, useNoticeStore, useSyncStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import Banner from '../common/Banner';

export default function OfflineBanner() {
  const { t, locale } = useI18n();
  const today = useClockStore((state) => state.today);
  const isOffline = useSyncStore((state) => state.isOffline);
  const lastSuccessAt = useSyncStore((state) => state.lastSuccessAt);
  const hasNotices = useNoticeStore((state) => state.noticesById.size > 0);
  if (!isOffline) return null;
  const message =
    hasNotices && lastSuccessAt !== null
      ? t('sync.offlineWithData', { time: formatInstant(lastSuccessAt, locale, today) })
      : t('sync.offline');
  return <Banner icon="cloud-offline-outline" message={message} />;
}
