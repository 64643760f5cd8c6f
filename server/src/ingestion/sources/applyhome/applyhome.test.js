import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, startAdapter } from '../fixtures.js';
import { createApartmentRow, createApplyhomeHandler, createOfficetelRow, createRankPeriod } from './fixtures.js';
import { parseApplyhomePayload } from './parse.js';

const EMPTY_DATASET = [200, { data: [], currentCount: 0, matchCount: 0, totalCount: 0 }];

const startApplyhome = (testContext, state) => startAdapter(testContext, 'APPLYHOME', createApplyhomeHandler(state));
const parseApartment = (overrides) => parseApplyhomePayload({ family: 'APT', row: createApartmentRow(overrides) });
const listWindows = ({ applicationWindows }) => applicationWindows.map(({ label, endDate }) => `${label} ${endDate}`);

test('a public sale has its windows, groups, areas and prices in won', async (t) => {
  const applyhome = await startApplyhome(t, { APT: [createApartmentRow()] });
  assert.equal((await applyhome.collect()).error, null);
  const record = applyhome.getRecord('2027000901');
  assertFields(record, {
    housingType: 'PUBLIC_SALE',
    tenure: 'SALE',
    issuer: 'LH',
    provinceNames: ['경기'],
    applyStart: '2027-01-18',
    applyEnd: '2027-01-20',
    applyEndTime: null,
    winnersAt: '2027-01-28',
    contractEnd: '2027-03-10',
    units: 240,
    areaMinM2: 59.86,
    areaMaxM2: 84.99,
    priceMinKrw: 480_000_000,
    priceMaxKrw: 1_250_000_000,
    applicantGroups: ['NEWLYWED', 'GENERAL'],
    eligibility: ['특별공급: 신혼부부 30세대, 노부모부양 4세대'],
    contact: '031-555-0100',
    scheduleCautions: [],
  });
  assert.deepEqual(
    record.applicationWindows.map(({ id, endDate, applicantGroups }) => [id, endDate, applicantGroups]),
    [
      ['special', '2027-01-18', ['NEWLYWED']],
      ['rank-1', '2027-01-19', ['GENERAL']],
      ['rank-2', '2027-01-20', ['GENERAL']],
    ],
  );
  assert.match(record.cautions[0], /^분양가상한제 주택/);
  assertFields(applyhome.requests.at(-1).query, { 'cond[PBLANC_NO::EQ]': '2027000901', perPage: '500' });
});

test('an officetel has its own period fields and a numeric id', async (t) => {
  const otherRows = ['0201', '0203', '0204'].map((code) =>
    createOfficetelRow({ PBLANC_NO: code, SEARCH_HOUSE_SECD: code }),
  );
  const applyhome = await startApplyhome(t, { URBTY: [createOfficetelRow(), ...otherRows] });
  assertFields((await applyhome.collect()).counts, { excludedRows: 2, requests: 4 });
  assertFields(applyhome.getRecord('2027950901'), {
    housingType: 'OFFICETEL',
    tenure: 'SALE',
    issuer: '솔내개발(주) 외',
    applyStart: '2027-01-11',
    applyEnd: '2027-01-12',
    applicationWindows: [],
    areaMinM2: 34.57,
    priceMinKrw: 240_000_000,
    depositMinKrw: null,
  });
  assert.equal(applyhome.getRecord('0201').housingType, 'URBAN');
});

test("a convertible rental's amount is its deposit", async (t) => {
  const applyhome = await startApplyhome(t, { APT: [createApartmentRow({ RENT_SECD: '1' })] });
  await applyhome.collect();
  assertFields(applyhome.getRecord('2027000901'), {
    housingType: 'OTHER_RENTAL',
    tenure: 'RENTAL',
    depositMinKrw: 480_000_000,
    priceMinKrw: null,
  });
});

test('paging follows matchCount, with a date filter in the format of the rows', async (t) => {
  const APT = ['1', '2', '3', '4'].map((PBLANC_NO) => createApartmentRow({ PBLANC_NO }));
  const applyhome = await startApplyhome(t, { APT, pageSize: 2 });
  await applyhome.collect();
  const queries = applyhome.requests.filter(({ path }) => /APT.*Detail$/.test(path)).map(({ query }) => query);
  assert.deepEqual(
    queries.map(({ page }) => page),
    ['1', '2'],
  );
  assert.equal(queries[0]['cond[RCRIT_PBLANC_DE::GTE]'], '2025-11-07');
  assert.equal(applyhome.payloads.size, 4);
});

