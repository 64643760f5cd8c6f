import { isDeepStrictEqual } from 'node:util';
import { affectsReminders, applyNoticeChanges } from '../reminders/noticeChanges.js';
import { iterateBatches } from './batches.js';
import { resetFutureTimestamps } from './futureTimestamps.js';
import { findNoticeDefect } from './noticeValidation.js';

const NOTICE_BATCH_SIZE = 200;
const ALIAS_BATCH_SIZE = 2000;

/** Returns `{ previous, current }` for each notice that is new or differs from its stored content. */
async function findChanges(trx, notices, updatedAt) {
  const ids = notices.map(({ id }) => id);
  const rows = await trx.selectFrom('notices').select(['id', 'content', 'updatedAt']).where('id', 'in', ids).execute();
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return notices.flatMap((notice) => {
    const row = rowsById.get(notice.id);
    const publishedAt = row?.content.publishedAt ?? updatedAt;
    // The round trip drops undefined members, as storing does.
    const content = JSON.parse(JSON.stringify({ ...notice, publishedAt, updatedAt: undefined }));
    if (isDeepStrictEqual(content, row?.content)) return [];
    const previous = row && { ...row.content, updatedAt: row.updatedAt.toISOString() };
    return [{ previous, current: { ...content, updatedAt } }];
  });
}

function upsertNotices(trx, notices) {
  const rows = notices.map(({ updatedAt, ...content }) => ({
    id: content.id,
    content: JSON.stringify(content),
    applyEnd: content.applyEnd,
    updatedAt,
  }));
  return trx
    .insertInto('notices')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        content: ref('excluded.content'),
        applyEnd: ref('excluded.applyEnd'),
        updatedAt: ref('excluded.updatedAt'),
      })),
    )
    .execute();
}

async function upsertAliases(trx, noticeIdsByAlias) {
  for await (const entries of iterateBatches(noticeIdsByAlias, ALIAS_BATCH_SIZE)) {
    await trx
      .insertInto('noticeAliases')
      .values(entries.map(([alias, noticeId]) => ({ alias, noticeId })))
      .onConflict((conflict) =>
        conflict.column('alias').doUpdateSet(({ ref }) => ({ noticeId: ref('excluded.noticeId') })),
      )
      .execute();
  }
}

async function writeNotices(trx, notices, { now, updatedAt }) {
  const noticeIdsByAlias = new Map();
  const updates = [];
  let publishedCount = 0;

  for await (const batch of iterateBatches(notices, NOTICE_BATCH_SIZE)) {
    const changes = await findChanges(trx, batch, updatedAt);
    if (changes.length === 0) continue;
    const changedNotices = changes.map(({ current }) => current);
    await upsertNotices(trx, changedNotices);
    for (const { id, aliases, mergedIntoId } of changedNotices) {
      for (const alias of mergedIntoId ? [id] : [id, ...aliases]) noticeIdsByAlias.set(alias, mergedIntoId ?? id);
    }
    // A parser fix can change every notice, so only the pairs that reminders need stay in memory.
    updates.push(...changes.filter((change) => change.previous && affectsReminders(change)));
    publishedCount += changes.length;
  }
  if (publishedCount === 0) return 0;

  await upsertAliases(trx, noticeIdsByAlias);
  await applyNoticeChanges(trx, updates, now);
  await trx.updateTable('dataset').set({ syncedAt: updatedAt }).execute();
  return publishedCount;
}

/**
 * Returns the result of `callback(trx, writeNotices)`, run in a transaction that excludes other publications.
 * `writeNotices(notices)` stores the new and changed ones among an asynchronous iterable of valid Notices,
 * updates the reminders that they affect, and returns their count. It sets `updatedAt` and `publishedAt` itself.
 */
export function runPublication({ db, clock, logger }, callback) {
  return db.transaction().execute(async (trx) => {
    // The row lock serialises publications, so `updatedAt` increases in commit order even if the clock steps back.
    const dataset = await trx
      .selectFrom('dataset')
      .select(['syncedAt', 'lastIngestAt'])
      .forUpdate()
      .executeTakeFirstOrThrow();
    const now = clock.now();
    const lastUpdatedAt = await resetFutureTimestamps(trx, dataset, { now, logger });
    const updatedAt = new Date(Math.max(now, lastUpdatedAt + 1)).toISOString();
    return callback(trx, (notices) => writeNotices(trx, notices, { now, updatedAt }));
  });
}

async function* iterateValidatedNotices(notices) {
  for await (const notice of notices) {
    const defect = findNoticeDefect(notice);
    if (defect) throw new Error(`Notice ${notice.id} is invalid: ${defect.detail}`);
    yield notice;
  }
}

/** Publishes finished Notices, and returns the number written. Rejects, writing nothing, if one is invalid. */
export const publishNotices = (dependencies, notices) =>
  runPublication(dependencies, (_trx, write) => write(iterateValidatedNotices(notices)));
