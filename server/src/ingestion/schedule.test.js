import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS, toKoreaTime, toTimestamp } from '@munpae/domain';
import { isIngestionDue } from './schedule.js';

const getInstant = (time, date = '2027-01-07') => toTimestamp(date, time);
const createRun = (startedAt, overrides) => ({
  startedAt: new Date(startedAt),
  finishedAt: new Date(startedAt + MINUTE_MS),
  error: null,
  ...overrides,
});

test('a day has eight runs, three hours apart', () => {
  let latestRun = createRun(getInstant('23:00', '2027-01-06'));
  const times = [];
  for (let now = getInstant('00:00'); now < getInstant('00:00') + DAY_MS; now += 5 * MINUTE_MS) {
    if (!isIngestionDue(latestRun, now)) continue;
    latestRun = createRun(now);
    times.push(toKoreaTime(now));
  }
  assert.deepEqual(times, ['02:00', '05:00', '08:00', '11:00', '14:00', '17:00', '20:00', '23:00']);
});

test("a missed or first run is due at once, except during APPLYHOME's reload", () => {
  for (const latestRun of [createRun(getInstant('08:00', '2027-01-02')), undefined]) {
    const isDueAt = (time) => isIngestionDue(latestRun, getInstant(time));
    assert.deepEqual(['00:00', '01:29', '01:30', '12:34', '23:49', '23:50'].filter(isDueAt), [
      '01:30',
      '12:34',
      '23:49',
    ]);
  }
});

test('a killed or failed run is retried after 15 minutes', () => {
  for (const overrides of [{ finishedAt: null }, { error: 'Connection terminated' }]) {
    const latestRun = createRun(getInstant('08:00'), overrides);
    assert.equal(isIngestionDue(latestRun, getInstant('08:14')), false);
    assert.equal(isIngestionDue(latestRun, getInstant('08:15')), true);
  }
});

test('a run recorded in the future does not suspend ingestion', () => {
  assert.equal(isIngestionDue(createRun(getInstant('08:00', '2030-01-01')), getInstant('08:00')), true);
});
