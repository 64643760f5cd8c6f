import { coalesceCalls, isListed, ruleSetsSchema, toKoreaDate } from '@munpae/domain';
import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';
import { tolerantMetaSchema } from '../../services/api/meta.js';
import { createPersistedStore } from '../persistence.js';
import { findNotice } from '../selectors.js';
import { runAreaSearch } from './areaSearch.js';
import { createNoticeCache } from './noticeCache.js';
import { compactNotices, isStoredNotice, mergeNotices, replaceNotices } from './noticeSet.js';
import { trackVisits } from './visits.js';

const schema = v.object({
  meta: v.nullable(tolerantMetaSchema),
  ruleSets: ruleSetsSchema,
  rulesVersion: v.nullable(v.string()),
  seenSyncAt: v.nullable(v.string()),
  bookmarkedNotices: v.array(v.custom(isStoredNotice)),
});

const defaults = { meta: null, ruleSets: [], rulesVersion: null, seenSyncAt: null, bookmarkedNotices: [] };

export function createNoticeStore({ services, stores }) {
  const { clock, logger } = services;
  const cache = createNoticeCache(services.cacheStorage);
  // Fetched on demand or bookmarked since launch. A screen or an Undo may still need them, so they stay in memory.
  const idsInUse = new Set();
  let isCacheRead = false;

  const listBookmarkedIds = () => [
    ...Object.keys(stores.bookmarks.getState().bookmarksById),
    ...store.getState().bookmarkedNotices.map(({ id }) => id),
  ];

  /** The earlier of the two dates: a clock that is ahead would evict notices that no later sync sends again. */
  function getEvictionDate(serverDate) {
    const deviceDate = toKoreaDate(clock.now());
    return serverDate && serverDate < deviceDate ? serverDate : deviceDate;
  }

  function setNotices(noticesById, patch) {
    const state = store.getState();
    const listed = noticesById === state.noticesById ? state.listedNotices : [...noticesById.values()].filter(isListed);
    const listedNotices = shallow(listed, state.listedNotices) ? state.listedNotices : listed;
    const nextState = { ...state, ...patch, noticesById, listedNotices };
    if (!shallow(nextState, state)) store.setState(nextState);
  }

  const addNotices = (notices, patch) => setNotices(mergeNotices(store.getState().noticesById, notices), patch);

  function addNoticesInUse(notices) {
    notices.forEach(({ id }) => idsInUse.add(id));
    addNotices(notices);
  }

  function restoreBookmarkedNotices({ bookmarkedNotices, noticesById, datasetId, meta }) {
    // `updatedAt` orders the versions of one dataset only.
    const isComparable = datasetId === null || datasetId === meta?.datasetId;
    addNoticesInUse(bookmarkedNotices.filter(({ id }) => isComparable || !noticesById.has(id)));
  }

  const readCache = coalesceCalls(async () => {
    if (isCacheRead) return;
    const cached = await cache.read().catch((error) => logger.logError('Reading the notice cache failed', error));
    if (!cached || isCacheRead) return addNotices([], { isCacheLoading: false });
    isCacheRead = true;
    const { notices, datasetId, cursor, serverDate } = cached;
    addNotices(notices, { datasetId, lastSyncAt: cursor, serverDate, isCacheLoading: false });
  });

  const writeCache = coalesceCalls(async () => {
    const { noticesById, datasetId, lastSyncAt: cursor, serverDate, hasCacheSaveError } = store.getState();
    // Without a complete list, memory may hold less than storage does.
    if (datasetId === null) return;
    try {
      await cache.write({
        notices: [...noticesById.values()],
        datasetId,
        cursor,
        serverDate,
        today: getEvictionDate(serverDate),
        pinnedIds: new Set(listBookmarkedIds()),
      });
      if (hasCacheSaveError) store.setState({ hasCacheSaveError: false });
    } catch (error) {
      logger.logError('Writing the notice cache failed', error);
      store.setState({ hasCacheSaveError: true });
    }
  });

  const store = createPersistedStore({ services, name: 'serverData', schema, defaults }, (set, get, persistence) => ({
    noticesById: new Map(),
    listedNotices: [],
    isCacheLoading: true,
    /** The dataset of which `noticesById` is a complete list as of `lastSyncAt`, or null. */
    datasetId: null,
    lastSyncAt: null,
    /** The server's date at the last sync. */
    serverDate: null,
    newSince: null,
    hasCacheSaveError: false,

    async load() {
      const [isLoaded] = await Promise.all([persistence.load(), readCache()]);
      return isLoaded;
    },

    async flush() {
      await readCache();
      const isSaved = await persistence.flush();
      await writeCache();
      return isSaved;
    },

    start: () => trackVisits(store, services),

    addNotices,

    /**
     * Stores a finished download. For a complete list, `replacedNotices` is `noticesById` as it was when the download
     * began: the list replaces those notices, but not ones that another request has delivered since.
     */
    applySync({ meta, notices, cursor, serverDate, replacedNotices }) {
      const state = get();
      const isNewDataset = state.meta !== null && state.meta.datasetId !== meta.datasetId;
      if (isNewDataset) idsInUse.clear();
      const pinnedIds = new Set([...idsInUse, ...listBookmarkedIds()]);
      const isConcurrent = (notice) => idsInUse.has(notice.id) && notice !== replacedNotices.get(notice.id);
      const merged = replacedNotices
        ? mergeNotices(
            replaceNotices(replacedNotices, notices, pinnedIds),
            [...state.noticesById.values()].filter(isConcurrent),
          )
        : mergeNotices(state.noticesById, notices);
      isCacheRead = true;
      setNotices(compactNotices(merged, { pinnedIds, today: getEvictionDate(serverDate) }), {
        meta: isEqual(meta, state.meta) ? state.meta : meta,
        datasetId: meta.datasetId,
        lastSyncAt: cursor,
        serverDate,
        // Another database has its own publication times, which would mark every notice as new.
        ...(isNewDataset && { newSince: null, seenSyncAt: null }),
      });
    },

    setRuleSets: (ruleSets, rulesVersion) => set({ ruleSets, rulesVersion }),

    /** Resolves to FOUND, NOT_FOUND or FAILED. */
    async fetchNotice(id) {
      try {
        const [notice] = await Promise.all([services.api.notices.getNotice(id), get().load()]);
        if (notice) addNoticesInUse([notice]);
        return notice && findNotice(get(), id) ? 'FOUND' : 'NOT_FOUND';
      } catch (error) {
        logger.logError('Fetching a notice failed', error);
        return 'FAILED';
      }
    },

    searchArea: (bounds, filters) => runAreaSearch({ services, stores, addNotices: addNoticesInUse }, bounds, filters),
  }));

  let hasLoaded = false;
  store.subscribe((state, previous) => {
    const hasUnrestoredCopies = previous.isCacheLoading || state.bookmarkedNotices !== previous.bookmarkedNotices;
    if (hasUnrestoredCopies && !state.isCacheLoading) restoreBookmarkedNotices(state);
    if (!hasLoaded && state.loadStatus === 'LOADED') {
      hasLoaded = true;
      store.setState({ newSince: state.seenSyncAt });
    }
  });
  return store;
}
