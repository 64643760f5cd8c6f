import { isClosed } from '@munpae/domain';
import * as v from 'valibot';
import { decodeStoredText, encodeStoredText } from '../storedText.js';
import {
  CHUNK_KEY_PREFIX,
  decodeChunk,
  encodeChunk,
  indexChunks,
  iterateChunks,
  MAX_CACHE_BYTES,
  planChunks,
} from './cacheChunks.js';

const MANIFEST_KEY = 'munpae:cache:manifest';
const MANIFEST_FORMAT = {
  schema: v.object({
    datasetId: v.nullable(v.string()),
    cursor: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
    serverDate: v.nullable(v.string()),
    chunks: v.record(v.string(), v.object({ revision: v.number(), byteCount: v.number() })),
  }),
  defaults: { datasetId: null, cursor: null, serverDate: null, chunks: {} },
};

const listChunkKeys = async (storage) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(CHUNK_KEY_PREFIX)).sort();

/** Frees storage space. Returns false if the cache is empty. */
export async function removeOldestChunk(storage) {
  const [key] = await listChunkKeys(storage);
  if (key) await storage.removeItem(key);
  return Boolean(key);
}

/**
 * Stores notices in chunks, followed by a manifest with the sync cursor and each chunk's revision. The cursor counts
 * only while every chunk matches the manifest, so any interrupted write or damage leads to a full sync.
 */
export function createNoticeCache(storage) {
  const readManifest = async () => decodeStoredText(await storage.getItem(MANIFEST_KEY), MANIFEST_FORMAT);
  let storedChunks = new Map();
  let storedCursor = null;

  const isAdvancedByOtherTab = (manifest, { datasetId, cursor }) =>
    manifest.datasetId === datasetId && manifest.cursor !== storedCursor && manifest.cursor > cursor;

  async function storeChunk({ text, ...chunk }) {
    const { key, revision } = chunk;
    if (storedChunks.get(key)?.revision !== revision) await storage.setItem(key, text ?? encodeChunk(chunk));
    storedChunks.set(key, chunk);
  }

  /** Stores each chunk before it serialises the next, so that no single task serialises the whole cache. */
  async function fillEmptyCache(notices) {
    let byteCount = 0;
    for (const chunk of iterateChunks(notices, storedChunks)) {
      byteCount += chunk.byteCount;
      if (byteCount > MAX_CACHE_BYTES) return;
      await storeChunk(chunk);
    }
  }

  return {
    /** Returns `{ notices, datasetId, cursor, serverDate }`. The last three are null unless the cache is complete. */
    async read() {
      const [{ data: manifest, error }, keys] = await Promise.all([readManifest(), listChunkKeys(storage)]);
      storedCursor = manifest?.cursor;
      const readChunk = async (key) => ({ ...manifest.chunks[key], ...decodeChunk(key, await storage.getItem(key)) });
      const chunks = manifest ? await Promise.all(keys.map(readChunk)) : [];
      storedChunks = indexChunks(chunks.filter(({ key, revision }) => revision === manifest.chunks[key]?.revision));
      const isComplete =
        !error && [keys, Object.keys(manifest.chunks)].every(({ length }) => length === storedChunks.size);
      const { datasetId, cursor, serverDate } = isComplete ? manifest : MANIFEST_FORMAT.defaults;
      return { notices: chunks.flatMap(({ notices }) => notices), datasetId, cursor, serverDate };
    },

    /** Writes the chunks that differ from storage. A cache with a newer format or newer data is left as it is. */
    async write({ notices, datasetId, cursor, serverDate, pinnedIds, today }) {
      const [{ data: manifest }, keys] = await Promise.all([readManifest(), listChunkKeys(storage)]);
      if (!manifest || isAdvancedByOtherTab(manifest, { datasetId, cursor })) return;
      // Revisions of different datasets are not comparable, and another tab may have replaced or removed a chunk.
      const isStored = ({ key, revision }) =>
        manifest.datasetId === datasetId && keys.includes(key) && manifest.chunks[key]?.revision === revision;
      storedChunks = indexChunks([...storedChunks.values()].filter(isStored));
      if (keys.length === 0) await fillEmptyCache(notices);

      const { chunks, evictedNotices } = planChunks(notices, { pinnedIds, today, knownChunks: storedChunks });
      const summaries = Object.fromEntries(
        chunks.map(({ key, revision, byteCount }) => [key, { revision, byteCount }]),
      );
      // No incremental sync would bring back an evicted notice that can still be applied for.
      const isComplete = evictedNotices.every((notice) => isClosed(notice, today));
      for (const key of new Set([...keys, ...storedChunks.keys()])) {
        if (summaries[key]) continue;
        storedChunks.delete(key);
        await storage.removeItem(key);
      }
      for (const chunk of chunks) await storeChunk(chunk);

      const manifestText = encodeStoredText(
        { datasetId, cursor: isComplete ? cursor : null, serverDate, chunks: summaries },
        MANIFEST_FORMAT,
      );
      if (manifestText !== encodeStoredText(manifest, MANIFEST_FORMAT))
        await storage.setItem(MANIFEST_KEY, manifestText);
      storedCursor = cursor;
    },
  };
}
