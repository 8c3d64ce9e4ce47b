import type { Entry } from '../contract/actions';

import { badgeKey } from './badges';
import type { Hearing } from './hearing';
import { found, refuse } from './refusals';
import { requirementsOf } from './requirements';

/** The count that stands for an entry. Face to face, one count serves release and acceptance. */
export function countFrom(hearing: Hearing, entry: Entry): number | undefined {
  if (entry.type === 'received') return undefined;
  if (entry.type !== 'transfer_out' && entry.type !== 'transfer_in') return entry.countedQty;
  const other = hearing.entryOn(
    entry.itemId,
    entry.type === 'transfer_in' ? 'transfer_out' : 'transfer_in',
  );
  return entry.countedQty ?? (other && 'countedQty' in other ? other.countedQty : undefined);
}

function checkSigners(hearing: Hearing): void {
  const { action, facts } = hearing;
  const { account } = facts;
  const { actor, witness, madeBy = account.id } = action;
  const required = requirementsOf(action.entries, facts.company.policy);

  if (required.witness && !witness) refuse('witness_required');
  if (witness?.staffId === actor.staffId) refuse('witness_is_actor');
  if (account.role !== 'admin' && (madeBy !== account.id || !hearing.signedBy(account.id)))
    refuse('account_must_sign');
  if (required.admin && (account.role !== 'admin' || hearing.signers[0]?.role !== 'admin'))
    refuse('admin_required');
  if (madeBy !== account.id) hearing.object('sent_by_another');

  for (const signer of witness ? [actor, witness] : [actor]) {
    const person = found(facts.staff.get(signer.staffId), 'staff member');
    if (required.photos && !signer.photoUrl) refuse('photo_required');
    if (!person.active) hearing.object('signer_inactive');
    if (person.id === madeBy) continue;
    if (!signer.badge) refuse('badge_required');
    if (badgeKey(signer.badge) !== badgeKey(person.badge)) hearing.object('badge_replaced');
  }
}

function checkEntries(hearing: Hearing): void {
  for (const entry of hearing.action.entries) {
    if (entry.type === 'received') continue;
    const { itemId } = entry;
    const required = requirementsOf([entry], hearing.facts.company.policy);
    if (required.seal && !entry.scannedSeal) refuse('seal_required', { itemId });
    if (required.count && countFrom(hearing, entry) === undefined)
      refuse('count_required', { itemId });
    if (required.reason && !entry.note?.trim()) refuse('reason_required', { itemId });
  }
}

function hasRepeats(values: (string | undefined)[]): boolean {
  const given = values.filter((value) => value !== undefined);
  return new Set(given).size < given.length;
}

/** Checks who signed and that each of the levels that the action needs is there. */
export function checkEvidence(hearing: Hearing): void {
  const { actor, witness, entries } = hearing.action;
  checkSigners(hearing);
  checkEntries(hearing);

  const bagPhotos = new Set(entries.map((entry) => entry.photoUrl));
  if (
    hasRepeats([
      actor.signatureUrl,
      actor.photoUrl,
      witness?.signatureUrl,
      witness?.photoUrl,
      ...bagPhotos,
    ])
  ) {
    refuse('evidence_reused');
  }
  if (
    hasRepeats(
      entries.flatMap((entry) => [entry.id, entry.type === 'split' ? entry.newItemId : undefined]),
    )
  ) {
    refuse('id_in_use');
  }
}
