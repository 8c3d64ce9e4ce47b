import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SignedIn } from '@vialtrail/core/contract/auth';
import type { Staff } from '@vialtrail/core/contract/staff';
import { create } from 'zustand';

import type { Secrets } from '../device/device';

const SIGN_IN_SECRET = 'sign-in';
const ADDRESS_KEY = 'server-address';
const OPENED_KEY = 'opened-before';

export interface Session {
  serverAddress: string;
  account: Staff | null;
  mustChangePassword: boolean;
  tokens: Pick<SignedIn, 'accessToken' | 'refreshToken'> | null;
  /** The last sign-in was not ended on this device. */
  endedByServer: boolean;
}

const NOBODY = { account: null, mustChangePassword: false, tokens: null };

export const useSession = create<Session>(() => ({
  ...NOBODY,
  serverAddress: '',
  endedByServer: false,
}));

export function authorization({ tokens }: Session): string | null {
  return tokens && `Bearer ${tokens.accessToken}`;
}

let keychain: Secrets;

export async function loadSession(secrets: Secrets, defaultAddress: string): Promise<void> {
  keychain = secrets;
  useSession.setState({ ...NOBODY, serverAddress: defaultAddress });
  try {
    const serverAddress = await AsyncStorage.getItem(ADDRESS_KEY);
    if (serverAddress) useSession.setState({ serverAddress });
    // The keychain of iOS outlives the app, and whoever installs it again must not be signed in.
    if (!(await AsyncStorage.getItem(OPENED_KEY))) {
      await secrets.remove(SIGN_IN_SECRET);
      await AsyncStorage.setItem(OPENED_KEY, 'yes');
    }
    const kept = await secrets.read(SIGN_IN_SECRET);
    if (kept) useSession.setState(JSON.parse(kept) as Partial<Session>);
  } catch (error) {
    console.warn('The stored sign-in could not be read', error);
  }
}

async function keepSignIn(change: Partial<Session>): Promise<void> {
  useSession.setState(change);
  const { account, mustChangePassword, tokens } = useSession.getState();
  await keychain.write(SIGN_IN_SECRET, JSON.stringify({ account, mustChangePassword, tokens }));
}

export function acceptSignIn(answer: SignedIn): Promise<void> {
  const { staff, mustChangePassword, accessToken, refreshToken } = answer;
  return keepSignIn({
    account: staff,
    mustChangePassword,
    tokens: { accessToken, refreshToken },
    endedByServer: false,
  });
}

export function updateAccount(account: Staff): Promise<void> {
  return keepSignIn({ account });
}

export function forgetSignIn({ endedByServer = false } = {}): Promise<void> {
  useSession.setState({ ...NOBODY, endedByServer });
  return keychain.remove(SIGN_IN_SECRET);
}

export function setServerAddress(serverAddress: string): Promise<void> {
  useSession.setState({ serverAddress });
  return AsyncStorage.setItem(ADDRESS_KEY, serverAddress);
}
