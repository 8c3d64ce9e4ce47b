import type { PasswordChange, Preferences, SignedIn, SignIn } from '@vialtrail/core/contract/auth';
import type { Staff } from '@vialtrail/core/contract/staff';

import { client } from '../client';

const HEALTH_TIMEOUT_MS = 8000;

export async function checkServer(address: string): Promise<true> {
  await client.get('/health', { baseURL: address, timeout: HEALTH_TIMEOUT_MS });
  return true;
}

export async function postSignIn(credentials: SignIn): Promise<SignedIn> {
  return (await client.post<SignedIn>('/auth/signin', credentials)).data;
}

export async function postPasswordChange(change: PasswordChange): Promise<SignedIn> {
  return (await client.post<SignedIn>('/auth/change-password', change)).data;
}

export async function fetchAccount(): Promise<Staff> {
  return (await client.get<Staff>('/account')).data;
}

export async function deleteOwnAccount(password: string): Promise<void> {
  await client.delete('/account', { data: { password } });
}

export async function fetchPreferences(): Promise<Preferences> {
  return (await client.get<Preferences>('/account/preferences')).data;
}

export async function putPreferences(preferences: Preferences): Promise<Preferences> {
  return (await client.put<Preferences>('/account/preferences', preferences)).data;
}
