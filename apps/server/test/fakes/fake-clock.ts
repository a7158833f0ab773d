/** A clock that stands still until a test moves it. */
export function createFakeClock(initialInstant) {
  let nowMs = Date.parse(initialInstant);
  return {
    getNowMs: () => nowMs,
    setTime(instant) {
      nowMs = Date.parse(instant);
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
  };
}
