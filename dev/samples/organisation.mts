import type { Entry, Resolution } from '@vialtrail/core/contract/actions';
import type { Company } from '@vialtrail/core/contract/company';
import type { Drug, NewUnit, Unit, Vendor } from '@vialtrail/core/contract/directory';
import type { Discrepancy, Recorded } from '@vialtrail/core/contract/discrepancies';
import type { CredentialedStaff, NewStaff } from '@vialtrail/core/contract/staff';
import type { Item, Kit, NewKit } from '@vialtrail/core/contract/stock';
import type { WorkingSet } from '@vialtrail/core/contract/workingSet';
import { addDays, dateIn } from '@vialtrail/core/time';
import { drugLabel } from '@vialtrail/core/words/phrases';

import type { Clock } from '../../server/src/services';
import type { ApiClient } from '../crew/apiClient.mts';
import { portraitOf, signatureOf } from '../crew/pictures.mts';
import { signAndSend, type Signers } from '../crew/signing.mts';

import { enrol } from './logins.mts';

function only<Row>(rows: Iterable<Row>, matches: (row: Row) => boolean, name: string): Row {
  const row = [...rows].find(matches);
  if (!row) throw new Error(`The sample has no "${name}"`);
  return row;
}

/** A sample company, as its admin's tablet sees it. */
export class Organisation {
  readonly company: Company;
  readonly drugs: Drug[];
  readonly drugsById: Map<string, Drug>;
  private readonly units: Unit[];
  private readonly kits: Map<string, Kit>;
  private readonly items = new Map<string, Item>();
  private sealsUsed = 0;

  constructor(
    readonly api: ApiClient,
    readonly admin: CredentialedStaff,
    private readonly clock: Clock,
    starters: WorkingSet,
  ) {
    this.company = starters.company;
    this.drugs = starters.drugs;
    this.drugsById = new Map(starters.drugs.map((drug) => [drug.id, drug]));
    this.units = starters.units;
    this.kits = new Map(starters.kits.map((kit) => [kit.id, kit]));
  }

  dateIn(days: number): string {
    return addDays(dateIn(this.company.timeZone, this.clock.now()), days);
  }

  nextSeal(): string {
    return String(48100 + ++this.sealsUsed);
  }

  drug(label: string): Drug {
    return only(this.drugs, (drug) => drugLabel(drug) === label, label);
  }

  unit(name: string): Unit {
    return only(this.units, (unit) => unit.name === name, name);
  }

  kit(name: string): Kit {
    return only(this.kits.values(), (kit) => kit.name === name, name);
  }

  /** What is in the kit, or loose at the unit, of that name. */
  stockIn(name: string): Item[] {
    const { id } = only(
      [...this.kits.values(), ...this.units],
      (place) => place.name === name,
      name,
    );
    return [...this.items.values()].filter(
      (item) => item.qtyUnits > 0 && (item.kitId ?? item.unitId) === id,
    );
  }

  itemIn(place: string, drug: string): Item {
    const { id } = this.drug(drug);
    return only(
      this.stockIn(place),
      (item) => item.drugId === id && item.state === 'in_stock',
      `${drug} in ${place}`,
    );
  }

  async addUnit(unit: NewUnit): Promise<void> {
    this.units.push(await this.api.post('/units', unit));
  }

  async addKit(fields: NewKit): Promise<void> {
    const kit = await this.api.post<Kit>('/kits', fields);
    this.kits.set(kit.id, kit);
  }

  addVendor(name: string, registrationNo: string): Promise<Vendor> {
    return this.api.post('/vendors', {
      name,
      registrationNo,
      contactRole: 'Order desk',
      address: '400 Sample Parkway, Springfield',
    });
  }

  /** Someone who is given a user ID can sign in with the sample password. */
  async hire(
    name: string,
    unit: string,
    fields: Partial<NewStaff> = {},
  ): Promise<CredentialedStaff> {
    const photoUrl = await this.api.upload(portraitOf(name));
    const person = await this.api.post<CredentialedStaff>('/staff', {
      name,
      role: 'field',
      unitId: this.unit(unit).id,
      photoUrl,
      ...fields,
    });
    if (fields.userId) await enrol(this.api.serverUrl, person);
    return person;
  }

  async linkPack(drug: string, code: string, packCount: number): Promise<void> {
    await this.api.call('PATCH', `/drugs/${this.drug(drug).id}`, {
      barcodes: [{ code, packCount }],
    });
  }

  async record(signers: Signers, entries: Entry[]): Promise<Recorded> {
    return this.keep(await signAndSend(this.api, this.clock.now(), signers, entries));
  }

  /** Resolves each open discrepancy with a recount that equals its expected quantity. */
  async resolveAsMiscount(note: string): Promise<void> {
    for (const { id, expected } of await this.api.firstPage<Discrepancy>('/discrepancies', {
      status: 'open',
    })) {
      const signatureUrl = await this.api.upload(signatureOf(this.admin.name));
      const resolution: Resolution = {
        note,
        cause: 'miscount',
        countedQty: expected,
        signatureUrl,
      };
      this.keep(await this.api.post(`/discrepancies/${id}/resolve`, resolution));
    }
  }

  private keep(recorded: Recorded): Recorded {
    for (const item of recorded.items) this.items.set(item.id, item);
    for (const kit of recorded.kits) this.kits.set(kit.id, kit);
    return recorded;
  }
}
