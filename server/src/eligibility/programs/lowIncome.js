// 영구임대, and the 매입임대 and 전세임대 types whose limits depend on a welfare status.
import {
  CHILD_BONUS,
  citeConfirmed,
  citeSingle,
  createAdultRule,
  createAssetRules,
  createHouseholdOwnershipRule,
  createIncomeRule,
  createNoticeTermRule,
  createResidenceRule,
  createRule,
  createStatusRule,
  HAS_EXCEPTIONS,
  ISSUERS,
  LOW_INCOME_FIELDS,
  SIZE_BONUS,
} from '../ruleBuilders.js';
import { addRules, createElderlyCategory, createGeneralCategory, MEANS_TEST_DOCUMENT_IDS } from './categories.js';
import { listPurchaseMatchers } from './purchased.js';

const PERMANENT_CITATION = citeConfirmed('LH_PERMANENT', 'SH_PERMANENT');
const GENERAL_CITATION = citeConfirmed('LH_PURCHASE_GENERAL', 'GH_PURCHASE_GENERAL');
const DIRECT_CITATION = citeConfirmed('LH_PURCHASE_GANGWON', 'LH_PURCHASE_DAEGU');
const ELDERLY_CITATION = citeConfirmed('LH_ELDERLY_SEOUL', 'LH_ELDERLY_GWANGJU');
const LEASE_CITATION = citeSingle('PUBLIC_HOUSING_REGULATION');

const GENERAL_KEYWORDS = { keywords: ['일반', '기존주택'], excludedKeywords: ['청년', '신혼', '다자녀', '고령자'] };
const DOCUMENT_IDS = [...MEANS_TEST_DOCUMENT_IDS, 'APPLICATION_FORM', 'CURRENT_LEASE', 'RESIDENCE_HISTORY'];

// Some notices open rank 1 only, and say so only in their document.
const OPTIONAL_SECOND_RANK = { recruitment: { keywords: ['2순위'], isOptional: true } };

/** `assets` is absent where there is no asset test. `secondRankFields` are added to the categories of rank 2. */
function createStatusCategories(citation, options) {
  const { assets, incomeBonuses, priority, generalPercent = 50, secondRankFields } = options;
  const ageRule = options.ageRule ?? createAdultRule(citation);
  const ownershipRule = createHouseholdOwnershipRule(citation);
  const listAssetRules = (ruleOptions) => (assets ? createAssetRules(assets, citation, ruleOptions) : []);
  const listRules = (percent) => [
    ownershipRule,
    createIncomeRule({ percent, ...incomeBonuses }, citation),
    ...listAssetRules(),
  ];
  return [
    {
      id: 'RECIPIENT',
      label: { ko: '생계·의료급여 수급자, 한부모', en: 'Benefit recipients, single parents' },
      applicantGroups: ['LOW_INCOME'],
      membershipRules: [ageRule, createStatusRule(['isLivelihoodRecipient', 'isSupportedSingleParent'], citation)],
      rules: [ownershipRule],
    },
    {
      id: 'LOW_INCOME_ELDERLY',
      label: { ko: '저소득 고령자', en: 'Low-income seniors' },
      applicantGroups: ['ELDERLY', 'LOW_INCOME'],
      membershipRules: [createRule('AGE', { min: 65 }, citation), createStatusRule(LOW_INCOME_FIELDS, citation)],
      rules: [ownershipRule, ...listAssetRules(HAS_EXCEPTIONS)],
    },
    {
      id: 'PRIORITY',
      label: priority.label,
      membershipRules: [ageRule, createStatusRule(priority.fields, citation)],
      rules: listRules(70),
    },
    createGeneralCategory(citation, {
      isDefault: true,
      membershipRules: [ageRule],
      rules: listRules(generalPercent),
      ...secondRankFields,
    }),
    {
      id: 'DISABLED',
      label: { ko: '장애인(2순위)', en: 'Disabled (rank 2)' },
      membershipRules: [ageRule, createStatusRule(['isDisabled'], citation)],
      rules: listRules(100),
      ...secondRankFields,
    },
  ];
}

function createPermanentPrograms(assets) {
  const categories = createStatusCategories(PERMANENT_CITATION, {
    assets,
    incomeBonuses: { ...SIZE_BONUS, ...CHILD_BONUS },
    priority: {
      label: { ko: '장애인·국가유공자 등', en: 'Disabled, veterans and others' },
      fields: ['isDisabled', 'hasPriorityStatus'],
    },
    secondRankFields: OPTIONAL_SECOND_RANK,
  });
  const createProgram = (id, matcher, residenceOptions) => ({
    id,
    label: { ko: '영구임대', en: 'Permanent rental' },
    matchers: [{ rentalProgram: 'PERMANENT', ...matcher }],
    restrictedKeywords: ['고령자'],
    selectionIds: ['PERMANENT_RANK'],
    documentIds: DOCUMENT_IDS,
    categories: addRules(categories, createResidenceRule('CITY', PERMANENT_CITATION, residenceOptions)),
  });
  return [
    // Several notices of LH's Gangwon office print no residence condition.
    createProgram('PERMANENT_GANGWON', { regionCode: '51' }, HAS_EXCEPTIONS),
    createProgram('PERMANENT', {}, { isNeverRelaxed: true }),
  ];
}

