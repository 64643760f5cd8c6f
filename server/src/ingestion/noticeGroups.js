import { sql } from 'kysely';
import { assignIds } from './grouping/assignIds.js';
import { groupRecords } from './grouping/groupRecords.js';
import { createMatchKey } from './grouping/matchKeys.js';
import { rankRecords } from './grouping/rankRecords.js';
import { iterateStoredRecords, loadRecords } from './sourceRecords.js';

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

/** Returns the stored Notice without `updatedAt`, or undefined. */
export const findPublishedContent = async (db, id) =>
  (await db.selectFrom('notices').select('content').where('id', '=', id).executeTakeFirst())?.content;

/**
 * Groups all stored records. Returns `groups`, as `assignIds` gives them, and `{ alias, source, skipReason }` for each
 * of the `unparsedRecords`.
 */
export async function loadGroups(db) {
  const matchKeys = [];
  const unparsedRecords = [];
  for await (const { record, ...result } of iterateStoredRecords(db)) {
    if (record) matchKeys.push(createMatchKey(record));
    else unparsedRecords.push(result);
  }
  const publishedNotices = await listPublishedNotices(db);
  const noticeIdsByAlias = new Map(
    publishedNotices.flatMap(({ id, aliases, mergedIntoId }) => aliases.map((alias) => [alias, mergedIntoId ?? id])),
  );
  const groups = assignIds(groupRecords(matchKeys, noticeIdsByAlias).map(rankRecords), publishedNotices);
  return { groups, unparsedRecords };
}

/** Returns the record of each of `members`, the result of `rankRecords`, with that member's flags. */
export const listMemberRecords = (members, recordsByAlias) =>
  members.map((member) => ({ ...recordsByAlias.get(member.alias), ...member }));

/** Returns the ranked records of a published notice, or none if `noticeId` is unknown. */
export async function loadNoticeRecords(db, noticeId) {
  const content = await findPublishedContent(db, noticeId);
  if (!content) return [];
  const recordsByAlias = await loadRecords(db, content.aliases);
  const parsedRecords = [...recordsByAlias.values()].filter(({ sourceId }) => sourceId);
  return listMemberRecords(rankRecords(parsedRecords.map(createMatchKey)), recordsByAlias);
}
