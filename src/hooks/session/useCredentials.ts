import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PasswordChange, SignIn } from '@vialtrail/core/contract/auth';
import { create } from 'zustand';

import type { ApiError } from '../../api/apiError';
import { deleteOwnAccount, postPasswordChange, postSignIn } from '../../api/endpoints/account';
import { acceptSignIn, forgetSignIn } from '../../store/session';

/** Held in memory between signing in and choosing a password, so that it is typed only once. */
export const useTemporaryPassword = create(() => '');

export function useSignIn(): UseMutationResult<void, ApiError, SignIn> {
  return useMutation({
    gcTime: 0,
    mutationFn: async (credentials) => {
      const answer = await postSignIn(credentials);
      useTemporaryPassword.setState(answer.mustChangePassword ? credentials.password : '');
      await acceptSignIn(answer);
    },
  });
}

export function usePasswordChange(): UseMutationResult<void, ApiError, PasswordChange> {
  return useMutation({
    gcTime: 0,
    mutationFn: async (change) => {
      await acceptSignIn(await postPasswordChange(change));
      useTemporaryPassword.setState('');
    },
  });
}

/** Takes the account's password. */
export function useAccountDeletion(): UseMutationResult<void, ApiError, string> {
  return useMutation({ gcTime: 0, mutationFn: deleteOwnAccount, onSuccess: () => forgetSignIn() });
}
