import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClockStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { COUNTRY_BOUNDS, getCenter, scaleBounds } from './geometry';
import MapControls from './MapControls';
import { describeMarker, formatCount } from './mapText';
import { createMarkerIndex } from './markerIndex';
import PinListSheet from './PinListSheet';
import PinSheet from './PinSheet';
import PlatformMap from './PlatformMap';

// Below 1, because a map zooms out for bounds that exceed its view by a pixel.
const SAME_ZOOM_FACTOR = 0.98;

/** The map with its markers, controls and sheets. `area` is the result of `useMapArea`. */
export default function NoticeMap({ notices, area, userPosition, onLocate, onLoadError }) {
  const i18n = useI18n();
  const today = useClockStore((state) => state.today);
  const { bounds, homeBounds, viewport, updateViewport } = area;
  const [camera, setCamera] = useState({ bounds, homeBounds });
  if (camera.homeBounds !== homeBounds) setCamera({ bounds: homeBounds, homeBounds });
  const moveCamera = (targetBounds) => setCamera({ bounds: { ...targetBounds }, homeBounds });

  // Selections hold ids, so that an open sheet shows the dates of the latest sync.
  const [selectedPinId, setSelectedPinId] = useState(null);
  const [clusterNoticeIds, setClusterNoticeIds] = useState(null);
  const clearSelection = useCallback(() => setSelectedPinId(null), []);
  const markerIndex = useMemo(() => createMarkerIndex(notices), [notices]);
  const selectedPin = useMemo(() => selectedPinId && markerIndex.findPin(selectedPinId), [markerIndex, selectedPinId]);
  if (selectedPinId && !selectedPin) setSelectedPinId(null);
  const clusterNotices = clusterNoticeIds && notices.filter(({ id }) => clusterNoticeIds.has(id));
  const markers = viewport
    ? markerIndex.listMarkers(viewport).map((marker) => describeMarker(i18n, marker, today))
    : [];

  function handleMarkerPress(marker) {
    setSelectedPinId(marker.pin?.id ?? null);
    if (marker.pin) {
      // The sheet would cover a pin in the lower half.
      if (marker.lat < getCenter(bounds).lat) moveCamera(scaleBounds(bounds, SAME_ZOOM_FACTOR, marker));
      return;
    }
    const expansionBounds = markerIndex.getExpansionBounds(marker, viewport);
    if (expansionBounds) moveCamera(expansionBounds);
    else setClusterNoticeIds(new Set(markerIndex.listPins(marker).map(({ notice }) => notice.id)));
  }

  // The controls come first, so that keyboards and screen readers reach the list before the markers.
  return (
    <View style={styles.container}>
      <MapControls
        notices={notices}
        bounds={bounds}
        isSheetOpen={Boolean(selectedPin)}
        onLocate={onLocate}
        onShowAll={() => moveCamera(COUNTRY_BOUNDS)}
      />
      <PlatformMap
        cameraBounds={camera.bounds}
        viewport={viewport}
        markers={markers}
        selectedPinId={selectedPinId}
        userPosition={userPosition}
        onViewportChange={updateViewport}
        onMarkerPress={handleMarkerPress}
        onMapPress={clearSelection}
        onLoadError={onLoadError}
      />
      {selectedPin && <PinSheet key={selectedPin.id} pin={selectedPin} onClose={clearSelection} />}
      {clusterNotices && (
        <PinListSheet
          title={formatCount(i18n.t, 'map.clusterTitle', clusterNotices.length)}
          hint={i18n.t('map.approximateHint')}
          notices={clusterNotices}
          onClose={() => setClusterNoticeIds(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
