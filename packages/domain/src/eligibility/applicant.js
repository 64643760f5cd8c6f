import { addDays } from '../dates.js';

/** The longest time from conception to birth. Unborn children count as children. */
export const MAX_PREGNANCY_DAYS = 300;
const ADULT_AGE = 19;

/** Returns the age in completed years (만 나이). Someone born on 29 February ages on 1 March in a common year. */
export const getAge = (birthDate, date) =>
  date.slice(0, 4) - birthDate.slice(0, 4) - (date.slice(5) < birthDate.slice(5) ? 1 : 0);

export const isCouple = ({ maritalStatus }) => maritalStatus === 'MARRIED' || maritalStatus === 'ENGAGED';

/** Counts the applicant, the partner and the minor or unborn children. */
export const countFamilyMembers = (profile, date) =>
  (isCouple(profile) ? 2 : 1) +
  (profile.childBirthDates ?? []).filter((birthDate) => getAge(birthDate, date) < ADULT_AGE).length;

/** Whether the household may have a member besides the applicant's own family. */
export const mayLiveWithParent = (profile, date) =>
  profile.householdSize == null || profile.householdSize > countFamilyMembers(profile, date);

/** Returns the profile as it stood on `postedAt`, with the answers that other answers imply. */
export function deriveApplicant(profile, postedAt) {
  const { maritalStatus, marriageDate, householdSize } = profile;
  const isAlone = householdSize === 1 && !isCouple(profile);
  const wasEngaged = maritalStatus === 'MARRIED' && marriageDate > postedAt;
  const lastBirthDate = addDays(postedAt, MAX_PREGNANCY_DAYS);
  return {
    ...profile,
    isAlone,
    isCouple: isCouple(profile),
    maritalStatus: wasEngaged ? 'ENGAGED' : maritalStatus,
    childBirthDates: profile.childBirthDates?.filter((birthDate) => birthDate <= lastBirthDate),
    isDualIncome: maritalStatus === 'SINGLE' ? false : profile.isDualIncome,
    isHouseholdHead: isAlone || profile.isHouseholdHead,
    hasHomeownerInHousehold: profile.hasHomeownerInHousehold ?? (isAlone ? false : null),
    hasOwnedHome: profile.isHomeowner || profile.hasOwnedHome,
    isSupportingParent: profile.isSupportingParent ?? (mayLiveWithParent(profile, postedAt) ? null : false),
  };
}
