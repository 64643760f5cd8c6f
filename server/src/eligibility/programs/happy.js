import {
  CHILD_BONUS,
  citeConfirmed,
  createAnswerRule,
  createAssetRules,
  createHouseholdOwnershipRule,
  createIncomeRule,
  createManualRule,
  createOwnOwnershipRule,
  createRule,
  createStatusRule,
  createUnmarriedRule,
  DRAFT_CITATION,
  SIZE_BONUS,
} from '../ruleBuilders.js';
import {
  addRules,
  MEANS_TEST_DOCUMENT_IDS,
  createElderlyCategory,
  createNewlywedCategory,
  createSingleParentCategory,
  createYouthCategory,
} from './categories.js';

const NEWLYWED_RECRUITMENT = { keywords: ['신혼', '한부모'], minAreaM2: 36 };
const YOUTH_RECRUITMENT = { keywords: ['청년'], maxAreaM2: 37 };

const LOCAL_RESTRICTION_RULE = createManualRule('1순위만 받는지', 'Whether only rank 1 may apply', DRAFT_CITATION);

function createCategories({ youthAssetsKrw, studentAssetsKrw, householdAssetsKrw, carKrw }, citation) {
  const accountRule = createManualRule('입주 전까지 청약통장 가입', 'A subscription account by move-in', citation);
  const createHappyIncomeRule = (limit) =>
    createIncomeRule({ percent: 100, ...SIZE_BONUS, ...CHILD_BONUS, ...limit }, citation);
  const createFamilyRules = (incomeLimit) => [
    createHouseholdOwnershipRule(citation),
    createHappyIncomeRule(incomeLimit),
    ...createAssetRules({ assetsKrw: householdAssetsKrw, carKrw }, citation),
  ];
  const rankedCategories = [
    createYouthCategory(citation, {
      otherRules: [createAnswerRule('isEarlyCareer', true, citation)],
      recruitment: YOUTH_RECRUITMENT,
      documentIds: ['PENSION'],
      rules: [
        createOwnOwnershipRule(citation),
        createHappyIncomeRule({ scope: 'HOUSEHOLD_IF_HEAD' }),
        ...createAssetRules({ assetsKrw: youthAssetsKrw, carKrw, scope: 'HOUSEHOLD_IF_HEAD' }, citation),
        accountRule,
      ],
    }),
    {
      id: 'STUDENT',
      label: { ko: '대학생', en: 'Students' },
      applicantGroups: ['STUDENT'],
      windowKeywords: ['대학생'],
      recruitment: { keywords: ['대학생'], maxAreaM2: 27 },
      documentIds: ['ENROLMENT', 'PARENT_CONSENT'],
      membershipRules: [createUnmarriedRule(citation), createAnswerRule('isStudent', true, citation)],
      rules: [
        createOwnOwnershipRule(citation),
        createHappyIncomeRule({ scope: 'WITH_PARENTS' }),
        ...createAssetRules({ assetsKrw: studentAssetsKrw, carKrw: [0], scope: 'APPLICANT' }, citation),
      ],
    },
    createNewlywedCategory(citation, {
      recruitment: NEWLYWED_RECRUITMENT,
      rules: [...createFamilyRules({ dualIncomePercent: 120 }), accountRule],
    }),
    createSingleParentCategory(citation, {
      recruitment: NEWLYWED_RECRUITMENT,
      rules: [...createFamilyRules(), accountRule],
    }),
  ];
  return [
    ...addRules(rankedCategories, LOCAL_RESTRICTION_RULE),
    createElderlyCategory(citation, {
      recruitment: { keywords: ['고령자'], isNamedInUnitTypes: true },
      selectionIds: ['LOTTERY'],
      rules: createFamilyRules(),
    }),
    {
      id: 'HOUSING_BENEFIT',
      label: { ko: '주거급여 수급자', en: 'Housing benefit recipients' },
      applicantGroups: ['LOW_INCOME'],
      windowKeywords: ['주거급여'],
      recruitment: { keywords: ['주거급여'], isOptional: true },
      selectionIds: ['LOTTERY'],
      membershipRules: [createStatusRule(['isHousingBenefitRecipient'], citation)],
      rules: [createRule('OWNERSHIP', { scope: 'HOUSEHOLD' }, citation)],
    },
  ];
}

/** Returns 행복주택. `citation` replaces the evidence of 2026 for a year that rests on other sources. */
export const createHappyProgram = (limits, citation = citeConfirmed('LH_YEOJU', 'LH_DAEBANG', 'SH_HAPPY')) => ({
  id: 'HAPPY',
  label: { ko: '행복주택', en: 'Happy housing' },
  matchers: [
    { housingType: 'HAPPY', keywords: ['신혼희망'], defaultGroups: ['NEWLYWED'] },
    { housingType: 'HAPPY' },
    { housingType: 'NEWLYWED_HOPE', keywords: ['행복주택'], defaultGroups: ['NEWLYWED'] },
    {
      housingType: 'NEWLYWED_HOPE',
      tenure: 'RENTAL',
      excludedKeywords: ['국민임대', '영구임대', '통합공공임대'],
      defaultGroups: ['NEWLYWED'],
    },
  ],
  selectsByGroups: true,
  presumedGroups: ['YOUTH', 'NEWLYWED', 'STUDENT', 'ELDERLY', 'LOW_INCOME'],
  selectionIds: ['HAPPY_RANK'],
  documentIds: MEANS_TEST_DOCUMENT_IDS,
  categories: createCategories(limits, citation),
});
