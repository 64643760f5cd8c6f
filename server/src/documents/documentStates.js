import { addDays, hasDeadlinePassed, toKoreaDate } from '@munpae/domain';
import { sql } from 'kysely';
import { loadFindings } from '../ingestion/findings.js';
import { loadNoticeRecords } from '../ingestion/noticeGroups.js';
import { SOURCE_NAMES } from '../ingestion/sources/definitions.js';
import { loadRecords } from '../ingestion/sourceRecords.js';
import { loadDocuments } from './documentStore.js';
import { getDocumentState } from './revisions.js';

// A record without a deadline counts as unclosed for this long, because its document may give one.
const MAX_UNDATED_AGE_DAYS = 60;

/** Resolves to the result of `getDocumentState` for a notice's ranked `records`, with all its `storedDocuments`. */
export async function loadDocumentState(db, { notice, records }) {
  const aliases = records.map(({ alias }) => alias);
  const documentsByAlias = await loadDocuments(db, aliases);
  return {
    notice,
    ...getDocumentState(records, documentsByAlias),
    storedDocuments: [...documentsByAlias.values()].flat(),
  };
}

async function* iteratePublishedNotices({ db, clock }, sources) {
  const rows = await db
    .selectFrom('notices')
    .select('content')
    .where('applyEnd', '>=', toKoreaDate(clock.now()))
    .where(sql`content ->> 'source' = ANY(${sources})`)
    .orderBy('applyEnd')
    .orderBy('id')
    .execute();
  for (const { content: notice } of rows) {
    const hasClosed = hasDeadlinePassed({ date: notice.applyEnd, time: notice.applyEndTime }, clock.now());
    if (!hasClosed && !notice.withdrawn && !notice.mergedIntoId)
      yield { notice, records: await loadNoticeRecords(db, notice.id) };
  }
}

async function* iterateUndatedNotices({ db, clock }, sources) {
  const ids = (await loadFindings(db))
    .filter(({ code, noticeId }) => code === 'NO_DEADLINE' && sources.includes(noticeId.split(':')[0]))
    .map(({ noticeId }) => noticeId);
  if (ids.length === 0) return;
  const firstPostingDate = addDays(toKoreaDate(clock.now()), -MAX_UNDATED_AGE_DAYS);
  for (const [alias, record] of await loadRecords(db, ids)) {
    if (record.postedAt >= firstPostingDate)
      yield { notice: { ...record, id: alias }, records: [{ ...record, alias }] };
  }
}

/**
 * Resolves to the result of `loadDocumentState` for each unclosed notice whose preferred record is from one of
 * `sources`, in order of deadline.
 */
export async function listUnclosedNotices(dependencies, sources = SOURCE_NAMES) {
  const states = [];
  for (const iterateNotices of [iteratePublishedNotices, iterateUndatedNotices]) {
    for await (const result of iterateNotices(dependencies, sources)) {
      const isListed = states.some(({ notice }) => notice.id === result.notice.id);
      if (result.records.length > 0 && !isListed) states.push(await loadDocumentState(dependencies.db, result));
    }
  }
  return states;
}
