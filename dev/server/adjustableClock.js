/** Returns a clock that runs at real speed, from `startTime` if given, and can be set to another time. */
export function createAdjustableClock(startTime) {
  let offsetMs = startTime === undefined ? 0 : startTime - Date.now();
  return {
    now: () => Date.now() + offsetMs,
    getOffset: () => offsetMs,
    setOffset(value) {
      offsetMs = value;
    },
    setTime(timestamp) {
      offsetMs = timestamp - Date.now();
    },
  };
}
