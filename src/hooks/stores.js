import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{ services, stores, i18n }`. */
export const AppContext = createContext(null);

export const useServices = () => useContext(AppContext).services;

/** Returns the stores without subscribing, for event handlers. */
export const useStores = () => useContext(AppContext).stores;

export const useClockStore = (selector) => useStore(useStores().clock, selector);
export const useSettingsStore = (selector) => useStore(useStores().settings, selector);
export const useFilterStore = (selector) => useStore(useStores().filters, selector);
export const useCalendarStore = (selector) => useStore(useStores().calendar, selector);
export const useNoticeStore = (selector) => useStore(useStores().notices, selector);
export const useSyncStore = (selector) => useStore(useStores().sync, selector);
export const useBookmarkStore = (selector) => useStore(useStores().bookmarks, selector);
export const useReminderStore = (selector) => useStore(useStores().reminders, selector);
export const useProfileStore = (selector) => useStore(useStores().profile, selector);
export const useStorageStore = (selector) => useStore(useStores().storage, selector);
