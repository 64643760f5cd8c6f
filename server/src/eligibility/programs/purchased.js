// 매입임대 and 전세임대 for youth, newlyweds and large families. Births raise their asset limits, but never income.
import {
  CERTIFIED_FIELDS,
  citeConfirmed,
  createAlternatives,
  createAnswerRule,
  createAssetRules,
  createChildRule,
  createConjunction,
  createHouseholdOwnershipRule,
  createIncomeRule,
  createMaritalRule,
  createNoticeTermRule,
  createOwnOwnershipRule,
  createStatusRule,
  ISSUERS,
  SIZE_BONUS,
} from '../ruleBuilders.js';
import {
  MEANS_TEST_DOCUMENT_IDS,
  createMultichildCategory,
  createNewlywedCategory,
  createSingleParentCategory,
  createYouthCategory,
} from './categories.js';

const YOUTH_CITATION = citeConfirmed('LH_PURCHASE_YOUTH', 'SH_PURCHASE_YOUTH');
const DORMITORY_CITATION = citeConfirmed('LH_DORMITORY', 'SH_DORMITORY');
const NEWLYWED_CITATION = citeConfirmed('LH_PURCHASE_NEWLYWED', 'SH_PURCHASE_NEWLYWED');
const MULTICHILD_CITATION = citeConfirmed('LH_MULTICHILD', 'SH_MULTICHILD');
// The notices of 전세임대 print the limits of the matching 매입임대 type.
const LEASE_CITATION = citeConfirmed('LH_LEASE', 'LH_PURCHASE_NEWLYWED', 'LH_MULTICHILD');

const CERTIFIED_EXEMPTION = createConjunction(
  createMaritalRule(['SINGLE', 'MARRIED']),
  createStatusRule(CERTIFIED_FIELDS),
);

const STUDENT_RULES = [createAnswerRule('isStudent', true, YOUTH_CITATION)];

// Type II is matched first, because `II` contains `I`.
const NEWLYWED_KEYWORDS = { keywords: ['신혼'], excludedKeywords: ['청년', '다자녀'] };
const TYPE_1_KEYWORDS = { ...NEWLYWED_KEYWORDS, requiredKeywords: ['Ⅰ', 'I', '주택1'] };
const TYPE_2_KEYWORDS = { ...NEWLYWED_KEYWORDS, requiredKeywords: ['Ⅱ', 'II', '전세형'] };
const YOUTH_KEYWORDS = { keywords: ['청년'], excludedKeywords: ['신혼', '다자녀', '일반'] };
const MULTICHILD_KEYWORDS = { keywords: ['다자녀'], excludedKeywords: ['청년', '신혼', '일반'] };

export const YOUTH_SELECTION_IDS = ['YOUTH_PURCHASE_RANK', ['SH_YOUTH_PURCHASE_POINTS', 'YOUTH_PURCHASE_POINTS']];
export const NEWLYWED_SELECTION_IDS = ['NEWLYWED_PURCHASE_RANK', 'NEWLYWED_PURCHASE_POINTS'];

/** Local corporations add their own conditions, so only LH, SH and GH notices that meet `standardFields` are standard. */
export const listPurchaseMatchers = (fields, standardFields) => [
  { rentalProgram: 'PURCHASED', issuers: [...ISSUERS.LH, ...ISSUERS.SH, ...ISSUERS.GH], ...fields, ...standardFields },
  { rentalProgram: 'PURCHASED', isNonStandard: true, ...fields },
];

function createCertifiedYouthCategory(citation, otherRules) {
  const category = createYouthCategory(citation, { otherRules, rules: [createOwnOwnershipRule(citation)] });
  return {
    ...category,
    id: 'YOUTH_CERTIFIED',
    label: { ko: '수급·차상위 청년', en: 'Youth on benefits' },
    membershipRules: [...category.membershipRules, createStatusRule(CERTIFIED_FIELDS, citation)],
  };
}

