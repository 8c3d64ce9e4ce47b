import { useQuery } from '@tanstack/react-query';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { Dose } from '@vialtrail/core/contract/stock';
import { referenceKey } from '@vialtrail/core/custody/fills';
import { useMemo } from 'react';

import type { ApiError } from '../../api/apiError';
import { fetchDose, fetchDoses } from '../../api/endpoints/doses';
import { useLedger } from '../ledger/useLedger';
import { useEvents } from '../stock/useEvents';
import { type Paged, usePagedQuery } from '../usePagedQuery';

/** `returned` is absent from pending rows, and from rows that version 0.1.0 cached. */
export type ListedDose = Dose & { returned?: boolean };

/** Doses and fills, newest first, with the outbox's work applied. A reference narrows them. */
export function useDoses(reference = '', enabled = true): Paged<ListedDose> {
  const { pendingDoses } = useLedger();
  const key = referenceKey(reference);
  const recorded = usePagedQuery({
    queryKey: ['doses', 'list', key],
    fetchPage: (cursor) => fetchDoses({ reference: key || undefined, cursor }),
    enabled,
    meta: { persist: !key },
  });
  const rows = useMemo(() => {
    const pending = [...pendingDoses.values()].filter(
      ({ paperwork }) => !key || referenceKey(paperwork.reference) === key,
    );
    return [...pending, ...recorded.rows.filter(({ id }) => !pendingDoses.has(id))].sort(
      (a, b) => Date.parse(b.at) - Date.parse(a.at),
    );
  }, [key, pendingDoses, recorded.rows]);
  return { ...recorded, rows };
}

interface DoseLookup {
  dose: Dose | undefined;
  victimTag: string | null | undefined;
  error: ApiError | null;
  retry: () => void;
}

/** A dose as this device knows it, or from the server once it has left the working set. */
export function useDose(id: string): DoseLookup {
  const { doses, pendingDoses, victims } = useLedger();
  const { data, error, refetch } = useQuery({
    queryKey: ['doses', id],
    queryFn: () => fetchDose(id),
  });
  const listed = useDoses('', false).rows.find((row) => row.id === id);
  const dose = doses.get(id) ?? pendingDoses.get(id) ?? data ?? listed;
  const victimTag = victims.get(dose?.victimId ?? '')?.tag ?? data?.victimTag;
  return { dose, victimTag, error, retry: refetch };
}

/** A dose's own event and all that followed from it, newest first. */
export function useDoseEvents(doseId: string): Paged<CustodyEvent> {
  const recorded = useEvents({ doseId });
  const pending = useLedger().pendingEvents.filter(
    (event) =>
      [event.id, event.doseId].includes(doseId) && !recorded.rows.some(({ id }) => id === event.id),
  );
  return { ...recorded, rows: [...pending, ...recorded.rows] };
}
