import { useStores } from './stores';
import useDeferredStore from './useDeferredStore';

const selectAllFilters = (state) => state.filters;

// The query and the status filter belong to Browse and Map: the Calendar has no control that would show them.
export const selectCalendarFilters = ({ filters: { types, regions, districts, groups, hideIneligible } }) => ({
  types,
  regions,
  districts,
  groups,
  hideIneligible,
});

/** Returns the shared filters that a screen's results are computed from. */
export default function useDeferredFilters(selector = selectAllFilters) {
  return useDeferredStore(useStores().filters, selector);
}
