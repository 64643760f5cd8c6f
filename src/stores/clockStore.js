import { MINUTE_MS, toKoreaDate } from '@munpae/domain';
import { createStore } from 'zustand/vanilla';

export function createClockStore({ services: { clock, appState } }) {
  function readClock() {
    const now = clock.now();
    return { now, today: toKoreaDate(now) };
  }

  return createStore((set, get) => ({
    ...readClock(),

    start() {
      let timer;
      // Aligned to the minute, so that midnight and closing times take effect when they occur.
      function updateTime() {
        clearTimeout(timer);
        set(readClock());
        timer = setTimeout(updateTime, MINUTE_MS - (get().now % MINUTE_MS));
      }
      updateTime();
      const unsubscribe = appState.subscribe((isActive) => isActive && updateTime());
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
  }));
}
