/** The time at which every test starts: a Friday, 10:00 in China. */
export const START_TIME = '2027-01-08T02:00:00.000Z';

/** The offset from the system time that gives a running clock, which reads `START_TIME` now. */
export const computeClockOffsetMs = () => Date.parse(START_TIME) - Date.now();

/** Shifts the clock that the app reads. It also runs in a browser, so it uses no other binding. */
export function shiftDeviceClock(offsetMs) {
  const getSystemTimeMs = Date.now;
  Date.now = () => getSystemTimeMs() + offsetMs;
}
