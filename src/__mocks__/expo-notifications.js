/* global beforeEach, jest */
// A stateful stand-in for the native module. Tests read and set `mockDevice`, which is reset before each test.
const { Platform } = require('react-native');

const mockDevice = {};

function resetMockDevice() {
  Object.assign(mockDevice, {
    // Android 13 reports `denied` before the first request.
    permission: { status: Platform.OS === 'android' ? 'denied' : 'undetermined', granted: false, canAskAgain: true },
    isPromptAccepted: true,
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
  setNotificationChannelAsync: jest.fn(async (id, channel) => ({
    ...channel,
    id,
    importance: mockDevice.isChannelBlocked ? AndroidImportance.NONE : channel.importance,
  })),
  getPermissionsAsync: async () => mockDevice.permission,
  requestPermissionsAsync: jest.fn(async () => {
    const granted = mockDevice.isPromptAccepted;
    mockDevice.permission = { status: granted ? 'granted' : 'denied', granted, canAskAgain: granted };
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
