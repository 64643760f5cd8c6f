import { startTransition } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Shows one message above the tab bar, with an optional action such as Undo. */
export function showToast({ message, actionLabel, onAction }) {
  AccessibilityInfo.announceForAccessibility(message);
  startTransition(() =>
    Toast.show({
      type: 'message',
      text1: message,
      props: { actionLabel, onAction },
      visibilityTime: onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    }),
  );
}
