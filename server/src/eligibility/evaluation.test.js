import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { evaluateEligibility } from '@munpae/domain';
import { createCoupleProfile, createSeniorProfile, createSingleProfile } from '../../../test/support/profiles.js';
import {
  ELIGIBLE,
  evaluateNotice,
  findReason,
  getStatus,
  HOPE_NOTICE,
  INELIGIBLE,
  JEONSE_NOTICE,
  NATIONAL_NOTICE,
  NEWLYWED_NOTICE,
  REVIEW,
  SALE_NOTICE,
  SERVED_RULE_SETS,
  YOUTH_NOTICE,
} from './fixtures.js';

const HIGH_EARNER = createSingleProfile({ monthlyIncomeKrw: 9_000_000 });
const HOMEOWNER = createSingleProfile({ isHomeowner: true });
const BUYER_ANSWERS = { residenceRegionCode: '11', subscriptionPaymentCount: 24, realEstateKrw: 0, hasOwnedHome: true };

describe('a notice needs review whatever the profile', () => {
  const cases = [
    ...['잔여세대', '추가모집', '추가 입주자 모집'].map((marker) => [
      'NON_STANDARD',
      { title: `새빛 행복주택 (${marker})` },
    ]),
    ...['산업단지형 자격완화', '일자리 연계형', '창업특화', '주거약자용'].map((marker) => [
      'RESTRICTED',
      { title: `새빛 행복주택 (${marker})` },
    ]),
    [
      'RESTRICTED',
      { ...JEONSE_NOTICE, issuer: 'LH', title: '[기존임차인]세종시 분양전환형 든든전세주택 입주자 모집공고' },
    ],
    ['RESTRICTED', { ...NATIONAL_NOTICE, attachments: [{ name: '가람 고령자복지주택(국민임대) 공고문.pdf' }] }],
    ['RESTRICTED', { ...NATIONAL_NOTICE, title: '김제하동 국민임대주택 모집공고' }],
    ['NOTICE_TERM', { housingType: 'PUBLIC_SALE', title: '솔내 지분적립형 공공분양' }],
    ['UNKNOWN_YEAR', { postedAt: '2099-05-01' }],
    ['UNKNOWN_PROGRAM', { housingType: 'OTHER_RENTAL' }],
    ['UNKNOWN_PROGRAM', { housingType: 'SECURE_JEONSE', issuer: 'GH' }],
    ['UNKNOWN_PROGRAM', { housingType: 'OFFICETEL', tenure: 'RENTAL' }],
    ['UNKNOWN_GROUP', { applicantGroups: ['MULTICHILD'] }],
  ];
  for (const [cause, fields] of cases) {
    test(`${cause}: ${JSON.stringify(fields)}`, () => {
      for (const profile of [createSingleProfile(), HIGH_EARNER, HOMEOWNER]) {
        const { eligibilityStatus, reasons } = evaluateNotice({ ...YOUTH_NOTICE, ...fields }, profile);
        assert.deepEqual([eligibilityStatus, reasons.find((reason) => reason.cause).cause], [REVIEW, cause]);
        assert.ok(reasons.every(({ outcome }) => outcome !== 'FAIL'));
      }
    });
  }
});

describe('a relaxed notice', () => {
  const notice = { ...NEWLYWED_NOTICE, title: '새빛 행복주택 입주자격완화 추가모집' };

  test('admits whoever passes every standard rule', () => {
    assert.equal(getStatus(notice, createCoupleProfile()), ELIGIBLE);
  });

  test('rejects nobody on a standard rule', () => {
    for (const answers of [
      { monthlyIncomeKrw: 2e7 },
      { totalAssetsKrw: 9e8 },
      { marriageDate: '2017-01-01' },
      { isHomeowner: true },
      { maritalStatus: 'SINGLE' },
    ]) {
      assert.equal(getStatus(notice, createCoupleProfile(answers)), REVIEW, JSON.stringify(answers));
    }
  });
});

