import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkProperty, dateArbitrary, noticeArbitrary } from '../../../test/support/arbitraries.js';
import { createMultiWindowNotice, createNotice, createWindow, NOW } from '../../../test/support/notices.js';
import { toTimestamp } from './dates.js';
import {
  FINAL_WINDOW_ID,
  getClosingTimestamp,
  getDaysLeft,
  getEffectiveDeadline,
  hasDeadlinePassed,
  hasMultipleDeadlines,
  isWindowChosen,
  listDeadlines,
  needsWindowChoice,
} from './deadlines.js';

const SALE = createMultiWindowNotice();

test('the choices are the windows by date, then the final deadline', () => {
  const listIds = (notice) => listDeadlines(notice).map(({ windowId }) => windowId);
  assert.deepEqual(listIds(SALE), ['pre-subscription', 'special', 'general', FINAL_WINDOW_ID]);
  assert.deepEqual(listIds(createNotice()), [FINAL_WINDOW_ID]);
});

test('the default window is the earliest still ahead, except that of pre-subscription winners', () => {
  assert.equal(getEffectiveDeadline(SALE, null, NOW).windowId, 'special');
  assert.equal(getEffectiveDeadline(SALE, null, toTimestamp('2027-01-18', '17:00')).windowId, 'general');
  assert.equal(getEffectiveDeadline(createNotice(), null, NOW).windowId, FINAL_WINDOW_ID);
});

test('a choice precedes a suggestion, which holds only while it is ahead and unrestricted', () => {
  assert.equal(getEffectiveDeadline(SALE, null, NOW, 'general').windowId, 'general');
  assert.equal(getEffectiveDeadline(SALE, 'special', NOW, 'general').windowId, 'special');
  assert.equal(getEffectiveDeadline(SALE, null, toTimestamp('2027-01-19'), 'special').windowId, 'general');
  assert.equal(getEffectiveDeadline(SALE, null, NOW, 'pre-subscription').windowId, 'special');
});

test('while the chosen window is absent, the earliest of its kind applies', () => {
  const createSale = (...windows) =>
    createMultiWindowNotice({
      applyEnd: '2027-01-21',
      applicationWindows: [['special', '18'], ...windows].map(([id, day]) =>
        createWindow(id, id, null, `2027-01-${day}`),
      ),
    });
  const split = createSale(['rank-1-e3178ec0', '21'], ['rank-1-eb36ceeb', '20'], ['other-0123abcd', '19']);
  assert.equal(getEffectiveDeadline(split, 'rank-1', NOW).date, '2027-01-20');
  assert.equal(getEffectiveDeadline(split, 'other-4567abcd', NOW).windowId, 'special');
  const joined = createSale(['rank-1', '21']);
  assert.equal(getEffectiveDeadline(joined, 'rank-1-eb36ceeb-2', NOW).windowId, 'rank-1');
  assert.deepEqual([isWindowChosen(split, 'rank-1'), isWindowChosen(joined, 'rank-1-eb36ceeb')], [false, true]);
});

test('closing times that differ on one day are a choice, unless the earlier one is restricted', () => {
  const createRental = (onSite) =>
    createNotice({
      applicationWindows: [
        createWindow('online', '온라인 접수', '2027-01-15', '2027-01-17'),
        createWindow('on-site', '현장 접수', '2027-01-15', '2027-01-17', onSite),
      ],
    });
  const describeNotice = (notice) => [
    hasMultipleDeadlines(notice),
    needsWindowChoice(notice),
    ...[null, 'on-site', 'online'].map((windowId) => getEffectiveDeadline(notice, windowId, NOW).time),
  ];
  assert.deepEqual(describeNotice(createRental({})), [false, false, '17:00', '17:00', '17:00']);
  assert.deepEqual(describeNotice(createRental({ endTime: '15:00' })), [true, true, '15:00', '15:00', '17:00']);
  const restricted = createRental({ endTime: '15:00', isRestricted: true });
  assert.deepEqual(describeNotice(restricted), [true, false, '17:00', '15:00', '17:00']);
});

test('the window of pre-subscription winners alone raises no question', () => {
  const notice = createMultiWindowNotice({ applicationWindows: SALE.applicationWindows.toSpliced(1, 1) });
  assert.deepEqual([hasMultipleDeadlines(notice), needsWindowChoice(notice)], [true, false]);
});

test('a stored window does not drift with time, and a missing one gives the default', () => {
  assert.equal(getEffectiveDeadline(SALE, 'special', toTimestamp('2027-01-19')).date, '2027-01-18');
  assert.equal(getEffectiveDeadline(SALE, FINAL_WINDOW_ID, NOW).date, '2027-01-20');
  assert.equal(getEffectiveDeadline(SALE, 'removed', NOW).date, '2027-01-18');
});

test('D-n counts to the chosen deadline, and otherwise to the next one', () => {
  assert.equal(getDaysLeft(getEffectiveDeadline(SALE, 'general', NOW), NOW), 13);
  assert.equal(getDaysLeft(getEffectiveDeadline(SALE, null, NOW), NOW), 11);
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
