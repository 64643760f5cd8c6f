import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Alert, BackHandler, Linking } from 'react-native';
import { renderApp, setAppState } from '../../../test/jest/renderApp';
import {
  BUSAN_NOTICE,
  LATE_NOTICE,
  MAP_NOTICES,
  NOWON_NOTICES,
  SUWON_NOTICE,
  SUWON_POSITION,
  UNLOCATED_NOTICE,
} from '../../../test/support/mapNotices';

const LOCATION_BANNER = 'Turn on location to see notices near you';
const SUWON_PIN = `${SUWON_NOTICE.title}, Open, Gyeonggi 수원시 영통구 (approximate)`;
const BUSAN_PIN = `${BUSAN_NOTICE.title}, Open, Busan 해운대구 (approximate)`;
const BUSAN_POSITION = { latitude: 35.18, longitude: 129.08 };

const pressButton = (name, scope = screen) => act(async () => fireEvent.press(scope.getByRole('button', { name })));
const listMarkerLabels = () => screen.queryAllByTestId('map-marker').map(({ props }) => props.accessibilityLabel);

function setDeviceLocation(status, coords) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.getLastKnownPositionAsync.mockResolvedValue(coords ? { coords } : null);
}

async function openMap(options) {
  const app = await renderApp({ notices: MAP_NOTICES, url: 'munpae://map', ...options });
  await screen.findByText('Search this area');
  const map = screen.queryByTestId('native-map');
  if (map) await act(async () => fireEvent(map, 'mapReady'));
  return app;
}

beforeEach(() => {
  setDeviceLocation('denied');
  Location.requestForegroundPermissionsAsync.mockClear();
});

describe('location', () => {
  test('a refusal shows the capital region and the banner, and is not asked again after a restart', async () => {
    await openMap();
    expect(listMarkerLabels()).toContain(SUWON_PIN);
    expect(listMarkerLabels()).not.toContain(BUSAN_PIN);

    screen.unmount();
    await openMap();
    await pressButton(LOCATION_BANNER);
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('a permission granted or revoked in system settings is noticed, and other returns keep the view', async () => {
    await openMap();
    setDeviceLocation('granted', BUSAN_POSITION);
    await setAppState('active');
    expect(screen.queryByText(LOCATION_BANNER)).toBeNull();
    expect(listMarkerLabels()).toEqual([BUSAN_PIN]);

    const region = { ...SUWON_POSITION, latitudeDelta: 0.1, longitudeDelta: 0.1 };
    await act(async () => fireEvent(screen.getByTestId('native-map'), 'regionChangeComplete', region));
    await setAppState('active');
    expect(listMarkerLabels()).toEqual([SUWON_PIN]);

    setDeviceLocation('denied');
    await setAppState('active');
    expect(screen.getByText(LOCATION_BANNER)).toBeOnTheScreen();
    expect(screen.getByTestId('native-map')).toHaveProp('showsUserLocation', false);
  });

  test.each([
    ['without a fix', null, LOCATION_BANNER],
    ['abroad', { latitude: 37.77, longitude: -122.42 }, /^You are outside Korea/],
  ])('a user %s sees the capital region and no dialog', async (_description, coords, banner) => {
    const alert = jest.spyOn(Alert, 'alert');
    setDeviceLocation('granted', coords);
    await openMap();
    expect(screen.getByText(banner)).toBeOnTheScreen();
    expect(listMarkerLabels()).toContain(SUWON_PIN);
    expect(alert).not.toHaveBeenCalled();
  });
});

describe('markers', () => {
  test('a pin’s sheet follows a changed deadline and opens the notice', async () => {
    setDeviceLocation('granted', SUWON_POSITION);
    const { server, stores } = await openMap();
    await pressButton(SUWON_PIN);
    fireEvent.press(screen.getByTestId('native-map'), { nativeEvent: { action: 'marker-press' } });
    expect(screen.getByText(/Jan 17 17:00/)).toBeOnTheScreen();

    server.publish([{ ...SUWON_NOTICE, applyEnd: '2027-01-12' }]);
    await act(() => stores.sync.getState().syncNow({ isForced: true }));
    expect(screen.getByText(/Jan 12 17:00/)).toBeOnTheScreen();
    await pressButton('Open', within(screen.getByLabelText(SUWON_NOTICE.title)));
    expect(await screen.findByText('View original notice')).toBeOnTheScreen();
  });

  test('the back button closes a pin’s sheet', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await openMap();
    await pressButton(SUWON_PIN);
    const [, handleBack] = addBackListener.mock.lastCall;
    await act(async () => expect(handleBack()).toBe(true));
    expect(screen.queryByText(SUWON_NOTICE.title)).toBeNull();
  });

  test('a cluster zooms in until it cannot split, and then opens a list', async () => {
    await openMap();
    await pressButton('Group of 3 pins');
    await pressButton('Group of 2 pins');
    expect(screen.getByText('2 notices here')).toBeOnTheScreen();
    NOWON_NOTICES.forEach(({ title }) => expect(screen.getByText(title)).toBeOnTheScreen());
  });

  test('an area search sends grid bounds, and falls back to the cache', async () => {
    setDeviceLocation('granted', SUWON_POSITION);
    const { server } = await openMap();
    server.publish([LATE_NOTICE]);
    await pressButton('Search this area');
    expect(await screen.findByText('2 notices in this area')).toBeOnTheScreen();
    expect(server.requests.flatMap(({ params }) => params?.bounds ?? [])).toEqual(['37,126.75,37.75,127.5']);

    server.isReachable = false;
    await pressButton('Search this area');
    expect(await screen.findByText('Offline: 2 downloaded notices in this area')).toBeOnTheScreen();
  });
});

describe('without a map', () => {
  test('an offline launch lists the cached pins and the notices without a location', async () => {
    await openMap();
    screen.unmount();
    await openMap({ isReachable: false });
    expect(screen.getByText('Map needs a connection')).toBeOnTheScreen();
    expect(screen.getByText(SUWON_NOTICE.title)).toBeOnTheScreen();
    await pressButton('No location (1)');
    expect(screen.getByText(UNLOCATED_NOTICE.title)).toBeOnTheScreen();
  });

  test('a build without a maps key never mounts the map, and still finds nearby notices', async () => {
    setDeviceLocation('granted', BUSAN_POSITION);
    await openMap({ services: { config: { hasNativeMap: false } } });
    expect(screen.queryByTestId('native-map')).toBeNull();
    expect(screen.getByText('6 notices in all regions')).toBeOnTheScreen();
    await pressButton('Search this area');
    expect(within(screen.getByTestId('notice-card')).getByText(BUSAN_NOTICE.title)).toBeOnTheScreen();
  });
});
