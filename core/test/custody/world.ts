import { decideAction } from '../../src/custody/decide';
import { decideResolution } from '../../src/custody/resolve';
import { groupBy } from '../../src/stock/balances';

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
const person = (id, role, unitId) => ({ id, role, unitId, active: true, badge: `B-${id}` });
const box = (id) => ({
  id,
  name: id,
  homeUnitId: 'vault',
  unitId: 'vault',
  custodianId: null,
  par: [],
  active: true,
  seal: null,
  opened: false,
  inTransit: false,
  itemIds: [],
  handedOverAt: null,
});

export const POLICY = {
  capabilities: [],
  panels: [],
  unitTypes: [],
  words: { kit: 'box', kits: 'boxes', reference: 'Run number' },
  countNeedsWitness: false,
  kitCountEveryHours: 24,
  dosePaperwork: [],
  wasteDueHours: 12,
};

function deepFreeze(row) {
  for (const value of Object.values(row)) if (value && typeof value === 'object') deepFreeze(value);
  return Object.freeze(row);
}

/** A company kept in maps. Its rows are frozen, so a rule that edits the facts throws. */
export class World {
  now = '2027-01-07T15:00:00.000Z';
  company = { timeZone: 'America/Chicago', policy: { ...POLICY } };
  staff = byId([
    person('chief', 'admin', 'vault'),
    person('deputy', 'admin', null),
    person('ann', 'field', 'medic1'),
    person('bob', 'field', 'medic2'),
    person('cy', 'field', 'medic1'),
  ]);
  units = byId(['vault', 'medic1', 'medic2'].map((id) => ({ id, active: true })));
  vendors = byId([
    { id: 'supplier', name: 'Supplier', registrationNo: 'RW1234563', address: null },
  ]);
  drugs = byId([
    {
      id: 'fentanyl',
      name: 'Fentanyl',
      concentration: '100 mcg/2 mL',
      schedule: 'II',
      form: 'vial',
      amountPerUnit: 100,
      amountUnit: 'mcg',
      recalls: [],
    },
    {
      id: 'hydromorphone',
      name: 'Hydromorphone',
      concentration: '1 mg/1 mL',
      schedule: 'II',
      form: 'vial',
      amountPerUnit: 1,
      amountUnit: 'mg',
      recalls: [],
    },
    {
      id: 'oxycodone',
      name: 'Oxycodone',
      concentration: '5 mg',
      schedule: 'II',
      form: 'tablet',
      amountPerUnit: null,
      amountUnit: null,
      recalls: [],
    },
  ]);
  kits = byId([box('box1'), box('box2')]);
  items = new Map();
  doses = new Map();
  discrepancies = new Map();
  usedSeals = new Set();
  held = new Map();
  events = [];
  serial = 0;

  newId = () => `id-${String(++this.serial).padStart(12, '0')}`;

  get open() {
    return [...this.discrepancies.values()].filter(({ status }) => status === 'open');
  }

  facts(account, at) {
    const since = groupBy(
      this.events.filter((event) => event.effectiveAt > at && event.seq > 1),
      (event) => event.itemId,
    );
    return {
      ...this,
      account: this.staff.get(account),
      openDiscrepancies: groupBy(this.open, ({ itemId }) => itemId),
      fills: groupBy(this.doses.values(), ({ fillKey }) => fillKey),
      movedSince: { get: (id) => since.get(id)?.reduce((sum, event) => sum + event.delta, 0) },
      earlierHolders: {
        get: (id) => {
          const transfer = since.get(id)?.find((event) => event.type === 'transfer_in');
          return transfer && { unitId: transfer.fromUnitId, custodianId: transfer.fromStaffId };
        },
      },
    };
  }

  recallLot(drugId, lotNo) {
    const drug = this.drugs.get(drugId);
    this.drugs.set(drugId, {
      ...drug,
      recalls: [...drug.recalls, { lotNo, recalledAt: this.now }],
    });
  }

  signer(staffId) {
    return { staffId, badge: `B-${staffId}`, signatureUrl: this.newId(), photoUrl: this.newId() };
  }

  action(entries, { actor = 'chief', witness = 'ann', ...rest } = {}) {
    const sign = (signer) => (typeof signer === 'string' ? this.signer(signer) : signer);
    return {
      id: this.newId(),
      deviceId: 'tablet',
      at: this.now,
      actor: sign(actor),
      witness: sign(witness),
      entries: [entries].flat(),
      ...rest,
    };
  }

  keep(decision) {
    const { changes } = decision;
    this.now = new Date(Date.parse(this.now) + 60_000).toISOString();
    if (!changes) return decision;
    this.events.push(...changes.events);
    for (const seal of changes.seals) this.usedSeals.add(seal);
    for (const table of ['items', 'kits', 'doses', 'discrepancies']) {
      for (const row of changes[table]) this[table].set(row.id, deepFreeze(row));
    }
    return decision;
  }

  send(action, account = 'chief') {
    const decision = decideAction(this.facts(account, action.at), action);
    if (decision.outcome === 'held') this.held.set(action.id, action);
    return this.keep(decision);
  }

  act(entries, { account, ...options } = {}) {
    return this.send(this.action(entries, options), account);
  }

  resolve(fields = {}, discrepancy = this.open[0], account = 'deputy') {
    const held = this.held.get(discrepancy.heldActionId);
    const resolution = { note: 'Looked into it', signatureUrl: this.newId(), ...fields };
    return this.keep(
      decideResolution(this.facts(account, held?.at), discrepancy, resolution, held),
    );
  }

  receipt(itemId, qty, fields = {}) {
    return {
      type: 'received',
      itemId,
      drugId: 'fentanyl',
      vendorId: 'supplier',
      lotNo: 'L1',
      expiry: '2028-03-31',
      bagSeal: `S-${itemId}`,
      qty,
      toUnitId: 'vault',
      toStaffId: 'chief',
      ...fields,
    };
  }

  /** An entry made by a device that knows where the item is. */
  entry(type, itemId, fields = {}) {
    const item = this.items.get(itemId);
    const scannedSeal = this.kits.get(item.kitId)?.seal ?? item.bagSeal;
    return {
      type,
      itemId,
      fromUnitId: item.unitId,
      fromStaffId: item.custodianId,
      scannedSeal,
      note: 'A reason',
      ...fields,
    };
  }

  /** The same, with a count that agrees with the book. */
  counted(type, itemId, fields = {}) {
    const countedQty = Math.max(0, this.items.get(itemId).qtyUnits - (fields.qty ?? 0));
    return this.entry(type, itemId, { countedQty, ...fields });
  }

  handOver(itemIds, fields = {}) {
    const to = { toUnitId: 'medic1', toStaffId: 'ann', ...fields };
    return ['transfer_out', 'transfer_in'].flatMap((type) =>
      [itemIds].flat().map((id) => this.counted(type, id, to)),
    );
  }
}

export function worldWithBag(qty = 10, fields = {}) {
  const world = new World();
  world.act(world.receipt('bag', qty, fields));
  return world;
}

/** "recorded", or the outcome and its code. */
export const answer = ({ outcome, refusal }) => (refusal ? `${outcome} ${refusal.code}` : outcome);
