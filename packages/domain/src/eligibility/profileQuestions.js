import { REGION_CODES } from '../regions.js';
import { getAge, isCouple, MAX_PREGNANCY_DAYS, mayLiveWithParent } from './applicant.js';

const YES_NO = [true, false];

const isMarried = ({ maritalStatus }) => maritalStatus === 'MARRIED';
const mayShareHousehold = (profile) => profile.householdSize !== 1 || isCouple(profile);
const isSingleInHousehold = ({ maritalStatus, householdSize }) => maritalStatus === 'SINGLE' && householdSize > 1;

// Youth who are not head of household, and students, are tested on their own amounts.
const isTestedAlone = (profile) => isSingleInHousehold(profile) && (!profile.isHouseholdHead || profile.isStudent);

// An early career is the other way into the youth group, so it matters only near or outside the group's ages.
function mayNeedEarlyCareer(profile, today) {
  const age = profile.birthDate && getAge(profile.birthDate, today);
  return !isMarried(profile) && Boolean(profile.birthDate) && (age < 20 || age > 38);
}

/**
 * The profile's fields in the order asked. `isRelevant(profile, today)` sees only the earlier answers.
 * `type` is CHOICE, DATE, DATE_LIST, COUNT or AMOUNT. An absent field means "not sure".
 */
export const PROFILE_QUESTIONS = [
  { section: 'APPLICANT', field: 'birthDate', type: 'DATE', maxYearsAgo: 120 },
  { section: 'APPLICANT', field: 'maritalStatus', type: 'CHOICE', options: ['SINGLE', 'ENGAGED', 'MARRIED'] },
  { section: 'APPLICANT', field: 'marriageDate', type: 'DATE', maxYearsAgo: 90, isRelevant: isMarried },
  { section: 'APPLICANT', field: 'isDualIncome', type: 'CHOICE', options: YES_NO, isRelevant: isCouple },
  {
    section: 'APPLICANT',
    field: 'isStudent',
    type: 'CHOICE',
    options: YES_NO,
    isRelevant: (profile) => !isMarried(profile),
  },
  { section: 'APPLICANT', field: 'isEarlyCareer', type: 'CHOICE', options: YES_NO, isRelevant: mayNeedEarlyCareer },

  {
    section: 'HOUSEHOLD',
    field: 'childBirthDates',
    type: 'DATE_LIST',
    maxYearsAgo: 90,
    maxDaysAhead: MAX_PREGNANCY_DAYS,
  },
  { section: 'HOUSEHOLD', field: 'householdSize', type: 'COUNT', max: 20 },
  { section: 'HOUSEHOLD', field: 'isHouseholdHead', type: 'CHOICE', options: YES_NO, isRelevant: isSingleInHousehold },
  { section: 'HOUSEHOLD', field: 'isHomeowner', type: 'CHOICE', options: YES_NO },
  {
    section: 'HOUSEHOLD',
    field: 'hasHomeownerInHousehold',
    type: 'CHOICE',
    options: YES_NO,
    isRelevant: (profile) => !profile.isHomeowner && mayShareHousehold(profile),
  },

  { section: 'FINANCES', field: 'monthlyIncomeKrw', type: 'AMOUNT', isMonthly: true },
  { section: 'FINANCES', field: 'totalAssetsKrw', type: 'AMOUNT' },
  { section: 'FINANCES', field: 'carValueKrw', type: 'AMOUNT' },
  { section: 'FINANCES', field: 'isHousingBenefitRecipient', type: 'CHOICE', options: YES_NO },

  { section: 'OWN_FINANCES', field: 'personalIncomeKrw', type: 'AMOUNT', isMonthly: true, isRelevant: isTestedAlone },
  { section: 'OWN_FINANCES', field: 'personalAssetsKrw', type: 'AMOUNT', isRelevant: isTestedAlone },
  { section: 'OWN_FINANCES', field: 'personalCarValueKrw', type: 'AMOUNT', isRelevant: isTestedAlone },

  { section: 'SALE', field: 'residenceRegionCode', type: 'CHOICE', options: REGION_CODES },
  // Each option is the lower bound of a range, so a rule's `minPaymentCount` must be one of them.
  { section: 'SALE', field: 'subscriptionPaymentCount', type: 'CHOICE', options: [0, 1, 6, 12, 24] },
  { section: 'SALE', field: 'realEstateKrw', type: 'AMOUNT' },
  {
    section: 'SALE',
    field: 'hasOwnedHome',
    type: 'CHOICE',
    options: YES_NO,
    isRelevant: (profile) => !profile.isHomeowner,
  },
  { section: 'SALE', field: 'isSupportingParent', type: 'CHOICE', options: YES_NO, isRelevant: mayLiveWithParent },
];
