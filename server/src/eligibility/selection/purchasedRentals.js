// The national selection tables of 매입임대 and 든든전세.
import {
  CERTIFIED_FIELDS,
  createAlternatives,
  createAnswerRule,
  createAssetRules,
  createChildRule,
  createConjunction,
  createIncomeRule,
  createMaritalRule,
  createMarriageRule,
  createMinorsRule,
  createNewbornRule,
  createStatusRule,
  ISSUERS,
  RECIPIENT_FIELDS,
  SIZE_BONUS,
} from '../ruleBuilders.js';
import {
  createItem,
  createMinorsItem,
  createOrderTable,
  createPaymentItem,
  createPointsTable,
  createScopedResidenceItem,
} from './tableBuilders.js';

const CERTIFIED_RULE = createStatusRule(CERTIFIED_FIELDS);
const DISABLED_RULE = createStatusRule(['isDisabled']);
const PARENT_DISABLED_RULE = createStatusRule(['isParentDisabled']);
const NEWLYWED_RULE = createAlternatives(createMarriageRule(7), createMaritalRule(['ENGAGED']));

const TIE_NOTE = { ko: '점수가 같으면 위 항목 순서대로 비교해요.', en: 'Ties are broken by the items in this order.' };

const createYouthIncomeRule = (percent, scope) => createIncomeRule({ percent, scope, ...SIZE_BONUS });

const createYouthRankTable = (secondRankRule) =>
  createOrderTable('RANK', [
    ['수급·차상위·한부모', 'Benefit status', CERTIFIED_RULE],
    ['부모 합산 기준 충족', 'Passes with parents', secondRankRule],
    ['본인 기준', 'On your own amounts'],
  ]);

function createYouthPointsTable(secondRankRule, disabilityItems, fields) {
  const statusRule = createStatusRule([...RECIPIENT_FIELDS, 'isSupportedSingleParent']);
  // Rank 1 gets no points for income, rank 2 counts the parents' too, and rank 3 only the applicant's.
  const incomeItem = createItem(
    '소득 50% 이하',
    'Income up to 50%',
    [0, CERTIFIED_RULE],
    [3, createConjunction(secondRankRule, createYouthIncomeRule(50, 'WITH_PARENTS'))],
    [0, secondRankRule],
    [3, createYouthIncomeRule(50, 'APPLICANT')],
  );
  const items = [
    createItem('수급자·한부모가족', 'Benefit recipient or single-parent family', [3, statusRule]),
    createItem('부모 무주택', 'Parents own no home', [2, createAnswerRule('isParentHomeowner', false)]),
    ...disabilityItems,
    incomeItem,
    createPaymentItem(),
  ];
  return createPointsTable(items, { note: TIE_NOTE, ...fields });
}

const NEWLYWED_TABLES = {
  NEWLYWED_PURCHASE_RANK: createOrderTable('RANK', [
    [
      '신생아·지원대상 한부모',
      'Newborn or supported single parent',
      createAlternatives(createNewbornRule(), createStatusRule(['isSupportedSingleParent'])),
    ],
    [
      '자녀 있는 신혼·한부모',
      'Newlywed or single parent with a child',
      createAlternatives(
        createConjunction(NEWLYWED_RULE, createMinorsRule(1)),
        createConjunction(createMaritalRule(['SINGLE']), createChildRule(6)),
      ),
    ],
    ['자녀 없는 신혼', 'Newlywed without children', NEWLYWED_RULE],
    ['6세 이하 자녀', 'A child up to 6', createChildRule(6)],
    ['그 밖의 혼인가구', 'Other couples'],
  ]),
  NEWLYWED_PURCHASE_POINTS: createPointsTable(
    [
      createItem(
        '수급자·차상위',
        'Benefit status',
        [3, createStatusRule(RECIPIENT_FIELDS)],
        [2, createStatusRule(['isNearPoverty'])],
      ),
      createMinorsItem([3, 2, 1], [4, 3, 2]),
      createPaymentItem(),
      createScopedResidenceItem('CITY', [5, 3, 0]),
      createItem('장애인', 'Disability', [2, DISABLED_RULE]),
      createItem('만 65세 이상 부모 부양', 'A dependent parent aged 65', [
        1,
        createAlternatives(
          ...['UNDER_ONE_YEAR', 'ONE_YEAR'].map((value) => createAnswerRule('dependentParent', value)),
        ),
      ]),
    ],
    { note: TIE_NOTE },
  ),
};

export function createPurchasedRentalTables({ householdAssetsKrw, carKrw }) {
  const parentIncomeRule = createYouthIncomeRule(100, 'WITH_PARENTS');
  const secondRankRule = createConjunction(
    parentIncomeRule,
    ...createAssetRules({ assetsKrw: householdAssetsKrw, carKrw, scope: 'WITH_PARENTS' }),
  );
  return {
    ...NEWLYWED_TABLES,
    DORMITORY_RANK: { ...createYouthRankTable(parentIncomeRule), endsInLottery: true },
    YOUTH_PURCHASE_RANK: createYouthRankTable(secondRankRule),
    YOUTH_PURCHASE_POINTS: createYouthPointsTable(secondRankRule, [
      createItem('본인 장애', 'Own disability', [2, DISABLED_RULE]),
      createItem('부모 장애', "A parent's disability", [1, PARENT_DISABLED_RULE]),
    ]),
    SH_YOUTH_PURCHASE_POINTS: createYouthPointsTable(
      secondRankRule,
      [createItem('본인·부모 장애', "Own or a parent's disability", [2, DISABLED_RULE], [1, PARENT_DISABLED_RULE])],
      { matcher: { issuers: ISSUERS.SH } },
    ),
    SECURE_JEONSE_POINTS: createPointsTable([
      createItem('신생아', 'Newborn', [2, createNewbornRule()]),
      createMinorsItem(),
    ]),
  };
}
