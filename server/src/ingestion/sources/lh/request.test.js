import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays } from '@munpae/domain';
import { TODAY } from '../../../../../test/support/notices.js';
import { API_KEY, assertFields, createGatewayError, startAdapter } from '../fixtures.js';
import {
  createLhHandler,
  createListRow,
  createReply,
  createSaleSchedule,
  getDatasetName,
  RENTAL_DETAIL,
  RENTAL_SUPPLY,
} from './fixtures.js';

const { PAN_ID } = createListRow();
const REFUSAL = [403, createGatewayError('30')];

async function startLh(testContext, stateOverrides, options) {
  const state = { rows: [createListRow()], detail: RENTAL_DETAIL, supply: RENTAL_SUPPLY, ...stateOverrides };
  const lh = await startAdapter(testContext, 'LH', createLhHandler(state), options);
  const listQueries = (name) =>
    lh.requests.filter((request) => getDatasetName(request) === name).map(({ query }) => query);
  return { ...lh, state, listQueries, listDetailIds: () => listQueries('detail').map((query) => query.PAN_ID) };
}

/** Returns one row per deadline, given in days from today. The offset is also the row's PAN_ID. */
const createRows = (dayOffsets) =>
  dayOffsets.map((dayOffset) => createListRow({ PAN_ID: String(dayOffset), CLSG_DT: addDays(TODAY, dayOffset) }));

