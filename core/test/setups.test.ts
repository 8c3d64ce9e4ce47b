import { readdirSync, readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { setupFileSchema } from '../src/contract/setups';

const folder = new URL('../setups/', import.meta.url);

it.each(readdirSync(folder))('%s is a setup whose starters refer only to each other', (file) => {
  const text = readFileSync(new URL(file, folder), 'utf8');
  const { units, kits, drugs } = setupFileSchema.strict().parse(JSON.parse(text));
  const keys = (starters: { key: string }[]) => starters.map((starter) => starter.key);

  for (const starters of [units, kits, drugs]) {
    expect(new Set(keys(starters)).size).toBe(starters.length);
  }
  for (const { par } of [...units, ...kits]) {
    expect(keys(drugs)).toEqual(expect.arrayContaining(Object.keys(par)));
  }
  for (const kit of kits) expect(keys(units)).toContain(kit.homeUnit);
});
