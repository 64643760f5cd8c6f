// The national selection tables of 행복주택, 국민임대, 영구임대 and 통합공공임대.
import {
  CERTIFIED_FIELDS,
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
  createStatusRule,
  createUnmarriedRule,
  ISSUERS,
  LOW_INCOME_FIELDS,
  SIZE_BONUS,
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
  createUncertainRule,
} from './tableBuilders.js';

const createAgeRule = (min) => createRule('AGE', { min });

const createHomeOrWorkRule = (scope) =>
  createAlternatives(createResidenceRule(scope), createRule('RESIDENCE', { scope, address: 'work' }));

const createPriorityStatusRule = (fields) =>
  createConjunction(createStatusRule(fields), createIncomeRule({ percent: 70, ...SIZE_BONUS, ...CHILD_BONUS }));

const createMedianRule = (percent, bonuses) =>
  createIncomeRule({ table: 'MEDIAN', percent, ...CHILD_BONUS, ...bonuses });

const YOUNG_FAMILY_RULE = createAlternatives(createChildRule(6), createMarriageRule(7), createMaritalRule(['ENGAGED']));
const PARENT_SUPPORT_RULE = createAnswerRule('dependentParent', 'ONE_YEAR');

const DEPENDANTS_ITEM = createQuantityItem('부양가족 수', 'Dependants', 'dependantCount', [3, 2, 1]);

// The deduction depends on the programme and date of the earlier contract, and has exemptions.
const PENALTY_ITEM = createItem('최근 임대 계약 감점', 'Deduction for a recent contract', [
  -5,
  createUncertainRule(createAnswerRule('hasRecentRentalContract', true)),
]);

// In a metropolitan city a notice counts either the borough or the whole city.
const NATIONAL_RESIDENCE_ITEM = createResidenceItem(
  (years) => createBoundedRule(createResidenceYearsRule('DISTRICT', years), createResidenceYearsRule('CITY', years)),
  [5, 3, 1],
);

const VULNERABLE_ITEM = createItem('사회취약계층', 'Vulnerable status', [
  3,
  createAlternatives(createStatusRule(CERTIFIED_FIELDS), createPriorityStatusRule(['hasPriorityStatus'])),
]);

const FAMILY_CHILDCARE_RULE = createUncertainRule(
  createConjunction(
    createAlternatives(createMinorsRule(1), createAgeRule(40)),
    createAnswerRule('hasFamilyInComplex', true),
  ),
);

const ADJOINING_NOTE = {
  ko: '연접 지역의 범위는 공고와 단지마다 달라요.',
  en: 'Each notice and complex lists its own adjoining districts.',
};

const PERMANENT_FIRST_RANK_RULE = createAlternatives(
  createStatusRule(['isLivelihoodRecipient', 'isSupportedSingleParent']),
  createConjunction(createAgeRule(65), createStatusRule(LOW_INCOME_FIELDS)),
  createPriorityStatusRule(['isDisabled', 'hasPriorityStatus']),
);

const INTEGRATED_PRIORITY_GROUP_RULE = createAlternatives(
  createConjunction(createUnmarriedRule(), createRule('AGE', { min: 18, max: 39 })),
  createAgeRule(65),
  YOUNG_FAMILY_RULE,
  createMinorsRule(2),
  PARENT_SUPPORT_RULE,
  createStatusRule([...CERTIFIED_FIELDS, 'isDisabled', 'hasPriorityStatus']),
);

