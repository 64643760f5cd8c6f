import { MINUTE_MS } from '@munpae/domain';
import * as Location from 'expo-location';
import { resolveOrNull } from './timeout';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

async function readPosition() {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    // By default Android shows a dialog when location services are off.
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Foreground location to about a kilometre. Statuses are GRANTED, DENIED or UNDETERMINED, and no method rejects. */
export function createLocationService({ logger }) {
  async function readPermissionStatus(getPermission) {
    try {
      const { status } = await getPermission();
      return status.toUpperCase();
    } catch (error) {
      logger.logError('Reading the location permission failed', error);
      return 'DENIED';
    }
  }

  return {
    getPermissionStatus: () => readPermissionStatus(Location.getForegroundPermissionsAsync),
    requestPermission: () => readPermissionStatus(Location.requestForegroundPermissionsAsync),

    /** Resolves to null when no fix arrives within POSITION_TIMEOUT_MS, which is common indoors. */
    getPosition: () =>
      resolveOrNull(readPosition(), POSITION_TIMEOUT_MS, (error) =>
        logger.logError('Reading the position failed', error),
      ),
  };
}
