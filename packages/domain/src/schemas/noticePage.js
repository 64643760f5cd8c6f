import * as v from 'valibot';
import { memoizeByArgument } from '../cache.js';
import { hashText } from '../hashing.js';
import { noticeSchema } from './notice.js';
import { describeSchema, timestampSchema } from './values.js';

/** Response header: the Korean date by which the server selected the notices. */
export const SERVER_DATE_HEADER = 'x-server-date';

/** Response header: the fingerprint of a Notice schema that every notice of the response is known to match. */
export const NOTICE_SCHEMA_HEADER = 'x-notice-schema';

function listStructure(schema) {
  const { type, entries = {}, wrapped, item, value, options = [], pipe = [], metadata } = schema;
  const children = [wrapped, item, value, ...Object.values(entries), ...pipe.slice(1), ...options].filter(Boolean);
  return type ? [type, metadata?.format, Object.keys(entries), children.map(listStructure)] : schema;
}

/** Returns a value that differs between schemas with other fields, types or enum members. */
export const getSchemaFingerprint = memoizeByArgument((schema) => String(hashText(listStructure(schema).join())));

export const servedNoticeSchema = describeSchema(
  v.object({
    ...noticeSchema.entries,
    isAbridged: describeSchema(
      v.nullish(v.boolean()),
      'A list omits `unitTypes`, `applicationMethods` and `attachments` once every stage is over.',
    ),
  }),
  v.getDescription(noticeSchema),
);

export const noticePageSchema = v.object({
  notices: v.array(servedNoticeSchema),
  nextPage: describeSchema(v.nullable(v.number()), 'The `page` to request next, or null on the last page.'),
  syncedAt: describeSchema(timestampSchema, "The first page's value is the next sync's `updatedAfter`."),
});
