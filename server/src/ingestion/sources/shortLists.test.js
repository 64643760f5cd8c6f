import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@munpae/domain';
import { assertFields, startAdapter } from './fixtures.js';
import { createDwelling } from './hug/fixtures.js';
import { createLhHandler, createListRow, createReply } from './lh/fixtures.js';
import { createMyhomeHandler, createRow } from './myhome/fixtures.js';

const createList = (length, createItem) => Array.from({ length }, (_value, index) => createItem(index + 1));

async function collectOnce(testContext, source, createHandler, state) {
  const adapter = await startAdapter(testContext, source, createHandler(state));
  assert.equal((await adapter.collect()).error, null);
  return { ...adapter, state };
}

describe('LH', () => {
  const createRows = (length) => createList(length, (number) => createListRow({ PAN_ID: String(number) }));

  test('a page that repeats page 1 is reported', async (t) => {
    const lh = await collectOnce(t, 'LH', createLhHandler, { rows: createRows(4), pageSize: 2 });
    const dsList = createRows(2).map((row) => ({ ...row, ALL_CNT: '4' }));
    lh.state.intercept = (name, query) => name === 'list' && createReply(query, { dsList });
    assert.equal((await lh.collect()).error, 'FORMAT: LH list: the list ends after 2 of its 4 rows');
  });

  test('one housing type that is suddenly empty is reported', async (t) => {
    const rows = [...createRows(2), createListRow({ PAN_ID: '9', UPP_AIS_TP_CD: '13' })];
    const lh = await collectOnce(t, 'LH', createLhHandler, { rows });
    rows.pop();
    assert.equal((await lh.collect()).error, 'UNAVAILABLE: LH list: list 13 shrank from 1 to 0 notices');
  });
});

describe('MYHOME', () => {
  const startMyhome = (t, rental) => collectOnce(t, 'MYHOME', createMyhomeHandler, { rental });
  const createNotices = (length) => createList(length, (number) => createRow({ pblancId: String(number) }));

  test('an empty list fails for as long as many of its notices are open', async (t) => {
    const myhome = await startMyhome(t, createNotices(12));
    myhome.state.rental = [];
    for (const elapsedMs of [HOUR_MS, 3 * DAY_MS]) {
      myhome.advanceClock(elapsedMs);
      assert.equal((await myhome.collect()).error, 'UNAVAILABLE: MYHOME: list rental shrank from 12 to 0 notices');
    }
    myhome.state.rental = createNotices(11);
    assert.equal((await myhome.collect()).error, null);
  });

  test('a list that has dropped its closed notices succeeds', async (t) => {
    const myhome = await startMyhome(t, createNotices(3));
    myhome.state.rental = [];
    assert.equal((await myhome.collect({ today: '2027-01-21' })).error, null);
  });

  test("a complex's row that is absent for one run changes nothing, however often that happens", async (t) => {
    const rows = [createRow(), createRow({ houseSn: 2, hsmpNm: '솔내', endDe: '20270125' })];
    const myhome = await startMyhome(t, rows);
    const payloadJson = JSON.stringify([...myhome.payloads]);
    for (const rental of [[rows[0]], rows, [rows[1]], rows]) {
      myhome.state.rental = rental;
      myhome.advanceClock(DAY_MS);
      const { error, warnings } = await myhome.collect();
      const expectedIds = rental === rows ? [] : ['rental-30001'];
      assert.deepEqual([error, warnings.map(({ sourceId }) => sourceId)], [null, expectedIds]);
      assert.equal(JSON.stringify([...myhome.payloads]), payloadJson);
    }
  });

  test('a deadline that moves while a row is absent moves for the whole notice', async (t) => {
    const myhome = await startMyhome(t, [createRow(), createRow({ houseSn: 2, hsmpNm: '솔내' })]);
    myhome.state.rental = [createRow({ endDe: '20270119' })];
    await myhome.collect();
    assertFields(myhome.getRecord('rental-30001'), { applyEnd: '2027-01-19', applicationWindows: [], units: 160 });
  });
});

describe('HUG', () => {
  const createDwellings = (length) =>
    createList(length, (number) => createDwelling({ EXUS_ARA: `${20 + (number % 5)}` }));
  const startHug = (t) => collectOnce(t, 'HUG', (state) => () => [200, state.rows], { rows: createDwellings(24) });

  test('half of the dwellings is a failure that keeps the record, until it has lasted 12 hours', async (t) => {
    const hug = await startHug(t);
    const record = hug.getRecord('20270106-11');
    hug.state.rows = createDwellings(12);
    for (const elapsedMs of [3 * HOUR_MS, 11 * HOUR_MS]) {
      hug.advanceClock(elapsedMs);
      assert.equal((await hug.collect()).error, 'UNAVAILABLE: HUG: 12 of the 24 dwellings of 20270106-11 are absent');
      assert.deepEqual(hug.getRecord('20270106-11'), record);
    }
    hug.advanceClock(HOUR_MS);
    assert.deepEqual([(await hug.collect()).error, hug.getRecord('20270106-11').units], [null, 12]);
  });

  test('an empty array is a warning for the operator, not an error', async (t) => {
    const hug = await startHug(t);
    hug.state.rows = [];
    const { error, warnings } = await hug.collect();
    assert.deepEqual([error, warnings.map(({ code }) => code)], [null, ['EMPTY_RESPONSE']]);
    assert.match((await hug.checkAccess())[0].warning, /HUG_API_KEY/);
    assert.equal(hug.getRecord('20270106-11').units, 24);
  });
});
