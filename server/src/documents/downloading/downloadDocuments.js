import { groupBy } from '../../ingestion/parsing/values.js';
import { publishStoredRecords } from '../../ingestion/publishStoredRecords.js';
import { getSourceDefinition, listEnabledSources } from '../../ingestion/sources/definitions.js';
import { DocumentError } from '../documentError.js';
import { listUnclosedNotices } from '../documentStates.js';
import { hashFile, saveDocument } from '../documentStore.js';
import { extractDocument } from '../extractDocument.js';
import { claimDownload, finishDownload } from './downloadAttempts.js';
import { createFileClient } from './fileClient.js';

/** Returns the enabled sources that permit downloads. `config` is `config.ingestion`. */
export const listDownloadSources = (config) =>
  listEnabledSources(config).filter((source) => getSourceDefinition(source).documentOrigins);

async function listMissingFiles(dependencies) {
  const sources = listDownloadSources(dependencies.config.ingestion);
  return (await listUnclosedNotices(dependencies, sources))
    .filter(({ record }) => sources.includes(record.source))
    .flatMap(({ notice, record, missingFiles }) =>
      missingFiles.map(({ url }) => ({ noticeId: notice.id, record, fileUrl: url })),
    );
}

/** Stores the one file of `downloads` for each of their records. Resolves to the code of its refusal, or null. */
async function storeFile({ db, clock, logger, signal, limits }, downloadFile, downloads) {
  const [{ noticeId, record, fileUrl }] = downloads;
  try {
    const bytes = await downloadFile(record.source, fileUrl);
    const fields = { fileHash: hashFile(bytes), extraction: await extractDocument(bytes, { signal, limits }) };
    for (const download of downloads) await saveDocument({ db, clock }, { ...download, ...fields });
    logger.info({ noticeId }, 'Document stored');
    return null;
  } catch (error) {
    signal?.throwIfAborted();
    if (error instanceof DocumentError) {
      logger.warn({ noticeId, code: error.code, reason: error.message }, 'Document refused');
      return error.code;
    }
    logger.error({ noticeId, err: error }, 'Document not stored');
    return 'INTERNAL';
  }
}

/**
 * Downloads and reads, one at a time, the due files that unclosed notices lack, then publishes those notices.
 * Resolves to `{ noticeId, errorCode }` for each attempt.
 *
 * @param dependencies `{ db, config, clock, logger, signal?, limits? }`
 */
export async function downloadDocuments(dependencies) {
  const { db, config, signal, limits } = dependencies;
  const downloadFile = createFileClient({ config: config.ingestion, signal, limits });
  const results = [];
  // The provinces of one HUG round are notices that share a file.
  for (const downloads of groupBy(await listMissingFiles(dependencies), ({ fileUrl }) => fileUrl).values()) {
    signal?.throwIfAborted();
    const dueDownloads = [];
    for (const download of downloads) if (await claimDownload(dependencies, download)) dueDownloads.push(download);
    if (dueDownloads.length === 0) continue;
    const errorCode = await storeFile(dependencies, downloadFile, dueDownloads);
    for (const download of dueDownloads) await finishDownload(db, download, errorCode);
    results.push(...dueDownloads.map(({ noticeId }) => ({ noticeId, errorCode })));
  }
  if (results.some(({ errorCode }) => !errorCode)) await publishStoredRecords(dependencies);
  return results;
}
