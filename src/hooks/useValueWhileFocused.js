import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` as of the last time the screen was focused, so that a hidden tab recomputes nothing. */
export default function useValueWhileFocused(value) {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return isFocused ? value : focusedValue;
}
