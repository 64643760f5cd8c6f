import * as Notifications from 'expo-notifications';

// Without a connection, iOS neither returns a token nor fails.
const REGISTRATION_TIMEOUT_MS = 10_000;

/** The app's side of PushGateway, over the device's native APNs or FCM token. */
export const createPushGateway = ({ logger }) => ({
  /** Resolves to the token, or to null if the device or the build has none. */
  register: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), REGISTRATION_TIMEOUT_MS);
      Notifications.getDevicePushTokenAsync()
        .then(({ data }) => resolve(data))
        .catch((error) => {
          logger.logError('Push token registration failed', error);
          resolve(null);
        })
        .finally(() => clearTimeout(timer));
    }),

  /** Calls `handler(payload)` for each push that arrives while the app runs. Returns a function that unsubscribes. */
  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      if (request.trigger?.type === 'push') handler(request.content.data);
    });
    return () => subscription.remove();
  },
});
