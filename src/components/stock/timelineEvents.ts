import type { CustodyEvent } from '@vialtrail/core/contract/events';

/** Only the server hashes an event. */
export const isPending = (event: CustodyEvent): boolean => event.hash === '';

/** Shows the release and the acceptance of a face-to-face hand-over as the one thing they were. */
export function joinHandOvers(events: readonly CustodyEvent[]): CustodyEvent[] {
  const pairOf = (event: CustodyEvent): string => `${event.actionId} ${event.itemId}`;
  const isRelease = (event: CustodyEvent): boolean =>
    event.type === 'transfer_out' && event.details.faceToFace === true;
  const releases = new Map(events.filter(isRelease).map((event) => [pairOf(event), event]));

  return events
    .filter((event) => !isRelease(event))
    .map((event) => {
      const release = event.type === 'transfer_in' && releases.get(pairOf(event));
      if (!release) return event;
      return {
        ...event,
        countedQty: event.countedQty ?? release.countedQty,
        expectedQty: event.expectedQty ?? release.expectedQty,
        note: event.note ?? release.note,
        photoUrl: event.photoUrl ?? release.photoUrl,
        details: { ...release.details, ...event.details },
        flags: [...new Set([...release.flags, ...event.flags])],
      };
    });
}
