import { addDays, addMonths, countDaysBetween } from '../dates.js';

/** The longest time from conception to birth. Unborn children count as children. */
export const MAX_PREGNANCY_DAYS = 300;
const ADULT_AGE = 19;
const DAYS_PER_YEAR = 365.25;
// Dates further from an anniversary than this are alike for every rule. A `marginDays` must be smaller.
const MAX_ANNIVERSARY_DISTANCE_DAYS = 8;

/** Returns the age in completed years (만 나이). Someone born on 29 February ages on 1 March in a common year. */
export const getAge = (birthDate, date) =>
  date.slice(0, 4) - birthDate.slice(0, 4) - (date.slice(5) < birthDate.slice(5) ? 1 : 0);

export const isCouple = ({ maritalStatus }) => maritalStatus === 'MARRIED' || maritalStatus === 'ENGAGED';

/** Counts the applicant, the partner and the minor or unborn children. */
const countFamilyMembers = (profile, date) =>
  (isCouple(profile) ? 2 : 1) +
  (profile.childBirthDates ?? []).filter((birthDate) => getAge(birthDate, date) < ADULT_AGE).length;

/** Whether the household may have a member besides the applicant's own family. */
export const mayLiveWithParent = (profile, date) =>
  profile.householdSize == null || profile.householdSize > countFamilyMembers(profile, date);

/** Returns the length of a marriage as its nearest whole `yearCount` plus a signed `dayCount`. */
function getMarriageLength(marriageDate, date) {
  const yearCount = Math.round(countDaysBetween(marriageDate, date) / DAYS_PER_YEAR);
  const dayCount = countDaysBetween(marriageDate, addMonths(date, -12 * yearCount));
  return { yearCount, dayCount: Math.sign(dayCount) * Math.min(Math.abs(dayCount), MAX_ANNIVERSARY_DISTANCE_DAYS) };
}

/** Returns the profile with the answers that its other answers imply. */
export function addImpliedAnswers(profile) {
  const isAlone = profile.householdSize === 1 && !isCouple(profile);
  return {
    ...profile,
    isAlone,
    isCouple: isCouple(profile),
    isDualIncome: profile.maritalStatus === 'SINGLE' ? false : profile.isDualIncome,
    isHouseholdHead: isAlone || profile.isHouseholdHead,
    hasHomeownerInHousehold: profile.hasHomeownerInHousehold ?? (isAlone ? false : null),
    hasOwnedHome: profile.isHomeowner || profile.hasOwnedHome,
  };
}

/**
 * Returns everything about the applicant that depends on the posting date.
 * Checks see these facts and not the date, so dates with equal facts share their results.
 */
export function deriveDatedFacts(profile, postedAt) {
  const { birthDate, maritalStatus, marriageDate } = profile;
  const children = profile.childBirthDates
    ?.filter((date) => countDaysBetween(postedAt, date) <= MAX_PREGNANCY_DAYS)
    .map((date) => ({
      birthDate: date,
      age: getAge(date, postedAt),
      previousDayAge: getAge(date, addDays(postedAt, -1)),
    }));
  return {
    age: birthDate ? getAge(birthDate, postedAt) : null,
    maritalStatus: maritalStatus === 'MARRIED' && marriageDate > postedAt ? 'ENGAGED' : maritalStatus,
    marriageLength: marriageDate ? getMarriageLength(marriageDate, postedAt) : null,
    children,
    familySize: countFamilyMembers(profile, postedAt),
    isSupportingParent: profile.isSupportingParent ?? (mayLiveWithParent(profile, postedAt) ? null : false),
  };
}
