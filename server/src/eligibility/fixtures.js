import { evaluateEligibility } from '@munpae/domain';
import { RULE_SETS } from './ruleSets.js';

/** The rule sets as the app receives them. */
export const SERVED_RULE_SETS = JSON.parse(JSON.stringify(RULE_SETS));

export const ELIGIBLE = 'LIKELY_ELIGIBLE';
export const REVIEW = 'NEEDS_REVIEW';
export const INELIGIBLE = 'LIKELY_INELIGIBLE';

const createMinimalNotice = (housingType, title, applicantGroups, fields) => ({
  housingType,
  title,
  applicantGroups,
  postedAt: '2026-07-01',
  ...fields,
});

export const YOUTH_NOTICE = createMinimalNotice('HAPPY', '새빛 행복주택', ['YOUTH']);
export const NEWLYWED_NOTICE = createMinimalNotice('HAPPY', '새빛 행복주택', ['NEWLYWED'], { postedAt: '2026-06-29' });
export const NATIONAL_NOTICE = createMinimalNotice('NATIONAL_RENTAL', '가람 국민임대', ['GENERAL']);
export const HOPE_NOTICE = createMinimalNotice('NEWLYWED_HOPE', '한들 신혼희망타운', ['NEWLYWED'], { tenure: 'SALE' });
export const JEONSE_NOTICE = createMinimalNotice('SECURE_JEONSE', '든든전세', ['GENERAL'], { regionCodes: ['11'] });
export const SALE_NOTICE = createMinimalNotice('PUBLIC_SALE', '솔내 공공분양', ['NEWLYWED', 'MULTICHILD', 'GENERAL'], {
  regionCodes: ['41'],
});

export const evaluateNotice = (notice, profile) => evaluateEligibility(notice, profile, SERVED_RULE_SETS);

export const getStatus = (notice, profile) => evaluateNotice(notice, profile).eligibilityStatus;

export const findReason = (notice, profile, kind) =>
  evaluateNotice(notice, profile).reasons.find((reason) => reason.kind === kind);
