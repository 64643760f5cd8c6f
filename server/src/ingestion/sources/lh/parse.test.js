import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertFields } from '../fixtures.js';
import {
  createListRow,
  createRentalSchedule,
  createSaleSchedule,
  parseNotice,
  RENTAL_DETAIL,
  RENTAL_SUPPLY,
  SALE_TYPE,
} from './fixtures.js';

const parseRentalSchedule = (overrides, row) =>
  parseNotice({ row, detail: { dsSplScdl: [createRentalSchedule(overrides)] } });

describe('schedule', () => {
  test('a rental fills every field that its three responses give', () => {
    assertFields(parseNotice({ detail: RENTAL_DETAIL, supply: { dsList01: RENTAL_SUPPLY.dsList01 } }), {
      sourceId: '0000070001',
      housingType: 'HAPPY',
      tenure: 'RENTAL',
      complexName: '새빛마을',
      sites: [
        {
          name: '새빛마을',
          address: '경기도 수원시 영통구 새빛로 10',
          provinceName: null,
          districtName: null,
          pnu: null,
        },
      ],
      postedAt: '2027-01-04',
      applyStart: '2027-01-18',
      applyEnd: '2027-01-20',
      applyEndTime: '16:00',
      applicationWindows: [],
      shortlistAt: '2027-02-01',
      documentStart: '2027-02-02',
      documentEnd: '2027-02-05',
      winnersAt: '2027-04-15',
      contractStart: '2027-05-03',
      contractEnd: null,
      units: 150,
      areaMinM2: 16.4,
      areaMaxM2: 36.75,
      depositMinKrw: null,
      applicantGroups: ['YOUTH', 'NEWLYWED', 'STUDENT'],
      cautions: ['중복 신청은 모두 무효 처리됩니다.'],
      scheduleCautions: [],
      contact: '031-555-0100',
      originalUrl: createListRow().DTL_URL,
    });
  });

  test('the posting date is never the start, and a closed status does not end the period', () => {
    assertFields(parseNotice({ row: { PAN_SS: '접수마감' } }), {
      applyStart: null,
      listDeadline: '2027-01-20',
      applyEnd: '2027-01-20',
      applyEndTime: null,
      units: null,
      hasDetail: false,
    });
  });

  test('a sale gets one window per kind of applicant', () => {
    const dsSplScdl = [
      createSaleSchedule('일반공급(추첨)', '2027.01.20 10:00 ~ 2027.01.20 17:00'),
      createSaleSchedule('신생아 우선공급', '2027.01.20 10:00 ~ 2027.01.20 17:00'),
      createSaleSchedule('사전청약당첨자', '2027.01.11 10:00 ~ 2027.01.12 17:00'),
      createSaleSchedule('다자녀특별(85㎡이하)', '2027.01.18 10:00 ~ 2027.01.19 17:00'),
      createSaleSchedule('노부모부양 특별공급', '2027.01.18 10:00 ~ 2027.01.19 17:00'),
      createSaleSchedule('기관추천', '2027.01.18 10:00 ~ 2027.01.19 17:00'),
    ];
    const record = parseNotice({ row: SALE_TYPE, detail: { dsSplScdl } });
    assert.deepEqual(
      record.applicationWindows.map(({ id, endDate, applicantGroups }) => [id, endDate, applicantGroups]),
      [
        ['pre-subscription', '2027-01-12', []],
        ['special', '2027-01-19', ['MULTICHILD']],
        ['general', '2027-01-20', ['GENERAL']],
      ],
    );
    assertFields(record, {
      applyStart: '2027-01-11',
      winnersAt: '2027-02-01',
      documentStart: '2027-02-10',
      shortlistAt: null,
    });
  });

  const CONFLICTS = [
    ['the list closes earlier', {}, { CLSG_DT: '2027.01.19' }, '2027-01-19', null, '2027.1.20'],
    ['the list closes later', {}, { CLSG_DT: '2027.03.31' }, '2027-01-20', '16:00', '2027.3.31'],
    [
      'ACP_DTTM omits the last day',
      { ACP_DTTM: '2027.01.18 10:00 ~ 2027.01.18 17:00' },
      {},
      '2027-01-18',
      '17:00',
      '2027.1.20',
    ],
    [
      'ACP_DTTM has an extra day',
      { ACP_DTTM: '2027.01.18 10:00 ~ 2027.01.21 17:00' },
      {},
      '2027-01-20',
      null,
      '2027.1.21',
    ],
  ];
  for (const [name, schedule, row, applyEnd, applyEndTime, laterDate] of CONFLICTS) {
    test(`when ${name}, the earlier deadline wins and a caution names the other`, () => {
      const record = parseRentalSchedule(schedule, row);
      assertFields(record, { applyEnd, applyEndTime });
      assert.equal(record.scheduleCautions.length, 1);
      assert.ok(record.scheduleCautions[0].includes(laterDate));
    });
  }

  test('a bare ~ gives dates without a closing time', () => {
    assertFields(parseRentalSchedule({ ACP_DTTM: '~' }), {
      applyStart: '2027-01-18',
      applyEndTime: null,
      scheduleCautions: [],
    });
  });

  test('a jeonse rental has its own period fields', () => {
    const dsSplScdl = [{ UST_ACP_ST_DTTM: '2026-03-02 10:00', UST_ACP_CLSG_DTTM: '2027-01-20 18:00', PZWR_ANC_DT: '' }];
    assertFields(parseNotice({ detail: { dsSplScdl } }), {
      applyStart: '2026-03-02',
      applyEndTime: '18:00',
      winnersAt: null,
    });
  });

  test("later stages are left out while they still have the date that the correction's reason replaces", () => {
    const dsEtcInfo = [{ CRC_RSN: "당첨자 발표 [변경전] '27.4.15. 16:00 > [변경후] '27.4.29. 16:00" }];
    const parseWithWinners = (PZWR_ANC_DT) =>
      parseNotice({ detail: { dsEtcInfo, dsSplScdl: [createRentalSchedule({ PZWR_ANC_DT })] } });
    assertFields(parseWithWinners('2027.04.15'), {
      winnersAt: null,
      applyEnd: '2027-01-20',
      correctionReason: dsEtcInfo[0].CRC_RSN,
    });
    assertFields(parseWithWinners('2027.04.29'), { winnersAt: '2027-04-29', scheduleCautions: [] });
  });
});

