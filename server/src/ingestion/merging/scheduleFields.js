import { FOLLOW_UP_FIELDS } from '@munpae/domain';

export const PERIOD_FIELDS = ['applyStart', 'applyEnd', 'applyEndTime'];
export const DATE_FIELDS = [...PERIOD_FIELDS, ...FOLLOW_UP_FIELDS];
export const SCHEDULE_FIELDS = [...DATE_FIELDS, 'documentEndTime', 'applicationWindows'];

export const pickFields = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, record?.[field] ?? null]));

/** Returns a record's dates, closing time and application windows. */
export const pickSchedule = (record) => pickFields(record, [...DATE_FIELDS, 'applicationWindows']);
