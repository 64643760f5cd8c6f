import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import LoadingPanel from '../common/LoadingPanel';

/** Downloads Leaflet and the outlines on first use. React.lazy would cache a failed download, so it could not be retried. */
export default function PlatformMap({ onLoadError, ...mapProps }) {
  const { t } = useI18n();
  const { logger } = useServices();
  const [mapModule, setMapModule] = useState(null);
  useEffect(() => {
    import('./leaflet/LeafletMap').then(setMapModule, (error) => {
      logger.logError('Loading the map script failed', error);
      onLoadError();
    });
  }, [logger, onLoadError]);
  return mapModule ? <mapModule.default {...mapProps} /> : <LoadingPanel message={t('map.loading')} />;
}
