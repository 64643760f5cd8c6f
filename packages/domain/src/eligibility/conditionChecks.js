import { ADULT_AGE, getPaymentInterval } from './applicant.js';
import { getAmountLimit } from './limits.js';

/**
 * @typedef {object} CheckResult
 * @property {*} value The applicant's value, or null.
 * @property {boolean | null} isSatisfied Null if unknown.
 * @property {string[]} [fields] The profile questions that would decide an unknown result.
 * @property {string} [cause] Why the result is uncertain, other than a missing answer.
 * @property {boolean} [isCategorical] No different threshold would make the unmet rule pass.
 */

// Some local programmes admit youth up to 45 and seniors from 60.
const MAX_AGE_DEVIATION_YEARS = 6;
const MEANS_TESTED_FIELDS = ['isLivelihoodRecipient', 'isHousingBenefitRecipient', 'isNearPoverty'];

const createUnknownResult = (field) => ({ value: null, isSatisfied: null, fields: [field] });

const testAnswer = (value, field, predicate) =>
  value == null ? createUnknownResult(field) : { value, isSatisfied: predicate(value), isCategorical: true };

/** Returns the CheckResult of an Interval against an inclusive `threshold`. */
export function testMinimum({ min, max, field }, threshold) {
  if (min >= threshold || max < threshold) return { value: min, isSatisfied: min >= threshold };
  return field ? createUnknownResult(field) : { value: null, isSatisfied: null, cause: 'HAS_EXCEPTIONS' };
}

function checkAge({ limit: { min = 0, max = Infinity } }, { applicant: { age } }) {
  if (age === null) return createUnknownResult('birthDate');
  const deviation = Math.max(min - age, age - max);
  return { value: age, isSatisfied: deviation <= 0, isCategorical: deviation > MAX_AGE_DEVIATION_YEARS };
}

const checkMaritalStatus = ({ limit }, { applicant }) =>
  testAnswer(applicant.maritalStatus, 'maritalStatus', (status) => limit.statuses.includes(status));

function checkMarriageLength({ limit }, { applicant: { maritalStatus, marriageDate, marriageLength } }) {
  if (maritalStatus && maritalStatus !== 'MARRIED') return { value: null, isSatisfied: false, isCategorical: true };
  if (!marriageLength) return createUnknownResult(maritalStatus ? 'marriageDate' : 'maritalStatus');
  const { yearCount, dayCount } = marriageLength;
  if (yearCount !== limit.maxYears) return { value: marriageDate, isSatisfied: yearCount < limit.maxYears };
  const cause = Math.abs(dayCount) <= limit.marginDays ? 'NEAR_BOUNDARY' : undefined;
  return { value: marriageDate, isSatisfied: dayCount <= 0, cause };
}

function checkChildren({ limit }, { applicant: { children, marriageDate } }) {
  const { minCount, maxAge = Infinity, includesNextBirthday, isBornInMarriage } = limit;
  if (!children) return createUnknownResult('childBirthDates');
  if (isBornInMarriage && !marriageDate && children.length > 0) return createUnknownResult('marriageDate');
  const childCount = children.filter(
    ({ age, previousDayAge, birthDate }) =>
      (includesNextBirthday ? previousDayAge : age) <= maxAge && (!isBornInMarriage || birthDate >= marriageDate),
  ).length;
  const minorCount = children.filter(({ age }) => age < ADULT_AGE).length;
  return { value: childCount, isSatisfied: childCount >= minCount, isCategorical: minorCount < minCount };
}

const checkAnswer = ({ limit: { field, expected } }, { applicant }) =>
  testAnswer(applicant[field], field, (answer) => answer === expected);

/** Passes if one of `limit.fields` is true; `value` is that field. A high income rules out an unanswered benefit. */
function checkStatus({ limit }, { applicant, ruleSet }) {
  const value = limit.fields.find((field) => applicant[field]);
  if (value) return { value, isSatisfied: true };
  const householdSize = applicant.householdSize && Math.max(applicant.householdSize, applicant.familySize);
  const maxIncomeKrw = householdSize && getAmountLimit({ limit: ruleSet.maxBenefitIncome }, ruleSet, { householdSize });
  const mayReceiveBenefit = !(applicant.monthlyIncomeKrw > (maxIncomeKrw ?? Infinity));
  const unknownField = limit.fields.find(
    (field) => applicant[field] == null && (mayReceiveBenefit || !MEANS_TESTED_FIELDS.includes(field)),
  );
  return unknownField ? createUnknownResult(unknownField) : { value: 'NONE', isSatisfied: false, isCategorical: true };
}

/** `value` names the owner: APPLICANT, HOUSEHOLD or NONE. */
function checkOwnership({ limit: { scope, admitsFutureHousehold } }, { applicant }) {
  if (scope !== 'APPLICANT' && scope !== 'HOUSEHOLD') return null;
  const hasOtherOwner = scope === 'HOUSEHOLD' && applicant.hasHomeownerInHousehold;
  if (applicant.isHomeowner) return { value: 'APPLICANT', isSatisfied: false };
  if (hasOtherOwner) {
    // An engaged couple is tested as the household that it will form, which leaves out the parents' homes.
    const mayBeEngaged = (applicant.maritalStatus ?? 'ENGAGED') === 'ENGAGED';
    const cause = admitsFutureHousehold && mayBeEngaged ? 'HAS_EXCEPTIONS' : undefined;
    return { value: 'HOUSEHOLD', isSatisfied: false, cause };
  }
  const isAnswered = applicant.isHomeowner === false && hasOtherOwner === false;
  return isAnswered ? { value: 'NONE', isSatisfied: true } : createUnknownResult('isHomeowner');
}

/** Each function takes a rule and the context, and returns a CheckResult, or null for a rule that it cannot read. */
export const CONDITION_CHECKS = {
  AGE: checkAge,
  MARITAL_STATUS: checkMaritalStatus,
  MARRIAGE_LENGTH: checkMarriageLength,
  CHILDREN: checkChildren,
  ANSWER: checkAnswer,
  STATUS: checkStatus,
  OWNERSHIP: checkOwnership,
  SUBSCRIPTION: ({ limit }, { applicant }) => testMinimum(getPaymentInterval(applicant), limit.minPaymentCount),
  QUANTITY: ({ limit }, { applicant: { quantities } }) =>
    quantities[limit.quantity] && testMinimum(quantities[limit.quantity], limit.min),
  NOTICE_TERM: () => ({ value: null, isSatisfied: null, cause: 'NOTICE_TERM' }),
};
