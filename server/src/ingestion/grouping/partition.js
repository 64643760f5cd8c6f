const findLhKey = (group) => group.find(({ source }) => source === 'LH');

// LH reissues a notice under the same title, often with the same deadline. Only the announcement date differs.
function isReissue(firstGroup, secondGroup) {
  const [first, second] = [findLhKey(firstGroup), findLhKey(secondGroup)];
  return Boolean(first && second) && first.postedAt !== second.postedAt;
}

/** Returns disjoint groups of match keys, in which each key starts alone. */
export function createPartition(keys) {
  const groupsByKey = new Map(keys.map((key) => [key, [key]]));
  return {
    getGroup: (key) => groupsByKey.get(key),
    listGroups: () => [...new Set(groupsByKey.values())],

    /** Joins the groups of two keys, unless they hold LH notices with different announcement dates. */
    joinGroups(firstKey, secondKey) {
      const [target, other] = [groupsByKey.get(firstKey), groupsByKey.get(secondKey)];
      if (target === other || isReissue(target, other)) return;
      for (const key of other) {
        target.push(key);
        groupsByKey.set(key, target);
      }
    },
  };
}
