import useI18n from '../../hooks/useI18n';
import { formatLocation, formatUnits, joinTexts } from '../../i18n/noticeText';
import IconRow from '../common/IconRow';
import SiteNames, { listDistinctValues } from './SiteNames';

/** Where a notice's homes are. With `sites`, it locates and names only those. `hasUnits` adds the notice's total. */
export default function NoticeLocation({ notice, sites, hasUnits = false }) {
  const i18n = useI18n();
  const regionCodes = listDistinctValues(sites ?? [], 'regionCode');
  const isNarrowed = regionCodes.length > 0 && sites.length < notice.sites.length;
  const units = hasUnits && notice.units && formatUnits(i18n, notice.units);
  const parts = isNarrowed
    ? [formatLocation(i18n, { regionCodes, sites }), units && i18n.t('card.totalUnits', { units })]
    : [formatLocation(i18n, notice), units];
  return (
    <>
      <IconRow icon="location-outline" text={joinTexts(parts)} />
      {sites && <SiteNames sites={sites} />}
    </>
  );
}
