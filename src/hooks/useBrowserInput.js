import { useEffect } from 'react';
import { Platform } from 'react-native';

const MAX_CLICK_DISTANCE = 16;
const SPACE_KEY_SELECTOR = ':is([role=checkbox], [role=radio], [role=tab]):not(input)';

/** A swipe area captures the mouse, so a drag in or into one ends with a click, which Pressable takes for a press. */
function cancelClicksAfterDrags(listenerOptions) {
  let start = null;
  function handleClick(event) {
    // `detail` is 0 for a click without a pointer.
    if (event.detail === 0 || start?.pointerType !== 'mouse') return;
    const distance = Math.hypot(event.clientX - start.clientX, event.clientY - start.clientY);
    if (distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }
  document.addEventListener('pointerdown', (event) => (start = event), listenerOptions);
  document.addEventListener('click', handleClick, listenerOptions);
}

/** react-native-web's Pressable handles Space for the button role only. */
function handleSpaceKey(event) {
  if (event.key !== ' ' || !event.target.matches(SPACE_KEY_SELECTOR)) return;
  event.preventDefault();
  if (!event.repeat) event.target.click();
}

/** Adds the mouse and keyboard handling that Pressable lacks in a browser. */
export default function useBrowserInput() {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const controller = new AbortController();
    const listenerOptions = { capture: true, signal: controller.signal };
    cancelClicksAfterDrags(listenerOptions);
    document.addEventListener('keydown', handleSpaceKey, listenerOptions);
    return () => controller.abort();
  }, []);
}
