import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getTranslator } from '../i18n';

const CHANNEL_ID = 'deadlines';

// Android reports `denied` before the first request too, so `canAskAgain` tells the two apart.
function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'GRANTED';
  return canAskAgain ? 'UNDETERMINED' : 'DENIED';
}

// iOS lists a date trigger as an interval, so `data` carries `fireAt`.
const submitNotification = ({ id, noticeId, title, body, fireAt }, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { noticeId, ...(fireAt && { fireAt }) } },
    trigger,
  });

/** Local notifications. Each is `{ id, noticeId, title, body }`, with `fireAt` (epoch milliseconds) when scheduled. */
export function createNotificationService() {
  const isAndroid = Platform.OS === 'android';
  let lastTapKey = null;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Android 13 prompts only once a channel exists, and the user can block that channel alone.
  async function readPermission(readSystemPermission, locale) {
    const channel =
      isAndroid &&
      (await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: getTranslator(locale)('reminders.title'),
        importance: Notifications.AndroidImportance.HIGH,
      }));
    const status = toPermissionStatus(await readSystemPermission());
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'DENIED' : status;
  }

  return {
    /** Whether the system delivers notifications while the app is closed. */
    canSchedule: true,

    getPermissionStatus: (locale) => readPermission(Notifications.getPermissionsAsync, locale),

    requestPermission: (locale) => readPermission(Notifications.requestPermissionsAsync, locale),

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content: { title, body, data } }) => ({
        ...data,
        id: identifier,
        title,
        body,
      }));
    },

    /** Replaces a scheduled notification with the same id. */
    scheduleNotification: (notification) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.fireAt,
        ...(isAndroid && { channelId: CHANNEL_ID }),
      }),

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    presentNotification: (notification) =>
      submitNotification(notification, isAndroid ? { channelId: CHANNEL_ID } : null),

    /** Calls `listener(noticeId)` once for each tap, including the one that launched the app. */
    subscribeToTaps(listener) {
      function handleResponse({ notification: { request, date } }) {
        // A launching tap can arrive both as the last response and as an event.
        const tapKey = `${request.identifier}@${date}`;
        Notifications.clearLastNotificationResponse();
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        const noticeId = request.content.data?.noticeId;
        if (typeof noticeId === 'string') listener(noticeId);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
