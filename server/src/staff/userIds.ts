import { randomBytes, randomInt } from 'node:crypto';

const LONGEST = 12;
const FEWEST_DIGITS = 4;

/** "Dana Reyes" gives something like dreyes4821. Each clash adds a digit. */
export function suggestUserId(name: string, clashes: number): string {
  const words =
    name
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^a-z\s]/g, '')
      .match(/[a-z]+/g) ?? [];
  const [first = '', ...others] = words;
  const stem = others.length > 0 ? first.charAt(0) + others.at(-1) : first;
  const digits = Math.min(FEWEST_DIGITS + clashes, LONGEST);
  const letters = (stem.length > 1 ? stem : 'user').slice(0, LONGEST - digits);
  return letters + randomInt(10 ** (digits - 1), 10 ** digits);
}

/** For a deleted account, whose own user ID would give its name away. */
export function anonymousUserId(): string {
  return randomBytes(LONGEST / 2).toString('hex');
}
