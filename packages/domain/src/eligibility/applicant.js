import { addDays, addMonths, countDaysBetween } from '../dates.js';

/** The longest time from conception to birth. Unborn children count as children. */
export const MAX_PREGNANCY_DAYS = 300;
/** The options of `subscriptionPaymentCount`. Each is the lower bound of a range, and 0 means no account. */
export const PAYMENT_COUNT_BOUNDS = [0, 1, 6, 12, 24];
export const ADULT_AGE = 19;
const SENIOR_AGE = 65;
const NON_HOMEOWNER_START_AGE = 30;
const DAYS_PER_YEAR = 365.25;
// Dates further from an anniversary than this are alike for every rule. A `marginDays` must be smaller.
const MAX_ANNIVERSARY_DISTANCE_DAYS = 4;

/**
 * @typedef {object} Interval The values that the answers allow for a quantity, both bounds inclusive.
 * @property {number} min
 * @property {number} max
 * @property {string} [field] The profile question that narrows the interval.
 */

/** Returns the Interval of `value`, which is unbounded above `min` if `value` is null. */
export const createInterval = (value, field, min = 0) =>
  value == null ? { min, max: Infinity, field } : { min: value, max: value };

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

/** Returns the Interval of the subscription payment count. */
export function getPaymentInterval({ subscriptionPaymentCount: min, exactPaymentCount }) {
  if (exactPaymentCount != null || min == null) return createInterval(exactPaymentCount, 'subscriptionPaymentCount');
  const nextBound = PAYMENT_COUNT_BOUNDS.find((bound) => bound > min) ?? Infinity;
  return { min, max: nextBound - 1, field: 'exactPaymentCount' };
}

/** Returns the profile with the answers that its other answers imply. */
export function addImpliedAnswers(profile) {
  const isAlone = profile.householdSize === 1 && !isCouple(profile);
  const mayBeSingleParent = profile.maritalStatus !== 'MARRIED' && !isAlone;
  return {
    ...profile,
    isAlone,
    childBirthDates: profile.childBirthDates ?? (isAlone ? [] : undefined),
    isCouple: isCouple(profile),
    isDualIncome: profile.maritalStatus === 'SINGLE' ? false : profile.isDualIncome,
    isHouseholdHead: isAlone || profile.isHouseholdHead,
    hasHomeownerInHousehold: profile.hasHomeownerInHousehold ?? (isAlone ? false : null),
    hasOwnedHome: profile.isHomeowner || profile.hasOwnedHome,
    isSupportedSingleParent: profile.isSupportedSingleParent ?? (mayBeSingleParent ? null : false),
  };
}

const getMinimumInterval = (first, second) => ({
  min: Math.min(first.min, second.min),
  max: Math.min(first.max, second.max),
  field: first.field ?? second.field,
});

/** Returns the years since the 30th birthday or an earlier marriage. They are negative before both. */
function getYearsSinceStartAge({ maritalStatus, marriageDate, childBirthDates }, age, date) {
  if (age === null) return createInterval(null, 'birthDate', -1);
  const years = age - NON_HOMEOWNER_START_AGE;
  if (marriageDate) return createInterval(Math.max(years, getAge(marriageDate, date)));
  if (maritalStatus === 'MARRIED') return createInterval(null, 'marriageDate', years);
  // A single parent may have married before 30, which the profile does not record.
  return { min: years, max: childBirthDates?.length ? age - ADULT_AGE : years };
}

function deriveQuantities(answers, age, date) {
  const countYears = (field, min) => createInterval(answers[field] && getAge(answers[field], date), field, min);
  const districtYears = countYears('districtMoveInDate');
  const yearsSinceOwnership = answers.hasOwnedHome
    ? countYears('homeDisposalDate')
    : createInterval(answers.hasOwnedHome === false ? Infinity : null, 'hasOwnedHome');
  const adultYears = createInterval(age === null ? null : age - ADULT_AGE, 'birthDate');
  return {
    districtYears,
    regionYears: countYears('regionMoveInDate', districtYears.min),
    accountYears: answers.subscriptionPaymentCount === 0 ? createInterval(0) : countYears('accountOpenDate'),
    dependantCount: createInterval(answers.householdSize && answers.householdSize - 1, 'householdSize'),
    yearsSinceOwnership,
    nonHomeownerYears: getMinimumInterval(getYearsSinceStartAge(answers, age, date), yearsSinceOwnership),
    adultNonHomeownerYears: getMinimumInterval(adultYears, yearsSinceOwnership),
  };
}

/**
 * Returns everything about the applicant that depends on the reference `date`. `answers` is the result of
 * `addImpliedAnswers`. Checks read these facts and not the date, so dates with equal facts share their results.
 */
export function deriveDatedFacts(answers, date) {
  const { birthDate, maritalStatus, marriageDate, isSupportingParent } = answers;
  const age = birthDate ? getAge(birthDate, date) : null;
  const children = answers.childBirthDates
    ?.filter((childBirthDate) => countDaysBetween(date, childBirthDate) <= MAX_PREGNANCY_DAYS)
    .map((childBirthDate) => ({
      birthDate: childBirthDate,
      age: getAge(childBirthDate, date),
      previousDayAge: getAge(childBirthDate, addDays(date, -1)),
    }));
  const youthDefault = age >= SENIOR_AGE ? false : null;
  const hasNoParent = !mayLiveWithParent(answers, date);
  const impliedDependentParent = isSupportingParent ? 'ONE_YEAR' : null;
  return {
    age,
    maritalStatus: maritalStatus === 'MARRIED' && marriageDate > date ? 'ENGAGED' : maritalStatus,
    marriageLength: marriageDate ? getMarriageLength(marriageDate, date) : null,
    children,
    familySize: countFamilyMembers(answers, date),
    isStudent: answers.isStudent ?? youthDefault,
    isEnrolled: answers.isEnrolled ?? youthDefault,
    isEarlyCareer: answers.isEarlyCareer ?? youthDefault,
    mayLiveWithParent: !hasNoParent,
    isSupportingParent: isSupportingParent ?? (hasNoParent ? false : null),
    dependentParent: answers.dependentParent ?? (hasNoParent ? 'NONE' : impliedDependentParent),
    quantities: deriveQuantities(answers, age, date),
  };
}
