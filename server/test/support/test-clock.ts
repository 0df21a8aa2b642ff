const START_TIME = '2027-01-09T15:00:00.000Z';

/** A clock that moves only when a test moves it. It starts at 09:00 in Chicago. */
export function createTestClock() {
  let currentTimeMs = Date.parse(START_TIME);
  return {
    getCurrentTime: () => new Date(currentTimeMs),
    setTime(timestamp = START_TIME) {
      currentTimeMs = Date.parse(timestamp);
    },
    advanceTime(durationMs: number) {
      currentTimeMs += durationMs;
    },
  };
}
