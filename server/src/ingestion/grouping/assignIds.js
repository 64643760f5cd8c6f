/**
 * Returns the group that continues a published notice. After a split that is the group of the record whose content
 * users last saw, unless the record that gave the id is now preferred in another group, which needs that id.
 */
function findOwner({ id, preferredAlias }, groupsByAlias) {
  const groupOfId = groupsByAlias.get(id);
  return groupOfId?.members[0].alias === id ? groupOfId : (groupsByAlias.get(preferredAlias) ?? groupOfId);
}

/**
 * Gives each list of ranked members `{ id, aliases, mergedIds, members, isPublished }`. `publishedNotices` holds
 * `{ id, preferredAlias, mergedIntoId }` in order of first publication; `mergedIds` are those that merge into `id`.
 */
export function assignIds(memberLists, publishedNotices) {
  const groups = memberLists.map((members) => ({ members, notices: [] }));
  const groupsByAlias = new Map(groups.flatMap((group) => group.members.map(({ alias }) => [alias, group])));
  const publishedIds = new Set(publishedNotices.map(({ id }) => id));
  for (const notice of publishedNotices) findOwner(notice, groupsByAlias)?.notices.push(notice);

  return groups.map(({ members, notices }) => {
    const survivor = notices.find(({ mergedIntoId }) => !mergedIntoId) ?? notices[0];
    const id = survivor?.id ?? members[0].alias;
    const ownIds = notices.map((notice) => notice.id);
    // An alias that is a notice's id always resolves to that notice, even after its record has moved to another.
    const otherAliases = members.map(({ alias }) => alias).filter((alias) => !publishedIds.has(alias));
    const mergedIds = ownIds.filter((ownId) => ownId !== id);
    return { id, aliases: [...ownIds, ...otherAliases].sort(), mergedIds, members, isPublished: Boolean(survivor) };
  });
}
