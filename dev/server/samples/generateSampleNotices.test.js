import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, HOUSING_TYPES, REGION_CODES } from '@munpae/domain';
import { generateSampleNotices } from './generateSampleNotices.js';
import { PROGRAMS } from './programs.js';
import { isBusinessDay } from './schedules.js';

const YEAR = { startDate: '2026-01-08', endDate: '2027-01-07' };

test('a later range leaves the notices of the overlap unchanged', () => {
  const [earlier, later] = [
    generateSampleNotices({ startDate: '2026-10-01', endDate: '2027-01-07' }),
    generateSampleNotices({ startDate: '2026-10-20', endDate: '2027-01-26' }),
  ].map((notices) => notices.filter(({ postedAt }) => postedAt >= '2026-11-01' && postedAt <= '2027-01-07'));
  assert.ok(earlier.length > 150);
  assert.deepEqual(later, earlier);
});

test('noticesPerDay sets the size, and seed the content', () => {
  const week = { startDate: '2027-01-12', endDate: '2027-01-17' };
  const countNotices = (noticesPerDay) => generateSampleNotices({ ...week, noticesPerDay }).length;
  assert.equal(countNotices(25) - countNotices(0), 100);
  assert.notDeepEqual(generateSampleNotices({ ...week, seed: 2 }), generateSampleNotices(week));
  assert.throws(() => generateSampleNotices({ ...week, noticesPerDay: 1000 }), /noticesPerDay/);
});

test('ids are unique, and every deadline is a business day after the posting date', () => {
  const notices = generateSampleNotices(YEAR);
  assert.equal(new Set(notices.map(({ serialNumber }) => serialNumber)).size, notices.length);
  for (const { postedAt, schedule } of notices.flatMap(({ revisions }) => revisions)) {
    for (const { endDate } of schedule.windows) assert.ok(isBusinessDay(endDate) && endDate > postedAt, endDate);
  }
  assert.deepEqual(['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04'].filter(isBusinessDay), ['2027-01-04']);
});

test('nearly every program has an unclosed notice on any day', () => {
  const notices = generateSampleNotices({ startDate: '2026-11-01', endDate: '2027-12-31' });
  const programCount = new Set(PROGRAMS).size;
  for (let today = '2027-01-01'; today < '2028'; today = addDays(today, 3)) {
    const unclosedNotices = notices.filter(
      ({ postedAt, revisions }) => postedAt <= today && revisions.at(-1).schedule.applyEnd >= today,
    );
    assert.ok(
      new Set(unclosedNotices.map(({ program }) => program).filter((program) => PROGRAMS.includes(program))).size >=
        programCount * 0.8,
      today,
    );
  }
});

test('any hundred days have every type, region and kind of revision', () => {
  const notices = generateSampleNotices({ startDate: '2026-09-01', endDate: '2029-12-31' });
  for (let today = '2027-01-01'; today < '2030'; today = addDays(today, 5)) {
    const startDate = addDays(today, -100);
    const recent = notices.filter(({ postedAt }) => postedAt >= startDate && postedAt <= today);
    const collectValues = (getValues) => new Set(recent.flatMap(getValues));
    assert.deepEqual(
      collectValues(({ program }) => program.housingType),
      new Set(HOUSING_TYPES),
      today,
    );
    assert.deepEqual(
      collectValues(({ sites }) => sites[0].regionCode),
      new Set(REGION_CODES),
      today,
    );
    assert.equal(collectValues(({ revisions }) => revisions.map(({ kind }) => kind)).size, 3, today);
  }
});
