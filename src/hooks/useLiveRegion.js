import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// Typing and repeated taps announce only the last value.
const DEBOUNCE_MS = 400;

/**
 * Has the screen reader announce each change of `text`, and returns the props for the element that shows it. Phones get
 * none: iOS has no live regions, and Android maps `aria-live` on no Text and on no View that Fabric flattens.
 */
export default function useLiveRegion(text, { announcesOnMount = false } = {}) {
  const navigation = use(NavigationContext);
  const previousTextRef = useRef(announcesOnMount ? null : text);

  useEffect(() => {
    if (text === previousTextRef.current) return undefined;
    const timeoutId = setTimeout(() => {
      previousTextRef.current = text;
      const isScreenFocused = navigation?.isFocused() ?? true;
      if (text && isScreenFocused) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }, DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [navigation, text]);

  return null;
}
