import type { Starters } from '@vialtrail/core/contract/company';
import type { Setup } from '@vialtrail/core/contract/setups';

export const NO_STARTERS: Starters = { units: [], kits: [], drugs: [] };

const keysOf = (starters: { key: string }[]): string[] => starters.map(({ key }) => key);

export function allStarters({ units, kits, drugs }: Setup): Starters {
  return { units: keysOf(units), kits: keysOf(kits), drugs: keysOf(drugs) };
}

export function hasStarters(starters: Starters): boolean {
  return Object.values(starters).some((keys) => keys.length > 0);
}

/** A kit cannot be made without the unit that keeps it. */
export function withoutHomelessKits(setup: Setup, ticked: Starters): Starters {
  const housed = setup.kits.filter(
    (kit) => ticked.kits.includes(kit.key) && ticked.units.includes(kit.homeUnit),
  );
  return { ...ticked, kits: keysOf(housed) };
}
