/* global beforeEach, jest */
// A stateful stand-in for the native module. Tests read and set `mockDevice`, which is reset before each test.
const { isRunningInExpoGo } = require('expo');
const { Platform } = require('react-native');

// Android 13 prompts until the second refusal, and iOS once.
const MAX_REFUSAL_COUNT = Platform.OS === 'android' ? 2 : 1;

const mockDevice = {};

function resetMockDevice() {
  Object.assign(mockDevice, {
    // Android 13 reports `denied` before the first request.
    permission: { status: Platform.OS === 'android' ? 'denied' : 'undetermined', granted: false, canAskAgain: true },
    isPromptAccepted: true,
    refusalCount: 0,
    isChannelBlocked: false,
    pushToken: null,
    scheduledById: new Map(),
    // Android keeps alarms apart from the listed requests, and a force stop clears only these.
    alarmIds: new Set(),
    presented: [],
    dismissedIds: new Set(),
    lastResponse: null,
    responseListeners: new Set(),
    receivedListeners: new Set(),
  });
}
resetMockDevice();
beforeEach(resetMockDevice);

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

const AndroidImportance = { NONE: 2, HIGH: 6 };

module.exports = {
  mockDevice,
  AndroidImportance,
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async (id, channel) => {
    if (isRunningInExpoGo()) throw new Error('null cannot be cast to non-null type NotificationsChannelsProvider');
    return { ...channel, id, importance: mockDevice.isChannelBlocked ? AndroidImportance.NONE : channel.importance };
  }),
  getPermissionsAsync: async () => mockDevice.permission,
  requestPermissionsAsync: jest.fn(async () => {
    if (mockDevice.permission.granted || !mockDevice.permission.canAskAgain) return mockDevice.permission;
    const granted = mockDevice.isPromptAccepted;
    if (!granted) mockDevice.refusalCount += 1;
    const canAskAgain = granted || mockDevice.refusalCount < MAX_REFUSAL_COUNT;
    mockDevice.permission = { status: granted ? 'granted' : 'denied', granted, canAskAgain };
    return mockDevice.permission;
  }),
  async scheduleNotificationAsync(request) {
    if (request.trigger?.type) {
      mockDevice.scheduledById.set(request.identifier, request);
      mockDevice.alarmIds.add(request.identifier);
    } else {
      mockDevice.presented.push(request);
    }
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...mockDevice.scheduledById.values()],
  getPresentedNotificationsAsync: async () =>
    mockDevice.presented
      .filter(({ identifier }) => !mockDevice.dismissedIds.has(identifier))
      .map((request) => ({ request })),
  async cancelScheduledNotificationAsync(identifier) {
    mockDevice.scheduledById.delete(identifier);
    mockDevice.alarmIds.delete(identifier);
  },
  async getDevicePushTokenAsync() {
    if (!mockDevice.pushToken) throw new Error('No push configuration');
    return { type: Platform.OS, data: mockDevice.pushToken };
  },
  getLastNotificationResponse: () => mockDevice.lastResponse,
  clearLastNotificationResponse() {
    mockDevice.lastResponse = null;
  },
  addNotificationResponseReceivedListener: (listener) => addListener(mockDevice.responseListeners, listener),
  addNotificationReceivedListener: (listener) => addListener(mockDevice.receivedListeners, listener),
};
