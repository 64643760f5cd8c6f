import { formatInteger, getStatus } from '@munpae/domain';
import { formatSiteLocation } from '../../i18n/noticeText';

export const formatCount = (t, key, count) => t(key, { count, formattedCount: formatInteger(count) });

/** Returns the marker with its pin's `status` and the `label` that screen readers announce. */
export function describeMarker(i18n, marker, today) {
  const { t } = i18n;
  if (!marker.pin) return { ...marker, status: null, label: formatCount(t, 'map.cluster', marker.pinCount) };
  const { notice, site } = marker.pin;
  const status = getStatus(notice, today);
  const location = t('notice.approximateLocation', { location: formatSiteLocation(i18n, site) });
  return { ...marker, status, label: [notice.title, t(`status.${status}`), location].join(', ') };
}
