import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Modal, Platform } from 'react-native';
import { createNativeApp, renderApp } from '../../test/jest/renderApp';
import { createOfficeNotice } from '../../test/support/applicationMethods';
import { createNotice, NOW } from '../../test/support/notices';
import App from '../App';

const { mockRegistry } = require('expo-linking');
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

test.each(['munpae://notices/LH:1001', 'https://munpae.example/notices/LH%3A1001'])(
  'the link %s of a scene that connects after JavaScript has started opens its notice once',
  async (url) => {
    mockRegistry.url = url;
    await renderApp({ notices: [notice] });
    expect(await screen.findByTestId('notice-hero')).toHaveTextContent(notice.title, { exact: false });
    screen.unmount();

    await renderApp({ notices: [notice] });
    await screen.findByTestId('month-grid');
    expect(screen.queryByTestId('notice-hero')).toBeNull();
  },
);

test("a running app opens a link of the public host, and not another host's", async () => {
  await renderApp({ notices: [notice] });
  const [, emitUrl] = Linking.addEventListener.mock.calls.findLast(([type]) => type === 'url');
  const openUrl = (url) => act(async () => emitUrl({ url: (mockRegistry.url = url) }));
  await openUrl('https://other.example/notices/LH%3A1001');
  expect(screen.queryByTestId('notice-hero')).toBeNull();
  await openUrl('https://munpae.example/notices/LH%3A1001');
  expect(await screen.findByTestId('notice-hero')).toBeOnTheScreen();
  expect(mockRegistry.url).toBeNull();
});

test('Back closes a sheet, and then leaves a linked notice for the Calendar', async () => {
  await renderApp({ notices: [createOfficeNotice()], url: `munpae://notices/${notice.id}` });
  fireEvent.press(await screen.findByText(/^Forms and files/));
  // Android sends Back to an open Modal, and not to BackHandler.
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  expect(screen.getByTestId('notice-hero')).toBeOnTheScreen();

  if (Platform.OS === 'android') await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByTestId('month-grid')).toBeOnTheScreen();
  expect(screen.queryByTestId('notice-hero')).toBeNull();
});

// A ScrollView otherwise consumes the first tap to dismiss the keyboard.
test("Notice Detail's buttons take a tap while an inline question has the keyboard open", async () => {
  await renderApp({ notices: [notice], url: `munpae://notices/${notice.id}` });
  expect(await screen.findByTestId('notice-sections')).toHaveProp('keyboardShouldPersistTaps', 'handled');
});

test('the in-app browser hands a download to the system, and closes if its own address is the file', async () => {
  await renderApp({ notices: [notice], url: `munpae://notices/${notice.id}` });
  fireEvent.press(await screen.findByText('View original notice'));
  const webView = await screen.findByTestId('original-notice');
  const startDownload = (downloadUrl) =>
    act(async () => fireEvent(webView, 'fileDownload', { nativeEvent: { downloadUrl } }));

  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await startDownload('https://notices.example/files/notice.pdf');
  expect(await screen.findByText('Could not open the link')).toBeOnTheScreen();
  expect(webView).toBeOnTheScreen();

  await startDownload(notice.originalUrl);
  expect(Linking.openURL).toHaveBeenLastCalledWith(notice.originalUrl);
  expect(screen.queryByTestId('original-notice')).toBeNull();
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
