import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '../../store/session';
import type { OutboxState } from '../../sync/outbox/parcelShelf';
import { useServices } from '../useServices';

function filterOutstanding(state: OutboxState, companyId: string | null | undefined): OutboxState {
  const parcels = state.parcels.filter(
    ({ status, maker }) => status !== 'recorded' && maker.companyId === companyId,
  );
  return { ...state, parcels };
}

/** This company's parcels, but for the recorded ones, which need nothing more from anyone. */
export function useOutbox(): OutboxState {
  const state = useStore(useServices().outbox.state);
  const companyId = useSession((session) => session.account?.companyId);
  return useMemo(() => filterOutstanding(state, companyId), [state, companyId]);
}

/** Selects from what `useOutbox` returns, and renders only when the selection changes shallowly. */
export function useOutboxSelector<Selection>(
  select: (outbox: OutboxState) => Selection,
): Selection {
  const companyId = useSession((session) => session.account?.companyId);
  return useStore(
    useServices().outbox.state,
    useShallow((state) => select(filterOutstanding(state, companyId))),
  );
}
