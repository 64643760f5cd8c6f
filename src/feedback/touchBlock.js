import { createStore } from 'zustand/vanilla';

// Android's double-tap timeout is 300 ms, and that of iOS about 350 ms.
const DOUBLE_TAP_TIMEOUT_MS = 350;

export const touchBlockStore = createStore(() => ({ isBlocking: false }));

let timeoutId;

/** Makes `TouchBlocker` absorb the second tap of a double tap whose first tap removed its own target. */
export function blockTouches() {
  clearTimeout(timeoutId);
  touchBlockStore.setState({ isBlocking: true });
  timeoutId = setTimeout(() => touchBlockStore.setState({ isBlocking: false }), DOUBLE_TAP_TIMEOUT_MS);
}
