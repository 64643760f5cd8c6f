import { formatKrw } from '@munpae/domain';
import {
  citeConfirmed,
  citeSingle,
  createAlternatives,
  createAnswerRule,
  createManualRule,
  createNewlywedCategory,
  createResidenceRule,
  createRule,
  createSingleParentCategory,
  DRAFT_CITATION,
  UNMARRIED_STATUSES,
} from './ruleBuilders.js';

const SALE_CITATION = citeConfirmed('NOTICE_DRAFTS', 'MYHOME_GUIDE');
const REGULATION_CITATION = citeSingle('SUPPLY_REGULATION');
const SINGLE_CHILD_BONUS = { childBonusEvidence: 'SINGLE' };

// Sales ignore a home of a parent aged 60 or over, and one small low-priced home.
const OWNERSHIP_RULE = createRule('OWNERSHIP', { scope: 'HOUSEHOLD' }, REGULATION_CITATION, { hasExceptions: true });
const PREVIOUS_WIN_RULE = createManualRule(
  '과거 당첨에 따른 재당첨·특별공급 제한이 없을 것',
  'No bar from a previous win',
  REGULATION_CITATION,
);
const FIRST_RANK_RULE = createManualRule('청약 1순위', 'Subscription rank 1', DRAFT_CITATION);

const createIncomeRule = (percent, options) =>
  createRule(
    'INCOME',
    { table: 'SALE', percent, dualIncomePercent: 200, childBonusPercents: [0, 10, 20] },
    SALE_CITATION,
    { ...SINGLE_CHILD_BONUS, ...options },
  );

const createAssetRule = (kind, amountsKrw) => createRule(kind, { amountsKrw }, SALE_CITATION, SINGLE_CHILD_BONUS);

const createAccountRule = (minPaymentCount, options) =>
  createRule('SUBSCRIPTION', { minPaymentCount }, DRAFT_CITATION, options);

const createBuyerRules = (amountRules, minPaymentCount) => [
  createRule('AGE', { min: 19 }, REGULATION_CITATION),
  OWNERSHIP_RULE,
  ...amountRules,
  createResidenceRule(REGULATION_CITATION),
  createAccountRule(minPaymentCount),
  PREVIOUS_WIN_RULE,
];