describe('groups', () => {
  test('a couple married too long gets the seven-year rule as its reason', () => {
    const notice = { ...YOUTH_NOTICE, applicantGroups: ['YOUTH', 'NEWLYWED', 'STUDENT', 'ELDERLY', 'LOW_INCOME'] };
    const profile = createCoupleProfile({ marriageDate: '2018-03-01', isHousingBenefitRecipient: undefined });
    const { eligibilityStatus, ownResult, reasons } = evaluateNotice(notice, profile);
    assert.deepEqual([eligibilityStatus, ownResult.category.id], [INELIGIBLE, 'NEWLYWED']);
    assert.equal(reasons.at(-1).alternatives[0].kind, 'MARRIAGE_LENGTH');
  });

  test('the result is the best among the groups, with the reasons of the applicant’s own group', () => {
    const notice = { ...YOUTH_NOTICE, applicantGroups: ['YOUTH', 'NEWLYWED', 'ELDERLY', 'LOW_INCOME'] };
    const getBest = (profile) => [
      getStatus(notice, profile),
      evaluateNotice(notice, profile).categories[0].category.id,
    ];
    assert.deepEqual(getBest(createSeniorProfile()), [ELIGIBLE, 'ELDERLY']);
    assert.deepEqual(getBest(createSeniorProfile({ carValueKrw: 9e7, totalAssetsKrw: 9e8 })), [INELIGIBLE, 'ELDERLY']);
  });

  test('unknown or uncovered groups never give a no', () => {
    assert.equal(getStatus({ ...YOUTH_NOTICE, applicantGroups: [] }, HIGH_EARNER), REVIEW);
    assert.equal(getStatus({ ...YOUTH_NOTICE, applicantGroups: ['YOUTH', 'GENERAL'] }, HIGH_EARNER), REVIEW);
    assert.equal(getStatus({ ...NATIONAL_NOTICE, applicantGroups: ['VETERAN'] }, HIGH_EARNER), REVIEW);
  });

  test('국민임대 has the same limits for every group', () => {
    for (const applicantGroups of [[], ['ELDERLY'], ['GENERAL', 'LOW_INCOME']]) {
      assert.equal(getStatus({ ...NATIONAL_NOTICE, applicantGroups }, HIGH_EARNER), INELIGIBLE);
    }
  });

  test('a yes says when the notice may not recruit the group', () => {
    const findCaveat = (applicantGroups) =>
      findReason({ ...YOUTH_NOTICE, applicantGroups }, createSingleProfile(), 'RECRUITMENT');
    assert.equal(findCaveat([]).outcome, 'NOT_CHECKED');
    assert.equal(findCaveat(['ELDERLY', 'LOW_INCOME', 'NEWLYWED', 'STUDENT', 'YOUTH']).outcome, 'NOT_CHECKED');
    assert.equal(findCaveat(['YOUTH']), undefined);
  });
});

describe('households', () => {
  const livesWithParents = createSingleProfile({
    householdSize: 3,
    hasHomeownerInHousehold: true,
    monthlyIncomeKrw: 12_000_000,
    totalAssetsKrw: 900_000_000,
  });

  test('a youth who is not head of household is tested alone', () => {
    const ownAmounts = { isHouseholdHead: false, personalIncomeKrw: 4_576_036, personalAssetsKrw: 1e7 };
    assert.equal(getStatus(YOUTH_NOTICE, livesWithParents), REVIEW);
    assert.equal(getStatus(YOUTH_NOTICE, { ...livesWithParents, ...ownAmounts }), ELIGIBLE);
    assert.equal(
      getStatus(YOUTH_NOTICE, { ...livesWithParents, ...ownAmounts, personalIncomeKrw: 4_576_037 }),
      INELIGIBLE,
    );
    assert.equal(getStatus(YOUTH_NOTICE, { ...livesWithParents, isHouseholdHead: true }), INELIGIBLE);
  });

  test("a parent's home rules out 국민임대, but not an engaged couple", () => {
    assert.equal(findReason(NATIONAL_NOTICE, livesWithParents, 'OWNERSHIP').outcome, 'FAIL');
    const engaged = createCoupleProfile({ maritalStatus: 'ENGAGED', marriageDate: undefined });
    assert.equal(getStatus(NEWLYWED_NOTICE, engaged), ELIGIBLE);
    assert.equal(getStatus(NEWLYWED_NOTICE, { ...engaged, hasHomeownerInHousehold: true }), REVIEW);
  });

  test('someone who married after the posting date was unmarried on it', () => {
    const profile = createCoupleProfile({ marriageDate: '2026-07-02', monthlyIncomeKrw: 4_000_000 });
    assert.equal(getStatus(YOUTH_NOTICE, profile), ELIGIBLE);
    assert.equal(getStatus(YOUTH_NOTICE, { ...profile, marriageDate: '2026-07-01' }), INELIGIBLE);
  });

  test('a household size that leaves out an unborn child gives no false no', () => {
    const profile = createCoupleProfile({ childBirthDates: ['2026-11-01'], monthlyIncomeKrw: 10_000_000 });
    assert.equal(getStatus(NEWLYWED_NOTICE, profile), REVIEW);
    assert.equal(getStatus(NEWLYWED_NOTICE, { ...profile, householdSize: 3 }), ELIGIBLE);
  });
});

