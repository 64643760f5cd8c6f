import { randomUUID } from 'node:crypto';
import { AxiosError } from 'axios';
import { createStores, loadStores } from '../../src/stores/index.js';
import { createTestServices } from './appServices.js';

/**
 * Returns a phone: the app's real stores and HTTP client, connected in process to `setUpReminderServer`'s API.
 * `getFault(method, path)` may return OFFLINE, LOST_RESPONSE or an HTTP status for a request.
 */
export async function startDevice(server, overrides) {
  const device = { installId: randomUUID(), pushToken: null, getFault: () => null, requests: [], ...overrides };
  const services = createTestServices({
    clock: server.clock,
    identity: { getInstallId: async () => device.installId },
    pushGateway: { register: async () => device.pushToken, onReceive: () => () => {} },
  });

  // Timers run only in the foreground.
  services.appState.setActive(false);

  services.httpClient.defaults.adapter = async (config) => {
    const [method, url] = [config.method.toUpperCase(), services.httpClient.getUri(config)];
    const path = `/${url.split(/[/?]/)[1]}`;
    const fault = device.getFault(method, path);
    if (fault === 'OFFLINE') throw new AxiosError('Network Error');
    device.requests.push(`${method} ${path}`);
    const { statusCode: status, body: data } = Number.isInteger(fault)
      ? { statusCode: fault }
      : await server.api.inject({ method, url, headers: config.headers.toJSON(), payload: config.data });
    if (fault === 'LOST_RESPONSE') throw new AxiosError('Timeout');
    if (config.validateStatus(status)) return { status, data };
    throw new AxiosError(`HTTP ${status}`, undefined, config, undefined, { status, data });
  };

  let stopTriggers;
  Object.assign(device, {
    services,
    notifications: services.notifications,

    /** Waits for the reconciliation and the upload that earlier changes have started. */
    settle: () => device.stores.reminders.getState().syncReminders(),

    async sync() {
      await device.stores.sync.getState().syncNow({ isForced: true });
    },

    /** `onStopped` runs while the app is closed. */
    async restart(onStopped) {
      stopTriggers?.();
      await device.stores?.storage.getState().flushAll();
      await onStopped?.();
      device.stores = createStores(services);
      stopTriggers = device.stores.reminders.getState().start();
      await Promise.all([loadStores(device.stores), device.sync()]);
    },

    setReminders(notice, offsets, isSelected = true) {
      for (const offsetDays of offsets) device.stores.reminders.getState().setReminder(notice, offsetDays, isSelected);
      return device.settle();
    },

    updateSettings(patch) {
      device.stores.settings.getState().updateSettings(patch);
      return device.settle();
    },

    /** Moves the clock with the app suspended: only the system's scheduler and the worker act. */
    async advanceTo(timestamp) {
      server.now = timestamp;
      device.notifications.fireDueNotifications();
      await server.deliver();
      for (const { payload } of server.pushGateway?.sentMessages.splice(0) ?? []) {
        await device.notifications.presentNotification({ ...payload, isPush: true });
      }
    },
  });
  await device.restart();
  return device;
}
