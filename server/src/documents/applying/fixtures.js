import assert from 'node:assert/strict';
import { getAlias } from '../../ingestion/aliases.js';
import { createRecord } from '../../ingestion/fixtures.js';
import { createMatchKey } from '../../ingestion/grouping/matchKeys.js';
import { rankRecords } from '../../ingestion/grouping/rankRecords.js';
import { mergeRecords } from '../../ingestion/merging/mergeRecords.js';
import { listMemberRecords } from '../../ingestion/noticeGroups.js';
import { findNoticeDefect } from '../../ingestion/noticeValidation.js';
import { groupBy } from '../../ingestion/parsing/values.js';
import { getRevision } from '../revisions.js';
import { applyDocument } from './applyDocument.js';

export const createFile = (fileId) => ({
  kind: 'NOTICE',
  name: `공고문${fileId}.pdf`,
  url: `https://lh.example/files/${fileId}`,
});

/** Returns a record with a detail and one PDF, open from 2027-01-18 to 2027-01-20. */
export const createLhRecord = (overrides) =>
  createRecord('LH:1', { hasDetail: true, applyStart: '2027-01-18', attachments: [createFile(1)], ...overrides });

/** Returns a StoredDocument of `record`. Without `pages`, every fact is on page 7. */
export const createStoredDocument = (record, { facts = {}, rents = [], pages }) => ({
  alias: getAlias(record),
  fileUrl: record.attachments?.[0].url ?? '',
  revision: getRevision(record),
  extraction: { facts, rents, pages: pages ?? Object.fromEntries(Object.keys(facts).map((name) => [name, 7])) },
});

/** Merges `sourceRecords`, applies `documents`, and asserts that the result may be published. */
export function mergeWithDocuments(documents, ...sourceRecords) {
  const recordsByAlias = new Map(sourceRecords.map((record) => [getAlias(record), record]));
  const records = listMemberRecords(rankRecords(sourceRecords.map(createMatchKey)), recordsByAlias);
  const { content, fieldAliases } = mergeRecords(records);
  const notice = applyDocument(content, {
    records,
    fieldAliases,
    documentsByAlias: groupBy(documents, ({ alias }) => alias),
  });
  assert.equal(findNoticeDefect({ id: records[0].alias, aliases: [...recordsByAlias.keys()], ...notice }), null);
  return notice;
}

export const applyExtraction = (extraction, record) =>
  mergeWithDocuments([createStoredDocument(record, extraction)], record);
