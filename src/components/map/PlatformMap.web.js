import { useEffect, useState } from 'react';
import useI18n from '../../hooks/useI18n';
import LoadingPanel from '../common/LoadingPanel';

/** Downloads Leaflet and the outlines on first use. React.lazy would cache a failed download, so it could not be retried. */
export default function PlatformMap({ onLoadError, ...mapProps }) {
  const { t } = useI18n();
  const [mapModule, setMapModule] = useState(null);
  useEffect(() => {
    import('./leaflet/LeafletMap').then(setMapModule, onLoadError);
  }, [onLoadError]);
  return mapModule ? <mapModule.default {...mapProps} /> : <LoadingPanel message={t('map.loading')} />;
}
