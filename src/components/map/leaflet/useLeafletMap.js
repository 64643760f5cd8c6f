import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { COUNTRY_BOUNDS, scaleBounds } from '../geometry';
import { MAX_ZOOM, MIN_ZOOM } from '../markerIndex';
import { createOutlineLayer } from './outlineLayer';

const USER_INPUT_EVENTS = 'pointerdown wheel keydown';
const REMOVAL_DELAY_MS = 500;

const toLatLngBounds = ({ south, west, north, east }) => L.latLngBounds([south, west], [north, east]);

function getViewport(map) {
  const bounds = map.getBounds();
  return {
    bounds: { south: bounds.getSouth(), west: bounds.getWest(), north: bounds.getNorth(), east: bounds.getEast() },
    zoom: map.getZoom(),
  };
}

function createMap(container, tileUrl) {
  return L.map(container, {
    layers: [tileUrl ? L.tileLayer(tileUrl) : createOutlineLayer()],
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0.25,
    maxBounds: toLatLngBounds(scaleBounds(COUNTRY_BOUNDS, 2)),
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
  });
}

/** Returns `{ containerRef, map }`. `map` is null until the element that takes the ref has a size. */
export default function useLeafletMap({ tileUrl, cameraBounds, onViewportChange, onUserInput, onMapPress }) {
  const [map, setMap] = useState(null);
  const isZoomingRef = useRef(false);

  const containerRef = useCallback(
    (container) => {
      let newMap;
      // Banners resize the container too. Its size is zero while another screen covers the tabs.
      const resizeObserver = new ResizeObserver(() => {
        if (container.clientHeight === 0) return;
        newMap = newMap?.invalidateSize() ?? createMap(container, tileUrl);
        setMap(newMap);
      });
      resizeObserver.observe(container);
      return () => {
        resizeObserver.disconnect();
        // Leaflet 1.9 throws at the end of a zoom animation if the map was removed during it.
        setTimeout(() => newMap?.remove(), REMOVAL_DELAY_MS);
      };
    },
    [tileUrl],
  );

  const handleMoveEnd = useEffectEvent(() => onViewportChange(getViewport(map)));
  const handleClick = useEffectEvent(() => onMapPress());
  useEffect(() => {
    const handlers = {
      zoomstart: () => (isZoomingRef.current = true),
      zoomend: () => (isZoomingRef.current = false),
      moveend: () => handleMoveEnd(),
      click: () => handleClick(),
    };
    map?.on(handlers);
    return () => map?.off(handlers);
  }, [map]);

  const handleUserInput = useEffectEvent(() => onUserInput());
  useEffect(() => {
    if (!map) return undefined;
    const listener = () => handleUserInput();
    L.DomEvent.on(map.getContainer(), USER_INPUT_EVENTS, listener);
    return () => L.DomEvent.off(map.getContainer(), USER_INPUT_EVENTS, listener);
  }, [map]);

  useEffect(() => {
    const moveCamera = () => map?.fitBounds(toLatLngBounds(cameraBounds));
    // Leaflet discards a move that is requested during a zoom animation.
    if (isZoomingRef.current) map.once('zoomend', moveCamera);
    else moveCamera();
    return () => map?.off('zoomend', moveCamera);
  }, [cameraBounds, map]);

  return { containerRef, map };
}
