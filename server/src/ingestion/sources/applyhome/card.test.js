import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compactValue } from '../../merging/compactValue.js';
import { createApartmentRow, createOfficetelRow } from './fixtures.js';
import { parseApplyhomePayload } from './parse.js';

const parseApartment = (overrides, content) =>
  compactValue(
    parseApplyhomePayload({ family: 'APT', row: createApartmentRow(overrides), unitTypes: { content } }).record,
  );

test('a unit type has its general and special units and its highest price', () => {
  const unitRow = { HOUSE_TY: '059.8600A', LTTOT_TOP_AMOUNT: '48,000', SUPLY_HSHLDCO: 13, SPSPLY_HSHLDCO: 30 };
  const { unitTypes, moveInMonth } = parseApartment({ MVN_PREARNGE_YM: '202910' }, [unitRow]);
  assert.deepEqual(unitTypes, [
    {
      name: '59A',
      areaM2: 59.86,
      units: 43,
      applicantGroups: [],
      amounts: [{ priceKrw: 480_000_000, basis: 'MAXIMUM' }],
    },
  ]);
  assert.equal(moveInMonth, '2029-10');
});

test('a sale on 청약홈 links it, with a period only if all applicants share one', () => {
  const method = { kind: 'ONLINE', url: 'https://www.applyhome.co.kr' };
  assert.deepEqual(parseApartment().applicationMethods, [method]);
  const { record } = parseApplyhomePayload({ family: 'URBTY', row: createOfficetelRow() });
  assert.deepEqual(compactValue(record.applicationMethods), [
    { ...method, startDate: '2027-01-11', endDate: '2027-01-12' },
  ]);
});

test("an agency's own sale links its application site, and never an advertising site", () => {
  const listUrls = (HMPG_ADRES) =>
    parseApartment({ SPSPLY_RCEPT_ENDDE: null, HMPG_ADRES }).applicationMethods.map(({ url }) => url);
  assert.deepEqual(listUrls('https://www.apply.lh.or.kr/'), ['https://apply.lh.or.kr']);
  assert.deepEqual(listUrls('https://solnae.example'), []);
});
