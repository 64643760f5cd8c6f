import {
  citeConfirmed,
  citeSingle,
  createAlternatives,
  createAnswerRule,
  createManualRule,
  createNewlywedCategory,
  createRule,
  createSingleParentCategory,
  DRAFT_CITATION,
  UNMARRIED_STATUSES,
} from './ruleBuilders.js';

const createIncomeRule = (percents, citation, options) =>
  createRule(
    'INCOME',
    { table: 'RENTAL', sizeBonusPercents: [20, 10], childBonusPercents: [0, 10, 20], ...percents },
    citation,
    options,
  );

const LOCAL_PRIORITY_RULE = createManualRule(
  '거주지·직장 위치에 따른 순위와 신청 제한',
  'Rank and restrictions by where you live or work',
  DRAFT_CITATION,
);

const addLocalPriority = (category) => ({ ...category, rules: [...category.rules, LOCAL_PRIORITY_RULE] });

function createHouseholdRules({ householdAssetsKrw, carKrw }, incomeRule, citation) {
  return [
    createRule('OWNERSHIP', { scope: 'HOUSEHOLD', admitsFutureHousehold: true }, citation),
    incomeRule,
    createRule('TOTAL_ASSETS', { amountsKrw: householdAssetsKrw }, citation),
    createRule('CAR', { amountsKrw: carKrw }, citation),
  ];
}

function createHappyCategories(limits, citation = citeConfirmed('LH_YEOJU', 'LH_DAEBANG', 'SH_HAPPY')) {
  const unmarriedRule = createRule('MARITAL_STATUS', { statuses: UNMARRIED_STATUSES }, citation);
  const accountRule = createManualRule('입주 전까지 청약통장 가입', 'A subscription account by move-in', citation);
  const createFamilyRules = (percents) => createHouseholdRules(limits, createIncomeRule(percents, citation), citation);
  return [
    {
      id: 'YOUTH',
      label: { ko: '청년', en: 'Youth' },
      applicantGroups: ['YOUTH'],
      windowKeywords: ['청년'],
      membershipRules: [
        unmarriedRule,
        createAlternatives(
          createRule('AGE', { min: 19, max: 39 }, citation),
          createAnswerRule('isEarlyCareer', true, citation),
        ),
      ],
      rules: [
        createRule('OWNERSHIP', { scope: 'APPLICANT' }, citation),
        createIncomeRule({ percent: 100, scope: 'HOUSEHOLD_IF_HEAD' }, citation),
        createRule('TOTAL_ASSETS', { amountsKrw: limits.youthAssetsKrw, scope: 'HOUSEHOLD_IF_HEAD' }, citation),
        createRule('CAR', { amountsKrw: limits.carKrw, scope: 'HOUSEHOLD_IF_HEAD' }, citation),
        accountRule,
      ],
    },
    {
      id: 'STUDENT',
      label: { ko: '대학생', en: 'Students' },
      applicantGroups: ['STUDENT'],
      windowKeywords: ['대학생'],
      membershipRules: [unmarriedRule, createAnswerRule('isStudent', true, citation)],
      rules: [
        createRule('OWNERSHIP', { scope: 'APPLICANT' }, citation),
        // The tested household is the applicant and their parents, which need not be the profile's.
        createIncomeRule({ percent: 100 }, citation, { hasExceptions: true }),
        createRule('TOTAL_ASSETS', { amountsKrw: limits.studentAssetsKrw, scope: 'APPLICANT' }, citation),
        createRule('CAR', { amountsKrw: [0], scope: 'APPLICANT' }, citation),
        createManualRule(
          '소득과 가구원 수는 따로 살아도 부모님을 합쳐서 계산',
          'Income and household size include your parents, even if you live apart',
          citation,
        ),
      ],
    },
    createNewlywedCategory({
      citation,
      rules: [...createFamilyRules({ percent: 100, dualIncomePercent: 120 }), accountRule],
    }),
    createSingleParentCategory({ citation, rules: [...createFamilyRules({ percent: 100 }), accountRule] }),
    {
      id: 'ELDERLY',
      label: { ko: '고령자', en: 'Seniors' },
      applicantGroups: ['ELDERLY'],
      windowKeywords: ['고령자'],
      membershipRules: [createRule('AGE', { min: 65 }, citation)],
      rules: createFamilyRules({ percent: 100 }),
    },
    {
      id: 'HOUSING_BENEFIT',
      label: { ko: '주거급여 수급자', en: 'Housing benefit recipients' },
      applicantGroups: ['LOW_INCOME'],
      windowKeywords: ['주거급여'],
      membershipRules: [createAnswerRule('isHousingBenefitRecipient', true, citation)],
      rules: [createRule('OWNERSHIP', { scope: 'HOUSEHOLD' }, citation)],
    },
  ];
}

function createNationalCategories(limits, citation = citeConfirmed('GH_DASAN', 'LH_INJE', 'NOTICE_DRAFTS')) {
  const membershipRules = [createRule('AGE', { min: 19 }, citation, { hasExceptions: true })];
  const largeUnitIncomeRule = createRule('INCOME', { table: 'RENTAL', percent: 100 }, citeSingle('MYHOME_GUIDE'));
  return [
    {
      id: 'GENERAL',
      label: { ko: '전용 60m² 이하', en: 'Up to 60 m²' },
      areaUpToM2: 60,
      membershipRules,
      rules: createHouseholdRules(limits, createIncomeRule({ percent: 70 }, citation), citation),
    },
    {
      id: 'GENERAL_LARGE',
      label: { ko: '전용 60m² 초과', en: 'Over 60 m²' },
      areaOverM2: 60,
      membershipRules,
      rules: createHouseholdRules(limits, largeUnitIncomeRule, citation),
    },
  ];
}

/**
 * Returns 행복주택 and 국민임대. Each list in `limits` holds the amounts for 0, 1 and 2 or more qualifying children.
 * `citation` replaces the evidence of 2026 for a year that rests on other sources.
 */
export function createRentalPrograms(limits, citation) {
  return [
    {
      id: 'HAPPY',
      label: { ko: '행복주택', en: 'Happy housing' },
      matchers: [
        { housingType: 'HAPPY', keywords: ['신혼희망'], defaultGroups: ['NEWLYWED'] },
        { housingType: 'HAPPY' },
        { housingType: 'NEWLYWED_HOPE', keywords: ['행복주택'], defaultGroups: ['NEWLYWED'] },
        {
          housingType: 'NEWLYWED_HOPE',
          tenure: 'RENTAL',
          excludedKeywords: ['국민임대', '영구임대', '통합공공임대'],
          defaultGroups: ['NEWLYWED'],
        },
      ],
      presumedGroups: ['YOUTH', 'NEWLYWED', 'STUDENT', 'ELDERLY', 'LOW_INCOME'],
      categories: createHappyCategories(limits, citation).map(addLocalPriority),
    },
    {
      id: 'NATIONAL_RENTAL',
      label: { ko: '국민임대', en: 'National rental' },
      matchers: [{ housingType: 'NATIONAL_RENTAL' }],
      categories: createNationalCategories(limits, citation).map(addLocalPriority),
    },
  ];
}
