/** The default is 09:00 on Saturday 2027-01-09 in Chicago, the zone of the fake device locale. */
export function createFakeClock(initialTime = '2027-01-09T15:00:00.000Z') {
  let currentTimeMs = Date.parse(initialTime);
  return {
    getCurrentTime: () => new Date(currentTimeMs),
    setCurrentTime(time: string) {
      currentTimeMs = Date.parse(time);
    },
    advanceTime(durationMs: number) {
      currentTimeMs += durationMs;
    },
  };
}
