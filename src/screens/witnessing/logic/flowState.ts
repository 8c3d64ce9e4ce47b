import type { AbandonedCount } from '@vialtrail/core/contract/actions';
import { sealKey } from '@vialtrail/core/custody/seals';

import type { Scan } from '../../../components/capture/Scanner';
import type { Photo } from '../../../components/capture/usePhotoCapture';
import type { Signature } from '../../../device/device';
import type { Ledger } from '../../../sync/ledger/ledger';

import { stockById } from './stock';
import { NO_TALLY, type Tally } from './tally';

export type Party = 'actor' | 'witness';

export interface SignerDraft {
  staffId?: string;
  badge?: Scan;
  /** The signed-in account has said that someone else signs. */
  awaitsBadge?: boolean;
  photo?: Photo;
  signature?: Signature;
  /** What the signature was given for. It stands only while that stays the same. */
  attested?: string;
  confirmed?: boolean;
}

/** All that a flow has gathered. Which step shows is worked out from it. */
export interface FlowState {
  /** The keys of the screen's own steps that are behind us. */
  passed: string[];
  /** By item id or kit id. */
  seals: Partial<Record<string, Scan>>;
  /** The stock whose scan opened the flow, and so needs no step of its own. */
  openedWith: string | null;
  /** A scanned seal that is not the one on the record. */
  straySeal: Scan | null;
  signers: Record<Party, SignerDraft>;
  tally: Tally;
  mismatches: AbandonedCount['counts'];
}

export const UNTOUCHED: FlowState = {
  passed: [],
  seals: {},
  openedWith: null,
  straySeal: null,
  signers: { actor: {}, witness: {} },
  tally: NO_TALLY,
  mismatches: [],
};

/** A scan stands only while its seal is the one on the record. */
export function standingScans(
  state: FlowState,
  ledger: Ledger,
): Pick<FlowState, 'seals' | 'openedWith'> {
  const seals = Object.fromEntries(
    Object.entries(state.seals).filter(
      ([id, scan]) => scan && sealKey(scan.code) === sealKey(stockById(ledger, id)?.seal ?? ''),
    ),
  );
  return { seals, openedWith: seals[state.openedWith ?? ''] ? state.openedWith : null };
}

export function hasSignedOrCounted({ signers, tally }: FlowState): boolean {
  return signers.actor.signature !== undefined || Object.keys(tally.first).length > 0;
}
