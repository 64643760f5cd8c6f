import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkProperty, dateArbitrary, noticeArbitrary } from '../../../test/support/arbitraries.js';
import { addDays } from './dates.js';
import { STATUSES } from './enums.js';
import { formatCountdown, getStatus, isClosed } from './status.js';

const NOTICE = { applyStart: '2027-01-10', applyEnd: '2027-01-12', winnersAt: '2027-01-20' };

test('the status changes on each boundary day', () => {
  const dates = ['2027-01-09', '2027-01-10', '2027-01-12', '2027-01-13', '2027-01-19', '2027-01-20'];
  assert.deepEqual(
    dates.map((today) => getStatus(NOTICE, today)),
    ['UPCOMING', 'OPEN', 'OPEN', 'CLOSED', 'CLOSED', 'ANNOUNCED'],
  );
  assert.equal(getStatus({ ...NOTICE, winnersAt: null }, '2028-01-01'), 'CLOSED');
});

test('OPEN takes precedence over ANNOUNCED', () => {
  assert.equal(getStatus({ ...NOTICE, winnersAt: '2027-01-10' }, '2027-01-11'), 'OPEN');
});

test('a notice without applyStart is UPCOMING until its last day', () => {
  assert.equal(getStatus({ applyEnd: '2027-01-12' }, '2027-01-11'), 'UPCOMING');
  assert.equal(getStatus({ applyEnd: '2027-01-12' }, '2027-01-12'), 'OPEN');
});

test('a postponed notice neither opens nor closes on its superseded dates', () => {
  const notice = { ...NOTICE, isPostponed: true };
  for (const today of ['2027-01-11', '2027-01-13', '2027-01-20']) {
    assert.deepEqual([getStatus(notice, today), isClosed(notice, today)], ['UPCOMING', false]);
  }
});

test('the status never moves backwards', () => {
  checkProperty(noticeArbitrary, dateArbitrary, (notice, today) => {
    assert.ok(STATUSES.indexOf(getStatus(notice, today)) <= STATUSES.indexOf(getStatus(notice, addDays(today, 1))));
  });
});

test('formatCountdown writes D-Day for zero', () => {
  assert.deepEqual([0, 5].map(formatCountdown), ['D-Day', 'D-5']);
});
