import { randomBytes } from 'node:crypto';

import { LIMITS } from '@vialtrail/core/limits';
import { addHours } from '@vialtrail/core/time';

import { hashTemporaryPassword } from './passwords';
import type { credentials } from './tables';

const ENROLMENT_HOURS = 72;
/** 32 characters, so that a byte picks one evenly. None can be misread as another. */
const ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';
const BADGE_LENGTH = 10;
export const PASSWORD_BYTES = 16;

export type CredentialsRow = typeof credentials.$inferSelect;

function typeable(bytes: Buffer): string {
  return Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

export function temporaryPasswordFrom(bytes: Buffer = randomBytes(PASSWORD_BYTES)): string {
  return typeable(bytes).replace(/.{4}(?=.)/g, '$&-');
}

/** Already in the form in which badges compare. */
export function newBadgeCode(): string {
  return typeable(randomBytes(BADGE_LENGTH)).toUpperCase();
}

export function newEnrolToken(): string {
  return randomBytes(16).toString('hex');
}

/** What a new or reset account holds until its owner chooses a password. */
export async function temporaryCredentials(
  staffId: string,
  temporaryPassword: string,
  now: string,
): Promise<CredentialsRow> {
  return {
    staffId,
    passwordHash: await hashTemporaryPassword(temporaryPassword),
    mustChangePassword: true,
    passwordExpires: addHours(now, LIMITS.temporaryPasswordDays * 24),
    enrolToken: newEnrolToken(),
    enrolTokenExpires: addHours(now, ENROLMENT_HOURS),
  };
}
