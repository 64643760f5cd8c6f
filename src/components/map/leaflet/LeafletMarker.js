import L from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';

const FOCUS_PADDING_PX = [30, 90];
const PRESSABLE_Z_INDEX_OFFSET = 10_000;
const CONTENT_STYLE = { position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' };

/**
 * Centres `children` `offset` pixels under a point. React renders them, so no text reaches Leaflet as HTML.
 * With `onPress` it is a button named `label`; otherwise it is decoration.
 */
export default function LeafletMarker({ map, lat, lng, offset = 0, label, onPress, children }) {
  const isPressable = Boolean(onPress);
  const contentRef = useRef(null);
  const handlePress = useEffectEvent(() => onPress());

  useEffect(() => {
    const marker = L.marker([lat, lng], {
      icon: L.divIcon({ html: contentRef.current, className: '', iconSize: [0, 0], iconAnchor: [0, -offset] }),
      interactive: isPressable,
      keyboard: false,
      zIndexOffset: isPressable ? PRESSABLE_Z_INDEX_OFFSET : 0,
    });
    // Leaflet's click, unlike the element's own, does not follow a drag that began on the marker.
    marker.on('click', () => handlePress()).addTo(map);
    return () => marker.remove();
  }, [isPressable, lat, lng, map, offset]);

  const buttonProps = {
    role: 'button',
    tabIndex: 0,
    'aria-label': label,
    onFocus: ({ target }) =>
      target.matches(':focus-visible') && map.panInside([lat, lng], { padding: FOCUS_PADDING_PX }),
    onKeyDown(event) {
      if (event.key !== 'Enter' && event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };

  // Leaflet moves the inner element into its pane, and React unmounts the outer one. A portal would instead attach a
  // listener for every React event type to each marker.
  return (
    <div hidden>
      <div ref={contentRef} style={CONTENT_STYLE} {...(isPressable ? buttonProps : { 'aria-hidden': true })}>
        {children}
      </div>
    </div>
  );
}
