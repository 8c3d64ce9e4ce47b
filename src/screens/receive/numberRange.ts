import { sealKey } from '@vialtrail/core/custody/seals';
import { LIMITS } from '@vialtrail/core/limits';
import { numberText } from '@vialtrail/core/words/quantities';

// Nine digits count exactly; any before them belong to the prefix.
const NUMBERED = /^(.*?)(\d{1,9})$/;

/** "F-0101" and 24 give "F-0125". Empty if it does not end in a number. */
export function numberAfter(first: string, steps: number): string {
  const [, prefix, digits] = NUMBERED.exec(first.trim()) ?? [];
  return digits ? prefix + String(Number(digits) + steps).padStart(digits.length, '0') : '';
}

interface Range {
  numbers: string[];
  problems: { firstNo?: string; lastNo?: string };
}

/** The control numbers from first to last. The last may leave out the prefix. */
export function numberRange(first: string, last: string): Range {
  const refused = (problems: Range['problems']): Range => ({ numbers: [], problems });
  const [, prefix = '', from] = NUMBERED.exec(first.trim()) ?? [];
  const [, lastPrefix, to] = NUMBERED.exec(last.trim()) ?? [];
  if (!from) return refused({ firstNo: 'Enter a number, such as F-0101' });
  if (!to) return refused({ lastNo: 'Enter the last vial’s number' });
  if (lastPrefix && sealKey(lastPrefix) !== sealKey(prefix))
    return refused({ lastNo: 'Start it the same way as the first number' });

  const length = Number(to) - Number(from) + 1;
  if (length < 1) return refused({ lastNo: 'This cannot come before the first number' });
  if (length > LIMITS.entriesPerAction)
    return refused({ lastNo: `Receive at most ${numberText(LIMITS.entriesPerAction)} at a time` });
  return { numbers: Array.from({ length }, (_, index) => numberAfter(first, index)), problems: {} };
}
