/** Returns a Map from each known id or alias in `aliases` to the surviving Notice that holds it. */
export async function loadNoticesByAlias(db, aliases) {
  const rows = await db
    .selectFrom('noticeAliases')
    .innerJoin('notices', 'notices.id', 'noticeAliases.noticeId')
    .select(['alias', 'content', 'updatedAt'])
    .where('alias', 'in', [...new Set(aliases)])
    .execute();
  return new Map(
    rows.map(({ alias, content, updatedAt }) => [alias, { ...content, updatedAt: updatedAt.toISOString() }]),
  );
}