describe('programmes', () => {
  test('a 신혼희망타운 rental follows the 행복주택 limits', () => {
    for (const fields of [{ tenure: 'RENTAL' }, { tenure: undefined, title: '한들 신혼희망타운 행복주택' }]) {
      assert.equal(findReason({ ...HOPE_NOTICE, ...fields }, createCoupleProfile(), 'INCOME').limit, 7_626_151);
    }
  });

  test('든든전세 follows its issuer', () => {
    const hugNotice = { ...JEONSE_NOTICE, source: 'HUG' };
    const lhNotice = { ...JEONSE_NOTICE, source: 'MYHOME', issuer: 'LH' };
    assert.deepEqual([getStatus(hugNotice, HIGH_EARNER), getStatus(hugNotice, HOMEOWNER)], [ELIGIBLE, INELIGIBLE]);
    assert.equal(getStatus(lhNotice, { ...HIGH_EARNER, residenceRegionCode: '41' }), ELIGIBLE);
    assert.equal(getStatus(lhNotice, { ...HIGH_EARNER, residenceRegionCode: '26' }), REVIEW);
    assert.equal(getStatus(lhNotice, HOMEOWNER), INELIGIBLE);
  });

  test("LH's 든든전세 has eight areas, and only there does Jeju join Gwangju and Jeonnam", () => {
    const isResident = (notice, regionCode, residenceRegionCode) =>
      findReason({ ...notice, regionCodes: [regionCode] }, createCoupleProfile({ residenceRegionCode }), 'RESIDENCE')
        .isSatisfied;
    const lhNotice = { ...JEONSE_NOTICE, issuer: 'LH' };
    for (const codes of ['48 26', '47 27', '44 36', '46 50', '43 43'])
      assert.equal(isResident(lhNotice, ...codes.split(' ')), true);
    for (const codes of ['44 43', '52 46', '51 41']) assert.equal(isResident(lhNotice, ...codes.split(' ')), false);
    assert.equal(isResident(HOPE_NOTICE, '46', '50'), false);
  });

  test('a homeowner may apply for an officetel', () => {
    assert.equal(getStatus({ ...NATIONAL_NOTICE, housingType: 'OFFICETEL', title: '가람 타워' }, HOMEOWNER), ELIGIBLE);
  });

  test('국민임대 units over 60 m² have a higher limit', () => {
    const notice = { ...NATIONAL_NOTICE, areaMinM2: 46, areaMaxM2: 74 };
    assert.equal(getStatus(notice, createSingleProfile({ monthlyIncomeKrw: 4_576_036 })), ELIGIBLE);
    assert.equal(getStatus(notice, createSingleProfile({ monthlyIncomeKrw: 4_576_037 })), INELIGIBLE);
  });

  test('a public sale tests income only up to 60 m², and never gives a no', () => {
    const buyer = { ...HIGH_EARNER, ...BUYER_ANSWERS };
    assert.equal(getStatus({ ...SALE_NOTICE, areaMaxM2: 84 }, buyer), ELIGIBLE);
    assert.equal(getStatus({ ...SALE_NOTICE, areaMaxM2: 59 }, buyer), REVIEW);
    assert.equal(getStatus({ ...SALE_NOTICE, areaMaxM2: 84 }, { ...buyer, isHomeowner: true }), REVIEW);
    assert.equal(getStatus(SALE_NOTICE, createCoupleProfile(BUYER_ANSWERS)), ELIGIBLE);
    assert.equal(getStatus(SALE_NOTICE, createCoupleProfile()), REVIEW);
  });

  test('a single person without children fails newlywed, newborn and multi-child supply', () => {
    const { categories } = evaluateNotice(SALE_NOTICE, createSingleProfile());
    for (const id of ['NEWLYWED', 'SINGLE_PARENT', 'NEWBORN', 'MULTICHILD']) {
      const { eligibilityStatus, reasons } = categories.find(({ category }) => category.id === id);
      assert.deepEqual([eligibilityStatus, reasons.length], [INELIGIBLE, 1], id);
    }
  });

  test('an advisory rule is listed while unanswered, and needs review when unmet', () => {
    assert.equal(findReason(HOPE_NOTICE, createCoupleProfile(), 'SUBSCRIPTION').outcome, 'NOT_CHECKED');
    assert.equal(getStatus(HOPE_NOTICE, createCoupleProfile({ subscriptionPaymentCount: 1 })), REVIEW);
  });

  test('신혼희망타운 rules out a single person without a young child', () => {
    assert.equal(getStatus(HOPE_NOTICE, createSingleProfile()), INELIGIBLE);
    assert.equal(getStatus(HOPE_NOTICE, createSingleProfile({ childBirthDates: ['2015-01-01'] })), INELIGIBLE);
    assert.equal(getStatus({ ...HOPE_NOTICE, title: '한들 신혼희망타운 잔여세대' }, createSingleProfile()), REVIEW);
  });
});

