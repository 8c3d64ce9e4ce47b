import type { AbandonedCount, Action, Resolution } from '@vialtrail/core/contract/actions';
import type { ErrorBody } from '@vialtrail/core/contract/common';

type StampedResolution = Resolution & Pick<Action, 'id' | 'at' | 'deviceId'>;

type WorkWithout<Field extends string> =
  | { kind: 'action'; body: Omit<Action, Field> }
  | {
      kind: 'resolution';
      discrepancyId: string;
      body: Omit<StampedResolution, Field>;
      /** The action under review, so that the choice shows in the balances before it is sent. */
      heldAction?: Action;
    }
  | { kind: 'abandonedCount'; body: Omit<AbandonedCount, Field> };

/** Whatever goes through the outbox. */
export type Work = WorkWithout<never>;
/** Work as a flow hands it in. Its picture fields hold the `uri` of local pictures. */
export type SignedWork = WorkWithout<'deviceId' | 'queued' | 'madeBy'>;

export type Reason = Pick<ErrorBody, 'code' | 'message'>;

export type Answer =
  | { outcome: 'recorded' }
  | { outcome: 'pending' }
  | { outcome: 'held'; reason: Reason }
  | { outcome: 'refused'; reason: Reason };

export function routeOf(work: Work): string {
  switch (work.kind) {
    case 'action':
      return '/custody-events';
    case 'resolution':
      return `/discrepancies/${work.discrepancyId}/resolve`;
    case 'abandonedCount':
      return '/abandoned-counts';
  }
}

export function stamped(
  work: SignedWork,
  stamp: Pick<Action, 'deviceId' | 'queued' | 'madeBy'>,
): Work {
  return { ...work, body: { ...work.body, ...stamp } } as Work;
}

function subjectsOfAction(action: Action | undefined): string[] {
  return (action?.entries ?? []).flatMap((entry) => [
    entry.itemId,
    ...('newItemId' in entry ? [entry.newItemId] : []),
    ...('kitId' in entry && entry.kitId ? [entry.kitId] : []),
  ]);
}

/** The ids of the records that it names. Work that shares one must arrive in order. */
export function subjectsOf(work: Work): string[] {
  switch (work.kind) {
    case 'action':
      return subjectsOfAction(work.body);
    case 'resolution':
      return [work.discrepancyId, ...subjectsOfAction(work.heldAction)];
    case 'abandonedCount':
      return work.body.counts.map((count) => count.itemId);
  }
}
