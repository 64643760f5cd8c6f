import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const Marker = (props) => <View testID="map-marker" {...props} />;

/** Like the native view, reports the new region after a camera move. */
export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => props.onRegionChangeComplete(region) }));
  return <View testID="native-map" {...props} />;
}
