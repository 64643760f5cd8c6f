import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { emitMapEvent, listMarkerLabels, openMap } from '../../../test/jest/mapScreen';
import { setAppState } from '../../../test/jest/renderApp';

jest.useFakeTimers();

const BUSAN_REGION = { latitude: 35.25, longitude: 129, latitudeDelta: 0.5, longitudeDelta: 0.5 };
const COUNTRY_REGION = { latitude: 36, longitude: 128, latitudeDelta: 4, longitudeDelta: 3 };

const pressControl = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

beforeEach(() => openMap());

test('new markers are mounted after the existing ones', async () => {
  const capitalRegion = screen.getByTestId('native-map').props.initialRegion;
  const widerRegion = { ...capitalRegion, latitudeDelta: 8, longitudeDelta: 4 };
  for (const region of [widerRegion, BUSAN_REGION, COUNTRY_REGION, capitalRegion]) {
    const previousLabels = listMarkerLabels();
    await emitMapEvent('regionChangeComplete', region);
    const retainedLabels = previousLabels.filter((label) => listMarkerLabels().includes(label));
    expect(listMarkerLabels().slice(0, retainedLabels.length)).toEqual(retainedLabels);
  }
  expect(screen.getAllByTestId('map-marker').filter(({ props }) => 'zIndex' in props)).toEqual([]);
});

test('markers do not change while the app is paused, as under a permission prompt', async () => {
  const labels = listMarkerLabels();
  await setAppState('background');
  await emitMapEvent('regionChangeComplete', BUSAN_REGION);
  expect(listMarkerLabels()).toEqual(labels);
  await setAppState('active');
  expect(listMarkerLabels()).toEqual([expect.stringContaining('Busan')]);
});

test('Android unmounts the hidden map, and both platforms return to the same area', async () => {
  await emitMapEvent('regionChangeComplete', BUSAN_REGION);
  await pressControl('tab', 'Calendar');
  const isUnmounted = screen.queryByTestId('native-map', { includeHiddenElements: true }) === null;
  expect(isUnmounted).toBe(Platform.OS === 'android');
  await pressControl('tab', 'Map');
  if (isUnmounted) await emitMapEvent('mapReady');
  expect(listMarkerLabels()).toEqual([expect.stringContaining('Busan')]);
});

test('Undo restores a bookmark removed in the list sheet', async () => {
  await pressControl('button', /list/i);
  const sheet = within(screen.getByTestId('pin-list'));
  const [bookmarkButton] = sheet.getAllByRole('checkbox');
  await act(async () => fireEvent.press(bookmarkButton));
  await act(async () => fireEvent.press(bookmarkButton));
  await act(async () => fireEvent.press(screen.getByText('Undo')));
  expect(bookmarkButton).toBeChecked();
});
