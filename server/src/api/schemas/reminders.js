import { isValidTime, LOCALES, REMINDER_CHANNELS, REMINDER_OFFSETS, REMINDER_STATES } from '@munpae/domain';
import { z } from 'zod';
import { timestampSchema } from './common.js';

// PostgreSQL cannot store NUL, and a lone surrogate would not survive the round trip.
const createTextSchema = (maxLength) =>
  z
    .string()
    .min(1)
    .max(maxLength)
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'must not contain control characters');

const offsetSchema = z.literal(REMINDER_OFFSETS);

const deviceSettingsSchema = z.object({
  pushToken: createTextSchema(4096).nullable(),
  notificationsEnabled: z.boolean(),
  reminderTime: z.string().refine(isValidTime, 'must be HH:mm').describe('HH:mm in Korea time'),
  defaultOffsets: z.array(offsetSchema).max(REMINDER_OFFSETS.length),
  locale: z.enum(LOCALES),
});

const deadlineSnapshotSchema = z.object({
  windowId: z.string(),
  date: z.iso.date(),
  time: z.string().nullable(),
  isWithdrawn: z.boolean(),
  noticeUpdatedAt: timestampSchema,
});

const reminderSchema = z.object({
  id: z.string(),
  installId: z.string(),
  noticeId: z.string(),
  offsetDays: offsetSchema,
  windowId: z.string().nullable(),
  deadlineDate: z.iso.date(),
  fireAt: timestampSchema,
  state: z.enum(REMINDER_STATES),
  channel: z.enum(REMINDER_CHANNELS).describe('PUSH if the server delivers it, LOCAL if the device does'),
  isSelected: z.boolean().describe('False once the install has deleted it'),
  pushedDeadlines: z.array(z.iso.date()).describe('The deadline dates for which it was pushed'),
  noticeUpdatedAt: timestampSchema.describe('The version of the notice that it reflects'),
  notifiedDeadline: z.iso.date().nullable().describe('The deadline in the last pushed change notification'),
  notifiedSnapshot: deadlineSnapshotSchema.nullable().describe('Everything that this notification announced'),
  isChangePending: z.boolean().describe('Whether a change notification is waiting to be pushed'),
});

const deviceParamsSchema = z.object({ installId: z.guid().toLowerCase() });
const emptyResponseSchema = z.null().describe('No content');

export const putDeviceSchema = {
  summary: "Store an install's settings and apply them to its reminders; omitted fields keep their values",
  params: deviceParamsSchema,
  body: deviceSettingsSchema.partial(),
  response: {
    200: deviceSettingsSchema.extend({
      installId: z.string(),
      channel: z.enum(REMINDER_CHANNELS),
      reminders: z.array(reminderSchema),
    }),
  },
};

export const deleteDeviceSchema = {
  summary: 'Delete everything stored for an install',
  params: deviceParamsSchema,
  response: { 204: emptyResponseSchema },
};

export const putReminderSchema = {
  summary: 'Create or update a reminder, idempotently',
  body: z.object({
    noticeId: createTextSchema(200).describe('An id or an alias'),
    offsetDays: offsetSchema,
    windowId: createTextSchema(500).nullish().describe('A window id or FINAL; by default the earliest deadline ahead'),
  }),
  response: { 200: reminderSchema },
};

export const listRemindersSchema = {
  summary: "List the install's reminders in every state",
  response: { 200: z.object({ reminders: z.array(reminderSchema) }) },
};

export const deleteReminderSchema = {
  summary: 'Cancel a reminder, idempotently',
  params: z.object({ id: createTextSchema(220) }),
  response: { 204: emptyResponseSchema },
};
