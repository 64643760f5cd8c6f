import { startTransition, useMemo, useState } from 'react';
import { getHomeBounds } from './geometry';

/**
 * Returns `{ bounds, homeBounds, viewport, updateViewport }`. `viewport` is what the map last reported, or null.
 * `bounds` are "this area": those of the viewport, or `homeBounds` until the map reports one for `userPosition`.
 */
export default function useMapArea(userPosition) {
  const homeBounds = useMemo(() => getHomeBounds(userPosition), [userPosition]);
  const [report, setReport] = useState({ viewport: null, homeBounds: null });
  return {
    bounds: report.homeBounds === homeBounds ? report.viewport.bounds : homeBounds,
    homeBounds,
    viewport: report.viewport,
    // As a transition, rendering the new markers yields to the next gesture.
    updateViewport: (viewport) => startTransition(() => setReport({ viewport, homeBounds })),
  };
}
