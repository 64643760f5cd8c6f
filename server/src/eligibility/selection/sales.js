// The national selection tables of 공공분양 and 신혼희망타운. Births raise the limits of stages, but not of points.
import { CAPITAL_AREA_CODES } from '../geography.js';
import {
  CHILD_BONUS,
  createAlternatives,
  createAnswerRule,
  createChildRule,
  createConjunction,
  createIncomeRule,
  createMaritalRule,
  createMarriageRule,
  createMinorsRule,
  createResidenceRule,
  createRule,
} from '../ruleBuilders.js';
import {
  createBoundedRule,
  createItem,
  createMinorsItem,
  createOrderTable,
  createPaymentItem,
  createPaymentRule,
  createPointsTable,
  createQuantityItem,
  createResidenceItem,
  createResidenceYearsRule,
  createScaleItem,
  createScopedResidenceItem,
} from './tableBuilders.js';

const createSaleIncomeRule = (percent, dualIncomePercent, bonuses) =>
  createIncomeRule({ table: 'SALE', percent, dualIncomePercent, ...bonuses });

const createStageRule = (percent, dualIncomePercent) => createSaleIncomeRule(percent, dualIncomePercent, CHILD_BONUS);

const createNonHomeownerItem = (quantity, thresholds, points) =>
  createQuantityItem('무주택 기간', 'Years without a home', quantity, thresholds, points);

const SINGLE_RULE = createMaritalRule(['SINGLE']);
const CAPITAL_RESIDENT_RULE = createRule('RESIDENCE', { places: CAPITAL_AREA_CODES });
const CAPITAL_AREA_RULE = createConjunction(CAPITAL_RESIDENT_RULE, createResidenceRule('AREA'));

const QUOTA_NOTE = {
  ko: '해당 지역 거주자에게 먼저 배정하는 비율은 공고마다 달라요.',
  en: 'Each notice sets its own quota for local residents.',
};

/** The last stage is a lottery of the remaining homes. */
function createStageTable(...rules) {
  const labels = [
    ['우선공급', 'Priority'],
    ['일반공급', 'General'],
  ];
  const entries = [...rules.map((rule, index) => [...labels[index], rule]), ['추첨공급', 'Lottery']];
  return createOrderTable('STAGE', entries, { note: QUOTA_NOTE });
}

const HOPE_INCOME_RULE = createStageRule(130, 140);
const HOPE_STAGE_1_RULE = createConjunction(
  HOPE_INCOME_RULE,
  createAlternatives(createMaritalRule(['ENGAGED']), createChildRule(2), createMarriageRule(2)),
);
const HOPE_ITEMS = [createScopedResidenceItem('PROVINCE', [2, 1, 0]), createPaymentItem()];

const FAMILY_ITEMS = [
  createItem('소득', 'Income', [1, createSaleIncomeRule(80, 100)]),
  createMinorsItem(),
  createScopedResidenceItem('CITY', [3, 1, 0]),
  createPaymentItem(),
];

// A single parent is scored by the age of the youngest child instead.
const MARRIAGE_ITEM = createScaleItem(
  '혼인 기간(한부모는 자녀 나이)',
  "Marriage length (single parents: child's age)",
  (years) => createAlternatives(createMarriageRule(years), createConjunction(SINGLE_RULE, createChildRule(years - 1))),
  [3, 5, 7],
);

// The capital area counts as one province, and the profile has only the years in the present one.
const createMultichildResidenceRule = (years) =>
  createBoundedRule(
    createAlternatives(
      createResidenceYearsRule('PROVINCE', years),
      createConjunction(CAPITAL_RESIDENT_RULE, createResidenceYearsRule('AREA', years)),
    ),
    CAPITAL_AREA_RULE,
  );

// A child born before the registration counts if it is the couple's own.
const CHILD_OF_MARRIAGE_RULE = createBoundedRule(
  createAlternatives(SINGLE_RULE, createRule('CHILDREN', { minCount: 1, maxAge: 18, isBornInMarriage: true })),
  createMinorsRule(1),
);

