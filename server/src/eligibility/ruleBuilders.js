// Constructors of the plain JSON that docs/eligibility.md describes.

/** Two sources agree. */
export const citeConfirmed = (...sourceIds) => ({ evidence: 'CONFIRMED', sourceIds });

/** A threshold from one source never gives LIKELY_INELIGIBLE. */
export const citeSingle = (...sourceIds) => ({ evidence: 'SINGLE', sourceIds });

export const DRAFT_CITATION = citeSingle('NOTICE_DRAFTS');

export const ISSUERS = {
  LH: ['LH', '한국토지주택공사'],
  SH: ['SH', '서울주택도시'],
  GH: ['GH', '경기주택도시'],
  HUG: ['HUG', '주택도시보증공사'],
};

/** Percentage points for households of one and two. */
export const SIZE_BONUS = { sizeBonusPercents: [20, 10] };

/** Percentage points for 0, 1 and 2 or more qualifying children. */
export const CHILD_BONUS = { childBonusPercents: [0, 10, 20] };

export const HAS_EXCEPTIONS = { hasExceptions: true };

export const RECIPIENT_FIELDS = ['isLivelihoodRecipient', 'isHousingBenefitRecipient'];
export const LOW_INCOME_FIELDS = [...RECIPIENT_FIELDS, 'isNearPoverty'];
export const CERTIFIED_FIELDS = [...LOW_INCOME_FIELDS, 'isSupportedSingleParent'];

export const createRule = (kind, limit, citation, options) => ({ kind, limit, ...citation, ...options });

export const createAlternatives = (...rules) => ({ kind: 'ANY_OF', rules });

export const createConjunction = (...rules) => ({ kind: 'ALL_OF', rules });

export const createAnswerRule = (field, expected, citation) => createRule('ANSWER', { field, expected }, citation);

export const createStatusRule = (fields, citation) => createRule('STATUS', { fields }, citation);

export const createMaritalRule = (statuses, citation) => createRule('MARITAL_STATUS', { statuses }, citation);

export const createUnmarriedRule = (citation) => createMaritalRule(['SINGLE', 'ENGAGED'], citation);

/** Minors may apply in narrow cases, such as with a child of their own. */
export const createAdultRule = (citation) => createRule('AGE', { min: 19 }, citation, HAS_EXCEPTIONS);

/** SH counts years as 365 days and LH to the anniversary, hence the margin. */
export const createMarriageRule = (maxYears, citation) =>
  createRule('MARRIAGE_LENGTH', { maxYears, marginDays: 3 }, citation);

export const createChildRule = (maxAge, citation) => createRule('CHILDREN', { minCount: 1, maxAge }, citation);

export const createMinorsRule = (minCount, citation) => createRule('CHILDREN', { minCount, maxAge: 18 }, citation);

export const createNewbornRule = (citation) =>
  createRule('CHILDREN', { minCount: 1, maxAge: 1, includesNextBirthday: true }, citation);

export const createIncomeRule = (limit, citation, options) =>
  createRule('INCOME', { table: 'RENTAL', ...limit }, citation, options);

/** Returns the total asset rule and, if `carKrw` is given, the car rule. */
export const createAssetRules = ({ assetsKrw, carKrw, scope }, citation, options) => [
  createRule('TOTAL_ASSETS', { amountsKrw: assetsKrw, scope }, citation, options),
  ...(carKrw ? [createRule('CAR', { amountsKrw: carKrw, scope }, citation, options)] : []),
];

export const createHouseholdOwnershipRule = (citation) =>
  createRule('OWNERSHIP', { scope: 'HOUSEHOLD', admitsFutureHousehold: true }, citation);

export const createOwnOwnershipRule = (citation) => createRule('OWNERSHIP', { scope: 'APPLICANT' }, citation);

export const createResidenceRule = (scope, citation, options) => createRule('RESIDENCE', { scope }, citation, options);

/** SH requires residence in Seoul, but a few complexes also admit named cities of Gyeonggi. */
export const createSeoulResidenceRule = (citation) =>
  createRule('RESIDENCE', { scope: 'PROVINCE', exceptionScope: 'AREA' }, citation);

/** A condition that the profile cannot answer and that most applicants meet. It is listed as not checked. */
export const createManualRule = (ko, en, citation) => createRule('MANUAL', { text: { ko, en } }, citation);

/** A condition that each notice sets. Its result is always unknown. */
export const createNoticeTermRule = (ko, en, citation) => createRule('NOTICE_TERM', { text: { ko, en } }, citation);
