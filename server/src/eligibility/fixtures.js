import { evaluateEligibility, getEligibilityEvaluator } from '@munpae/domain';
import { RULE_SETS } from './ruleSets.js';

/** The rule sets as the app receives them. */
export const SERVED_RULE_SETS = JSON.parse(JSON.stringify(RULE_SETS));

export const ELIGIBLE = 'LIKELY_ELIGIBLE';
export const REVIEW = 'NEEDS_REVIEW';
export const INELIGIBLE = 'LIKELY_INELIGIBLE';

export const SUWON_ADDRESS = { residenceRegionCode: '41', residenceDistrict: '수원시' };

const PROGRAM_NAMES = {
  PERMANENT: '영구임대',
  INTEGRATED: '통합공공임대',
  PURCHASED: '매입임대',
  JEONSE_LEASE: '전세임대',
  PUBLIC_RENTAL: '공공임대',
  LONG_TERM_JEONSE: '장기전세',
  YOUTH_SAFE: '청년안심주택',
};

export const createLocation = (regionCode, district) => ({
  regionCodes: [regionCode],
  sites: [{ regionCode, district }],
});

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

/** Returns an LH notice of an OTHER_RENTAL programme in Suwon. */
export const createRentalNotice = (programName, title, fields) =>
  createMinimalNotice('OTHER_RENTAL', title, [], {
    programName,
    tenure: 'RENTAL',
    issuer: 'LH',
    ...createLocation('41', '수원시 권선구'),
    ...fields,
  });

/** One notice for each programme of the newest rule set, made from its first matcher. */
export const PROGRAM_NOTICES = SERVED_RULE_SETS.at(-1).programs.map(({ id, matchers: [matcher] }) => {
  const { housingType = 'OTHER_RENTAL', rentalProgram, issuers, keywords, requiredKeywords, regionCode } = matcher;
  return createRentalNotice(PROGRAM_NAMES[rentalProgram], [keywords?.[0], requiredKeywords?.[0]].join(' '), {
    id,
    housingType,
    tenure: undefined,
    issuer: issuers?.at(-1) ?? 'LH',
    areaMinM2: 26,
    areaMaxM2: 84,
    ...(regionCode && createLocation(regionCode)),
  });
});

export const getEvaluator = (profile, today) => getEligibilityEvaluator(profile, SERVED_RULE_SETS, today);

export const evaluateNotice = (notice, profile) => evaluateEligibility(notice, profile, SERVED_RULE_SETS);

export const getStatus = (notice, profile) => evaluateNotice(notice, profile).eligibilityStatus;

export const findReason = (notice, profile, kind) =>
  evaluateNotice(notice, profile).reasons.find((reason) => reason.kind === kind);
