import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import MarkerSymbol from './MarkerSymbol';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DRAW_DURATION_MS = 500;

/** Android redraws a tracked marker continuously, so this one is drawn once: give it a new key when its content changes. */
export default function NativeMarker({ marker, isSelected, onPress }) {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDrawn(true), DRAW_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  // No zIndex: React Native mounts children in zIndex order, which would defeat useAppendOnlyMarkers.
  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!isDrawn}
      onPress={() => onPress(marker)}
    >
      {/* TalkBack reads the marker's label, and VoiceOver that of its view. */}
      <View accessible role="button" aria-label={marker.label} collapsable={false}>
        <MarkerSymbol status={marker.status} noticeCount={marker.noticeCount} isSelected={isSelected} />
      </View>
    </Marker>
  );
}
