import { setTimeout as sleep } from 'node:timers/promises';

/** Returns a function that resolves at most once per `intervalMs`, also for concurrent callers. */
export function createRateLimiter(intervalMs, signal) {
  let nextSlotMs = 0;
  return async function waitForSlot() {
    const nowMs = performance.now();
    const delayMs = nextSlotMs - nowMs;
    nextSlotMs = Math.max(nextSlotMs, nowMs) + intervalMs;
    if (delayMs > 0) await sleep(delayMs, undefined, { signal });
  };
}