/** Returns the three ranks of 청년 매입임대. `limits` is null where there is no asset test. */
export function createYouthRankCategories(citation, limits, otherRules) {
  const createRules = (scope, assetsKrw) => [
    createOwnOwnershipRule(citation),
    createIncomeRule({ percent: 100, scope, ...SIZE_BONUS }, citation),
    ...(limits ? createAssetRules({ assetsKrw, carKrw: limits.carKrw, scope }, citation) : []),
  ];
  return [
    createCertifiedYouthCategory(citation, otherRules),
    createYouthCategory(citation, {
      otherRules,
      isDefault: true,
      rules: createRules('APPLICANT', limits?.youthAssetsKrw),
    }),
    createYouthCategory(citation, {
      otherRules,
      id: 'YOUTH_WITH_PARENTS',
      label: { ko: '청년(부모 합산)', en: 'Youth, with parents' },
      documentIds: ['PARENT_CONSENT'],
      rules: createRules('WITH_PARENTS', limits?.householdAssetsKrw),
    }),
  ];
}

const createFamilyFields = (incomeLimit, assets, citation) => ({
  amountExemption: CERTIFIED_EXEMPTION,
  rules: [
    createHouseholdOwnershipRule(NEWLYWED_CITATION),
    createIncomeRule(incomeLimit, citation),
    ...createAssetRules(assets, citation),
  ],
});

/** Returns the categories of 신혼·신생아 types I and II. `citation` is that of the amounts. */
export function createNewlywedTypes({ householdAssetsKrw, newlywedType2AssetsKrw, carKrw }, citation) {
  const childRule = createAlternatives(
    createChildRule(6, NEWLYWED_CITATION),
    createStatusRule(['isSupportedSingleParent'], NEWLYWED_CITATION),
  );
  const createCategories = (percents, assets) => {
    const fields = createFamilyFields({ ...percents, ...SIZE_BONUS }, assets, citation);
    return [
      createNewlywedCategory(NEWLYWED_CITATION, fields),
      createSingleParentCategory(NEWLYWED_CITATION, { childRule, ...fields }),
    ];
  };
  return [
    createCategories({ percent: 70, dualIncomePercent: 90 }, { assetsKrw: householdAssetsKrw, carKrw }),
    createCategories({ percent: 130, dualIncomePercent: 200 }, { assetsKrw: newlywedType2AssetsKrw }),
  ];
}

/** 매입임대 II admits any married couple as rank 5. */
export const createMarriedCategory = (newlywedCategory) => ({
  ...newlywedCategory,
  id: 'MARRIED',
  label: { ko: '혼인가구', en: 'Married couples' },
  membershipRules: [createMaritalRule(['MARRIED'], NEWLYWED_CITATION)],
});

const createMultichildCategories = ({ householdAssetsKrw, carKrw }, citation) => [
  createMultichildCategory(
    MULTICHILD_CITATION,
    createFamilyFields({ percent: 70 }, { assetsKrw: householdAssetsKrw, carKrw }, citation),
  ),
];

export function createPurchasedPrograms(limits) {
  const [type1, type2] = createNewlywedTypes(limits, NEWLYWED_CITATION);
  const documentIds = [...MEANS_TEST_DOCUMENT_IDS, 'SUBSCRIPTION_RANK'];
  const newlywedFields = { selectionIds: NEWLYWED_SELECTION_IDS, documentIds: [...documentIds, 'RESIDENCE_HISTORY'] };
  const dormitory = {
    label: { ko: '기숙사형 청년주택', en: 'Dormitory-type youth housing' },
    standardKeywords: ['기숙사'],
    documentIds: ['ENROLMENT', 'STATUS_CERTIFICATE'],
    categories: createYouthRankCategories(DORMITORY_CITATION, null, [
      createAnswerRule('isEnrolled', true, DORMITORY_CITATION),
    ]),
  };
  return [
    {
      ...dormitory,
      id: 'LH_DORMITORY',
      matchers: [{ rentalProgram: 'PURCHASED', issuers: ISSUERS.LH, keywords: ['기숙사형'] }],
      selectionIds: ['DORMITORY_RANK'],
    },
    {
      ...dormitory,
      id: 'DORMITORY',
      matchers: listPurchaseMatchers({ keywords: ['기숙사형'] }),
      categories: dormitory.categories.filter(({ id }) => id !== 'YOUTH_WITH_PARENTS'),
    },
    {
      ...newlywedFields,
      id: 'PURCHASED_NEWLYWED_2',
      label: { ko: '신혼·신생아 매입임대 Ⅱ', en: 'Newlywed purchased rental II' },
      matchers: [{ rentalProgram: 'PURCHASED', keywords: ['미리내집'] }, ...listPurchaseMatchers(TYPE_2_KEYWORDS)],
      categories: [...type2, createMarriedCategory(type2[0])],
    },
    {
      ...newlywedFields,
      id: 'PURCHASED_NEWLYWED_1',
      label: { ko: '신혼·신생아 매입임대 Ⅰ', en: 'Newlywed purchased rental I' },
      // A title without a type still tells whom the notice is for.
      matchers: [
        ...listPurchaseMatchers(TYPE_1_KEYWORDS),
        { rentalProgram: 'PURCHASED', isNonStandard: true, ...NEWLYWED_KEYWORDS },
      ],
      categories: type1,
    },
    {
      id: 'PURCHASED_YOUTH',
      label: { ko: '청년 매입임대', en: 'Youth purchased rental' },
      matchers: listPurchaseMatchers(YOUTH_KEYWORDS),
      selectionIds: YOUTH_SELECTION_IDS,
      documentIds: [...documentIds, 'ENROLMENT'],
      categories: createYouthRankCategories(YOUTH_CITATION, limits, STUDENT_RULES),
    },
    {
      id: 'PURCHASED_MULTICHILD',
      label: { ko: '다자녀 매입임대', en: 'Multi-child purchased rental' },
      matchers: listPurchaseMatchers(MULTICHILD_KEYWORDS),
      documentIds: MEANS_TEST_DOCUMENT_IDS,
      categories: createMultichildCategories(limits, MULTICHILD_CITATION),
    },
  ];
}

