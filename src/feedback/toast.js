import { startTransition } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

let closeHandler;

// The library reports a toast that hides, but not one that another replaces.
function replaceCloseHandler(nextHandler) {
  if (closeHandler !== nextHandler) closeHandler?.();
  closeHandler = nextHandler;
}

/**
 * Shows one message above the tab bar, with an optional action such as Undo. `onClose` runs when the toast hides, or
 * when a toast with another `onClose` replaces it.
 */
export function showToast({ message, actionLabel, onAction, onClose }) {
  replaceCloseHandler(onClose);
  AccessibilityInfo.announceForAccessibility(message);
  startTransition(() =>
    Toast.show({
      type: 'message',
      text1: message,
      props: { actionLabel, onAction },
      visibilityTime: onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
      onHide: () => replaceCloseHandler(undefined),
    }),
  );
}

export const hideToast = () => Toast.hide();
