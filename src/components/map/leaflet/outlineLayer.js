import L from 'leaflet';
import { feature } from 'topojson-client';
import { colors } from '../../../theme';
import { TILE_SIZE } from '../markerIndex';
import outlines from './outlines.generated.json';

const MAX_PIXEL_RATIO = 2;

// Projected once, to the pixels of zoom 0.
const POLYGONS = feature(outlines.topology, 'districts')
  .features.flatMap(({ geometry }) => geometry?.coordinates ?? [])
  .map((polygon) => {
    const rings = polygon.map((ring) => ring.map(([lng, lat]) => L.CRS.EPSG3857.latLngToPoint({ lat, lng }, 0)));
    return { rings, bounds: L.bounds(rings[0]) };
  });

function createTile({ x, y, z }) {
  const canvas = document.createElement('canvas');
  const pixelRatio = Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO);
  canvas.width = canvas.height = TILE_SIZE * pixelRatio;
  const tileSpan = TILE_SIZE / 2 ** z;
  const tileBounds = L.bounds([x * tileSpan, y * tileSpan], [(x + 1) * tileSpan, (y + 1) * tileSpan]);
  const scale = canvas.width / tileSpan;
  const context = canvas.getContext('2d');
  Object.assign(context, {
    fillStyle: colors.page,
    strokeStyle: colors.mapOutline,
    lineWidth: pixelRatio,
    lineJoin: 'bevel',
  });
  for (const { rings, bounds } of POLYGONS) {
    if (!bounds.intersects(tileBounds)) continue;
    for (const ring of rings) {
      ring.forEach((point, index) => {
        context[index === 0 ? 'moveTo' : 'lineTo'](
          (point.x - tileBounds.min.x) * scale,
          (point.y - tileBounds.min.y) * scale,
        );
      });
    }
  }
  context.fill();
  context.stroke();
  return canvas;
}

const OutlineLayer = L.GridLayer.extend({ createTile });

/** District outlines as canvas tiles, so that a pan draws only the tiles that it reveals. */
export const createOutlineLayer = () => new OutlineLayer({ noWrap: true, updateWhenIdle: false });
