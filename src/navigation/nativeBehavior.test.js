import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import { createNativeApp, renderApp } from '../../test/jest/renderApp';
import { createNotice, NOW } from '../../test/support/notices';
import App from '../App';

const { mockDevice } = require('expo-notifications');

jest.useFakeTimers();

const notice = createNotice();

test('a launch link that the system reports late still opens its notice', async () => {
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 500, `munpae://notices/${notice.id}`)),
  );
  render(<App services={createNativeApp({ notices: [notice] }).services} />);
  expect(await screen.findByTestId('notice-hero', {}, { timeout: 2000 })).toBeOnTheScreen();
});

test('a notification tap closes an open sheet', async () => {
  await renderApp({ notices: [notice], url: 'munpae://browse' });
  fireEvent.press(await screen.findByRole('button', { name: 'Filters' }));
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(1);
  const notification = { date: NOW, request: { identifier: 'reminder', content: { data: { noticeId: notice.id } } } };
  await act(async () => mockDevice.responseListeners.forEach((listener) => listener({ notification })));
  await screen.findByTestId('notice-hero');
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
});

// Testing Library reads `aria-label` on any element, but the native Switch does not.
test('a switch has a native label', async () => {
  await renderApp({ notices: [notice], url: 'munpae://settings' });
  expect(await screen.findByLabelText('Notifications')).toHaveProp('accessibilityLabel', 'Notifications');
});
