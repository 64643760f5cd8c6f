import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAdjustableClock } from '../server/adjustableClock.js';
import { createShiftedNotifications } from './shiftedNotifications.js';

test("schedules in device time and lists in the clock's time", async () => {
  const scheduled = [];
  const clock = createAdjustableClock();
  const notifications = createShiftedNotifications(
    {
      canSchedule: true,
      scheduleNotification: async (item) => scheduled.push(item),
      listScheduled: async () => scheduled,
    },
    clock,
  );

  clock.setOffset(4000);
  await notifications.scheduleNotification({ id: 'reminder', fireAt: 5000 });
  assert.deepEqual(scheduled, [{ id: 'reminder', fireAt: 1000 }]);
  assert.deepEqual(await notifications.listScheduled(), [{ id: 'reminder', fireAt: 5000 }]);
});
