import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createTextPages, readBlocks } from '../fixtures.js';
import { readLimits } from './limits.js';

const STANDARD_LIMITS = '• 월평균소득 70% 이하 • 총자산가액 34,500만원 이하, 자동차가액 4,542만원 이하';
const RELAXED_TITLE = '새빛 국민임대 입주자격완화 모집 • ';

const readValues = (...texts) =>
  Object.fromEntries(
    Object.entries(readLimits(createTextPages(...texts))).flatMap(([name, finding]) =>
      finding ? [[name, finding.value]] : [],
    ),
  );

describe('waivers', () => {
  for (const text of [
    '소득·총자산 배제',
    '소득요건 배제 총자산요건 배제',
    '소득 및 자산기준 미적용',
    '① 소득기준 가구원수별 소득기준 적용 → 적용 배제 ② 총자산기준 34,500만원 이하 → 적용 배제',
    '청약저축 가입 여부, 소득 및 자산 요건, 과거 당첨 여부를 불문합니다.',
  ]) {
    test(`"${text}" replaces the limits that are still printed, except the car's`, () => {
      assert.deepEqual(readValues(RELAXED_TITLE + text, STANDARD_LIMITS), {
        isIncomeTestWaived: true,
        isAssetTestWaived: true,
        carLimitKrw: 45_420_000,
      });
    });
  }

  for (const text of ['철거민의 경우 소득·자산 요건 배제', '부모 소득기준 미적용', '소득 자산기준 완화 미적용']) {
    test(`"${text}" waives nothing for all applicants`, () => {
      const { isIncomeTestWaived, isAssetTestWaived } = readValues(`새빛 매입임대 • ${text}`, STANDARD_LIMITS);
      assert.deepEqual([isIncomeTestWaived, isAssetTestWaived], [false, false]);
    });
  }

  test('omits the asset test where a merged cell may waive it too', () => {
    const values = readValues(`${RELAXED_TITLE}① 소득기준 70% 적용 배제 ② 총자산가액 (345)백만원 이하`);
    assert.deepEqual(values, { isIncomeTestWaived: true });
  });

  test('omits every test where one group is excepted from the waiver', () => {
    assert.deepEqual(readValues(`${RELAXED_TITLE}소득요건 배제 • 일반공급 대상자는 완화 제외`, STANDARD_LIMITS), {});
  });

  test('does not confirm the income test of a notice that is relaxed in unknown words', () => {
    assert.equal(readValues(`${RELAXED_TITLE}소득은 보지 않습니다.`, STANDARD_LIMITS).isIncomeTestWaived, undefined);
  });
});

describe('asset and car limits', () => {
  for (const text of [
    '총자산가액 3억 4,500만원 이하, 자동차 4,542만원 이하',
    '총자산가액 합산 기준 ( 345 )백만원 이하 개별 자동차가액 ( 4,542 )만원 이하',
    '총자산가액 자동차가액 1명 37,900만원 이하 4,996만원 이하 그 밖의 경우 - 34,500만원 이하 4,542만원 이하',
    '(단위: 만원) 구분 총자산가액 자동차가액 기본 34,500 4,542 10%p 가산 37,900 4,996',
    `${STANDARD_LIMITS} • 가산 기준 총자산가액 413,000,000원 이하 자동차가액 54,510,000원 이하`,
    '차감한 금액이 379,000천원 이하 차감한 금액이 345,000천원 이하 자동차 45,420천원 이하',
  ]) {
    test(`reads the base limits of "${text}"`, () => {
      const { totalAssetLimitsKrw, carLimitKrw } = readValues(text);
      assert.deepEqual([totalAssetLimitsKrw, carLimitKrw], [[345_000_000], 45_420_000]);
    });
  }

  test('lists the limit of each category, with the first page', () => {
    const pages = createTextPages('행복주택', '총자산가액 34,500만원 이하', '총자산가액이 10,800만원 이하');
    assert.deepEqual(readLimits(pages).totalAssetLimitsKrw, {
      value: [108_000_000, 345_000_000],
      page: 2,
      otherPageItems: [{ value: 108_000_000, page: 3 }],
    });
    assert.deepEqual(
      readValues('총자산 기준 검증 안 함 34,500만원 이하 25,100만원 이하').totalAssetLimitsKrw,
      [251_000_000, 345_000_000],
    );
  });

  test('omits a list that may be incomplete', () => {
    assert.deepEqual(readValues('총자산 34,500만원 이하 (청년은 25,100만원 이하)'), { isAssetTestWaived: false });
  });

  test("omits a list in which a later page's similar limit may be another category's", async () => {
    const { facts } = await readBlocks(
      ['■ 신혼부부Ⅰ의 신청자격', STANDARD_LIMITS],
      ['■ 신혼부부Ⅱ의 신청자격', '• 월평균소득 130% 이하', '• 총자산가액 36,200만원 이하'],
    );
    assert.deepEqual([facts.isAssetTestWaived, facts.totalAssetLimitsKrw], [false, undefined]);
  });

  test("ignores an annexed form's earlier limits", () => {
    const values = readValues(STANDARD_LIMITS, '신청서: 총자산 33,700만원 이하, 자동차 4,563만원 이하');
    assert.deepEqual([values.totalAssetLimitsKrw, values.carLimitKrw], [[345_000_000], 45_420_000]);
  });

  test('does not take a real-estate limit for a total', () => {
    assert.deepEqual(readValues('부동산(건물+토지) 215,500천원 이하'), { isAssetTestWaived: false });
  });

  for (const text of [
    '전세임대 • 재계약 자격: 월평균소득 105% 이하, 총자산 34,500만원 이하, 자동차 3,708만원 이하',
    '신혼희망타운 • 총자산가액(362백만원)을 초과하는 주택은 대출상품에 가입해야 합니다.',
    '매입임대 • 1순위 가구당 월평균소득 130% 이하 세대 • 2순위 가구당 월평균소득 130% 초과 세대',
    `든든전세주택 입주자 모집 ${STANDARD_LIMITS}`,
  ]) {
    test(`finds no test for applicants in "${text}"`, () => assert.deepEqual(readValues(text), {}));
  }
});

describe('income percentages', () => {
  for (const [expected, text] of [
    [[100], '행복주택 ③ 월평균소득의 100퍼센트 이하(맞벌이 120퍼센트 이하) • 배점: 월평균소득의 50% 이하 3점'],
    [[70], '국민임대 가구당 월평균소득(원) 70% 80% 90% 1인'],
    [[150], '행복주택 입주자격완화 ③ 월평균소득의 100% 이하 • 완화조건 3인 이상 120% 이하 • 완화조건 1인 150% 이하'],
    [[150], '영구임대 • 소득기준을 완화(월평균소득의 150% 이하)하여 모집합니다.'],
    [undefined, '국민임대 가구당 월평균소득(원) 50% 60% 70% 80% 90% 1인'],
    [undefined, '영구임대 입주자격완화 [나군: 소득기준 150% 완화]'],
    [undefined, '통합공공임대 ③ 기준 중위소득 150% 이하'],
    [undefined, '공공분양 ③ 월평균소득의 130% 이하'],
  ]) {
    test(`"${text}" gives ${expected}`, () => assert.deepEqual(readValues(text).incomeLimitPercents, expected));
  }
});
