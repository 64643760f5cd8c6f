import { isValidDate, noticeSchema } from '@munpae/domain';
import { UNMERGED_FIELDS } from '../merging/mergeRules.js';

/** The pseudo-field of a correction that hides its notice. */
export const HIDDEN_FIELD = 'hidden';
/** The source value of the deadline while the notice is postponed. */
export const POSTPONED_VALUE = 'postponed';
export const WINDOW_FIELDS = ['startDate', 'startTime', 'endDate', 'endTime'];
/** By date field: the field of its time. */
export const TIME_FIELDS = {
  applyEnd: 'applyEndTime',
  documentEnd: 'documentEndTime',
  startDate: 'startTime',
  endDate: 'endTime',
};

// These identify the preferred record, or follow from `sites` and from the revisions.
const DERIVED_FIELDS = [
  ...['source', 'sourceId'],
  ...['regionCode', 'address', 'lat', 'lng'],
  ...['isCorrected', 'correctedAt', 'dateChanges'],
];
const DEADLINE_DEPENDENT_FIELDS = ['applyEnd', 'isPostponed', 'withdrawn', HIDDEN_FIELD];
const WINDOW_PATH_PATTERN = new RegExp(`^applicationWindows\\.(.+)\\.(${WINDOW_FIELDS.join('|')})$`);

export const CORRECTABLE_FIELDS = Object.keys(noticeSchema.entries).filter(
  (field) => !UNMERGED_FIELDS.includes(field) && !DERIVED_FIELDS.includes(field),
);

/** Returns `{ windowId, windowField }` for `applicationWindows.<id>.<field>`, otherwise null. */
export function parseWindowPath(field) {
  const [, windowId, windowField] = field.match(WINDOW_PATH_PATTERN) ?? [];
  return windowId ? { windowId, windowField } : null;
}

/** Returns the schema of a correctable field or window path, otherwise undefined. */
export function getFieldSchema(field) {
  if (CORRECTABLE_FIELDS.includes(field)) return noticeSchema.entries[field];
  return noticeSchema.entries.applicationWindows.item.entries[parseWindowPath(field)?.windowField];
}

/** Returns the value of a field or window path, or null. */
export function getFieldValue(notice, field) {
  const path = parseWindowPath(field);
  if (!path) return notice[field] ?? null;
  return notice.applicationWindows.find(({ id }) => id === path.windowId)?.[path.windowField] ?? null;
}

/** Returns the field or window path of the date to which a time `field` belongs, otherwise undefined. */
export function getDateField(field) {
  const dateField = Object.keys(TIME_FIELDS).find((name) => TIME_FIELDS[name] === field.split('.').at(-1));
  return dateField && field.replace(/\w+$/, dateField);
}

/** Whether a correction of `field` is outdated when the source changes the deadline. */
export const dependsOnDeadline = (field) => DEADLINE_DEPENDENT_FIELDS.includes(field);

/** Returns the value of the uncorrected `notice` whose change outdates a correction of `field`, or null. */
export function getSourceValue(notice, field) {
  if (field === 'withdrawn' && notice.withdrawn) return field;
  if (dependsOnDeadline(field)) return notice.isPostponed ? POSTPONED_VALUE : getFieldValue(notice, 'applyEnd');
  const dateField = getDateField(field);
  if (!dateField) return getFieldValue(notice, field);
  return [getFieldValue(notice, dateField), getFieldValue(notice, field)].join(' ').trim() || null;
}

/** A postponement expires when the source changes the deadline, and a time when the source moves its uncorrected day. */
export function isCorrectionExpired({ field, sourceValue }, sourceNotice, corrections) {
  if (field === 'isPostponed') return getSourceValue(sourceNotice, field) !== sourceValue;
  const dateField = getDateField(field);
  if (!dateField || corrections.some((correction) => correction.field === dateField)) return false;
  const [previousDate] = sourceValue?.split(' ') ?? [];
  return isValidDate(previousDate) && previousDate !== getFieldValue(sourceNotice, dateField);
}
