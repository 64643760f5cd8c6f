import { useStore } from 'zustand';
import DistrictSection from './DistrictSection';

export default function DistrictSections({ draftStore }) {
  const regionCodes = useStore(draftStore, (draft) => draft.regions);
  return regionCodes.map((code) => <DistrictSection key={code} regionCode={code} draftStore={draftStore} />);
}
