import {
  APPLICANT_GROUPS,
  DEFAULT_FILTERS,
  HOUSING_TYPES,
  REGION_CODES,
  SORT_ORDERS,
  STATUSES,
  toggleFilterValue,
} from '@munpae/domain';
import * as v from 'valibot';
import { createPersistedStore } from './persistence.js';

const schema = v.object({
  filters: v.object({
    types: v.array(v.picklist(HOUSING_TYPES)),
    regions: v.array(v.picklist(REGION_CODES)),
    districts: v.array(v.string()),
    statuses: v.array(v.picklist(STATUSES)),
    groups: v.array(v.picklist(APPLICANT_GROUPS)),
    query: v.string(),
    sort: v.picklist(SORT_ORDERS),
    hideIneligible: v.boolean(),
  }),
});

export const createFilterStore = ({ services }) =>
  createPersistedStore({ services, name: 'filters', schema, defaults: { filters: DEFAULT_FILTERS } }, (set) => ({
    updateFilters: (patch) => set(({ filters }) => ({ filters: { ...filters, ...patch } })),
    toggleFilter: (name, value) => set(({ filters }) => ({ filters: toggleFilterValue(filters, name, value) })),
    resetFilters: () => set(({ filters }) => ({ filters: { ...DEFAULT_FILTERS, sort: filters.sort } })),
  }));
