import type { Role } from '@vialtrail/core/vocabulary';

import { HttpError } from '../http/errors';

/**
 * Who may call a route:
 * - `public`: anyone
 * - `signedIn`: any account, even with a temporary password
 * - `anyAdmin`: an admin, perhaps with no company yet
 * - `staff`: anyone of a company, in either role
 * - `admin`: an admin of a company
 */
export type Access = 'public' | 'signedIn' | 'anyAdmin' | 'staff' | 'admin';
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
  const { role } = access === 'anyAdmin' ? account : asCaller(account);
  if (role !== 'admin' && access !== 'staff') {
    throw new HttpError(403, 'admins_only', 'Only an admin can do this');
  }
}

export function signedOut(): HttpError {
  return new HttpError(401, 'signed_out', 'Sign in to continue');
}
