import { formatInstant } from '@munpae/domain';
import { useClockStore, useNoticeStore, useSyncStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import Banner from '../common/Banner';

export default function SyncFailureBanner() {
  const { t, locale } = useI18n();
  const today = useClockStore((state) => state.today);
  const failure = useSyncStore((state) => state.failure);
  const lastSuccessAt = useSyncStore((state) => state.lastSuccessAt);
  const hasNotices = useNoticeStore((state) => state.noticesById.size > 0);
  if (!failure) return null;
  const message =
    hasNotices && lastSuccessAt !== null
      ? t(`sync.failureWithData.${failure}`, { time: formatInstant(lastSuccessAt, locale, today) })
      : t(`sync.failure.${failure}`);
  return <Banner icon={failure === 'OFFLINE' ? 'cloud-offline-outline' : 'alert-circle-outline'} message={message} />;
}