describe('rule data from a newer server', () => {
  const changes = {
    'rule kind': ({ programs, rules }) =>
      programs.forEach(({ categories }) => categories[0].rules.push(rules.push({ kind: 'CREDIT_SCORE' }) - 1)),
    'amount scope': ({ rules }) =>
      rules.filter(({ kind }) => kind === 'INCOME').forEach(({ limit }) => Object.assign(limit, { scope: 'SIBLINGS' })),
    'format version': (ruleSet) => Object.assign(ruleSet, { formatVersion: 3, programs: {} }),
  };
  for (const [name, applyChange] of Object.entries(changes)) {
    test(`an unknown ${name} needs review`, () => {
      const ruleSets = structuredClone(SERVED_RULE_SETS.slice(-1));
      ruleSets.forEach(applyChange);
      for (const profile of [createSingleProfile(), HOMEOWNER]) {
        assert.equal(evaluateEligibility(YOUTH_NOTICE, profile, ruleSets).eligibilityStatus, REVIEW);
      }
    });
  }

  test("a later year's table applies as data alone", () => {
    const ruleSet = {
      ...structuredClone(SERVED_RULE_SETS.at(-1)),
      effectiveFrom: '2035-03-01',
      effectiveUntil: '2036-02-14',
    };
    ruleSet.incomeTables.RENTAL.amountsKrw[0] = 7_500_000;
    const result = evaluateEligibility({ ...YOUTH_NOTICE, postedAt: '2035-03-01' }, HIGH_EARNER, [
      ...SERVED_RULE_SETS,
      ruleSet,
    ]);
    assert.equal(result.eligibilityStatus, ELIGIBLE);
  });
});

test('equivalent notices share a result, and a changed profile gets a new one', () => {
  const profile = createSingleProfile();
  assert.equal(
    evaluateNotice(YOUTH_NOTICE, profile),
    evaluateNotice({ ...YOUTH_NOTICE, title: '다른 행복주택' }, profile),
  );
  profile.isHomeowner = true;
  assert.equal(getStatus(YOUTH_NOTICE, profile), INELIGIBLE);
});
