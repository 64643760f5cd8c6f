import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { REFERENCE_PROFILES } from '../../../../test/support/profiles.js';
import {
  createLocation,
  createRentalNotice,
  ELIGIBLE,
  evaluateNotice,
  getEvaluator,
  getStatus,
  INELIGIBLE,
  REVIEW,
  SUWON_ADDRESS,
} from '../fixtures.js';

const [YOUTH, FAMILY, SENIOR] = Object.values(REFERENCE_PROFILES).map((profile) => ({ ...profile, ...SUWON_ADDRESS }));
const ADULT = { ...YOUTH, birthDate: '1975-05-10', monthlyIncomeKrw: 2_000_000 };
const ONE_EARNER_FAMILY = { ...FAMILY, isDualIncome: false, monthlyIncomeKrw: 5_000_000 };
const LARGE_FAMILY = { ...FAMILY, childBirthDates: ['2020-01-01', '2025-08-01'], householdSize: 4 };
const LONG_MARRIED = { ...FAMILY, marriageDate: '2015-01-01', childBirthDates: [], householdSize: 2 };
const IN_SEOUL = { residenceRegionCode: '11', residenceDistrict: '관악구', hasOwnedHome: false };

const createPurchase = (title, fields) => createRentalNotice('매입임대', title, fields);
const createLease = (title, fields) => createRentalNotice('전세임대', title, fields);
const createLongTerm = (issuer, areaM2, title = '장기전세주택') =>
  createRentalNotice('장기전세', title, { issuer, areaMinM2: areaM2, areaMaxM2: areaM2, ...createLocation('11') });

const SECOND_RANK = { applicationWindows: [{ label: '2순위' }] };
const PERMANENT = createRentalNotice('영구임대', '새빛 영구임대주택 예비입주자 모집');
const INTEGRATED = createRentalNotice('통합공공임대', '새빛 통합공공임대주택');
const YOUTH_PURCHASE = createPurchase('청년 매입임대주택');
const PUBLIC_YOUTH_SAFE = createRentalNotice('청년안심주택(공공임대)', '청년안심주택 모집', { issuer: 'SH' });

