import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkProperty, dateArbitrary, noticeArbitrary } from '../../../test/support/arbitraries.js';
import { createMultiWindowNotice, createNotice, NOW } from '../../../test/support/notices.js';
import { toTimestamp } from './dates.js';
import {
  FINAL_WINDOW_ID,
  getClosingTimestamp,
  getDaysLeft,
  getDefaultWindowId,
  getDisplayedDeadline,
  getEffectiveDeadline,
  hasDeadlinePassed,
  listDeadlines,
} from './deadlines.js';

const SALE = createMultiWindowNotice();

test('the choices are the windows by date, then the final deadline', () => {
  const listIds = (notice) => listDeadlines(notice).map(({ windowId }) => windowId);
  assert.deepEqual(listIds(SALE), ['pre-subscription', 'special', 'general', FINAL_WINDOW_ID]);
  assert.deepEqual(listIds(createNotice()), [FINAL_WINDOW_ID]);
});

test('the default window is the earliest still ahead, except that of pre-subscription winners', () => {
  assert.equal(getDefaultWindowId(SALE, NOW), 'special');
  assert.equal(getDefaultWindowId(SALE, toTimestamp('2027-01-18', '17:00')), 'general');
  assert.equal(getDefaultWindowId(createNotice(), NOW), null);
});

test('a stored window does not drift with time, and a missing one gives the default', () => {
  assert.equal(getEffectiveDeadline(SALE, 'special', toTimestamp('2027-01-19')).date, '2027-01-18');
  assert.equal(getEffectiveDeadline(SALE, FINAL_WINDOW_ID, NOW).date, '2027-01-20');
  assert.equal(getEffectiveDeadline(SALE, 'removed', NOW).date, '2027-01-18');
});

test('D-n counts to the own deadline of a bookmark, and otherwise to applyEnd', () => {
  assert.equal(getDaysLeft(getDisplayedDeadline(SALE, undefined, NOW), NOW), 13);
  assert.equal(getDaysLeft(getDisplayedDeadline(SALE, { windowId: 'special' }, NOW), NOW), 11);
  assert.equal(getDaysLeft({ date: '2027-01-07' }, NOW), 0);
  assert.equal(getDaysLeft({ date: '2027-01-06' }, NOW), null);
});

test('a deadline passes at its closing time, or at midnight without one', () => {
  const date = '2027-01-07';
  assert.equal(hasDeadlinePassed({ date, time: '16:00' }, toTimestamp(date, '15:59')), false);
  assert.equal(hasDeadlinePassed({ date, time: '16:00' }, toTimestamp(date, '16:00')), true);
  assert.equal(hasDeadlinePassed({ date, time: null }, toTimestamp(date, '23:59')), false);
  assert.equal(hasDeadlinePassed({ date, time: null }, toTimestamp('2027-01-08')), true);
});

test('no window that is still ahead closes before the default deadline', () => {
  checkProperty(noticeArbitrary, dateArbitrary, (notice, today) => {
    const now = toTimestamp(today, '16:30');
    const defaultClosing = getClosingTimestamp(getEffectiveDeadline(notice, null, now));
    for (const { endDate, endTime } of notice.applicationWindows) {
      const closing = getClosingTimestamp({ date: endDate, time: endTime });
      assert.ok(closing <= now || closing >= defaultClosing);
    }
  });
});
