import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../../store/session';
import type { OutboxState } from '../../sync/outbox/parcelShelf';
import { useServices } from '../useServices';

/** This company's parcels, but for the recorded ones, which need nothing more from anyone. */
export function useOutbox(): OutboxState {
  const state = useStore(useServices().outbox.state);
  const companyId = useSession((session) => session.account?.companyId);
  return useMemo(() => {
    const parcels = state.parcels.filter(
      ({ status, maker }) => status !== 'recorded' && maker.companyId === companyId,
    );
    return { ...state, parcels };
  }, [state, companyId]);
}