describe('types', () => {
  const CASES = [
    ['06', '07', '국민임대', '솔내 국민임대', 'NATIONAL_RENTAL', 'RENTAL'],
    ['06', '09', '영구임대', '솔내 행복주택 인근 영구임대', 'OTHER_RENTAL', 'RENTAL'],
    ['13', '26', '매입임대', '1차 든든 전세주택 모집', 'SECURE_JEONSE', 'RENTAL'],
    ['13', '26', '매입임대', '청년주택 입주자 모집(운영기관 : 솔내협동조합)', 'OTHER_RENTAL', 'RENTAL'],
    ['39', '42', '행복주택(신혼희망)', '솔내 A1블록', 'NEWLYWED_HOPE', 'RENTAL'],
    ['39', '39', '공공분양(신혼희망)', '솔내 A1블록', 'NEWLYWED_HOPE', 'SALE'],
    ['05', '05', '분양주택', '솔내 공가세대 일반매각', 'PUBLIC_SALE', 'SALE'],
    ['05', '05', '분양주택', '솔내 오피스텔 잔여세대', 'OFFICETEL', 'SALE'],
    ['05', '05', '분양주택', '솔내 도시형 생활주택', 'URBAN', 'SALE'],
  ];
  for (const [UPP_AIS_TP_CD, AIS_TP_CD, AIS_TP_CD_NM, PAN_NM, housingType, tenure] of CASES) {
    test(`${AIS_TP_CD_NM} "${PAN_NM}" is ${housingType}, ${tenure}`, () => {
      const record = parseNotice({ row: { UPP_AIS_TP_CD, AIS_TP_CD, AIS_TP_CD_NM, PAN_NM } });
      assertFields(record, { housingType, tenure, programName: AIS_TP_CD_NM });
    });
  }

  test('land, day-care centres and operator recruitment are excluded', () => {
    assert.equal(parseNotice({ row: { UPP_AIS_TP_CD: '01' } }), 'EXCLUDED_NOT_HOUSING');
    assert.equal(parseNotice({ row: { AIS_TP_CD: '40' } }), 'EXCLUDED_OPERATOR_RECRUITMENT');
    assert.equal(parseNotice({ row: { PAN_NM: '그룹홈 운영기관 추가 모집' } }), 'EXCLUDED_OPERATOR_RECRUITMENT');
  });

  test('a correction keeps the announcement date and has its own revision date', () => {
    const row = { PAN_NM: '[정정공고]솔내 공공분양', PAN_NT_ST_DT: '2027.01.06' };
    const dsEtcInfo = [{ PAN_DTL_CTS: '※ 정정사항\n■ 발코니 확장비 정정\n\n■ 공급위치 : 솔내지구' }];
    assertFields(parseNotice({ row, detail: { dsEtcInfo } }), {
      title: '솔내 공공분양',
      revisionKind: 'CORRECTION',
      originalPostedAt: '2027-01-04',
      revisedAt: '2027-01-06',
      correctionReason: '발코니 확장비 정정',
    });
  });
});

