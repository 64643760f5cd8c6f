import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@munpae/domain';
import fc from 'fast-check';
import { parseDate, parseDateTime, parsePeriod } from './dates.js';

test('every spelling of a date gives that date', () => {
  const property = fc.property(fc.nat(4000), (dayOffset) => {
    const date = addDays('2020-01-01', dayOffset);
    const [year, month, day] = date.split('-').map(Number);
    const digits = date.replaceAll('-', '');
    const spellings = [
      date,
      digits,
      Number(digits),
      `${digits}170000`,
      `${date}T00:00:00`,
      `${date} 17:00:00.0`,
      `${date}T17:00:00+09:00`,
      date.replaceAll('-', '.'),
      date.replaceAll('-', '/'),
      `\u00a0${year}. ${month}. ${day}.\u200b`,
      `${year}년 ${month}월 ${day}일 (수)`,
      `'${year - 2000}.${month}.${day}.(화).`,
      `‘${year - 2000}년 ${month}월 ${day}일`,
      `${year}.${month}.${day}. 16:00 이후`,
      digits.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]),
    ];
    for (const spelling of spellings) assert.equal(parseDate(spelling), date, `spelling ${spelling}`);
  });
  fc.assert(property, { seed: 20270107, numRuns: 200 });
});

test('impossible, placeholder, partial and ambiguous dates are unknown', () => {
  const values = [
    '2027.02.29',
    '20271301',
    '2027-04-31',
    '9999.12.31',
    '99991231',
    '2999.01',
    '2099-12-31',
    '0001.01.01',
    '0000. 0',
    '00000000',
    '1900-01-01',
    '2027.01',
    '202701',
    '2027011',
    '2027.01.123',
    '01/02/2027',
    '01/02/27',
    '20.01.2027',
    '2027-01-20T15:00:00Z',
    '2027.01.18, 01.19',
    '-',
    '',
    '별도안내',
    null,
    undefined,
    {},
    true,
  ];
  for (const value of values) assert.equal(parseDate(value), null, `value ${value}`);
});

test('times are read as written, and an unset or impossible one is unknown', () => {
  const cases = {
    '9:30': '09:30',
    '17시': '17:00',
    '오후 5시 30분': '17:30',
    '오후 12시': '12:00',
    '17:00까지': '17:00',
    '24:00': '23:59',
    '00:00': null,
    '25:00': null,
    '': null,
  };
  for (const [text, time] of Object.entries(cases))
    assert.deepEqual(parseDateTime(`2027.01.20 ${text}`), { date: '2027-01-20', time });
});

const PERIODS = {
  '2027.01.18 10:00 ~ 2027.01.20 17:00': ['2027-01-18', '10:00', '2027-01-20', '17:00'],
  '2027-01-18 - 2027-01-20': ['2027-01-18', null, '2027-01-20', null],
  '27.01.18.(월) 10:00～16:00 (※12~13시 제외)': ['2027-01-18', '10:00', '2027-01-18', '16:00'],
  '2026.12.28.(월) ∼ 1.5.(화) 17시': ['2026-12-28', null, '2027-01-05', '17:00'],
  '2027.1.18. ~ 1.20. 10:00~17:00': ['2027-01-18', '10:00', '2027-01-20', '17:00'],
  '2027년 1월 18일부터 1월 20일까지': ['2027-01-18', null, '2027-01-20', null],
  '2027.01.18 10시~5시': ['2027-01-18', '10:00', '2027-01-18', null],
  '2027.01.18 10시 ~ 01.20 5시': ['2027-01-18', '10:00', '2027-01-20', null],
  '2027.01.18 9시 ~ 2027.01.20 9:00': ['2027-01-18', '09:00', '2027-01-20', null],
  '2027.01.18 2시 ~ 01.20 오후 5시': ['2027-01-18', null, '2027-01-20', '17:00'],
  '2027.1.18. ~ 1.20. 9:30~5:00': ['2027-01-18', '09:30', '2027-01-20', null],
  '2027.01.20 5시까지': [null, null, '2027-01-20', null],
  '2027.01.18.(월)': ['2027-01-18', null, '2027-01-18', null],
  '2027.01.20 17:00까지': [null, null, '2027-01-20', '17:00'],
  '2027.01.18 09:00 ~': ['2027-01-18', '09:00', null, null],
  '2027.01.18 09:00': ['2027-01-18', '09:00', null, null],
  '2027.01.18 ~ 소진 시까지': ['2027-01-18', null, null, null],
  '2027.03.18 ~ 2.20': ['2027-03-18', null, null, null],
  '2027.01.25 ~ 2027.01.20': [null, null, '2027-01-20', null],
  '~': [null, null, null, null],
};
for (const [text, expected] of Object.entries(PERIODS)) {
  test(`period "${text}"`, () => assert.deepEqual(Object.values(parsePeriod(text)), expected));
}

test('a date before many unclosed parentheses is unknown', () => {
  assert.equal(parseDate(`2027.01.18(월) ${'('.repeat(1_000_000)}`), null);
});
