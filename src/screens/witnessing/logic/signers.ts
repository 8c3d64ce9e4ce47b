import type { Signer } from '@vialtrail/core/contract/actions';
import type { BadgedStaff } from '@vialtrail/core/contract/staff';
import { LIMITS } from '@vialtrail/core/limits';

import type { Ledger } from '../../../sync/ledger/ledger';

import type { Party, SignerDraft } from './flowState';
import type { SignerPlan } from './plan';
import { type Statement, statementText } from './statement';

/** Why this person cannot take this part. The custody rules may have more to say. */
export function objectionTo(
  person: BadgedStaff,
  { expectedId, adminMayStandIn }: Pick<SignerPlan, 'expectedId' | 'adminMayStandIn'>,
  ledger: Ledger,
): string | null {
  const standsIn = adminMayStandIn && person.role === 'admin';
  if (!expectedId || person.id === expectedId || standsIn) return null;
  return `That badge belongs to ${person.name}, not ${ledger.staff.get(expectedId)?.name}`;
}

/** Who has taken a part. Only the signed-in account takes one without showing a badge. */
function identifiedSigner(
  ledger: Ledger,
  plan: SignerPlan,
  draft: SignerDraft,
  presumedId: string | undefined,
): BadgedStaff | undefined {
  const isAccount = presumedId === ledger.account.id && !draft.awaitsBadge && !plan.asksForBadge;
  const person = draft.staffId ? ledger.staff.get(draft.staffId) : isAccount && ledger.account;
  return person && person.active && !objectionTo(person, plan, ledger) ? person : undefined;
}

interface Cast extends Record<Party, BadgedStaff | undefined> {
  /** The actor or, until one is known, the likeliest. */
  acting: BadgedStaff;
  /** The witness or, until one is known, whoever is expected beside that actor. */
  witnessTo: (actor: BadgedStaff) => BadgedStaff | undefined;
}

export function castOf(
  ledger: Ledger,
  plans: Record<Party, SignerPlan>,
  drafts: Record<Party, SignerDraft>,
): Cast {
  const expected = ledger.staff.get(plans.actor.expectedId ?? '');
  const likeliest = expected?.active ? expected : ledger.account;
  const actor = identifiedSigner(ledger, plans.actor, drafts.actor, likeliest.id);
  const acting = actor ?? likeliest;
  // Someone who is only expected to sign second gives way by signing first.
  const expectedBeside = ({ id }: BadgedStaff): BadgedStaff | undefined =>
    plans.witness.expectedId === id ? undefined : ledger.staff.get(plans.witness.expectedId ?? '');
  const witness = identifiedSigner(
    ledger,
    plans.witness,
    drafts.witness,
    expectedBeside(acting)?.id,
  );
  return {
    actor,
    acting,
    witness,
    witnessTo: (first) => (drafts.witness.staffId && witness) || expectedBeside(first),
  };
}

/** One signer's part, as it stands. */
export interface Part {
  party: Party;
  role: string;
  person: BadgedStaff | undefined;
  statement: Statement;
  /** Without a signature that was given for anything else. */
  draft: SignerDraft;
}

/** `subject` is what the statement is about: if either changes, the signature no longer stands. */
export function standingPart(part: Part, subject: unknown): Part {
  const { person, statement, draft } = part;
  const attested = JSON.stringify([person?.id, statementText(statement), subject]);
  if (draft.attested === attested) return part;
  return { ...part, draft: { ...draft, attested, signature: undefined, confirmed: false } };
}

export function signerOf({ person, statement, draft }: Part): Signer | undefined {
  const { badge, photo, signature } = draft;
  if (!person || !signature) return undefined;
  return {
    staffId: person.id,
    badge: badge?.code,
    badgeTyped: badge?.typed,
    signatureUrl: signature.uri,
    photoUrl: photo?.uri,
    photoFromLibrary: photo?.fromLibrary,
    statement: statementText(statement).slice(0, LIMITS.note),
  };
}
