import * as v from 'valibot';
import { dateSchema, describeSchema, textSchema, timestampSchema, webUrlSchema } from './values.js';

const createSourceMapSchema = (valueSchema, description) =>
  describeSchema(v.record(v.string(), valueSchema), description);

export const metaSchema = v.object({
  lastIngestAt: describeSchema(v.nullable(timestampSchema), 'The last run in which at least one source succeeded.'),
  sourceErrors: createSourceMapSchema(textSchema, 'Sources whose latest run failed.'),
  sourceUpdatedAt: createSourceMapSchema(timestampSchema, 'Last success per source.'),
  isPushAvailable: v.boolean(),
  datasetId: describeSchema(textSchema, 'When it changes, sync from the start and upload the reminders again.'),
  rulesVersion: describeSchema(v.nullable(textSchema), 'When it changes, fetch `/eligibility-rules` again.'),
  reportEmail: describeSchema(v.nullish(v.pipe(v.string(), v.email())), 'Receives reports of wrong information.'),
  publicWebUrl: describeSchema(v.nullish(webUrlSchema), 'Origin of the web app, for shared links.'),
});

export const ruleSetsSchema = v.array(v.looseObject({ effectiveFrom: dateSchema }));
