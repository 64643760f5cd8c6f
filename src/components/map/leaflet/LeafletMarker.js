import L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

const FOCUS_PADDING_PX = [30, 90];
const PRESSABLE_Z_INDEX_OFFSET = 10_000;

function createMarkerElement(isPressable) {
  const element = document.createElement('div');
  Object.assign(element.style, { position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' });
  const attributes = isPressable ? { role: 'button', tabindex: 0 } : { 'aria-hidden': true };
  Object.entries(attributes).forEach(([name, value]) => element.setAttribute(name, value));
  return element;
}

/**
 * Centres `children` on a point. React renders them through a portal, so no text reaches Leaflet as HTML.
 * With `onPress` it is a button named `label`; otherwise it is decoration.
 */
export default function LeafletMarker({ map, lat, lng, label, onPress, children }) {
  const isPressable = Boolean(onPress);
  const [element] = useState(() => createMarkerElement(isPressable));
  const handlePress = useEffectEvent(() => onPress());

  useEffect(() => {
    const marker = L.marker([lat, lng], {
      icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      interactive: isPressable,
      keyboard: false,
      zIndexOffset: isPressable ? PRESSABLE_Z_INDEX_OFFSET : 0,
    });
    // Leaflet's click, unlike the element's own, does not follow a drag that began on the marker.
    marker.on('click', () => handlePress());
    marker.on('keydown', ({ originalEvent }) => {
      if (originalEvent.key !== 'Enter' && originalEvent.key !== ' ') return;
      originalEvent.preventDefault();
      handlePress();
    });
    const revealMarker = () =>
      element.matches(':focus-visible') && map.panInside([lat, lng], { padding: FOCUS_PADDING_PX });
    element.addEventListener('focus', revealMarker);
    marker.addTo(map);
    return () => {
      element.removeEventListener('focus', revealMarker);
      marker.remove();
    };
  }, [element, isPressable, lat, lng, map]);

  useEffect(() => {
    if (label) element.setAttribute('aria-label', label);
  }, [element, label]);

  return createPortal(children, element);
}
