import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView from 'react-native-maps';
import { sizes } from '../../theme';
import { createBounds, getCenter } from './geometry';
import { TILE_SIZE } from './markerIndex';
import NativeMarker from './NativeMarker';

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
 * and reports `{ bounds, zoom }` to `onViewportChange` after every move.
 */
export default function PlatformMap(props) {
  const { cameraBounds, markers, selectedPinId, userPosition, onViewportChange, onMarkerPress, onMapPress } = props;
  const width = Math.min(useWindowDimensions().width, sizes.column);
  const mapRef = useRef(null);
  const [initialRegion] = useState(() => toRegion(cameraBounds));
  const [isReady, setIsReady] = useState(false);

  // A map that is not ready ignores camera moves.
  useEffect(() => {
    if (isReady) mapRef.current.animateToRegion(toRegion(cameraBounds));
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
      onRegionChangeComplete={(region) => region.longitudeDelta > 0 && reportRegion(region)}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onMapPress()}
      style={styles.map}
    >
      {markers.map((marker) => {
        const isSelected = marker.id === selectedPinId;
        const key = [marker.id, marker.label, isSelected].join();
        return <NativeMarker key={key} marker={marker} isSelected={isSelected} onPress={onMarkerPress} />;
      })}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
