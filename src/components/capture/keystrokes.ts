const SCANNER_MS_PER_KEY = 35;
const FEWEST_KEYS_TO_TELL = 4;

/**
 * Whether a person typed or pasted a code, given the time of each change to its field. A
 * keyboard-style scanner sends it key by key, faster than fingers can.
 */
export function wasTyped(code: string, changeTimes: number[]): boolean {
  const keys = changeTimes.length;
  if (keys < Math.max(FEWEST_KEYS_TO_TELL, code.length / 2)) return true;
  return Math.max(...changeTimes) - Math.min(...changeTimes) > keys * SCANNER_MS_PER_KEY;
}
