import { iterateBatches } from './batches.js';
import { mergeRecords } from './merging/mergeRecords.js';
import { findCancellation } from './merging/mergeRules.js';
import { findPublishedContent, listMemberRecords, loadGroups } from './noticeGroups.js';
import { findNoticeDefect } from './noticeValidation.js';
import { loadRecords } from './sourceRecords.js';

const GROUP_BATCH_SIZE = 100;

// One group that cannot be merged would otherwise stop every later publication.
function buildNotice({ id, aliases }, records) {
  try {
    const notice = { id, aliases, ...mergeRecords(records).content };
    return { notice, defect: findNoticeDefect(notice) };
  } catch (error) {
    return { defect: { code: 'MERGE_ERROR', detail: error.message, error } };
  }
}

async function* buildGroupNotices(db, group, records, onSkip) {
  const { id, mergedIds } = group;
  const { notice, defect } = buildNotice(group, records);
  if (defect) {
    onSkip({ source: records[0].source, skipReason: defect.code, noticeId: id, error: defect.error });
    const publishedContent = await findPublishedContent(db, id);
    if (publishedContent) yield { ...publishedContent, withdrawn: Boolean(findCancellation(records)) };
    return;
  }
  yield notice;
  for (const mergedId of mergedIds) {
    yield { ...(await findPublishedContent(db, mergedId)), aliases: [mergedId], mergedIntoId: id };
  }
}

/**
 * Yields every Notice of the stored records, and calls `onSkip({ source, skipReason, noticeId?, error? })` for the rest.
 * Records are read twice, to group and then to merge, so that memory holds only their match keys and one batch.
 */
export async function* buildNotices(db, onSkip) {
  const { groups: allGroups, unparsedRecords } = await loadGroups(db);
  unparsedRecords.forEach(onSkip);
  for await (const groups of iterateBatches(allGroups, GROUP_BATCH_SIZE)) {
    const aliases = groups.flatMap(({ members }) => members.map(({ alias }) => alias));
    const recordsByAlias = await loadRecords(db, aliases);
    for (const group of groups) {
      yield* buildGroupNotices(db, group, listMemberRecords(group.members, recordsByAlias), onSkip);
    }
  }
}
