import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView from 'react-native-maps';
import { sizes } from '../../theme';
import { createBounds, getCenter } from './geometry';
import { TILE_SIZE } from './markerIndex';
import NativeMarker from './NativeMarker';
import useAppendOnlyMarkers from './useAppendOnlyMarkers';

function toRegion(bounds) {
  const { lat, lng } = getCenter(bounds);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

/**
 * Apple Maps on iOS and Google Maps on Android. The map moves whenever `cameraBounds` is a new object,
 * and reports `{ bounds, zoom }` to `onViewportChange` after every move. It calls `onUserInput` when the user touches it.
 */
export default function PlatformMap(props) {
  const { cameraBounds, viewport, markers, selectedMarkerId, userPosition } = props;
  const { onViewportChange, onUserInput, onMarkerPress, onMapPress } = props;
  const width = Math.min(useWindowDimensions().width, sizes.column);
  const mapRef = useRef(null);
  const appliedBoundsRef = useRef(null);
  const [initialRegion, setInitialRegion] = useState(() => toRegion(cameraBounds));
  const [isReady, setIsReady] = useState(false);
  const keyedMarkers = useMemo(
    () =>
      markers.map((marker) => ({ ...marker, key: [marker.id, marker.label, marker.id === selectedMarkerId].join() })),
    [markers, selectedMarkerId],
  );
  const mountedMarkers = useAppendOnlyMarkers(keyedMarkers);

  // Android's map ignores removals while its screen is hidden, so it is created again on return.
  const isMounted = useIsFocused() || Platform.OS !== 'android';
  if (isReady && !isMounted) {
    setIsReady(false);
    setInitialRegion(toRegion(viewport?.bounds ?? cameraBounds));
  }

  // A map that is not ready ignores camera moves.
  useEffect(() => {
    if (!isReady || appliedBoundsRef.current === cameraBounds) return;
    appliedBoundsRef.current = cameraBounds;
    mapRef.current.animateToRegion(toRegion(cameraBounds));
  }, [cameraBounds, isReady]);

  const reportRegion = ({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
    onViewportChange({
      bounds: createBounds({ lat: latitude, lng: longitude }, latitudeDelta, longitudeDelta),
      zoom: Math.log2((360 * width) / (TILE_SIZE * longitudeDelta)),
    });

  function handleMapReady() {
    reportRegion(initialRegion);
    setIsReady(true);
  }

  if (!isMounted) return null;
  return (
    <MapView
      ref={mapRef}
      initialRegion={initialRegion}
      userInterfaceStyle="light"
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={handleMapReady}
      onTouchStart={onUserInput}
      onRegionChangeStart={(_region, details) => details?.isGesture && onUserInput()}
      onRegionChangeComplete={(region) => region.longitudeDelta > 0 && reportRegion(region)}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onMapPress()}
      style={styles.map}
    >
      {mountedMarkers.map((marker) => (
        <NativeMarker
          key={marker.key}
          marker={marker}
          isSelected={marker.id === selectedMarkerId}
          onPress={onMarkerPress}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
