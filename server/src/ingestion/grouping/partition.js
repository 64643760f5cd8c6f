import { hasPair } from './matchKeys.js';

// An agency reissues a notice under the same title, often with the same deadline. Only the announcement date differs.
const isReissue = (first, second) =>
  first.source === second.source &&
  Boolean(first.originalPostedAt && second.originalPostedAt) &&
  first.originalPostedAt !== second.originalPostedAt;

const getPairId = (aliases) => aliases.toSorted().join(' ');

/** Returns disjoint groups of match keys, each key alone at first. No group holds a pair of `separatedAliasPairs`. */
export function createPartition(keys, separatedAliasPairs) {
  const groupsByKey = new Map(keys.map((key) => [key, [key]]));
  const separatedPairIds = new Set(separatedAliasPairs.map(getPairId));
  const isSeparated = (first, second) => separatedPairIds.has(getPairId([first.alias, second.alias]));
  const getGroup = (key) => groupsByKey.get(key);

  /** Whether two keys are in one group, or in groups that an operator has separated. */
  const isPairResolved = (firstKey, secondKey) =>
    getGroup(firstKey) === getGroup(secondKey) || hasPair(getGroup(firstKey), getGroup(secondKey), isSeparated);

  const canJoinGroups = (firstKey, secondKey) =>
    !isPairResolved(firstKey, secondKey) && !hasPair(getGroup(firstKey), getGroup(secondKey), isReissue);

  /** Joins the groups of two keys if `canJoinGroups` allows it, or in any case if `isForced`. */
  function joinGroups(firstKey, secondKey, { isForced = false } = {}) {
    const [target, other] = [getGroup(firstKey), getGroup(secondKey)];
    if (target === other || !(isForced || canJoinGroups(firstKey, secondKey))) return;
    for (const key of other) {
      target.push(key);
      groupsByKey.set(key, target);
    }
  }

  return { getGroup, isPairResolved, canJoinGroups, joinGroups, listGroups: () => [...new Set(groupsByKey.values())] };
}
