import { startTransition, useMemo, useState } from 'react';
import { getHomeBounds } from './geometry';

/**
 * Returns `{ bounds, viewport, updateViewport, cameraBounds, moveCamera }`. `viewport` is what the map last reported,
 * or null. `bounds` are "this area": those of the viewport, or those around `homePosition` until the map reports a
 * viewport for it. `cameraBounds` is a new object for each requested move.
 */
export default function useMapArea(homePosition) {
  const homeBounds = useMemo(() => getHomeBounds(homePosition), [homePosition]);
  const [report, setReport] = useState({ viewport: null, homeBounds: null });
  const [camera, setCamera] = useState(null);
  return {
    bounds: report.homeBounds === homeBounds ? report.viewport.bounds : homeBounds,
    viewport: report.viewport,
    // As a transition, rendering the new markers yields to the next gesture.
    updateViewport: (viewport) => startTransition(() => setReport({ viewport, homeBounds })),
    cameraBounds: camera?.homeBounds === homeBounds ? camera.bounds : homeBounds,
    moveCamera: (bounds) => setCamera({ bounds: { ...bounds }, homeBounds }),
  };
}
