import type { SignedIn } from '@vialtrail/core/contract/auth';
import axios, { type AxiosError } from 'axios';

import { useConnection } from '../store/connection';
import { acceptSignIn, authorization, forgetSignIn, useSession } from '../store/session';

import { noConnection, toApiError } from './apiError';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** A 401 is the last word: the token is not renewed for another try. */
    noRenewal?: boolean;
    /** Set on the way out, so that a request is never repeated under another account. */
    accountId?: string;
  }
}

export const client = axios.create({ timeout: 20_000 });

let renewal: Promise<void> | null = null;

/** A refresh token works once, so callers share one renewal. */
export function renewTokens(): Promise<void> {
  renewal ??= exchangeRefreshToken().finally(() => (renewal = null));
  return renewal;
}

async function exchangeRefreshToken(): Promise<void> {
  const { tokens } = useSession.getState();
  if (!tokens) return;
  const isCurrent = (): boolean => useSession.getState().tokens === tokens;
  try {
    const { refreshToken } = tokens;
    const reply = await client.post<SignedIn>(
      '/auth/refresh',
      { refreshToken },
      { noRenewal: true },
    );
    if (isCurrent()) await acceptSignIn(reply.data);
  } catch (cause) {
    const error = toApiError(cause);
    if (error.status === 401 && isCurrent()) await forgetSignIn({ endedByServer: true });
    throw error;
  }
}

client.interceptors.request.use((request) => {
  const session = useSession.getState();
  request.accountId = session.account?.id;
  request.baseURL ??= session.serverAddress;
  request.headers.Authorization = authorization(session);
  return request;
});

client.interceptors.response.use(
  (response) => {
    // Our server sends no pages. A Wi-Fi portal does, and its 200 must not pass for a receipt.
    const online = !String(response.headers['content-type']).startsWith('text/html');
    useConnection.setState({ online });
    if (!online) throw noConnection();
    return response;
  },
  async (failure: AxiosError) => {
    if (failure.code === 'ERR_CANCELED') throw failure;
    const error = toApiError(failure);
    useConnection.setState({ online: !error.unreachable });

    const request = failure.config;
    const session = useSession.getState();
    if (error.status !== 401 || error.code === 'wrong_password') throw error;
    if (!request?.accountId || request.accountId !== session.account?.id || request.noRenewal)
      throw error;
    if (request.headers.Authorization === authorization(session)) await renewTokens();
    return client.request({ ...request, noRenewal: true });
  },
);
