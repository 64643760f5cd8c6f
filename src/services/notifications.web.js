const PERMISSION_STATUSES = { granted: 'GRANTED', denied: 'DENIED', default: 'UNDETERMINED' };

/** The Notification API. A page cannot schedule, so the reminder store presents each reminder when it is due. */
export function createNotificationService({ logger }) {
  const tapListeners = new Set();
  let isSupported = 'Notification' in window && window.isSecureContext;

  const getPermissionStatus = async () => (isSupported ? PERMISSION_STATUSES[Notification.permission] : 'UNSUPPORTED');

  // Chrome on Android defines the constructor, but it throws a TypeError.
  function createNotification(title, options) {
    try {
      return new Notification(title, options);
    } catch (error) {
      isSupported = false;
      throw error;
    }
  }

  return {
    canSchedule: false,

    getPermissionStatus,

    async requestPermission() {
      if ((await getPermissionStatus()) !== 'UNDETERMINED') return getPermissionStatus();
      try {
        // Without permission this displays nothing, so it finds an unusable constructor before the user is asked.
        createNotification('');
      } catch (error) {
        logger.logError('The Notification constructor is unusable', error);
        return 'UNSUPPORTED';
      }
      return PERMISSION_STATUSES[await Notification.requestPermission()];
    },

    async presentNotification({ id, noticeId, title, body }) {
      const notification = createNotification(title, { body, tag: id });
      notification.onclick = () => {
        window.focus();
        notification.close();
        tapListeners.forEach((listener) => listener(noticeId));
      };
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
