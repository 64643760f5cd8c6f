import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDateInput } from './dateInput.js';

const RANGE = { minDate: '1907-01-07', maxDate: '2027-01-07' };

test('reads a date however it is separated', () => {
  const inputs = [
    ...['1998.3.5', '19980305', '1998년 3월 5일', '1998-03-05', '1998/3/5', '1998. 3. 5.', ' 1998 3 5 ', '1998,3,5'],
    ...['１９９８．３．５', '980305', "'98.3.5", '98년3월5일생', '1998.0305', '1998년 3월 5일'.normalize('NFD')],
  ];
  for (const input of inputs) assert.deepEqual(parseDateInput(input, RANGE), { value: '1998-03-05' }, input);
});

test('accepts a leap day and both ends of the range', () => {
  for (const value of ['2000-02-29', RANGE.minDate, RANGE.maxDate])
    assert.deepEqual(parseDateInput(value, RANGE), { value });
});

const UNREADABLE_INPUTS = {
  DATE_INCOMPLETE: ['1998', '1998.3', '199803', '200111', '1998035', '28'],
  DATE_ORDER: ['3/5/1998', '05.03.1998'],
  DATE_NONEXISTENT: ['1998.2.29', '19981305', '1998.4.31', '1998.0.5'],
  DATE_CENTURY: ['25.3.5', '250305'],
  DATE_TOO_LATE: ['2027.1.8', '29980305'],
  DATE_TOO_EARLY: ['1898.3.5'],
  DATE_UNREADABLE: ['스물여덟', 'March 5, 1998', '199803051', '980305-1234567'],
};

for (const [error, inputs] of Object.entries(UNREADABLE_INPUTS)) {
  test(`reports ${error}`, () => {
    for (const input of inputs) assert.deepEqual(parseDateInput(input, RANGE), { error }, input);
  });
}
