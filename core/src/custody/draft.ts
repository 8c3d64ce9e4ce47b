import type { Drug } from '../contract/directory';
import type { Discrepancy } from '../contract/discrepancies';
import type { LedgerEvent, Signing } from '../contract/events';
import type { Dose, Item, Kit } from '../contract/stock';
import type { EndState } from '../vocabulary';

import { stateOf } from './conditions';
import type { Changes } from './decision';
import type { Facts } from './facts';
import { found } from './refusals';

export type EventFields = Pick<LedgerEvent, 'type'> & Partial<Omit<LedgerEvent, keyof Signing>>;

type Opening = Pick<Discrepancy, 'id' | 'kind' | 'expected' | 'counted'> &
  Partial<Pick<Discrepancy, 'eventId' | 'heldActionId' | 'reason'>>;

function workingCopy<Row>(copies: Map<string, Row>, id: string, original: () => Row): Row {
  const copy = copies.get(id) ?? { ...original() };
  copies.set(id, copy);
  return copy;
}

// JSON has no undefined, and a stored event must equal the one that was hashed.
function withoutUndefined<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

/** The ledger as a decision changes it. Rules edit its copies, never the facts. */
export class Draft {
  readonly items = new Map<string, Item>();
  readonly doses = new Map<string, Dose>();
  readonly seals = new Set<string>();
  readonly discrepancies: Discrepancy[] = [];
  readonly events: LedgerEvent[] = [];
  private readonly kits = new Map<string, Kit>();

  constructor(readonly facts: Facts) {}

  item(id: string): Item {
    return workingCopy(this.items, id, () => found(this.facts.items.get(id), 'item'));
  }

  kit(id: string): Kit {
    return workingCopy(this.kits, id, () => found(this.facts.kits.get(id), 'kit'));
  }

  dose(id: string): Dose | undefined {
    const known = this.doses.get(id) ?? this.facts.doses.get(id);
    return known && workingCopy(this.doses, id, () => known);
  }

  drugOf(item: Item): Drug {
    return found(this.facts.drugs.get(item.drugId), 'drug');
  }

  leaveKit(item: Item): void {
    if (!item.kitId) return;
    const kit = this.kit(item.kitId);
    kit.itemIds = kit.itemIds.filter((id) => id !== item.id);
    kit.inTransit &&= kit.itemIds.length > 0;
    item.kitId = null;
  }

  /** Appends an event. A balance changes only here, so it is always the sum of its events. */
  append(
    item: Item,
    signing: Signing,
    fields: EventFields,
    ifEmptied: EndState = 'lost',
  ): LedgerEvent {
    const drug = this.drugOf(item);
    const delta = fields.delta ?? 0;
    item.qtyUnits += delta;
    item.eventCount += 1;
    const event: LedgerEvent = {
      id: fields.id ?? this.facts.newId(),
      itemId: item.id,
      seq: item.eventCount,
      type: fields.type,
      qty: fields.qty ?? item.qtyUnits,
      delta,
      balance: item.qtyUnits,
      drugId: drug.id,
      drugName: drug.name,
      concentration: drug.concentration,
      schedule: drug.schedule,
      form: drug.form,
      unitId: item.unitId,
      custodianId: item.custodianId,
      kitId: item.kitId,
      fromUnitId: fields.fromUnitId ?? null,
      fromStaffId: fields.fromStaffId ?? null,
      toUnitId: fields.toUnitId ?? null,
      toStaffId: fields.toStaffId ?? null,
      countedQty: fields.countedQty ?? null,
      expectedQty: fields.expectedQty ?? null,
      amount: fields.amount ?? null,
      amountUnit: drug.amountUnit,
      doseId: fields.doseId ?? null,
      victimId: fields.victimId ?? null,
      note: fields.note || null,
      photoUrl: fields.photoUrl ?? null,
      details: withoutUndefined(fields.details ?? {}),
      flags: fields.flags ?? [],
      ...signing,
    };
    this.events.push(event);

    item.endedAs = item.qtyUnits === 0 ? (item.endedAs ?? ifEmptied) : null;
    if (item.endedAs) {
      Object.assign(item, { releasedAt: null, toUnitId: null, toStaffId: null });
      this.leaveKit(item);
    }
    return event;
  }

  openDiscrepancy(item: Item, signing: Signing, opening: Opening): void {
    const heldBy = this.facts.items.get(item.id)?.custodianId;
    const involved = [signing.actorId, signing.witnessId, heldBy, item.custodianId];
    item.openDiscrepancies += 1;
    this.discrepancies.push({
      eventId: null,
      heldActionId: null,
      reason: null,
      ...opening,
      itemId: item.id,
      status: 'open',
      openedAt: this.facts.now,
      lastGoodCountAt: item.lastGoodCountAt,
      involvedIds: [...new Set(involved.filter((id) => typeof id === 'string'))],
      resolutionNote: null,
      resolvedBy: null,
      resolvedAt: null,
      cause: null,
      adjustment: null,
      heldOutcome: null,
      selfResolved: false,
    });
  }

  changes(): Changes {
    return {
      events: this.events,
      items: [...this.items.values()].map((item) => ({ ...item, state: stateOf(item) })),
      kits: [...this.kits.values()],
      doses: [...this.doses.values()],
      discrepancies: this.discrepancies,
      seals: [...this.seals],
    };
  }
}
