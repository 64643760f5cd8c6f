import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices, useStores, useSyncStore } from '../../hooks/stores';
import { COUNTRY_BOUNDS } from './geometry';
import MapFallback from './MapFallback';
import MapUnavailablePanel from './MapUnavailablePanel';
import NoticeMap from './NoticeMap';
import PinListSheet from './PinListSheet';
import useMapResults from './useMapResults';

/** The map, or the pin list that replaces it, under the open list sheet. The sheet persists across both. */
export default function MapResults({ notices, filters, area, location, onLocate }) {
  const { config } = useServices();
  const { sync } = useStores();
  const isOffline = useSyncStore((state) => state.isOffline);
  const results = useMapResults(notices, filters, area.bounds);
  const [list, setList] = useState(null);
  const closeList = useCallback(() => setList(null), []);
  const [hasLoadError, setHasLoadError] = useState(false);
  const handleLoadError = useCallback(() => setHasLoadError(true), []);
  const hasMap = config.hasNativeMap && !isOffline && !hasLoadError;

  useEffect(
    () => sync.subscribe((state, previous) => previous.isOffline && !state.isOffline && setHasLoadError(false)),
    [sync],
  );

  function showCountry() {
    closeList();
    location.cancelCentering();
    area.moveCamera(COUNTRY_BOUNDS);
  }
  const handleShowAll = hasMap && results.points.length > 0 ? showCountry : undefined;

  return (
    <View style={styles.container}>
      {/* Never flattened: aria-hidden would otherwise reparent the native map each time that a list opens. */}
      <View collapsable={false} aria-hidden={list !== null} inert={list !== null} style={styles.container}>
        {hasMap ? (
          <NoticeMap
            results={results}
            area={area}
            location={location}
            onLocate={onLocate}
            onShowAll={handleShowAll}
            onOpenList={setList}
            onLoadError={handleLoadError}
          />
        ) : (
          <MapFallback results={results} onOpenList={setList}>
            <MapUnavailablePanel location={location} onRetry={() => setHasLoadError(false)} />
          </MapFallback>
        )}
      </View>
      {list && (
        <PinListSheet
          list={list}
          results={results}
          onOpenList={setList}
          onShowAll={handleShowAll}
          onClose={closeList}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
