import { hashInstallId } from '@munpae/domain';

const POLL_INTERVAL_MS = 1000;

/**
 * Returns the app's PushGateway over the fake gateway served at `origin`.
 * `presentNotification(payload)` displays a push, as the operating system does for a real one.
 */
export function createFakePushClient({ origin, presentNotification }) {
  let token = null;

  async function receivePayloads() {
    if (token === null) return [];
    try {
      const response = await fetch(`${origin}/dev/push/${token}/receive`, { method: 'POST' });
      return (await response.json()).payloads ?? [];
    } catch {
      // Like a push service, the gateway holds the payloads until the device is reachable.
      return [];
    }
  }

  return {
    async register(installId) {
      token = `fake-${hashInstallId(installId)}`;
      return token;
    },

    onReceive(handler) {
      const timer = setInterval(async () => {
        for (const payload of await receivePayloads()) {
          await presentNotification(payload);
          handler(payload);
        }
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
