import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, startAdapter } from '../fixtures.js';
import { createMyhomeHandler, createRow } from './fixtures.js';
import { parseMyhomePayload } from './parse.js';

const startMyhome = (testContext, state) => startAdapter(testContext, 'MYHOME', createMyhomeHandler(state));
const parseRow = (overrides, kind = 'rental') => parseMyhomePayload({ kind, rows: [createRow(overrides)] }).record;
const createRows = (identifiers) => identifiers.map((pblancId, houseSn) => createRow({ pblancId, houseSn }));

test('the rows of a notice become one record, also across pages', async (t) => {
  const secondComplex = {
    houseSn: 4,
    hsmpNm: '솔내',
    brtcNm: '인천광역시',
    signguNm: '부평구',
    fullAdres: '',
    rentGtn: 0,
    mtRntchrg: 90_000,
  };
  const myhome = await startMyhome(t, { rental: [createRow(secondComplex), createRow()], pageSize: 1 });
  assert.equal((await myhome.collect()).error, null);
  const record = myhome.getRecord('rental-30001');
  assertFields(record, {
    housingType: 'NATIONAL_RENTAL',
    issuer: 'LH',
    linkedAliases: ['LH:0000070001'],
    provinceNames: ['경기도', '인천광역시'],
    complexName: null,
    postedAt: '2027-01-04',
    applyStart: '2027-01-18',
    applyEnd: '2027-01-20',
    applyEndTime: null,
    applicationWindows: [],
    winnersAt: '2027-04-15',
    units: 160,
    depositMinKrw: 18_000_000,
    monthlyRentMinKrw: 90_000,
    contact: '031-555-0100',
    scheduleCautions: [],
  });
  assert.deepEqual(
    record.sites.map(({ address }) => address),
    ['경기도 수원시 영통구 새빛로 10', null],
  );
});

test('rows without a complex share houseSn 0 and may be equal, and all of them count', async (t) => {
  const createDistrictRow = (brtcNm) => createRow({ houseSn: 0, hsmpNm: '', fullAdres: '', signguNm: '', brtcNm });
  const myhome = await startMyhome(t, { rental: ['경기도', '경기도', '부산광역시'].map(createDistrictRow) });
  await myhome.collect();
  assertFields(myhome.getRecord('rental-30001'), { units: 240, sites: [], provinceNames: ['경기도', '부산광역시'] });
  assert.deepEqual(Object.keys(myhome.requests[0].query), ['serviceKey', 'pageNo', 'numOfRows']);
});

test('a rental and a sale with the same number are separate records', async (t) => {
  const { suplyTyNm, rentGtn, mtRntchrg, ...saleRow } = createRow({ pblancNm: '솔내 B-1블록' });
  const myhome = await startMyhome(t, { rental: [createRow()], sale: [saleRow] });
  await myhome.collect();
  assert.equal(myhome.getRecord('rental-30001').tenure, 'RENTAL');
  assertFields(myhome.getRecord('sale-30001'), { tenure: 'SALE', housingType: 'PUBLIC_SALE', priceMinKrw: null });
});

const SECOND_PAGE_FAULTS = [
  ['a failure', [500, 'Unexpected errors'], 'UNAVAILABLE: MYHOME: unexpected status HTTP 500', 0],
  [
    'no rows',
    [200, { response: { header: { resultCode: '03' } } }],
    'FORMAT: MYHOME: the list ends after 2 of its 3 rows',
    1,
  ],
];
for (const [name, reply, expectedError, emptyPages] of SECOND_PAGE_FAULTS) {
  test(`${name} on page 2 keeps the notices that are complete on page 1`, async (t) => {
    const intercept = ({ pageNo }) => pageNo === '2' && reply;
    const myhome = await startMyhome(t, { rental: createRows(['3', '2', '2']), pageSize: 2, intercept });
    const { error, counts } = await myhome.collect();
    assert.deepEqual(
      [error, counts.emptyPages, [...myhome.payloads.keys()]],
      [expectedError, emptyPages, ['rental-3']],
    );
  });
}

