import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createCoupleProfile, createSeniorProfile, createSingleProfile } from '../../../test/support/profiles.js';
import {
  ELIGIBLE,
  findReason,
  getStatus,
  HOPE_NOTICE,
  INELIGIBLE,
  NATIONAL_NOTICE,
  NEWLYWED_NOTICE,
  REVIEW,
  YOUTH_NOTICE,
} from './fixtures.js';

const SENIOR_NOTICE = { ...YOUTH_NOTICE, applicantGroups: ['ELDERLY'] };
const STUDENT_NOTICE = { ...YOUTH_NOTICE, applicantGroups: ['STUDENT'] };

describe('an amount passes at its limit and fails one won above it', () => {
  const student = createSingleProfile({ isStudent: true, parentCount: 2, parentIncomeKrw: 4_000_000 });
  const singleEarners = createCoupleProfile({ isDualIncome: false, monthlyIncomeKrw: 4_000_000 });
  const addChildren = (...childBirthDates) => ({
    ...singleEarners,
    childBirthDates,
    householdSize: 2 + childBirthDates.length,
  });
  const fields = { INCOME: 'monthlyIncomeKrw', TOTAL_ASSETS: 'totalAssetsKrw', CAR: 'carValueKrw' };
  const cases = [
    ['행복주택 youth, one person', YOUTH_NOTICE, createSingleProfile(), 'INCOME', 4_576_036],
    ['행복주택 newlyweds, dual income', NEWLYWED_NOTICE, createCoupleProfile(), 'INCOME', 7_626_151],
    ['국민임대, aged 68, one person', NATIONAL_NOTICE, createSeniorProfile(), 'INCOME', 3_432_027],
    ['신혼희망타운 sale, dual income', HOPE_NOTICE, createCoupleProfile(), 'INCOME', 15_067_526],
    ['신혼희망타운 sale, single income', HOPE_NOTICE, singleEarners, 'INCOME', 9_793_892],
    ['행복주택 newlyweds, single income', NEWLYWED_NOTICE, singleEarners, 'INCOME', 6_452_897],
    ['국민임대, two people, with no dual-income increase', NATIONAL_NOTICE, createCoupleProfile(), 'INCOME', 4_693_016],
    ['국민임대, a child born before 2023-03-28', NATIONAL_NOTICE, addChildren('2023-03-27'), 'INCOME', 5_717_900],
    ['국민임대, a child born on 2023-03-28', NATIONAL_NOTICE, addChildren('2023-03-28'), 'INCOME', 6_534_743],
    ['국민임대, an unborn child', NATIONAL_NOTICE, addChildren('2026-12-01'), 'TOTAL_ASSETS', 379_000_000],
    [
      '국민임대, an older and a recent child',
      NATIONAL_NOTICE,
      addChildren('2015-01-01', '2024-01-01'),
      'CAR',
      54_510_000,
    ],
    [
      '국민임대, an unborn and an adult child',
      NATIONAL_NOTICE,
      addChildren('2006-01-01', '2026-12-01'),
      'INCOME',
      7_041_762,
    ],
    ['신혼희망타운 sale, nine people', HOPE_NOTICE, { ...singleEarners, householdSize: 9 }, 'INCOME', 15_137_326],
    ['신혼희망타운 sale, a recent child', HOPE_NOTICE, addChildren('2025-01-01'), 'TOTAL_ASSETS', 397_000_000],
    ['국민임대, nine people', NATIONAL_NOTICE, { ...singleEarners, householdSize: 9 }, 'INCOME', 8_150_868],
    ['행복주택 youth', YOUTH_NOTICE, createSingleProfile(), 'TOTAL_ASSETS', 251_000_000],
    ['행복주택 student', STUDENT_NOTICE, student, 'TOTAL_ASSETS', 108_000_000],
    ['행복주택 student', STUDENT_NOTICE, student, 'CAR', 0],
    [
      '행복주택 senior, above the 37,080,000 of outdated guides',
      SENIOR_NOTICE,
      createSeniorProfile(),
      'CAR',
      45_420_000,
    ],
    ['신혼희망타운 sale', HOPE_NOTICE, createCoupleProfile(), 'TOTAL_ASSETS', 362_000_000],
  ];
  for (const [name, notice, profile, kind, limit] of cases) {
    test(`${name}: ${kind} ${limit}`, () => {
      const overLimitProfile = { ...profile, [fields[kind]]: limit + 1 };
      assert.equal(getStatus(notice, { ...profile, [fields[kind]]: limit }), ELIGIBLE);
      assert.equal(getStatus(notice, overLimitProfile), INELIGIBLE);
      const expectedReason = { kind, outcome: 'FAIL', cause: null, isSatisfied: false, value: limit + 1, limit };
      assert.deepEqual(findReason(notice, overLimitProfile, kind), expectedReason);
    });
  }
});

test('youth are 19 to 39 on the posting date', () => {
  const statuses = ['1986-07-01', '1986-07-02', '2007-07-01', '2007-07-02'].map((birthDate) =>
    getStatus(YOUTH_NOTICE, createSingleProfile({ birthDate })),
  );
  assert.deepEqual(statuses, [INELIGIBLE, ELIGIBLE, ELIGIBLE, INELIGIBLE]);
});

