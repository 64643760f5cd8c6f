import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkProperty, dateArbitrary } from '../../../test/support/arbitraries.js';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekday,
  isValidClosingTime,
  isValidDate,
  isValidTime,
  MINUTE_MS,
  toKoreaDate,
  toKoreaTime,
  toTimestamp,
} from './dates.js';

const minuteArbitrary = fc
  .integer({ min: Date.UTC(2000, 0) / MINUTE_MS, max: Date.UTC(2050, 0) / MINUTE_MS })
  .map((minuteCount) => minuteCount * MINUTE_MS);
const koreaFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Asia/Seoul',
  dateStyle: 'short',
  timeStyle: 'short',
});

for (const timeZone of ['Asia/Seoul', 'UTC', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
  test(`Korea time agrees with the time zone database when the system is in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    checkProperty(minuteArbitrary, (timestamp) => {
      const [date, time] = [toKoreaDate(timestamp), toKoreaTime(timestamp)];
      assert.equal(`${date} ${time}`, koreaFormat.format(timestamp));
      assert.equal(toTimestamp(date, time), timestamp);
    });
    assert.equal(getWeekday('2027-01-07'), 4);
    assert.equal(countDaysBetween('2027-03-13', '2027-03-15'), 2);
  });
}

test('the Korean date changes at 15:00 UTC', () => {
  assert.equal(toKoreaDate(Date.parse('2026-12-31T14:59:59.999Z')), '2026-12-31');
  assert.equal(toKoreaDate(Date.parse('2026-12-31T15:00:00.000Z')), '2027-01-01');
});

test('countDaysBetween inverts addDays', () => {
  checkProperty(dateArbitrary, fc.integer({ min: -4000, max: 4000 }), (date, dayCount) => {
    assert.equal(countDaysBetween(date, addDays(date, dayCount)), dayCount);
  });
});

test('addMonths clamps the day to the target month', () => {
  assert.equal(addMonths('2027-01-31', 1), '2027-02-28');
  assert.equal(addMonths('2028-02-29', -12), '2027-02-28');
  assert.equal(addMonths('2027-01-15', -1), '2026-12-15');
});

test('impossible dates and times are invalid', () => {
  assert.deepEqual(['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-1', '', null].filter(isValidDate), [
    '2028-02-29',
  ]);
  assert.deepEqual(['00:00', '23:59', '24:00', '9:00', '09:60', null].filter(isValidTime), ['00:00', '23:59']);
});

test('a closing time can be 24:00, which is the next midnight', () => {
  assert.deepEqual(['23:59', '24:00', '24:01', '25:00'].filter(isValidClosingTime), ['23:59', '24:00']);
  assert.equal(toTimestamp('2026-12-31', '24:00'), toTimestamp('2027-01-01'));
});