describe('supply', () => {
  test('a convertible rental has amounts in the sale layout', () => {
    const dsList02 = [{ RSDN_DDO_AR: '59.9', SPL_AR: '81.7', SIL_HSH_CNT: '0', LS_GMY: '57000000', MM_RFE: '560000' }];
    assertFields(parseNotice({ supply: { dsList02 } }), {
      units: null,
      areaMaxM2: 59.9,
      depositMinKrw: 57_000_000,
      monthlyRentMinKrw: 560_000,
    });
  });

  test('a sale leaves out sold-out types and a price in the wrong unit', () => {
    const dsList01 = [
      { RSDN_DDO_AR: '59.9', SIL_HSH_CNT: '2', SIL_AMT: '480000' },
      { RSDN_DDO_AR: '74.9', SIL_HSH_CNT: '3', SIL_AMT: '560000000' },
      { RSDN_DDO_AR: '84.9', SIL_HSH_CNT: '0', SIL_AMT: '640000000' },
    ];
    assertFields(parseNotice({ row: SALE_TYPE, supply: { dsList01 } }), {
      units: 5,
      areaMaxM2: 74.9,
      priceMinKrw: 560_000_000,
      priceMaxKrw: 560_000_000,
    });
  });

  test('a vacant-unit sale has its price in LS_GMY, and reserve buyers are not units', () => {
    const dsList01 = [{ HSH_CNT: '2', NOW_HSH_CNT: '20', LS_GMY: '210000000' }];
    assertFields(parseNotice({ row: SALE_TYPE, supply: { dsList01 } }), {
      units: null,
      priceMinKrw: 210_000_000,
      depositMinKrw: null,
    });
  });

  test('purchased rentals get one site per district, and their own eligibility lines', () => {
    const listDistricts = ({ sites }) => sites.map((site) => `${site.provinceName} ${site.districtName}`);
    const dsList01 = ['101호', '102호'].map((HO_NO) => ({ HO_NO, ADR: '경기도 부천시 소사구 솔내로 5', DDO_AR: '54' }));
    const homes = parseNotice({ supply: { dsList01 } });
    assert.deepEqual([homes.units, listDistricts(homes)], [2, ['경기도 부천시 소사구']]);

    const dsEtcList = [{ PAN_ETC_INF_CD_NM: '1순위', ETC_CTS: '* 수급자 가구\n\n* 차상위계층 가구' }];
    const areas = parseNotice({ detail: { dsEtcList, dsEtcInfo: [{ ARAG_RCR_HSH_CTS: '경기도 가평군, 여주시' }] } });
    assert.deepEqual(listDistricts(areas), ['경기도 가평군', '경기도 여주시']);
    assert.deepEqual(areas.eligibility, ['1순위: 수급자 가구 / 차상위계층 가구']);
  });
});
