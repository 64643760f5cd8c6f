import * as v from 'valibot';
import { LOCALES, REMINDER_OFFSETS, REMINDER_STATES } from '../enums.js';
import { APPLICATION_KIND, REMINDER_CHANNELS, REMINDER_KINDS } from '../reminders/index.js';
import { scheduleSnapshotSchema } from './noticeSchedule.js';
import { overrideTolerance } from './tolerance.js';
import { closingTimeSchema, dateSchema, describeSchema, timeSchema, timestampSchema } from './values.js';

/** PostgreSQL cannot store NUL, and a lone surrogate would not survive the round trip. */
export const createInputTextSchema = (maxLength) =>
  v.pipe(
    v.string(),
    v.nonEmpty(),
    v.maxLength(maxLength),
    v.check((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'must not contain control characters'),
  );

const offsetSchema = v.picklist(REMINDER_OFFSETS);
const kindSchema = overrideTolerance(v.picklist(REMINDER_KINDS), v.optional(v.string(), APPLICATION_KIND));
const channelSchema = overrideTolerance(v.picklist(REMINDER_CHANNELS), v.string());

export const deadlineSnapshotSchema = v.object({
  windowId: v.string(),
  date: dateSchema,
  time: v.nullable(closingTimeSchema),
  isWithdrawn: v.boolean(),
  noticeUpdatedAt: timestampSchema,
  choice: v.optional(v.object({ kinds: v.array(kindSchema), windowId: v.nullable(v.string()) })),
  schedule: v.optional(scheduleSnapshotSchema),
});

export const reminderRequestSchema = v.object({
  noticeId: describeSchema(createInputTextSchema(200), 'An id or an alias'),
  kind: describeSchema(v.optional(kindSchema), 'The deadline to count down to; APPLICATION by default'),
  offsetDays: offsetSchema,
  windowId: describeSchema(
    v.nullish(createInputTextSchema(500)),
    'A window id or FINAL. Without one, the reminder follows whichever deadline is next',
  ),
  originAlias: describeSchema(
    v.optional(createInputTextSchema(200)),
    'The record that the user chose, which the reminder follows if the notice splits; by default the preferred one',
  ),
  allowInactive: describeSchema(
    v.optional(v.boolean()),
    'Stores the reminder even if it cannot be scheduled now, so that it follows later changes of the notice',
  ),
  deliveredDeadline: describeSchema(v.optional(dateSchema), 'The deadline date for which the device has delivered it'),
});

export const reminderSchema = v.object({
  id: v.string(),
  installId: v.string(),
  noticeId: v.string(),
  kind: kindSchema,
  offsetDays: offsetSchema,
  windowId: describeSchema(v.nullable(v.string()), 'As requested'),
  deadlineDate: describeSchema(v.nullable(dateSchema), 'Null while the notice has no date for this kind'),
  fireAt: v.nullable(timestampSchema),
  state: overrideTolerance(v.picklist(REMINDER_STATES), v.string()),
  channel: describeSchema(channelSchema, 'PUSH if the server delivers it, LOCAL if the device does'),
  isTokenUnverified: describeSchema(
    v.optional(v.boolean()),
    'The token was rejected before and has had no push since, so the device should deliver it too',
  ),
  isSelected: describeSchema(v.boolean(), 'False once the install has deleted it'),
  pushedDeadlines: describeSchema(
    v.array(dateSchema),
    'The deadline dates for which it was pushed, or reported as delivered',
  ),
  noticeUpdatedAt: describeSchema(v.nullable(timestampSchema), 'The version of the notice that it reflects'),
  notifiedDeadline: describeSchema(v.nullable(dateSchema), 'The deadline in the last pushed change notification'),
  notifiedSnapshot: describeSchema(v.nullable(deadlineSnapshotSchema), 'Everything that this notification announced'),
  isChangePending: describeSchema(v.boolean(), 'Whether a change notification is waiting to be pushed'),
});

export const deviceSettingsSchema = v.object({
  pushToken: v.nullable(createInputTextSchema(4096)),
  notificationsEnabled: v.boolean(),
  reminderTime: describeSchema(timeSchema, 'In Korea time'),
  defaultOffsets: v.pipe(v.array(offsetSchema), v.maxLength(REMINDER_OFFSETS.length)),
  locale: v.picklist(LOCALES),
});

export const deviceSchema = v.object({
  ...deviceSettingsSchema.entries,
  installId: v.string(),
  channel: channelSchema,
  reminders: v.array(reminderSchema),
});
