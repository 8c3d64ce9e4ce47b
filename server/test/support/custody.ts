import { randomBytes, randomUUID } from 'node:crypto';

import type { Action, Entry, EntryOf, Resolution } from '@vialtrail/core/contract/actions';
import type { NewCompany } from '@vialtrail/core/contract/company';
import type { Recorded } from '@vialtrail/core/contract/discrepancies';
import type { Item, Kit } from '@vialtrail/core/contract/stock';

import type { Clock } from '../../src/services';

import { type Agency, arrangeAgency, type Person } from './agency';
import { bodyOrThrow } from './client';

export const newSeal = () => `S-${randomBytes(4).toString('hex').toUpperCase()}`;

/** The fields by which an entry names an item, where it is and its seal. */
export function on(item: Item) {
  return {
    itemId: item.id,
    fromUnitId: item.unitId,
    fromStaffId: item.custodianId,
    scannedSeal: item.bagSeal,
  };
}

export function waste(item: Item, qty: number, fields = {}): Entry {
  const countedQty = Math.max(item.qtyUnits - qty, 0);
  return { type: 'wasted', ...on(item), qty, countedQty, note: 'Contaminated', ...fields };
}

export function breakage(item: Item, qty = 1, fields = {}): Entry {
  return { type: 'broken', ...on(item), qty, note: 'Dropped', ...fields };
}

export function count(item: Item, countedQty: number): Entry {
  return { type: 'count', ...on(item), countedQty };
}

export function dose(item: Item, fields = {}): Entry {
  return { type: 'administered', ...on(item), qty: 1, ...fields };
}

/** The release and the acceptance. Both in one action make a hand-over face to face. */
export function handOver(
  item: Item,
  receiver: Pick<Person, 'id' | 'unitId'>,
  fields = {},
): [Entry, Entry] {
  const toUnitId = receiver.unitId ?? item.unitId;
  const move = {
    ...on(item),
    toStaffId: receiver.id,
    toUnitId,
    countedQty: item.qtyUnits,
    ...fields,
  };
  return [
    { type: 'transfer_out', ...move },
    { type: 'transfer_in', ...move },
  ];
}

interface Signing extends Partial<Omit<Action, 'actor' | 'witness' | 'entries'>> {
  /** The admin, unless given. */
  actor?: Person;
  witness?: Person;
  /** The signed-in account: the actor, unless given. */
  sender?: Person;
}

/** Signs and sends custody work for an agency through the public API. */
export function custodyOf({ admin }: Pick<Agency, 'admin'>, clock: Clock) {
  /** An action with fresh uploads, not yet sent. */
  async function sign(entries: Entry[], signing: Signing = {}): Promise<Action> {
    const { actor = admin, witness, sender = actor, ...fields } = signing;
    const signerOf = async (person: Person) => ({
      staffId: person.id,
      badge: person.badge,
      signatureUrl: await sender.uploadSignature(),
      // Only witnessed actions require photos.
      photoUrl: witness && (await sender.uploadPhoto()),
    });
    const signers = await Promise.all([signerOf(actor), witness && signerOf(witness)]);
    return {
      id: randomUUID(),
      deviceId: 'test-tablet',
      at: clock.now(),
      actor: signers[0],
      witness: signers[1],
      entries,
      ...fields,
    };
  }

  /** The answer, whatever its status. */
  async function attempt(entries: Entry[], signing: Signing = {}) {
    const sender = signing.sender ?? signing.actor ?? admin;
    return sender.post('/custody-events', await sign(entries, signing));
  }

  /** Throws unless the action is recorded. */
  async function record(entries: Entry[], signing?: Signing): Promise<Recorded> {
    return bodyOrThrow(await attempt(entries, signing));
  }

  async function resolve(
    discrepancyId: string,
    fields: Partial<Resolution> = {},
    resolver = admin,
  ) {
    const signatureUrl = await resolver.uploadSignature();
    return resolver.post(`/discrepancies/${discrepancyId}/resolve`, {
      note: 'Reviewed with both crews',
      signatureUrl,
      ...fields,
    });
  }

  /** The item as the server has it now. */
  const current = (item: Pick<Item, 'id'>): Promise<Item> => admin.read(`/items/${item.id}`);

  return { sign, attempt, record, resolve, current };
}

/** Gives an agency a vault, an ambulance with a crew of two, a vendor and fentanyl. */
export async function equip(agency: Agency, clock: Clock) {
  const custody = custodyOf(agency, clock);
  const vault = await agency.addUnit({ name: 'HQ vault', type: 'vault' });
  const ambulance = await agency.addUnit({ name: 'Ambulance 7', type: 'ambulance' });
  const [medic, partner, vendor, drug] = await Promise.all([
    agency.addStaff({ name: 'Morgan Medic', unitId: ambulance.id }),
    agency.addStaff({ name: 'Parker Partner', unitId: ambulance.id }),
    agency.addVendor(),
    agency.addDrug(),
  ]);

  /** Ten vials for the admin at the vault, unless the fields say otherwise. */
  const receipt = (fields: Partial<EntryOf<'received'>> = {}): EntryOf<'received'> => ({
    type: 'received',
    itemId: randomUUID(),
    drugId: drug.id,
    vendorId: vendor.id,
    lotNo: 'A1905',
    expiry: '2099-12-31',
    bagSeal: newSeal(),
    qty: 10,
    toUnitId: vault.id,
    toStaffId: agency.admin.id,
    ...fields,
  });

  async function receive(fields?: Partial<EntryOf<'received'>>, signing?: Signing) {
    return (await custody.record([receipt(fields)], signing)).items[0] as Item;
  }

  /** A new, sealed kit of items that share a unit. */
  async function packKit(items: Item[], name = 'Box 1') {
    const { id: kitId } = await agency.admin.create('/kits', {
      name,
      homeUnitId: items[0]?.unitId,
    });
    const sealing = { kitId, newSeal: newSeal(), note: 'Packed' };
    const packed = await custody.record(
      [
        ...items.map((item): Entry => ({ type: 'packed', ...on(item), kitId })),
        ...items.map((item): Entry => ({
          type: 'seal_replaced',
          ...on(item),
          ...sealing,
          countedQty: item.qtyUnits,
        })),
      ],
      { witness: medic },
    );
    return { kit: packed.kits[0] as Kit, items: packed.items };
  }

  return {
    ...agency,
    ...custody,
    vault,
    ambulance,
    medic,
    partner,
    vendor,
    drug,
    receipt,
    receive,
    packKit,
  };
}

export async function arrangeCustody(
  server: Parameters<typeof arrangeAgency>[0],
  companyFields?: Partial<NewCompany>,
) {
  return equip(await arrangeAgency(server, companyFields), server.clock);
}

export type Custody = Awaited<ReturnType<typeof equip>>;