function createPublicSaleCategories({ realEstateKrw, carKrw }) {
  const assetRules = [createAssetRule('REAL_ESTATE', realEstateKrw), createAssetRule('CAR', carKrw)];
  const createSpecialRules = (percent, minPaymentCount) =>
    createBuyerRules([createIncomeRule(percent, { dualIncomeEvidence: 'SINGLE' }), ...assetRules], minPaymentCount);
  const general = { applicantGroups: ['GENERAL'], windowKeywords: ['일반공급', '1순위', '2순위'], membershipRules: [] };
  const specialCategories = [
    createNewlywedCategory({ citation: DRAFT_CITATION, rules: createSpecialRules(130, 6) }),
    createSingleParentCategory({ citation: DRAFT_CITATION, rules: createSpecialRules(130, 6) }),
    {
      id: 'NEWBORN',
      label: { ko: '신생아', en: 'Newborn' },
      applicantGroups: [],
      windowKeywords: ['신생아'],
      minHouseholdSize: 2,
      membershipRules: [createRule('CHILDREN', { minCount: 1, maxAge: 1, includesNextBirthday: true }, DRAFT_CITATION)],
      rules: createSpecialRules(140, 6),
    },
    {
      id: 'MULTICHILD',
      label: { ko: '다자녀', en: 'Multi-child' },
      applicantGroups: ['MULTICHILD'],
      windowKeywords: ['다자녀'],
      minHouseholdSize: 3,
      membershipRules: [createRule('CHILDREN', { minCount: 2, maxAge: 18 }, DRAFT_CITATION)],
      rules: createSpecialRules(120, 6),
    },
    {
      id: 'FIRST_HOME',
      label: { ko: '생애최초', en: 'First home' },
      applicantGroups: [],
      windowKeywords: ['생애최초'],
      minHouseholdSize: 2,
      membershipRules: [
        createAnswerRule('hasOwnedHome', false, DRAFT_CITATION),
        createAlternatives(
          createRule('MARITAL_STATUS', { statuses: ['MARRIED'] }, DRAFT_CITATION),
          createRule('CHILDREN', { minCount: 1 }, DRAFT_CITATION),
        ),
      ],
      rules: [
        ...createSpecialRules(130, 12),
        FIRST_RANK_RULE,
        createManualRule(
          '소득세 5년 이상 납부, 청약 저축액 600만 원 이상',
          'Five years of income tax paid and ₩6,000,000 saved in the account',
          DRAFT_CITATION,
        ),
      ],
    },
    {
      id: 'PARENT_SUPPORT',
      label: { ko: '노부모 부양', en: 'Supporting a parent' },
      applicantGroups: [],
      windowKeywords: ['노부모'],
      minHouseholdSize: 2,
      membershipRules: [createAnswerRule('isSupportingParent', true, DRAFT_CITATION)],
      rules: [...createSpecialRules(120, 1), FIRST_RANK_RULE],
    },
  ];
  return [
    ...specialCategories.map((category) => ({ ...category, sharedWindowKeywords: ['특별공급'] })),
    {
      ...general,
      id: 'GENERAL',
      label: { ko: '일반 60m² 이하', en: 'General, up to 60 m²' },
      areaUpToM2: 60,
      rules: createBuyerRules([createIncomeRule(100), ...assetRules], 1),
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

const createProfitSharingYouthCategory = ({ profitSharingYouthAssetsKrw, parentAssetsKrw }) => ({
  id: 'YOUTH',
  label: { ko: '청년', en: 'Youth' },
  applicantGroups: ['YOUTH'],
  windowKeywords: ['청년'],
  membershipRules: [
    createRule('AGE', { min: 19, max: 39 }, DRAFT_CITATION),
    createRule('MARITAL_STATUS', { statuses: UNMARRIED_STATUSES }, DRAFT_CITATION),
  ],
  rules: [
    createAnswerRule('hasOwnedHome', false, DRAFT_CITATION),
    createRule('INCOME', { table: 'RENTAL', percent: 140, scope: 'APPLICANT' }, SALE_CITATION),
    createRule('TOTAL_ASSETS', { amountsKrw: profitSharingYouthAssetsKrw, scope: 'APPLICANT' }, SALE_CITATION),
    createResidenceRule(REGULATION_CITATION),
    createManualRule(
      `부모님 총자산 ${formatKrw(parentAssetsKrw, 'ko')} 이하`,
      `Parents' total assets up to ${formatKrw(parentAssetsKrw, 'en')}`,
      SALE_CITATION,
    ),
    createManualRule('청약통장 요건', 'Subscription account conditions', DRAFT_CITATION),
    PREVIOUS_WIN_RULE,
  ],
});

function createNewlywedHopeCategories({ newlywedHopeAssetsKrw }) {
  const rules = [
    { ...OWNERSHIP_RULE, ...DRAFT_CITATION },
    createIncomeRule(130),
    createAssetRule('TOTAL_ASSETS', newlywedHopeAssetsKrw),
    createResidenceRule(REGULATION_CITATION, { isAdvisory: true }),
    createAccountRule(6, { isAdvisory: true }),
    PREVIOUS_WIN_RULE,
  ];
  return [
    createNewlywedCategory({ citation: SALE_CITATION, engagedCitation: DRAFT_CITATION, rules }),
    // One source gives the age limit of a single parent's child; both exclude a single person without children.
    createSingleParentCategory({
      citation: SALE_CITATION,
      childCitation: { ...DRAFT_CITATION, childlessEvidence: 'CONFIRMED' },
      rules,
    }),
  ];
}

/** Returns the public sale programmes. Lists in `limits` hold the amounts for 0, 1 and 2 or more qualifying children. */
export const createSalePrograms = (limits) => [
  {
    id: 'PROFIT_SHARING_SALE',
    label: { ko: '이익공유형(나눔형) 분양', en: 'Profit-sharing sale' },
    matchers: [{ housingType: 'PUBLIC_SALE', keywords: ['이익공유', '나눔형'] }],
    hasUnlistedCategories: true,
    categories: [createProfitSharingYouthCategory(limits)],
  },
  {
    id: 'PUBLIC_SALE',
    label: { ko: '공공분양(일반형)', en: 'Public sale (standard form)' },
    matchers: [
      {
        housingType: 'PUBLIC_SALE',
        keywords: ['공공분양'],
        excludedKeywords: ['지분적립', '토지임대', '선택형', '분양전환', '매각'],
      },
    ],
    // Institution-recommended supply, for example, has rules of its own.
    hasUnlistedCategories: true,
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
    categories: createNewlywedHopeCategories(limits),
  },
];
