import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkProperty, noticesArbitrary } from '../../../test/support/arbitraries.js';
import { createNotice, TODAY } from '../../../test/support/notices.js';
import { SORT_ORDERS } from './enums.js';
import { sortNotices } from './sorting.js';

const NOTICES = [
  createNotice({ id: 'LH:closed-earlier', applyEnd: '2026-11-01', postedAt: '2026-10-01' }),
  createNotice({ id: 'LH:later', applyEnd: '2027-02-01', postedAt: '2027-01-05' }),
  createNotice({ id: 'LH:closed', applyEnd: '2027-01-06', postedAt: '2026-12-30' }),
  createNotice({ id: 'LH:today', applyEnd: TODAY, applyEndTime: null, postedAt: '2026-12-02' }),
  createNotice({ id: 'LH:today-16', applyEnd: TODAY, applyEndTime: '16:00', postedAt: '2026-12-01' }),
];
const listSorted = (sort) => sortNotices(NOTICES, sort, TODAY).map(({ sourceId }) => sourceId);

test('CLOSING lists unclosed notices by deadline, then closed ones from the most recent', () => {
  assert.deepEqual(listSorted('CLOSING'), ['today-16', 'today', 'later', 'closed', 'closed-earlier']);
});

test('CLOSING lists a postponed notice after those with a deadline ahead', () => {
  const postponed = createNotice({ id: 'LH:postponed', applyEnd: '2027-01-01', isPostponed: true });
  assert.equal(sortNotices([postponed, ...NOTICES], 'CLOSING', TODAY).indexOf(postponed), 3);
});

test('NEWEST lists by posting date', () => {
  assert.deepEqual(listSorted('NEWEST'), ['later', 'closed', 'today', 'today-16', 'closed-earlier']);
});

test('the order does not depend on the input order', () => {
  checkProperty(noticesArbitrary, fc.constantFrom(...SORT_ORDERS), (notices, sort) => {
    assert.deepEqual(sortNotices(notices, sort, TODAY), sortNotices(notices.toReversed(), sort, TODAY));
  });
});
