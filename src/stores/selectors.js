import { memoizeByArgument } from '@munpae/domain';

/** Whether a persisted store holds all of its stored data. */
export const isStoreLoaded = ({ loadStatus, isCacheLoading }) => loadStatus === 'LOADED' && !isCacheLoading;

// Built on the first miss, because nearly every lookup is by id.
const getAliasIndex = memoizeByArgument(
  (noticesById) =>
    new Map([...noticesById.values()].flatMap((notice) => notice.aliases.map((alias) => [alias, notice]))),
);

/** Returns the notice that an id or alias refers to now, following `mergedIntoId`, or undefined. */
export function findNotice({ noticesById }, id) {
  let notice = noticesById.get(id) ?? getAliasIndex(noticesById).get(id);
  const visitedIds = [];
  while (noticesById.has(notice?.mergedIntoId) && !visitedIds.includes(notice.id)) {
    visitedIds.push(notice.id);
    notice = noticesById.get(notice.mergedIntoId);
  }
  return notice;
}
