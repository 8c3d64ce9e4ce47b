import type { EntryOf } from '../../contract/actions';
import type { Item } from '../../contract/stock';
import { paperworkOf, restate } from '../doseRecord';
import { fillKey } from '../fills';
import type { Hearing } from '../hearing';
import { refuse } from '../refusals';

import { doseInHand, stateAmount } from './doses';
import { itemInHand, record } from './steps';

function amendDose(hearing: Hearing, entry: EntryOf<'amended'>, item: Item, doseId: string): void {
  const dose = doseInHand(hearing, item, doseId);
  if (!dose) return;
  if (entry.amount !== undefined) {
    if (dose.given !== null) refuse('amount_already_stated', { itemId: item.id });
    stateAmount(hearing, dose, entry.amount);
  }
  dose.paperwork = { ...dose.paperwork, ...paperworkOf(entry) };
  if (dose.type === 'dispensed')
    dose.fillKey = fillKey(dose.paperwork, dose.at, hearing.facts.company.timeZone);
  dose.victimId = entry.victimId ?? dose.victimId;
  restate(dose, hearing.facts.company.policy);
}

export function amend(hearing: Hearing, entry: EntryOf<'amended'>): void {
  const { itemId, lotNo, expiry, doseId, amount, victimId } = entry;
  const paperwork = paperworkOf(entry);
  const changesItem = (lotNo ?? expiry) !== undefined;
  const changesDose = (amount ?? victimId) !== undefined;
  const saysSomething =
    changesItem || changesDose || Object.keys(paperwork).length > 0 || entry.note;
  if (!saysSomething) refuse('nothing_to_amend', { itemId });
  if (changesDose && !doseId)
    refuse('nothing_to_amend', { itemId, message: 'Name the dose to amend' });

  const onlyDose = doseId !== undefined && !changesItem;
  const item = onlyDose ? hearing.draft.item(itemId) : itemInHand(hearing, entry);
  if (doseId) amendDose(hearing, entry, item, doseId);
  record(hearing, entry, item, {
    qty: 0,
    doseId,
    amount,
    victimId,
    details: {
      ...paperwork,
      lotNo,
      expiry,
      previousLotNo: lotNo && item.lotNo,
      previousExpiry: expiry && item.expiry,
    },
    flags: onlyDose ? { for_absent_custodian: false } : {},
  });
  item.lotNo = lotNo ?? item.lotNo;
  item.expiry = expiry ?? item.expiry;
}
