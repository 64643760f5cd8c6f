import { addDays, MINUTE_MS, toKoreaDate, toTimestamp } from '@munpae/domain';
import { startDevice } from './reminderDevice.js';

export const listScheduled = (device) => [...device.notifications.scheduledById.values()];

export const listDisplayedKinds = (device) => device.notifications.displayed.map(({ kind }) => kind);

export const getReminderState = (device) => device.stores.reminders.getState();

/** Returns the steps that reminder tests share, on the `server` of `setUpReminderServer`. */
export const createScenarioSteps = (server) => ({
  /** Publishes `notice`, and returns a new device on which `offsets` are chosen for it. */
  async followNotice(notice, offsets, overrides) {
    await server.publish(notice);
    const device = await startDevice(server, overrides);
    await device.setReminders(notice, offsets);
    return device;
  },

  async publishAndSync(device, ...notices) {
    await server.publish(...notices);
    // The first sync precedes the worker, so it finds the push pending.
    await device.sync();
    await device.advanceTo(server.now + MINUTE_MS);
    await device.restart();
  },

  async listServerOffsets({ installId }) {
    const query = server.db.selectFrom('reminders').select('offsetDays').where('installId', '=', installId);
    const rows = await query.where('state', '=', 'SCHEDULED').orderBy('fireAt').execute();
    return rows.map(({ offsetDays }) => offsetDays);
  },

  /** Advances to 09:00 of each day up to `lastDate` with the app closed. Returns and clears what was displayed. */
  async receiveUntil(device, lastDate) {
    for (let date = addDays(toKoreaDate(server.now), 1); date <= lastDate; date = addDays(date, 1)) {
      await device.advanceTo(toTimestamp(date, '09:00'));
    }
    return device.notifications.displayed
      .splice(0)
      .map(
        ({ displayedAt, kind, body }) => `${toKoreaDate(displayedAt).slice(5)} ${kind} ${body.replace(/^.*\n/, '')}`,
      );
  },
});
