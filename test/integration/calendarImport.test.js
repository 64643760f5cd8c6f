import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR_MS } from '@munpae/domain';
import ICAL from 'ical.js';
import { buildCalendarFile } from '../../src/services/calendarFile/buildCalendarFile.js';
import { launchSyncedApp } from '../support/appStores.js';
import { createMultiWindowNotice, createNotice } from '../support/notices.js';

const notice = createNotice();
const saleNotice = createMultiWindowNotice();
const eventsByUid = new Map();
let device;

/** Imports as RFC 5546 section 2.1.5 specifies: UID identifies an event, and the highest SEQUENCE supersedes. */
function importFile(text) {
  for (const component of new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent')) {
    const event = new ICAL.Event(component);
    if (event.sequence > (eventsByUid.get(event.uid)?.sequence ?? -1)) eventsByUid.set(event.uid, event);
  }
}

/** Returns the file of the device's bookmarks, exported an hour later, after a sync of `changedNotices`. */
async function exportBookmarks({ changedNotices = [], locale = 'ko' } = {}) {
  const { app, server, services } = device;
  services.clock.advanceTime(HOUR_MS);
  server.publish(changedNotices);
  await app.forceSync();
  const entries = Object.entries(app.bookmarks.bookmarksById).map(([noticeId, bookmark]) => ({
    notice: app.notices.noticesById.get(noticeId),
    bookmark,
  }));
  return buildCalendarFile({ entries, locale, reminderTime: app.settings.reminderTime, now: services.clock.now() })
    .text;
}

const listUids = () => [...eventsByUid.keys()].sort();

function readDeadline({ id }) {
  const { component, startDate, endDate } = eventsByUid.get(`${encodeURIComponent(id)}.APPLY_END@munpae`);
  const toAlarmTime = (alarm) =>
    new Date((startDate.toUnixTime() + alarm.getFirstPropertyValue('trigger').toSeconds()) * 1000).toISOString();
  return {
    status: component.getFirstPropertyValue('status'),
    end: endDate.toString(),
    alarmTimes: component.getAllSubcomponents('valarm').map(toAlarmTime).sort(),
  };
}

beforeEach(async () => {
  eventsByUid.clear();
  device = await launchSyncedApp([notice, saleNotice]);
  device.app.bookmarks.addBookmark(notice, { offsets: [3] });
  device.app.bookmarks.addBookmark(saleNotice);
  importFile(await exportBookmarks());
});

test('a second import of unchanged bookmarks adds no event and no alarm, in either language', async () => {
  const expected = [listUids(), readDeadline(notice), readDeadline(saleNotice)];
  importFile(await exportBookmarks({ locale: 'en' }));
  assert.deepEqual([listUids(), readDeadline(notice), readDeadline(saleNotice)], expected);
});

test('a second import moves a changed deadline with its alarms, and an older file does not move it back', async () => {
  const expectedUids = listUids();
  const olderFile = await exportBookmarks();
  importFile(await exportBookmarks({ changedNotices: [{ ...notice, applyEnd: '2027-01-14' }] }));
  importFile(olderFile);
  assert.deepEqual(listUids(), expectedUids);
  assert.deepEqual(readDeadline(notice), {
    status: 'CONFIRMED',
    end: '2027-01-14T08:00:00Z',
    alarmTimes: ['2027-01-11T00:00:00.000Z', '2027-01-14T07:00:00.000Z'],
  });
});

test('a second import replaces the default deadline with that of the chosen window', async () => {
  const expectedUids = listUids();
  assert.match(readDeadline(saleNotice).end, /^2027-01-18/);
  device.app.reminders.chooseWindow(saleNotice, 'general');
  importFile(await exportBookmarks());
  assert.deepEqual([listUids(), readDeadline(saleNotice).end], [expectedUids, '2027-01-20T08:00:00Z']);
});

test('a second import cancels a withdrawn notice, and no other', async () => {
  importFile(await exportBookmarks({ changedNotices: [{ ...notice, withdrawn: true }] }));
  assert.deepEqual(readDeadline(notice), { status: 'CANCELLED', end: '2027-01-17T08:00:00Z', alarmTimes: [] });
  assert.equal(readDeadline(saleNotice).status, 'CONFIRMED');
});
