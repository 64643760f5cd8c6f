import { sql } from 'kysely';
import { listRecordLinks } from './corrections/correctionStore.js';
import { assignIds } from './grouping/assignIds.js';
import { groupRecords } from './grouping/groupRecords.js';
import { createMatchKey } from './grouping/matchKeys.js';
import { rankRecords } from './grouping/rankRecords.js';
import { groupBy } from './parsing/values.js';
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

/** Gives each group `uncertainLinks`: `{ isEarlier, revisionKind, otherId, otherApplyEnd, caution? }` per key pair. */
function addUncertainLinks(groups, keyPairs) {
  const idsByAlias = new Map(groups.flatMap(({ id, members }) => members.map(({ alias }) => [alias, id])));
  const createLink = (key, other, later) => ({
    id: idsByAlias.get(key.alias),
    isEarlier: key !== later,
    revisionKind: later.revisionKind,
    otherId: idsByAlias.get(other.alias),
    otherApplyEnd: other.applyEnd,
    caution: other.changePost?.caution,
  });
  const linksById = groupBy(
    keyPairs.flatMap(({ earlier, later }) => [createLink(earlier, later, later), createLink(later, earlier, later)]),
    ({ id }) => id,
  );
  return groups.map((group) => ({ ...group, uncertainLinks: linksById.get(group.id) ?? [] }));
}

/**
 * Groups all stored records.
 *
 * @param regroupedAliases their notices are grouped as if they had never been published
 * @returns `groups`, as `assignIds` gives them and with their `uncertainLinks`; `unparsedRecords`, the other results of
 *   `iterateStoredRecords`; and `orphanIds`, the published notices that have no parsed record left
 */
export async function loadGroups(db, regroupedAliases = []) {
  const matchKeys = [];
  const unparsedRecords = [];
  for await (const { record, ...result } of iterateStoredRecords(db)) {
    if (record) matchKeys.push(createMatchKey(record));
    else unparsedRecords.push(result);
  }
  const publishedNotices = await listPublishedNotices(db);
  const noticeIdsByAlias = new Map(
    publishedNotices
      .filter(({ aliases }) => !regroupedAliases.some((alias) => aliases.includes(alias)))
      .flatMap(({ id, aliases, mergedIntoId }) => aliases.map((alias) => [alias, mergedIntoId ?? id])),
  );
  const { groups: keyLists, uncertainLinks } = groupRecords(matchKeys, noticeIdsByAlias, await listRecordLinks(db));
  const groups = addUncertainLinks(assignIds(keyLists.map(rankRecords), publishedNotices), uncertainLinks);
  const groupedAliases = new Set(groups.flatMap(({ aliases }) => aliases));
  const orphans = publishedNotices.filter(({ id, mergedIntoId }) => !mergedIntoId && !groupedAliases.has(id));
  return { groups, unparsedRecords, orphanIds: orphans.map(({ id }) => id) };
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
