/** Converts `fireAt` between `clock`, which a scenario may have moved, and the device time that the system uses. */
export function createShiftedNotifications(notifications, clock) {
  if (!notifications.canSchedule) return notifications;
  const shiftFireAt = (notification, offsetMs) => ({ ...notification, fireAt: notification.fireAt + offsetMs });
  return {
    ...notifications,
    scheduleNotification: (item) => notifications.scheduleNotification(shiftFireAt(item, -clock.getOffset())),
    listScheduled: async () =>
      (await notifications.listScheduled()).map((item) => shiftFireAt(item, clock.getOffset())),
  };
}
