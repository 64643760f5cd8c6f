import useI18n from '../../hooks/useI18n';
import { formatLocation, formatUnits, joinTexts } from '../../i18n/noticeText';
import IconRow from '../common/IconRow';

const MAX_LISTED_NAME_COUNT = 2;

const listDistinctValues = (sites, field) => [...new Set(sites.map((site) => site[field]).filter(Boolean))];

function formatSiteNames({ t }, sites) {
  const names = listDistinctValues(sites, 'name');
  const location = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const count = names.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? t('notice.moreLocations', { location, count }) : location;
}

/** Where a notice's homes are. With `sites`, it locates and names only those. `hasUnits` adds the notice's total. */
export default function NoticeLocation({ notice, sites, hasUnits = false }) {
  const i18n = useI18n();
  const regionCodes = listDistinctValues(sites ?? [], 'regionCode');
  const isNarrowed = regionCodes.length > 0 && sites.length < notice.sites.length;
  const units = hasUnits && notice.units && formatUnits(i18n, notice.units);
  const parts = isNarrowed
    ? [formatLocation(i18n, { regionCodes, sites }), units && i18n.t('card.totalUnits', { units })]
    : [formatLocation(i18n, notice), units];
  const siteNames = sites && formatSiteNames(i18n, sites);
  return (
    <>
      <IconRow icon="location-outline" text={joinTexts(parts)} />
      {siteNames ? <IconRow icon="business-outline" variant="label" text={siteNames} /> : null}
    </>
  );
}