describe('list', () => {
  test('reads every page of four housing types, 24 months back, for all provinces', async (t) => {
    const otherRows = ['05', '13', '39'].map((code) => createListRow({ PAN_ID: `0${code}`, UPP_AIS_TP_CD: code }));
    const lh = await startLh(t, { rows: [...createRows([1, 2, 3]), ...otherRows], pageSize: 2 });
    assert.equal((await lh.collect()).error, null);
    assert.equal(lh.payloads.size, 6);
    assert.deepEqual(lh.listQueries('list')[0], {
      serviceKey: API_KEY,
      PG_SZ: '100',
      PAGE: '1',
      UPP_AIS_TP_CD: '06',
      PAN_ST_DT: '20250107',
      PAN_ED_DT: '20270207',
    });
    assertFields(lh.listQueries('supply')[0], { SPL_INF_TP_CD: '063', CCR_CNNT_SYS_DS_CD: '03', AIS_TP_CD: '10' });
  });

  test('a payload has no key, label row or NUL, and does not change when other notices are posted', async (t) => {
    const row = createListRow({
      PAN_NM: '솔내\0 행복주택\ud800',
      DTL_URL_MOB: `https://lh.example/?key=${encodeURIComponent(API_KEY)}`,
    });
    const lh = await startLh(t, { rows: [row] });
    await lh.collect();
    const payloadJson = JSON.stringify(lh.payloads.get(PAN_ID));
    assert.doesNotMatch(payloadJson, /fixture|\\u0000|\\ud800|Nm"/);
    lh.state.rows.unshift(...createRows([5]));
    await lh.collect();
    assert.equal(JSON.stringify(lh.payloads.get(PAN_ID)), payloadJson);
  });

  test('a failure on page 2 keeps page 1, and the next run recovers', async (t) => {
    const intercept = (name, { PAGE }) => name === 'list' && PAGE === '2' && [504, createGatewayError('05')];
    const lh = await startLh(t, { rows: createRows([13, 14, 15]), pageSize: 2, intercept });
    assert.match((await lh.collect()).error, /^UNAVAILABLE: LH list: .*code 05/);
    assert.deepEqual([lh.payloads.size, lh.getRecord('13').units], [2, 150]);
    lh.state.intercept = null;
    assert.deepEqual([(await lh.collect()).error, lh.payloads.size], [null, 3]);
  });

  test('a list that exceeds the page cap is reported', async (t) => {
    const lh = await startLh(t, { rows: createRows([1, 2, 3]), pageSize: 1 }, { limits: { maxPageCount: 2 } });
    assert.equal((await lh.collect()).error, 'FORMAT: LH list: the list exceeds 2 pages');
    assert.equal(lh.payloads.size, 2);
  });

  test('two empty years are a failure', async (t) => {
    const lh = await startLh(t, { rows: [] });
    assert.match((await lh.collect()).error, /^UNAVAILABLE: LH list: no rows/);
  });

  test('bad rows are counted and the others are saved', async (t) => {
    const rows = [
      createListRow({ PAN_ID: '' }),
      createListRow({ PAN_ID: '2', PAN_NM: { text: '제목' } }),
      createListRow({ PAN_ID: '3', AIS_TP_CD: '40' }),
      createListRow({ PAN_ID: '4', PAN_NM: '긴 제목 '.repeat(500), DTL_URL: 'javascript:openNotice(4)' }),
    ];
    const lh = await startLh(t, { rows });
    const { error, counts } = await lh.collect();
    assert.equal(error, null);
    assertFields(counts, { rows: 4, invalidRows: 2, excludedRows: 1 });
    assert.deepEqual([...lh.payloads.keys()], ['4']);
    assert.equal(lh.getRecord('4').originalUrl, 'https://apply.lh.or.kr');
  });

  for (const field of ['PAN_ID', 'PAN_NM', 'PAN_DT', 'CLSG_DT', 'AIS_TP_CD', 'CNP_CD_NM']) {
    test(`a renamed ${field} is an error and leaves stored records as they are`, async (t) => {
      const lh = await startLh(t);
      await lh.collect();
      const storedPayload = lh.payloads.get(PAN_ID);
      const { [field]: value, ...row } = createListRow();
      lh.state.rows = [{ ...row, RENAMED: value }];
      assert.match((await lh.collect()).error, /^FORMAT: LH list: none of 1 notices is usable/);
      assert.deepEqual([...lh.payloads.values()], [storedPayload]);
    });
  }

  test('a placeholder deadline is stored for a new notice, but never over a real one', async (t) => {
    const detail = { dsSplScdl: [{ SBSC_ACP_CLSG_DT: '2027.01.09' }] };
    const lh = await startLh(t, { rows: createRows([1, 2]), detail });
    await lh.collect();
    lh.state.detail = { dsSplScdl: [{ SBSC_ACP_CLSG_DT: '9999.12.31' }] };
    lh.state.rows = [
      ...createRows([1]),
      ...['2', '3'].map((id) => createListRow({ PAN_ID: id, CLSG_DT: '9999.12.31' })),
    ];
    const { counts, warnings } = await lh.collect();
    assert.deepEqual(
      [counts.invalidRows, warnings.map(({ code, sourceId }) => `${code} ${sourceId}`)],
      [1, ['INVALID_DEADLINE 2']],
    );
    assert.deepEqual([lh.getRecord('2').applyEnd, lh.getRecord('3').applyEnd], ['2027-01-09', null]);
  });
});

describe('details', () => {
  test('are fetched once for closed notices, again when the row changes, and always while open', async (t) => {
    const lh = await startLh(t, { rows: createRows([-90, -60, 0]), detail: {} });
    assertFields((await lh.collect()).counts, { missingDetails: 3 });
    lh.state.rows[0].PAN_SS = '접수마감';
    await lh.collect();
    assert.deepEqual(lh.listDetailIds().sort(), ['-90', '0']);
  });

  test('are fetched once a week while a closed notice awaits its results', async (t) => {
    const lh = await startLh(t);
    await lh.collect();
    const detailIds = [];
    for (let dayOffset = 0; dayOffset < 7; dayOffset += 1) {
      await lh.collect({ today: addDays('2027-03-01', dayOffset) });
      detailIds.push(...lh.listDetailIds());
    }
    assert.deepEqual(detailIds, [PAN_ID]);
  });

  test('are fetched once a day while a stage of a closed notice is within two weeks', async (t) => {
    const createDetail = (documentEnd) => ({ dsSplScdl: [{ ACP_DTTM: '~', PPR_ACP_CLSG_DT: documentEnd }] });
    const lh = await startLh(t, { rows: createRows([-1]), detail: createDetail(addDays(TODAY, 15)) });
    await lh.collect();
    for (let dayOffset = 1; dayOffset <= 7; dayOffset += 1) {
      const [today, documentEnd] = [addDays(TODAY, dayOffset), addDays(TODAY, 15 - dayOffset)];
      lh.state.detail = createDetail(documentEnd);
      await lh.collect({ today });
      assert.equal(lh.getRecord('-1').documentEnd, documentEnd);
      await lh.collect({ today });
      assert.deepEqual(lh.listDetailIds(), []);
    }
    await lh.collect({ today: addDays(TODAY, 23) });
    assert.deepEqual(lh.listDetailIds(), []);
  });

  test("a repeat run over a year's notices needs at most a quarter of the requests", async (t) => {
    const rows = createRows(Array.from({ length: 73 }, (_value, index) => 20 - index * 5));
    const intercept = (name, query) =>
      name === 'detail' &&
      createReply(query, { dsSplScdl: [{ ACP_DTTM: '~', PZWR_ANC_DT: addDays(TODAY, Number(query.PAN_ID) + 120) }] });
    const lh = await startLh(t, { rows, intercept });
    const firstCount = (await lh.collect()).counts.requests;
    const repeatCount = (await lh.collect()).counts.requests;
    assert.equal(firstCount, 4 + 2 * rows.length);
    assert.ok(repeatCount <= firstCount / 4, `repeatCount is ${repeatCount}`);
  });

  test('a spent quota serves the most urgent notices, saves all, and resumes on the next run', async (t) => {
    const lh = await startLh(t, { rows: createRows([-300, 9, -200, 2]), detail: {} }, { limits: { concurrency: 1 } });
    let remainingCount = 3;
    const reserveRequest = async (dataset) => dataset !== 'LH detail' || (remainingCount -= 1) >= 0;
    const { error, counts } = await lh.collect({ reserveRequest });
    assert.match(error, /^QUOTA: LH detail/);
    assert.deepEqual([lh.listDetailIds(), counts.deferredDetails, lh.payloads.size], [['2', '9', '-200'], 1, 4]);
    assert.equal((await lh.collect()).error, null);
    assert.deepEqual(lh.listDetailIds(), ['2', '9', '-300']);
  });

  test('a refused dataset is reported after one request, and the other dataset and stored details stay', async (t) => {
    const lh = await startLh(t, {}, { limits: { concurrency: 1 } });
    await lh.collect();
    const storedRecord = lh.getRecord(PAN_ID);
    lh.state.rows.push(...createRows([20, 21]));
    lh.state.intercept = (name) => name === 'detail' && REFUSAL;
    assert.match((await lh.collect()).error, /^AUTH: LH detail: [^;]*$/);
    assert.equal(lh.listDetailIds().length, 1);
    assert.deepEqual(lh.getRecord(PAN_ID), storedRecord);
    assertFields(lh.getRecord('20'), { hasDetail: false, units: 150 });
  });

  for (const [name, reply] of [
    ['refused', REFUSAL],
    ['empty', createReply({}, {})],
  ]) {
    test(`a changed list deadline overrides the stored detail when the new one is ${name}`, async (t) => {
      const dsSplScdl = [
        createSaleSchedule('신혼부부특별', '2027.01.18 10:00 ~ 2027.01.18 17:00'),
        createSaleSchedule('일반공급(추첨)', '2027.01.19 10:00 ~ 2027.01.20 17:00'),
      ];
      const lh = await startLh(t, { detail: { ...RENTAL_DETAIL, dsSplScdl } });
      await lh.collect();
      lh.state.rows = [createListRow({ CLSG_DT: '2027.02.03' })];
      lh.state.intercept = (datasetName) => datasetName === 'detail' && reply;
      await lh.collect();
      const record = lh.getRecord(PAN_ID);
      assertFields(record, { applyEnd: '2027-02-03', applyEndTime: null, winnersAt: null, complexName: '새빛마을' });
      assert.deepEqual(
        record.applicationWindows.map(({ id, endDate }) => `${id} ${endDate}`),
        ['special 2027-01-18', 'general 2027-02-03'],
      );

      dsSplScdl[1].ACP_DTTM = '2027.01.19 10:00 ~ 2027.02.03 16:00';
      lh.state.intercept = null;
      await lh.collect();
      assertFields(lh.getRecord(PAN_ID), { applyEndTime: '16:00', scheduleCautions: [] });
    });
  }

  test("single notices' failures are counted and tried again, without failing the source", async (t) => {
    const failures = { '-50': createReply({}, {}, 'N'), '-60': [503, 'Unexpected error'] };
    const intercept = (name, query) => name === 'supply' && failures[query.PAN_ID];
    const lh = await startLh(t, {
      rows: createRows([-50, -60, -70]),
      detail: { dsSbd: RENTAL_DETAIL.dsSbd },
      intercept,
    });
    const { error, counts } = await lh.collect();
    assert.deepEqual([error, counts.missingDetails, lh.getRecord('-50').hasDetail], [null, 2, true]);
    lh.state.intercept = null;
    await lh.collect();
    assert.deepEqual([lh.getRecord('-50').units, lh.listDetailIds()], [150, []]);
  });

  for (const reply of [createReply({}, {}, 'N'), [200, '<html>점검 중</html>']]) {
    test(`a dataset that fails for every notice is reported (${typeof reply[1]} body)`, async (t) => {
      const lh = await startLh(t, { rows: createRows([1, 2]), intercept: (name) => name === 'supply' && reply });
      assert.match((await lh.collect()).error, /^UNAVAILABLE: LH supply/);
      assert.equal(lh.payloads.size, 2);
    });
  }

  test('a schedule with renamed fields is reported and does not replace the stored one', async (t) => {
    const lh = await startLh(t, { rows: createRows([13, 14]) });
    await lh.collect();
    lh.state.detail = { ...RENTAL_DETAIL, dsSplScdl: [{ PERIOD: '2027.01.18 ~ 2027.01.20' }] };
    assert.equal((await lh.collect()).error, 'FORMAT: LH detail: dsSplScdl has no period field');
    assert.equal(lh.getRecord('13').applyEndTime, '16:00');
  });

  test('a database failure rejects, and stops the remaining requests', async (t) => {
    const lh = await startLh(t, { rows: createRows([1, 2, 3, 4, 5, 6, 7, 8]) });
    await assert.rejects(
      lh.collect({ saveRecord: () => Promise.reject(new Error('connection lost')) }),
      /connection lost/,
    );
    assert.equal(lh.listDetailIds().length, 4);
  });
});

describe('keys', () => {
  for (const key of [encodeURIComponent(API_KEY), `${API_KEY}\n`]) {
    test(`the key ${JSON.stringify(key)} is encoded exactly once`, async (t) => {
      const lh = await startLh(t, {}, { key });
      await lh.checkAccess();
      assert.equal(lh.requests[0].query.serviceKey, API_KEY);
    });
  }

  test('a key with a malformed percent sequence stays out of the error', async (t) => {
    const lh = await startLh(t, { intercept: () => REFUSAL }, { key: 'malformed%E0%A4%secret' });
    assert.equal(
      (await lh.collect()).error,
      'AUTH: LH list: the key is unknown or not approved for this dataset (code 30)',
    );
  });

  test('the access check sends one request per dataset and names the refused one', async (t) => {
    const lh = await startLh(t, { intercept: (name) => name === 'detail' && REFUSAL });
    const results = await lh.checkAccess();
    assert.deepEqual(
      results.map(({ dataset, error, rowCount }) => [dataset, error?.split(':')[0], rowCount]),
      [
        ['LH list', undefined, 1],
        ['LH detail', 'AUTH', 0],
        ['LH supply', undefined, 2],
      ],
    );
    assert.deepEqual([lh.requests.length, lh.payloads.size], [3, 0]);
  });
});
