import { setTimeout as sleep } from 'node:timers/promises';
import { deliverDueNotifications } from './delivery.js';
import { purgeExpiredData } from './purge.js';

const DELIVERY_TASK = 'deliverNotifications';
const PURGE_TASK = 'purgeReminderData';
const POLL_INTERVAL_MS = 5000;

/** Returns the graphile-worker tasks and schedule of reminder delivery. */
export function createReminderJobs({ db, clock, logger, pushGateway }) {
  let isDelivering = false;
  // The end of the relay's latest Retry-After.
  let resumeAt = 0;

  /** Waits out a Retry-After that is shorter than the poll interval, and leaves a longer one to a later poll. */
  async function deliverUntilDrained(options) {
    resumeAt = 0;
    const onThrottle = (timestamp) => (resumeAt = Math.max(resumeAt, timestamp));
    await deliverDueNotifications({ db, clock, logger, pushGateway, ...options, onThrottle });
    const delayMs = Math.max(resumeAt - clock.now(), 0);
    if (resumeAt === 0 || delayMs > POLL_INTERVAL_MS) return;
    await sleep(delayMs);
    await deliverUntilDrained(options);
  }

  async function deliverNotifications(_payload, { addJob, abortSignal }) {
    // graphile-worker compares `runAt` with the database's time, so the injected clock does not apply to it.
    const enqueueDelivery = (jobKey, delayMs) =>
      addJob(DELIVERY_TASK, {}, { jobKey, maxAttempts: 1, runAt: new Date(Date.now() + delayMs) });

    await enqueueDelivery(`${DELIVERY_TASK}:poll`, POLL_INTERVAL_MS);
    if (isDelivering || clock.now() < resumeAt) return;
    isDelivering = true;
    try {
      // A job runs in one process. During a backlog, further jobs bring the idle processes in.
      const onBacklog = () =>
        enqueueDelivery(`${DELIVERY_TASK}:backlog`, 0).catch((err) => logger.warn({ err }, 'Backlog job not added'));
      await deliverUntilDrained({ signal: abortSignal, onBacklog });
    } finally {
      isDelivering = false;
    }
  }

  async function purgeReminderData() {
    logger.info(await purgeExpiredData(db, clock.now()), 'Purged idle installs and expired reminders');
  }

  return {
    taskList: { [DELIVERY_TASK]: deliverNotifications, [PURGE_TASK]: purgeReminderData },
    cronItems: [
      // Reminder times are whole minutes. This entry also restarts the polling after a failure.
      { task: DELIVERY_TASK, match: '* * * * *', options: { maxAttempts: 1 } },
      // 04:20 in Korea.
      { task: PURGE_TASK, match: '20 19 * * *', options: { maxAttempts: 3 } },
    ],
    startupTasks: [DELIVERY_TASK],
  };
}
