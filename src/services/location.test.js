import * as Location from 'expo-location';
import { createLocationService } from './location';

const service = createLocationService({ logger: { logError: jest.fn() } });
const FIX = { coords: { latitude: 37.27, longitude: 127.06 } };

afterEach(() => jest.useRealTimers());

test('a permission call that throws counts as a refusal', async () => {
  expect(await service.getPermissionStatus()).toBe('UNDETERMINED');
  Location.requestForegroundPermissionsAsync.mockRejectedValueOnce(new Error('Permissions module is unavailable'));
  expect(await service.requestPermission()).toBe('DENIED');
});

test('a recent fix is reused, and a new one is coarse and shows no dialog', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce(FIX);
  expect(await service.getPosition()).toEqual({ lat: 37.27, lng: 127.06 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();

  Location.getCurrentPositionAsync.mockResolvedValueOnce(FIX);
  expect(await service.getPosition()).toEqual({ lat: 37.27, lng: 127.06 });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
});

test('a fix that fails or never arrives is null', async () => {
  expect(await service.getPosition()).toBeNull();

  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const position = service.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await position).toBeNull();
});
