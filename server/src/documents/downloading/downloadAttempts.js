import { MINUTE_MS } from '@munpae/domain';
import { sql } from 'kysely';
import { getRevision } from '../revisions.js';

const FIRST_RETRY_DELAY_MS = 15 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 8;
// Another download would give the same file.
const FINAL_ERROR_CODES = ['TOO_LARGE', 'TOO_MANY_PAGES', 'ENCRYPTED', 'SCANNED', 'CORRUPT', 'OUT_OF_MEMORY'];

const whereDownload = (query, { record, fileUrl }) =>
  query.where('alias', '=', record.alias).where('fileUrl', '=', fileUrl);

/**
 * Resolves to whether the download `{ record, fileUrl }` is due. If so, its next attempt is scheduled at once, so that
 * no other worker repeats it and a crash counts as a failure.
 */
export async function claimDownload({ db, clock }, download) {
  const now = new Date(clock.now());
  const values = {
    revision: JSON.stringify(getRevision(download.record)),
    attemptCount: 0,
    nextAttemptAt: now,
    errorCode: null,
  };
  await db
    .insertInto('documentDownloads')
    .values({ alias: download.record.alias, fileUrl: download.fileUrl, ...values })
    .onConflict((conflict) =>
      conflict
        .columns(['alias', 'fileUrl'])
        .doUpdateSet(values)
        .whereRef('documentDownloads.revision', '!=', 'excluded.revision'),
    )
    .execute();
  const { numUpdatedRows } = await whereDownload(db.updateTable('documentDownloads'), download)
    .where('nextAttemptAt', '<=', now)
    .set({
      errorCode: 'UNFINISHED',
      attemptCount: sql`attempt_count + 1`,
      nextAttemptAt: sql`CASE WHEN attempt_count + 1 < ${MAX_ATTEMPT_COUNT}
        THEN ${now}::timestamptz + ${FIRST_RETRY_DELAY_MS} * 2 ^ attempt_count * interval '1 ms' END`,
    })
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Records the outcome of a claimed download. `errorCode` is null after a success. */
export const finishDownload = (db, download, errorCode) =>
  whereDownload(db.updateTable('documentDownloads'), download)
    .set({ errorCode, ...((!errorCode || FINAL_ERROR_CODES.includes(errorCode)) && { nextAttemptAt: null }) })
    .execute();

/** Resolves to `{ alias, fileUrl, attemptCount, nextAttemptAt, errorCode }` for every download that has begun. */
export const listDownloads = (db) => db.selectFrom('documentDownloads').selectAll().execute();

/** Makes the failed downloads due again. */
export const resetFailedDownloads = (db) =>
  db.deleteFrom('documentDownloads').where('errorCode', 'is not', null).execute();
