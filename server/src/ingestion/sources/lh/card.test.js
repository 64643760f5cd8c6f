import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { compactValue } from '../../merging/compactValue.js';
import { assertFields } from '../fixtures.js';
import { createRentalSchedule, createSaleSchedule, parseNotice, RENTAL_SUPPLY, SALE_TYPE } from './fixtures.js';

const SENIOR_GUIDANCE = '65세 이상 고령자에 한하여 현장접수가 가능합니다.';
const OFFICE_ADDRESS = '경기도 성남시 분당구 접수로 1';

const listUnitTypes = (dsList01, row) => compactValue(parseNotice({ row, supply: { dsList01 } }).unitTypes);

const parseOffice = (office, { schedule, row } = {}) =>
  compactValue(
    parseNotice({
      row,
      detail: { dsSplScdl: [createRentalSchedule(schedule)], dsCtrtPlc: [{ CTRT_PLC_ADR: OFFICE_ADDRESS, ...office }] },
    }),
  );

const listWindows = ({ applicationWindows }) =>
  applicationWindows.map(({ id, endDate, endTime }) => [id, endDate, endTime]);

describe('unit types', () => {
  test('a rental has a row per type and group, in the same order however LH sorts them', () => {
    assert.deepEqual(listUnitTypes(RENTAL_SUPPLY.dsList01.toReversed()), [
      { name: '16A(대학생,청년)', areaM2: 16.4, units: 120, applicantGroups: ['YOUTH', 'STUDENT'], amounts: [] },
      { name: '36B(신혼부부·한부모)', areaM2: 36.75, units: 30, applicantGroups: ['NEWLYWED'], amounts: [] },
    ]);
  });

  test('a repeated row counts once', () => {
    const [row] = RENTAL_SUPPLY.dsList01;
    const { units, unitTypes } = parseNotice({ supply: { dsList01: [row, { ...row }] } });
    assert.deepEqual([units, unitTypes.length], [120, 1]);
  });

  test("a sale's price is the average of its type, and a public rental keeps its deposit and rent together", () => {
    const row = { BZDT_NM: '솔내 B-1', HTY_NM: '74.9400A', RSDN_DDO_AR: '74.94', SIL_HSH_CNT: '80' };
    assertFields(listUnitTypes([{ ...row, SIL_AMT: '504000000' }], SALE_TYPE)[0], {
      siteName: '솔내 B-1',
      name: '74A',
      units: 80,
      amounts: [{ priceKrw: 504_000_000, basis: 'AVERAGE' }],
    });
    assert.deepEqual(listUnitTypes([{ ...row, LS_GMY: '63000000', MM_RFE: '650000' }])[0].amounts, [
      { depositKrw: 63_000_000, monthlyRentKrw: 650_000, basis: 'EXACT' },
    ]);
  });

  test('counts that include reserve buyers are unknown', () => {
    const row = { HTY_NNA: '59.A', DDO_AR: '59.7', HSH_CNT: '2', NOW_HSH_CNT: '6' };
    assert.equal(listUnitTypes([row], SALE_TYPE)[0].units, undefined);
  });

  test('scattered homes are summarised by district, and quotas of 전세임대 are no homes', () => {
    const summarize = (rows) =>
      listUnitTypes(rows).map(({ siteName, units, areaM2, areaMaxM2 }) => [siteName, units, areaM2, areaMaxM2]);
    const homes = ['51.9', '57.9'].map((DDO_AR) => ({ HO_NO: '401호', DDO_AR, ADR: '경기도 부천시 소사구 솔내로 1' }));
    assert.deepEqual(summarize(homes), [['부천시 소사구', 2, 51.9, 57.9]]);
    const buildings = ['종로솔내동(새빛빌)', '종로가람동(강남빌)'].map((DNG_HS_ADR) => ({
      DNG_HS_ADR,
      CNP_NM: '서울특별시',
      LTR_SPL_RMNO: '2',
    }));
    assert.deepEqual(summarize(buildings), [['종로구', 4, undefined, undefined]]);
    assert.deepEqual(summarize([{ SBD_LGO_NM: '전세(서울종로구)', TOT_RSDC_SPL_QOM: '30' }]), []);
  });

  test('an accessible type of a 신혼희망타운 is not for seniors', () => {
    const row = { AIS_TP_CD: '42', AIS_TP_CD_NM: '행복주택(신혼희망)' };
    assert.deepEqual(listUnitTypes([{ HTY_NNA: '55C(주거약자)', DDO_AR: '55.7' }], row)[0].applicantGroups, []);
  });
});