const createLeaseProgram = (id, ko, en, matcher, fields) => ({
  id,
  label: { ko, en },
  matchers: [
    { rentalProgram: 'JEONSE_LEASE', issuers: ISSUERS.LH, ...matcher },
    { rentalProgram: 'JEONSE_LEASE', isNonStandard: true, ...matcher },
  ],
  isTestedOnApplication: true,
  documentIds: MEANS_TEST_DOCUMENT_IDS,
  documentNote: { ko: '신청할 때 스캔본을 올려요.', en: 'Upload scans when you apply.' },
  ...fields,
});

/** Rank 1 has no limits, so it does not change with the year. */
export const YOUTH_LEASE_PROGRAM = createLeaseProgram(
  'LEASE_YOUTH',
  '청년 전세임대 1순위',
  'Youth jeonse lease, rank 1',
  { keywords: ['청년'], requiredKeywords: ['1순위'], excludedKeywords: ['2순위', '3순위'] },
  {
    documentIds: ['ENROLMENT', 'STATUS_CERTIFICATE'],
    categories: [createCertifiedYouthCategory(YOUTH_CITATION, STUDENT_RULES)],
  },
);

export function createLeasePrograms(limits) {
  const [type1, type2] = createNewlywedTypes(limits, LEASE_CITATION);
  const youthCategory = createYouthCategory(YOUTH_CITATION, {
    otherRules: STUDENT_RULES,
    rules: [
      createOwnOwnershipRule(YOUTH_CITATION),
      createNoticeTermRule('순위별 소득·자산 기준', 'The income and asset limits of each rank', YOUTH_CITATION),
    ],
  });
  return [
    createLeaseProgram('LEASE_YOUTH_OTHER', '청년 전세임대', 'Youth jeonse lease', YOUTH_KEYWORDS, {
      categories: [youthCategory],
    }),
    createLeaseProgram('LEASE_NEWLYWED_2', '신혼·신생아 전세임대 Ⅱ', 'Newlywed jeonse lease II', TYPE_2_KEYWORDS, {
      categories: type2,
    }),
    createLeaseProgram('LEASE_NEWLYWED_1', '신혼·신생아 전세임대 Ⅰ', 'Newlywed jeonse lease I', TYPE_1_KEYWORDS, {
      categories: type1,
    }),
    createLeaseProgram('LEASE_MULTICHILD', '다자녀 전세임대', 'Multi-child jeonse lease', MULTICHILD_KEYWORDS, {
      documentNote: {
        ko: '신청할 때 2주 안에 발급한 서류의 스캔본을 올려요.',
        en: 'When you apply, upload scans issued within two weeks.',
      },
      categories: createMultichildCategories(limits, LEASE_CITATION),
    }),
  ];
}
