import type { Role } from '@vialtrail/core/vocabulary';

import { HttpError } from '../http/errors';

/**
 * Who may call a route. Each level narrows the one before:
 * - `public`: anyone
 * - `signedIn`: any account, even with a temporary password
 * - `account`: with a password of its own, and perhaps no company yet
 * - `staff`: of a company, in either role
 * - `admin`: an admin of a company
 */
export type Access = 'public' | 'signedIn' | 'account' | 'staff' | 'admin';
export const DEFAULT_ACCESS: Access = 'admin';

export interface Account {
  signInId: string;
  staffId: string;
  companyId: string | null;
  role: Role;
  unitId: string | null;
  mustChangePassword: boolean;
}

export interface Caller extends Account {
  companyId: string;
}

export function asCaller({ companyId, ...account }: Account): Caller {
  if (!companyId) throw new HttpError(403, 'no_company', 'Set up your company first');
  return { ...account, companyId };
}

export function requireAccess(account: Account, access: Access): void {
  if (access === 'signedIn') return;
  if (account.mustChangePassword) {
    throw new HttpError(403, 'must_change_password', 'Change your temporary password first');
  }
  if (access === 'account') return;
  if (asCaller(account).role !== 'admin' && access === 'admin') {
    throw new HttpError(403, 'admins_only', 'Only an admin can do this');
  }
}

export function signedOut(): HttpError {
  return new HttpError(401, 'signed_out', 'Sign in to continue');
}
