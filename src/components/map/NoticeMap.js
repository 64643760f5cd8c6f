import { useCallback, useMemo, useState } from 'react';
import { useClockStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { getCenter, scaleBounds } from './geometry';
import MapControls from './MapControls';
import { describeMarker } from './mapText';
import { createMarkerIndex } from './markerIndex';
import PinSheet from './PinSheet';
import PlatformMap from './PlatformMap';

// Below 1, because a map zooms out for bounds that exceed its view by a pixel.
const SAME_ZOOM_FACTOR = 0.98;
// The selected pin's minimum distance above the centre, as a fraction of the height. Its sheet can cover the lower half.
const SELECTED_PIN_OFFSET = 0.15;

function findPin(points, { pointId, noticeId }) {
  const sitesByNotice = points.find(({ id }) => id === pointId)?.sitesByNotice ?? [];
  const [notice, sites] = [...sitesByNotice].find(([{ id }]) => id === noticeId) ?? [];
  return notice ? { notice, sites } : null;
}

/** The map with its markers, controls and pin sheet. `results` is from `useMapResults` and `area` from `useMapArea`. */
export default function NoticeMap({ results, area, location, onLocate, onShowAll, onOpenList, onLoadError }) {
  const i18n = useI18n();
  const today = useClockStore((state) => state.today);
  const { points, filters } = results;
  const { bounds, viewport, cameraBounds, moveCamera } = area;
  // A remounted map resumes at the last area instead of repeating the last camera move.
  const [initialArea] = useState(area);

  // The selection holds ids, so that the sheet shows the dates of the latest sync.
  const [selection, setSelection] = useState(null);
  const clearSelection = useCallback(() => setSelection(null), []);
  const selectedPin = selection && findPin(points, selection);
  if (selection && !selectedPin) setSelection(null);

  const markerIndex = useMemo(() => createMarkerIndex(points), [points]);
  const markers = useMemo(
    () => (viewport ? markerIndex.listMarkers(viewport).map((marker) => describeMarker(i18n, marker, today)) : []),
    [i18n, markerIndex, today, viewport],
  );

  function handleMarkerPress(marker) {
    const pointIds = marker.points.map(({ id }) => id);
    location.cancelCentering();
    setSelection(marker.notice && { markerId: marker.id, pointId: pointIds[0], noticeId: marker.notice.id });
    if (marker.notice) {
      const center = { lat: marker.lat - (bounds.north - bounds.south) * SELECTED_PIN_OFFSET, lng: marker.lng };
      if (center.lat < getCenter(bounds).lat) moveCamera(scaleBounds(bounds, SAME_ZOOM_FACTOR, center));
      return;
    }
    const expansionBounds = markerIndex.getExpansionBounds(marker, viewport);
    if (expansionBounds) moveCamera(expansionBounds);
    else onOpenList({ kind: 'CLUSTER', pointIds });
  }

  return (
    <>
      {/* The controls come first, so that keyboards and screen readers reach the list before the markers. */}
      <MapControls
        results={results}
        location={location}
        isSheetOpen={selectedPin !== null}
        onLocate={onLocate}
        onShowAll={onShowAll}
        onOpenList={onOpenList}
      />
      <PlatformMap
        cameraBounds={cameraBounds === initialArea.cameraBounds ? initialArea.bounds : cameraBounds}
        viewport={viewport}
        markers={markers}
        selectedMarkerId={selection?.markerId}
        userPosition={location.position}
        onViewportChange={area.updateViewport}
        onUserInput={location.cancelCentering}
        onMarkerPress={handleMarkerPress}
        onMapPress={clearSelection}
        onLoadError={onLoadError}
      />
      {selectedPin && <PinSheet key={selection.markerId} {...selectedPin} filters={filters} onClose={clearSelection} />}
    </>
  );
}
