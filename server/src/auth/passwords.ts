import { hash, verify } from '@node-rs/argon2';

import { HttpError } from '../http/errors';

// Both are argon2id, the library's default. The first is OWASP's recommended cost.
const CHOSEN_COST = { memoryCost: 19_456, timeCost: 2 };
// 80 random bits need no stretching, and an import makes thousands of them.
const TEMPORARY_COST = { memoryCost: 64, timeCost: 1 };

export interface StoredPassword {
  passwordHash: string;
  mustChangePassword: boolean;
}

/** Keyboards compose accented letters differently. */
const normalized = (password: string): string => password.normalize('NFKC');

export function hashChosenPassword(password: string): Promise<string> {
  return hash(normalized(password), CHOSEN_COST);
}

export function hashTemporaryPassword(password: string): Promise<string> {
  return hash(password, TEMPORARY_COST);
}

/** Every refusal takes equally long, so that timing does not tell which accounts exist. */
export async function passwordMatches(
  stored: StoredPassword | undefined,
  password: string,
): Promise<boolean> {
  if (stored && (await verify(stored.passwordHash, normalized(password)))) return true;
  if (!stored || stored.mustChangePassword) await hashChosenPassword(password);
  return false;
}

export function wrongPassword(field: string, message = 'Wrong password'): HttpError {
  return new HttpError(401, 'wrong_password', message, { [field]: message });
}
