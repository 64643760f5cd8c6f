import { DEFAULT_REMINDER_TIME, parseReminderId, planReminder } from '@munpae/domain';
import { requireOwnDevice } from '../../../server/src/api/routes/devices.js';
import * as schemas from '../../../server/src/api/schemas/reminders.js';
import { getLocalOutcome } from '../../../server/src/reminders/devices.js';
import { toReminder } from '../../../server/src/reminders/reminders.js';
import { planRequestedReminder } from '../../../server/src/reminders/requests.js';

const createDevice = (installId) => ({
  installId,
  pushToken: null,
  channel: 'LOCAL',
  notificationsEnabled: true,
  reminderTime: DEFAULT_REMINDER_TIME,
  defaultOffsets: [],
  locale: 'ko',
  rowsByKey: new Map(),
});

const getRowKey = (notice, offsetDays) => `${offsetDays}:${notice?.id}`;

/** Holds devices and reminders in memory. It keeps reminders in step with notices and settings, and pushes nothing. */
export function createInstallStore({ clock, findNotice, isPushAvailable }) {
  const devicesById = new Map();

  function getDevice(installId) {
    if (!devicesById.has(installId)) devicesById.set(installId, createDevice(installId));
    return devicesById.get(installId);
  }

  function rescheduleReminders({ rowsByKey, reminderTime }) {
    const rows = [...rowsByKey.values()];
    rowsByKey.clear();
    for (const row of rows) {
      const notice = findNotice(row.noticeId);
      const plan = row.isSelected && planReminder({ ...row, notice, reminderTime, previous: row, now: clock.now() });
      const key = getRowKey(notice, row.offsetDays);
      if (!rowsByKey.get(key)?.isSelected) rowsByKey.set(key, { ...row, ...plan, noticeId: notice.id });
    }
  }

  function settleLocalReminders(device) {
    for (const row of device.channel === 'LOCAL' ? device.rowsByKey.values() : []) {
      if (row.state === 'SCHEDULED' && row.fireAt <= clock.now()) row.state = getLocalOutcome(device);
    }
  }

  function formatReminder({ installId, channel }, row) {
    const timestamps = { fireAt: new Date(row.fireAt), noticeUpdatedAt: new Date(findNotice(row.noticeId).updatedAt) };
    const pushHistory = { pushedDeadlines: [], notified: null, changeAttemptAt: null };
    return toReminder({ ...row, ...timestamps, ...pushHistory, installId, channel }, isPushAvailable);
  }

  const listReminders = (device) =>
    [...device.rowsByKey.values()]
      .sort((first, second) => first.fireAt - second.fireAt)
      .map((row) => formatReminder(device, row));

  async function saveDevice({ installId, body }) {
    const previous = getDevice(installId);
    const device = { ...previous, ...body };
    device.channel = isPushAvailable && device.pushToken && device.notificationsEnabled ? 'PUSH' : 'LOCAL';
    devicesById.set(installId, device);
    settleLocalReminders(previous);
    rescheduleReminders(device);
    settleLocalReminders(previous);
    return { ...device, reminders: listReminders(device) };
  }

  async function deleteDevice({ installId }, reply) {
    devicesById.delete(installId);
    return reply.code(204).send();
  }

  async function saveReminder({ installId, body: request }) {
    const device = getDevice(installId);
    const { rowsByKey, reminderTime } = device;
    const notice = findNotice(request.noticeId);
    const key = getRowKey(notice, request.offsetDays);
    const scheduledCount = [...rowsByKey.values()].filter(({ state }) => state === 'SCHEDULED').length;
    const existing = rowsByKey.get(key);
    const plan = planRequestedReminder({ request, notice, existing, reminderTime, scheduledCount, now: clock.now() });
    rowsByKey.set(key, { ...plan, isSelected: true });
    return formatReminder(device, rowsByKey.get(key));
  }

  async function cancelReminder({ installId, params }, reply) {
    const { noticeId, offsetDays } = parseReminderId(params.id, installId) ?? {};
    const row = getDevice(installId).rowsByKey.get(getRowKey(findNotice(noticeId), offsetDays));
    if (row) Object.assign(row, { isSelected: false, state: row.state === 'SENT' ? 'SENT' : 'CANCELLED' });
    return reply.code(204).send();
  }

  return {
    reset: () => devicesById.clear(),
    rescheduleAll: () => devicesById.forEach(rescheduleReminders),
    registerRoutes(app) {
      const preHandler = requireOwnDevice;
      app.put('/devices/:installId', { schema: schemas.putDeviceSchema, preHandler }, saveDevice);
      app.delete('/devices/:installId', { schema: schemas.deleteDeviceSchema, preHandler }, deleteDevice);
      app.put('/reminders', { schema: schemas.putReminderSchema }, saveReminder);
      app.delete('/reminders/:id', { schema: schemas.deleteReminderSchema }, cancelReminder);
      app.get('/reminders', { schema: schemas.listRemindersSchema }, async ({ installId }) => ({
        reminders: listReminders(getDevice(installId)),
      }));
    },
  };
}
