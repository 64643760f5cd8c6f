// Constructors of the plain JSON that docs/eligibility.md describes.

/** Two independent sources agree. Only such a rule can give LIKELY_INELIGIBLE. */
export const citeConfirmed = (...sourceIds) => ({ evidence: 'CONFIRMED', sourceIds });

export const citeSingle = (...sourceIds) => ({ evidence: 'SINGLE', sourceIds });

export const DRAFT_CITATION = citeSingle('NOTICE_DRAFTS');

export const UNMARRIED_STATUSES = ['SINGLE', 'ENGAGED'];

export const createRule = (kind, limit, citation, options) => ({ kind, limit, ...citation, ...options });

export const createAlternatives = (...rules) => ({ kind: 'ANY_OF', rules });

export const createAnswerRule = (field, expected, citation) => createRule('ANSWER', { field, expected }, citation);

/** A condition that the profile cannot answer. It is listed as not checked. */
export const createManualRule = (ko, en, citation) => createRule('MANUAL', { text: { ko, en } }, citation);

/** Seoul, Incheon and Gyeonggi form one supply area. */
export const createResidenceRule = (citation, options) =>
  createRule('RESIDENCE', { sharedAreas: [['11', '28', '41']] }, citation, options);

const createYoungChildRule = (citation) => createRule('CHILDREN', { minCount: 1, maxAge: 6 }, citation);

export const createNewlywedCategory = ({ citation, engagedCitation = citation, rules }) => ({
  id: 'NEWLYWED',
  label: { ko: '신혼부부', en: 'Newlyweds' },
  applicantGroups: ['NEWLYWED'],
  windowKeywords: ['신혼'],
  minHouseholdSize: 2,
  membershipRules: [
    createRule('MARITAL_STATUS', { statuses: ['MARRIED', 'ENGAGED'] }, citation),
    createAlternatives(
      // SH counts seven years as 2,555 days and LH to the anniversary, hence the margin.
      createRule('MARRIAGE_LENGTH', { maxYears: 7, marginDays: 3 }, citation),
      createYoungChildRule(citation),
      createRule('MARITAL_STATUS', { statuses: ['ENGAGED'] }, engagedCitation),
    ),
  ],
  rules,
});

export const createSingleParentCategory = ({ citation, childCitation = citation, rules }) => ({
  id: 'SINGLE_PARENT',
  label: { ko: '한부모가족', en: 'Single parents' },
  applicantGroups: ['NEWLYWED'],
  windowKeywords: ['한부모'],
  minHouseholdSize: 2,
  membershipRules: [
    createRule('MARITAL_STATUS', { statuses: UNMARRIED_STATUSES }, citation),
    createYoungChildRule(childCitation),
  ],
  rules,
});
