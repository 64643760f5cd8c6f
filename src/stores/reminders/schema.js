import { APPLICATION_KIND, deadlineSnapshotSchema } from '@munpae/domain';
import * as v from 'valibot';
import { serverReminderSchema } from '../../services/api/reminders.js';

export const schema = v.object({
  // By notification id: the reminders that are pending (SCHEDULED) or were delivered (SENT).
  // `localFireAt` is set while the system's scheduler holds the notification.
  deliveries: v.record(
    v.string(),
    v.object({
      noticeId: v.string(),
      kind: v.optional(v.string(), APPLICATION_KIND),
      offsetDays: v.number(),
      deadlineDate: v.string(),
      state: v.picklist(['SCHEDULED', 'SENT']),
      localFireAt: v.nullable(v.number()),
    }),
  ),
  // By notice id: the deadline that the user last saw or was told.
  knownDeadlines: v.record(v.string(), deadlineSnapshotSchema),
  // By reminder key: the server's last answer. `isUncertain` marks a later write that got no answer.
  serverReminders: v.record(v.string(), v.object({ ...serverReminderSchema.entries, isUncertain: v.boolean() })),
  // By reminder key, or `device`: the signature of the write that the server refused.
  refusals: v.record(v.string(), v.string()),
  // Null until the first upload. `device` is the last acknowledged body of PUT /devices.
  registration: v.nullable(
    v.object({
      installHash: v.string(),
      datasetId: v.nullable(v.string()),
      device: v.nullable(v.looseObject({ pushToken: v.nullable(v.string()) })),
      isUncertain: v.boolean(),
      isPushPossible: v.boolean(),
    }),
  ),
  // Set when the user deletes the server's data, until the next reminder is chosen.
  isUploadPaused: v.boolean(),
  // On Android, the system's uptime at the last reconciliation.
  uptimeMinutes: v.number(),
});

export const defaults = {
  deliveries: {},
  knownDeadlines: {},
  serverReminders: {},
  refusals: {},
  registration: null,
  isUploadPaused: false,
  uptimeMinutes: 0,
};

// Version 2 adds reminder kinds. The schema reads version 1 as it is, but version 1 apps must not read version 2.
export const migrations = [(data) => data];
