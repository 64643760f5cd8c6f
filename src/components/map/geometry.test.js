import fc from 'fast-check';
import { createBounds, expandBoundsToGrid, getHomeBounds, isInKorea } from './geometry';

const createDegrees = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const span = createDegrees(0.01, 8);

test('the home bounds reach 20 km from the user', () => {
  const { north, east } = getHomeBounds({ lat: 35.18, lng: 129.08 });
  expect((north - 35.18) * 111).toBeCloseTo(20, 0);
  expect((east - 129.08) * 91).toBeCloseTo(20, 0);
});

test('search bounds contain the viewport and are the same for every position in a grid cell', () => {
  const offset = createDegrees(0.001, 0.249);
  fc.assert(
    fc.property(offset, offset, span, span, (latOffset, lngOffset, latSpan, lngSpan) => {
      const viewport = createBounds({ lat: 37.25 + latOffset, lng: 127 + lngOffset }, latSpan, lngSpan);
      const bounds = expandBoundsToGrid(viewport);
      expect(bounds).toEqual(expandBoundsToGrid(createBounds({ lat: 37.375, lng: 127.125 }, latSpan, lngSpan)));
      expect(bounds.south <= viewport.south && bounds.north >= viewport.north).toBe(true);
      expect(bounds.west <= viewport.west && bounds.east >= viewport.east).toBe(true);
    }),
    { seed: 20270107 },
  );
});

test('search bounds stay valid when the whole world is in view', () => {
  const bounds = expandBoundsToGrid(createBounds({ lat: 0, lng: 0 }, 180, 400));
  expect(bounds).toEqual({ south: -90, west: -180, north: 90, east: 180 });
});

test.each([
  ['Seogwipo', 33.25, 126.56, true],
  ['Baengnyeong', 37.96, 124.67, true],
  ['Ulleung', 37.48, 130.9, true],
  ['Busan', 35.05, 129.09, true],
  ['Tsushima', 34.65, 129.46, false],
  ['Fukuoka', 33.59, 130.4, false],
])('%s (%d, %d) is in Korea: %s', (_name, lat, lng, expected) => expect(isInKorea({ lat, lng })).toBe(expected));
