import { getUptimeAsync } from 'expo-device';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getTranslator } from '../i18n';

const CHANNEL_ID = 'deadlines';

// UNDETERMINED means that a request shows a prompt, which Android does again after one refusal.
// Its `granted` covers the runtime permission only, and `status` also whether notifications are enabled.
function toPermissionStatus({ status, granted, canAskAgain }) {
  if (granted) return status === 'granted' ? 'GRANTED' : 'DENIED';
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
export function createNotificationService({ logger }) {
  const isAndroid = Platform.OS === 'android';
  const idsScheduledSinceLaunch = new Set();
  let lastTapKey = null;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Expo Go rejects every channel call. Notifications then use the fallback channel of expo-notifications.
  const createChannel = (locale) =>
    Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: getTranslator(locale)('reminders.title'),
      importance: Notifications.AndroidImportance.HIGH,
    }).catch((error) => logger.logError('Creating the notification channel failed', error));

  // Android 13 prompts only once a channel exists, and the user can block that channel alone.
  async function readPermission(readSystemPermission, locale) {
    const channel = isAndroid ? await createChannel(locale) : null;
    const status = toPermissionStatus(await readSystemPermission());
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'DENIED' : status;
  }

  return {
    /** Whether the system delivers notifications while the app is closed. */
    canSchedule: true,

    /** Whether a notification that came due while the phone was off is discarded when it starts. */
    dropsOverdueAtBoot: isAndroid,

    /** Resolves to the milliseconds since boot, without deep sleep. */
    getUptime: getUptimeAsync,

    getPermissionStatus: (locale) => readPermission(Notifications.getPermissionsAsync, locale),

    requestPermission: (locale) => readPermission(Notifications.requestPermissionsAsync, locale),

    /**
     * A force stop cancels Android's alarms, but expo-notifications keeps listing them. It also ends the process, so
     * those of an earlier process have `isUnconfirmed`.
     */
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content: { title, body, data } }) => ({
        ...data,
        id: identifier,
        title,
        body,
        isUnconfirmed: isAndroid && !idsScheduledSinceLaunch.has(identifier),
      }));
    },

    async listDisplayedIds() {
      return (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
    },

    /** Replaces a scheduled notification with the same id. */
    async scheduleNotification(notification) {
      await submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.fireAt,
        ...(isAndroid && { channelId: CHANNEL_ID }),
      });
      idsScheduledSinceLaunch.add(notification.id);
    },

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
