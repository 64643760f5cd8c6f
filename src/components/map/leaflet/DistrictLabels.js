import { isPointInBounds } from '@munpae/domain';
import L from 'leaflet';
import { useMemo } from 'react';
import useI18n from '../../../hooks/useI18n';
import { formatRegion } from '../../../i18n/noticeText';
import DistrictLabel from './DistrictLabel';
import outlines from './outlines.generated.json';

const MIN_DISTRICT_ZOOM = 8;
const MIN_WARD_ZOOM = 10.5;
const MAX_LABEL_COUNT = 60;
// In pixels, between centres.
const LABEL_CLEARANCE = { x: 72, y: 60 };
const MARKER_CLEARANCE = { x: 44, y: 31 };
// A district's pins are at its label's point, so the label moves under them.
const LABEL_OFFSETS = [0, 34];

const projectPoint = (point, zoom) => L.CRS.EPSG3857.latLngToPoint(point, zoom);

const isClearOf = (pixels, { x, y }, clearance) =>
  pixels.every((pixel) => Math.abs(pixel.x - x) >= clearance.x || Math.abs(pixel.y - y) >= clearance.y);

/** Drops each label within LABEL_CLEARANCE of an earlier one. It depends on the zoom only, so a pan never swaps labels. */
function selectLabels(zoom, locale) {
  const candidates =
    zoom < MIN_DISTRICT_ZOOM
      ? outlines.regionLabels.map(([regionCode, ...point]) => [formatRegion({ locale }, regionCode), ...point])
      : [...outlines.districtLabels, ...(zoom < MIN_WARD_ZOOM ? [] : outlines.wardLabels)];
  const labels = [];
  for (const [name, lat, lng] of candidates) {
    const pixel = projectPoint({ lat, lng }, zoom);
    if (isClearOf(labels, pixel, LABEL_CLEARANCE)) labels.push({ name, lat, lng, ...pixel });
  }
  return labels;
}

export default function DistrictLabels({ map, markers, viewport: { bounds, zoom } }) {
  const { locale } = useI18n();
  const labels = useMemo(() => selectLabels(zoom, locale), [zoom, locale]);
  const markerPixels = markers.map((marker) => projectPoint(marker, zoom));

  function renderLabel({ x, y, ...label }) {
    const offset = LABEL_OFFSETS.find((offsetY) => isClearOf(markerPixels, { x, y: y + offsetY }, MARKER_CLEARANCE));
    return offset === undefined ? null : (
      <DistrictLabel key={`${label.lat},${label.lng}`} map={map} offset={offset} {...label} />
    );
  }

  return labels
    .filter((label) => isPointInBounds(label, bounds))
    .slice(0, MAX_LABEL_COUNT)
    .map(renderLabel);
}