// Rank 1 takes 6 to 24 payments by region, and more conditions in a regulated zone.
const FIRST_RANK_RULE = createBoundedRule(
  createConjunction(
    createPaymentRule(24),
    createAnswerRule('isHouseholdHead', true),
    createAnswerRule('hasRecentWin', false),
  ),
  createPaymentRule(6),
);

export const SALE_TABLES = {
  HOPE_STAGE: createStageTable(HOPE_STAGE_1_RULE, HOPE_INCOME_RULE),
  HOPE_STAGE_1_POINTS: createPointsTable(
    [
      createItem('소득', 'Income', [3, createSaleIncomeRule(70, 80)], [2, createSaleIncomeRule(100, 110)], [1]),
      ...HOPE_ITEMS,
    ],
    { rule: HOPE_STAGE_1_RULE, qualifier: { ko: '1단계', en: 'stage 1' } },
  ),
  // Those who lose stage 1 take part in stage 2.
  HOPE_STAGE_2_POINTS: createPointsTable(
    [createMinorsItem(), createNonHomeownerItem('nonHomeownerYears', [3, 1, 0]), ...HOPE_ITEMS],
    { rule: HOPE_INCOME_RULE, qualifier: { ko: '2단계', en: 'stage 2' } },
  ),
  GENERAL_SALE_RANK: createOrderTable(
    'RANK',
    [
      ['청약 24회 이상', '24 payments', FIRST_RANK_RULE],
      ['청약 6회 미만', 'Under 6 payments'],
    ],
    {
      note: {
        ko: '1순위는 지역에 따라 6~24회 납입이 필요해요. 절반은 신생아 가구에 먼저 공급하고, 3년 이상 무주택이면서 저축 총액(40m² 이하는 납입 횟수)이 많은 순으로 뽑아요.',
        en: 'Rank 1 takes 6 to 24 payments, by region. Half goes to newborn households first. Three years without a home, then the total saved (up to 40 m²: the payment count), decide.',
      },
    },
  ),
  NEWLYWED_SALE_STAGE: createStageTable(createStageRule(100, 120), createStageRule(130, 140)),
  NEWLYWED_SALE_RANK: createOrderTable(
    'RANK',
    [
      ['자녀 있음', 'With a child', CHILD_OF_MARRIAGE_RULE],
      ['자녀 없음', 'Without a child'],
    ],
    { rule: createStageRule(130, 140) },
  ),
  NEWLYWED_SALE_POINTS: createPointsTable([...FAMILY_ITEMS, MARRIAGE_ITEM], { rule: createStageRule(100, 120) }),
  NEWBORN_SALE_STAGE: createStageTable(createStageRule(100, 120), createStageRule(140, 150)),
  NEWBORN_SALE_POINTS: createPointsTable(FAMILY_ITEMS, { rule: createStageRule(140, 150) }),
  MULTICHILD_SALE_STAGE: createStageTable(createStageRule(120, 130)),
  MULTICHILD_SALE_POINTS: createPointsTable(
    [
      createMinorsItem([4, 3, 2], [40, 35, 25]),
      createScaleItem(
        '6세 미만 자녀 수',
        'Children under 6',
        (minCount) => createRule('CHILDREN', { minCount, maxAge: 5 }),
        [3, 2, 1],
        [15, 10, 5],
      ),
      createItem('3세대 가구·5년 이상 한부모', 'Three generations, or a single parent for five years', [
        5,
        createBoundedRule(
          createAnswerRule('isSupportingParent', true),
          createAlternatives(SINGLE_RULE, createAnswerRule('mayLiveWithParent', true)),
        ),
      ]),
      createNonHomeownerItem('adultNonHomeownerYears', [10, 5, 1], [20, 15, 10]),
      createResidenceItem(createMultichildResidenceRule, [10, 5, 1], [15, 10, 5]),
      createQuantityItem('청약통장 10년 이상', 'An account for ten years', 'accountYears', [10], [5]),
    ],
    { rule: createStageRule(120, 130) },
  ),
};
