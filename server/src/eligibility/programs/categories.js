// The categories that several programmes share. Each constructor takes the programme's citation and its own fields.
import {
  createAdultRule,
  createAlternatives,
  createChildRule,
  createMaritalRule,
  createMarriageRule,
  createMinorsRule,
  createRule,
  createUnmarriedRule,
} from '../ruleBuilders.js';

export const createGeneralCategory = (citation, fields) => ({
  id: 'GENERAL',
  label: { ko: '일반', en: 'General' },
  membershipRules: [createAdultRule(citation)],
  ...fields,
});

/** `otherRules` are the ways into the category besides the age. */
export function createYouthCategory(citation, { minAge = 19, otherRules = [], ...fields }) {
  const ageRule = createRule('AGE', { min: minAge, max: 39 }, citation);
  return {
    id: 'YOUTH',
    label: { ko: '청년', en: 'Youth' },
    applicantGroups: ['YOUTH'],
    windowKeywords: ['청년'],
    membershipRules: [
      createUnmarriedRule(citation),
      otherRules.length > 0 ? createAlternatives(ageRule, ...otherRules) : ageRule,
    ],
    ...fields,
  };
}

export const createNewlywedCategory = (citation, { admitsYoungChild = true, ...fields }) => ({
  id: 'NEWLYWED',
  label: { ko: '신혼부부', en: 'Newlyweds' },
  applicantGroups: ['NEWLYWED'],
  windowKeywords: ['신혼'],
  minHouseholdSize: 2,
  documentIds: ['MARRIAGE', 'FUTURE_HOUSEHOLD'],
  membershipRules: [
    createMaritalRule(['MARRIED', 'ENGAGED'], citation),
    createAlternatives(
      createMarriageRule(7, citation),
      ...(admitsYoungChild ? [createChildRule(6, citation)] : []),
      createMaritalRule(['ENGAGED'], citation),
    ),
  ],
  ...fields,
});

export const createSingleParentCategory = (citation, { childRule = createChildRule(6, citation), ...fields }) => ({
  id: 'SINGLE_PARENT',
  label: { ko: '한부모가족', en: 'Single parents' },
  applicantGroups: ['NEWLYWED'],
  windowKeywords: ['한부모'],
  minHouseholdSize: 2,
  membershipRules: [childRule, createUnmarriedRule(citation)],
  ...fields,
});

export const createElderlyCategory = (citation, fields) => ({
  id: 'ELDERLY',
  label: { ko: '고령자', en: 'Seniors' },
  applicantGroups: ['ELDERLY'],
  windowKeywords: ['고령자'],
  membershipRules: [createRule('AGE', { min: 65 }, citation)],
  ...fields,
});

export const createMultichildCategory = (citation, fields) => ({
  id: 'MULTICHILD',
  label: { ko: '다자녀', en: 'Multi-child' },
  applicantGroups: ['MULTICHILD'],
  windowKeywords: ['다자녀'],
  minHouseholdSize: 3,
  membershipRules: [createMinorsRule(2, citation)],
  ...fields,
});

/** Returns a category for homes up to 60 m² and one for larger homes. */
export const splitByArea = (smallCategory, largeCategory) => [
  { ...smallCategory, label: { ko: '전용 60m² 이하', en: 'Up to 60 m²' }, areaUpToM2: 60 },
  {
    ...largeCategory,
    id: `${largeCategory.id}_LARGE`,
    label: { ko: '전용 60m² 초과', en: 'Over 60 m²' },
    areaOverM2: 60,
  },
];

export const addRules = (categories, ...rules) =>
  categories.map((category) => ({ ...category, rules: [...category.rules, ...rules] }));

export const MEANS_TEST_DOCUMENT_IDS = ['FINANCIAL_CONSENT', 'ASSET_STATEMENT', 'STATUS_CERTIFICATE'];
