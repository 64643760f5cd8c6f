import { compareStrings } from '@munpae/domain';
import { compareAliases } from '../aliases.js';
import { linkByBlock, linkByTitle } from './duplicateLinks.js';
import { hasDifferentBlocks, hasPair, listBuckets } from './matchKeys.js';
import { createPartition } from './partition.js';
import { isEarlierRevision, linkRevisions } from './revisionLinks.js';

// Two records that link to the same alias are joined even if no record has that alias.
function linkByIdentifier(partition, keys) {
  const keysByAlias = new Map(keys.map((key) => [key.alias, key]));
  function linkAlias(key, alias) {
    const linkedKey = keysByAlias.get(alias);
    if (!linkedKey) keysByAlias.set(alias, key);
    else if (alias === key.revisionAlias || !hasDifferentBlocks(linkedKey, key)) partition.joinGroups(linkedKey, key);
  }
  // The agency's identifier comes first, so that a portal's link to a previous revision cannot join a reissue.
  for (const key of keys) if (key.revisionAlias) linkAlias(key, key.revisionAlias);
  for (const key of keys) for (const alias of key.linkedAliases) linkAlias(key, alias);
}

const hasCandidates = ({ changePost }) => changePost?.candidateAliases.length > 0;

/** Returns the uncertain links that a source names itself. No title rule joins their records. */
const listCandidateLinks = (keys) =>
  keys
    .filter(hasCandidates)
    .flatMap((later) =>
      keys
        .filter(({ alias }) => later.changePost.candidateAliases.includes(alias))
        .map((earlier) => ({ earlier, later })),
    );

const hasEarlierRevision = ({ getGroup }, key) => getGroup(key).some((other) => isEarlierRevision(other, key));

const hasSameIssuer = (first, second) =>
  Boolean(first.issuer) && (first.agency ?? first.issuer) === (second.agency ?? second.issuer);

function isPublishedLinkValid(partition, earlier, later) {
  const groups = [earlier, later].map(partition.getGroup);
  const isRevision =
    earlier.source === later.source &&
    later.alias === later.revisionAlias &&
    later.revisionKind !== 'ORIGINAL' &&
    !hasEarlierRevision(partition, later);
  // A source that lists both without linking them shows that they are two notices.
  const isListedTwice = (first, second) =>
    first.source === second.source && !(isRevision && first.source === later.source);
  return !hasPair(...groups, isListedTwice) && hasPair(...groups, hasSameIssuer) && !hasDifferentBlocks(earlier, later);
}

// Sources edit titles and deadlines at different times. Without this, each edit would split a notice for a while.
function keepPublishedLinks(partition, keys, noticeIdsByAlias) {
  for (const bucket of listBuckets(keys, (key) => [noticeIdsByAlias.get(key.alias)])) {
    bucket.sort((first, second) => compareAliases(first.alias, second.alias));
    bucket.forEach((later, index) => {
      for (const earlier of bucket.slice(0, index)) {
        const isValid = partition.canJoinGroups(earlier, later) && isPublishedLinkValid(partition, earlier, later);
        if (isValid) partition.joinGroups(earlier, later);
      }
    });
  }
}

/**
 * Groups match keys by notice, whatever their order. Stronger evidence is applied first.
 *
 * @param noticeIdsByAlias which records are published together now
 * @param operatorLinks `{ kind: 'JOIN' | 'SEPARATE', aliases }`, which take precedence over every rule
 * @returns `groups`, lists of keys, and `uncertainLinks`, `{ earlier, later }` keys of different groups of which the
 *   later may revise the earlier
 */
export function groupRecords(matchKeys, noticeIdsByAlias, operatorLinks = []) {
  const keys = matchKeys.toSorted((first, second) => compareStrings(first.alias, second.alias));
  const listAliasPairs = (linkKind) =>
    operatorLinks.filter(({ kind }) => kind === linkKind).map(({ aliases }) => aliases);
  const partition = createPartition(keys, listAliasPairs('SEPARATE'));
  const joinedKeyPairs = listAliasPairs('JOIN')
    .map((aliases) => keys.filter(({ alias }) => aliases.includes(alias)))
    .filter(({ length }) => length === 2);
  for (const keyPair of joinedKeyPairs) partition.joinGroups(...keyPair, { isForced: true });

  linkByIdentifier(partition, keys);
  const linkableKeys = keys.filter((key) => !hasCandidates(key));
  const revisionLinks = [...linkRevisions(partition, linkableKeys), ...listCandidateLinks(keys)];
  linkByTitle(partition, keys);
  linkByBlock(partition, keys);
  keepPublishedLinks(partition, keys, noticeIdsByAlias);

  const uncertainLinks = revisionLinks.filter(
    ({ earlier, later, isAlternative }) =>
      !partition.isPairResolved(earlier, later) && (isAlternative || !hasEarlierRevision(partition, later)),
  );
  return { groups: partition.listGroups(), uncertainLinks };
}
