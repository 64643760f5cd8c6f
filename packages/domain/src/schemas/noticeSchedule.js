import * as v from 'valibot';
import { WINDOW_CHANGE_FIELDS } from '../scheduleChanges.js';
import { FOLLOW_UP_FIELDS } from '../timeline.js';
import {
  applicantGroupsSchema,
  closingTimeSchema,
  dateSchema,
  describeSchema,
  textSchema,
  timeSchema,
  webUrlSchema,
} from './values.js';

const applicationWindowSchema = v.strictObject({
  id: describeSchema(textSchema, 'Survives a date change.'),
  label: textSchema,
  applicantGroups: applicantGroupsSchema,
  startDate: v.nullish(dateSchema),
  startTime: v.nullish(timeSchema),
  endDate: dateSchema,
  endTime: v.nullish(closingTimeSchema),
  isRestricted: describeSchema(v.nullish(v.boolean()), 'Few applicants may use it, so it is never a default.'),
});

const DATE_ENTRIES = {
  applyStart: v.nullish(dateSchema),
  applyEnd: dateSchema,
  applyEndTime: v.nullish(closingTimeSchema),
  ...v.entriesFromList(FOLLOW_UP_FIELDS, v.nullish(dateSchema)),
  documentEndTime: v.nullish(closingTimeSchema),
};

const dateChangeSchema = v.strictObject({
  field: v.picklist([...Object.keys(DATE_ENTRIES), ...Object.keys(WINDOW_CHANGE_FIELDS)]),
  label: describeSchema(v.nullish(textSchema), 'Label of the application window.'),
  previous: textSchema,
  current: textSchema,
});

/** The Notice fields that say when things happen. */
export const NOTICE_SCHEDULE_ENTRIES = {
  postedAt: dateSchema,
  ...DATE_ENTRIES,
  applicationWindows: v.array(applicationWindowSchema),
  isPostponed: describeSchema(
    v.nullish(v.boolean()),
    'The application is postponed to a date that is not yet announced. The dates are the superseded ones.',
  ),
  resultsUrl: describeSchema(v.nullish(webUrlSchema), 'Where the shortlist and the winners are published.'),
  dateChanges: v.nullish(v.array(dateChangeSchema)),
};

/** The result of `createScheduleSnapshot`. */
export const scheduleSnapshotSchema = v.object({
  ...v.entriesFromList(['id', 'source', 'sourceId', 'correctedAt', 'correctionReason'], v.optional(textSchema)),
  ...v.entriesFromList(['withdrawn', 'isHidden', 'isPostponed', 'isCorrected'], v.optional(v.boolean())),
  ...DATE_ENTRIES,
  applicationWindows: v.array(
    v.object({
      ...v.pick(applicationWindowSchema, ['id', 'startDate', 'endDate', 'endTime', 'isRestricted']).entries,
      label: v.optional(textSchema),
    }),
  ),
});
