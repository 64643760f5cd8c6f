/** Returns a clock that runs at real speed and can be set to another time. */
export function createAdjustableClock() {
  let offsetMs = 0;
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
