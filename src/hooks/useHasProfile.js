import { useProfileStore } from './stores';

export default function useHasProfile() {
  return useProfileStore((state) => state.profile !== null);
}