describe('application methods', () => {
  test('an office that closes a day early is a restricted window, whatever its operating period', () => {
    const record = parseOffice({
      SIL_OFC_GUD_FCTS: `ㅇ ${SENIOR_GUIDANCE}\r\nㅇ 현장접수 일정\r\n - 일시 : 2027.01.18.(월) ~ 2027.01.19.(화)`,
      TSK_ST_DTTM: '2027.01.04',
      TSK_ED_DTTM: '2027.04.15',
    });
    assert.deepEqual(record.applicationMethods, [
      {
        kind: 'ONLINE',
        url: 'https://apply.lh.or.kr',
        startDate: '2027-01-18',
        startTime: '10:00',
        endDate: '2027-01-20',
        endTime: '16:00',
      },
      {
        kind: 'IN_PERSON',
        address: OFFICE_ADDRESS,
        restriction: '65세 이상 고령자',
        startDate: '2027-01-18',
        endDate: '2027-01-19',
      },
    ]);
    assert.deepEqual(listWindows(record), [
      ['on-site', '2027-01-19', undefined],
      ['online', '2027-01-20', '16:00'],
    ]);
    assert.deepEqual(
      record.applicationWindows.map(({ isRestricted }) => isRestricted),
      [true, undefined],
    );
    assertFields(record, { applyEnd: '2027-01-20', applyEndTime: '16:00' });
  });

  test('an office that closes earlier on the last day is a window, but gives the website no closing time', () => {
    const office = { SIL_OFC_GUD_FCTS: `${SENIOR_GUIDANCE}\n\n- 기 간 : 2027.01.20.(수) 10:00~15:00` };
    assert.deepEqual(listWindows(parseOffice(office)).toSorted(), [
      ['on-site', '2027-01-20', '15:00'],
      ['online', '2027-01-20', '16:00'],
    ]);
    const record = parseOffice(office, { schedule: { ACP_DTTM: '~' } });
    assert.deepEqual(listWindows(record).toSorted(), [
      ['on-site', '2027-01-20', '15:00'],
      ['online', '2027-01-20', undefined],
    ]);
    assert.equal(record.applyEndTime, undefined);
  });

  test('the operating period counts only inside the application period', () => {
    const parseInPerson = (TSK_ST_DTTM, TSK_ED_DTTM) =>
      parseOffice({ SIL_OFC_GUD_FCTS: SENIOR_GUIDANCE, TSK_ST_DTTM, TSK_ED_DTTM }).applicationMethods[1];
    assert.equal(parseInPerson('2027.01.18', '2027.01.18').endDate, '2027-01-18');
    const { endDate, note } = parseInPerson('2027.01.04', '2027.04.15');
    assert.equal(endDate, undefined);
    assert.match(note, /공고문에서 확인/);
  });

  test("applications at the community centre get the notice's period and not the complex's address", () => {
    const office = { SIL_OFC_GUD_FCTS: '주소지 관할 주민센터에서 현장 접수받습니다.' };
    assert.deepEqual(parseOffice(office, { schedule: { ACP_DTTM: '~' } }).applicationMethods, [
      {
        kind: 'IN_PERSON',
        startDate: '2027-01-18',
        endDate: '2027-01-20',
        note: '주소지 관할 행정복지센터(주민센터)에서 접수해요.',
      },
    ]);
  });

  test('a postal application has the address of the text', () => {
    const { applicationMethods } = parseOffice({
      SIL_OFC_GUD_FCTS: '우편접수만 가능\n- 주소 : 서울시 양천구 솔내로 24',
    });
    assert.deepEqual(
      applicationMethods.map(({ kind, address }) => [kind, address]),
      [['POSTAL', '서울시 양천구 솔내로 24']],
    );
  });

  test('an address alone is no way to apply', () => {
    assert.deepEqual(parseOffice({}, { schedule: { ACP_DTTM: '~' } }).applicationMethods, []);
  });

  test('a method has no period when groups have their own, or when the list closes earlier', () => {
    const expected = [{ kind: 'ONLINE', url: 'https://apply.lh.or.kr' }];
    const dsSplScdl = [
      createSaleSchedule('신혼부부특별', '2027.01.18 10:00 ~ 2027.01.19 17:00'),
      createSaleSchedule('일반공급(추첨)', '2027.01.20 10:00 ~ 2027.01.20 17:00'),
    ].map((row) => ({ ...row, RMK: '인터넷접수' }));
    assert.deepEqual(compactValue(parseNotice({ row: SALE_TYPE, detail: { dsSplScdl } }).applicationMethods), expected);
    assert.deepEqual(parseOffice({}, { row: { CLSG_DT: '2027.01.19' } }).applicationMethods, expected);
  });
});

