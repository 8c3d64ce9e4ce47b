// A year at an ambulance service of 37 medics and 3 admins, with every action decided by the rules.
import { World } from '../custody/world';

export const PATTERNS = [
  'wholeWaste',
  'lateWaste',
  'breakage',
  'shortages',
  'sameWitness',
  'selfResolved',
];
export const YEAR = { from: '2026-01-01', to: '2026-12-31' };

/** The chance of each mishap on each occasion, for an average honest person and for a diverter. */
const HONEST = {
  wholeWaste: 0.02,
  lateWaste: 0.05,
  breakage: 0.01,
  shortages: 0.006,
  typed: 0.06,
  library: 0.01,
};
const PLANTED = {
  wholeWaste: 0.14,
  lateWaste: 0.35,
  breakage: 0.09,
  shortages: 0.1,
  sameWitness: 0.7,
  selfResolved: 0.3,
};
const HOUR_MS = 3_600_000;

function randomFrom(seed: number) {
  // Park and Miller's generator. Small seeds start alike, so the first draws are thrown away.
  let state = (seed * 7919) % 2_147_483_647;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  for (let draw = 0; draw < 5; draw += 1) next();
  return {
    next,
    chance: (probability: number) => next() < probability,
    pick: (choices) => choices[Math.floor(next() * choices.length)],
    logNormal: (spread: number) =>
      Math.exp(spread * Math.sqrt(-2 * Math.log(next())) * Math.cos(2 * Math.PI * next())),
  };
}

class Service extends World {
  newId = () => `00000000-0000-4000-8000-${String(++this.serial).padStart(12, '0')}`;

  // Nothing here is queued or dispensed, so a long history need not be searched for each action.
  facts(account) {
    const openDiscrepancies = { get: (id) => this.open.filter(({ itemId }) => itemId === id) };
    return {
      ...this,
      account: this.staff.get(account),
      openDiscrepancies,
      earlierHolders: new Map(),
    };
  }

  keep(decision) {
    if (decision.refusal) throw new Error(decision.refusal.message);
    return super.keep(decision);
  }
}

function hire(world: Service, random) {
  const add = (table, fields) => {
    const row = { ...fields, id: world.newId(), active: true };
    world[table].set(row.id, row);
    return row;
  };
  const fentanyl = world.drugs.get('fentanyl');
  for (const table of ['staff', 'units', 'drugs']) world[table].clear();
  const person = (name, role, unitId, fields = {}) => {
    const habits = Object.entries(HONEST).map(([habit, rate]) => [
      habit,
      rate * random.logNormal(0.35),
    ]);
    const row = add('staff', { name, role, unitId, habits: Object.fromEntries(habits), ...fields });
    return Object.assign(row, { badge: `B-${row.id}` });
  };

  const vault = add('units', { name: 'HQ vault', type: 'vault' });
  const rigs = Array.from({ length: 12 }, (_, index) =>
    add('units', {
      name: `Ambulance ${index + 1}`,
      type: 'ambulance',
      calls: 0.4 * random.logNormal(0.3),
    }),
  );
  // Twelve regular crews, of which only half have their ambulance on file, and twelve floaters.
  const medics = Array.from({ length: 36 }, (_, index) => {
    const rig = rigs[Math.floor(index / 2)];
    const shifts = index % 6 === 5 ? 10 + 50 * random.next() : 100 + 60 * random.next();
    return person(`Medic ${index + 1}`, 'field', index < 12 ? rig.id : null, { rig, shifts });
  });
  return {
    vault,
    rigs,
    medics,
    admins: [1, 2, 3].map((number) => person(`Admin ${number}`, 'admin', vault.id)),
    newcomer: person('Newcomer', 'field', null),
    drug: add('drugs', fentanyl),
  };
}

