import useDeferredStore from '../../hooks/useDeferredStore';
import DistrictSection from './DistrictSection';

const selectRegions = (draft) => draft.regions;

export default function DistrictSections({ draftStore }) {
  const regionCodes = useDeferredStore(draftStore, selectRegions);
  return regionCodes.map((code) => <DistrictSection key={code} regionCode={code} draftStore={draftStore} />);
}
