import type { EntryOf } from '../../contract/actions';
import type { EventDetails } from '../../contract/events';
import type { Item } from '../../contract/stock';
import type { Hearing } from '../hearing';
import { ownLabel, sealKey } from '../seals';

import { namesWholeKit } from './packing';
import { itemInHand, record, scanMatches } from './steps';

export function isSealUsed({ facts, draft }: Hearing, seal: string): boolean {
  return facts.usedSeals.has(sealKey(seal)) || draft.seals.has(sealKey(seal));
}

export function usedSealMessage(seal: string): string {
  return `Seal ${seal.trim()} has been used before`;
}

/** Takes a seal into use. Should the action go through with a used one, a label of ours stands in. */
export function claimSeal(hearing: Hearing, itemId: string, wanted: string): string {
  const used = isSealUsed(hearing, wanted);
  if (used) hearing.object('seal_used', itemId, usedSealMessage(wanted));
  const seal = used ? ownLabel(hearing.facts.newId()) : wanted.trim();
  hearing.draft.seals.add(sealKey(seal));
  return seal;
}

type Reseal = EntryOf<'seal_replaced'>;
interface Resealed {
  details: EventDetails;
  mismatch: boolean;
}

function resealItem(hearing: Hearing, entry: Reseal, item: Item): Resealed {
  const previousSeal = item.bagSeal;
  item.bagSeal = claimSeal(hearing, item.id, entry.newSeal);
  return {
    details: { previousSeal, newSeal: item.bagSeal },
    mismatch: !entry.scannedSeal || !scanMatches(entry, [previousSeal]),
  };
}

function resealKit(hearing: Hearing, entry: Reseal, item: Item, kitId: string): Resealed {
  const kit = hearing.draft.kit(kitId);
  const asFound = hearing.facts.kits.get(kitId) ?? kit;
  if (item.kitId !== kitId) hearing.object('not_packed', item.id);
  else namesWholeKit(hearing, item, 'seal_replaced');

  // Each item of the kit has an entry, and the first one puts the seal on.
  if (kit.seal === asFound.seal) kit.seal = claimSeal(hearing, item.id, entry.newSeal);
  kit.opened = false;
  const wasShut = asFound.seal !== null && !asFound.opened && asFound.itemIds.includes(item.id);
  return {
    details: { previousSeal: asFound.seal ?? undefined, newKitSeal: kit.seal ?? undefined },
    mismatch: entry.scannedSeal
      ? !scanMatches(entry, [asFound.seal, wasShut ? null : item.bagSeal])
      : wasShut,
  };
}

export function replaceSeal(hearing: Hearing, entry: Reseal): void {
  const item = itemInHand(hearing, entry);
  const { details, mismatch } = entry.kitId
    ? resealKit(hearing, entry, item, entry.kitId)
    : resealItem(hearing, entry, item);
  // The field app has only the reason to say it with.
  const suspectTampering =
    entry.suspectTampering || /^suspect(ed)? tampering/i.test(entry.note ?? '');
  const event = record(hearing, entry, item, {
    details: { ...details, suspectTampering: suspectTampering || undefined },
    flags: { seal_mismatch: mismatch },
  });
  if (suspectTampering)
    hearing.doubts.set(item.id, { kind: 'tampering', event, reason: 'Tampering is suspected' });
}