test('an empty dataset during the nightly reload is an error', async (t) => {
  const applyhome = await startApplyhome(t, { intercept: () => EMPTY_DATASET });
  assert.equal((await applyhome.collect()).error, 'UNAVAILABLE: APPLYHOME: the dataset is empty');
});

test('a correction in place keeps the stored unit types while they cannot be fetched', async (t) => {
  const state = { URBTY: [createOfficetelRow()] };
  const applyhome = await startApplyhome(t, state);
  await applyhome.collect();
  state.URBTY = [createOfficetelRow({ SUBSCRPT_RCEPT_ENDDE: '2027-01-14' })];
  state.intercept = (path) => path.endsWith('Mdl') && EMPTY_DATASET;
  await applyhome.collect();
  assertFields(applyhome.getRecord('2027950901'), { applyEnd: '2027-01-14', priceMinKrw: 240_000_000 });
});

test('a renamed field in one family is an error, and the other family is saved', async (t) => {
  const { HOUSE_DTL_SECD, ...renamedRow } = createApartmentRow();
  const applyhome = await startApplyhome(t, { APT: [renamedRow], URBTY: [createOfficetelRow()] });
  assert.match((await applyhome.collect()).error, /^FORMAT: /);
  assert.deepEqual([...applyhome.payloads.keys()], ['2027950901']);
});

test('국민 housing counts only under the public housing act or from a public issuer', () => {
  const isIncluded = (overrides) => Boolean(parseApartment(overrides).record);
  assert.equal(isIncluded({ HOUSE_DTL_SECD: '01' }), false);
  assert.equal(isIncluded({ HOUSE_SECD: '09' }), false);
  assert.equal(isIncluded({ PUBLIC_HOUSE_SPCLW_APPLC_AT: 'N', BSNS_MBY_NM: '솔내건설(주)' }), false);
  assert.equal(isIncluded({ PUBLIC_HOUSE_SPCLW_APPLC_AT: 'N', BSNS_MBY_NM: '솔내개발공사' }), true);
  assert.equal(isIncluded({ BSNS_MBY_NM: '솔내건설(주)' }), true);
});

test('residence areas with different days get their own windows', () => {
  const { record } = parseApartment(createRankPeriod(1, 'ETC_AREA', '2027-01-20'));
  assert.deepEqual(listWindows(record), [
    '특별공급 2027-01-18',
    '1순위 (해당지역) 2027-01-19',
    '1순위 (기타지역) 2027-01-20',
    '2순위 2027-01-20',
  ]);
});

test("rank fields that only span an agency's own schedule are not presented as ranks", () => {
  const overrides = { SPSPLY_RCEPT_BGNDE: null, SPSPLY_RCEPT_ENDDE: null };
  const { record } = parseApartment(overrides);
  assert.deepEqual(listWindows(record), [
    '접수 기간 1 (대상은 공고문 확인) 2027-01-19',
    '접수 기간 2 (대상은 공고문 확인) 2027-01-20',
  ]);
  assert.equal(record.scheduleCautions.length, 1);
  assertFields(parseApartment({ ...overrides, HOUSE_SECD: '10' }).record, {
    housingType: 'NEWLYWED_HOPE',
    applicantGroups: ['NEWLYWED'],
    applyEnd: '2027-01-20',
    applicationWindows: [],
  });
});

test('special-supply dates without rank dates do not shorten the whole period', () => {
  const { record } = parseApartment({
    ...createRankPeriod(1, 'CRSPAREA', null),
    ...createRankPeriod(1, 'ETC_AREA', null),
    ...createRankPeriod(2, 'CRSPAREA', null),
  });
  assert.deepEqual(
    [record.applyEnd, listWindows(record)],
    ['2027-01-20', ['특별공급 2027-01-18', '그 밖의 접수 2027-01-20']],
  );
});
