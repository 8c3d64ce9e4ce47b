import type { Entry } from '@vialtrail/core/contract/actions';
import type { BadgedStaff } from '@vialtrail/core/contract/staff';
import type { Changes } from '@vialtrail/core/custody/decision';
import type { Facts } from '@vialtrail/core/custody/facts';
import type { Refusal } from '@vialtrail/core/custody/refusals';
import { type Requirements, requirementsOf } from '@vialtrail/core/custody/requirements';

import type { Ledger } from '../../../sync/ledger/ledger';

import { stockToScan, withCount, withSeals } from './entries';
import type { FlowState, Party } from './flowState';
import type { ActionPlan, SignerPlan } from './plan';
import { rehearse } from './rehearse';
import { identifiedSigner, objectionTo, type Part, standingPart } from './signers';
import { attest } from './statement';
import type { Stock } from './stock';
import {
  countedWords,
  type Expectation,
  type ItemCount,
  itemCounts,
  nextQuestion,
} from './tally';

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
  const { account, company } = ledger;
  const plans = { actor: plan.actor, witness: plan.witness ?? PLAIN_WITNESS };
  const presumedId = plan.actor.expectedId ?? account.id;
  const actor = identifiedSigner(ledger, plans.actor, state.signers.actor, presumedId);
  const acting = actor ?? ledger.staff.get(presumedId) ?? account;
  const secondId = plans.witness.expectedId === acting.id ? undefined : plans.witness.expectedId;
  const witness = identifiedSigner(ledger, plans.witness, state.signers.witness, secondId);

  const entriesBy = (person: BadgedStaff): Entry[] =>
    (Array.isArray(plan.entries) ? plan.entries : plan.entries(person.id)).map((entry, index) => ({
      ...entry,
      id: entry.id ?? state.idFor(`entry ${index}`),
    }));
  const described = entriesBy(acting);
  const required = requirementsOf(described.length > 0 ? described : plan.outline, company.policy);
  const isCounted = (entry: Entry): boolean =>
    plan.count?.always === true || requirementsOf([entry], company.policy).count;

  const toScan = stockToScan(ledger, state.seals, described);
  const onRecord = toScan.map(({ id, seal }) => [id, { code: seal ?? '', typed: false }] as const);
  const allSeals = { ...Object.fromEntries(onRecord), ...state.seals };
  const hear = (entries: Entry[], first = acting, second = witness) =>
    entries.length > 0 ? rehearse(facts, withSeals(ledger, allSeals, entries), first, second) : null;

  const uncounted = hear(described);
  const events = new Map(
    uncounted?.outcome === 'recorded' ? uncounted.changes.events.map((e) => [e.id, e]) : [],
  );
  const countedEvent = (entry: Entry) => (isCounted(entry) ? events.get(entry.id ?? '') : undefined);
  const countedEvents = described.flatMap((entry) => countedEvent(entry) ?? []);
  const expected = [...new Map(countedEvents.map((event) => [event.itemId, event])).values()];
  const counts = itemCounts(nextQuestion(expected, state.tally) ? [] : expected, state.tally);
  const counted = described.map((entry) => {
    const [event, count] = [countedEvent(entry), counts.get(entry.itemId)];
    return event && count ? withCount(entry, event.balance, count) : entry;
  });
  const decision = counts.size > 0 ? hear(counted) : uncounted;

  const countsFirst = plan.count?.first === true || !required.witness;
  const partOf = (party: Party, person: BadgedStaff | undefined): PlannedPart => {
    const seesCount = party === 'witness' || countsFirst;
    const statement = plans[party].statement({
      actorId: acting.id,
      actorName: acting.name,
      counted: seesCount && counts.size > 0 ? countedWords(counts.values()) : null,
    });
    const part = { party, role: plans[party].role, person, statement, draft: state.signers[party] };
    return {
      ...standingPart(part, seesCount ? counted : described),
      plan: plans[party],
      objectionTo: (other) => {
        const heard =
          party === 'actor'
            ? rehearseActor(other)
            : hear(described, acting, other);
        const refused = heard && heard.outcome !== 'recorded' ? heard.refusal.message : null;
        return objectionTo(other, plans[party], ledger) ?? refused;
      },
    };
  };
  // A witness who is only presumed gives way when the same person takes the first part.
  const rehearseActor = (person: BadgedStaff) =>
    rehearse(
      facts,
      withSeals(ledger, allSeals, entriesBy(person)),
      person,
      state.signers.witness.staffId ? witness : undefined,
    );

  return {
    required: { ...required, count: required.count || plan.count?.always === true },
    toScan,
    countsFirst,
    expected,
    counts: [...counts.values()],
    actor: partOf('actor', actor),
    witness: required.witness ? partOf('witness', witness) : null,
    entries: withSeals(ledger, state.seals, counted),
    refusal: decision && decision.outcome !== 'recorded' ? decision.refusal : null,
    changes: decision?.outcome === 'recorded' ? decision.changes : null,
  };
}
