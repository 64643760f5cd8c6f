import { act, fireEvent, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { renderApp } from '../test/jest/renderApp';
import { createNotice } from '../test/support/notices';

const { mockDevice } = require('expo-notifications');

isRunningInExpoGo.mockReturnValue(true);
jest.useFakeTimers();

const notice = createNotice();

test('a reminder chip schedules its notification, although Android rejects the channel', async () => {
  const { stores } = await renderApp({ notices: [notice], url: `munpae://notices/${notice.id}` });
  const chip = await screen.findByRole('checkbox', { name: 'D-3' });
  await act(async () => fireEvent.press(chip));
  await act(() => stores.reminders.getState().syncReminders());
  expect(screen.getByRole('checkbox', { name: 'D-3' })).toBeChecked();
  expect([...mockDevice.scheduledById.values()].map(({ trigger }) => trigger.date)).toEqual([
    Date.parse('2027-01-14T09:00:00+09:00'),
  ]);
});

test('Android lists the pins instead of a black map, even when the project has a maps key', async () => {
  await renderApp({ notices: [notice], url: 'munpae://map' });
  await screen.findByText('Search this area');
  const isAndroid = Platform.OS === 'android';
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(isAndroid ? 0 : 1);
  expect(screen.queryAllByText(notice.title)).toHaveLength(isAndroid ? 1 : 0);
});
