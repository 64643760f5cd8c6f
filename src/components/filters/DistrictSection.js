import { listDistrictKeys, parseDistrictKey } from '@munpae/domain';
import { memo, useMemo } from 'react';
import { useNoticeStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatRegion } from '../../i18n/noticeText';
import FilterSection from './FilterSection';

/** The cities and districts of one selected region that have a notice or are already selected. */
function DistrictSection({ regionCode, selection, onToggle }) {
  const i18n = useI18n();
  const notices = useNoticeStore((state) => state.listedNotices);
  const noticeDistrictKeys = useMemo(() => listDistrictKeys(notices, regionCode), [notices, regionCode]);
  const selectedKeys = selection.filter((key) => parseDistrictKey(key).regionCode === regionCode);
  const districtKeys = [...new Set([...noticeDistrictKeys, ...selectedKeys])];
  if (districtKeys.length === 0) return null;
  return (
    <FilterSection
      title={i18n.t('filters.districts', { region: formatRegion(i18n, regionCode) })}
      name="districts"
      options={districtKeys}
      selection={selection}
      onToggle={onToggle}
    />
  );
}

export default memo(DistrictSection);
