import type { SignedIn } from '@vialtrail/core/contract/auth';
import type { CredentialedStaff } from '@vialtrail/core/contract/staff';

import { request } from '../crew/apiClient.mts';

export const SAMPLE_PASSWORD = 'amber-vial-27';

/** An admin who has not set a company up yet. */
export const NEWCOMER = { name: 'Alex Morgan', userId: 'newadmin' };

/** The user IDs of the crew that the field simulator plays. */
export const SIMULATED_CREW = { medic: 'firemedic', partner: 'firepartner' };

export function enrol(
  serverUrl: string,
  { enrolToken, temporaryPassword }: CredentialedStaff,
): Promise<SignedIn> {
  return request(`${serverUrl}/auth/enrol`, 'POST', {
    enrolToken,
    temporaryPassword,
    newPassword: SAMPLE_PASSWORD,
  });
}
