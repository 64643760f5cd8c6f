export const HOUSING_TYPES = [
  'HAPPY',
  'NATIONAL_RENTAL',
  'PUBLIC_SALE',
  'NEWLYWED_HOPE',
  'SECURE_JEONSE',
  'OFFICETEL',
  'URBAN',
  'OTHER_RENTAL',
];

export const TENURES = ['SALE', 'RENTAL'];

export const APPLICANT_GROUPS = ['YOUTH', 'NEWLYWED', 'STUDENT', 'ELDERLY', 'GENERAL', 'MULTICHILD', 'LOW_INCOME'];

export const STATUSES = ['UPCOMING', 'OPEN', 'CLOSED', 'ANNOUNCED'];

export const SORT_ORDERS = ['CLOSING', 'NEWEST'];

/** Days before the deadline, in display order. */
export const REMINDER_OFFSETS = [7, 3, 1];

export const REMINDER_STATES = ['SCHEDULED', 'SENT', 'CANCELLED', 'FAILED'];

export const LOCALES = ['ko', 'en'];
