// The everyday work that the sample organisations have in common.
import { randomUUID } from 'node:crypto';

import type { Entry, EntryOf, Paperwork } from '@vialtrail/core/contract/actions';
import type { Item } from '@vialtrail/core/contract/stock';
import { ownLabel } from '@vialtrail/core/custody/seals';
import { shortfalls } from '@vialtrail/core/stock/par';
import { pickList, type Want } from '@vialtrail/core/stock/picking';

import { handOver, inTurn, on, wasteOfRemainder } from '../crew/entries.mts';
import type { CrewMember, Signers } from '../crew/signing.mts';

import type { Organisation } from './organisation.mts';

export const FENTANYL = 'Fentanyl 100 mcg/2 mL';
export const MIDAZOLAM = 'Midazolam 5 mg/5 mL';
export const HYDROMORPHONE = 'Hydromorphone 1 mg/1 mL';
export const KETAMINE = 'Ketamine 500 mg/10 mL';
export const FENTANYL_TRAY = '00304099094224';

type Receipt = Partial<EntryOf<'received'>>;
export type Delivery = [drug: string, qty: number, fields?: Receipt][];

export async function receive(
  org: Organisation,
  unit: string,
  delivery: Delivery,
  order: Receipt,
): Promise<Item[]> {
  const entries = delivery.map(([label, qty, fields]): Entry => {
    const itemId = randomUUID();
    const place = org.drugs.indexOf(org.drug(label));
    return {
      type: 'received',
      itemId,
      drugId: org.drug(label).id,
      qty,
      lotNo: `${39 + place}-${org.dateIn(0).slice(-2)}${place % 10}`,
      expiry: `${org.dateIn(420 + place * 40).slice(0, 8)}01`,
      bagSeal: order.unsealed ? ownLabel(itemId) : `S-${org.nextSeal()}`,
      toUnitId: org.unit(unit).id,
      toStaffId: org.admin.id,
      ...order,
      ...fields,
    };
  });
  return (await org.record([org.admin], entries)).items;
}

/** Takes what is wanted from a vault's shelves, splitting where an item holds more. */
export async function drawFrom(
  org: Organisation,
  vault: string,
  wants: Want[],
  witness: CrewMember,
): Promise<Item[]> {
  const { picks } = pickList(wants, org.stockIn(vault), org.drugsById, org.dateIn(0));
  const parts = picks.map((pick) => ({ ...pick, id: pick.whole ? pick.item.id : randomUUID() }));
  const splits = parts
    .filter(({ whole }) => !whole)
    .map(({ item, qty, id }): Entry => ({
      type: 'split',
      ...on(item),
      qty,
      newItemId: id,
      newSeal: ownLabel(id),
      unsealed: true,
    }));
  if (splits.length > 0) await org.record([org.admin, witness], splits);
  return org.stockIn(vault).filter((item) => parts.some(({ id }) => id === item.id));
}

export async function reseal(
  org: Organisation,
  kitName: string,
  signers: Signers,
  note: string,
  added: Item[] = [],
): Promise<void> {
  const kit = org.kit(kitName);
  const sealing = { kitId: kit.id, newSeal: org.nextSeal(), note };
  await org.record(signers, [
    ...added.map((item): Entry => ({ type: 'packed', ...on(item), kitId: kit.id })),
    ...[...org.stockIn(kitName), ...added].map((item): Entry => ({
      type: 'seal_replaced',
      ...on(item, kit),
      ...sealing,
      countedQty: item.qtyUnits,
    })),
  ]);
}

/** The witness holds the kit, unless it is in the vault. */
export async function fillToPar(
  org: Organisation,
  kitName: string,
  vault: string,
  witness: CrewMember,
): Promise<void> {
  const kit = org.kit(kitName);
  const signers: Signers = [org.admin, witness];
  let added = await drawFrom(
    org,
    vault,
    shortfalls(kit.par, org.stockIn(kitName), org.drugsById, org.dateIn(0)),
    witness,
  );
  if (added.length === 0) return;
  if (kit.unitId !== org.unit(vault).id) {
    added = (
      await org.record(signers, handOver(added, { toUnitId: kit.unitId, toStaffId: witness.id }))
    ).items;
  }
  await reseal(org, kitName, signers, 'Filled to par', added);
}

/** The stock as it is counted when one unit of a drug is missing. */
export function oneShort(org: Organisation, place: string, drug: string | undefined): Item[] {
  const short = drug && org.itemIn(place, drug);
  return org
    .stockIn(place)
    .map((item) => (item === short ? { ...item, qtyUnits: item.qtyUnits - 1 } : item));
}

export function count(
  org: Organisation,
  place: string,
  signers: Signers,
  shortOf?: string,
): Promise<unknown> {
  return org.record(
    signers,
    oneShort(org, place, shortOf).map((item) => ({
      type: 'count',
      ...on(item),
      countedQty: item.qtyUnits,
    })),
  );
}

type DoseFields = Paperwork & { amount: number; victimId?: string };

/** Gives a dose, and answers with the step that wastes the rest. */
export async function give(
  org: Organisation,
  giver: CrewMember,
  item: Item,
  fields: DoseFields,
): Promise<(witness: CrewMember) => Promise<void>> {
  const { doses } = await org.record(
    [giver],
    [{ type: 'administered', ...on(item), qty: 1, ...fields }],
  );
  const dose = inTurn(doses, 0);
  return async (witness) => {
    if (dose.owed > 0) await org.record([giver, witness], [wasteOfRemainder(dose, item)]);
  };
}

export function standingOrder(org: Organisation, call: number): Paperwork {
  const reference = `${org.dateIn(0).slice(2, 4)}-${String(call).padStart(5, '0')}`;
  return {
    reference,
    patientRef: `PCR ${7000 + call}`,
    authorisedBy: 'Dr. Okafor',
    orderType: 'standing',
  };
}
