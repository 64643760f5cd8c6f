import { useReminderStore, useSettingsStore } from './stores';

/** Returns what prevents notifications: UNSUPPORTED, SWITCHED_OFF (the master switch), NOT_PERMITTED, or null. */
export default function useNotificationBlock() {
  const permission = useReminderStore((state) => state.permission);
  const notificationsEnabled = useSettingsStore((state) => state.notificationsEnabled);
  if (permission === 'UNSUPPORTED') return 'UNSUPPORTED';
  if (!notificationsEnabled) return 'SWITCHED_OFF';
  return permission === 'GRANTED' || permission === null ? null : 'NOT_PERMITTED';
}
