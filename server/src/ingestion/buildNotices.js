import { sql } from 'kysely';
import { iterateBatches } from './batches.js';
import { assignIds } from './grouping/assignIds.js';
import { groupRecords } from './grouping/groupRecords.js';
import { createMatchKey } from './grouping/matchKeys.js';
import { rankRecords } from './grouping/rankRecords.js';
import { isWithdrawn, mergeRecords } from './merging/mergeRecords.js';
import { iterateStoredRecords, loadRecords } from './sourceRecords.js';

const GROUP_BATCH_SIZE = 100;

const listPublishedNotices = (db) =>
  db
    .selectFrom('notices')
    .select([
      'id',
      sql`content -> 'aliases'`.as('aliases'),
      sql`content ->> 'mergedIntoId'`.as('mergedIntoId'),
      sql`concat(content ->> 'source', ':', content ->> 'sourceId')`.as('preferredAlias'),
    ])
    .orderBy('sequenceNumber')
    .execute();

const findPublishedContent = async (db, id) =>
  (await db.selectFrom('notices').select('content').where('id', '=', id).executeTakeFirst())?.content;

async function loadGroups(db, onSkip) {
  const matchKeys = [];
  for await (const { source, record, skipReason } of iterateStoredRecords(db)) {
    if (record) matchKeys.push(createMatchKey(record));
    else onSkip({ source, skipReason });
  }
  const publishedNotices = await listPublishedNotices(db);
  const noticeIdsByAlias = new Map(
    publishedNotices.flatMap(({ id, aliases, mergedIntoId }) => aliases.map((alias) => [alias, mergedIntoId ?? id])),
  );
  return assignIds(groupRecords(matchKeys, noticeIdsByAlias).map(rankRecords), publishedNotices);
}

// One group that cannot be merged would otherwise stop every later publication.
function mergeSafely(records) {
  try {
    return mergeRecords(records);
  } catch (error) {
    return { skipReason: 'MERGE_ERROR', error };
  }
}

async function* buildGroupNotices(db, { id, aliases, mergedIds }, records, onSkip) {
  const { content, skipReason, error } = mergeSafely(records);
  if (content) {
    yield { id, aliases, ...content };
  } else {
    onSkip({ source: records[0].source, skipReason, noticeId: id, error });
    const publishedContent = await findPublishedContent(db, id);
    if (publishedContent) yield { ...publishedContent, withdrawn: isWithdrawn(records) };
    return;
  }
  for (const mergedId of mergedIds) {
    yield { ...(await findPublishedContent(db, mergedId)), aliases: [mergedId], mergedIntoId: id };
  }
}

/**
 * Yields every Notice of the stored records, and calls `onSkip({ source, skipReason, noticeId?, error? })` for the rest.
 * Records are read twice, to group and then to merge, so that memory holds only their match keys and one batch.
 */
export async function* buildNotices(db, onSkip) {
  for await (const groups of iterateBatches(await loadGroups(db, onSkip), GROUP_BATCH_SIZE)) {
    const aliases = groups.flatMap(({ members }) => members.map(({ alias }) => alias));
    const recordsByAlias = await loadRecords(db, aliases);
    for (const group of groups) {
      const records = group.members.map((member) => ({ ...recordsByAlias.get(member.alias), ...member }));
      yield* buildGroupNotices(db, group, records, onSkip);
    }
  }
}
