import { createDeadlineSnapshot } from '@munpae/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { renderApp, setAppState } from '../../../test/jest/renderApp';
import { createMultiWindowNotice, createNotice, NOW } from '../../../test/support/notices';

jest.useFakeTimers();

const { mockDevice, requestPermissionsAsync, setNotificationChannelAsync } = require('expo-notifications');

const SETTINGS_HINT = 'Notifications are off. Open Settings';
const CHANNEL = Platform.OS === 'android' ? { channelId: 'deadlines' } : null;
const notice = createNotice();
let app;

async function renderNotice(displayedNotice, options) {
  app = await renderApp({ notices: [displayedNotice], url: `munpae://notices/${displayedNotice.id}`, ...options });
  await screen.findByRole('checkbox', { name: /^D-1/ });
}

const settleReminders = () => act(() => app.stores.reminders.getState().syncReminders());
const syncNotices = () => act(() => app.stores.sync.getState().syncNow({ isForced: true }));

async function pressControl(name, role = 'checkbox') {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await settleReminders();
}

const listTriggers = () =>
  [...mockDevice.scheduledById.values()]
    .map(({ trigger }) => trigger)
    .sort((first, second) => first.date - second.date);

const createTriggers = (...koreaTimes) =>
  koreaTimes.map((koreaTime) => ({ type: 'date', date: Date.parse(`2027-${koreaTime}:00+09:00`), ...CHANNEL }));

beforeEach(() => [requestPermissionsAsync, setNotificationChannelAsync].forEach((mock) => mock.mockClear()));

test('acceptance 7: D-7 and D-1 are scheduled at 09:00, and the first chip asks for permission', async () => {
  await renderNotice(notice);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  expect(setNotificationChannelAsync.mock.calls.length > 0).toBe(Platform.OS === 'android');
  await pressControl('D-7');
  await pressControl('D-1');
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(listTriggers()).toEqual(createTriggers('01-10T09:00', '01-16T09:00'));
  expect(app.stores.reminders.getState().remindersByNoticeId[notice.id].map(({ state }) => state)).toEqual([
    'SCHEDULED',
    'SCHEDULED',
  ]);
  expect(screen.getByText('Reminds you on Sun, Jan 10 and Sat, Jan 16 at 09:00')).toBeOnTheScreen();
});

test('acceptance 8: two days before the deadline, D-3 and D-7 are too late', async () => {
  await renderNotice(createNotice({ applyEnd: '2027-01-09' }));
  for (const name of ['D-7', 'D-3']) {
    expect(screen.getByRole('checkbox', { name, disabled: true })).toHaveTextContent(/Too late/);
  }
  expect(screen.getByRole('checkbox', { name: 'D-1' })).toBeEnabled();
});

