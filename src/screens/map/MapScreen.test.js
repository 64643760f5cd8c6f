import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Alert, BackHandler, Linking } from 'react-native';
import {
  BUSAN_PIN,
  emitMapEvent,
  listMarkerLabels,
  LOCATION_BANNER,
  openMap,
  pressButton,
  setDeviceLocation,
  SUWON_PIN,
} from '../../../test/jest/mapScreen';
import { setAppState } from '../../../test/jest/renderApp';
import {
  BUSAN_NOTICE,
  BUSAN_POSITION,
  LATE_NOTICE,
  NOWON_NOTICES,
  SUWON_NOTICE,
  SUWON_POSITION,
  UNLOCATED_NOTICE,
} from '../../../test/support/mapNotices';

jest.useFakeTimers();

const SUWON_REGION = { ...SUWON_POSITION, latitudeDelta: 0.1, longitudeDelta: 0.1 };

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

    await emitMapEvent('regionChangeComplete', SUWON_REGION);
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

  test.each([
    ['no fix', 'granted', null],
    ['a fix abroad', 'granted', { latitude: 33.59, longitude: 130.4 }],
    ['a revoked permission', 'denied', null],
  ])('"Go to my location" with %s leaves the map in Busan', async (_description, status, coords) => {
    setDeviceLocation('granted', BUSAN_POSITION);
    await openMap();
    setDeviceLocation(status, coords);
    await pressButton('Go to my location');
    expect(screen.getByTestId('native-map')).toHaveProp('showsUserLocation', false);
    expect(listMarkerLabels()).toEqual([BUSAN_PIN]);
  });

  test('a fix on a later return does not move a map that the user has moved', async () => {
    setDeviceLocation('granted', null);
    await openMap();
    await emitMapEvent('regionChangeStart', SUWON_REGION, { isGesture: true });
    await emitMapEvent('regionChangeComplete', SUWON_REGION);
    setDeviceLocation('granted', BUSAN_POSITION);
    await setAppState('active');
    expect(screen.queryByText(LOCATION_BANNER)).toBeNull();
    expect(listMarkerLabels()).toEqual([SUWON_PIN]);
  });
});

describe('a slow first fix', () => {
  let deliverFix;

  beforeEach(async () => {
    setDeviceLocation('granted');
    const fix = new Promise((resolve) => {
      deliverFix = () => act(async () => resolve({ coords: BUSAN_POSITION }));
    });
    Location.getLastKnownPositionAsync.mockReturnValue(fix);
    await openMap();
  });

  test('shows progress, and then centres an untouched map', async () => {
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go to my location' })).toBeBusy();
    await deliverFix();
    expect(screen.queryByText('Finding your location…')).toBeNull();
    expect(listMarkerLabels()).toEqual([BUSAN_PIN]);
  });

  test('keeps the user’s view until they ask for their location', async () => {
    await emitMapEvent('touchStart');
    await emitMapEvent('regionChangeComplete', SUWON_REGION);
    await deliverFix();
    expect(listMarkerLabels()).toEqual([SUWON_PIN]);
    await pressButton('Go to my location');
    expect(listMarkerLabels()).toEqual([BUSAN_PIN]);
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
    await pressButton('Group of 3 notices');
    await pressButton('Group of 2 notices');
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
    const { server } = await openMap({ services: { config: { hasNativeMap: false } } });
    expect(screen.queryByTestId('native-map')).toBeNull();
    expect(screen.getByText('6 notices in all regions')).toBeOnTheScreen();
    await pressButton('Search this area');
    await act(server.waitForIdle);
    expect(within(screen.getByTestId('notice-card')).getByText(BUSAN_NOTICE.title)).toBeOnTheScreen();
  });
});
