import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REFERENCE_PROFILES } from '../../../../test/support/profiles.js';
import { createLocation, createRentalNotice, getEvaluator, SUWON_ADDRESS } from '../fixtures.js';

const FURTHER_ANSWERS = {
  ...SUWON_ADDRESS,
  districtMoveInDate: '2023-07-01',
  regionMoveInDate: '2015-01-01',
  workRegionCode: 'NONE',
  exactPaymentCount: 48,
  hasRecentRentalContract: false,
  hasFamilyInComplex: false,
  isSmallManufacturerEmployee: false,
  isConstructionWorker: false,
  isParentHomeowner: false,
  isParentDisabled: false,
  hasOwnedHome: false,
  realEstateKrw: 0,
};
const YOUTH = { ...REFERENCE_PROFILES.worker, ...FURTHER_ANSWERS };
const FAMILY = { ...REFERENCE_PROFILES.couple, ...FURTHER_ANSWERS };
const SENIOR = { ...REFERENCE_PROFILES.senior, ...SUWON_ADDRESS };
const CHILDLESS = { childBirthDates: [], householdSize: 2, monthlyIncomeKrw: 5_000_000 };
const PARENTS = { parentCount: 2, parentIncomeKrw: 900_000, parentAssetsKrw: 1e8, parentCarValueKrw: 0 };
const IN_BUSAN = { residenceRegionCode: '26', residenceDistrict: '북구' };

const createNotice = (housingType, title, fields) => createRentalNotice(undefined, title, { housingType, ...fields });
const createSale = (applicantGroups) => createNotice('PUBLIC_SALE', '공공분양', { tenure: 'SALE', applicantGroups });

const HAPPY = createNotice('HAPPY', '행복주택');
const NATIONAL = createNotice('NATIONAL_RENTAL', '국민임대', { areaMinM2: 36, areaMaxM2: 46 });
const WAITING_LIST = { ...NATIONAL, title: '국민임대 예비입주자' };
const PERMANENT = createRentalNotice('영구임대', '새빛');
const INTEGRATED = createRentalNotice('통합공공임대', '새빛');
const YOUTH_PURCHASE = createRentalNotice('매입임대', '청년');
const NEWLYWED_PURCHASE = createRentalNotice('매입임대', '신혼·신생아 II');
const HOPE = createNotice('NEWLYWED_HOPE', '신혼희망타운', { tenure: 'SALE' });

function formatScore({ table: { kind }, min, max, maxPoints }) {
  if (kind === 'LOTTERY') return kind;
  return `${kind} ${min === max ? min : `${min}..${max}`}${maxPoints ? `/${maxPoints}` : ''}`;
}

