import { REGION_CODES } from '../regions.js';
import {
  ADULT_AGE,
  getAge,
  isCouple,
  MAX_PREGNANCY_DAYS,
  mayLiveWithParent,
  PAYMENT_COUNT_BOUNDS,
} from './applicant.js';

/**
 * @typedef {object} Question
 * @property {string} section
 * @property {string} field The profile field, or for FLAGS the name of the question.
 * @property {'CHOICE' | 'FLAGS' | 'DISTRICT' | 'DATE' | 'DATE_LIST' | 'COUNT' | 'AMOUNT'} type
 * @property {string[]} [flags] The yes-or-no profile fields that a FLAGS question answers together.
 * @property {string} [regionField] The province whose districts are the options of a DISTRICT question.
 * @property {(profile: object, today: string) => boolean} [isRelevant] Receives only the earlier answers.
 */

const MAX_YOUTH_AGE = 39;
// Sejong has no districts.
const SEJONG_CODE = '36';

const isMarried = ({ maritalStatus }) => maritalStatus === 'MARRIED';
const isUnmarried = (profile) => !isMarried(profile);
const mayShareHousehold = (profile) => profile.householdSize !== 1 || isCouple(profile);
const mayBeTestedAlone = (profile) => isUnmarried(profile) && mayShareHousehold(profile);
const hasTestedParents = ({ parentCount }) => parentCount > 0;

// Study and an early career are the other ways into a youth group, so they matter only near or outside its ages.
function mayBeOutsideYouthAge(profile, today) {
  if (isMarried(profile) || !profile.birthDate) return false;
  const age = getAge(profile.birthDate, today);
  return age <= ADULT_AGE || age >= MAX_YOUTH_AGE;
}

const createChoice = (field, options, isRelevant) => ({ field, type: 'CHOICE', options, isRelevant });
const createYesNo = (field, isRelevant) => createChoice(field, [true, false], isRelevant);
const createFlags = (field, flags, isRelevant) => ({ field, type: 'FLAGS', flags, isRelevant });
const createDate = (field, isRelevant) => ({ field, type: 'DATE', maxYearsAgo: 90, isRelevant });
const createAmount = (field, isRelevant) => ({ field, type: 'AMOUNT', isRelevant });
const createIncome = (field, isRelevant) => ({ ...createAmount(field, isRelevant), isMonthly: true });

const createDistrict = (field, regionField) => ({
  field,
  type: 'DISTRICT',
  regionField,
  isRelevant: (profile) => REGION_CODES.includes(profile[regionField]) && profile[regionField] !== SEJONG_CODE,
});

const QUESTIONS_BY_SECTION = {
  BASIC: [
    { ...createDate('birthDate'), maxYearsAgo: 120 },
    createChoice('maritalStatus', ['SINGLE', 'ENGAGED', 'MARRIED']),
    { field: 'householdSize', type: 'COUNT', max: 20 },
    createFlags('ownership', ['isHomeowner', 'hasHomeownerInHousehold']),
    createIncome('monthlyIncomeKrw'),
    createAmount('totalAssetsKrw'),
    createAmount('carValueKrw'),
  ],
  FAMILY: [
    createDate('marriageDate', isMarried),
    createYesNo('isDualIncome', isCouple),
    { field: 'childBirthDates', type: 'DATE_LIST', maxYearsAgo: 90, maxDaysAhead: MAX_PREGNANCY_DAYS },
    createYesNo('isHouseholdHead', mayShareHousehold),
    createChoice('dependentParent', ['NONE', 'UNDER_ONE_YEAR', 'ONE_YEAR'], mayLiveWithParent),
  ],
  RESIDENCE: [
    createChoice('residenceRegionCode', REGION_CODES),
    createDistrict('residenceDistrict', 'residenceRegionCode'),
    createDate('districtMoveInDate', ({ residenceDistrict }) => Boolean(residenceDistrict)),
    createDate('regionMoveInDate', ({ residenceRegionCode }) => Boolean(residenceRegionCode)),
    createChoice('workRegionCode', [...REGION_CODES, 'NONE']),
    createDistrict('workDistrict', 'workRegionCode'),
  ],
  STATUS: [
    createFlags('statuses', [
      'isLivelihoodRecipient',
      'isHousingBenefitRecipient',
      'isNearPoverty',
      'isSupportedSingleParent',
      'isDisabled',
      'hasPriorityStatus',
    ]),
    createYesNo('isStudent', isUnmarried),
    createYesNo('isEnrolled', mayBeOutsideYouthAge),
    createYesNo('isEarlyCareer', mayBeOutsideYouthAge),
    createFlags('occupations', ['isSmallManufacturerEmployee', 'isConstructionWorker']),
  ],
  OWN_FINANCES: [
    createIncome('personalIncomeKrw', mayBeTestedAlone),
    createAmount('personalAssetsKrw', mayBeTestedAlone),
    createAmount('personalCarValueKrw', mayBeTestedAlone),
  ],
  PARENTS: [
    createChoice('parentCount', [0, 1, 2], isUnmarried),
    createIncome('parentIncomeKrw', hasTestedParents),
    createAmount('parentAssetsKrw', hasTestedParents),
    createAmount('parentCarValueKrw', hasTestedParents),
    createFlags('parentStatuses', ['isParentHomeowner', 'isParentDisabled'], isUnmarried),
  ],
  SUBSCRIPTION: [
    createChoice('subscriptionPaymentCount', PAYMENT_COUNT_BOUNDS),
    {
      field: 'exactPaymentCount',
      type: 'COUNT',
      max: 600,
      isRelevant: (profile) => profile.subscriptionPaymentCount > 0,
    },
    createDate('accountOpenDate', ({ subscriptionPaymentCount }) => subscriptionPaymentCount !== 0),
    createYesNo('hasRecentRentalContract'),
    createYesNo('hasFamilyInComplex'),
  ],
  SALE: [
    createAmount('realEstateKrw'),
    createYesNo('hasOwnedHome', ({ isHomeowner }) => !isHomeowner),
    createDate('homeDisposalDate', ({ hasOwnedHome }) => Boolean(hasOwnedHome)),
    createYesNo('hasRecentWin'),
    createYesNo('isSupportingParent', mayLiveWithParent),
  ],
};

/** Every Question in the order asked. The first form has only the section BASIC. An absent field means "not sure". */
export const PROFILE_QUESTIONS = Object.entries(QUESTIONS_BY_SECTION).flatMap(([section, questions]) =>
  questions.map((question) => ({ section, ...question })),
);

export const isQuestionRelevant = (question, profile, today) => question.isRelevant?.(profile, today) ?? true;

/** Returns the first Question that answers one of the profile's `fields` and is relevant to it, or undefined. */
export const findNextQuestion = (fields, profile, today) =>
  fields
    .map((field) => PROFILE_QUESTIONS.find((question) => question.field === field || question.flags?.includes(field)))
    .find((question) => question && isQuestionRelevant(question, profile, today));
