import * as Notifications from 'expo-notifications';
import { resolveOrNull } from './timeout';

// Without a connection, iOS neither returns a token nor fails.
const REGISTRATION_TIMEOUT_MS = 10_000;

/** The app's side of PushGateway, over the device's native APNs or FCM token. */
export const createPushGateway = ({ logger }) => ({
  /** Resolves to the token, or to null if the device or the build has none. */
  async register() {
    const token = await resolveOrNull(Notifications.getDevicePushTokenAsync(), REGISTRATION_TIMEOUT_MS, (error) =>
      logger.logError('Push token registration failed', error),
    );
    return token?.data ?? null;
  },

  /** Calls `handler(payload)` for each push that arrives while the app runs. Returns a function that unsubscribes. */
  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      if (request.trigger?.type === 'push') handler(request.content.data);
    });
    return () => subscription.remove();
  },
});
