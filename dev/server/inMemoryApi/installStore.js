import { DEFAULT_REMINDER_TIME, getReminderKey, parseReminderId, planReminder } from '@munpae/domain';
import { requireOwnDevice } from '../../../server/src/api/routes/devices.js';
import * as schemas from '../../../server/src/api/schemas/reminders.js';
import { getLocalOutcome } from '../../../server/src/reminders/devices.js';
import { toReminder } from '../../../server/src/reminders/reminders.js';
import { getOriginAlias, planRequestedReminder } from '../../../server/src/reminders/requests.js';
import { toNullableDate } from '../../../server/src/reminders/rescheduling.js';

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

const getRowKey = (notice, { kind, offsetDays }) => getReminderKey({ noticeId: notice?.id, kind, offsetDays });

/** Holds devices and reminders in memory. It reconciles reminders with notices and settings, and pushes nothing. */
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
      const notice = findNotice(row.originAlias) ?? findNotice(row.noticeId);
      const plan = row.isSelected && planReminder({ ...row, notice, reminderTime, previous: row, now: clock.now() });
      const key = getRowKey(notice, row);
      if (!rowsByKey.get(key)?.isSelected) rowsByKey.set(key, { ...row, ...plan, noticeId: notice.id });
    }
  }

  function settleLocalReminders(device) {
    for (const row of device.channel === 'LOCAL' ? device.rowsByKey.values() : []) {
      if (row.state === 'SCHEDULED' && row.fireAt <= clock.now()) row.state = getLocalOutcome(device);
    }
  }

  function formatReminder({ installId, channel }, row) {
    const timestamps = {
      fireAt: toNullableDate(row.fireAt),
      noticeUpdatedAt: new Date(findNotice(row.noticeId).updatedAt),
    };
    const pushHistory = { notified: null, changeAttemptAt: null };
    return toReminder({ ...row, ...timestamps, ...pushHistory, installId, channel }, isPushAvailable);
  }

  function listReminders(device) {
    // There is no worker to roll reminders over to the next deadline.
    rescheduleReminders(device);
    return [...device.rowsByKey.values()]
      .sort((first, second) => (first.fireAt ?? Number.MAX_VALUE) - (second.fireAt ?? Number.MAX_VALUE))
      .map((row) => formatReminder(device, row));
  }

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
    const key = getRowKey(notice, request);
    const states = [...rowsByKey.values()].map(({ state }) => state);
    const existing = rowsByKey.get(key);
    const plan = planRequestedReminder({ request, notice, existing, reminderTime, states, now: clock.now() });
    rowsByKey.set(key, { ...plan, originAlias: getOriginAlias(request, notice), isSelected: true });
    return formatReminder(device, rowsByKey.get(key));
  }

  async function cancelReminder({ installId, params }, reply) {
    const target = parseReminderId(params.id, installId) ?? {};
    const row = getDevice(installId).rowsByKey.get(getRowKey(findNotice(target.noticeId), target));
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