test('an early career replaces the youth age test', () => {
  const statuses = [true, undefined].map((isEarlyCareer) =>
    getStatus(YOUTH_NOTICE, createSingleProfile({ birthDate: '1980-01-01', isEarlyCareer })),
  );
  assert.deepEqual(statuses, [ELIGIBLE, REVIEW]);
});

test('seniors are 65 on the posting date', () => {
  assert.equal(getStatus(SENIOR_NOTICE, createSeniorProfile({ birthDate: '1961-07-01' })), ELIGIBLE);
  assert.equal(getStatus(SENIOR_NOTICE, createSeniorProfile({ birthDate: '1961-07-02' })), INELIGIBLE);
});

test('a marriage meets the seven-year rule up to its anniversary', () => {
  const results = ['2019-06-29', '2019-06-28'].map(
    (marriageDate) => findReason(NEWLYWED_NOTICE, createCoupleProfile({ marriageDate }), 'ANY_OF').alternatives[0],
  );
  assert.deepEqual(
    results.map(({ isSatisfied }) => isSatisfied),
    [true, false],
  );
  assert.deepEqual(
    results.map(({ cause }) => cause),
    ['NEAR_BOUNDARY', 'NEAR_BOUNDARY'],
  );
});

test('a marriage within three days of the seven-year boundary needs review', () => {
  const statuses = ['06-25', '06-26', '06-28', '06-29', '07-02', '07-03'].map((day) =>
    getStatus(NEWLYWED_NOTICE, createCoupleProfile({ marriageDate: `2019-${day}` })),
  );
  assert.deepEqual(statuses, [INELIGIBLE, REVIEW, REVIEW, REVIEW, REVIEW, ELIGIBLE]);
});

test('a child is aged 6 or under until the day before the seventh birthday', () => {
  const longMarriage = createCoupleProfile({ marriageDate: '2015-01-01', householdSize: 3 });
  for (const profile of [longMarriage, createSingleProfile({ householdSize: 2 })]) {
    assert.equal(getStatus(NEWLYWED_NOTICE, { ...profile, childBirthDates: ['2019-06-30'] }), ELIGIBLE);
    assert.equal(getStatus(NEWLYWED_NOTICE, { ...profile, childBirthDates: ['2019-06-29'] }), INELIGIBLE);
  }
});

test("a student's income includes the parents', wherever they live", () => {
  const statuses = [undefined, 5_168_429, 5_168_430].map((parentIncomeKrw) =>
    getStatus(STUDENT_NOTICE, createSingleProfile({ isStudent: true, parentCount: 2, parentIncomeKrw })),
  );
  assert.deepEqual(statuses, [REVIEW, ELIGIBLE, INELIGIBLE]);
});

describe('after the last table ends', () => {
  const notice = { ...YOUTH_NOTICE, postedAt: '2027-02-15' };

  test('only an amount within 10% of its limit needs review', () => {
    const profiles = [4_118_432, 4_118_433, 5_033_639, 5_033_640].map((monthlyIncomeKrw) =>
      createSingleProfile({ monthlyIncomeKrw }),
    );
    const listStatuses = (postedAt) => profiles.map((profile) => getStatus({ ...notice, postedAt }, profile));
    assert.deepEqual(listStatuses('2027-02-14'), [ELIGIBLE, ELIGIBLE, INELIGIBLE, INELIGIBLE]);
    assert.deepEqual(listStatuses('2027-02-15'), [ELIGIBLE, REVIEW, REVIEW, INELIGIBLE]);
    assert.equal(findReason(notice, profiles[1], 'INCOME').cause, 'EXPIRED_TABLE');
    assert.equal(getStatus(notice, createSingleProfile({ carValueKrw: 44_000_000 })), REVIEW);
    assert.equal(getStatus(notice, createSingleProfile({ isHomeowner: true })), INELIGIBLE);
  });

  test('everything needs review after a year', () => {
    const statuses = ['2028-02-14', '2028-02-15'].map((postedAt) =>
      getStatus({ ...notice, postedAt }, createSingleProfile()),
    );
    assert.deepEqual(statuses, [ELIGIBLE, REVIEW]);
  });
});

test('the car limit of 2025 is 45,630,000 from 6 November', () => {
  const limits = ['2025-11-05', '2025-11-06'].map(
    (postedAt) => findReason({ ...NATIONAL_NOTICE, postedAt }, createSingleProfile(), 'CAR').limit,
  );
  assert.deepEqual(limits, [38_030_000, 45_630_000]);
});

test('January 2026 still uses the 2025 table, which has a single source', () => {
  const notice = { ...YOUTH_NOTICE, postedAt: '2026-01-15' };
  assert.equal(getStatus(notice, createSingleProfile({ monthlyIncomeKrw: 4_317_797 })), ELIGIBLE);
  assert.equal(getStatus(notice, createSingleProfile({ monthlyIncomeKrw: 4_317_798 })), REVIEW);
});
