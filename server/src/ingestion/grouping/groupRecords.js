import { compareStrings } from '@munpae/domain';
import { compareAliases } from '../aliases.js';
import { hasCommonSource, linkByBlock, linkByTitle } from './duplicateLinks.js';
import { listBuckets } from './matchKeys.js';
import { createPartition } from './partition.js';
import { linkRevisions } from './revisionLinks.js';

// Two records that link to the same alias are joined even if no record has that alias.
function linkByIdentifier(partition, keys) {
  const keysByAlias = new Map(keys.map((key) => [key.alias, key]));
  function linkAlias(key, alias) {
    if (keysByAlias.has(alias)) partition.joinGroups(keysByAlias.get(alias), key);
    else keysByAlias.set(alias, key);
  }
  // The agency's identifier comes first, so that a portal's link to a previous revision cannot join a reissue.
  for (const key of keys) if (key.revisionAlias) linkAlias(key, key.revisionAlias);
  for (const key of keys) for (const alias of key.linkedAliases) linkAlias(key, alias);
}

// Sources edit titles and deadlines at different times. Without this, each edit would split a notice for a while.
function keepPublishedLinks(partition, keys, noticeIdsByAlias) {
  const { getGroup, joinGroups } = partition;
  for (const bucket of listBuckets(keys, (key) => [noticeIdsByAlias.get(key.alias)])) {
    bucket.sort((first, second) => compareAliases(first.alias, second.alias));
    bucket.forEach((later, index) => {
      const isAgencyCorrection = later.alias === later.revisionAlias && later.revisionKind !== 'ORIGINAL';
      for (const earlier of bucket.slice(0, index)) {
        const isRevision = isAgencyCorrection && earlier.source === later.source;
        if (isRevision || !hasCommonSource(getGroup(earlier), getGroup(later))) joinGroups(earlier, later);
      }
    });
  }
}

/**
 * Returns the match keys as one list per notice, whatever their order. Stronger evidence is applied first.
 * `noticeIdsByAlias` says which records are published together now.
 */
export function groupRecords(matchKeys, noticeIdsByAlias) {
  const keys = matchKeys.toSorted((first, second) => compareStrings(first.alias, second.alias));
  const partition = createPartition(keys);
  linkByIdentifier(partition, keys);
  linkRevisions(partition, keys);
  linkByTitle(partition, keys);
  linkByBlock(partition, keys);
  keepPublishedLinks(partition, keys, noticeIdsByAlias);
  return partition.listGroups();
}
