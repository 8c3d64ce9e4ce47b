import { randomUUID } from 'node:crypto';

import type { Starters } from '@vialtrail/core/contract/company';
import type { Par } from '@vialtrail/core/contract/directory';
import type { Setup } from '@vialtrail/core/contract/setups';

import type { Edit } from '../activity/log';
import { drugs, units } from '../directory/tables';
import { invalidField } from '../http/errors';
import { kits } from '../stock/tables';

export async function createStarters(
  { tx, companyId }: Edit,
  setup: Setup,
  ticked: Starters,
): Promise<void> {
  function pick<Starter extends { key: string }>(offered: Starter[], keys: string[]) {
    const unknown = keys.find((key) => !offered.some((starter) => starter.key === key));
    if (unknown) throw invalidField('starters', `This setup has no starter "${unknown}"`);
    return offered
      .filter(({ key }) => keys.includes(key))
      .map((starter) => ({ ...starter, id: randomUUID(), companyId }));
  }

  const newDrugs = pick(setup.drugs, ticked.drugs);
  const parOf = (levels: Record<string, number>): Par =>
    newDrugs.flatMap(({ id, key }) => (levels[key] ? [{ drugId: id, qty: levels[key] }] : []));
  const newUnits = pick(setup.units, ticked.units).map((unit) => ({
    ...unit,
    par: parOf(unit.par),
  }));
  const newKits = pick(setup.kits, ticked.kits).map((kit) => {
    const home = newUnits.find(({ key }) => key === kit.homeUnit);
    if (!home) throw invalidField('starters', `${kit.name} needs its unit as well`);
    return { ...kit, homeUnitId: home.id, unitId: home.id, par: parOf(kit.par) };
  });

  if (newDrugs.length > 0) await tx.insert(drugs).values(newDrugs);
  if (newUnits.length > 0) await tx.insert(units).values(newUnits);
  if (newKits.length > 0) await tx.insert(kits).values(newKits);
}
