import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCoupleProfile, createSingleProfile } from '../../../test/support/profiles.js';
import {
  ELIGIBLE,
  findReason,
  getStatus,
  HOPE_NOTICE,
  INELIGIBLE,
  JEONSE_NOTICE,
  NATIONAL_NOTICE,
  REVIEW,
  SUWON_ADDRESS,
  YOUTH_NOTICE,
} from './fixtures.js';

const RELAXED_NOTICE = { ...NATIONAL_NOTICE, title: '가람 국민임대 입주자격완화', tenure: 'RENTAL' };
const WAIVERS = { isIncomeTestWaived: true, isAssetTestWaived: true };
const HIGH_AMOUNTS = { monthlyIncomeKrw: 20_000_000, totalAssetsKrw: 900_000_000 };

/** Each fact is on page 7. */
const addDocument = (notice, facts) => ({
  ...notice,
  document: { ...facts, pages: Object.fromEntries(Object.keys(facts).map((fact) => [fact, 7])) },
});

const listStatuses = (notice, field, values, profile = createSingleProfile()) =>
  values.map((value) => getStatus(notice, { ...profile, [field]: value }));

test('a waiver replaces the test and cites its page, also without 완화 in the title', () => {
  const profile = createSingleProfile(HIGH_AMOUNTS);
  for (const notice of [RELAXED_NOTICE, NATIONAL_NOTICE]) {
    const { waiver, documentPage } = findReason(addDocument(notice, WAIVERS), profile, 'INCOME');
    assert.deepEqual(
      [getStatus(addDocument(notice, WAIVERS), profile), waiver, documentPage],
      [ELIGIBLE, 'DOCUMENT', 7],
    );
  }
  const leftoverSale = addDocument({ ...HOPE_NOTICE, title: '한들 신혼희망타운 잔여세대' }, WAIVERS);
  assert.equal(getStatus(leftoverSale, createCoupleProfile(HIGH_AMOUNTS)), ELIGIBLE);
});

test('a rental keeps its car limit, which is firm once the document states it', () => {
  const values = [45_420_000, 45_420_001];
  assert.deepEqual(listStatuses(addDocument(RELAXED_NOTICE, WAIVERS), 'carValueKrw', values), [ELIGIBLE, REVIEW]);
  const notice = addDocument(RELAXED_NOTICE, { ...WAIVERS, carLimitKrw: 45_420_000 });
  assert.deepEqual(listStatuses(notice, 'carValueKrw', values), [ELIGIBLE, INELIGIBLE]);
});

test('a raised percentage is flat, and an income within its possible add-ons needs review', () => {
  const notice = addDocument(RELAXED_NOTICE, { incomeLimitPercents: [150] });
  const statuses = listStatuses(notice, 'monthlyIncomeKrw', [5_720_045, 5_720_046, 6_482_718]);
  assert.deepEqual(statuses, [ELIGIBLE, REVIEW, INELIGIBLE]);
});

test('the standard percentage in a relaxed document rejects nobody', () => {
  const notice = addDocument(RELAXED_NOTICE, { isIncomeTestWaived: false, incomeLimitPercents: [70] });
  assert.equal(getStatus(notice, createSingleProfile({ monthlyIncomeKrw: 5_000_000 })), REVIEW);
});

test("each category takes the document's nearest asset limit, without a margin after the table has ended", () => {
  const notice = addDocument(
    { ...YOUTH_NOTICE, postedAt: '2027-04-01' },
    { totalAssetLimitsKrw: [112e6, 260e6, 355e6] },
  );
  assert.deepEqual(listStatuses(notice, 'totalAssetsKrw', [260e6, 260e6 + 1]), [ELIGIBLE, INELIGIBLE]);
});

test('an unprinted birth add-on of a changed limit needs review', () => {
  const notice = addDocument(NATIONAL_NOTICE, { totalAssetLimitsKrw: [400e6] });
  const family = createCoupleProfile({ childBirthDates: ['2025-01-01'], householdSize: 3, monthlyIncomeKrw: 4e6 });
  assert.deepEqual(listStatuses(notice, 'totalAssetsKrw', [400e6, 440e6, 450e6], family), [
    ELIGIBLE,
    REVIEW,
    INELIGIBLE,
  ]);
});

test('a residence requirement is added, or replaces the standard one', () => {
  const profile = createSingleProfile(SUWON_ADDRESS);
  const createNotice = (...residenceAreas) =>
    addDocument({ ...NATIONAL_NOTICE, regionCodes: ['41'] }, { residenceAreas });
  const statuses = listStatuses(createNotice('부천시'), 'residenceDistrict', ['부천시', '수원시', undefined], profile);
  assert.deepEqual(statuses, [ELIGIBLE, INELIGIBLE, REVIEW]);
  assert.equal(getStatus(createNotice('새빛시'), profile), REVIEW);
  const jeonse = addDocument({ ...JEONSE_NOTICE, issuer: 'LH' }, { residenceAreas: ['서울특별시', '경기도'] });
  assert.deepEqual(listStatuses(jeonse, 'residenceRegionCode', ['41', '26']), [ELIGIBLE, INELIGIBLE]);
});

test('a document gives no firm answer on a notice for a particular group', () => {
  const notice = addDocument({ ...YOUTH_NOTICE, title: '새빛 창업지원주택' }, WAIVERS);
  assert.equal(getStatus(notice, createSingleProfile()), REVIEW);
});

test("an asset limit cites its own page, or else that of the document's first limit", () => {
  const getPage = (pages) => {
    const notice = { ...YOUTH_NOTICE, document: { totalAssetLimitsKrw: [108e6, 251e6], pages } };
    return findReason(notice, createSingleProfile(), 'TOTAL_ASSETS').documentPage;
  };
  assert.equal(getPage({ totalAssetLimitsKrw: 7, 'totalAssetLimitsKrw.251000000': 9 }), 9);
  assert.equal(getPage({ totalAssetLimitsKrw: 7, 'totalAssetLimitsKrw.108000000': 9 }), 7);
});

test('a cited limit that a child raises also names the amount in the document', () => {
  const notice = addDocument(NATIONAL_NOTICE, { carLimitKrw: 45_420_000 });
  const parent = createCoupleProfile({ householdSize: 3, childBirthDates: ['2025-08-01'] });
  const { limit, documentLimitKrw } = findReason(notice, parent, 'CAR');
  assert.deepEqual([limit, documentLimitKrw], [49_960_000, 45_420_000]);
  assert.equal(findReason(notice, createSingleProfile(), 'CAR').documentLimitKrw, undefined);
});

test('a cited income limit names the percentage from which it is computed', () => {
  const notice = addDocument(NATIONAL_NOTICE, { incomeLimitPercents: [70] });
  const { limit, documentPercent } = findReason(notice, createSingleProfile(), 'INCOME');
  assert.deepEqual([limit, documentPercent], [3_432_027, 70]);
});
