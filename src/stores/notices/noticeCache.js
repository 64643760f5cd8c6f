import { isClosed } from '@munpae/domain';
import * as v from 'valibot';
import { decodeStoredText, encodeStoredText } from '../storedText.js';
import { CHUNK_KEY_PREFIX, decodeChunk, encodeChunk, indexChunks, planChunks } from './cacheChunks.js';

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
      const { chunks, evictedNotices } = planChunks(notices, { pinnedIds, today, knownChunks: storedChunks });
      const summaries = Object.fromEntries(
        chunks.map(({ key, revision, byteCount }) => [key, { revision, byteCount }]),
      );
      // No incremental sync would bring back an evicted notice that can still be applied for.
      const isComplete = evictedNotices.every((notice) => isClosed(notice, today));

      // Revisions of different datasets are not comparable.
      if (manifest.datasetId !== datasetId) storedChunks.clear();
      for (const key of keys.filter((key) => !summaries[key])) {
        storedChunks.delete(key);
        await storage.removeItem(key);
      }
      for (const { text, ...chunk } of chunks) {
        const { key, revision } = chunk;
        const isStored =
          keys.includes(key) &&
          [storedChunks.get(key), manifest.chunks[key]].every((known) => known?.revision === revision);
        if (!isStored) await storage.setItem(key, text ?? encodeChunk(chunk));
        storedChunks.set(key, chunk);
      }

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
