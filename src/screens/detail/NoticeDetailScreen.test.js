import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, BackHandler, Linking, Platform, ScrollView, Share } from 'react-native';
import { renderApp } from '../../../test/jest/renderApp';
import { createOfficeNotice, OFFICE_ADDRESS } from '../../../test/support/applicationMethods';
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

test('a hidden notice is not called withdrawn', async () => {
  await openDetail({ notices: [createNotice({ withdrawn: true, isHidden: true })] });
  expect(screen.getByTestId('notice-hero')).toHaveTextContent(/^No longer covered.*It may still be open/);
  expect(screen.queryAllByText(/withdr[ae]w|cancelled/i)).toEqual([]);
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

test("sharing adds the notice's Munpae link where the operator has set the web address", async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await openDetail({ apiOptions: { publicWebUrl: 'https://munpae.example/' } });
  fireEvent.press(screen.getByLabelText('Share'));
  expect(shareSpy.mock.lastCall[0].message.split('\n').slice(-2)).toEqual([
    'Summary on Munpae: https://munpae.example/notices/LH%3A1001',
    'Original notice: https://notices.example/1001',
  ]);
});

test("the notice's PDF and its forms open in the system's browser, not in the WebView", async () => {
  await openDetail({ notices: [createOfficeNotice()] });
  fireEvent.press(screen.getByText('Notice PDF'));
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://notices.example/files/notice');
  expect(screen.queryByTestId('original-notice')).toBeNull();

  fireEvent.press(screen.getByText('Forms and files (3)'));
  Linking.openURL.mockRejectedValueOnce(new Error('No handler for https:'));
  fireEvent.press(await screen.findByText('위임장.hwp'));
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://notices.example/files/form');
  expect(await screen.findByText('Could not open the link')).toBeOnTheScreen();
  expect(screen.queryByText('위임장.hwp')).toBeNull();
});

test('a PDF from before a correction says so before it opens', async () => {
  const attachments = [{ kind: 'NOTICE', name: '(정정 전) 모집공고문.pdf', url: 'https://notices.example/files/old' }];
  await openDetail({ notices: [createNotice({ attachments })] });
  Linking.openURL.mockClear();
  fireEvent.press(screen.getByText('Notice PDF'));
  expect(await screen.findByText(/predates a correction/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText(attachments[0].name));
  expect(Linking.openURL.mock.calls).toEqual([[attachments[0].url]]);
});

test("the office's address is copied whole, and searched without its floor in the phone's map app", async () => {
  await openDetail({ notices: [createOfficeNotice()] });
  fireEvent.press(screen.getByText('Copy address'));
  expect(await screen.findByText('Address copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenLastCalledWith(OFFICE_ADDRESS);

  fireEvent.press(screen.getByText('Open in a map app'));
  const prefix = Platform.select({ ios: 'https://maps.apple.com/?q=', android: 'geo:0,0?q=' });
  expect(Linking.openURL).toHaveBeenLastCalledWith(prefix + encodeURIComponent('경기도 수원시 영통구 새빛로 10'));
});

test('a report is a mail to the operator that identifies the notice', async () => {
  const title = '새빛 A&B블록 #1 모집?';
  await openDetail({ notices: [createNotice({ title })], apiOptions: { reportEmail: 'reports@munpae.example' } });
  fireEvent.press(screen.getByText('Report wrong information'));
  const [, address, subject, body] = /^mailto:([^?]+)\?subject=([^&#]+)&body=([^&#]+)$/.exec(
    Linking.openURL.mock.lastCall[0],
  );
  expect(address).toBe('reports@munpae.example');
  expect(decodeURIComponent(subject)).toBe(`[Munpae] Wrong information: ${title}`);
  expect(decodeURIComponent(body)).toMatch(/^What is wrong:\r\n.*LH:1001.*https:\/\/notices\.example\/1001$/s);
});

test('there is no report link without an address', async () => {
  await openDetail();
  expect(screen.getByText('Source: LH Cheongyak Plus')).toBeOnTheScreen();
  expect(screen.queryByText('Report wrong information')).toBeNull();
});

test("a tab of the section bar scrolls to its section and moves the screen reader's focus", async () => {
  await openDetail();
  const heightsByTestId = { 'notice-hero': 400, 'section-schedule': 350, 'section-homes': 200 };
  for (const [testId, height] of Object.entries(heightsByTestId)) {
    fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { height } } });
  }
  fireEvent.press(screen.getByRole('tab', { name: 'Eligibility' }));
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 950 });
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
  expect(screen.getByRole('tab', { name: 'Eligibility' })).toBeSelected();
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
