import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform, Share } from 'react-native';
import { createNativeApp } from '../../test/jest/renderApp';
import { createNotice } from '../../test/support/notices';

const createServices = () => createNativeApp().services;

beforeEach(() => jest.clearAllMocks());

describe('identity', () => {
  test('creates one id for concurrent callers, in storage that a backup does not carry', async () => {
    SecureStore.getItemAsync.mockResolvedValueOnce(null);
    const { identity } = createServices();
    const [installId, concurrentId] = await Promise.all([identity.getInstallId(), identity.getInstallId()]);
    expect(concurrentId).toBe(installId);
    expect(await createServices().identity.getInstallId()).toBe(installId);
    expect(SecureStore.setItemAsync.mock.calls).toEqual([
      ['munpae.installId', installId, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }],
    ]);
  });

  test('a failed read creates no second id', async () => {
    const installId = await createServices().identity.getInstallId();
    const { identity } = createServices();
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keychain is locked'));
    await expect(identity.getInstallId()).rejects.toThrow('Keychain is locked');
    expect(await identity.getInstallId()).toBe(installId);
  });

  test('without an id, notices still sync and no reminder request is sent', async () => {
    const identity = { getInstallId: () => Promise.reject(new Error('Keychain is locked')) };
    const { services, stores, server } = createNativeApp({ notices: [createNotice()], services: { identity } });
    expect(await stores.sync.getState().syncNow()).toBe('SYNCED');
    await expect(services.api.reminders.listReminders()).rejects.toThrow('Keychain is locked');
    expect(server.requests.map(({ url }) => url)).toEqual(['/meta', '/notices', '/eligibility-rules']);
  });
});

describe('links', () => {
  test('dials the digits of a number, and reports a device without a dialler', async () => {
    const { links } = createServices();
    expect(await links.dialNumber('031-220-3000')).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith('tel:0312203000');
    Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
    expect(await links.dialNumber('1600-1004')).toBe(false);
  });

  test('encodes Hangul in an address, and keeps its escapes and its page', async () => {
    await createServices().links.openExternalUrl('https://notices.example/공고%201.pdf?ids=1|2&rate=5%#page=7');
    expect(Linking.openURL.mock.calls).toEqual([
      ['https://notices.example/%EA%B3%B5%EA%B3%A0%201.pdf?ids=1%7C2&rate=5%25#page=7'],
    ]);
  });

  test('logs a failure to open the system settings, and does not reject', async () => {
    const { links, logger } = createServices();
    Linking.openSettings.mockRejectedValueOnce(new Error('No activity found'));
    await links.openSystemSettings();
    expect(logger.listEntries()).toMatchObject([{ message: 'Opening the system settings failed' }]);
  });

  test('opens only http and https addresses', async () => {
    const { links } = createServices();
    const urls = ['javascript:alert(1)', 'intent://notice', 'https://notices.example/1'];
    expect(await Promise.all(urls.map(links.openExternalUrl))).toEqual([false, false, true]);
    expect(Linking.openURL.mock.calls).toEqual([['https://notices.example/1']]);
  });
});

test.each([
  [Share.sharedAction, 'SHARED'],
  [Share.dismissedAction, 'DISMISSED'],
])('the share sheet result %s becomes %s', async (action, expected) => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action });
  const content = { title: '행복주택', message: '행복주택\nhttps://notices.example/1' };
  expect(await createServices().sharing.shareText(content)).toBe(expected);
  expect(share.mock.lastCall[0]).toEqual(content);
});

test('netinfo probes the API, and only changes are reported', () => {
  const listener = jest.fn();
  createServices().network.subscribe(listener);
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.munpae.test/ping', reachabilityMethod: 'HEAD' }),
  );
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected: true, isInternetReachable: null });
  emitState({ isConnected: true, isInternetReachable: true });
  emitState({ isConnected: true, isInternetReachable: false });
  emitState({ isConnected: false, isInternetReachable: false });
  emitState({ isConnected: true, isInternetReachable: null });
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  [['ko', 'en'], 'ko'],
  [['vi', 'ko'], 'ko'],
  [['ja'], 'en'],
])('device languages %j select %s', (languageCodes, expected) => {
  const { locale } = createServices();
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
  expect(locale.getDeviceLocale()).toBe(expected);
});

test('only an Android build needs a maps key', () => {
  expect(createServices().config.hasNativeMap).toBe(true);
  const extra = jest.replaceProperty(Constants.expoConfig, 'extra', { hasAndroidMapsKey: false });
  expect(createServices().config.hasNativeMap).toBe(Platform.OS === 'ios');
  extra.restore();
});
