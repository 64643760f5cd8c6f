import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TODAY } from '../../../test/support/notices.js';
import { DAY_MS } from './dates.js';
import { formatCompactKrw, formatDate, formatInstant, formatKrw, formatLongDate, formatMonth } from './formatting.js';

const formatInBothLocales = (formatValue, value) => ['ko', 'en'].map((locale) => formatValue(value, locale, TODAY));

test('a date has its weekday, and its year unless that is the current one', () => {
  assert.deepEqual(formatInBothLocales(formatDate, '2027-01-18'), ['1.18(월)', 'Mon, Jan 18']);
  assert.deepEqual(formatInBothLocales(formatDate, '2026-12-30'), ['2026.12.30(수)', 'Wed, Dec 30, 2026']);
  assert.deepEqual(formatInBothLocales(formatLongDate, TODAY), ['1월 7일 목요일', 'Thursday, January 7']);
  assert.deepEqual(formatInBothLocales(formatMonth, '2027-01'), ['2027년 1월', 'January 2027']);
});

test('an instant has its date unless it is today', () => {
  assert.deepEqual(formatInBothLocales(formatInstant, NOW), ['10:00', '10:00']);
  assert.deepEqual(formatInBothLocales(formatInstant, NOW - DAY_MS), ['1.6(수) 10:00', 'Wed, Jan 6 10:00']);
});

test('exact amounts use 만 and 억 in Korean', () => {
  assert.deepEqual(formatInBothLocales(formatKrw, 4_576_036), ['457만 6,036원', '₩4,576,036']);
  assert.deepEqual(formatInBothLocales(formatKrw, 345_000_000), ['3억 4,500만 원', '₩345,000,000']);
  assert.deepEqual(formatInBothLocales(formatKrw, 0), ['0원', '₩0']);
});

test('compact amounts round to the nearest displayed digit', () => {
  assert.deepEqual(formatInBothLocales(formatCompactKrw, 138_640), ['13.9만', '₩139K']);
  assert.deepEqual(formatInBothLocales(formatCompactKrw, 999_600), ['100만', '₩1M']);
  assert.deepEqual(formatInBothLocales(formatCompactKrw, 31_994_000), ['3,199만', '₩32M']);
  assert.deepEqual(formatInBothLocales(formatCompactKrw, 1_200_000_000), ['12억', '₩1.2B']);
});
