import { createHash } from 'node:crypto';
import { groupBy } from '../ingestion/parsing/values.js';
import { getRevision } from './revisions.js';

/**
 * @typedef {object} StoredDocument
 * @property {string} alias The source record that it belongs to
 * @property {string} fileUrl Empty if that record lists no PDF
 * @property {string} fileHash
 * @property {object} revision The result of `getRevision` when it was stored
 * @property {import('./reading/readDocument.js').Extraction} extraction
 */

export const hashFile = (bytes) => createHash('sha256').update(bytes).digest('base64');

/** @returns {Promise<Map<string, StoredDocument[]>>} The documents of those `aliases` that have any, outdated ones too. */
export async function loadDocuments(db, aliases) {
  const documents = await db
    .selectFrom('noticeDocuments')
    .selectAll()
    .where(({ eb, fn, val }) => eb('alias', '=', fn('any', [val(aliases)])))
    .orderBy('fileUrl')
    .execute();
  return groupBy(documents, ({ alias }) => alias);
}

/** Stores what was read from a file of `record`, in place of any earlier reading of the same `fileUrl`. */
export function saveDocument({ db, clock }, { record, fileUrl, fileHash, extraction }) {
  const values = {
    fileHash,
    revision: JSON.stringify(getRevision(record)),
    extraction: JSON.stringify(extraction),
    storedAt: new Date(clock.now()),
  };
  return db
    .insertInto('noticeDocuments')
    .values({ alias: record.alias, fileUrl, ...values })
    .onConflict((conflict) => conflict.columns(['alias', 'fileUrl']).doUpdateSet(values))
    .execute();
}

/** Resolves to the deleted documents. */
export const deleteDocuments = (db, aliases) =>
  db.deleteFrom('noticeDocuments').where('alias', 'in', aliases).returningAll().execute();
