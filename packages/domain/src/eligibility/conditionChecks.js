// Each check returns `{ value, isSatisfied }`, where null means unknown, and a `cause` when the result is uncertain.

const testValue = (value, predicate) =>
  value == null ? { value: null, isSatisfied: null } : { value, isSatisfied: predicate(value) };

const checkAge = ({ limit: { min = 0, max = Infinity } }, { applicant }) =>
  testValue(applicant.age, (age) => age >= min && age <= max);

const checkMaritalStatus = ({ limit }, { applicant }) =>
  testValue(applicant.maritalStatus, (status) => limit.statuses.includes(status));

function checkMarriageLength({ limit }, { applicant: { maritalStatus, marriageDate, marriageLength } }) {
  if (maritalStatus && maritalStatus !== 'MARRIED') return { value: null, isSatisfied: false };
  if (!marriageLength) return { value: null, isSatisfied: null };
  const { yearCount, dayCount } = marriageLength;
  if (yearCount !== limit.maxYears) return { value: marriageDate, isSatisfied: yearCount < limit.maxYears };
  const cause = Math.abs(dayCount) <= limit.marginDays ? 'NEAR_BOUNDARY' : undefined;
  return { value: marriageDate, isSatisfied: dayCount <= 0, cause };
}

function checkChildren({ limit, childlessEvidence }, { applicant: { children } }) {
  const { minCount, maxAge = Infinity, includesNextBirthday } = limit;
  const childCount = children?.filter(
    (child) => (includesNextBirthday ? child.previousDayAge : child.age) <= maxAge,
  ).length;
  const evidence = children?.length === 0 ? childlessEvidence : undefined;
  return { ...testValue(childCount, (count) => count >= minCount), evidence };
}

const checkAnswer = ({ limit }, { applicant }) =>
  testValue(applicant[limit.field], (answer) => answer === limit.expected);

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
  return testValue(applicant.isHomeowner === false && hasOtherOwner === false ? 'NONE' : null, () => true);
}

function checkResidence({ limit }, { applicant, regionCodes }) {
  const getArea = (regionCode) => limit.sharedAreas.find((area) => area.includes(regionCode)) ?? regionCode;
  const areaLimit = { regionCodes: [...new Set(regionCodes.flatMap(getArea))] };
  const result = testValue(applicant.residenceRegionCode, (regionCode) => areaLimit.regionCodes.includes(regionCode));
  if (regionCodes.length > 0) return { ...result, limit: areaLimit };
  return { value: result.value, limit: areaLimit, isSatisfied: null };
}

const checkSubscription = ({ limit }, { applicant }) =>
  testValue(applicant.subscriptionPaymentCount, (paymentCount) => paymentCount >= limit.minPaymentCount);

export const CONDITION_CHECKS = {
  AGE: checkAge,
  MARITAL_STATUS: checkMaritalStatus,
  MARRIAGE_LENGTH: checkMarriageLength,
  CHILDREN: checkChildren,
  ANSWER: checkAnswer,
  OWNERSHIP: checkOwnership,
  RESIDENCE: checkResidence,
  SUBSCRIPTION: checkSubscription,
};
