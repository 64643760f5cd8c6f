import { listReadableRuleSets } from '@munpae/domain';
import { useNoticeStore } from '../../hooks/stores';
import OptionChipGroup from './OptionChipGroup';

/** The cities, counties and boroughs of a province. They come with the rule data, because districts change. */
export default function DistrictInput({ regionCode, ...groupProps }) {
  const ruleSets = useNoticeStore((state) => state.ruleSets);
  const districts = listReadableRuleSets(ruleSets)[0]?.geography[regionCode]?.districts ?? [];
  return <OptionChipGroup options={districts.map((name) => ({ value: name, label: name }))} {...groupProps} />;
}
