import { coalesceCalls } from '@munpae/domain';
import isEqual from 'fast-deep-equal';
import { subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { mergeChanges } from './mergeChanges.js';
import { removeOldestChunk } from './notices/noticeCache.js';
import { decodeStoredText, encodeStoredText } from './storedText.js';

// Android: SQLITE_FULL. iOS: NSFileWriteOutOfSpaceError (640) or ENOSPC. Browsers: QuotaExceededError.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|Code=640|No space left|QuotaExceeded/i;

/** While storage is full, removes chunks of the notice cache, which a sync restores, until the write succeeds. */
async function writeWithEviction(storage, key, text) {
  try {
    await storage.setItem(key, text);
  } catch (error) {
    if (!STORAGE_FULL_PATTERN.test(error) || !(await removeOldestChunk(storage))) throw error;
    await writeWithEviction(storage, key, text);
  }
}

/**
 * Creates a zustand store that saves the fields of `defaults` under `munpae:<name>` whenever one changes.
 * `schema` is a valibot object schema of those fields; `migrations` is described in storedText.js.
 *
 * Every write follows a successful read and merges with it. Unlike zustand's `persist`, this never overwrites data
 * that failed to load or that another browser tab wrote.
 *
 * The state also has `loadStatus`, `loadError` (UNREADABLE, NEWER_FORMAT, CORRUPT or null), `hasSaveError`, `load()`
 * and `flush()`. Both resolve to whether memory and storage agree, and never reject.
 * `createState(set, get, { load, flush })` returns the other fields and actions, and may override those two.
 */
export function createPersistedStore(
  { services: { storage, logger }, name, schema, defaults, migrations },
  createState,
) {
  const storageKey = `munpae:${name}`;
  const format = { schema, defaults, migrations };
  const fields = Object.keys(defaults);
  const getData = () => Object.fromEntries(fields.map((field) => [field, store.getState()[field]]));
  let stored = { text: undefined, data: defaults };

  async function readData() {
    const text = await storage.getItem(storageKey);
    if (text === stored.text && store.getState().loadStatus === 'LOADED') return;
    const { data, error } = decodeStoredText(text, format);
    if (error) logger.logError(`Decoding ${storageKey} gave ${error}`);
    if (!data) return store.setState({ loadStatus: 'FAILED', loadError: error });
    // A value that became corrupt after a successful read is replaced by the in-memory state.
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

  const flush = coalesceCalls(async () => {
    await readData().catch((error) => {
      logger.logError(`Reading ${storageKey} failed`, error);
      store.setState({ loadStatus: 'FAILED', loadError: 'UNREADABLE' });
    });
    if (store.getState().loadStatus !== 'LOADED') return false;
    const hasSaveError = await writeData().then(
      () => false,
      (error) => {
        logger.logError(`Writing ${storageKey} failed`, error);
        return true;
      },
    );
    if (hasSaveError !== store.getState().hasSaveError) store.setState({ hasSaveError });
    return !hasSaveError;
  });

  const load = async () => store.getState().loadStatus === 'LOADED' || flush();

  const createInitialState = (set, get) => ({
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
  });
  const store = createStore(subscribeWithSelector(createInitialState));

  store.subscribe((state, previous) => {
    const isUnsaved = (field) => state[field] !== previous[field] && state[field] !== stored.data[field];
    if (fields.some(isUnsaved)) flush();
  });
  return store;
}
