import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking, Share } from 'react-native';
import { renderApp } from '../../../test/jest/renderApp';
import { createNotice } from '../../../test/support/notices';

const mockGoBack = jest.fn();

jest.useFakeTimers();
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ goBack: mockGoBack }));
    return createElement('WebView', props);
  }
  return { WebView };
});

const NOTICE = createNotice();

async function openDetail(options) {
  await renderApp({ notices: [NOTICE], url: `munpae://notices/${NOTICE.id}`, ...options });
  await screen.findByTestId('notice-hero');
}

test('a link opens the notice from a cold start, in Korean', async () => {
  await openDetail({ locale: 'ko' });
  expect(screen.getByTestId('notice-hero')).toHaveTextContent(/접수 중마감 D-10.*1\.6\(수\) ~ 1\.17\(일\) 17:00/);
});

test('the contact opens the dialler, and a device without one shows the number', async () => {
  await openDetail();
  Linking.openURL.mockRejectedValueOnce(new Error('No handler for tel:'));
  fireEvent.press(screen.getByLabelText('Call 1600-1004'));
  expect(await screen.findByText('This device cannot make calls. The number is 1600-1004.')).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith('tel:16001004');
});

test('sharing passes the title, dates and official link to the share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await openDetail();
  fireEvent.press(screen.getByLabelText('Share'));
  const [{ message }] = shareSpy.mock.calls[0];
  expect(message).toMatch(/^수원 새빛마을.*\n.*Sun, Jan 17, 2027 17:00\n.*\nhttps:\/\/notices\.example\/1001$/);
});

test('the in-app browser loads only http and https, and recovers from an error', async () => {
  await openDetail();
  fireEvent.press(screen.getByText('View original notice'));
  const webView = await screen.findByTestId('original-notice');
  expect(webView.props.source).toEqual({ uri: NOTICE.originalUrl });
  const urls = ['https://a.example/', 'http://a.example/', 'javascript:alert(1)', 'intent://scan', 'file:///etc/hosts'];
  expect(urls.filter((url) => webView.props.onShouldStartLoadWithRequest({ url }))).toEqual(urls.slice(0, 2));

  fireEvent(webView, 'error');
  expect(screen.getByText('Could not open the page')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByTestId('original-notice')).toBeOnTheScreen();
});

test('the in-app browser dials a phone link, and the back button follows the page history', async () => {
  await openDetail();
  fireEvent.press(screen.getByText('View original notice'));
  const webView = await screen.findByTestId('original-notice');
  Linking.openURL.mockClear();
  const urls = ['tel:031-220%203000', 'tel:*%2306%23'];
  expect(urls.filter((url) => webView.props.onShouldStartLoadWithRequest({ url }))).toEqual([]);
  expect(Linking.openURL.mock.calls).toEqual([['tel:0312203000']]);

  const subscription = { remove: jest.fn() };
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValueOnce(subscription);
  fireEvent(webView, 'navigationStateChange', { canGoBack: true });
  const [, handleBack] = addBackListener.mock.lastCall;
  expect(handleBack()).toBe(true);
  expect(mockGoBack).toHaveBeenCalledTimes(1);
  fireEvent(webView, 'error');
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
