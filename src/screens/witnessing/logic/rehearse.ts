import type { Entry, Signer } from '@vialtrail/core/contract/actions';
import { decideAction } from '@vialtrail/core/custody/decide';
import type { Changes, Decision } from '@vialtrail/core/custody/decision';
import type { Facts, Person } from '@vialtrail/core/custody/facts';
import { type Refusal, refusal } from '@vialtrail/core/custody/refusals';
import { requirementsOf } from '@vialtrail/core/custody/requirements';
import { LIMITS } from '@vialtrail/core/limits';

import type { ActionPlan } from './plan';

const ANY_WITNESS: Person = {
  id: 'witness',
  role: 'field',
  unitId: null,
  active: true,
  badge: 'W',
};

function asSigner({ id, badge }: Person): Signer {
  return { staffId: id, badge, signatureUrl: `signature of ${id}`, photoUrl: `photo of ${id}` };
}

export function withFetched(facts: Facts, { fetched }: ActionPlan): Facts {
  const { items = [], doses = [] } = fetched ?? {};
  return {
    ...facts,
    items: { get: (id) => facts.items.get(id) ?? items.find((item) => item.id === id) },
    doses: { get: (id) => facts.doses.get(id) ?? doses.find((dose) => dose.id === id) },
  };
}

/** Asks the rules about an action before it is signed, as if the evidence still to come were there. */
export function rehearse(
  facts: Facts,
  entries: Entry[],
  actor: Person,
  witness: Person = ANY_WITNESS,
): Decision {
  // The server enforces this limit in `actionSchema`, before it calls `decideAction`.
  if (entries.length > LIMITS.entriesPerAction) {
    return { outcome: 'refused', refusal: refusal('too_many_entries') };
  }

  const { policy } = facts.company;
  const staff = { get: (id: string) => (id === witness.id ? witness : facts.staff.get(id)) };
  return decideAction(
    { ...facts, staff },
    {
      id: 'rehearsal',
      deviceId: 'rehearsal',
      at: facts.now,
      actor: asSigner(actor),
      witness: requirementsOf(entries, policy).witness ? asSigner(witness) : null,
      entries: entries.map((entry) =>
        requirementsOf([entry], policy).count ? { countedQty: 0, ...entry } : entry,
      ),
    },
  );
}

/** What would only be held counts as refused: nobody should sign what is known to clash. */
export function verdictOf(decision: Decision | null): {
  changes: Changes | null;
  refusal: Refusal | null;
} {
  return decision?.outcome === 'recorded'
    ? { changes: decision.changes, refusal: null }
    : { changes: null, refusal: decision?.refusal ?? null };
}
