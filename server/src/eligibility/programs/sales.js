import { formatKrw } from '@munpae/domain';
import {
  CHILD_BONUS,
  citeConfirmed,
  citeSingle,
  createAlternatives,
  createAnswerRule,
  createIncomeRule,
  createManualRule,
  createMaritalRule,
  createNewbornRule,
  createNoticeTermRule,
  createResidenceRule,
  createRule,
  DRAFT_CITATION,
  HAS_EXCEPTIONS,
} from '../ruleBuilders.js';
import {
  createMultichildCategory,
  createNewlywedCategory,
  createSingleParentCategory,
  createYouthCategory,
} from './categories.js';

const SALE_CITATION = citeConfirmed('PUBLIC_HOUSING_REGULATION', 'LH_SALES');
const REGULATION_CITATION = citeSingle('SUPPLY_REGULATION');
const DOCUMENT_IDS = ['ENTRY_RECORD', 'RESIDENCE_HISTORY'];

// Sales ignore a home of a parent aged 60 or over and one small low-priced home. A child born from 2024-06-19 allows
// one further special supply to an owner who agrees to sell.
const OWNERSHIP_RULE = createRule('OWNERSHIP', { scope: 'HOUSEHOLD' }, REGULATION_CITATION, HAS_EXCEPTIONS);
const PREVIOUS_WIN_RULE = createManualRule(
  '과거 당첨에 따른 재당첨·특별공급 제한이 없을 것',
  'No bar from a previous win',
  REGULATION_CITATION,
);
const FIRST_RANK_RULE = createManualRule('청약 1순위', 'Subscription rank 1', DRAFT_CITATION);
const OWN_TERMS_RULE = createNoticeTermRule(
  '소득·자산·거주 기준',
  'The income, asset and residence conditions',
  REGULATION_CITATION,
);

const GENERAL_CATEGORY = {
  id: 'GENERAL',
  label: { ko: '일반공급', en: 'General supply' },
  applicantGroups: ['GENERAL'],
  windowKeywords: ['일반공급', '1순위', '2순위'],
  isDefault: true,
  membershipRules: [],
};

const addSpecialWindow = (category) => ({ ...category, sharedWindowKeywords: ['특별공급'] });

// A group that no source reports has empty `applicantGroups`.
const SPECIAL_CATEGORIES = [
  createNewlywedCategory(SALE_CITATION, {}),
  createSingleParentCategory(SALE_CITATION, {}),
  {
    id: 'NEWBORN',
    label: { ko: '신생아', en: 'Newborn' },
    windowKeywords: ['신생아'],
    membershipRules: [createNewbornRule(SALE_CITATION)],
  },
  createMultichildCategory(SALE_CITATION),
  {
    id: 'FIRST_HOME',
    label: { ko: '생애최초', en: 'First home' },
    windowKeywords: ['생애최초'],
    membershipRules: [
      createAlternatives(
        createMaritalRule(['MARRIED'], SALE_CITATION),
        createRule('CHILDREN', { minCount: 1 }, SALE_CITATION),
      ),
      createAnswerRule('hasOwnedHome', false, SALE_CITATION),
    ],
  },
  {
    id: 'PARENT_SUPPORT',
    label: { ko: '노부모 부양', en: 'Supporting a parent' },
    windowKeywords: ['노부모'],
    membershipRules: [createAnswerRule('isSupportingParent', true, SALE_CITATION)],
  },
].map((category) => addSpecialWindow({ applicantGroups: [], minHouseholdSize: 2, ...category }));

const addOwnTerms = (category) => ({ ...category, rules: [OWN_TERMS_RULE] });

const createSaleIncomeRule = (percent) =>
  createIncomeRule({ table: 'SALE', percent, dualIncomePercent: 200, ...CHILD_BONUS }, SALE_CITATION);

const createAssetRule = (kind, amountsKrw) => createRule(kind, { amountsKrw }, SALE_CITATION);

const createAccountRule = (minPaymentCount, options) =>
  createRule('SUBSCRIPTION', { minPaymentCount }, DRAFT_CITATION, options);

const createBuyerRules = (amountRules, minPaymentCount) => [
  createRule('AGE', { min: 19 }, REGULATION_CITATION),
  OWNERSHIP_RULE,
  ...amountRules,
  createResidenceRule('AREA', REGULATION_CITATION),
  createAccountRule(minPaymentCount),
  PREVIOUS_WIN_RULE,
];

function createPublicSaleCategories({ realEstateKrw, carKrw }) {
  const assetRules = [createAssetRule('REAL_ESTATE', realEstateKrw), createAssetRule('CAR', carKrw)];
  const createRules = (percent, minPaymentCount) =>
    createBuyerRules([createSaleIncomeRule(percent), ...assetRules], minPaymentCount);
  const newlywedFields = {
    rules: createRules(130, 6),
    selectionIds: ['NEWLYWED_SALE_STAGE', 'NEWLYWED_SALE_RANK', 'NEWLYWED_SALE_POINTS'],
  };
  const firstHomeRule = createManualRule(
    '소득세 5년 이상 납부, 청약 저축액 600만 원 이상',
    'Five years of income tax paid and ₩6,000,000 saved in the account',
    DRAFT_CITATION,
  );
  const fieldsById = {
    NEWLYWED: newlywedFields,
    SINGLE_PARENT: newlywedFields,
    NEWBORN: { rules: createRules(140, 6), selectionIds: ['NEWBORN_SALE_STAGE', 'NEWBORN_SALE_POINTS'] },
    MULTICHILD: { rules: createRules(120, 6), selectionIds: ['MULTICHILD_SALE_STAGE', 'MULTICHILD_SALE_POINTS'] },
    FIRST_HOME: { rules: [...createRules(130, 12), FIRST_RANK_RULE, firstHomeRule] },
    PARENT_SUPPORT: { rules: [...createRules(120, 1), FIRST_RANK_RULE] },
  };
  const general = { ...GENERAL_CATEGORY, selectionIds: ['GENERAL_SALE_RANK'] };
  return [
    ...SPECIAL_CATEGORIES.map((category) => ({ ...category, ...fieldsById[category.id] })),
    {
      ...general,
      label: { ko: '일반 60m² 이하', en: 'General, up to 60 m²' },
      areaUpToM2: 60,
      rules: createRules(100, 1),
    },
    {
      ...general,
      id: 'GENERAL_LARGE',
      label: { ko: '일반 60m² 초과', en: 'General, over 60 m²' },
      areaOverM2: 60,
      rules: createBuyerRules([], 1),
    },
  ];
}