describe('an amount passes at its limit and not one won above it', () => {
  const cases = [
    [
      '영구임대 rank 2',
      { ...PERMANENT, ...SECOND_RANK },
      ADULT,
      { monthlyIncomeKrw: 2_669_354, totalAssetsKrw: 245e6 },
    ],
    ['영구임대 veteran', PERMANENT, { ...ADULT, hasPriorityStatus: true }, { monthlyIncomeKrw: 3_432_027 }],
    [
      '영구임대 disabled',
      { ...PERMANENT, ...SECOND_RANK },
      { ...ADULT, isDisabled: true },
      { monthlyIncomeKrw: 4_576_036 },
    ],
    [
      '통합 general',
      INTEGRATED,
      ADULT,
      { monthlyIncomeKrw: 4_359_205, totalAssetsKrw: 345e6, carValueKrw: 45_420_000 },
    ],
    ['통합 newlywed', INTEGRATED, FAMILY, { monthlyIncomeKrw: 10_182_168, totalAssetsKrw: 379e6 }],
    ['청년 매입 rank 3', YOUTH_PURCHASE, YOUTH, { monthlyIncomeKrw: 4_576_036, totalAssetsKrw: 251e6 }, REVIEW],
    [
      'SH 기숙사형',
      createPurchase('기숙사형 청년주택', { issuer: 'SH' }),
      { ...YOUTH, totalAssetsKrw: 9e8 },
      { monthlyIncomeKrw: 4_576_036 },
    ],
    [
      '신혼 매입 I',
      createPurchase('신혼·신생아 매입임대주택Ⅰ'),
      ONE_EARNER_FAMILY,
      { monthlyIncomeKrw: 5_717_900, carValueKrw: 49_960_000 },
    ],
    [
      '신혼 매입 II',
      createPurchase('신혼·신생아 II 매입임대주택'),
      { ...FAMILY, carValueKrw: 9e7 },
      { monthlyIncomeKrw: 16_336_858, totalAssetsKrw: 396e6 },
    ],
    [
      '일반 매입',
      createPurchase('일반 매입임대 예비입주자'),
      ADULT,
      { monthlyIncomeKrw: 2_669_354, totalAssetsKrw: 245e6 },
    ],
    [
      'direct 일반 매입',
      createPurchase('일반 매입임대 입주자', SECOND_RANK),
      { ...ADULT, totalAssetsKrw: 9e8 },
      { monthlyIncomeKrw: 4_576_036 },
    ],
    [
      '다자녀 매입',
      createPurchase('다자녀 매입임대'),
      LARGE_FAMILY,
      { monthlyIncomeKrw: 6_161_541, totalAssetsKrw: 413e6 },
    ],
    ['다자녀 전세', createLease('다자녀 전세임대'), LARGE_FAMILY, { monthlyIncomeKrw: 6_161_541 }],
    ['신혼 전세 I', createLease('신혼·신생아 전세임대 I'), FAMILY, { monthlyIncomeKrw: 7_351_586 }],
    ['LH 장기전세', createLongTerm('LH', 59), FAMILY, { monthlyIncomeKrw: 10_618_958, totalAssetsKrw: 459e6 }, REVIEW],
    ['GH 장기전세', createLongTerm('GH', 59), LARGE_FAMILY, { totalAssetsKrw: 500e6 }],
    [
      'SH 장기전세, two earners',
      createLongTerm('SH', 59),
      { ...FAMILY, ...IN_SEOUL },
      { monthlyIncomeKrw: 11_435_801, totalAssetsKrw: 728e6 },
    ],
    [
      'SH 장기전세, one earner',
      createLongTerm('SH', 84),
      { ...ONE_EARNER_FAMILY, ...IN_SEOUL },
      { monthlyIncomeKrw: 13_069_486 },
    ],
    [
      'SH 장기전세, unknown sizes',
      createLongTerm('SH'),
      { ...FAMILY, ...IN_SEOUL },
      { monthlyIncomeKrw: 11_435_801 },
      REVIEW,
    ],
    [
      '미리내집',
      createLongTerm('SH', 59, '장기전세주택2(미리내집)'),
      { ...FAMILY, ...IN_SEOUL },
      { monthlyIncomeKrw: 14_703_172 },
    ],
    ['public 청년안심', PUBLIC_YOUTH_SAFE, FAMILY, { monthlyIncomeKrw: 16_336_858 }],
    [
      'private 청년안심',
      createRentalNotice('청년안심주택(민간임대)', '새빛역 최초모집공고'),
      { ...YOUTH, monthlyIncomeKrw: 9e6 },
      { carValueKrw: 45_420_000 },
      REVIEW,
    ],
  ];
  for (const [name, notice, profile, limits, expectedAboveLimit = INELIGIBLE] of cases) {
    test(name, () => {
      for (const [field, limit] of Object.entries(limits)) {
        const statuses = [limit, limit + 1].map((amountKrw) => getStatus(notice, { ...profile, [field]: amountKrw }));
        assert.deepEqual(statuses, [ELIGIBLE, expectedAboveLimit], field);
      }
    });
  }
});

