import { isPointInBounds } from '@munpae/domain';
import L from 'leaflet';
import { memo, useMemo } from 'react';
import useI18n from '../../../hooks/useI18n';
import { formatRegion } from '../../../i18n/noticeText';
import DistrictLabel from './DistrictLabel';
import outlines from './outlines.generated.json';

const MIN_DISTRICT_ZOOM = 8;
const MIN_WARD_ZOOM = 10.5;
const MIN_LABEL_SPACING_PX = { x: 72, y: 52 };
const MAX_LABEL_COUNT = 80;

/** Drops each label that would crowd an earlier one. It depends on the zoom only, so a pan never swaps labels. */
function selectLabels(zoom, i18n) {
  const candidates =
    zoom < MIN_DISTRICT_ZOOM
      ? outlines.regionLabels.map(([regionCode, ...point]) => [formatRegion(i18n, regionCode), ...point])
      : [...outlines.districtLabels, ...(zoom < MIN_WARD_ZOOM ? [] : outlines.wardLabels)];
  const labels = [];
  for (const [name, lat, lng] of candidates) {
    const { x, y } = L.CRS.EPSG3857.latLngToPoint({ lat, lng }, zoom);
    const isNear = (other) =>
      Math.abs(other.x - x) < MIN_LABEL_SPACING_PX.x && Math.abs(other.y - y) < MIN_LABEL_SPACING_PX.y;
    if (!labels.some(isNear)) labels.push({ name, lat, lng, x, y });
  }
  return labels;
}

function DistrictLabels({ map, viewport: { bounds, zoom } }) {
  const { t, locale } = useI18n();
  const labels = useMemo(() => selectLabels(zoom, { t, locale }), [zoom, t, locale]);
  return labels
    .filter((label) => isPointInBounds(label, bounds))
    .slice(0, MAX_LABEL_COUNT)
    .map(({ name, lat, lng }) => <DistrictLabel key={`${lat},${lng}`} map={map} name={name} lat={lat} lng={lng} />);
}

export default memo(DistrictLabels);
