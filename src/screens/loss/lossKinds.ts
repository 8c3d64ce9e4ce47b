import type { Entry } from '@vialtrail/core/contract/actions';
import type { Item } from '@vialtrail/core/contract/stock';

import type { Photo } from '../../components/capture/usePhotoCapture';
import { attest, placeOf, plain, type Statement } from '../witnessing';

export type LossType = 'wasted' | 'broken' | 'expired' | 'lost';

export interface LossFields {
  type: LossType;
  qty: number | null;
  note: string;
  manner: string;
  photo: Photo | null;
}

interface LossKind {
  label: string;
  /** Follows the stock's name: "2 vials of fentanyl wasted". */
  outcome: string;
  example: string;
  confirmLabel: string;
  actor: (what: string) => Statement;
  witness?: (what: string, actorName: string) => Statement;
}

export const LOSS_KINDS: Record<LossType, LossKind> = {
  wasted: {
    label: 'Waste',
    outcome: 'wasted',
    example: 'Such as: drawn up and not given',
    confirmLabel: 'Record waste',
    actor: (what) => attest`I wasted ${what}.`,
    witness: (what, actorName) => attest`I watched ${plain(actorName)} waste ${what}.`,
  },
  broken: {
    label: 'Breakage',
    outcome: 'broken',
    example: 'Such as: dropped while restocking',
    confirmLabel: 'Record breakage',
    actor: (what) => attest`I report ${what} as broken.`,
    witness: (what) => attest`I saw ${what}, broken and unusable.`,
  },
  expired: {
    label: 'Expiry',
    outcome: 'confirmed expired',
    example: '',
    confirmLabel: 'Confirm expiry',
    actor: (what) => attest`I confirm ${what} as expired, never to be used.`,
  },
  lost: {
    label: 'Other',
    outcome: 'reported missing',
    example: 'Such as: not in the safe at the morning check',
    confirmLabel: 'Report missing',
    actor: (what) => attest`I report ${what} as missing or stolen.`,
    witness: (what, actorName) =>
      attest`I confirm with ${plain(actorName)} that ${what} cannot be found.`,
  },
};

export function lossEntries(item: Item, { type, qty, note, manner, photo }: LossFields): Entry[] {
  const place = { ...placeOf(item), photoUrl: photo?.uri };
  if (type === 'expired') return [{ type, ...place, note: note.trim() }];
  if (!qty) return [];
  // The form insists on a reason. Until it has one, the rules can still judge the quantity.
  const common = { ...place, note: note.trim() || LOSS_KINDS[type].label };
  if (type === 'wasted') return [{ type, ...common, qty, manner: manner.trim() || undefined }];
  return [{ type, ...common, qty }];
}
