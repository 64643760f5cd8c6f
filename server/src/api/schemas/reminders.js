import {
  createInputTextSchema,
  deviceSchema,
  deviceSettingsSchema,
  reminderRequestSchema,
  reminderSchema,
} from '@munpae/domain';
import * as v from 'valibot';

const deviceParamsSchema = v.object({ installId: v.pipe(v.string(), v.uuid('must be a UUID'), v.toLowerCase()) });

export const putDeviceSchema = {
  summary: "Store an install's settings and apply them to its reminders; omitted fields keep their values",
  params: deviceParamsSchema,
  body: v.partial(deviceSettingsSchema),
  response: { 200: deviceSchema },
};

export const deleteDeviceSchema = {
  summary: 'Delete everything stored for an install',
  params: deviceParamsSchema,
  response: { 204: v.null() },
};

export const putReminderSchema = {
  summary: 'Create or update a reminder, idempotently',
  body: reminderRequestSchema,
  response: { 200: reminderSchema },
};

export const listRemindersSchema = {
  summary: "List the install's reminders in every state",
  response: { 200: v.object({ reminders: v.array(reminderSchema) }) },
};

export const deleteReminderSchema = {
  summary: 'Cancel a reminder, idempotently',
  params: v.object({ id: createInputTextSchema(240) }),
  response: { 204: v.null() },
};
