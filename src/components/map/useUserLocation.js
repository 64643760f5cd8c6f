import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices, useSettingsStore, useStores } from '../../hooks/stores';
import { isInKorea } from './geometry';

/**
 * @typedef {object} UserLocation
 * @property {'PENDING'|'LOCATED'|'ABROAD'|'UNAVAILABLE'|'DENIED'|'UNDETERMINED'} status
 * @property {?object} position Null unless `status` is LOCATED.
 * @property {?object} homePosition The last fix on which the map should centre. A failure leaves it unchanged.
 * @property {boolean} isLocating
 * @property {() => Promise<string>} locateUser Requests the permission and a fix, and resolves to the new status.
 * @property {() => void} cancelCentering Keeps fixes from changing `homePosition` until the next `requestCentering`.
 * @property {() => void} requestCentering
 */

async function readLocation(locationService, permissionStatus) {
  if (permissionStatus !== 'GRANTED') return { status: permissionStatus, position: null };
  const position = await locationService.getPosition();
  if (!position) return { status: 'UNAVAILABLE', position: null };
  return isInKorea(position) ? { status: 'LOCATED', position } : { status: 'ABROAD', position: null };
}

/**
 * The permission prompt appears on the first visit and from `locateUser`.
 * @returns {UserLocation}
 */
export default function useUserLocation() {
  const { appState, location: locationService } = useServices();
  const { settings } = useStores();
  const isSettingsLoading = useSettingsStore((state) => state.loadStatus === 'LOADING');
  const [location, setLocation] = useState({ status: 'PENDING', position: null });
  const [homePosition, setHomePosition] = useState(null);
  const [isLocating, setIsLocating] = useState(false);
  const isLocatedRef = useRef(false);
  const shouldCenterRef = useRef(true);
  const pendingUpdateRef = useRef(null);

  const updateLocation = useCallback(
    ({ isUserAction }) => {
      async function runUpdate() {
        const { hasRequestedLocation, updateSettings } = settings.getState();
        if (!hasRequestedLocation) updateSettings({ hasRequestedLocation: true });
        const shouldRequest = isUserAction || !hasRequestedLocation;
        // A browser resolves the permission request only with its first fix.
        setIsLocating(shouldRequest);
        const permissionStatus = await (shouldRequest
          ? locationService.requestPermission()
          : locationService.getPermissionStatus());
        // A new position moves the map, so returning to the tab keeps the previous one.
        if (permissionStatus === 'GRANTED' && isLocatedRef.current && !shouldRequest) return 'LOCATED';
        setIsLocating(permissionStatus === 'GRANTED');
        const nextLocation = await readLocation(locationService, permissionStatus);
        isLocatedRef.current = nextLocation.status === 'LOCATED';
        if (nextLocation.position && shouldCenterRef.current) setHomePosition(nextLocation.position);
        setLocation(nextLocation);
        setIsLocating(false);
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

  return {
    ...location,
    homePosition,
    isLocating,
    locateUser: () => updateLocation({ isUserAction: true }),
    requestCentering() {
      shouldCenterRef.current = true;
    },
    cancelCentering() {
      shouldCenterRef.current = false;
    },
  };
}
