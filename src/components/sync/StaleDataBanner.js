import { useClockStore, useNoticeStore, useSyncStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatSourceName } from '../../i18n/sourceText';
import { isIngestionStale, listStaleSources } from '../../stores/freshness';
import Banner from '../common/Banner';

export default function StaleDataBanner() {
  const { t } = useI18n();
  const meta = useNoticeStore((state) => state.meta);
  const now = useClockStore((state) => state.now);
  // After a day away the stored meta is old, and the running sync is about to replace it. Until then it is judged
  // as of its download, so that the banner does not flash at each launch.
  const referenceTime = useSyncStore((state) => (state.isSyncing && !state.failure ? state.lastSuccessAt : now));
  if (!meta || referenceTime === null) return null;
  if (isIngestionStale(meta, referenceTime)) return <Banner icon="time-outline" message={t('sync.stale')} />;

  const sources = listStaleSources(meta, referenceTime).map((source) => formatSourceName(t, source));
  if (sources.length === 0) return null;
  return <Banner icon="time-outline" message={t('sync.staleSources', { sources: sources.join(', ') })} />;
}
