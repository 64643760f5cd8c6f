import { findNotice } from '../selectors.js';

async function downloadNotices({ api, noticeStore }, updatedAfter) {
  const notices = [];
  try {
    const position = await api.notices.listChanges({ updatedAfter, onPage: (page) => notices.push(...page) });
    return { notices, ...position };
  } catch (error) {
    // The pages that arrived are valid. The cursor stays, so the next sync requests them again.
    noticeStore.getState().addNotices(notices);
    throw error;
  }
}

/** Resolves to false if the device's cursor does not apply to the server's data. */
async function syncChanges(context, meta) {
  const { datasetId, lastSyncAt, serverDate, applySync } = context.noticeStore.getState();
  if (datasetId !== meta.datasetId || lastSyncAt === null) return false;
  const changes = await downloadNotices(context, lastSyncAt);
  // A cursor that moves back means that the database was restored from a backup.
  if (changes.cursor < lastSyncAt) return false;
  // A server whose clock was ahead omitted the notices that it took for expired.
  if (changes.serverDate < serverDate) return false;
  applySync({ meta, ...changes });
  return true;
}

function fetchBookmarkedNotices({ noticeStore, bookmarkStore }, needsFetch) {
  const noticeState = noticeStore.getState();
  const bookmarkedIds = Object.keys(bookmarkStore.getState().bookmarksById);
  return Promise.all(
    bookmarkedIds.filter((id) => needsFetch(findNotice(noticeState, id))).map(noticeState.fetchNotice),
  );
}

async function syncFromStart(context, meta) {
  const { noticesById: replacedNotices, applySync } = context.noticeStore.getState();
  applySync({ meta, replacedNotices, ...(await downloadNotices(context, null)) });
  // The list covers 12 months, and a bookmark can be older.
  await fetchBookmarkedNotices(context, (notice) => !notice);
}

async function syncRuleSets({ api, logger, noticeStore }, { rulesVersion }) {
  if (rulesVersion === null || rulesVersion === noticeStore.getState().rulesVersion) return;
  // The notices are current without the rules. The version stays behind, so the next sync requests them again.
  const ruleSets = await api.eligibilityRules
    .listRuleSets()
    .catch((error) => logger.logError('Fetching the eligibility rules failed', error));
  if (ruleSets) noticeStore.getState().setRuleSets(ruleSets, rulesVersion);
}

/** Brings the notice store up to date with the server. Rejects if the meta or a notice request fails. */
export async function syncNotices({ services: { api, logger }, stores }) {
  const context = { api, logger, noticeStore: stores.notices, bookmarkStore: stores.bookmarks };
  // Meta comes first: if the database is replaced during the download, the next sync sees another `datasetId`.
  const meta = await api.meta.getMeta();
  if (!(await syncChanges(context, meta))) await syncFromStart(context, meta);
  await Promise.all([syncRuleSets(context, meta), fetchBookmarkedNotices(context, (notice) => notice?.isAbridged)]);
}
