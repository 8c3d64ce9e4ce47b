import type { Entry } from '@vialtrail/core/contract/actions';
import type { BadgedStaff } from '@vialtrail/core/contract/staff';
import type { Changes, Decision } from '@vialtrail/core/custody/decision';
import type { Facts } from '@vialtrail/core/custody/facts';
import type { Refusal } from '@vialtrail/core/custody/refusals';
import { type Requirements, requirementsOf } from '@vialtrail/core/custody/requirements';

import type { Ledger } from '../../../sync/ledger/ledger';

import { countOver, stockToScan, withSeals } from './entries';
import type { FlowState, Party } from './flowState';
import type { ActionPlan, SignerPlan } from './plan';
import { rehearse, verdictOf } from './rehearse';
import { castOf, objectionTo, type Part, standingPart } from './signers';
import { attest } from './statement';
import type { Stock } from './stock';
import { countedWords, type Expectation, type ItemCount } from './tally';

const PLAIN_WITNESS: SignerPlan = {
  role: 'Witness',
  statement: ({ actorName, counted }) =>
    attest`I watched ${actorName} do this${counted && attest`, and I counted ${counted}`}.`,
};

export interface PlannedPart extends Part {
  plan: SignerPlan;
  /** Why the plan or the rules would not let this person take the part. */
  objectionTo: (person: BadgedStaff) => string | null;
}

/** Where an action stands: what the rules want of it, what it has, and what they would answer. */
export interface Progress {
  required: Requirements;
  toScan: Stock[];
  countsFirst: boolean;
  expected: Expectation[];
  /** Empty until the count is over. */
  counts: ItemCount[];
  actor: PlannedPart;
  witness: PlannedPart | null;
  /** With all the evidence gathered so far. */
  entries: Entry[];
  refusal: Refusal | null;
  changes: Changes | null;
}

export function progressOf(
  plan: ActionPlan,
  state: FlowState & { idFor: (key: string) => string },
  ledger: Ledger,
  facts: Facts,
): Progress {
  const { policy } = ledger.company;
  const plans = { actor: plan.actor, witness: plan.witness ?? PLAIN_WITNESS };
  const cast = castOf(ledger, plans, state.signers);
  const entriesBy = (actor: BadgedStaff): Entry[] =>
    (Array.isArray(plan.entries) ? plan.entries : plan.entries(actor.id)).map((entry, index) => ({
      ...entry,
      id: entry.id ?? state.idFor(`entry ${index}`),
    }));
  const described = entriesBy(cast.acting);
  const required = requirementsOf(described.length > 0 ? described : plan.outline, policy);
  const alwaysCounts = plan.count?.always === true;
  const countsFirst = plan.count?.first === true || !required.witness;

  const toScan = stockToScan(ledger, state.seals, described, plan.alsoScans);
  const onRecord = toScan.map(({ id, seal }) => [id, { code: seal ?? '', typed: false }] as const);
  const seals = { ...Object.fromEntries(onRecord), ...state.seals };
  const hear = (
    entries: Entry[],
    actor: BadgedStaff,
    witness = cast.witnessTo(actor),
  ): Decision | null =>
    entries.length > 0 ? rehearse(facts, withSeals(ledger, seals, entries), actor, witness) : null;

  const uncounted = verdictOf(hear(described, cast.acting));
  const { expected, counts, entries } = countOver(
    described,
    (entry) => alwaysCounts || requirementsOf([entry], policy).count,
    uncounted.changes?.events ?? [],
    state.tally,
    plan.count?.pileOf,
  );

  const partOf = (party: Party): PlannedPart => {
    const seesCount = counts.length > 0 && (party === 'witness' || countsFirst);
    const statement = plans[party].statement({
      actorId: cast.acting.id,
      actorName: cast.acting.name,
      counted: seesCount ? countedWords(counts.filter(({ pile }) => !pile)) : null,
    });
    const { role } = plans[party];
    const part = { party, role, statement, person: cast[party], draft: state.signers[party] };
    const hearWith = (person: BadgedStaff): Decision | null =>
      party === 'actor' ? hear(entriesBy(person), person) : hear(described, cast.acting, person);
    return {
      ...standingPart(part, seesCount ? entries : described),
      plan: plans[party],
      objectionTo: (person) =>
        objectionTo(person, plans[party], ledger) ??
        verdictOf(hearWith(person)).refusal?.message ??
        null,
    };
  };

  return {
    ...(counts.length > 0 ? verdictOf(hear(entries, cast.acting)) : uncounted),
    required: { ...required, count: required.count || alwaysCounts },
    toScan,
    countsFirst,
    expected,
    counts,
    actor: partOf('actor'),
    witness: required.witness ? partOf('witness') : null,
    entries: withSeals(ledger, state.seals, entries),
  };
}