test('files, drawings, the move-in month and terms reach the record', () => {
  const createDrawing = (kindName, CMN_AHFL_NM) => ({
    LCC_NT_NM: '새빛',
    LS_SPL_INF_UPL_FL_DS_CD_NM: kindName,
    CMN_AHFL_NM,
    AHFL_URL: 'https://lh.example/lhImageView2.do',
  });
  const record = parseNotice({
    detail: {
      dsAhflInfo: [
        { SL_PAN_AHFL_DS_CD_NM: '공고문(PDF)', CMN_AHFL_NM: '새빛.pdf', AHFL_URL: 'https://lh.example/lhFile.do' },
      ],
      dsSbdAhfl: [
        createDrawing('단지배치도', 'final_2.jpg'),
        createDrawing('평면도', '36B.jpg'),
        createDrawing('평면도', '16A.jpg'),
      ],
      dsSbd: [{ LCC_NT_NM: '새빛', MVIN_XPC_YM: '2027.07' }],
      dsEtcInfo: [{ LSC_CTS: '시세의 40%', LSTR_CTS: '2년', SPPT_LMT_AMT_CTS: '- 수도권 12,000만원' }],
    },
  });
  assert.deepEqual(
    record.attachments.map(({ kind, name }) => `${kind} ${name}`),
    ['NOTICE 새빛.pdf', 'PLAN 단지배치도', 'PLAN 평면도 (16A)', 'PLAN 평면도 (36B)'],
  );
  assertFields(record, {
    moveInMonth: '2027-07',
    leaseTerms: ['임대 조건: 시세의 40%', '임대 기간: 2년', '지원 한도: 수도권 12,000만원'],
  });
});

describe('implausible and undecided deadlines', () => {
  const detail = { dsSplScdl: [createRentalSchedule()] };

  test("a list deadline before the posting date leaves the detail's, with a caution", () => {
    const record = parseNotice({ row: { CLSG_DT: '2026.01.20' }, detail });
    assertFields(record, {
      applyStart: '2027-01-18',
      applyEnd: '2027-01-20',
      applyEndTime: '16:00',
      listDeadline: null,
    });
    assert.match(record.scheduleCautions.join(), /2026\.01\.20/);
  });

  test("a list deadline before the opening day leaves the detail's, with a caution", () => {
    const record = parseNotice({ row: { CLSG_DT: '2027.01.17' }, detail });
    assertFields(record, { applyStart: '2027-01-18', applyEnd: '2027-01-20', applyEndTime: '16:00' });
    assert.match(record.scheduleCautions.join(), /2027\.01\.17/);
  });

  test("a schedule before the posting date leaves the other fields' deadline", () => {
    for (const overrides of [{ SBSC_ACP_CLSG_DT: '2026.01.20' }, { ACP_DTTM: '2026.01.18 10:00 ~ 2026.01.20 16:10' }]) {
      assert.equal(parseNotice({ detail: { dsSplScdl: [createRentalSchedule(overrides)] } }).applyEnd, '2027-01-20');
    }
  });

  test('a correction that is posted after closing keeps its deadline', () => {
    const record = parseNotice({ row: { PAN_NM: '[정정공고]새빛 모집', PAN_NT_ST_DT: '2027.02.01' }, detail });
    assertFields(record, { applyEnd: '2027-01-20', scheduleCautions: [] });
  });

  test('a correction to a placeholder is postponed and has no dates', () => {
    for (const CLSG_DT of ['2099.12.31', '9999.12.31']) {
      assertFields(parseNotice({ row: { PAN_NM: '[정정공고]새빛 모집', CLSG_DT }, detail }), {
        isPostponed: true,
        applyEnd: null,
        winnersAt: null,
      });
    }
  });

  test('an original is postponed only without any real deadline', () => {
    assert.equal(parseNotice({ row: { CLSG_DT: '2099.12.31' } }).isPostponed, true);
    assert.equal(parseNotice({ row: { CLSG_DT: '9999.12.31' } }).isPostponed, null);
    const record = parseNotice({ row: { CLSG_DT: '2099.12.31' }, detail });
    assertFields(record, { isPostponed: null, applyEnd: '2027-01-20' });
    assert.match(record.scheduleCautions.join(), /미정/);
  });
});

test('supply to companies is left out', () => {
  assert.equal(parseNotice({ row: { PAN_NM: '파주시 중소기업체 기관공급(행복주택)' } }), 'EXCLUDED_COMPANY_SUPPLY');
});
