import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_SOURCES } from '../defaultSources.js';

const createState = () => ({
  dataset: { datasetId: randomBytes(16).toString('hex'), syncedAt: 0, lastIngestAt: null, sources: [] },
  noticesById: new Map(),
  noticeIdsByAlias: new Map(),
});

/** Holds published notices in memory, behind the interface of `createNoticeRepository`. */
export function createNoticeStore(clock) {
  let state = createState();

  function publish(notices) {
    const syncedAt = Math.max(clock.now(), state.dataset.syncedAt + 1);
    const updatedAt = new Date(syncedAt).toISOString();
    for (const notice of notices) {
      const { id, aliases, mergedIntoId } = notice;
      const previous = state.noticesById.get(id);
      const current = structuredClone({ ...notice, publishedAt: previous?.publishedAt ?? updatedAt, updatedAt });
      if (isDeepStrictEqual({ ...previous, updatedAt }, current)) continue;
      state.noticesById.set(id, current);
      for (const alias of [id, ...aliases]) state.noticeIdsByAlias.set(alias, mergedIntoId ?? id);
      state.dataset = { ...state.dataset, syncedAt };
    }
  }

  function recordIngestion(sourceErrors = {}) {
    const now = clock.now();
    const sources = DEFAULT_SOURCES.map((source, index) => {
      const error = sourceErrors[source] ?? null;
      return { source, error, updatedAt: error ? (state.dataset.sources[index]?.updatedAt ?? null) : now };
    });
    const lastIngestAt = sources.every(({ error }) => error) ? state.dataset.lastIngestAt : now;
    state.dataset = { ...state.dataset, sources, lastIngestAt };
  }

  return {
    publish,
    recordIngestion,
    reset: () => void (state = createState()),
    findNotice: (alias) => state.noticesById.get(state.noticeIdsByAlias.get(alias)),
    findNoticeId: async (alias) => state.noticeIdsByAlias.get(alias),
    readDataset: async () => state.dataset,
    iterateChanges: (updatedAfter) =>
      [...state.noticesById.values()]
        .map((notice, index) => ({ sequenceNumber: index + 1, notice }))
        .filter(({ notice }) => Date.parse(notice.updatedAt) > updatedAfter),
  };
}