function createPurchasePrograms(assets) {
  const options = {
    incomeBonuses: SIZE_BONUS,
    priority: { label: { ko: '장애인(1순위)', en: 'Disabled (rank 1)' }, fields: ['isDisabled'] },
  };
  // The sites that a source lists can be fewer than the districts that recruit.
  const addResidenceRule = (categories, citation) =>
    addRules(categories, createRule('RESIDENCE', { scope: 'DISTRICT', exceptionScope: 'AREA' }, citation));
  const label = { ko: '일반 매입임대', en: 'General purchased rental' };
  const ageRule = createRule('AGE', { min: 65 }, ELDERLY_CITATION);
  return [
    {
      id: 'PURCHASED_ELDERLY',
      label: { ko: '고령자 매입임대', en: 'Purchased rental for seniors' },
      matchers: listPurchaseMatchers(
        { keywords: ['고령자'], excludedKeywords: ['일반'] },
        { requiredKeywords: ['예비'] },
      ),
      documentIds: DOCUMENT_IDS,
      categories: addResidenceRule(
        createStatusCategories(ELDERLY_CITATION, { ...options, assets, ageRule }),
        ELDERLY_CITATION,
      ),
    },
    {
      id: 'PURCHASED_DIRECT',
      label,
      matchers: [
        {
          rentalProgram: 'PURCHASED',
          issuers: ISSUERS.LH,
          keywords: GENERAL_KEYWORDS.keywords,
          excludedKeywords: [...GENERAL_KEYWORDS.excludedKeywords, '예비'],
        },
      ],
      documentIds: ['APPLICATION_FORM', 'CURRENT_LEASE', 'STATUS_CERTIFICATE'],
      categories: createStatusCategories(DIRECT_CITATION, {
        ...options,
        generalPercent: 100,
        secondRankFields: OPTIONAL_SECOND_RANK,
      }).filter(({ id }) => id !== 'DISABLED'),
    },
    {
      id: 'PURCHASED_GENERAL',
      label,
      matchers: listPurchaseMatchers(GENERAL_KEYWORDS, { requiredKeywords: ['예비'] }),
      documentIds: DOCUMENT_IDS,
      categories: addResidenceRule(createStatusCategories(GENERAL_CITATION, { ...options, assets }), GENERAL_CITATION),
    },
  ];
}

const GENERAL_LEASE_PROGRAM = {
  id: 'LEASE_GENERAL',
  label: { ko: '기존주택 전세임대', en: 'General jeonse lease' },
  matchers: [{ rentalProgram: 'JEONSE_LEASE', ...GENERAL_KEYWORDS }],
  documentIds: DOCUMENT_IDS,
  categories: [
    createGeneralCategory(LEASE_CITATION, {
      rules: [
        createHouseholdOwnershipRule(LEASE_CITATION),
        createIncomeRule({ percent: 50, ...SIZE_BONUS }, LEASE_CITATION),
        createNoticeTermRule('모집 순위와 자산·거주 기준', 'The ranks, asset limits and residence', LEASE_CITATION),
      ],
    }),
  ],
};

const SENIOR_WELFARE_CITATION = citeConfirmed('LH_SENIOR_INJE', 'PUBLIC_HOUSING_REGULATION');

/** 고령자복지주택. Its 국민임대 form is absent, because one such complex has admitted any adult. */
export const SENIOR_WELFARE_PROGRAM = {
  id: 'SENIOR_WELFARE',
  label: { ko: '고령자복지주택', en: 'Senior welfare housing' },
  matchers: [{ rentalProgram: 'PERMANENT' }, { rentalProgram: 'INTEGRATED' }, { housingType: 'HAPPY' }].map(
    (matcher) => ({ ...matcher, keywords: ['고령자복지'], excludedKeywords: ['및', '일반'] }),
  ),
  standardKeywords: ['고령자복지'],
  documentIds: DOCUMENT_IDS,
  categories: [
    createElderlyCategory(SENIOR_WELFARE_CITATION, {
      rules: [
        createHouseholdOwnershipRule(SENIOR_WELFARE_CITATION),
        createNoticeTermRule(
          '순위별 소득·자산·거주 기준',
          'The income, asset and residence conditions of each rank',
          SENIOR_WELFARE_CITATION,
        ),
      ],
    }),
  ],
};

export function createLowIncomePrograms({ permanentAssetsKrw, carKrw }) {
  const assets = { assetsKrw: permanentAssetsKrw, carKrw };
  return [...createPermanentPrograms(assets), ...createPurchasePrograms(assets), GENERAL_LEASE_PROGRAM];
}