function createProfitSharingYouthCategory({ profitSharingYouthAssetsKrw, parentAssetsKrw }) {
  const citation = citeConfirmed('NOTICE_DRAFTS', 'MYHOME_GUIDE');
  const rules = [
    // The profile's answer covers the household, and the rule only the applicant.
    { ...createAnswerRule('hasOwnedHome', false, DRAFT_CITATION), ...HAS_EXCEPTIONS },
    createIncomeRule({ percent: 140, scope: 'APPLICANT' }, citation),
    createRule('TOTAL_ASSETS', { amountsKrw: profitSharingYouthAssetsKrw, scope: 'APPLICANT' }, citation),
    createResidenceRule('AREA', REGULATION_CITATION),
    createManualRule(
      `부모님 총자산 ${formatKrw(parentAssetsKrw, 'ko')} 이하`,
      `Parents' total assets up to ${formatKrw(parentAssetsKrw, 'en')}`,
      citation,
    ),
    createManualRule('청약통장 요건', 'Subscription account conditions', DRAFT_CITATION),
    PREVIOUS_WIN_RULE,
  ];
  return addSpecialWindow(createYouthCategory(DRAFT_CITATION, { isDefault: true, rules }));
}

function createNewlywedHopeCategories({ newlywedHopeAssetsKrw }) {
  const rules = [
    OWNERSHIP_RULE,
    createSaleIncomeRule(130),
    createAssetRule('TOTAL_ASSETS', newlywedHopeAssetsKrw),
    createResidenceRule('AREA', REGULATION_CITATION, { isAdvisory: true }),
    createAccountRule(6, { isAdvisory: true }),
    PREVIOUS_WIN_RULE,
  ];
  return [createNewlywedCategory(SALE_CITATION, { rules }), createSingleParentCategory(SALE_CITATION, { rules })];
}

// Institution-recommended supply, for example, has rules of its own.
const PUBLIC_SALE_FIELDS = { selectsByGroups: true, hasUnlistedCategories: true, documentIds: DOCUMENT_IDS };

// Only the categories are known, which suffices to suggest an application window.
const OWN_TERMS_CATEGORIES = [
  ...SPECIAL_CATEGORIES,
  addSpecialWindow(createYouthCategory(DRAFT_CITATION, {})),
  GENERAL_CATEGORY,
].map(addOwnTerms);

/** Returns the public sale programmes, and the first offering of a rental that converts to a sale. */
export const createSalePrograms = (limits) => [
  {
    ...PUBLIC_SALE_FIELDS,
    id: 'PROFIT_SHARING_SALE',
    label: { ko: '이익공유형(나눔형) 분양', en: 'Profit-sharing sale' },
    matchers: [{ housingType: 'PUBLIC_SALE', keywords: ['이익공유', '나눔형'] }],
    categories: [createProfitSharingYouthCategory(limits), ...OWN_TERMS_CATEGORIES.filter(({ id }) => id !== 'YOUTH')],
  },
  {
    ...PUBLIC_SALE_FIELDS,
    id: 'PUBLIC_SALE',
    label: { ko: '공공분양(일반형)', en: 'Public sale (standard form)' },
    matchers: [
      {
        housingType: 'PUBLIC_SALE',
        keywords: ['공공분양'],
        excludedKeywords: ['지분적립', '토지임대', '선택형', '분양전환', '매각'],
      },
    ],
    categories: createPublicSaleCategories(limits),
  },
  {
    id: 'NEWLYWED_HOPE_SALE',
    label: { ko: '신혼희망타운 분양', en: 'Newlywed hope sale' },
    matchers: [
      {
        housingType: 'NEWLYWED_HOPE',
        excludedTenure: 'RENTAL',
        excludedKeywords: ['임대'],
        defaultGroups: ['NEWLYWED'],
      },
    ],
    selectsByGroups: true,
    selectionIds: ['HOPE_STAGE', 'HOPE_STAGE_1_POINTS', 'HOPE_STAGE_2_POINTS'],
    documentIds: DOCUMENT_IDS,
    categories: createNewlywedHopeCategories(limits),
  },
  {
    ...PUBLIC_SALE_FIELDS,
    id: 'OTHER_SALE',
    label: { ko: '공공분양·분양전환 임대', en: 'Public sale or convertible rental' },
    matchers: [
      { housingType: 'PUBLIC_SALE', excludedKeywords: ['매각', '공가'] },
      { rentalProgram: 'PUBLIC_RENTAL', keywords: ['5년임대', '10년', '분양전환'], excludedKeywords: ['예비'] },
    ],
    categories: OWN_TERMS_CATEGORIES,
  },
];
