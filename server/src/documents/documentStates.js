import { hasDeadlinePassed, toKoreaDate } from '@munpae/domain';
import { sql } from 'kysely';
import { loadNoticeRecords } from '../ingestion/noticeGroups.js';
import { loadDocuments } from './documentStore.js';
import { getDocumentState } from './revisions.js';

/** Resolves to the result of `getDocumentState` for a notice's ranked `records`, with all its `storedDocuments`. */
export async function loadDocumentState(db, records) {
  const documentsByAlias = await loadDocuments(
    db,
    records.map(({ alias }) => alias),
  );
  return { ...getDocumentState(records, documentsByAlias), storedDocuments: [...documentsByAlias.values()].flat() };
}

/**
 * Resolves to `{ notice, ...state }` for each unclosed notice, the one that closes first at the top.
 *
 * @param {string[]} [sources] keeps only the notices whose preferred record is from one of these
 */
export async function listUnclosedNotices({ db, clock }, sources) {
  const rows = await db
    .selectFrom('notices')
    .select('content')
    .where('applyEnd', '>=', toKoreaDate(clock.now()))
    .$if(Boolean(sources), (query) => query.where(sql`content ->> 'source' = ANY(${sources})`))
    .orderBy('applyEnd')
    .orderBy('id')
    .execute();
  const results = [];
  for (const { content: notice } of rows) {
    const hasClosed = hasDeadlinePassed({ date: notice.applyEnd, time: notice.applyEndTime }, clock.now());
    const records = hasClosed || notice.withdrawn || notice.mergedIntoId ? [] : await loadNoticeRecords(db, notice.id);
    if (records.length > 0) results.push({ notice, ...(await loadDocumentState(db, records)) });
  }
  return results;
}
