import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { BUSAN_NOTICE, MAP_NOTICES, SUWON_NOTICE } from '../support/mapNotices';
import { renderApp } from './renderApp';

export const LOCATION_BANNER = 'Turn on location to see notices near you';
export const SUWON_PIN = `${SUWON_NOTICE.title}, Open, Gyeonggi 수원시 영통구 (approximate)`;
export const BUSAN_PIN = `${BUSAN_NOTICE.title}, Open, Busan 해운대구 (approximate)`;

export const pressButton = (name, scope = screen) =>
  act(async () => fireEvent.press(scope.getByRole('button', { name })));
export const listMarkerLabels = () =>
  screen.queryAllByTestId('map-marker').map(({ props }) => props.accessibilityLabel);

export const emitMapEvent = (...args) => act(async () => fireEvent(screen.getByTestId('native-map'), ...args));

export function setDeviceLocation(status, coords) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.getLastKnownPositionAsync.mockResolvedValue(coords ? { coords } : null);
}

export async function openMap(options) {
  const app = await renderApp({ notices: MAP_NOTICES, url: 'munpae://map', ...options });
  await screen.findByText('Search this area');
  if (screen.queryByTestId('native-map')) await emitMapEvent('mapReady');
  return app;
}
