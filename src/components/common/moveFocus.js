import { AccessibilityInfo } from 'react-native';

export const moveFocus = (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