test('acceptance 9: a refusal shows the Settings hint and stores nothing', async () => {
  mockDevice.isPromptAccepted = false;
  await renderNotice(notice);
  await pressControl('D-3');
  expect([listTriggers(), app.stores.bookmarks.getState().bookmarksById]).toEqual([[], {}]);
  expect(app.server.requests.filter(({ method }) => method !== 'GET')).toEqual([]);
  await pressControl(SETTINGS_HINT, 'button');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('acceptance 9: after a restart Android prompts once more, and each tap still ends in the hint', async () => {
  mockDevice.isPromptAccepted = false;
  await renderNotice(notice);
  await pressControl('D-3');
  expect(mockDevice.permission.canAskAgain).toBe(Platform.OS === 'android');
  screen.unmount();

  await renderNotice(notice);
  for (const chipName of ['D-3', 'D-1']) {
    await pressControl(chipName);
    expect(screen.getByRole('checkbox', { name: chipName })).not.toBeChecked();
    Linking.openSettings.mockClear();
    await pressControl(SETTINGS_HINT, 'button');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  }
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 1);
  expect([listTriggers(), app.stores.bookmarks.getState().bookmarksById]).toEqual([[], {}]);
});

test('a permission request that rejects is logged, and leads to Settings', async () => {
  await renderNotice(notice);
  requestPermissionsAsync.mockRejectedValueOnce(new Error('The React context has been lost'));
  await pressControl('D-3');
  expect(screen.getByRole('button', { name: SETTINGS_HINT })).toBeOnTheScreen();
  expect(app.services.logger.listEntries()).toMatchObject([
    { message: 'Requesting the notification permission failed' },
  ]);
});

test('acceptance 12, without a token: a new deadline moves the triggers and is announced once', async () => {
  await renderNotice(notice);
  await pressControl('D-7');
  await pressControl('D-1');
  app.server.publish([{ ...notice, applyEnd: '2027-01-20' }]);
  await syncNotices();
  await syncNotices();
  expect(listTriggers()).toEqual(createTriggers('01-13T09:00', '01-19T09:00'));
  expect(mockDevice.presented).toMatchObject([{ content: { title: 'Deadline changed' }, trigger: CHANNEL }]);
});

test('acceptance 12, with a token: the push starts a sync, and the device neither schedules nor repeats it', async () => {
  mockDevice.pushToken = 'native-token';
  await renderNotice(notice, { apiOptions: { isPushAvailable: true } });
  const pushFields = { channel: 'PUSH' };
  app.services.httpClient.interceptors.response.use(({ data, ...response }) => {
    const reminders = data.reminders?.map((reminder) => ({ ...reminder, ...pushFields }));
    return { ...response, data: { ...data, ...pushFields, reminders } };
  });
  await pressControl('D-1');
  expect(app.server.requests.find(({ method }) => method === 'PUT').body.pushToken).toBe('native-token');

  const changedNotice = { ...notice, applyEnd: '2027-01-20', updatedAt: new Date(NOW + 1).toISOString() };
  app.server.publish([changedNotice]);
  pushFields.notifiedSnapshot = createDeadlineSnapshot({ notice: changedNotice }, NOW);
  const request = { trigger: { type: 'push' }, content: { data: { noticeId: notice.id } } };
  await act(async () => mockDevice.receivedListeners.forEach((listener) => listener({ request })));
  expect(await screen.findByText('Reminds you on Tue, Jan 19 at 09:00')).toBeOnTheScreen();
  await settleReminders();
  expect([listTriggers(), mockDevice.presented]).toEqual([[], []]);
});

test('the first chip asks for the window, and a dismissed question reminds of each deadline in turn', async () => {
  await renderNotice(createMultiWindowNotice());
  await pressControl('D-1');
  await pressControl('Close', 'button');
  expect(listTriggers()).toEqual(createTriggers('01-17T09:00', '01-19T09:00'));
  await pressControl(/Choose your window/, 'button');
  await pressControl(/일반공급/, 'radio');
  await pressControl('D-3');
  expect(screen.queryByText('Which window is yours?')).toBeNull();
  expect(listTriggers()).toEqual(createTriggers('01-17T09:00', '01-19T09:00'));
});

test('a chip that is too late only for the default window leads to the others, and can always be cleared', async () => {
  const clock = { now: () => Date.parse('2027-01-12T10:00:00+09:00') };
  await renderNotice(createMultiWindowNotice(), { services: { clock } });
  await pressControl('Choose window');
  await pressControl(/일반공급/, 'radio');
  expect(listTriggers()).toEqual(createTriggers('01-13T09:00'));
  await pressControl(/My window: General supply/, 'button');
  await pressControl(/특별공급/, 'radio');
  expect(listTriggers()).toEqual([]);
  await pressControl('Too late');
  expect(screen.getByRole('checkbox', { name: /^D-7/ })).not.toBeChecked();
});

test('a permission or Android channel revoked in system settings is noticed on return', async () => {
  await renderNotice(notice);
  await pressControl('D-1');
  const { permission } = mockDevice;
  async function returnFromSettings(isAllowed) {
    await setAppState('background');
    Object.assign(
      mockDevice,
      CHANNEL ? { isChannelBlocked: !isAllowed } : { permission: isAllowed ? permission : { granted: false } },
    );
    await setAppState('active');
  }
  await returnFromSettings(false);
  expect(await screen.findByRole('button', { name: SETTINGS_HINT })).toBeOnTheScreen();
  await returnFromSettings(true);
  await settleReminders();
  expect(listTriggers()).toEqual(createTriggers('01-16T09:00'));
});

test('Settings asks for permission at a default chip, and its time and switch reach existing reminders', async () => {
  app = await renderApp({ notices: [notice], url: 'munpae://settings' });
  await pressControl('D-3');
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  await act(async () => app.stores.bookmarks.getState().addBookmark(notice));

  await pressControl(/Reminder time/, 'button');
  await pressControl('20', 'radio');
  await pressControl('30', 'radio');
  await pressControl('Remind me at 20:30', 'button');
  expect(listTriggers()).toEqual(createTriggers('01-14T20:30'));
  for (const isEnabled of [false, true]) {
    await act(async () => fireEvent(screen.getByLabelText('Notifications'), 'valueChange', isEnabled));
    await settleReminders();
    expect(listTriggers()).toEqual(isEnabled ? createTriggers('01-14T20:30') : []);
  }
});

test('a tap that launched the app opens its notice once', async () => {
  const request = { identifier: 'reminder', content: { data: { noticeId: notice.id } } };
  const response = { notification: { date: NOW, request } };
  mockDevice.lastResponse = response;
  app = await renderApp({ notices: [notice] });
  await screen.findByRole('checkbox', { name: 'D-1' });
  await pressControl('Back', 'button');
  await act(async () => mockDevice.responseListeners.forEach((listener) => listener(response)));
  expect([screen.queryByRole('checkbox', { name: 'D-1' }), mockDevice.lastResponse]).toEqual([null, null]);
});
