import { getPaymentInterval, isCouple } from './applicant.js';

const LIFETIME_DATE_FIELDS = ['marriageDate', 'districtMoveInDate', 'regionMoveInDate', 'accountOpenDate'];

/** Returns `{ field, index, error, otherField }` for each answer that contradicts the answer `otherField`. */
export function listConflicts(profile) {
  const { birthDate, childBirthDates = [], householdSize, subscriptionPaymentCount, exactPaymentCount } = profile;
  const conflicts = [];
  const addConflict = (field, error, otherField, index = 0) => conflicts.push({ field, error, index, otherField });

  for (const field of LIFETIME_DATE_FIELDS) {
    if (profile[field] < birthDate) addConflict(field, 'DATE_BEFORE_BIRTH', 'birthDate');
  }
  const olderChildIndex = childBirthDates.findIndex((date) => date <= birthDate);
  const familySize = childBirthDates.length + (isCouple(profile) ? 2 : 1);
  if (olderChildIndex >= 0) addConflict('childBirthDates', 'DATE_BEFORE_BIRTH', 'birthDate', olderChildIndex);
  else if (childBirthDates.length > 0 && familySize > householdSize) {
    addConflict('childBirthDates', 'FAMILY_OVER_HOUSEHOLD', 'householdSize', childBirthDates.length - 1);
  }
  if (profile.regionMoveInDate > profile.districtMoveInDate) {
    addConflict('regionMoveInDate', 'REGION_AFTER_DISTRICT', 'districtMoveInDate');
  }
  const { min, max } = getPaymentInterval({ subscriptionPaymentCount });
  if (exactPaymentCount < min || exactPaymentCount > max) {
    addConflict('exactPaymentCount', 'COUNT_OUTSIDE_RANGE', 'subscriptionPaymentCount');
  }
  return conflicts;
}
