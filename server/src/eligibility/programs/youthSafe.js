// 청년안심주택: SH lets its own homes under the rules of 매입임대, and private operators let the rest.
import {
  citeConfirmed,
  createHouseholdOwnershipRule,
  createIncomeRule,
  createOwnOwnershipRule,
  createRule,
  HAS_EXCEPTIONS,
} from '../ruleBuilders.js';
import { addRules, MEANS_TEST_DOCUMENT_IDS, createNewlywedCategory, createYouthCategory } from './categories.js';
import {
  createMarriedCategory,
  createNewlywedTypes,
  createYouthRankCategories,
  NEWLYWED_SELECTION_IDS,
  YOUTH_SELECTION_IDS,
} from './purchased.js';

const PUBLIC_CITATION = citeConfirmed('SH_YOUTH_SAFE_1', 'SH_YOUTH_SAFE_2');
const PRIVATE_CITATION = citeConfirmed('YOUTH_SAFE_SEOCHO', 'YOUTH_SAFE_FORTUNA');

const addSuffix = (category, idSuffix, ko, en = ko) => ({
  ...category,
  id: `${category.id}_${idSuffix}`,
  label: { ko: `${category.label.ko} ${ko}`, en: `${category.label.en} ${en}` },
});

function createPublicCategories(limits) {
  const [type1, type2] = createNewlywedTypes(limits, PUBLIC_CITATION);
  const familyCategories = [
    ...type1.map((category) => addSuffix(category, 1, 'Ⅰ', 'I')),
    ...[...type2, createMarriedCategory(type2[0])].map((category) => addSuffix(category, 2, 'Ⅱ', 'II')),
  ].map((category) => ({ ...category, selectionIds: NEWLYWED_SELECTION_IDS }));
  return [
    ...createYouthRankCategories(PUBLIC_CITATION, limits),
    ...addRules(familyCategories, createRule('AGE', { min: 19, max: 39 }, PUBLIC_CITATION)),
  ];
}

function createPrivateCategories({ youthAssetsKrw, householdAssetsKrw, carKrw }, citation = PRIVATE_CITATION) {
  // The add-ons are unverified, so an amount above its base limit needs review.
  function splitBySupply(category, scope, assetsKrw) {
    const createAssetRule = (kind, [amountKrw]) =>
      createRule(kind, { amountsKrw: [amountKrw], scope }, citation, HAS_EXCEPTIONS);
    const rules = [...category.rules, createAssetRule('CAR', carKrw)];
    const specialRules = [
      createIncomeRule({ percent: 120, scope }, citation, HAS_EXCEPTIONS),
      createAssetRule('TOTAL_ASSETS', assetsKrw),
    ];
    // A first round has every category. The few homes of a later one can be for any of them.
    const base = { ...category, recruitment: { keywords: ['최초'], isOptional: true } };
    return [
      addSuffix({ ...base, rules: [...specialRules, ...rules] }, 'SPECIAL', '특별공급', '(special supply)'),
      addSuffix({ ...base, rules }, 'GENERAL', '일반공급', '(general supply)'),
    ];
  }
  const youth = createYouthCategory(citation, { rules: [createOwnOwnershipRule(citation)] });
  const newlywed = createNewlywedCategory(citation, {
    admitsYoungChild: false,
    rules: [createRule('AGE', { min: 19, max: 39 }, citation), createHouseholdOwnershipRule(citation)],
  });
  return [
    ...splitBySupply(youth, 'APPLICANT', youthAssetsKrw),
    ...splitBySupply(newlywed, 'HOUSEHOLD', householdAssetsKrw),
  ];
}

export const createYouthSafePrograms = (limits) => [
  {
    id: 'YOUTH_SAFE_PRIVATE',
    label: { ko: '청년안심주택(민간임대)', en: 'Youth safe housing (private)' },
    matchers: [{ rentalProgram: 'YOUTH_SAFE', keywords: ['민간임대'] }],
    standardKeywords: ['추가'],
    documentIds: ['MARRIAGE'],
    categories: createPrivateCategories(limits),
  },
  {
    id: 'YOUTH_SAFE_PUBLIC',
    label: { ko: '청년안심주택(공공임대)', en: 'Youth safe housing (public)' },
    matchers: [{ rentalProgram: 'YOUTH_SAFE', keywords: ['공공임대'] }],
    selectionIds: YOUTH_SELECTION_IDS,
    documentIds: [...MEANS_TEST_DOCUMENT_IDS, 'MARRIAGE', 'SUBSCRIPTION_RANK'],
    categories: createPublicCategories(limits),
  },
];
