import { useServices, useSyncStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useRefresh from '../../hooks/useRefresh';
import StatePanel from '../common/StatePanel';

/** Says why there is no map: the build has none, the device is offline, or the map's script failed to load. */
export default function MapUnavailablePanel({ location, onRetry }) {
  const { t } = useI18n();
  const { config } = useServices();
  const isOffline = useSyncStore((state) => state.isOffline);
  const { isRefreshing, refreshNotices } = useRefresh();

  if (!config.hasNativeMap) {
    const areaHintKey = location.homePosition ? 'map.nearbyAreaHint' : 'map.capitalAreaHint';
    const message = t(location.isLocating ? 'map.location.pending' : areaHintKey);
    return <StatePanel icon="map-outline" title={t('map.unavailable')} message={message} />;
  }
  return (
    <StatePanel
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'map.offline' : 'map.loadError')}
      actionLabel={t('common.retry')}
      onAction={isOffline ? refreshNotices : onRetry}
      isBusy={isRefreshing}
    />
  );
}
