import {
  CHILD_BONUS,
  citeConfirmed,
  createAssetRules,
  createHouseholdOwnershipRule,
  createIncomeRule,
  createOwnOwnershipRule,
  createSeoulResidenceRule,
  ISSUERS,
  SIZE_BONUS,
} from '../ruleBuilders.js';
import {
  addRules,
  MEANS_TEST_DOCUMENT_IDS,
  createElderlyCategory,
  createGeneralCategory,
  createNewlywedCategory,
  createSingleParentCategory,
  createYouthCategory,
  splitByArea,
} from './categories.js';

const NATIONAL_CITATION = citeConfirmed('GH_DASAN', 'LH_INJE', 'PUBLIC_HOUSING_REGULATION');
const INTEGRATED_CITATION = citeConfirmed('LH_INTEGRATED', 'PUBLIC_HOUSING_REGULATION');
const DOCUMENT_IDS = [...MEANS_TEST_DOCUMENT_IDS, 'RESIDENCE_HISTORY', 'SUBSCRIPTION_RANK'];

const createHouseholdRules = ({ householdAssetsKrw, carKrw }, incomeLimit, citation) => [
  createHouseholdOwnershipRule(citation),
  createIncomeRule({ ...SIZE_BONUS, ...CHILD_BONUS, ...incomeLimit }, citation),
  ...createAssetRules({ assetsKrw: householdAssetsKrw, carKrw }, citation),
];

/** Returns 국민임대. `citation` replaces the evidence of 2026 for a year that rests on other sources. */
export function createNationalPrograms(limits, citation = NATIONAL_CITATION) {
  const createCategory = (percent) =>
    createGeneralCategory(citation, { rules: createHouseholdRules(limits, { percent }, citation) });
  const program = {
    id: 'NATIONAL_RENTAL',
    label: { ko: '국민임대', en: 'National rental' },
    matchers: [{ housingType: 'NATIONAL_RENTAL' }],
    relaxedKeywords: ['선착순'],
    selectionIds: ['NATIONAL_SMALL_RANK', 'NATIONAL_LARGE_RANK', ['NATIONAL_WAITING_LIST_POINTS', 'NATIONAL_POINTS']],
    documentIds: DOCUMENT_IDS,
    categories: splitByArea(createCategory(70), createCategory(100)),
  };
  const seoulProgram = {
    ...program,
    id: 'SH_NATIONAL_RENTAL',
    matchers: [{ housingType: 'NATIONAL_RENTAL', issuers: ISSUERS.SH }],
    categories: addRules(program.categories, createSeoulResidenceRule(citeConfirmed('SH_NATIONAL', 'NOTICE_DRAFTS'))),
  };
  return [seoulProgram, program];
}

/** Returns 통합공공임대, whose percentages are of the median income. */
export function createIntegratedProgram(limits, citation = INTEGRATED_CITATION) {
  const incomeLimit = { table: 'MEDIAN', percent: 150 };
  const rules = createHouseholdRules(limits, incomeLimit, citation);
  const scope = 'HOUSEHOLD_IF_HEAD';
  return {
    id: 'INTEGRATED',
    label: { ko: '통합공공임대', en: 'Integrated rental' },
    matchers: [{ rentalProgram: 'INTEGRATED' }],
    restrictedKeywords: ['청년', '신혼', '고령자'],
    selectionIds: ['INTEGRATED_POINTS', 'GENERAL_SUPPLY_LOTTERY'],
    documentIds: [...DOCUMENT_IDS, 'SINGLE_WAITING_LIST'],
    categories: [
      createYouthCategory(citation, {
        minAge: 18,
        rules: [
          createOwnOwnershipRule(citation),
          createIncomeRule({ ...incomeLimit, ...SIZE_BONUS, ...CHILD_BONUS, scope }, citation),
          ...createAssetRules({ assetsKrw: limits.householdAssetsKrw, carKrw: limits.carKrw, scope }, citation),
        ],
      }),
      createNewlywedCategory(citation, {
        rules: createHouseholdRules(limits, { ...incomeLimit, dualIncomePercent: 180 }, citation),
      }),
      createSingleParentCategory(citation, { rules }),
      createElderlyCategory(citation, { rules }),
      createGeneralCategory(citation, { applicantGroups: ['GENERAL'], rules }),
    ],
  };
}
