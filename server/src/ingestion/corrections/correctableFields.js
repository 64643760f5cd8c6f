import { noticeSchema } from '@munpae/domain';
import { UNMERGED_FIELDS } from '../merging/mergeRules.js';

/** The pseudo-field of a correction that hides its notice. */
export const HIDDEN_FIELD = 'hidden';
/** The source value of the deadline while the notice is postponed. */
export const POSTPONED_VALUE = 'postponed';
export const WINDOW_FIELDS = ['startDate', 'startTime', 'endDate', 'endTime'];

// These identify the preferred record, or follow from `sites` and from the revisions.
const DERIVED_FIELDS = [
  ...['source', 'sourceId'],
  ...['regionCode', 'address', 'lat', 'lng'],
  ...['isCorrected', 'correctedAt', 'dateChanges'],
];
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

/** Returns the value of the uncorrected `notice` whose change outdates a correction of `field`, or null. */
export function getSourceValue(notice, field) {
  const path = parseWindowPath(field);
  if (path) return notice.applicationWindows.find(({ id }) => id === path.windowId)?.[path.windowField] ?? null;
  // A record is often hidden because it has no deadline, so the operator must learn that it got one.
  if (field === 'applyEnd' || field === HIDDEN_FIELD)
    return notice.isPostponed ? POSTPONED_VALUE : (notice.applyEnd ?? null);
  return notice[field] ?? null;
}
