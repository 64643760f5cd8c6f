import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import { mergeChanges } from './mergeChanges.js';
import { removeOldestChunk } from './notices/noticeCache.js';
import { serializeCalls } from './serializeCalls.js';
import { decodeStoredText, encodeStoredText } from './storedText.js';

/** The notice cache can be downloaded again, so it gives up its space until the write succeeds. */
async function writeWithEviction(storage, key, text) {
  try {
    await storage.setItem(key, text);
  } catch (error) {
    if (!(await removeOldestChunk(storage))) throw error;
    await writeWithEviction(storage, key, text);
  }
}

/**
 * Creates a zustand store that saves the fields of `defaults` under `munpae:<name>` whenever one changes.
 * `schema` is a valibot object schema of those fields.
 *
 * Every write follows a successful read and merges with it. Unlike zustand's `persist`, this never overwrites data
 * that failed to load or that another browser tab wrote.
 *
 * The state also has `loadStatus`, `loadError` (UNREADABLE, NEWER_FORMAT, CORRUPT or null), `hasSaveError`, `load()`
 * and `flush()`. Both resolve to whether memory and storage agree, and never reject.
 * `createState(set, get, { load, flush })` returns the other fields and actions, and may override those two.
 */
export function createPersistedStore({ services: { storage }, name, version = 1, schema, defaults }, createState) {
  const storageKey = `munpae:${name}`;
  const format = { version, schema, defaults };
  const fields = Object.keys(defaults);
  const getData = () => Object.fromEntries(fields.map((field) => [field, store.getState()[field]]));
  let stored = { text: undefined, data: defaults };

  async function readData() {
    const text = await storage.getItem(storageKey);
    if (text === stored.text && store.getState().loadStatus === 'LOADED') return;
    const { data, error } = decodeStoredText(text, format);
    if (!data) return store.setState({ loadStatus: 'FAILED', loadError: error });
    // Memory is the better copy of a value that was damaged after it had been read.
    const hasIntactCopy = error && stored.text !== undefined;
    const mergedData = hasIntactCopy ? getData() : mergeChanges(stored.data, getData(), data);
    stored = { text, data, isCorrupt: Boolean(error) };
    store.setState({ ...mergedData, loadStatus: 'LOADED', loadError: hasIntactCopy ? null : error });
  }

  async function writeData() {
    const data = getData();
    // A corrupt value stays until the user has seen the error, which a background task cannot show.
    const needsRepair = stored.isCorrupt && !store.getState().loadError;
    if (isEqual(data, stored.data) && !needsRepair) return;
    const text = encodeStoredText(data, format);
    await writeWithEviction(storage, storageKey, text);
    stored = { text, data };
  }

  const flush = serializeCalls(async () => {
    await readData().catch(() => store.setState({ loadStatus: 'FAILED', loadError: 'UNREADABLE' }));
    if (store.getState().loadStatus !== 'LOADED') return false;
    const hasSaveError = await writeData().then(
      () => false,
      () => true,
    );
    if (hasSaveError !== store.getState().hasSaveError) store.setState({ hasSaveError });
    return !hasSaveError;
  });

  const load = async () => store.getState().loadStatus === 'LOADED' || flush();

  const store = createStore((set, get) => ({
    ...defaults,
    storageKey,
    loadStatus: 'LOADING',
    loadError: null,
    hasSaveError: false,
    load,
    flush,
    /** Merges a change that another browser tab made to `storageKey`. */
    reload: async () => get().loadStatus !== 'LOADING' && flush(),
    ...createState(set, get, { load, flush }),
  }));

  store.subscribe((state, previous) => {
    const isUnsaved = (field) => state[field] !== previous[field] && state[field] !== stored.data[field];
    if (fields.some(isUnsaved)) flush();
  });
  return store;
}
