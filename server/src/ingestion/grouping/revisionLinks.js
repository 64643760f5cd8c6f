import { compareAliases } from '../aliases.js';
import { findUnique, hasCommonRegion, listBuckets } from './matchKeys.js';

// A GH correction has its own posting date and titles recur yearly, so the original must be of the same round.
const isSameRound = (earlier, later) =>
  later.source === 'GH'
    ? !earlier.applyEnd ||
      earlier.applyEnd >= later.postedAt ||
      earlier.applyEnd === later.applyEnd ||
      (earlier.applyStart != null && earlier.applyStart === later.applyStart)
    : earlier.postedAt === later.postedAt;

const canRevise = (earlier, later) =>
  later.revisionKind !== 'ORIGINAL' &&
  earlier.revisionKind !== 'CANCELLATION' &&
  (earlier.source !== later.source || earlier.programName === later.programName) &&
  hasCommonRegion(earlier, later) &&
  isSameRound(earlier, later);

/** Returns one key per agency revision. A portal's record stands in for a revision that the agency does not list. */
function listRevisions(keys) {
  const keysByRevision = new Map();
  for (const key of keys.filter(({ revisionAlias }) => revisionAlias)) {
    const { revisionAlias } = key;
    if (keysByRevision.get(revisionAlias)?.alias !== revisionAlias) keysByRevision.set(revisionAlias, key);
  }
  return [...keysByRevision.values()];
}

/** Joins each correction or cancellation to the revision that it replaces. Two originals are never joined. */
export function linkRevisions(partition, keys) {
  const getFields = (key) => [key.revisionAlias.split(':')[0], key.housingType, key.title];
  for (const revisions of listBuckets(listRevisions(keys), getFields)) {
    revisions.sort((first, second) => compareAliases(first.revisionAlias, second.revisionAlias));
    const latestRevisions = new Set();
    for (const revision of revisions) {
      const candidates = [...latestRevisions].filter((earlier) => canRevise(earlier, revision));
      const replaced = findUnique(candidates, ({ applyEnd }) => applyEnd === revision.applyEnd);
      if (replaced) partition.joinGroups(replaced, revision);
      latestRevisions.delete(replaced);
      latestRevisions.add(revision);
    }
  }
}
