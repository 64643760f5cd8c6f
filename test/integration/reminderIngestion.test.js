import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, toTimestamp } from '@munpae/domain';
import { createApartmentRow, createRankPeriod } from '../../server/src/ingestion/sources/applyhome/fixtures.js';
import * as lh from '../../server/src/ingestion/sources/lh/fixtures.js';
import { readNotices, setUpIngestion } from './ingestion/harness.js';
import { createLhRow, createMyhomeRow } from './ingestion/providers.js';

test("a correction of another region's day leaves a rank 1 reminder unchanged", async (context) => {
  const createRow = (otherRegionsDate) =>
    createApartmentRow({
      RCEPT_ENDDE: otherRegionsDate,
      ...createRankPeriod(1, 'CRSPAREA', '2027-01-20'),
      ...createRankPeriod(1, 'ETC_AREA', otherRegionsDate),
      ...createRankPeriod(2, 'CRSPAREA', null),
    });
  const { ingest, state, addReminder } = await setUpIngestion(context, { applyhomeRows: [createRow('2027-01-20')] });
  await ingest();
  const { readReminders, receivePushKinds } = await addReminder('APPLYHOME:2027000901', 'rank-1');

  state.applyhomeRows = [createRow('2027-01-21')];
  await ingest();
  const [{ windowId, deadlineDate, state: reminderState }] = await readReminders();
  assert.deepEqual([windowId, deadlineDate, reminderState], ['rank-1', '2027-01-20', 'SCHEDULED']);
  assert.deepEqual(await receivePushKinds(), []);
  const { dateChanges, correctedAt } = (await readNotices())['APPLYHOME:2027000901'];
  assert.deepEqual(
    dateChanges.filter(({ field }) => field === 'windowEnd'),
    [{ field: 'windowEnd', label: '1순위 (기타지역)', previous: '2027-01-20', current: '2027-01-21' }],
  );
  assert.equal(correctedAt, '2027-01-07');
});

test("the chosen complex's row can be absent for one run without any change", async (context) => {
  const myhomeRows = [
    createMyhomeRow(1, 1, { houseSn: 1, hsmpNm: '솔내마을', endDe: '20270118' }),
    createMyhomeRow(1, 1, { houseSn: 2, hsmpNm: '새빛마을', endDe: '20270120' }),
  ];
  const { ingest, state, clock, addReminder } = await setUpIngestion(context, { myhomeRows });
  await ingest();
  const notices = await readNotices();
  const { id: windowId } = notices['MYHOME:rental-1'].applicationWindows.find(({ label }) => label === '새빛마을');
  const { readReminders, receivePushKinds } = await addReminder('MYHOME:rental-1', windowId);
  const reminders = await readReminders();

  for (const rows of [myhomeRows.slice(0, 1), myhomeRows]) {
    state.myhomeRows = rows;
    clock.time += 3 * HOUR_MS;
    await ingest();
    assert.deepEqual([await readNotices(), await readReminders(), await receivePushKinds()], [notices, reminders, []]);
  }
});

/** Serves one LH notice whose detail has the rows that `getSchedules()` returns. */
const createLhState = (row, getSchedules) => ({
  intercept: (source, request) =>
    source === 'LH' &&
    lh.createLhHandler({
      rows: [row],
      detail: { ...lh.RENTAL_DETAIL, dsSplScdl: getSchedules() },
      supply: lh.RENTAL_SUPPLY,
    })(request),
});

test("a closed notice's moved document deadline appears within a day, beside its results link", async (context) => {
  let schedule = lh.createRentalSchedule();
  const { ingest, clock } = await setUpIngestion(
    context,
    createLhState(createLhRow(1), () => [schedule]),
  );
  clock.time = toTimestamp('2027-01-27', '09:00');
  await ingest();
  schedule = lh.createRentalSchedule({ PPR_ACP_CLSG_DT: '2027.02.03' });
  clock.time += DAY_MS;
  await ingest();
  const { documentEnd, resultsUrl } = (await readNotices())['LH:1'];
  assert.equal(documentEnd, '2027-02-03');
  assert.match(resultsUrl, /^https:\/\/apply\.lh\.or\.kr\//);
});

test("a window's closing time is a date change", async (context) => {
  let closingTime = '17:00';
  const state = createLhState(createLhRow(1, lh.SALE_TYPE), () => [
    lh.createSaleSchedule('신혼부부특별', `2027.01.18 10:00 ~ 2027.01.18 ${closingTime}`),
    lh.createSaleSchedule('일반공급(추첨)', '2027.01.19 10:00 ~ 2027.01.20 17:00'),
  ]);
  const { ingest, clock } = await setUpIngestion(context, state);
  await ingest();
  closingTime = '14:00';
  clock.time += DAY_MS;
  await ingest();
  assert.deepEqual((await readNotices())['LH:1'].dateChanges, [
    { field: 'windowEndTime', label: '특별공급', previous: '17:00', current: '14:00' },
  ]);
});
