import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Activity } from '@vialtrail/core/contract/activity';
import type { Company, CompanyChange, NewCompany } from '@vialtrail/core/contract/company';
import type { Setup } from '@vialtrail/core/contract/setups';

import type { ApiError } from '../../api/apiError';
import { fetchAccount } from '../../api/endpoints/account';
import {
  fetchActivity,
  fetchSetups,
  fetchTimeZones,
  patchCompany,
  postCompany,
} from '../../api/endpoints/company';
import { updateAccount } from '../../store/session';
import { useRefreshLedger } from '../ledger/useRefreshLedger';
import { type Paged, usePagedQuery } from '../usePagedQuery';

const UNCHANGING = { staleTime: Infinity, meta: { live: false, persist: false } };

export function useSetups(): UseQueryResult<Setup[]> {
  return useQuery({ queryKey: ['setups'], queryFn: fetchSetups, ...UNCHANGING });
}

export function useTimeZones(): UseQueryResult<string[]> {
  return useQuery({ queryKey: ['time zones'], queryFn: fetchTimeZones, ...UNCHANGING });
}

export function useCompanySetup(): UseMutationResult<Company, ApiError, NewCompany> {
  return useMutation({
    mutationFn: postCompany,
    // After a failure too: an earlier try may have made the company and lost its answer.
    onSettled: () => fetchAccount().then(updateAccount).catch(console.warn),
  });
}

export function useCompanyChange(): UseMutationResult<Company, ApiError, CompanyChange> {
  const refresh = useRefreshLedger();
  return useMutation({ mutationFn: patchCompany, onSuccess: () => refresh() });
}

export function useActivity(): Paged<Activity> {
  return usePagedQuery({ queryKey: ['activity'], fetchPage: fetchActivity });
}
