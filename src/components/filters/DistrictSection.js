import { listDistrictKeys, parseDistrictKey } from '@munpae/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useNoticeStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatRegion } from '../../i18n/noticeText';
import FilterSection from './FilterSection';

/** The cities and districts of one selected region that have a notice or are already selected. */
export default function DistrictSection({ regionCode, draftStore }) {
  const i18n = useI18n();
  const selectedValues = useStore(draftStore, (draft) => draft.districts);
  const notices = useNoticeStore((state) => state.listedNotices);
  const noticeDistrictKeys = useMemo(() => listDistrictKeys(notices, regionCode), [notices, regionCode]);
  const selectedKeys = selectedValues.filter((key) => parseDistrictKey(key).regionCode === regionCode);
  const districtKeys = [...new Set([...noticeDistrictKeys, ...selectedKeys])];
  if (districtKeys.length === 0) return null;
  return (
    <FilterSection
      title={i18n.t('filters.districts', { region: formatRegion(i18n, regionCode) })}
      name="districts"
      options={districtKeys.map((key) => [key, parseDistrictKey(key).name])}
      draftStore={draftStore}
    />
  );
}
