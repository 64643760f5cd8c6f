import { BUDGET_FILTERS, DEFAULT_FILTERS, FILTER_OPTIONS, SORT_ORDERS, toggleFilterValue } from '@munpae/domain';
import * as v from 'valibot';
import { createPersistedStore } from './persistence.js';

/** The flags that have an effect only with a profile. */
export const PROFILE_FILTERS = ['hideIneligible', 'isEligibleOnly'];

const schema = v.object({
  filters: v.object({
    ...Object.fromEntries(Object.entries(FILTER_OPTIONS).map(([name, values]) => [name, v.array(v.picklist(values))])),
    ...v.entriesFromList(BUDGET_FILTERS, v.nullable(v.number())),
    districts: v.array(v.string()),
    query: v.string(),
    sort: v.picklist(SORT_ORDERS),
    hideIneligible: v.boolean(),
    isEligibleOnly: v.boolean(),
    // Always read as false: the notices that it listed are no longer new at the next launch.
    isNewOnly: v.fallback(v.literal(false), false),
  }),
  isSetupDismissed: v.boolean(),
});

const defaults = { filters: DEFAULT_FILTERS, isSetupDismissed: false };

// Version 1 exists only where the user has already changed a filter.
const migrations = [({ filters }) => ({ filters: { ...DEFAULT_FILTERS, ...filters }, isSetupDismissed: true })];

export const createFilterStore = ({ services, stores }) =>
  createPersistedStore({ services, name: 'filters', schema, defaults, migrations }, (set, get) => ({
    updateFilters: (patch) => set(({ filters }) => ({ filters: { ...filters, ...patch } })),
    toggleFilter: (name, value) => set(({ filters }) => ({ filters: toggleFilterValue(filters, name, value) })),
    resetFilters: () => set(({ filters }) => ({ filters: { ...DEFAULT_FILTERS, sort: filters.sort } })),
    dismissSetup: () => set({ isSetupDismissed: true }),

    start: () =>
      stores.notices.subscribe(
        ({ newSince }) => newSince,
        () => get().filters.isNewOnly && get().updateFilters({ isNewOnly: false }),
      ),
  }));

/** Omits the filters that belong to Browse and Map only. */
export const selectCalendarFilters = ({ query, sort, statuses, isNewOnly, ...filters }) => filters;
