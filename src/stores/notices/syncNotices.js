import { findNotice } from '../selectors.js';

async function downloadNotices({ api, noticeStore }, updatedAfter) {
  const notices = [];
  try {
    const cursor = await api.notices.listChanges({ updatedAfter, onPage: (page) => notices.push(...page) });
    return { notices, cursor };
  } catch (error) {
    // The pages that arrived are valid. The cursor stays, so the next sync requests them again.
    noticeStore.getState().addNotices(notices);
    throw error;
  }
}

/** Resolves to false if the device's cursor does not apply to the server's data. */
async function syncChanges(context, meta) {
  const { datasetId, lastSyncAt, applySync } = context.noticeStore.getState();
  if (datasetId !== meta.datasetId || lastSyncAt === null) return false;
  const changes = await downloadNotices(context, lastSyncAt);
  // A cursor that moves back means that the database was restored from a backup.
  if (changes.cursor === null || changes.cursor < lastSyncAt) return false;
  applySync({ meta, ...changes });
  return true;
}

async function syncFromStart(context, meta) {
  const { noticeStore, bookmarkStore } = context;
  const { noticesById: replacedNotices, applySync, fetchNotice } = noticeStore.getState();
  applySync({ meta, replacedNotices, ...(await downloadNotices(context, null)) });
  // The list covers 12 months, and a bookmark can be older.
  const bookmarkedIds = Object.keys(bookmarkStore.getState().bookmarksById);
  await Promise.all(bookmarkedIds.filter((id) => !findNotice(noticeStore.getState(), id)).map(fetchNotice));
}

async function syncRuleSets({ api, noticeStore }, { rulesVersion }) {
  if (rulesVersion === null || rulesVersion === noticeStore.getState().rulesVersion) return;
  // The notices are current without the rules. The version stays behind, so the next sync requests them again.
  const ruleSets = await api.eligibilityRules.listRuleSets().catch(() => null);
  if (ruleSets) noticeStore.getState().setRuleSets(ruleSets, rulesVersion);
}

/** Brings the notice store up to date with the server. Rejects if the meta or a notice request fails. */
export async function syncNotices({ services: { api }, stores }) {
  const context = { api, noticeStore: stores.notices, bookmarkStore: stores.bookmarks };
  // Meta comes first: if the database is replaced during the download, the next sync sees another `datasetId`.
  const meta = await api.meta.getMeta();
  if (!(await syncChanges(context, meta))) await syncFromStart(context, meta);
  await syncRuleSets(context, meta);
}
