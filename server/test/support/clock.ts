/** Follows real time until it is set or advanced, and then stands still. */
export function createTestClock(start?: string) {
  let fixed = start === undefined ? undefined : Date.parse(start);
  return {
    now: () => new Date(fixed ?? Date.now()).toISOString(),
    set(instant: string) {
      fixed = Date.parse(instant);
    },
    advance(milliseconds: number) {
      fixed = (fixed ?? Date.now()) + milliseconds;
    },
  };
}
