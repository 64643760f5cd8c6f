import { useState, useSyncExternalStore } from 'react';
import { useServices } from '../../hooks/stores';

function appendNewMarkers(mountedMarkers, markers) {
  const markersByKey = new Map(markers.map((marker) => [marker.key, marker]));
  const keys = new Set([...mountedMarkers, ...markers].map(({ key }) => key));
  return [...keys].flatMap((key) => markersByKey.get(key) ?? []);
}

/**
 * Returns the memoised `markers`, each with a `key`, in the order in which they were mounted, and defers changes
 * while the app is in the background. react-native-maps on Android overwrites instead of inserting, and does not track
 * a marker added while the activity is paused. Either leaves markers that can no longer be removed.
 */
export default function useAppendOnlyMarkers(markers) {
  const { appState } = useServices();
  const isActive = useSyncExternalStore(appState.subscribe, appState.isActive);
  const [{ sourceMarkers, mountedMarkers }, setState] = useState({ sourceMarkers: null, mountedMarkers: [] });
  if (isActive && sourceMarkers !== markers) {
    setState({ sourceMarkers: markers, mountedMarkers: appendNewMarkers(mountedMarkers, markers) });
  }
  return mountedMarkers;
}
