import { MINUTE_MS } from '@munpae/domain';

/**
 * Resolves to `{ uptimeMinutes, mayBeDropped(id) }`. At boot, expo-notifications on Android discards overdue
 * notifications, which then look like dismissed ones. After a reboot, only one that is still displayed is known to
 * have been delivered.
 *
 * The time of the boot would not narrow this down: alarms are restored only at the first unlock, and uptime omits
 * deep sleep.
 */
export async function detectReboot(notifications, previousUptimeMinutes) {
  const uptimeMinutes = notifications.dropsOverdueAtBoot
    ? Math.floor((await notifications.getUptime()) / MINUTE_MS)
    : 0;
  const hasRebooted = uptimeMinutes < previousUptimeMinutes;
  const displayedIds = hasRebooted ? await notifications.listDisplayedIds() : [];
  return { uptimeMinutes, mayBeDropped: (id) => hasRebooted && !displayedIds.includes(id) };
}