test('a notice posted between two page requests repeats no row', async (t) => {
  const state = { rental: createRows(['3', '2', '1']), pageSize: 2 };
  state.intercept = ({ pageNo }) => {
    if (pageNo === '2' && state.rental.length === 3) state.rental.unshift(createRow({ pblancId: '4' }));
  };
  const myhome = await startMyhome(t, state);
  await myhome.collect();
  assert.deepEqual(
    [...myhome.payloads.keys()].map((sourceId) => myhome.getRecord(sourceId).units),
    [80, 80, 80, 80],
  );
});

test("the published schema's envelope and an XML result are read too", async (t) => {
  const fields = Object.entries(createRow())
    .map(([name, value]) => `<${name}><![CDATA[${value}]]></${name}>`)
    .join('');
  const bodies = [
    { header: { resultCode: '00' }, body: { totalCount: 1, item: createRow() } },
    `<response><header><resultCode>00</resultCode></header><body><totalCount>1</totalCount><item>${fields}</item></body></response>`,
  ];
  for (const body of bodies) {
    const myhome = await startMyhome(t, { intercept: () => [200, body] });
    await myhome.collect();
    assert.deepEqual(myhome.getRecord('rental-30001'), parseRow());
  }
});

test('an agency error code, moved rows and a renamed field are errors', async (t) => {
  const { endDe, ...renamedRow } = createRow();
  const createState = (resultCode, body) => ({
    intercept: () => [200, { response: { header: { resultCode }, body } }],
  });
  const cases = [
    [createState('02'), /^UNAVAILABLE: .*code 02/],
    [createState('00', { totalCount: '1', items: [createRow()] }), /^FORMAT: .*page 1 has none/],
    [{ rental: [{ ...renamedRow, endDate: endDe }] }, /^FORMAT: .*INVALID_FIELDS/],
    [{ rental: [createRow({ endDe: '20/01/2027' })] }, /^FORMAT: .*INVALID_DEADLINE/],
  ];
  for (const [state, expectedError] of cases) {
    assert.match((await (await startMyhome(t, state)).collect()).error, expectedError);
  }
});

test('a row that is not an object is counted, and one without a title does not hide its notice', async (t) => {
  const myhome = await startMyhome(t, { rental: [null, createRow({ pblancNm: '' }), createRow({ houseSn: 2 })] });
  const { error, counts } = await myhome.collect();
  assert.deepEqual([error, counts.invalidRows, myhome.payloads.size], [null, 1, 1]);
});

test('a revision names its kind and its predecessor, without a marker in the title', () => {
  assertFields(parseRow({ sttusNm: '정정공고', beforePblancId: '30000' }), {
    revisionKind: 'CORRECTION',
    linkedAliases: ['LH:0000070001', 'MYHOME:rental-30000'],
  });
  assert.equal(parseRow({ sttusNm: '취소공고' }).revisionKind, 'CANCELLATION');
  assert.equal(parseRow({ sttusNm: '정정공고', pblancNm: '[취소공고]솔내' }).revisionKind, 'CANCELLATION');
});

test('types come from the supply type, the building type and the LH link', () => {
  assert.equal(parseRow({ suplyTyNm: '매입임대', pblancNm: '든든전세 모집' }).housingType, 'SECURE_JEONSE');
  assert.equal(parseRow({ houseTyNm: '오피스텔' }, 'sale').housingType, 'OFFICETEL');
  assert.equal(parseRow({ url: 'https://lh.example/?uppAisTpCd=39' }, 'sale').housingType, 'NEWLYWED_HOPE');
  const privateRental = { kind: 'rental', rows: [createRow({ suplyTyNm: '공공지원민간임대' })] };
  assert.deepEqual(parseMyhomePayload(privateRental), { skipReason: 'EXCLUDED_PRIVATE', isExcluded: true });
});

test("a deadline after the winners' date gets a caution", () => {
  assert.match(parseRow({ endDe: '20281231' }).scheduleCautions[0], /발표일이 마감일보다 빨라요/);
});

test("a jeonse rental has its quantity as text, and a notice without a usable link gets the portal's page", () => {
  assertFields(parseRow({ sumSuplyCo: 0, suplyHoCo: '4,500호\n* 수요에 따라 변동', url: 'javascript:void(0)' }), {
    units: 4500,
    originalUrl: 'https://m.myhome.example/30001',
    linkedAliases: [],
  });
});
