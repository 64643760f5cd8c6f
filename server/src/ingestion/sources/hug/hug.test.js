import assert from 'node:assert/strict';
import { test } from 'node:test';
import { API_KEY, assertFields, startAdapter } from '../fixtures.js';
import { createDwelling } from './fixtures.js';

async function collectRows(testContext, body) {
  const hug = await startAdapter(testContext, 'HUG', () => [200, body]);
  return { ...hug, ...(await hug.collect()) };
}

test('a round becomes one notice per province, and equal dwellings all count', async (t) => {
  const hug = await collectRows(t, [
    createDwelling({ AREA_DTL_DCD_NM: '서울 강북구', EXUS_ARA: '18.25', LEAS_GUAR_WN: '88,000,000' }),
    createDwelling(),
    createDwelling({ AREA_DCD_NM: '경기도', AREA_DTL_DCD_NM: '경기 부천시 원미구' }),
    createDwelling(),
  ]);
  assert.deepEqual(hug.requests, [{ path: '/SelectListInfo.do', query: { API_KEY } }]);
  const record = hug.getRecord('20270106-11');
  assertFields(record, {
    title: 'HUG 든든전세주택 입주자 모집 (서울, 2027.01.06 공고)',
    housingType: 'SECURE_JEONSE',
    applicantGroups: [],
    applyStart: '2027-01-06',
    applyEnd: '2027-01-18',
    applyEndTime: '17:00',
    applicationWindows: [],
    winnersAt: null,
    units: 3,
    areaMinM2: 18.25,
    areaMaxM2: 41.5,
    depositMinKrw: 88_000_000,
  });
  assert.deepEqual(
    record.sites.map(({ districtName }) => districtName),
    ['은평구', '강북구'],
  );
  assert.equal(hug.getRecord('20270106-41').sites[0].districtName, '부천시 원미구');
});

test("the guide's field spelling, padding and another row order give the same record", async (t) => {
  const { AREA_DCD_NM, ...guideRow } = createDwelling({ RN: '2', SBSR_RCVI_EDT: '2027년 01월 18일 17:00' });
  const smallDwelling = createDwelling({ EXUS_ARA: '20' });
  const clean = await collectRows(t, [createDwelling(), smallDwelling]);
  const variant = await collectRows(t, [smallDwelling, { ...guideRow, ' AREA_DCD_NM': `${AREA_DCD_NM}      ` }]);
  assert.deepEqual(variant.getRecord('20270106-11'), clean.getRecord('20270106-11'));
});

test('an extended round keeps its id', async (t) => {
  const hug = await collectRows(t, [createDwelling({ SBSR_RCVI_EDT: '20270125170000' })]);
  assert.equal(hug.getRecord('20270106-11').applyEnd, '2027-01-25');
});

test('NO_DATA between rounds is a success', async (t) => {
  const { error, payloads } = await collectRows(t, [{ ERROR_CODE: '03', ERROR_MSG: 'NO_DATA' }]);
  assert.deepEqual([error, payloads.size], [null, 0]);
});

test('a dwelling without a province does not stop the others', async (t) => {
  const { error, counts, payloads } = await collectRows(t, [
    createDwelling({ AREA_DCD_NM: '', AREA_DTL_DCD_NM: '' }),
    createDwelling(),
  ]);
  assert.deepEqual([error, counts.invalidRows, payloads.size], [null, 1, 1]);
});

const { SBSR_RCVI_EDT, ...RENAMED_ROW } = createDwelling();
const FAULTS = [
  [
    'another error code',
    [{ ERROR_CODE: '30', ERROR_MSG: API_KEY }],
    /^UNAVAILABLE: HUG: provider error \(ERROR_CODE 30\)$/,
  ],
  ['an object', { rows: [] }, /^FORMAT: /],
  ['a renamed field', [{ ...RENAMED_ROW, END_DT: SBSR_RCVI_EDT }], /^FORMAT: /],
];
for (const [name, body, expectedError] of FAULTS) {
  test(`${name} is an error`, async (t) => assert.match((await collectRows(t, body)).error, expectedError));
}

test("a parser's exception is logged with its stack, and stops no other record", async (t) => {
  const hug = await startAdapter(t, 'HUG', () => [
    200,
    [createDwelling({ SBSR_RCVI_EDT: '' }), createDwelling({ COLL_ANNO_DT: '20270107' })],
  ]);
  hug.payloads.set('20270106-11', {});
  await hug.collect();
  assert.match(JSON.parse(hug.logLines[0]).err.stack, /^TypeError.*parseHugPayload/s);
  assert.equal(hug.getRecord('20270107-11').units, 1);
});