describe('conditions', () => {
  const fiftyYear = createRentalNotice('50년임대', '새빛 50년공공임대주택 예비입주자');
  const tenYear = createRentalNotice('공공임대', '새빛 10년 공공임대주택 예비입주자');
  const laterPrivateRound = createRentalNotice('청년안심주택(민간임대)', '새빛역 추가모집공고');
  const lowIncomeParents = { parentCount: 2, parentIncomeKrw: 1e6, parentAssetsKrw: 1e8, parentCarValueKrw: 0 };
  const cases = [
    ['영구임대 admits a local recipient', PERMANENT, SENIOR, ELIGIBLE],
    ['영구임대 requires the city', PERMANENT, { ...SENIOR, residenceDistrict: '부천시' }, INELIGIBLE],
    ['영구임대 needs the district', PERMANENT, { ...SENIOR, residenceDistrict: undefined }, REVIEW],
    ['영구임대 needs a located site', { ...PERMANENT, ...createLocation('41') }, SENIOR, REVIEW],
    ['영구임대 may open rank 1 only', PERMANENT, ADULT, REVIEW],
    [
      '영구임대 in Gangwon may have no residence rule',
      { ...PERMANENT, ...createLocation('51', '강릉시') },
      SENIOR,
      REVIEW,
    ],
    [
      'a metropolitan city is one city',
      { ...PERMANENT, ...createLocation('11', '노원구') },
      { ...SENIOR, ...IN_SEOUL },
      ELIGIBLE,
    ],
    [
      'its county may recruit alone',
      { ...PERMANENT, ...createLocation('26', '기장군') },
      REFERENCE_PROFILES.senior,
      REVIEW,
    ],
    ['a move after the posting date', PERMANENT, { ...SENIOR, districtMoveInDate: '2026-07-02' }, REVIEW],
    ['통합 admits youth from 18', INTEGRATED, { ...YOUTH, birthDate: '2008-07-01' }, ELIGIBLE],
    [
      '청년 매입 rank 2 counts the parents',
      YOUTH_PURCHASE,
      { ...YOUTH, ...lowIncomeParents, monthlyIncomeKrw: 5e6 },
      ELIGIBLE,
    ],
    ['청년 매입 rejects a couple', YOUTH_PURCHASE, FAMILY, INELIGIBLE],
    ["a local corporation's 매입임대", { ...YOUTH_PURCHASE, issuer: '경상북도개발공사' }, YOUTH, REVIEW],
    ['one notice for two types', createPurchase('청년·신혼부부 매입임대주택 I'), YOUTH, REVIEW],
    ['고령자 매입 rejects a youth', createPurchase('고령자 매입임대 예비입주자'), YOUTH, INELIGIBLE],
    ['고령자복지주택 rejects a youth', { ...PERMANENT, title: '새빛 고령자복지주택(영구임대)' }, YOUTH, INELIGIBLE],
    ['매입 II admits any couple', createPurchase('신혼·신생아Ⅱ(전세형)'), LONG_MARRIED, ELIGIBLE],
    ['전세 II does not', createLease('신혼·신생아 전세임대Ⅱ'), LONG_MARRIED, INELIGIBLE],
    [
      'a certified couple skips the amounts',
      createPurchase('신혼·신생아Ⅰ'),
      { ...FAMILY, isNearPoverty: true, carValueKrw: 6e7 },
      ELIGIBLE,
    ],
    [
      'an engaged one does not',
      createPurchase('신혼·신생아Ⅰ'),
      { ...FAMILY, maritalStatus: 'ENGAGED', isNearPoverty: true, carValueKrw: 6e7 },
      INELIGIBLE,
    ],
    [
      '청년 전세 1순위 admits a recipient',
      createLease('청년 전세임대 1순위'),
      { ...YOUTH, isHousingBenefitRecipient: true },
      ELIGIBLE,
    ],
    ['청년 전세 1순위 admits nobody else', createLease('청년 전세임대 1순위'), YOUTH, INELIGIBLE],
    ['청년 전세 2순위 has unknown limits', createLease('청년 전세임대 2순위'), YOUTH, REVIEW],
    ['청년 전세 2순위 rejects a senior', createLease('청년 전세임대 2순위'), SENIOR, INELIGIBLE],
    ['신혼 매입 without a type rejects a single person', createPurchase('신혼·신생아 매입임대'), YOUTH, INELIGIBLE],
    ['신혼 매입 without a type has unknown limits', createPurchase('신혼·신생아 매입임대'), FAMILY, REVIEW],
    ['a later round of private 청년안심 may be for couples only', laterPrivateRound, YOUTH, REVIEW],
    ['a later round keeps the standard rules', laterPrivateRound, { ...YOUTH, isHomeowner: true }, INELIGIBLE],
    ['일반 전세임대 always needs review', createLease('기존주택 전세임대'), ADULT, REVIEW],
    ['a 50-year rental has no amounts', fiftyYear, { ...ADULT, monthlyIncomeKrw: 2e7 }, ELIGIBLE],
    ['a 50-year rental usually needs an account', fiftyYear, SENIOR, REVIEW],
    ['a 10-year waiting list admits the area', tenYear, { ...SENIOR, ...IN_SEOUL }, ELIGIBLE],
    ['a 10-year first offering', { ...tenYear, title: '새빛 10년 공공임대주택 입주자' }, ADULT, REVIEW],
    ['미리내집 requires Seoul', createLongTerm('SH', 59, '미리내집'), FAMILY, INELIGIBLE],
    ['청년안심주택 ends at 39 for couples too', PUBLIC_YOUTH_SAFE, { ...FAMILY, birthDate: '1985-01-01' }, INELIGIBLE],
  ];
  for (const [name, notice, profile, expected] of cases) {
    test(name, () => assert.equal(getStatus(notice, profile), expected));
  }
});

