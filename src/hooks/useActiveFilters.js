import { listActiveFilters } from '@munpae/domain';
import { useShallow } from 'zustand/react/shallow';
import { PROFILE_FILTERS } from '../stores/filterStore';
import { useFilterStore, useProfileStore } from './stores';

/** Returns `{ name, value }` for each selection that has an effect, among the result of `selectFilters(filters)`. */
export default function useActiveFilters(selectFilters) {
  const hasProfile = useProfileStore((state) => state.profile !== null);
  const filters = useFilterStore(useShallow((state) => ({ ...selectFilters(state.filters), query: '' })));
  return listActiveFilters(filters).filter(({ name }) => hasProfile || !PROFILE_FILTERS.includes(name));
}
