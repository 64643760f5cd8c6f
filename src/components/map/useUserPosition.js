import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices, useSettingsStore, useStores } from '../../hooks/stores';
import { isInKorea } from './geometry';

async function readLocation(locationService, permissionStatus) {
  if (permissionStatus !== 'GRANTED') return { status: permissionStatus, position: null };
  const position = await locationService.getPosition();
  if (!position) return { status: 'UNAVAILABLE', position: null };
  return isInKorea(position) ? { status: 'LOCATED', position } : { status: 'ABROAD', position: null };
}

/**
 * Returns `{ status, position, locateUser }`. `status` is PENDING, LOCATED, ABROAD, UNAVAILABLE, DENIED or UNDETERMINED,
 * and `position` is null unless it is LOCATED. The permission prompt appears on the first visit and from `locateUser`,
 * which resolves to the new status.
 */
export default function useUserPosition() {
  const { appState, location: locationService } = useServices();
  const { settings } = useStores();
  const isSettingsLoading = useSettingsStore((state) => state.loadStatus === 'LOADING');
  const [location, setLocation] = useState({ status: 'PENDING', position: null });
  const isLocatedRef = useRef(false);
  const pendingUpdateRef = useRef(null);

  const updateLocation = useCallback(
    ({ isUserAction }) => {
      async function runUpdate() {
        const { hasRequestedLocation, updateSettings } = settings.getState();
        if (!hasRequestedLocation) updateSettings({ hasRequestedLocation: true });
        const shouldRequest = isUserAction || !hasRequestedLocation;
        const permissionStatus = await (shouldRequest
          ? locationService.requestPermission()
          : locationService.getPermissionStatus());
        // A new position moves the map, so returning to the tab keeps the previous one.
        if (permissionStatus === 'GRANTED' && isLocatedRef.current && !isUserAction) return 'LOCATED';
        const nextLocation = await readLocation(locationService, permissionStatus);
        isLocatedRef.current = nextLocation.status === 'LOCATED';
        setLocation(nextLocation);
        return nextLocation.status;
      }
      // Closing the permission prompt reactivates the app, which would start a second update.
      if (!pendingUpdateRef.current) {
        pendingUpdateRef.current = runUpdate().finally(() => {
          pendingUpdateRef.current = null;
        });
      }
      return pendingUpdateRef.current;
    },
    [locationService, settings],
  );

  useFocusEffect(
    useCallback(() => {
      if (isSettingsLoading) return undefined;
      updateLocation({ isUserAction: false });
      return appState.subscribe((isActive) => isActive && updateLocation({ isUserAction: false }));
    }, [appState, isSettingsLoading, updateLocation]),
  );

  return { ...location, locateUser: () => updateLocation({ isUserAction: true }) };
}
