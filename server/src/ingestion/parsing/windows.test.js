import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@munpae/domain';
import fc from 'fast-check';
import { resolveSchedule } from './schedule.js';
import { buildWindows } from './windows.js';

const createEntry = (fields, dayOffset, endTime = null) => ({
  ...fields,
  startDate: '2027-01-11',
  startTime: null,
  endDate: addDays('2027-01-11', dayOffset),
  endTime,
});
const listIds = (entries) => buildWindows(entries).map(({ id }) => id);

test('complexes with one period need no window, even if only some give the closing time', () => {
  const entries = [createEntry({ siteName: '솔내' }, 1, '16:00'), createEntry({ siteName: '새빛' }, 1)];
  const { applicationWindows, applyEndTime } = resolveSchedule({ entries });
  assert.deepEqual([applicationWindows, applyEndTime], [[], '16:00']);
});

test('a complex keeps its window id when the complexes swap days or its spacing changes', () => {
  const ids = listIds([createEntry({ siteName: '솔내 1단지' }, 1), createEntry({ siteName: '새빛' }, 2)]);
  assert.deepEqual(
    listIds([createEntry({ siteName: '솔내1단지' }, 2), createEntry({ siteName: '새빛' }, 1)]),
    ids.toReversed(),
  );
  assert.equal(ids.length, 2);
});

test('later stages that differ by complex give the earliest date and a caution', () => {
  const followUps = ['2027-03-09', '2027-03-02', '2026-12-01'].map((documentEnd) => ({ documentEnd }));
  const { documentEnd, scheduleCautions } = resolveSchedule({ entries: [createEntry({}, 1)], followUps });
  assert.deepEqual([documentEnd, scheduleCautions.length], ['2027-03-02', 1]);
});

test('windows keep every deadline under unique ids, in any row order and after a postponement', () => {
  const fields = fc.record({
    label: fc.constantFrom(null, '신혼부부특별', '기관추천', '일반공급(우선)', '1순위', '동호지정', '동호 지정'),
    siteName: fc.constantFrom(null, '솔내 1단지', '솔내1단지', '새빛'),
  });
  const entry = fc
    .tuple(fields, fc.nat(3), fc.constantFrom(null, '16:00', '17:00'))
    .map((values) => createEntry(...values));
  const listDeadlines = (periods) => [...new Set(periods.map(({ endDate }) => endDate))].sort();
  const property = fc.property(fc.array(entry, { minLength: 1, maxLength: 8 }), (entries) => {
    const windows = buildWindows(entries);
    const ids = listIds(entries);
    assert.equal(new Set(ids).size, ids.length);
    if (listDeadlines(entries).length > 1) assert.deepEqual(listDeadlines(windows), listDeadlines(entries));
    assert.deepEqual(buildWindows(entries.toReversed()), windows);
    assert.deepEqual(listIds(entries.map((period) => ({ ...period, endDate: addDays(period.endDate, 30) }))), ids);
  });
  fc.assert(property, { seed: 20270107, numRuns: 300 });
});
