/** Runs with real time, from wherever it was last moved to. */
export function createTestClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (milliseconds: number) => void (offset += milliseconds),
    set: (instant: string | Date) => void (offset = new Date(instant).getTime() - Date.now()),
    reset: () => void (offset = 0),
  };
}
