import { useCallback, useEffect, useState } from 'react';
import { useServices, useStores, useSyncStore } from '../../hooks/stores';
import useFilteredNotices from '../../hooks/useFilteredNotices';
import useHasNotices from '../../hooks/useHasNotices';
import useI18n from '../../hooks/useI18n';
import useRefresh from '../../hooks/useRefresh';
import ScrollPanel from '../common/ScrollPanel';
import StatePanel from '../common/StatePanel';
import NoMatchesPanel from '../notices/NoMatchesPanel';
import NoticeListState from '../notices/NoticeListState';
import MapFallback from './MapFallback';
import NoticeMap from './NoticeMap';
import useMapArea from './useMapArea';

/** Chooses between the map, the pin list that replaces it, and the empty states. The area outlasts all three. */
export default function MapContent({ userPosition, onLocate }) {
  const { t } = useI18n();
  const { config } = useServices();
  const { sync } = useStores();
  const hasNotices = useHasNotices();
  const notices = useFilteredNotices();
  const area = useMapArea(userPosition);
  const isOffline = useSyncStore((state) => state.isOffline);
  const { isRefreshing, refreshNotices } = useRefresh();
  const [hasLoadError, setHasLoadError] = useState(false);
  const handleLoadError = useCallback(() => setHasLoadError(true), []);

  useEffect(
    () => sync.subscribe((state, previous) => previous.isOffline && !state.isOffline && setHasLoadError(false)),
    [sync],
  );

  function handleRetry() {
    setHasLoadError(false);
    if (isOffline) refreshNotices();
  }

  if (notices.length === 0) return <ScrollPanel>{hasNotices ? <NoMatchesPanel /> : <NoticeListState />}</ScrollPanel>;
  if (config.hasNativeMap && !isOffline && !hasLoadError) {
    return (
      <NoticeMap
        notices={notices}
        area={area}
        userPosition={userPosition}
        onLocate={onLocate}
        onLoadError={handleLoadError}
      />
    );
  }
  return (
    <MapFallback notices={notices} bounds={area.bounds}>
      {config.hasNativeMap ? (
        <StatePanel
          icon="cloud-offline-outline"
          title={t('map.offline')}
          actionLabel={t('common.retry')}
          onAction={handleRetry}
          isBusy={isRefreshing}
        />
      ) : (
        <StatePanel
          icon="map-outline"
          title={t('map.unavailable')}
          message={t(userPosition ? 'map.nearbyAreaHint' : 'map.capitalAreaHint')}
        />
      )}
    </MapFallback>
  );
}
