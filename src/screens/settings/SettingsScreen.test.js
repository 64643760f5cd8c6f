import { DAY_MS, HOUR_MS } from '@munpae/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { renderApp, setAppState } from '../../../test/jest/renderApp';
import { createManualClock } from '../../../test/support/appServices';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { createNotice, NOW } from '../../../test/support/notices';

jest.useFakeTimers();

const notice = createNotice();
const renderSettings = (options) => renderApp({ notices: [notice], url: 'munpae://settings', ...options });
const pressControl = (name, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));

describe('location', () => {
  test('asks only when the user presses the button', async () => {
    await renderSettings();
    expect(await screen.findByText('Not set')).toBeOnTheScreen();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await pressControl('Allow location');
    expect(screen.getByText('Off')).toBeOnTheScreen();
  });

  test('links to system settings and shows the change on return', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
    await renderSettings();
    await pressControl('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    await setAppState('background');
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
    await setAppState('active');
    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });
});

test('the chosen language overrides the device and survives a restart', async () => {
  await renderSettings();
  await pressControl('한국어', 'radio');
  expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
  screen.unmount();
  await renderSettings();
  expect(screen.getByRole('radio', { name: '한국어' })).toBeChecked();
});

test('clears bookmarks only after confirmation', async () => {
  const { stores } = await renderSettings();
  await act(async () => stores.bookmarks.getState().addBookmark(notice));
  await pressControl(/Clear all bookmarks/);
  await pressControl('Cancel');
  expect(screen.getByText('1 saved notice')).toBeOnTheScreen();

  await pressControl(/Clear all bookmarks/);
  await pressControl('Clear all');
  expect(JSON.parse(await AsyncStorage.getItem('munpae:bookmarks')).data).toEqual({ bookmarksById: {} });
  expect(screen.queryByRole('button', { name: /Clear all bookmarks/ })).toBeNull();
});

test('explains source errors in plain words and names the stale sources', async () => {
  const clock = createManualClock();
  const errors = { LH: 'UNAVAILABLE: HTTP 503', GH: 'NEW_CODE: unknown', HUG: 'AUTH: HUG_API_KEY was refused' };
  await renderSettings({
    services: { clock },
    prepareServer(server) {
      server.resetDataset();
      for (const [ageMs, sourceErrors] of [
        [2 * DAY_MS, { HUG: errors.HUG }],
        [HOUR_MS, { ...errors, GH: null }],
        [0, errors],
      ]) {
        clock.setTime(NOW - ageMs);
        server.recordIngestion(sourceErrors);
      }
    },
  });
  expect(screen.getByText('Data may be out of date: Housing Guarantee (HUG), LH Cheongyak Plus')).toBeOnTheScreen();
  expect(screen.getByText('Last updated Tue, Jan 5 10:00')).toBeOnTheScreen();
  expect(screen.getByText('Last updated 09:00')).toBeOnTheScreen();
  expect(screen.getByText(/site is not responding/)).toBeOnTheScreen();
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.queryByText(/503|HUG_API_KEY|NEW_CODE/)).toBeNull();
});

test('an offline launch on a later day dates the cached data', async () => {
  await renderSettings();
  screen.unmount();
  await renderSettings({ isReachable: false, services: { clock: createManualClock(NOW + DAY_MS + 1) } });
  expect(screen.getByText('Offline — showing data from Thu, Jan 7 10:00')).toBeOnTheScreen();
  expect(screen.getByText('Data may be out of date')).toBeOnTheScreen();
});

test('shows a failed save until a retry succeeds', async () => {
  const storage = createMemoryStorage();
  await renderSettings({ services: { storage } });
  storage.shouldFail = (operation) => operation === 'write';
  await pressControl('English', 'radio');
  await screen.findByText(/Changes could not be saved/);

  storage.shouldFail = () => false;
  await pressControl(/Changes could not be saved/);
  await waitFor(() => expect(screen.queryByText(/Changes could not be saved/)).toBeNull());
  expect(JSON.parse(storage.values.get('munpae:settings')).data.language).toBe('en');
});

test('shows the version and the text of a licence', async () => {
  await renderSettings();
  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
  await pressControl(/Licences/);
  await pressControl(/Pretendard/);
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
