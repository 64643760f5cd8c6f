/**
 * Returns a notification service that acts as a phone's scheduler. `fireDueNotifications()` displays the pending
 * notifications whose time has come. `displayed` lists what the user saw, each with its `displayedAt`.
 */
export function createFakeNotifications({ clock, permission = 'UNDETERMINED', promptAnswer = 'GRANTED' }) {
  const service = {
    canSchedule: true,
    permission,
    scheduledById: new Map(),
    displayed: [],

    getPermissionStatus: async () => service.permission,
    requestPermission: async () => (service.permission = promptAnswer),
    listScheduled: async () => [...service.scheduledById.values()],
    scheduleNotification: async (notification) => service.scheduledById.set(notification.id, notification),
    cancelNotification: async (id) => service.scheduledById.delete(id),
    presentNotification: async (notification) => service.displayed.push({ ...notification, displayedAt: clock.now() }),
    subscribeToTaps: () => () => {},

    fireDueNotifications() {
      for (const notification of service.scheduledById.values()) {
        if (notification.fireAt > clock.now()) continue;
        service.scheduledById.delete(notification.id);
        service.displayed.push({ ...notification, displayedAt: notification.fireAt });
      }
    },
  };
  return service;
}