test('an income above 50% on 영구임대 depends on the status question', () => {
  const profile = { ...ADULT, monthlyIncomeKrw: 3_000_000, isDisabled: undefined };
  const { eligibilityStatus, missingFields } = evaluateNotice(PERMANENT, profile);
  assert.deepEqual([eligibilityStatus, missingFields], [REVIEW, ['isDisabled']]);
});

test('from 1 January an income between the two median tables needs review, also after the other tables end', () => {
  for (const postedAt of ['2027-01-01', '2027-06-01']) {
    const statuses = [4_359_205, 4_359_206, 4_651_271, 4_651_272].map((monthlyIncomeKrw) =>
      getStatus({ ...INTEGRATED, postedAt }, { ...ADULT, monthlyIncomeKrw }),
    );
    assert.deepEqual(statuses, [ELIGIBLE, REVIEW, REVIEW, INELIGIBLE]);
  }
});

test('전세임대 tests the applicant on the application date', () => {
  const notice = createLease('신혼·신생아 전세임대 II', { applyEnd: '2026-12-31' });
  const profile = { ...LONG_MARRIED, marriageDate: '2019-09-01' };
  const statuses = ['2026-08-01', '2026-10-01'].map(
    (today) => getEvaluator(profile, today).getResult(notice).eligibilityStatus,
  );
  assert.deepEqual(statuses, [ELIGIBLE, INELIGIBLE]);
});

test("the usual documents follow the programme and the applicant's category", () => {
  const listIds = (notice, profile) =>
    getEvaluator(profile)
      .getDocuments(notice)
      .map(({ id }) => id);
  const commonIds = ['RESIDENT_REGISTER', 'FAMILY_RELATIONS', 'PRIVACY_CONSENT'];
  const engaged = { ...FAMILY, maritalStatus: 'ENGAGED', childBirthDates: ['2026-12-01'] };
  assert.deepEqual(listIds(createRentalNotice('사회주택', '새빛'), YOUTH), commonIds);
  assert.deepEqual(listIds(createRentalNotice('50년임대', '새빛'), SENIOR), [...commonIds, 'NON_HOMEOWNER_PLEDGE']);
  assert.deepEqual(listIds(createLease('신혼·신생아 전세임대 II'), engaged), [
    ...commonIds,
    ...['FINANCIAL_CONSENT', 'ASSET_STATEMENT', 'MARRIAGE', 'FUTURE_HOUSEHOLD', 'PREGNANCY'],
  ]);
});
