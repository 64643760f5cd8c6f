import { abridgeNotice, areStagesOver, isAbridgeable, noticeSchema } from '@munpae/domain';
import * as v from 'valibot';

// No filter, sort order or page reads these, so they are kept only as serialised JSON, outside the heap.
const SERIALIZED_ONLY_FIELDS = new Set([
  'aliases',
  'applicationMethods',
  'attachments',
  'cautions',
  'dateChanges',
  'document',
  'eligibility',
  'leaseTerms',
  'originalUrl',
  'resultsUrl',
]);

const serializeNotice = (notice) => Buffer.from(JSON.stringify(notice));

/** Returns the searchable fields of `notice`, with its position, its validity and its JSON. */
export function createEntry({ sequenceNumber, notice }, today) {
  const searchedNotice = areStagesOver(notice, today) ? abridgeNotice(notice) : notice;
  return {
    ...Object.fromEntries(Object.entries(searchedNotice).filter(([field]) => !SERIALIZED_ONLY_FIELDS.has(field))),
    sequenceNumber,
    updatedAt: Date.parse(notice.updatedAt),
    isRevised: notice.updatedAt !== notice.publishedAt,
    // Another release of the worker may have published it.
    matchesSchema: v.is(noticeSchema, notice),
    isAbridgeable: isAbridgeable(notice),
    json: serializeNotice(notice),
    abridgedJson: null,
  };
}

/** Returns the JSON of an entry as lists hold it on `today`. */
export function getListJson(entry, today) {
  if (!entry.isAbridgeable || !areStagesOver(entry, today)) return entry.json;
  entry.abridgedJson ??= serializeNotice(abridgeNotice(JSON.parse(entry.json)));
  return entry.abridgedJson;
}
