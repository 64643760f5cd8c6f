import { listActiveFilters } from '@munpae/domain';
import { useShallow } from 'zustand/react/shallow';
import { PROFILE_FILTERS } from '../stores/filterStore';
import { useFilterStore } from './stores';
import useHasProfile from './useHasProfile';

/** Returns `{ name, value }` for each selection that has an effect, among the result of `selectFilters(filters)`. */
export default function useActiveFilters(selectFilters) {
  const hasProfile = useHasProfile();
  const filters = useFilterStore(useShallow((state) => ({ ...selectFilters(state.filters), query: '' })));
  return listActiveFilters(filters).filter(({ name }) => hasProfile || !PROFILE_FILTERS.includes(name));
}