const CASES = [
  ['행복주택, local', HAPPY, YOUTH, 'RANK 1'],
  ['행복주택, possibly adjoining', HAPPY, { ...YOUTH, residenceDistrict: '부천시' }, 'RANK 1..2'],
  ['행복주택, another area', HAPPY, { ...YOUTH, ...IN_BUSAN }, 'RANK 3'],
  ['행복주택, workplace unanswered', HAPPY, { ...YOUTH, ...IN_BUSAN, workRegionCode: undefined }, 'RANK 1..3'],
  [
    '행복주택, working in Seoul',
    { ...HAPPY, ...createLocation('11', '강북구') },
    { ...YOUTH, workRegionCode: '11' },
    'RANK 1',
  ],
  ['행복주택, senior', HAPPY, SENIOR, 'LOTTERY'],
  ['a relaxed notice', { ...HAPPY, title: '행복주택 자격완화' }, YOUTH, ''],
  ['a rolling notice', { ...NATIONAL, title: '국민임대 상시모집' }, YOUTH, ''],
  ['an ineligible applicant', NATIONAL, { ...YOUTH, isHomeowner: true }, ''],
  ['국민임대, regulation', NATIONAL, FAMILY, 'RANK 1, POINTS 7/27'],
  ['국민임대, LH waiting list', WAITING_LIST, FAMILY, 'RANK 1, POINTS 9/21'],
  ["국민임대, GH's waiting list", { ...WAITING_LIST, issuer: 'GH' }, FAMILY, 'RANK 1, POINTS 7/27'],
  ['국민임대, 24 payments or more', WAITING_LIST, { ...YOUTH, exactPaymentCount: undefined }, 'RANK 1, POINTS 4..8/21'],
  ['국민임대, a recent contract', WAITING_LIST, { ...YOUTH, hasRecentRentalContract: true }, 'RANK 1, POINTS 1..6/21'],
  [
    '국민임대 from 50 m², 12 to 23 payments',
    { ...WAITING_LIST, areaMinM2: 51, areaMaxM2: 59 },
    { ...YOUTH, subscriptionPaymentCount: 12, exactPaymentCount: undefined },
    'RANK 2, POINTS 3..4/21',
  ],
  ['영구임대, 주거급여 at 68', PERMANENT, { ...SENIOR, isLivelihoodRecipient: false }, 'RANK 1'],
  [
    '영구임대, 주거급여 at 50',
    PERMANENT,
    { ...SENIOR, isLivelihoodRecipient: false, birthDate: '1976-01-01' },
    'RANK 2',
  ],
  ['통합, within the priority limit', INTEGRATED, { ...FAMILY, monthlyIncomeKrw: 4_287_229 }, 'POINTS 10/15, LOTTERY'],
  ['통합, above it', INTEGRATED, FAMILY, 'LOTTERY'],
  ['청년 매입, parents unanswered', YOUTH_PURCHASE, YOUTH, 'RANK 2..3, POINTS 5..8/14'],
  ['청년 매입, with parents', YOUTH_PURCHASE, { ...YOUTH, ...PARENTS }, 'RANK 2, POINTS 8/14'],
  ['청년 매입, alone', YOUTH_PURCHASE, { ...YOUTH, ...PARENTS, parentAssetsKrw: 5e8 }, 'RANK 3, POINTS 5/14'],
  [
    '청년 매입, recipient',
    YOUTH_PURCHASE,
    { ...YOUTH, isHousingBenefitRecipient: true, monthlyIncomeKrw: 9e5 },
    'RANK 1, POINTS 8/14',
  ],
  ['신혼 매입, newborn', NEWLYWED_PURCHASE, FAMILY, 'RANK 1, POINTS 7/16'],
  ['신혼 매입, older child', NEWLYWED_PURCHASE, { ...FAMILY, childBirthDates: ['2022-01-01'] }, 'RANK 2, POINTS 7/16'],
  ['신혼 매입, no child', NEWLYWED_PURCHASE, { ...FAMILY, ...CHILDLESS }, 'RANK 3, POINTS 5/16'],
  [
    '신혼 매입, other couple',
    NEWLYWED_PURCHASE,
    { ...FAMILY, ...CHILDLESS, marriageDate: '2015-01-01' },
    'RANK 5, POINTS 5/16',
  ],
  ['LH 든든전세', createNotice('SECURE_JEONSE', '든든전세'), FAMILY, 'POINTS 3/5'],
  ['신혼희망타운, stage 1', HOPE, FAMILY, 'STAGE 1, POINTS 9/9, POINTS 10/12'],
  ['신혼희망타운, stage 2', HOPE, { ...FAMILY, ...CHILDLESS }, 'STAGE 2, POINTS 9/12'],
  ['신혼희망타운, lottery', HOPE, { ...FAMILY, monthlyIncomeKrw: 11_300_646 }, 'STAGE 3'],
  ['공공분양, newlywed', createSale(['NEWLYWED']), FAMILY, 'STAGE 1, RANK 1, POINTS 11/13'],
  ['공공분양, newborn', createSale(['GENERAL']), FAMILY, 'STAGE 1, POINTS 8/10'],
  [
    '공공분양, multi-child',
    createSale(['MULTICHILD']),
    { ...FAMILY, childBirthDates: ['2018-01-01', '2022-01-01'], householdSize: 4, accountOpenDate: '2015-01-01' },
    'STAGE 1, POINTS 70/100',
  ],
  ['공공분양, general', createSale(['GENERAL']), { ...YOUTH, hasRecentWin: false }, 'RANK 1'],
];

for (const [name, notice, profile, expected] of CASES) {
  test(`${name}: ${expected || 'no score'}`, () => {
    assert.equal(getEvaluator(profile).getScores(notice).map(formatScore).join(', '), expected);
  });
}