export const CONSTRUCTED_RENTAL_TABLES = {
  HAPPY_RANK: createOrderTable(
    'RANK',
    [
      [
        '해당 지역 거주·근무',
        'You live or work locally',
        createBoundedRule(createHomeOrWorkRule('CITY'), createHomeOrWorkRule('ADJACENT_PROVINCES')),
      ],
      ['같은 권역', 'In the same area', createHomeOrWorkRule('AREA')],
      ['다른 권역', 'In another area'],
    ],
    { endsInLottery: true, note: ADJOINING_NOTE },
  ),
  NATIONAL_SMALL_RANK: createOrderTable(
    'RANK',
    [
      ['해당 시·군·구 거주', 'Local resident', createResidenceRule('DISTRICT')],
      ['연접 지역 거주', 'Adjoining district', createUncertainRule(createResidenceRule('ADJACENT_PROVINCES'))],
      ['그 밖의 지역', 'From elsewhere'],
    ],
    { matcher: { areaUnderM2: 50 }, qualifier: { ko: '50m² 미만', en: 'under 50 m²' }, note: ADJOINING_NOTE },
  ),
  NATIONAL_LARGE_RANK: createOrderTable(
    'RANK',
    [
      ['청약 24회 이상', '24 payments', createPaymentRule(24)],
      ['청약 6회 이상', '6 payments', createPaymentRule(6)],
      ['청약 6회 미만', 'Under 6 payments'],
    ],
    { matcher: { areaFromM2: 50 }, qualifier: { ko: '50m² 이상', en: 'from 50 m²' } },
  ),
  NATIONAL_WAITING_LIST_POINTS: createPointsTable(
    [
      createScopedResidenceItem('CITY', [5, 3, 1]),
      createPaymentItem([61, 49, 37, 25, 13, 6], [6, 5, 4, 3, 2, 1]),
      createMinorsItem([3, 2]),
      createItem('신혼부부·6세 이하 자녀', 'Newlywed, or a child up to 6', [3, YOUNG_FAMILY_RULE]),
      createItem('같은 단지 부모·자녀 육아 지원', 'Family childcare in one complex', [3, FAMILY_CHILDCARE_RULE]),
      VULNERABLE_ITEM,
      PENALTY_ITEM,
    ],
    { matcher: { issuers: ISSUERS.LH, keywords: ['예비'] } },
  ),
  NATIONAL_POINTS: createPointsTable(
    [
      createScaleItem('나이', 'Age', createAgeRule, [50, 40, 30]),
      DEPENDANTS_ITEM,
      NATIONAL_RESIDENCE_ITEM,
      createItem('만 65세 이상 부모 1년 부양', 'A parent aged 65 supported for a year', [3, PARENT_SUPPORT_RULE]),
      createMinorsItem([3, 2]),
      createPaymentItem([60, 48, 36]),
      createItem('중소 제조업 근로자', 'Small manufacturer employee', [
        3,
        createStatusRule(['isSmallManufacturerEmployee']),
      ]),
      VULNERABLE_ITEM,
      createItem('건설근로자', 'Construction worker', [3, createStatusRule(['isConstructionWorker'])]),
      PENALTY_ITEM,
    ],
    {
      note: {
        ko: '같은 순위에서는 미성년 자녀가 3명 이상인 가구를, 50m² 미만은 소득 50% 이하 가구를 먼저 뽑아요.',
        en: 'Households with three minors go first within a rank. Under 50 m², incomes up to 50% go first.',
      },
    },
  ),
  PERMANENT_RANK: createOrderTable(
    'RANK',
    [
      ['수급자 등', 'Priority status', PERMANENT_FIRST_RANK_RULE],
      ['소득 기준', 'By income'],
    ],
    { note: { ko: '배점표는 지자체마다 달라요.', en: 'Each municipality sets its own points.' } },
  ),
  INTEGRATED_POINTS: createPointsTable(
    [
      createScaleItem('소득', 'Income', createMedianRule, [50, 70, 100]),
      DEPENDANTS_ITEM,
      createScopedResidenceItem('DISTRICT', [5, 3, 1]),
      createMinorsItem(),
      createPaymentItem(),
      PENALTY_ITEM,
    ],
    {
      rule: createConjunction(createMedianRule(100, SIZE_BONUS), INTEGRATED_PRIORITY_GROUP_RULE),
      qualifier: { ko: '우선공급', en: 'priority supply' },
      note: {
        ko: '우선공급은 2세 미만 자녀가 있는 가구를 먼저 뽑고, 떨어지면 일반공급 추첨으로 넘어가요.',
        en: 'Priority supply takes households with a child under 2 first. Those not selected join the general lottery.',
      },
    },
  ),
};
