import type { Action, Entry } from '../contract/actions';
import type { Discrepancy } from '../contract/discrepancies';
import type { LedgerEvent, Signing } from '../contract/events';
import { earlier, toInstant } from '../time';
import type { EventFlag } from '../vocabulary';

import { isClockAhead, isClockReset } from './deviceClock';
import type { Draft } from './draft';
import type { Facts, Person } from './facts';
import { found, type ObjectionCode, type Refusal, refusal } from './refusals';

/** A reason to open a discrepancy on an item once the last entry is in. */
interface Doubt {
  kind: Discrepancy['kind'];
  event: LedgerEvent;
  reason?: string;
}

export type FlagTests = Partial<Record<EventFlag, unknown>>;

export function flagsWhere(tests: FlagTests): EventFlag[] {
  return (Object.keys(tests) as EventFlag[]).filter((flag) => tests[flag]);
}

export function signingOf(facts: Facts, signed: Omit<Action, 'entries'>): Signing {
  const { actor, witness } = signed;
  const at = toInstant(signed.at);
  return {
    actionId: signed.id,
    actorId: actor.staffId,
    signatureUrl: actor.signatureUrl,
    actorPhotoUrl: actor.photoUrl ?? null,
    actorStatement: actor.statement ?? null,
    witnessId: witness?.staffId ?? null,
    witnessSignatureUrl: witness?.signatureUrl ?? null,
    witnessPhotoUrl: witness?.photoUrl ?? null,
    witnessStatement: witness?.statement ?? null,
    at,
    recordedAt: facts.now,
    effectiveAt: isClockReset(at) ? facts.now : earlier(at, facts.now),
    recordedBy: facts.account.id,
    deviceId: signed.deviceId,
  };
}

/** One action on its way through the rules, with what they have found against it so far. */
export class Hearing {
  readonly facts: Facts;
  readonly signing: Signing;
  readonly signers: Person[];
  readonly flags: EventFlag[];
  /** Signed a while ago: the book may have moved since. */
  readonly delayed: boolean;
  readonly objections: Refusal[] = [];
  readonly doubts = new Map<string, Doubt>();
  private readonly entries = new Map<string, Entry>();
  /** By item id, what a review put back on the book before it applied the action. */
  private readonly givenBack: Map<string, number>;

  constructor(
    readonly draft: Draft,
    readonly action: Action,
    afterReview = false,
  ) {
    const { actor, witness } = action;
    const { facts } = draft;
    this.facts = facts;
    this.signing = signingOf(facts, action);
    this.signers = (witness ? [actor, witness] : [actor]).map(({ staffId }) =>
      found(facts.staff.get(staffId), 'staff member'),
    );
    this.delayed = afterReview || action.queued === true;
    this.flags = flagsWhere({
      queued: action.queued,
      clock_ahead: isClockAhead(action.at, facts.now),
      clock_reset: isClockReset(action.at),
      applied_after_review: afterReview,
      actor_badge_typed: actor.badgeTyped,
      witness_badge_typed: witness?.badgeTyped,
      actor_photo_from_library: actor.photoFromLibrary,
      witness_photo_from_library: witness?.photoFromLibrary,
    });
    for (const entry of action.entries) this.entries.set(entry.type + entry.itemId, entry);
    this.givenBack = new Map(draft.events.map(({ itemId, delta }) => [itemId, delta]));
  }

  /** How far an item's balance has moved since the action was signed. */
  movedSince(itemId: string): number {
    if (!this.delayed || isClockReset(this.action.at)) return 0;
    return (this.facts.movedSince.get(itemId) ?? 0) + (this.givenBack.get(itemId) ?? 0);
  }

  /** The rules go on after an objection, since a later one may decide the answer. */
  object(code: ObjectionCode, itemId?: string, message?: string): void {
    this.objections.push(refusal(code, { itemId, message }));
  }

  entryOn(itemId: string, type: Entry['type']): Entry | undefined {
    return this.entries.get(type + itemId);
  }

  signedBy(staffId: string | null): boolean {
    return this.signers.some((signer) => signer.id === staffId);
  }

  /** Whether that person signed, or a signer belongs to that unit. */
  concerns(staffId: string | null, unitId: string | null): boolean {
    return (
      this.signedBy(staffId) ||
      (unitId !== null && this.signers.some((signer) => signer.unitId === unitId))
    );
  }
}
