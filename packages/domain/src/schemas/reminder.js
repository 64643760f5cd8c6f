import * as v from 'valibot';
import { LOCALES, REMINDER_OFFSETS, REMINDER_STATES } from '../enums.js';
import { REMINDER_CHANNELS } from '../reminders/index.js';
import { overrideTolerance } from './tolerance.js';
import { dateSchema, describeSchema, timeSchema, timestampSchema } from './values.js';

/** PostgreSQL cannot store NUL, and a lone surrogate would not survive the round trip. */
export const createInputTextSchema = (maxLength) =>
  v.pipe(
    v.string(),
    v.nonEmpty(),
    v.maxLength(maxLength),
    v.check((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'must not contain control characters'),
  );

const offsetSchema = v.picklist(REMINDER_OFFSETS);
const channelSchema = overrideTolerance(v.picklist(REMINDER_CHANNELS), v.string());

export const deadlineSnapshotSchema = v.object({
  windowId: v.string(),
  date: dateSchema,
  time: v.nullable(timeSchema),
  isWithdrawn: v.boolean(),
  noticeUpdatedAt: timestampSchema,
});

export const reminderRequestSchema = v.object({
  noticeId: describeSchema(createInputTextSchema(200), 'An id or an alias'),
  offsetDays: offsetSchema,
  windowId: describeSchema(
    v.nullish(createInputTextSchema(500)),
    'A window id or FINAL; by default the earliest deadline ahead',
  ),
});

export const reminderSchema = v.object({
  id: v.string(),
  installId: v.string(),
  noticeId: v.string(),
  offsetDays: offsetSchema,
  windowId: v.nullable(v.string()),
  deadlineDate: dateSchema,
  fireAt: timestampSchema,
  state: overrideTolerance(v.picklist(REMINDER_STATES), v.string()),
  channel: describeSchema(channelSchema, 'PUSH if the server delivers it, LOCAL if the device does'),
  isSelected: describeSchema(v.boolean(), 'False once the install has deleted it'),
  pushedDeadlines: describeSchema(v.array(dateSchema), 'The deadline dates for which it was pushed'),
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
