import type { EntryOf } from '../../contract/actions';
import type { Dose, Item } from '../../contract/stock';
import { dateIn } from '../../time';
import { sumAmounts, timesUnits } from '../amounts';
import { paperworkOf, remainderOf, restate } from '../doseRecord';
import { isPastExpiry } from '../expiry';
import { fillKey, isSameFill } from '../fills';
import type { Hearing } from '../hearing';
import { isHolderOnEntry } from '../holders';
import { refuse } from '../refusals';

import { checkReach, getHolderAtSigning, record, scanMatches, sealsOf, takeUnits } from './steps';

/** The dose that an entry names. It may come from another item of the drug, as when a dose spans two vials. */
function namedDose(hearing: Hearing, item: Item, doseId: string): Dose | undefined {
  const dose = hearing.draft.dose(doseId);
  if (!dose) hearing.object('dose_unknown', item.id);
  else if (dose.drugId !== item.drugId) refuse('dose_of_other_stock', { itemId: item.id });
  return dose;
}

/** A dose that is settled or amended: always on its own item, wherever that has gone since. */
export function doseInHand(hearing: Hearing, item: Item, doseId: string): Dose | undefined {
  const dose = namedDose(hearing, item, doseId);
  if (!dose) return undefined;
  if (dose.itemId !== item.id) refuse('dose_of_other_stock', { itemId: item.id });
  checkReach(hearing, item.id, hearing.concerns(dose.staffId, dose.unitId));
  return dose;
}

/** Puts the amount given on a dose. A repeat dose uses up the earlier one's remainder first. */
export function stateAmount(hearing: Hearing, dose: Dose, amount: number): void {
  const earlier = dose.fromDoseId ? hearing.draft.dose(dose.fromDoseId) : undefined;
  if (earlier && dose.drawn !== null) {
    const carried = Math.min(amount, remainderOf(earlier));
    earlier.redosed = sumAmounts(earlier.redosed, carried);
    dose.drawn = sumAmounts(dose.drawn, carried);
    restate(earlier, hearing.facts.company.policy);
  }
  dose.given = amount;
  if (remainderOf(dose) < 0) hearing.object('amount_exceeded', dose.itemId);
}

type DoseEntry = EntryOf<'administered' | 'dispensed'>;

function startDose(
  { facts, draft, signing }: Hearing,
  entry: DoseEntry,
  item: Item,
  unitId: string,
): Dose {
  const { amountPerUnit } = draft.drugOf(item);
  // A fill leaves in whole units, with nothing drawn up.
  const wholeUnits =
    amountPerUnit === null || (entry.type === 'dispensed' && entry.amount === undefined);
  return {
    id: entry.id ?? facts.newId(),
    type: entry.type,
    actionId: signing.actionId,
    itemId: item.id,
    drugId: item.drugId,
    unitId,
    staffId: signing.actorId,
    victimId: entry.victimId ?? null,
    fromDoseId: entry.doseId ?? null,
    at: signing.effectiveAt,
    qty: entry.qty,
    drawn: wholeUnits ? null : timesUnits(amountPerUnit, entry.qty),
    given: null,
    redosed: 0,
    wasted: 0,
    lost: 0,
    owed: 0,
    paperwork: paperworkOf(entry),
    fillKey: entry.type === 'dispensed' ? fillKey(entry, signing.at, facts.company.timeZone) : null,
    missing: [],
  };
}

/** A dose is a fact: what would stop another entry only flags it. */
export function giveDose(hearing: Hearing, entry: DoseEntry): void {
  const { facts, draft, signing } = hearing;
  const { itemId, qty, amount, doseId, victimId } = entry;
  if (qty === 0 && !doseId) refuse('quantity_required', { itemId });

  const item = draft.item(itemId);
  if (doseId) namedDose(hearing, item, doseId);
  const holder = getHolderAtSigning(hearing, entry, item);
  const dose = startDose(hearing, entry, item, holder.unitId);
  if (amount !== undefined) stateAmount(hearing, dose, amount);
  if (dose.fillKey && facts.fills.get(dose.fillKey)?.some((known) => isSameFill(known, dose))) {
    hearing.object('fill_repeated', itemId);
  }
  restate(dose, facts.company.policy);
  draft.doses.set(dose.id, dose);

  const isOwnStock =
    isHolderOnEntry(holder, entry) && hearing.concerns(holder.custodianId, holder.unitId);
  const flags = {
    for_absent_custodian: false,
    incomplete: dose.missing.length > 0,
    seal_mismatch: qty > 0 && !scanMatches(entry, sealsOf(hearing, item, entry.type)),
    not_own_stock: qty > 0 && !isOwnStock,
    from_quarantined_stock: qty > 0 && item.openDiscrepancies > 0,
    from_expired_stock:
      item.confirmedExpired ||
      isPastExpiry(item.expiry, dateIn(facts.company.timeZone, signing.effectiveAt)),
  };
  record(hearing, entry, item, {
    ...takeUnits(hearing, item, qty),
    id: dose.id,
    ifEmptied: 'used',
    amount,
    doseId,
    victimId,
    details: dose.paperwork,
    flags,
  });
}

export function settleRemainder(
  hearing: Hearing,
  entry: EntryOf<'wasted' | 'lost'>,
  doseId: string,
): void {
  const { itemId, type, manner } = entry;
  if (entry.qty > 0) refuse('remainder_takes_no_units', { itemId });
  const item = hearing.draft.item(itemId);
  const dose = doseInHand(hearing, item, doseId);
  if (!dose) return;

  const amount = entry.amount ?? (type === 'lost' ? dose.owed : 0);
  if (amount === 0) refuse('amount_required', { itemId });
  if (amount > remainderOf(dose)) hearing.object('amount_exceeded', itemId);
  dose[type] = sumAmounts(dose[type], amount);
  restate(dose, hearing.facts.company.policy);
  record(hearing, { ...entry, countedQty: undefined }, item, {
    qty: 0,
    amount,
    doseId,
    fromUnitId: dose.unitId,
    fromStaffId: dose.staffId,
    details: { manner },
    flags: { for_absent_custodian: !hearing.signedBy(dose.staffId) },
  });
}