export function generateYear(seed: number, patterns: string[] = []) {
  const random = randomFrom(seed);
  const world = new Service();
  const { vault, rigs, medics, admins, newcomer, drug } = hire(world, random);
  const [keeper] = admins;
  const other = (people, ...but) => random.pick(people.filter((person) => !but.includes(person)));
  const does = (person, habit) => random.chance(person.habits[habit] ?? 0);
  const partnerOf = (medic) =>
    medics.find((mate) => mate !== medic && medic.rig && mate.rig === medic.rig);

  const planted = [];
  for (const measure of patterns) {
    const fullTime = medics.filter(
      ({ id, shifts }) => shifts >= 100 && !planted.some((one) => one.id === id),
    );
    const person = measure === 'selfResolved' ? keeper : random.pick(fullTime);
    person.habits[measure] = PLANTED[measure];
    person.friend = other(medics, person, partnerOf(person));
    planted.push({ id: person.id, measure });
  }

  function sign(actor, witness, entries, sealTyped = does(actor, 'typed')) {
    const signer = { ...world.signer(actor.id), photoFromLibrary: does(actor, 'library') };
    const options = { account: keeper.id, actor: signer, witness: witness?.id ?? null };
    const { changes } = world.act(
      [entries].flat().map((entry) => ({ ...entry, sealTyped })),
      options,
    );
    for (const opened of changes.discrepancies) {
      const resolver = actor.habits.selfResolved ? actor : random.pick(admins);
      world.resolve({}, opened, resolver.id);
    }
    return changes.events[0].id;
  }

  const receipt = (unit, holder, qty) =>
    world.receipt(world.newId(), qty, {
      ...{ drugId: drug.id, vendorId: null, source: 'opening_balance' },
      ...{ toUnitId: unit.id, toStaffId: holder.id },
    });
  const stockOf = (unit) => world.items.get(unit.itemId);
  function restock(unit, holder) {
    if (stockOf(unit)?.qtyUnits > 15) return;
    const entry = receipt(unit, holder, 100);
    sign(random.pick(admins), null, entry);
    unit.itemId = entry.itemId;
  }
  function onShelf(unit) {
    const countedQty = stockOf(unit).qtyUnits - Number(unit.isShort ?? false);
    unit.isShort = false;
    return { countedQty };
  }

  let putOff = [];
  function workShift(medic, day) {
    const rig = medic.rig ?? random.pick(rigs);
    const mate = (random.chance(0.85) && partnerOf(medic)) || other(medics, medic);
    const witness = () => (does(medic, 'sameWitness') ? medic.friend : mate);
    // One ambulance's scanner is out of order for two weeks.
    const isTyped = (rig === rigs[0] && day >= 100 && day < 114) || undefined;
    restock(rig, medic);
    const { id: itemId, custodianId } = stockOf(rig);
    if (custodianId !== medic.id) {
      const to = { toUnitId: rig.id, toStaffId: medic.id, ...onShelf(rig) };
      sign(world.staff.get(custodianId), medic, world.handOver(itemId, to), isTyped);
    }
    sign(medic, mate, world.entry('count', itemId, onShelf(rig)), isTyped);

    for (let call = 0; call < 4; call += 1) {
      if (!random.chance(rig.calls)) continue;
      if (does(medic, 'wholeWaste'))
        sign(medic, witness(), world.counted('wasted', itemId, { qty: 1 }));
      if (does(medic, 'breakage'))
        sign(medic, witness(), world.entry('broken', itemId, { qty: 1 }));
      const amount = random.pick([50, 75, 100]);
      const doseId = sign(
        medic,
        null,
        world.entry('administered', itemId, { qty: 1, amount }),
        isTyped,
      );
      if (amount === 100) continue;
      const wasteRest = () =>
        sign(
          medic,
          witness(),
          world.entry('wasted', itemId, { qty: 0, doseId, amount: 100 - amount }),
        );
      if (does(medic, 'lateWaste')) putOff.push(wasteRest);
      else wasteRest();
    }
    rig.isShort = does(medic, 'shortages');
  }

  function countVault() {
    restock(vault, keeper);
    vault.isShort = random.chance(0.02) || does(keeper, 'selfResolved');
    sign(keeper, other(admins, keeper), world.entry('count', vault.itemId, onShelf(vault)));
  }

  /** Drops a tray of 25 numbered vials five times, always in front of the same person. */
  function haveWorstWeek() {
    for (let accident = 0; accident < 5; accident += 1) {
      const tray = Array.from({ length: 25 }, () => receipt(vault, newcomer, 1));
      sign(keeper, null, tray);
      sign(
        newcomer,
        medics[0],
        tray.map(({ itemId }) => world.entry('broken', itemId, { qty: 1 })),
        true,
      );
    }
  }

  for (let day = 0; day < 365; day += 1) {
    world.now = new Date(Date.parse(YEAR.from) + (24 * day + 13) * HOUR_MS).toISOString();
    for (const wasteRest of putOff) wasteRest();
    putOff = [];
    for (const medic of medics) if (random.chance(medic.shifts / 365)) workShift(medic, day);
    if (day % 7 === 0) countVault();
    if (day === 360) haveWorstWeek();
  }
  return { world, planted, newcomer };
}
