import { getStatus } from '@munpae/domain';
import { formatCount, formatSiteLocation } from '../../i18n/noticeText';

const STATUS_LABEL_KEYS = { POSTPONED: 'notice.postponed', START_UNKNOWN: 'notice.startUnknown' };

/** A notice without a location may cover the area, so the text claims "no notices" only if there is none. */
export const formatEmptyArea = (t, unlocatedCount) =>
  unlocatedCount > 0 ? formatCount(t, 'map.noPins', unlocatedCount) : t('map.emptyArea');

function getPinStatus(notice, today) {
  if (notice.isPostponed) return 'POSTPONED';
  const status = getStatus(notice, today);
  return status === 'UPCOMING' && !notice.applyStart ? 'START_UNKNOWN' : status;
}

/** Returns the marker with its pin's `status` and the `label` that screen readers announce. */
export function describeMarker(i18n, marker, today) {
  const { t } = i18n;
  const { notice, noticeCount, points } = marker;
  if (!notice) return { ...marker, status: null, label: formatCount(t, 'map.cluster', noticeCount) };
  const [site] = points[0].sitesByNotice.get(notice);
  const status = getPinStatus(notice, today);
  const location = t('notice.approximateLocation', { location: formatSiteLocation(i18n, site) });
  const statusLabel = t(STATUS_LABEL_KEYS[status] ?? `status.${status}`);
  return { ...marker, status, label: [notice.title, statusLabel, location].join(', ') };
}
