import { useNavigation } from '@react-navigation/native';
import { useStores } from './stores';

/** Returns `openProfile(filterName)`. On return from the form, the filter is on if a profile was saved. */
export default function useProfileFilter() {
  const navigation = useNavigation();
  const { filters, profile } = useStores();
  return (filterName) => {
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      filters.getState().updateFilters({ [filterName]: profile.getState().profile !== null });
    });
    navigation.navigate('Profile');
  };
}
