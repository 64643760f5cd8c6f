import { createStore } from 'zustand/vanilla';

// Damage to any other store costs the user nothing that a sync or a tap does not restore.
const USER_DATA_STORES = ['bookmarks', 'settings', 'profile'];

/** Watches the persisted stores: reports their most serious `problem`, and retries their reads and writes. */
export function createStorageStore({ services, stores }) {
  const persistedStores = Object.values(stores).filter((store) => store.getState().storageKey);
  const listStates = () => persistedStores.map((store) => store.getState());
  const isCorrupt = (store) => store.getState().loadError === 'CORRUPT';

  function findProblem() {
    const failedState = listStates().find(({ loadStatus }) => loadStatus === 'FAILED');
    if (failedState) return failedState.loadError;
    if (listStates().some(({ hasSaveError }) => hasSaveError)) return 'SAVE_FAILED';
    if (USER_DATA_STORES.some((name) => isCorrupt(stores[name]))) return 'CORRUPT';
    return stores.notices.getState().hasCacheSaveError ? 'CACHE_SAVE_FAILED' : null;
  }

  const flushAll = () => Promise.all(listStates().map(({ flush }) => flush()));

  const storageStore = createStore((_set, get) => ({
    /** UNREADABLE, NEWER_FORMAT, SAVE_FAILED, CORRUPT, CACHE_SAVE_FAILED or null. */
    problem: null,

    flushAll,

    /** Resolves to whether no problem remains. */
    async retryFailures() {
      if (get().problem) await flushAll();
      return get().problem === null;
    },

    acknowledgeCorruption() {
      persistedStores.filter(isCorrupt).forEach((store) => store.setState({ loadError: null }));
      return flushAll();
    },

    start() {
      // The cache is retried after each sync instead, because an attempt can write megabytes.
      const retryUserData = () => ['UNREADABLE', 'SAVE_FAILED'].includes(get().problem) && flushAll();
      const cleanups = [
        stores.clock.subscribe(retryUserData),
        services.appState.subscribe(retryUserData),
        services.storage.subscribe((key) =>
          listStates()
            .find(({ storageKey }) => storageKey === key)
            ?.reload(),
        ),
      ];
      return () => cleanups.forEach((cleanup) => cleanup());
    },
  }));

  function updateProblem() {
    const problem = findProblem();
    if (problem !== storageStore.getState().problem) storageStore.setState({ problem });
  }
  persistedStores.forEach((store) => store.subscribe(updateProblem));
  return storageStore;
}
